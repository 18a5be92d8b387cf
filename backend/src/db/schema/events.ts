import type { EventKind, EventRefType, Reason } from '@reply-agent/contract';
import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { instant } from './columns.ts';

/** What happened, without anyone's words: those are joined in, so an unsent message leaves no copy. */
export const events = pgTable(
  'events',
  {
    accountId: accountRef(),
    seq: integer().notNull(),
    id: uuid().notNull(),
    kind: text().$type<EventKind>().notNull(),
    refType: text().$type<EventRefType>().notNull(),
    refId: uuid().notNull(),
    subscriberId: uuid(),
    reason: jsonb().$type<Reason>(),
    device: text(),
    at: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.accountId, t.seq] })],
);
export type EventRow = typeof events.$inferSelect;
