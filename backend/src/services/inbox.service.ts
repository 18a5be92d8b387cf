import type {
  Conversation,
  ConversationChange,
  ConversationQuery,
  InboxFilter,
  Message,
  MessageInput,
  Page,
  PageQuery,
} from '@reply-agent/contract';
import { eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Context, Owner } from '../context.ts';
import { sends, subscribers, type AccountRow, type SubscriberRow } from '../db/schema/index.ts';
import { conversationUrl } from '../instagram/links.ts';
import { withLedger, type Ledger } from '../pipeline/ledger.ts';
import { addSend, requeue } from '../pipeline/outbox.ts';
import { ownerTookOver } from '../pipeline/withdraw.ts';
import { Refusal } from '../refusal.ts';
import { peopleAtLimit } from '../repositories/dm-limit.repository.ts';
import {
  amongLatest,
  findConversations,
  findMessages,
  searchFor,
  type ConversationRecord,
  type MessageRow,
} from '../repositories/inbox.repository.ts';
import { readCursor, TimeCursor, toPage } from '../repositories/paging.ts';
import { found, ownedRow } from '../repositories/rows.ts';
import { findOutgoing } from '../repositories/sends.repository.ts';
import { dmMeter } from '../rules/dm-limit.ts';
import { isAiPaused, sendingPause } from '../rules/pause.ts';
import { dmWindowEnd, isDmWindowOpen } from '../rules/windows.ts';
import { isoOrNull, nameOf } from './views.ts';

/** A common word fills a page from this many conversations; a rare one is quicker through the index. */
const SEARCH_LATEST = 400;

function toConversation(
  { person, claims, preview }: ConversationRecord,
  account: AccountRow,
  now: Date,
): Conversation {
  const { id, accountId, avatarUrl, optedOut, purchaseIntent, unread } = person;
  return {
    id,
    accountId,
    avatarUrl,
    optedOut,
    purchaseIntent,
    unread,
    subscriberId: id,
    username: nameOf(person),
    aiPaused: isAiPaused(person, now),
    lastMessageAt: isoOrNull(person.lastMessageAt),
    preview: preview ?? '',
    dmMeter: dmMeter(claims, account.dmLimitPerPerson, now),
    windowEndsAt: person.lastInboundAt && dmWindowEnd(person).toISOString(),
    instagramUrl: conversationUrl(person.username),
  };
}

function filterFor(filter: InboxFilter, account: AccountRow, now: Date): SQL {
  return {
    unread: sql`unread > 0`,
    paused: sql`(ai_paused or ai_paused_until > ${now})`,
    at_limit: sql`id in ${peopleAtLimit(account, now)}`,
  }[filter];
}

export async function listConversations(
  ctx: Context,
  account: AccountRow,
  { q, filter, cursor, limit }: ConversationQuery,
): Promise<Page<Conversation>> {
  const now = ctx.clock.now();
  const before = readCursor(TimeCursor, cursor);
  const conditions = [
    eq(subscribers.accountId, account.id),
    isNotNull(subscribers.lastMessageAt),
    filter && filterFor(filter, account, now),
    before ? sql`(last_message_at, id) < (${before[0]}, ${before[1]})` : undefined,
  ];
  const find = (where: (SQL | undefined)[]): Promise<ConversationRecord[]> =>
    findConversations(ctx.db.orm, now, where, limit + 1);
  const search = q ? searchFor(account.id, q) : null;
  let records = await find(
    search ? [amongLatest(conditions, SEARCH_LATEST), search.byPerson] : conditions,
  );
  if (search && records.length <= limit) records = await find([...conditions, search.byIndex]);
  return toPage(
    records,
    limit,
    ({ person }) => [person.lastMessageAt, person.id],
    (record) => toConversation(record, account, now),
  );
}

export async function getConversation(
  ctx: Context,
  account: AccountRow,
  id: string,
): Promise<Conversation> {
  const now = ctx.clock.now();
  return toConversation(
    found(await findConversations(ctx.db.orm, now, [eq(subscribers.id, id)], 1)),
    account,
    now,
  );
}

