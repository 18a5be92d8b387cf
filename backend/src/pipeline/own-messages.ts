import { eq, sql } from 'drizzle-orm';
import { DAY, HOUR, shift } from '../clock.ts';
import { items, sends, subscribers, type SubscriberRow } from '../db/schema/index.ts';
import type { CommentEvent } from '../instagram/types.ts';
import { findItemsWithPeople, isInThread } from '../repositories/items.repository.ts';
import { findOutgoing, knownPlatformIds, type Outgoing } from '../repositories/sends.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import { isSameText, mentionsIn } from '../rules/text.ts';
import type { Ledger } from './ledger.ts';
import { addSend, cancelSends, markSent } from './outbox.ts';
import type { Written } from './record.ts';
import { ownerTookOver, withdrawItems } from './withdraw.ts';

/** Meta redelivers for 36 hours, so proof of a send can come that late. */
const LATE_PROOF_MS = 36 * HOUR;
const MAX_THREAD = 500;

/** Records proof that a send went out, and takes back any second attempt at its draft. */
export async function confirmSend(
  ledger: Ledger,
  outgoing: Outgoing,
  platformId: string,
): Promise<void> {
  const retryId = outgoing.draft?.sendId;
  markSent(ledger, outgoing, platformId);
  if (retryId && retryId !== outgoing.send.id)
    await cancelSends(ledger, { code: 'duplicate' }, eq(sends.id, retryId));
}

function isProofOf({ send, person, item }: Outgoing, { accountId, event }: Written): boolean {
  if (
    send.accountId !== accountId ||
    (send.state === 'sent' && send.platformId) ||
    !isSameText(send.text, event.text)
  )
    return false;
  return event.type === 'comment'
    ? send.kind === 'public_reply' && item?.threadId === event.parentId
    : send.kind !== 'public_reply' && person.platformUserId === event.personId;
}

async function recordOwnerComment(
  ledger: Ledger,
  accountId: string,
  event: CommentEvent,
): Promise<void> {
  if (!event.parentId) return;
  const thread = await findItemsWithPeople(
    ledger.tx,
    isInThread(accountId, event.parentId),
    MAX_THREAD,
  );
  const mentions = mentionsIn(event.text);
  const addressed = thread.filter(({ person }) =>
    mentions.includes(person.username?.toLowerCase() ?? ''),
  );
  const answered =
    addressed.length > 0
      ? addressed
      : thread.filter(({ item }) => item.platformId === event.parentId);
  const last = answered.at(-1);
  if (!last) return;
  const send = addSend(ledger, last.person, last.item, {
    kind: 'public_reply',
    source: 'instagram',
    text: event.text,
  });
  markSent(ledger, { ...last, send, draft: null }, event.platformId);
  await withdrawItems(
    ledger,
    anyOf(
      items.id,
      answered.map(({ item }) => item.id),
    ),
    'owner_answered',
  );
}

async function recordOwnerDm(
  ledger: Ledger,
  { event }: Written,
  person: SubscriberRow,
): Promise<void> {
  const at = new Date(event.at);
  const send = addSend(ledger, person, null, { kind: 'dm', source: 'instagram', text: event.text });
  ledger.update(sends, send, { createdAt: at });
  markSent(ledger, { send, person, item: null, draft: null }, event.platformId);
  const until = shift(at, DAY);
  if (!person.aiPausedUntil || person.aiPausedUntil < until)
    ledger.update(subscribers, person, { aiPausedUntil: until });
  await ownerTookOver(ledger, person, at);
}

/** Echoes and the account's own comments: each is one of our sends, or else the owner wrote it in Instagram. */
export async function recordOwnMessages(
  ledger: Ledger,
  own: Written[],
  personOf: (arrival: Written) => SubscriberRow,
): Promise<void> {
  if (own.length === 0) return;
  const known = await knownPlatformIds(
    ledger.tx,
    own.map(({ event }) => event.platformId),
  );
  const unknown = own.filter(({ event }) => !known.has(event.platformId));
  if (unknown.length === 0) return;

  await ledger.flush();
  const unproven = await findOutgoing(
    ledger.tx,
    anyOf(
      sends.accountId,
      unknown.map((arrival) => arrival.accountId),
    ),
    sql`(${sends.state} = 'sending' or (${sends.wasUnconfirmed} and ${sends.platformId} is null))`,
    sql`${sends.claimedAt} > ${shift(ledger.now, -LATE_PROOF_MS)}`,
  );
  for (const arrival of unknown) {
    const { event } = arrival;
    const ours = unproven.find((outgoing) => isProofOf(outgoing, arrival));
    if (ours?.send.state === 'sent')
      ledger.update(sends, ours.send, { platformId: event.platformId });
    else if (ours) await confirmSend(ledger, ours, event.platformId);
    else if (event.type === 'comment') await recordOwnerComment(ledger, arrival.accountId, event);
    else await recordOwnerDm(ledger, arrival, personOf(arrival));
  }
}
