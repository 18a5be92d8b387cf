import { z } from 'zod';
import { createComment, createMessage, personOf } from '../world/content.ts';
import { notifyComment, notifyMessage } from '../world/notify.ts';
import type { Account, Comment, Person } from '../world/state.ts';
import { DAY_MS, HOUR_MS, type SendRecord, type World } from '../world/world.ts';
import { param, type Call, type Operation } from './call.ts';
import { ERRORS, GraphError, invalid, throttled } from './errors.ts';

const MAX_COMMENT_LENGTH = 2200;
const MAX_DM_LENGTH = 1000;
const WEEK_MS = 7 * DAY_MS;

/** An object parameter, which a query or a form carries as JSON text. */
function objectParam<T>(value: unknown, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(typeof value === 'string' ? JSON.parse(value) : value);
  } catch {
    return undefined;
  }
}

const recipientSchema = z.object({ id: z.string().optional(), comment_id: z.string().optional() });
const messageSchema = z.object({ text: z.string() });

function recordArrival(world: World, send: Omit<SendRecord, 'seq' | 'at'>): SendRecord {
  const record = {
    seq: world.requests.length + 1,
    ...send,
    at: new Date(world.now()).toISOString(),
  };
  world.requests.push(record);
  return record;
}

function recordDelivery(world: World, send: SendRecord, id: string): void {
  const at = new Date(world.now()).toISOString();
  world.deliveries.push({ ...send, seq: world.deliveries.length + 1, at, id });
}

function replyPublicly(call: Call, parent: Comment | undefined, send: SendRecord): object {
  if (!parent || parent.isDeleted) throw new GraphError(ERRORS.notFound);
  const { post } = parent;
  if (post.productType === 'LIVE') throw invalid('Live comments cannot be replied to.');
  if (parent.isHidden) throw invalid('Hidden comments cannot be replied to.');
  if (!send.text.trim()) throw invalid('The parameter message is required.');
  if ([...send.text].length > MAX_COMMENT_LENGTH) throw invalid('The comment is too long.');
  const reply = createComment(call.world, { post, parent, author: post.account, text: send.text });
  recordDelivery(call.world, send, reply.id);
  notifyComment(call.world, reply);
  // Instagram posts the reply and then reports a failure when `fields` is given.
  if (param(call, 'fields')) throw new GraphError(ERRORS.fieldsOnReply);
  return { id: reply.id };
}

function deliverMessage(world: World, person: Person, send: SendRecord): object {
  const { text } = send;
  if (!text.trim()) throw new GraphError(ERRORS.badMessage);
  const length =
    world.settings.dmLimitUnit === 'bytes' ? Buffer.byteLength(text) : [...text].length;
  if (length > MAX_DM_LENGTH) throw new GraphError(ERRORS.tooLong);
  if (person.hasBlocked) throw new GraphError(ERRORS.blocked);
  const message = createMessage(world, { person, isFromAccount: true, text });
  recordDelivery(world, send, message.id);
  notifyMessage(world, message);
  return { recipient_id: person.id, message_id: message.id };
}

function checkHourlyCap(world: World, account: Account): void {
  const oldestCounted = account.privateReplyTimes.at(-world.settings.privateRepliesPerHour);
  const waitMs = (oldestCounted ?? -Infinity) + HOUR_MS - world.now();
  if (waitMs > 0) throw new GraphError(throttled(account.id, Math.ceil(waitMs / 60_000)));
}

function replyPrivately(world: World, account: Account, send: SendRecord): object {
  const comment = world.state.comments.get(send.commentId ?? '');
  if (comment?.post.account !== account || comment.isDeleted || comment.author === account) {
    throw new GraphError(ERRORS.unusableComment);
  }
  if (comment.hasPrivateReply) throw new GraphError(ERRORS.alreadyReplied);
  const isLive = comment.post.productType === 'LIVE';
  const isOpen = isLive
    ? account.live === comment.post
    : world.now() - comment.createdAt <= WEEK_MS;
  if (!isOpen) throw new GraphError(ERRORS.unusableComment);
  if (!isLive) checkHourlyCap(world, account);
  const answer = deliverMessage(world, personOf(world, account, comment.author.username), send);
  comment.hasPrivateReply = true;
  if (!isLive) account.privateReplyTimes.push(world.now());
  return answer;
}

function sendDirect(world: World, account: Account, send: SendRecord): object {
  const person = world.state.people.get(send.recipientId ?? '');
  if (person?.account !== account) throw new GraphError(ERRORS.noSuchPerson);
  if (send.tag !== null && send.tag !== 'HUMAN_AGENT') throw invalid('Unsupported message tag.');
  const windowMs = send.tag ? WEEK_MS : DAY_MS;
  if (person.lastWroteAt === null || world.now() - person.lastWroteAt > windowMs) {
    throw new GraphError(ERRORS.windowClosed);
  }
  return deliverMessage(world, person, send);
}

function publicReplyOperation(call: Call): Operation {
  const comment = call.world.state.comments.get(call.node);
  const account = comment?.post.account;
  const send = recordArrival(call.world, {
    kind: 'public_reply',
    accountId: account?.id ?? null,
    recipientId: comment?.author.id ?? null,
    username: comment?.author.username ?? null,
    commentId: call.node,
    text: param(call, 'message') ?? '',
    tag: null,
  });
  return { kind: send.kind, account, run: () => replyPublicly(call, comment, send) };
}

function messageOperation(call: Call): Operation {
  const { world, params } = call;
  const { accounts, comments, people } = world.state;
  const account = accounts.get(call.node);
  const { id, comment_id: commentId } = objectParam(params.recipient, recipientSchema) ?? {};
  const person = commentId ? comments.get(commentId)?.author : people.get(id ?? '');
  const send = recordArrival(world, {
    kind: commentId ? 'private_reply' : 'dm',
    accountId: account?.id ?? null,
    recipientId: person?.id ?? id ?? null,
    username: person?.username ?? null,
    commentId: commentId ?? null,
    text: objectParam(params.message, messageSchema)?.text ?? '',
    tag: param(call, 'tag') ?? null,
  });
  const run = (): object => {
    if (!account) throw new GraphError(ERRORS.notFound);
    return (commentId ? replyPrivately : sendDirect)(world, account, send);
  };
  return { kind: send.kind, account, run };
}

/** The calls that send. Each is logged here, on arrival, even if it is then refused. */
export function sendOperation(call: Call): Operation | undefined {
  if (call.method !== 'POST') return undefined;
  if (call.edge === 'replies') return publicReplyOperation(call);
  return call.edge === 'messages' ? messageOperation(call) : undefined;
}
