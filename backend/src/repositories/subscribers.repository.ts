import type { AudienceFilter } from '@reply-agent/contract';
import { and, arrayOverlaps, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { subscribers, type SubscriberRow } from '../db/schema/index.ts';

/** The subscribers that meet every condition, newest first. */
export function findSubscribers(
  db: Queryable,
  conditions: (SQL | undefined)[],
  limit: number,
): Promise<SubscriberRow[]> {
  return db
    .select()
    .from(subscribers)
    .where(and(...conditions))
    .orderBy(desc(subscribers.id))
    .limit(limit);
}

/** The known ones among people named by Instagram's id. */
export function subscribersByPlatformId(
  db: Queryable,
  people: { accountId: string; personId: string }[],
): Promise<SubscriberRow[]> {
  return db.select().from(subscribers).where(sql`id = any(array(
    select (select s.id from subscribers s where s.account_id = p.account_id and s.platform_user_id = p.person_id)
    from unnest(${sql.param(people.map((p) => p.accountId))}::uuid[], ${sql.param(people.map((p) => p.personId))}::text[]) p(account_id, person_id)))`);
}

export function inAudience(accountId: string, filter: AudienceFilter): SQL | undefined {
  return and(
    eq(subscribers.accountId, accountId),
    filter.tags.length > 0 ? arrayOverlaps(subscribers.tags, filter.tags) : undefined,
    filter.purchaseIntent ? eq(subscribers.purchaseIntent, true) : undefined,
  );
}

export interface JourneyRow extends Record<string, unknown> {
  type: 'comment' | 'live' | 'dm' | 'reply' | 'flow';
  ref: string;
  text: string;
  at: string;
}

/** What a person wrote, was sent and was put through, newest first. */
export async function journeyOf(
  db: Queryable,
  subscriberId: string,
  limit: number,
): Promise<JourneyRow[]> {
  const { rows } = await db.execute<JourneyRow>(sql`
    select kind as type, id as ref, text, at from items where subscriber_id = ${subscriberId}
    union all select 'reply', id, text, coalesce(claimed_at, created_at) from sends where subscriber_id = ${subscriberId} and state = 'sent'
    union all select 'flow', r.id, f.name, r.created_at from flow_runs r join flows f on f.id = r.flow_id where r.subscriber_id = ${subscriberId}
    order by at desc, ref desc limit ${limit}`);
  return rows;
}

/** The tags in use in an account. */
export async function tagsInUse(db: Queryable, accountId: string): Promise<string[]> {
  const { rows } = await db.execute<{ tag: string }>(sql`
    select distinct unnest(tags) as tag from subscribers where account_id = ${accountId} and tags <> '{}' order by 1 limit 200`);
  return rows.map((row) => row.tag);
}
