import { sql, type SQL } from 'drizzle-orm';
import { shift } from '../clock.ts';
import type { Queryable } from '../db/database.ts';
import { DM_SLOT_MS } from '../rules/dm-limit.ts';
import { unindexed } from './sql.ts';

/** Which sends (aliased `c`) are DMs that the limit binds: all that the owner did not type. */
const IS_LIMITED = sql.raw(`c.kind <> 'public_reply' and c.source not in ('owner', 'instagram')`);

function holdsSlot(now: Date): SQL {
  return sql`${IS_LIMITED} and c.claimed_at > ${shift(now, -DM_SLOT_MS)}`;
}

/**
 * The claim times (ms, ascending) that count against the person in the query's `subscribers` row.
 * `also` narrows them.
 */
export function dmClaims(now: Date, also: SQL = sql`true`): SQL<number[]> {
  return sql<number[]>`array(select (extract(epoch from c.claimed_at) * 1000)::float8 from sends c
    where c.subscriber_id = subscribers.id and ${holdsSlot(now)} and ${also} order by 1)`;
}

/** That person's waiting DMs and pending DM drafts. */
export const promisedDms = sql<number>`(
  (select count(*) from sends c where c.subscriber_id = subscribers.id and ${unindexed(sql`c.state = 'waiting'`)} and ${IS_LIMITED}) +
  (select count(*) from drafts d where d.subscriber_id = subscribers.id and d.state = 'pending' and ${unindexed(sql`d.source_type = 'dm'`)}))::int`;

/** A subquery of the ids of the people who are at the limit now. */
export function peopleAtLimit(account: { id: string; dmLimitPerPerson: number }, now: Date): SQL {
  return sql`(select c.subscriber_id from sends c where c.account_id = ${account.id} and c.kind in ('dm', 'private_reply')
    and ${holdsSlot(now)} group by 1 having count(*) >= ${account.dmLimitPerPerson})`;
}

/** How many people had each peak of automatic DMs, sent or skipped by the limit, in 24 hours. */
export async function dmPeaksSince(
  db: Queryable,
  accountId: string,
  since: Date,
): Promise<{ dms: number; people: number }[]> {
  const { rows } = await db.execute<{ dms: number; people: number }>(sql`
    with wanted as (
      select c.subscriber_id, c.claimed_at as at from sends c
      where c.account_id = ${accountId} and c.kind in ('dm', 'private_reply') and ${IS_LIMITED} and c.claimed_at > ${since}
      union all
      select subscriber_id, at from events
      where account_id = ${accountId} and kind = 'skipped' and reason ->> 'code' = 'dm_limit' and at > ${since}),
    rolling as (select subscriber_id, count(*) over (partition by subscriber_id order by at
      range '23:59:59.999'::interval preceding) as dms from wanted)
    select dms, count(*)::int as people from (select max(dms)::int as dms from rolling group by subscriber_id) p group by 1 order by 1`);
  return rows;
}
