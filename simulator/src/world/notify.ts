import type { Account, Comment, Message } from './state.ts';
import type { Entry } from './webhooks.ts';
import type { World } from './world.ts';

function notify(world: World, account: Account, content: Omit<Entry, 'id'>): void {
  if (account.subscribedFields.length === 0) return;
  const fault = world.faults.take('webhook', [account.id]);
  if (fault?.type === 'drop_webhook') return;
  const entry = { id: account.id, ...content };
  world.webhooks.send(entry);
  if (fault?.type === 'duplicate_webhook') world.webhooks.send(entry);
}

/** Tells the app about a comment. The account's own come back too, as on Instagram. */
export function notifyComment(world: World, comment: Comment): void {
  const { post, author } = comment;
  const isOwn = author === post.account;
  if (isOwn && !world.settings.hasEchoes) return;
  const value = {
    from: {
      id: author.id,
      username: author.username,
      self_ig_scoped_id: isOwn ? `88${author.id.slice(3)}` : undefined,
    },
    media: {
      id: post.id,
      ad_id: post.boost?.adId,
      original_media_id: post.boost?.originalId,
      media_product_type: post.productType,
    },
    id: comment.id,
    parent_id: comment.parent?.id,
    text: comment.text,
  };
  const field = post.productType === 'LIVE' ? 'live_comments' : 'comments';
  notify(world, post.account, {
    time: Math.floor(world.now() / 1000),
    changes: [{ field, value }],
  });
}

/** Tells the app about something that happened to a message, such as an edit. */
export function notifyMessaging(
  world: World,
  { person, isFromAccount }: Message,
  event: object,
  timestamp: number = world.now(),
): void {
  const [sender, recipient] = isFromAccount ? [person.account, person] : [person, person.account];
  notify(world, person.account, {
    time: world.now(),
    messaging: [
      { sender: { id: sender.id }, recipient: { id: recipient.id }, timestamp, ...event },
    ],
  });
}

/** Tells the app about a new DM, or echoes one that the account sent. */
export function notifyMessage(world: World, message: Message, extras: object = {}): void {
  const { id: mid, text, createdAt, isFromAccount, person } = message;
  if (isFromAccount && !world.settings.hasEchoes) return;
  const content = { mid, text, is_echo: isFromAccount || undefined, ...extras };
  notifyMessaging(world, message, { message: content }, createdAt);
  if (world.faults.take('message_webhook', [person.account.id])) {
    notify(world, person.account, {
      time: world.now(),
      messaging: [{ timestamp: createdAt, message_edit: { mid, num_edit: 0 } }],
    });
  }
}
