import { labelText } from '@reply-agent/agent';
import { newId } from '../db/schema/columns.ts';
import { items, subscribers, type ItemRow, type SubscriberRow } from '../db/schema/index.ts';
import type { CommentEvent, MessageEvent } from '../instagram/types.ts';
import type { Arrival } from '../repositories/arrivals.repository.ts';
import { subscribersByPlatformId } from '../repositories/subscribers.repository.ts';
import { contactIn, foldText } from '../rules/text.ts';
import type { Ledger } from './ledger.ts';
import { refTypeOf } from './route-item.ts';

/** A comment or DM, as opposed to a change to one. */
export type Written = Arrival & { event: CommentEvent | MessageEvent };

function kindOf(event: Written['event']): ItemRow['kind'] {
  if (event.type === 'message') return 'dm';
  return event.isLive ? 'live' : 'comment';
}

function newSubscriber({ accountId, event }: Written, now: Date): SubscriberRow {
  return {
    id: newId(),
    accountId,
    platformUserId: event.personId,
    username: event.username,
    avatarUrl: null,
    source: kindOf(event),
    tags: [],
    notes: '',
    email: null,
    phone: null,
    purchaseIntent: false,
    createdAt: now,
    lastInboundAt: null,
    lastMessageAt: null,
    unread: 0,
    aiPaused: false,
    aiPausedUntil: null,
    optedOut: false,
    optChangedAt: null,
  };
}

/** Loads the people behind some arrivals. The function that it returns adds those who are new. */
export async function loadPeople(
  ledger: Ledger,
  written: Written[],
): Promise<(arrival: Written) => SubscriberRow> {
  const known = await subscribersByPlatformId(
    ledger.tx,
    written.map(({ accountId, event }) => ({ accountId, personId: event.personId })),
  );
  const people = new Map(
    known.map((person) => [`${person.accountId} ${person.platformUserId}`, person]),
  );
  return (arrival) => {
    const key = `${arrival.accountId} ${arrival.event.personId}`;
    let person = people.get(key);
    if (!person) {
      person = newSubscriber(arrival, ledger.now);
      people.set(key, person);
      ledger.insert(subscribers, person);
    }
    return person;
  };
}

function noteOnPerson(
  ledger: Ledger,
  person: SubscriberRow,
  item: ItemRow,
  username: string | null,
): void {
  if (username && username !== person.username) ledger.update(subscribers, person, { username });
  if (item.purchaseIntent && !person.purchaseIntent)
    ledger.update(subscribers, person, { purchaseIntent: true });
  if (item.kind !== 'dm') return;
  const contact = contactIn(item.text);
  ledger.update(subscribers, person, {
    lastInboundAt:
      person.lastInboundAt && person.lastInboundAt > item.at ? person.lastInboundAt : item.at,
    lastMessageAt: ledger.now,
    unread: person.unread + 1,
    email: person.email ?? contact.email ?? null,
    phone: person.phone ?? contact.phone ?? null,
  });
}

/** Records a follower's comment or DM with its labels, whatever Decide then does with it. */
export function recordItem(
  ledger: Ledger,
  { event, receivedAt }: Written,
  person: SubscriberRow,
): ItemRow {
  const comment = event.type === 'comment' ? event : null;
  const item: ItemRow = {
    id: newId(),
    accountId: person.accountId,
    subscriberId: person.id,
    kind: kindOf(event),
    platformId: event.platformId,
    mediaId: comment?.mediaId ?? null,
    threadId: comment && (comment.parentId ?? comment.platformId),
    text: event.text,
    searchText: comment ? null : foldText(event.text),
    attachment: event.type === 'message' ? event.attachment : null,
    at: new Date(event.at),
    receivedAt,
    ...labelText(event.text),
    outcome: 'drafting',
    reason: null,
    withdrawn: null,
    hidden: false,
    isCatchUp: false,
    leasedUntil: null,
    attempts: 0,
  };
  ledger.insert(items, item);
  noteOnPerson(ledger, person, item, event.username);
  ledger.event('received', refTypeOf(item), item);
  return item;
}
