import { pictureFor } from '../pictures.ts';
import { nextId, opaqueId } from './state.ts';
import type { Account, Comment, Grant, Message, Person, Post } from './state.ts';
import { ControlError, existing, type World } from './world.ts';

/** Finds an account by id or by username. */
export function accountOf({ state }: World, key: string): Account {
  return state.accounts.get(key) ?? existing(state.accountsByUsername, key, 'account');
}

/** Opens an account. Its username is made up unless given. */
export function createAccount(
  { state }: World,
  input: { username?: string; name?: string; isProfessional: boolean },
): Account {
  const id = nextId(state, 'account');
  const username = input.username ?? `shop${id.slice(-6)}.example`;
  if (state.accountsByUsername.has(username)) throw new ControlError(`"${username}" is taken.`);
  const account: Account = {
    id,
    username,
    name: input.name ?? username,
    isProfessional: input.isProfessional,
    subscribedFields: [],
    posts: [],
    live: null,
    people: new Map(),
    messages: [],
    privateReplyTimes: [],
  };
  state.accounts.set(id, account);
  state.accountsByUsername.set(username, account);
  return account;
}

/** Publishes media. Instagram sends no webhook for this. */
export function createPost(
  world: World,
  account: Account,
  input: Pick<Post, 'caption' | 'productType'> & Partial<Post>,
): Post {
  const post: Post = {
    id: input.id ?? nextId(world.state, 'post'),
    account,
    caption: input.caption,
    productType: input.productType,
    picture: input.picture ?? pictureFor(input.caption, account.posts.length),
    createdAt: input.createdAt ?? world.now(),
    boost: input.boost ?? null,
    comments: [],
  };
  account.posts.push(post);
  world.state.posts.set(post.id, post);
  return post;
}

/** Whether media shows on the account's profile, which ads and broadcasts do not. */
export function isOnProfile(post: Post): boolean {
  return post.productType === 'FEED' || post.productType === 'REELS';
}

/** The follower with this username, who comes into being on first use. */
export function personOf(world: World, account: Account, username: string, id?: string): Person {
  const known = account.people.get(username);
  if (known) return known;
  const personId = id ?? nextId(world.state, 'person');
  const person: Person = {
    id: personId,
    account,
    username,
    conversationId: Buffer.from(`ig_thread:${account.id}:${personId}`).toString('base64url'),
    messages: [],
    lastWroteAt: null,
    hasBlocked: false,
  };
  account.people.set(username, person);
  world.state.people.set(person.id, person);
  world.state.conversations.set(person.conversationId, person);
  return person;
}

/** Adds a comment. A reply to a reply lands under the top-level comment. */
export function createComment(
  world: World,
  input: Pick<Comment, 'post' | 'author' | 'text'> & Partial<Comment>,
): Comment {
  const parent = input.parent?.parent ?? input.parent ?? null;
  const comment: Comment = {
    id: input.id ?? nextId(world.state, 'comment'),
    post: input.post,
    author: input.author,
    text: input.text,
    parent,
    replies: [],
    createdAt: input.createdAt ?? world.now(),
    isHidden: false,
    isDeleted: false,
    hasPrivateReply: false,
  };
  (parent?.replies ?? input.post.comments).push(comment);
  world.state.comments.set(comment.id, comment);
  return comment;
}

/** Deletes a comment, and the replies under it with it. */
export function removeComment(comment: Comment): void {
  for (const each of [comment, ...comment.replies]) each.isDeleted = true;
}

/** Adds a DM. Only one from the follower opens the 24-hour window. */
export function createMessage(
  world: World,
  input: Pick<Message, 'person' | 'isFromAccount' | 'text'> & Partial<Message>,
): Message {
  const { person, isFromAccount, text, attachment, createdAt = world.now() } = input;
  const message: Message = {
    id: opaqueId('aWdf', 120),
    person,
    isFromAccount,
    text,
    attachment,
    createdAt,
    edits: 0,
    isDeleted: false,
  };
  person.messages.push(message);
  person.account.messages.push(message);
  world.state.messages.set(message.id, message);
  if (!isFromAccount) person.lastWroteAt = Math.max(person.lastWroteAt ?? createdAt, createdAt);
  return message;
}

/** The single-use code that ends a login in which these accounts were chosen. */
export function createCode(world: World, accounts: string[], redirectUri?: string): string {
  const code = opaqueId('AQ', 32);
  const accountIds = accounts.map((key) => accountOf(world, key).id);
  world.state.codes.set(code, { accountIds, redirectUri, issuedAt: world.now() });
  return code;
}

/** Issues a token. Personal accounts are silently left out of it, as Unified Login does. */
export function createGrant(world: World, accounts: string[]): Grant {
  const eligible = accounts.map((key) => accountOf(world, key)).filter((a) => a.isProfessional);
  const grant: Grant = {
    token: opaqueId('EAA', 48),
    userId: nextId(world.state, 'user'),
    accountIds: new Set(eligible.map((account) => account.id)),
    deadSubcode: null,
  };
  world.state.grants.set(grant.token, grant);
  return grant;
}
