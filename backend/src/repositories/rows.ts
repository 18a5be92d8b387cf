import type { Page, PageQuery } from '@reply-agent/contract';
import { and, asc, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database.ts';
import { Refusal } from '../refusal.ts';
import { IdCursor, readCursor, toPage } from './paging.ts';

type OwnedTable = PgTable & { id: PgColumn; accountId: PgColumn };

/** The row that a query had to find. */
export function found<T>(rows: T[]): T {
  if (rows[0] === undefined) throw new Refusal(404, { code: 'not_found' });
  return rows[0];
}

/** One of an account's rows. Anyone else's is not found. */
export async function ownedRow<T extends OwnedTable>(
  db: Queryable,
  table: T,
  accountId: string,
  id: string,
): Promise<T['$inferSelect']> {
  return found(
    await db
      .select()
      .from(table as PgTable)
      .where(and(eq(table.accountId, accountId), eq(table.id, id))),
  );
}

/** A page of an account's rows, plus one, in order of creation. */
export function ownedRows<T extends OwnedTable>(
  db: Queryable,
  table: T,
  accountId: string,
  page: PageQuery,
  order: 'oldest' | 'newest',
  ...conditions: (SQL | undefined)[]
): Promise<T['$inferSelect'][]> {
  const cursor = readCursor(IdCursor, page.cursor);
  const [isPast, direction] = order === 'oldest' ? [gt, asc] : [lt, desc];
  return db
    .select()
    .from(table as PgTable)
    .where(
      and(
        eq(table.accountId, accountId),
        cursor ? isPast(table.id, cursor) : undefined,
        ...conditions,
      ),
    )
    .orderBy(direction(table.id))
    .limit(page.limit + 1);
}

/** A page of an account's rows, as they are stored. */
export async function ownedPage<T extends OwnedTable>(
  db: Queryable,
  table: T,
  accountId: string,
  page: PageQuery,
  order: 'oldest' | 'newest',
): Promise<Page<T['$inferSelect']>> {
  return toPage(
    await ownedRows(db, table, accountId, page, order),
    page.limit,
    (row) => row.id,
    (row) => row,
  );
}
