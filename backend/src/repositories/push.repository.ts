import { and, eq, isNull, sql } from 'drizzle-orm';
import { HOUR, MINUTE, shift } from '../clock.ts';
import type { Queryable } from '../db/database.ts';
import { accounts, pushStates, type AccountRow, type PushStateRow } from '../db/schema/index.ts';

/** After this many pushes that were not opened, they slow from one a minute to one an hour. */
const UNOPENED_BEFORE_HOURLY = 3;
const hasDevice = sql`exists (select 1 from devices d where d.user_id = accounts.user_id)`;

/** Starts following the accounts whose owner has a phone, from their present event on. */
export async function followAccounts(db: Queryable, now: Date): Promise<void> {
  await db.execute(sql`insert into push_states (account_id, told_seq, warned_until)
    select id, event_seq, ${now} from accounts where ${hasDevice} on conflict do nothing`);
}

/** The accounts that may be sent a push now. */
export function mayBeTold(
  db: Queryable,
  now: Date,
): Promise<{ account: AccountRow; state: PushStateRow }[]> {
  const lastAllowed = sql`case when unopened >= ${UNOPENED_BEFORE_HOURLY} then ${shift(now, -HOUR)}::timestamptz else ${shift(now, -MINUTE)}::timestamptz end`;
  return db
    .select({ account: accounts, state: pushStates })
    .from(pushStates)
    .innerJoin(accounts, eq(accounts.id, pushStates.accountId))
    .where(
      and(
        isNull(accounts.disconnectedAt),
        hasDevice,
        sql`(sent_at is null or sent_at <= ${lastAllowed})`,
      ),
    );
}

/** Moves an account's state on, unless another server has done so since it was read. */
export async function advancePushState(
  db: Queryable,
  from: PushStateRow,
  to: Partial<PushStateRow>,
): Promise<boolean> {
  const rows = await db
    .update(pushStates)
    .set(to)
    .where(
      and(
        eq(pushStates.accountId, from.accountId),
        eq(pushStates.toldSeq, from.toldSeq),
        eq(pushStates.warnedUntil, from.warnedUntil),
      ),
    )
    .returning();
  return rows.length > 0;
}