async function setPause(
  ledger: Ledger,
  owner: Owner,
  person: SubscriberRow,
  aiPaused: boolean,
): Promise<void> {
  if (isAiPaused(person, ledger.now) !== aiPaused) {
    ledger.event(
      'changed',
      'conversation',
      { ...person, subscriberId: person.id },
      { code: aiPaused ? 'ai_paused' : 'ai_resumed' },
      owner.device,
    );
  }
  ledger.update(subscribers, person, { aiPaused, aiPausedUntil: null });
  if (!aiPaused) return;
  await ledger.flush();
  const waiting = await findOutgoing(
    ledger.tx,
    eq(sends.subscriberId, person.id),
    eq(sends.state, 'waiting'),
    eq(sends.source, 'agent'),
    eq(sends.kind, 'dm'),
  );
  for (const outgoing of waiting) requeue(ledger, outgoing, { code: 'conversation_paused' });
}

export async function updateConversation(
  ctx: Context,
  owner: Owner,
  account: AccountRow,
  id: string,
  change: ConversationChange,
): Promise<Conversation> {
  await withLedger(ctx, [account.id], async (ledger) => {
    const person = await ownedRow(ledger.tx, subscribers, account.id, id);
    if (change.unread !== undefined) ledger.update(subscribers, person, { unread: change.unread });
    if (change.aiPaused !== undefined) await setPause(ledger, owner, person, change.aiPaused);
    ledger.touch(account.id);
  });
  return getConversation(ctx, account, id);
}

function authorOf(source: MessageRow['source']): Message['sender'] {
  if (source === null) return 'person';
  if (source === 'agent' || source === 'approved') return 'agent';
  return source === 'owner' || source === 'instagram' ? 'owner' : 'automation';
}

function toMessage({ at, ...row }: MessageRow, conversationId: string): Message {
  return {
    ...row,
    conversationId,
    direction: row.source ? 'out' : 'in',
    sender: authorOf(row.source),
    sentAt: new Date(at).toISOString(),
  };
}

export async function listMessages(
  ctx: Context,
  id: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const rows = await findMessages(
    ctx.db.orm,
    id,
    { before: readCursor(TimeCursor, cursor) },
    limit + 1,
  );
  return toPage(
    rows,
    limit,
    (row) => [new Date(row.at), row.id],
    (row) => toMessage(row, id),
  );
}

/** Refuses the owner's own DM when Instagram would. */
export function requireTypable(ledger: Ledger, person: SubscriberRow): void {
  if (!isDmWindowOpen(person, ledger.now)) throw new Refusal(409, { code: 'window_closed' });
  const pause = sendingPause(ledger.account(person.accountId), ledger.now);
  if (pause) throw new Refusal(409, pause.reason);
}

export async function sendMessage(
  ctx: Context,
  owner: Owner,
  accountId: string,
  id: string,
  { text, clientKey }: MessageInput,
): Promise<Message> {
  const dedupeKey = clientKey ? `typed:${id}:${clientKey}` : null;
  const sendId = await withLedger(ctx, [accountId], async (ledger) => {
    const [earlier] = dedupeKey
      ? await findOutgoing(
          ledger.tx,
          eq(sends.accountId, accountId),
          eq(sends.dedupeKey, dedupeKey),
        )
      : [];
    if (earlier) return earlier.send.id;
    const person = await ownedRow(ledger.tx, subscribers, accountId, id);
    requireTypable(ledger, person);
    await ownerTookOver(ledger, person, ledger.now);
    await setPause(ledger, owner, person, true);
    ledger.touch(accountId);
    return addSend(ledger, person, null, { kind: 'dm', source: 'owner', text, dedupeKey }).id;
  });
  return toMessage(found(await findMessages(ctx.db.orm, id, { id: sendId }, 1)), id);
}
