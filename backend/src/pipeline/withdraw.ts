import { eq, ne, type SQL } from 'drizzle-orm';
import {
  drafts,
  items,
  sends,
  subscribers,
  type ItemRow,
  type SubscriberRow,
} from '../db/schema/index.ts';
import { findDrafts } from '../repositories/drafts.repository.ts';
import { findItems, isAnswerableDm } from '../repositories/items.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import type { Ledger } from './ledger.ts';
import { cancelSends, endDraft } from './outbox.ts';
import { skipItem } from './route-item.ts';

/** Marks items as no longer to be answered, and takes back their drafts and unsent replies. */
export async function withdrawItems(
  ledger: Ledger,
  where: SQL,
  why: NonNullable<ItemRow['withdrawn']>,
): Promise<void> {
  await ledger.flush();
  const found = await findItems(ledger.tx, where);
  if (found.length === 0) return;
  const ids = found.map((item) => item.id);
  for (const item of found) {
    ledger.update(items, item, { withdrawn: why });
    if (item.outcome === 'drafting') skipItem(ledger, item, { code: why });
  }
  for (const draft of await findDrafts(
    ledger.tx,
    anyOf(drafts.itemId, ids),
    eq(drafts.state, 'pending'),
  )) {
    endDraft(ledger, draft, 'rejected', { code: why });
  }
  await cancelSends(
    ledger,
    { code: why },
    anyOf(
      sends.subscriberId,
      found.map((item) => item.subscriberId),
    ),
    anyOf(sends.itemId, ids),
    ne(sends.source, 'owner'),
  );
}

/** The owner has written to this person at `at`, which answers what they had asked until then. */
export async function ownerTookOver(
  ledger: Ledger,
  person: SubscriberRow,
  at: Date,
): Promise<void> {
  ledger.update(subscribers, person, { unread: 0, lastMessageAt: ledger.now });
  await withdrawItems(ledger, isAnswerableDm(person.id, at), 'owner_answered');
}

/** Takes back everything that an account still has waiting. */
export async function withdrawAccount(ledger: Ledger, accountId: string): Promise<void> {
  const reason = { code: 'disconnected' } as const;
  await cancelSends(ledger, reason, eq(sends.accountId, accountId));
  for (const draft of await findDrafts(
    ledger.tx,
    eq(drafts.accountId, accountId),
    eq(drafts.state, 'pending'),
  )) {
    endDraft(ledger, draft, 'rejected', reason);
  }
}
