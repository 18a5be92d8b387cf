import { sql, type Column, type SQL } from 'drizzle-orm';

/** `column = any(values)`, with one parameter however many values there are. */
export function anyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** A count as a number, optionally of the rows that meet a condition. */
export function countWhere(condition: SQL = sql`true`): SQL<number> {
  return sql<number>`(count(*) filter (where ${condition}))::int`;
}

/** Reads a computed timestamp, which the driver leaves as text. */
export function asDate(expression: SQL): SQL<Date | null> {
  return sql`${expression}`.mapWith((value: string): Date | null => new Date(value));
}

/**
 * A condition that the planner cannot match to a partial index. One that was empty when the table
 * was analysed looks free, and would be read whole for every row of a burst.
 */
export function unindexed(condition: SQL): SQL {
  return sql`coalesce(${condition}, false)`;
}
