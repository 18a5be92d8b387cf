import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database.ts';

type Values = Record<string, unknown>;

/** Rows as one JSON parameter, typed from the table: far cheaper than a parameter for each value. */
function recordset(table: PgTable, keys: string[], rows: Values[]): SQL {
  const columns = getTableColumns(table);
  const types = keys.map((key) => `"${key}" ${columns[key]?.getSQLType()}`).join(',');
  return sql`json_to_recordset(${JSON.stringify(rows)}::json) as x(${sql.raw(types)})`;
}

function insertAll(table: PgTable, rows: Values[]): SQL {
  const keys = Object.keys(getTableColumns(table));
  const names = keys.map((key) => `"${toSnakeCase(key)}"`).join(',');
  return sql`${sql.raw(`insert into ${getTableName(table)} (${names})`)} select * from ${recordset(table, keys, rows)}`;
}

function updateAll(table: PgTable, rows: Values[]): SQL {
  const keys = Object.keys(rows[0] ?? {});
  const sets = keys
    .filter((key) => key !== 'id')
    .map((key) => `"${toSnakeCase(key)}" = x."${key}"`);
  // The second test lets the planner use the primary key, as it cannot size a recordset.
  return sql`${sql.raw(`update ${getTableName(table)} t set ${sets.join(',')}`)} from ${recordset(table, keys, rows)}
    where t.id = x.id and t.id = any(${sql.param(rows.map((row) => row.id))}::uuid[])`;
}

/** Collects inserts and updates across tables, and writes them in one statement. */
export class WriteBatch {
  private inserts = new Map<PgTable, Map<string, Values>>();
  private updates = new Map<PgTable, Map<string, Values>>();
  private extras: SQL[] = [];

  /** The row must be whole: column defaults are not applied. */
  insert<T extends PgTable>(table: T, row: T['$inferSelect'] & { id: string }): void {
    this.inserts.set(
      table,
      (this.inserts.get(table) ?? new Map<string, Values>()).set(row.id, row),
    );
  }

  /** Changes `row` now, and the database at the next flush. */
  update<T extends PgTable>(
    table: T,
    row: { id: string },
    change: Partial<T['$inferSelect']>,
  ): void {
    Object.assign(row, change);
    const unwritten = this.inserts.get(table)?.get(row.id);
    if (unwritten) return void Object.assign(unwritten, change);
    const rows = this.updates.get(table) ?? new Map<string, Values>();
    this.updates.set(table, rows.set(row.id, { ...rows.get(row.id), ...change, id: row.id }));
  }

  /** Adds a statement that touches none of the batch's rows. */
  also(statement: SQL): void {
    this.extras.push(statement);
  }

  async flush(db: Queryable): Promise<void> {
    const statements = this.extras.splice(0);
    for (const [table, rows] of this.inserts) statements.push(insertAll(table, [...rows.values()]));
    for (const [table, rows] of this.updates) {
      const alike = new Map<string, Values[]>();
      for (const row of rows.values()) {
        const shape = Object.keys(row).sort().join();
        if (!alike.get(shape)?.push(row)) alike.set(shape, [row]);
      }
      for (const group of alike.values()) statements.push(updateAll(table, group));
    }
    this.inserts.clear();
    this.updates.clear();
    if (statements.length === 0) return;
    const steps = statements.map((statement, i) => sql`${sql.raw(`w${i}`)} as (${statement})`);
    await db.execute(sql`with ${sql.join(steps, sql`,`)} select 1`);
  }
}
