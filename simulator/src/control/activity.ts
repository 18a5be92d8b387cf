import { z } from 'zod';
import { picturePath } from '../pictures.ts';
import {
  accountOf,
  createComment,
  createMessage,
  createPost,
  isOnProfile,
  personOf,
  removeComment,
} from '../world/content.ts';
import { notifyComment, notifyMessage, notifyMessaging } from '../world/notify.ts';
import { nextId, type Account, type Comment, type Message, type Post } from '../world/state.ts';
import { ControlError, existing, type World } from '../world/world.ts';
import { account, at, command, username } from './command.ts';

const text = z.string().max(2200, 'Instagram takes up to 2,200 characters.');
const commentId = z.string();
const messageId = z.string();

const commentOf = ({ state }: World, id: string): Comment =>
  existing(state.comments, id, 'comment');
const messageOf = ({ state }: World, id: string): Message =>
  existing(state.messages, id, 'message');

/** The media that a comment goes on: the newest post unless another is named. */
function postFor(world: World, owner: Account, postId: string | undefined): Post {
  const post = postId ? world.state.posts.get(postId) : owner.posts.findLast(isOnProfile);
  if (post?.account !== owner) throw new ControlError(`${owner.username} has no such post.`);
  if (post.productType === 'LIVE' && post !== owner.live) {
    throw new ControlError('That live has ended.');
  }
  return post;
}

function mediaOf(world: World, attachment: string | undefined, isStoryReply: boolean): object {
  const url = world.url + picturePath('mug-0');
  const hasPayload = attachment !== 'ephemeral' && attachment !== 'unsupported_type';
  return {
    attachments: attachment
      ? [{ type: attachment, payload: hasPayload ? { url } : undefined }]
      : undefined,
    reply_to: isStoryReply ? { story: { url, id: nextId(world.state, 'post') } } : undefined,
  };
}

/** Controls for what followers, and the owner, do inside Instagram. */
export const activityCommands = {
  comment: command(
    {
      account,
      from: username,
      text: text.optional(),
      postId: z.string().optional(),
      parentId: commentId.optional(),
      at,
    },
    (world, input) => {
      const owner = accountOf(world, input.account);
      const parent = input.parentId ? commentOf(world, input.parentId) : null;
      const post = postFor(world, owner, parent?.post.id ?? input.postId);
      const author = personOf(world, owner, input.from);
      const comment = createComment(world, {
        post,
        parent,
        author,
        text: input.text,
        createdAt: input.at,
      });
      notifyComment(world, comment);
      return { id: comment.id, personId: author.id, postId: post.id };
    },
  ),

  dm: command(
    {
      account,
      from: username,
      text: text.optional(),
      attachment: z.string().optional(),
      isStoryReply: z.boolean().default(false),
      at,
    },
    (world, { text, attachment, ...input }) => {
      const person = personOf(world, accountOf(world, input.account), input.from);
      const message = createMessage(world, {
        person,
        isFromAccount: false,
        text,
        attachment,
        createdAt: input.at,
      });
      const content = (text ?? attachment) === undefined ? { is_unsupported: true } : {};
      notifyMessage(world, message, {
        ...content,
        ...mediaOf(world, attachment, input.isStoryReply),
      });
      return { id: message.id, personId: person.id };
    },
  ),

  unsend: command({ messageId }, (world, input) => {
    const message = messageOf(world, input.messageId);
    message.isDeleted = true;
    notifyMessaging(world, message, { message: { mid: message.id, is_deleted: true } });
  }),

  edit: command({ messageId, text }, (world, input) => {
    const message = messageOf(world, input.messageId);
    message.text = input.text;
    message.edits += 1;
    const change = { mid: message.id, text: message.text, num_edit: message.edits };
    notifyMessaging(world, message, { message_edit: change });
  }),

  deleteComment: command({ commentId }, (world, input) =>
    removeComment(commentOf(world, input.commentId)),
  ),

  hideComment: command({ commentId }, (world, input) => {
    commentOf(world, input.commentId).isHidden = true;
  }),

  spendPrivateReply: command({ commentId }, (world, input) => {
    commentOf(world, input.commentId).hasPrivateReply = true;
  }),

  block: command({ account, from: username }, (world, input) => {
    personOf(world, accountOf(world, input.account), input.from).hasBlocked = true;
  }),

  ownerDm: command({ account, to: username, text }, (world, input) => {
    const person = personOf(world, accountOf(world, input.account), input.to);
    const message = createMessage(world, { person, isFromAccount: true, text: input.text });
    notifyMessage(world, message);
    return { id: message.id, personId: person.id };
  }),

  ownerReply: command({ commentId, text }, (world, input) => {
    const parent = commentOf(world, input.commentId);
    const { post } = parent;
    const reply = createComment(world, { post, parent, author: post.account, text: input.text });
    notifyComment(world, reply);
    return { id: reply.id };
  }),

  readComment: command({ commentId }, (world, input) => {
    const { text, isHidden, isDeleted, hasPrivateReply, replies } = commentOf(
      world,
      input.commentId,
    );
    return {
      text,
      isHidden,
      isDeleted,
      hasPrivateReply,
      replies: replies.map((reply) => reply.text),
    };
  }),

  registerComments: command(
    {
      comments: z.array(
        z.strictObject({
          account,
          id: commentId,
          postId: z.string(),
          personId: z.string(),
          from: username,
          text: text.optional(),
        }),
      ),
    },
    (world, { comments }) => {
      for (const { id, postId, text, ...input } of comments) {
        const owner = accountOf(world, input.account);
        const post =
          world.state.posts.get(postId) ??
          createPost(world, owner, { id: postId, caption: '', productType: 'FEED' });
        createComment(world, {
          id,
          post,
          text,
          author: personOf(world, owner, input.from, input.personId),
        });
      }
    },
  ),
};
