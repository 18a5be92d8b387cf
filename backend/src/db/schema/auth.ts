import type { Plan } from '@reply-agent/contract';
import type { NotNull } from 'drizzle-orm';
import {
  bigint,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instant, newId } from './columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().$defaultFn(newId),
  authSubject: text().notNull().unique(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  plan: text().$type<Plan>().notNull(),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** The column that ties a row to its user. */
export function userRef(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable('sessions', {
  id: uuid().primaryKey().$defaultFn(newId),
  userId: userRef(),
  tokenHash: text().notNull().unique(),
  createdAt: instant().notNull(),
});

export const knownDevices = pgTable(
  'known_devices',
  { userId: userRef(), deviceHash: text().notNull() },
  (t) => [primaryKey({ columns: [t.userId, t.deviceHash] })],
);

/** Values that are good once: the first owner's link, and passkey challenges. */
export const oneTimeSecrets = pgTable('one_time_secrets', {
  id: uuid().primaryKey().$defaultFn(newId),
  purpose: text().notNull(),
  value: text().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable('passkeys', {
  id: text().primaryKey(),
  userId: userRef(),
  name: text().notNull(),
  publicKey: text().notNull(),
  counter: bigint({ mode: 'number' }).notNull(),
  createdAt: instant().notNull(),
});
export type PasskeyRow = typeof passkeys.$inferSelect;
