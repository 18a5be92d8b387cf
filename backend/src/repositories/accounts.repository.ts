import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Tx } from '../db/database.ts';
import { accounts, connections, type AccountRow } from '../db/schema/index.ts';
import { packed } from './packed.ts';
import { anyOf } from './sql.ts';

const ACCOUNT = { account: packed(accounts) };

/** Takes the accounts' locks. `FOR UPDATE` would block intake's foreign-key checks; id order avoids deadlock. */
export async function lockAccounts(tx: Tx, ids: string[]): Promise<AccountRow[]> {
  const rows = await tx
    .select(ACCOUNT)
    .from(accounts)
    .where(anyOf(accounts.id, ids))
    .orderBy(accounts.id)
    .for('no key update');
  return rows.map((row) => row.account);
}

/** The connected accounts that meet every condition, oldest first. */
export function findAccounts(db: Queryable, ...conditions: SQL[]): Promise<AccountRow[]> {
  return db
    .select()
    .from(accounts)
    .where(and(isNull(accounts.disconnectedAt), ...conditions))
    .orderBy(accounts.id);
}

/** The sealed token of a connection. */
export async function sealedTokenOf(
  db: Queryable,
  connectionId: string,
): Promise<string | undefined> {
  const [row] = await db.select().from(connections).where(eq(connections.id, connectionId));
  return row?.sealedToken;
}

/** Removes a user's tokens that no account uses any more. */
export async function dropUnusedConnections(db: Queryable, userId: string): Promise<void> {
  await db
    .delete(connections)
    .where(
      and(
        eq(connections.userId, userId),
        sql`not exists (select 1 from accounts a where a.connection_id = connections.id)`,
      ),
    );
}

/** The user's account that owns a row of `table`, if any. */
export async function accountOwning(
  db: Queryable,
  userId: string,
  table: string,
  id: string,
): Promise<AccountRow | undefined> {
  const accountId =
    table === 'accounts'
      ? sql`${id}`
      : sql`(select o.account_id from ${sql.identifier(table)} o where o.id = ${id})`;
  const [account] = await findAccounts(db, eq(accounts.userId, userId), eq(accounts.id, accountId));
  return account;
}
