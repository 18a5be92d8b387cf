import type {
  Page,
  Subscriber,
  SubscriberChange,
  SubscriberDetail,
  SubscriberQuery,
} from '@reply-agent/contract';
import { arrayContains, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { subscribers, type SubscriberRow } from '../db/schema/index.ts';
import { withLedger } from '../pipeline/ledger.ts';
import { toPage } from '../repositories/paging.ts';
import { ownedRow, ownedRows } from '../repositories/rows.ts';
import { journeyOf } from '../repositories/subscribers.repository.ts';
import { nameOf } from './views.ts';

const JOURNEY_STEPS = 100;

function toSubscriber(person: SubscriberRow): Subscriber {
  return { ...person, username: nameOf(person), createdAt: person.createdAt.toISOString() };
}

export async function listSubscribers(
  ctx: Context,
  accountId: string,
  query: SubscriberQuery,
): Promise<Page<Subscriber>> {
  const { tag, purchaseIntent, source } = query;
  const rows = await ownedRows(
    ctx.db.orm,
    subscribers,
    accountId,
    query,
    'newest',
    tag ? arrayContains(subscribers.tags, [tag]) : undefined,
    purchaseIntent === undefined ? undefined : eq(subscribers.purchaseIntent, purchaseIntent),
    source && eq(subscribers.source, source),
  );
  return toPage(rows, query.limit, (row) => row.id, toSubscriber);
}

export async function getSubscriber(
  ctx: Context,
  accountId: string,
  id: string,
): Promise<SubscriberDetail> {
  const person = await ownedRow(ctx.db.orm, subscribers, accountId, id);
  const journey = await journeyOf(ctx.db.orm, id, JOURNEY_STEPS);
  return {
    ...toSubscriber(person),
    journey: journey.map((step) => ({ ...step, at: new Date(step.at).toISOString() })),
  };
}

export async function updateSubscriber(
  ctx: Context,
  accountId: string,
  id: string,
  change: SubscriberChange,
): Promise<SubscriberDetail> {
  // Under the lock, because flows add tags and Decide captures contact details.
  await withLedger(ctx, [accountId], (ledger) => {
    if (Object.keys(change).length > 0)
      ledger.update(
        subscribers,
        { id },
        { ...change, ...(change.tags && { tags: [...new Set(change.tags)] }) },
      );
    ledger.touch(accountId);
  });
  return getSubscriber(ctx, accountId, id);
}
