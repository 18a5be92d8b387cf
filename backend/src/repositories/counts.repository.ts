import type { Analytics, PeriodCounts, SendKind } from '@reply-agent/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { found } from './rows.ts';
import { countWhere } from './sql.ts';

/** A reply that went out with no one approving it. */
const IS_AUTO_REPLY = sql`state = 'sent' and source in ('agent', 'trigger', 'live')`;

/** Home's counts since a time. They come from comments, drafts and sends, since events are pruned. */
export async function countsSince(
  db: Queryable,
  accountId: string,
  since: Date,
): Promise<PeriodCounts> {
  const { rows } = await db.execute<PeriodCounts>(sql`select
    (select count(*)::int from items where account_id = ${accountId} and kind in ('comment', 'live') and at >= ${since}) as comments,
    (select count(*)::int from drafts where account_id = ${accountId} and created_at >= ${since} and held_reason is not null) as held,
    ${countWhere(IS_AUTO_REPLY)} as "autoReplies", ${countWhere(sql`state = 'sent' and kind <> 'public_reply'`)} as "dmsSent"
    from sends where account_id = ${accountId} and kind in ('dm', 'private_reply', 'public_reply') and claimed_at >= ${since}`);
  return found(rows);
}

export async function countOf(db: Queryable, from: SQL): Promise<number> {
  return found((await db.execute<{ count: number }>(sql`select count(*)::int from ${from}`)).rows)
    .count;
}

export interface UnsentTally extends Record<string, unknown> {
  state: 'waiting' | 'stopped';
  kind: SendKind;
  isDraft: boolean;
  count: number;
}

/** Waiting and stopped sends, counted by kind. */
export async function tallyUnsent(db: Queryable, accountId: string): Promise<UnsentTally[]> {
  const { rows } =
    await db.execute<UnsentTally>(sql`select state, kind, draft_id is not null as "isDraft", count(*)::int from sends
    where account_id = ${accountId} and (state = 'waiting' or state = 'stopped') group by 1, 2, 3`);
  return rows;
}

export type DayCounts = Analytics['sentiment'] & {
  day: number;
  received: number;
  autoReplied: number;
};

/** What arrived on each day, where `starts` are the days' first instants and `day` counts from 1. */
export async function countsByDay(
  db: Queryable,
  accountId: string,
  starts: Date[],
): Promise<DayCounts[]> {
  const sentiment = (value: string): SQL =>
    countWhere(sql`i.kind <> 'dm' and sentiment = ${value}`);
  const { rows } = await db.execute<DayCounts>(sql`
    select width_bucket(at, ${sql.param(starts)}::timestamptz[]) as day, count(*)::int as received, count(r.item_id)::int as "autoReplied",
      ${sentiment('positive')} as positive, ${sentiment('neutral')} as neutral, ${sentiment('negative')} as negative
    from items i left join (select distinct item_id from sends where account_id = ${accountId}
      and kind in ('dm', 'private_reply', 'public_reply') and claimed_at >= ${starts[0]} and ${IS_AUTO_REPLY}) r on r.item_id = i.id
    where i.account_id = ${accountId} and i.kind in ('comment', 'live', 'dm') and at >= ${starts[0]} group by 1`);
  return rows;
}
