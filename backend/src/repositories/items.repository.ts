import { and, eq, sql, type SQL } from 'drizzle-orm';
import { shift } from '../clock.ts';
import type { Queryable } from '../db/database.ts';
import { items, subscribers, type ItemRow, type SubscriberRow } from '../db/schema/index.ts';
import { DM_WINDOW_MS } from '../rules/windows.ts';
import { dmClaims, promisedDms } from './dm-limit.repository.ts';
import { anyOf } from './sql.ts';

/** The items that meet every condition, oldest first. */
export function findItems(db: Queryable, ...conditions: SQL[]): Promise<ItemRow[]> {
  return db
    .select()
    .from(items)
    .where(and(...conditions))
    .orderBy(items.at, items.id);
}

/** A person's DMs up to `at` that could still get a reply. */
export function isAnswerableDm(subscriberId: string, at: Date): SQL {
  return sql`${items.subscriberId} = ${subscriberId} and ${items.kind} = 'dm' and ${items.withdrawn} is null
    and ${items.at} between ${shift(at, -2 * DM_WINDOW_MS)} and ${at}`;
}

/** An account's items that were skipped because the agent was off, and are recent enough to answer. */
export function isMissed(accountId: string, since: Date): SQL {
  return sql`${items.accountId} = ${accountId} and ${items.reason} ->> 'code' = 'switched_off' and ${items.kind} <> 'live'
    and ${items.withdrawn} is null and ${items.at} > ${since}`;
}

/** A top-level comment and its replies. The last test is what lets the replies' index be used. */
export function isInThread(accountId: string, threadId: string | null): SQL {
  return sql`${items.accountId} = ${accountId} and (${items.platformId} = ${threadId}
    or (${items.threadId} = ${threadId} and ${items.threadId} <> ${items.platformId}))`;
}

export interface ItemWithPerson {
  item: ItemRow;
  person: SubscriberRow;
}

export function findItemsWithPeople(
  db: Queryable,
  where: SQL,
  limit: number,
): Promise<ItemWithPerson[]> {
  return db
    .select({ item: items, person: subscribers })
    .from(items)
    .innerJoin(subscribers, eq(subscribers.id, items.subscriberId))
    .where(where)
    .orderBy(items.at, items.id)
    .limit(limit);
}

/** Leases each account's oldest items that await a draft, and returns their ids. */
export async function leaseForDrafting(
  db: Queryable,
  accountIds: string[],
  perAccount: number,
  now: Date,
  until: Date,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    update items set leased_until = ${until}, attempts = attempts + 1 where id = any(array(
      select w.id from unnest(${sql.param(accountIds)}::uuid[]) a(id), lateral (
        select id from items where account_id = a.id and outcome = 'drafting' and (leased_until is null or leased_until <= ${now})
        order by at, id limit ${perAccount} for update skip locked) w))
    returning id`);
  return rows.map((row) => row.id);
}

export interface DraftingItem extends ItemWithPerson {
  caption: string | null;
  claims: number[];
  promised: number;
  /** The knowledge entries of the DMs that wait to go to this person. */
  waitingEntries: string[];
}

/** Those of the items that still await a draft, with what Decide must know about their senders. */
export function draftingItems(db: Queryable, ids: string[], now: Date): Promise<DraftingItem[]> {
  return db
    .select({
      item: items,
      person: subscribers,
      claims: dmClaims(now),
      promised: promisedDms,
      caption: sql<
        string | null
      >`(select p.caption from posts p where p.account_id = items.account_id and p.platform_post_id = items.media_id)`,
      waitingEntries: sql<
        string[]
      >`array(select d.entry_id from drafts d where d.subscriber_id = subscribers.id
        and d.state in ('pending', 'approved', 'edited') and d.source_type = 'dm' and d.entry_id is not null)`,
    })
    .from(items)
    .innerJoin(subscribers, eq(subscribers.id, items.subscriberId))
    .where(and(anyOf(items.id, ids), eq(items.outcome, 'drafting')))
    .orderBy(items.at, items.id);
}

export interface ThreadLine {
  id: string;
  isOurs: boolean;
  username: string | null;
  text: string;
  at: Date;
}

/** The last messages before an item: the person's DMs, or the comment's thread. Oldest first. */
export async function threadBefore(
  db: Queryable,
  item: ItemRow,
  limit: number,
): Promise<ThreadLine[]> {
  const theirs =
    item.kind === 'dm'
      ? sql`items.subscriber_id = ${item.subscriberId} and items.kind = 'dm'`
      : isInThread(item.accountId, item.threadId);
  const ours =
    item.kind === 'dm'
      ? sql`s.subscriber_id = ${item.subscriberId} and s.kind <> 'public_reply'`
      : sql`(s.subscriber_id, s.item_id) in (select items.subscriber_id, items.id from items where ${theirs}) and s.kind = 'public_reply'`;
  const { rows } = await db.execute<Omit<ThreadLine, 'at'> & { at: string }>(sql`
    select items.id, false as "isOurs", p.username, items.text, items.at from items join subscribers p on p.id = items.subscriber_id
      where ${theirs} and (items.at, items.id) < (${item.at}, ${item.id}) and items.text <> ''
    union all
    select s.id, true, null, s.text, coalesce(s.claimed_at, s.created_at) from sends s where ${ours} and s.state = 'sent' and s.text <> ''
    order by at desc, id desc limit ${limit}`);
  return rows.map((row) => ({ ...row, at: new Date(row.at) })).reverse();
}
