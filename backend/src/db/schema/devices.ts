import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { sessions, userRef } from './auth.ts';
import { instant } from './columns.ts';

/** A phone that takes pushes. It goes with its session. */
export const devices = pgTable('devices', {
  token: text().primaryKey(),
  userId: userRef(),
  sessionId: uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  /** The relay's ticket for the last push, until its receipt has been read. */
  ticketId: text(),
  lastError: text(),
});
export type DeviceRow = typeof devices.$inferSelect;

/** How far an account's owner has been told. */
export const pushStates = pgTable('push_states', {
  accountId: accountRef().primaryKey(),
  toldSeq: integer().notNull(),
  /** Windows that close by this time have been warned of. */
  warnedUntil: instant().notNull(),
  sentAt: instant(),
  unopened: integer().notNull().default(0),
});
export type PushStateRow = typeof pushStates.$inferSelect;
