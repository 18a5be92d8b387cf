import { avatarPath, picturePath } from '../pictures.ts';
import type { Account, Comment, Message, Person, Post } from '../world/state.ts';
import type { Call } from './call.ts';
import { ERRORS, GraphError } from './errors.ts';
import type { Field, View } from './fields.ts';
import { nestedPage, type Listing } from './paging.ts';

const MEDIA_TYPES = { FEED: 'IMAGE', AD: 'IMAGE', REELS: 'VIDEO', LIVE: 'BROADCAST' };

const graphTime = (time: number): string => `${new Date(time).toISOString().slice(0, 19)}+0000`;
const party = ({ id, username }: Person | Account): Record<string, string> => ({ id, username });

/** A professional account's profile. */
export function accountView(call: Call, account: Account): View {
  return {
    ...party(account),
    name: account.name,
    profile_picture_url: call.world.url + avatarPath(account.username),
  };
}

/** A follower's profile, which only a DM from them gives the right to read. */
export function personView(call: Call, person: Person): View {
  if (person.lastWroteAt === null || person.hasBlocked) throw new GraphError(ERRORS.noConsent);
  return {
    ...party(person),
    name: null,
    profile_pic: call.world.url + avatarPath(person.username),
    follower_count: Number(person.id.slice(-3)),
    is_verified_user: false,
    is_user_follow_business: true,
    is_business_follow_user: false,
  };
}

/** A post, reel, ad or broadcast. */
export function postView(call: Call, post: Post): View {
  const picture = call.world.url + picturePath(post.picture);
  return {
    id: post.id,
    caption: post.caption,
    media_type: MEDIA_TYPES[post.productType],
    media_product_type: post.productType,
    media_url: picture,
    thumbnail_url: post.productType === 'REELS' ? picture : undefined,
    permalink: `${call.world.url}/?account=${post.account.id}&post=${post.id}`,
    timestamp: graphTime(post.createdAt),
    comments_count: post.comments.length,
    comments: (field: Field) => nestedPage(call, field, commentListing(call, post)),
  };
}

/** A comment. */
export function commentView(call: Call, comment: Comment): View {
  return {
    id: comment.id,
    text: comment.text,
    timestamp: graphTime(comment.createdAt),
    from: party(comment.author),
    username: comment.author.username,
    hidden: comment.isHidden,
    parent_id: comment.parent?.id,
    media: { id: comment.post.id, media_product_type: comment.post.productType },
    replies: (field: Field) => nestedPage(call, field, commentListing(call, comment)),
  };
}

/** A post's top-level comments, or a comment's replies. */
export function commentListing(call: Call, under: Post | Comment): Listing<Comment> {
  const isPost = 'comments' in under;
  return {
    path: `${under.id}/${isPost ? 'comments' : 'replies'}`,
    items: isPost ? under.comments : under.replies,
    isListed: (comment) => !comment.isDeleted,
    view: (comment) => commentView(call, comment),
    defaultFields: 'text,timestamp',
  };
}

/** A DM. */
export function messageView({ person, ...message }: Message): View {
  const [from, to] = message.isFromAccount ? [person.account, person] : [person, person.account];
  return {
    id: message.id,
    created_time: graphTime(message.createdAt),
    from: party(from),
    to: { data: [party(to)] },
    message: message.text ?? '',
  };
}

/** The messages of one conversation. */
export function messageListing(person: Person): Listing<Message> {
  return {
    path: `${person.conversationId}/messages`,
    items: person.messages,
    isListed: (message) => !message.isDeleted,
    view: messageView,
    defaultFields: 'created_time',
  };
}

/** The conversation between an account and one follower. */
export function conversationView(call: Call, person: Person): View {
  return {
    id: person.conversationId,
    updated_time: graphTime(person.messages.at(-1)?.createdAt ?? 0),
    participants: { data: [party(person.account), party(person)] },
    messages: (field: Field) => nestedPage(call, field, messageListing(person)),
  };
}
