import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * A table's whole row as one selected value, or null where a left join found none. On the hot path
 * this costs a fraction of Drizzle's column-by-column building and mapping.
 */
export function packed<T extends PgTable>(table: T): SQL<T['$inferSelect']> {
  const name = getTableName(table);
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    isDate: column.dataType === 'date',
  }));
  const values = columns.map(({ key }) => `${name}."${toSnakeCase(key)}"`).join();
  return sql
    .raw(`case when ${name}.id is not null then json_build_array(${values}) end`)
    .mapWith((cells: (string | null)[]) => {
      const row: Record<string, unknown> = {};
      columns.forEach(({ key, isDate }, index) => {
        const cell = cells[index];
        row[key] = isDate && cell ? new Date(cell) : cell;
      });
      return row;
    });
}
