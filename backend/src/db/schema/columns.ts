import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** An id that sorts in order of creation. */
export function newId(): string {
  return v7();
}

/** A point in time. It has no default, because time comes from the clock. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
