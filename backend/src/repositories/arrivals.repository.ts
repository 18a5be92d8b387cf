import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import type { InstagramEvent } from '../instagram/types.ts';

export interface Arrival {
  accountId: string;
  key: string;
  event: InstagramEvent;
  receivedAt: Date;
}

/** Numbers events as they come, which orders those that share a timestamp. */
let lastPosition = 0;

/** Stores the events of connected accounts, each key once. Returns the accounts that got new ones. */
export async function storeArrivals(
  db: Queryable,
  events: InstagramEvent[],
  now: Date,
): Promise<string[]> {
  const numbered = events.map((event) => ({ ...event, position: (lastPosition += 1) }));
  // The order keeps two servers that store the same redelivered batch from deadlocking.
  const { rows } = await db.execute<{ account_id: string }>(sql`
    insert into arrivals (account_id, key, payload, received_at)
    select a.id, e ->> 'key', e, ${now} from jsonb_array_elements(${JSON.stringify(numbered)}::jsonb) e, lateral (
      select id from accounts where platform_account_id = e ->> 'platformAccountId' and disconnected_at is null limit 1) a
    order by 1, 2
    on conflict do nothing returning account_id`);
  return rows.map((row) => row.account_id);
}

/** The oldest undecided arrivals of each account, in Instagram's order. */
export async function waitingArrivals(
  db: Queryable,
  accountIds: string[],
  perAccount: number,
): Promise<Arrival[]> {
  const { rows } = await db.execute<{
    account_id: string;
    key: string;
    payload: InstagramEvent & { position: number };
    received_at: string;
  }>(sql`
    select w.* from unnest(${sql.param(accountIds)}::uuid[]) a(id), lateral (
      select account_id, key, payload, received_at from arrivals
      where account_id = a.id and payload is not null order by received_at, (payload ->> 'at')::bigint, (payload ->> 'position')::bigint limit ${perAccount}) w`);
  return rows
    .sort((a, b) => a.payload.at - b.payload.at || a.payload.position - b.payload.position)
    .map((row) => ({
      accountId: row.account_id,
      key: row.key,
      event: row.payload,
      receivedAt: new Date(row.received_at),
    }));
}

/** Marks keys as decided, also ones that have not arrived yet. */
export function closeArrivals(closed: Pick<Arrival, 'accountId' | 'key'>[], now: Date): SQL {
  return sql`insert into arrivals (account_id, key, received_at)
    select distinct *, ${now}::timestamptz from unnest(${sql.param(closed.map((a) => a.accountId))}::uuid[], ${sql.param(closed.map((a) => a.key))}::text[])
    on conflict (account_id, key) do update set payload = null`;
}

/** Counts a failed attempt, and returns how many there have been. */
export async function countFailure(db: Queryable, arrival: Arrival): Promise<number> {
  const { rows } = await db.execute<{ attempts: number }>(sql`
    update arrivals set attempts = attempts + 1 where account_id = ${arrival.accountId} and key = ${arrival.key} returning attempts`);
  return rows[0]?.attempts ?? 0;
}

export interface WaitingWork {
  id: string;
  hasArrivals: boolean;
  hasDrafting: boolean;
  hasSends: boolean;
  hasAutomations: boolean;
}

/** The accounts that have work for any stage: what a signal missed, or another server left. */
export async function accountsWithWork(db: Queryable, now: Date): Promise<WaitingWork[]> {
  // Scalar subqueries, because the planner may turn `exists` into a scan of the whole backlog.
  const { rows } = await db.execute<WaitingWork & Record<string, unknown>>(sql`
    select * from (select id,
      coalesce((select true from arrivals where account_id = a.id and payload is not null limit 1), false) as "hasArrivals",
      coalesce((select true from items where account_id = a.id and outcome = 'drafting'
        and (leased_until is null or leased_until <= ${now}) limit 1), false) as "hasDrafting",
      coalesce((select true from sends where account_id = a.id and state = 'waiting' and due_at <= ${now} limit 1), false) as "hasSends",
      coalesce((select true from flow_runs where account_id = a.id and ended_at is null and wake_at <= ${now} limit 1),
        (select true from broadcasts where account_id = a.id and wake_at <= ${now} limit 1), false) as "hasAutomations"
    from accounts a offset 0) w where "hasArrivals" or "hasDrafting" or "hasSends" or "hasAutomations"`);
  return rows;
}
