import type { Page } from '@reply-agent/contract';
import { z } from 'zod';
import { Refusal } from '../refusal.ts';

/** The cursor of a list that is ordered by id. */
export const IdCursor = z.uuid();
/** The cursor of a list that is ordered by time, then id. */
export const TimeCursor = z.tuple([z.iso.datetime(), z.uuid()]);
export type TimeCursor = z.infer<typeof TimeCursor>;

/** The place that a cursor names, or null for the first page. */
export function readCursor<T>(shape: z.ZodType<T>, cursor: string | undefined): T | null {
  if (!cursor) return null;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, { code: 'invalid_input', detail: 'That cursor is not from this list' });
  }
}

/** Makes a page from up to `limit + 1` rows: the extra one shows that there are more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  placeOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limit);
  const last = rows.length > limit ? shown.at(-1) : undefined;
  return {
    items: shown.map(toItem),
    nextCursor:
      last === undefined ? null : Buffer.from(JSON.stringify(placeOf(last))).toString('base64url'),
  };
}

/** A list that is always short enough for one page. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
