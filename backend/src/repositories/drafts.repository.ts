import { LIMITS, type DraftFilter, type ReasonCode } from '@reply-agent/contract';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { shift } from '../clock.ts';
import type { Queryable } from '../db/database.ts';
import {
  drafts,
  items,
  posts,
  sends,
  subscribers,
  type DraftRow,
  type ItemRow,
  type PostRow,
  type SendRow,
  type SubscriberRow,
} from '../db/schema/index.ts';
import { DM_WINDOW_MS } from '../rules/windows.ts';
import { dmClaims } from './dm-limit.repository.ts';
import { asDate, countWhere } from './sql.ts';

export function findDrafts(db: Queryable, ...conditions: (SQL | undefined)[]): Promise<DraftRow[]> {
  return db
    .select()
    .from(drafts)
    .where(and(...conditions));
}

/** A draft with all that its card shows and its decisions need. */
export interface DraftRecord {
  draft: DraftRow;
  item: ItemRow;
  person: SubscriberRow;
  post: PostRow | null;
  send: SendRow | null;
  claims: number[];
}

/** The drafts that meet every condition, newest first. */
export function findDraftRecords(
  db: Queryable,
  now: Date,
  conditions: (SQL | undefined)[],
  limit = 1000,
): Promise<DraftRecord[]> {
  return db
    .select({
      draft: drafts,
      item: items,
      person: subscribers,
      post: posts,
      send: sends,
      claims: dmClaims(now),
    })
    .from(drafts)
    .innerJoin(items, eq(items.id, drafts.itemId))
    .innerJoin(subscribers, eq(subscribers.id, drafts.subscriberId))
    .leftJoin(
      posts,
      and(eq(posts.accountId, items.accountId), eq(posts.platformPostId, items.mediaId)),
    )
    .leftJoin(sends, eq(sends.id, drafts.sendId))
    .where(and(...conditions))
    .orderBy(desc(drafts.id))
    .limit(limit);
}

export function matchesFilter(accountId: string, filter: DraftFilter): SQL | undefined {
  return and(
    eq(drafts.accountId, accountId),
    filter.sourceType && eq(drafts.sourceType, filter.sourceType),
    filter.heldReason && eq(drafts.heldReason, filter.heldReason),
  );
}

/** The query's draft repeats an answer that is no longer there, and the owner has not been shown that. */
export const isOutdated = sql<boolean>`(drafts.entry_id is not null
  and drafts.held_reason is distinct from 'source_changed' and drafts.decision is distinct from 'edited'
  and not exists (select 1 from entries e where e.id = drafts.entry_id::uuid offset 0))`;

/** Marks the outdated drafts in the queue. Their version rises, so an approval made without the mark is refused. */
export async function markOutdated(db: Queryable, accountId: string): Promise<void> {
  const code = 'source_changed';
  await db
    .update(drafts)
    .set({ held: { code }, heldReason: code, version: sql`version + 1` })
    .where(and(eq(drafts.accountId, accountId), eq(drafts.state, 'pending'), isOutdated));
}

/** When the person of the query's `drafts` row last wrote. */
const lastInbound = sql`(select p.last_inbound_at from subscribers p where p.id = drafts.subscriber_id)`;

/** Pending DM drafts whose window closes by `time`. */
export function closesBy(time: Date): SQL {
  return sql`drafts.state = 'pending' and drafts.source_type = 'dm' and ${lastInbound} <= ${shift(time, -DM_WINDOW_MS)}`;
}

export type QueuePlace = [urgency: number, group: string, id: string];

/** The queue's order: by urgency, then oldest first, with one person's DMs together at their most urgent place. */
export async function queuePlaces(
  db: Queryable,
  where: SQL | undefined,
  now: Date,
  after: QueuePlace | null,
  limit: number,
): Promise<QueuePlace[]> {
  const { rows } = await db.execute<{ urgency: number; lead: string; id: string }>(sql`
    select * from (
      select urgency::int, id as lead, id from drafts where ${where} and state = 'pending' and source_type = 'comment'
      union all
      select min(case when ${closesBy(shift(now, LIMITS.expiringSoonMs))} then 0 else urgency end) over person, first_value(id) over person, id
      from drafts where ${where} and state = 'pending' and source_type = 'dm'
      window person as (partition by subscriber_id order by id rows between unbounded preceding and unbounded following)) q
    where ${after ? sql`(urgency, lead, id) > (${after[0]}, ${after[1]}::uuid, ${after[2]}::uuid)` : sql`true`}
    order by urgency, lead, id limit ${limit}`);
  return rows.map((row) => [row.urgency, row.lead, row.id]);
}

export interface DraftTally {
  state: string;
  heldReason: ReasonCode | null;
  count: number;
  dms: number;
  newestAt: Date | null;
  oldestInboundAt: Date | null;
}

/** Pending and failed drafts, counted by state and reason. */
export function tallyDrafts(db: Queryable, accountId: string): Promise<DraftTally[]> {
  return db
    .select({
      state: drafts.state,
      heldReason: drafts.heldReason,
      count: countWhere(),
      dms: countWhere(sql`source_type = 'dm'`),
      newestAt: asDate(sql`max(created_at)`),
      oldestInboundAt: asDate(sql`min(case when source_type = 'dm' then ${lastInbound} end)`),
    })
    .from(drafts)
    .where(and(eq(drafts.accountId, accountId), sql`state in ('pending', 'failed')`))
    .groupBy(drafts.state, drafts.heldReason);
}

/** The drafts that the owner decided last. */
export function lastReviewed(db: Queryable, accountId: string, limit: number): Promise<DraftRow[]> {
  return db
    .select()
    .from(drafts)
    .where(and(eq(drafts.accountId, accountId), isNotNull(drafts.decision)))
    .orderBy(desc(drafts.decidedAt))
    .limit(limit);
}
