import { LIMITS, type AccountStatus, type Mode, type Reason } from '@reply-agent/contract';
import { isNull } from 'drizzle-orm';
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import type { NotNull } from 'drizzle-orm';
import { userRef } from './auth.ts';
import { instant, newId } from './columns.ts';

/** One OAuth grant. Its token may serve several accounts, and goes with the last of them. */
export const connections = pgTable('connections', {
  id: uuid().primaryKey().$defaultFn(newId),
  userId: userRef(),
  sealedToken: text().notNull(),
  createdAt: instant().notNull(),
});

/** A connection in the making: from the start of OAuth until the accounts are connected. */
export const connectAttempts = pgTable('connect_attempts', {
  id: uuid().primaryKey().$defaultFn(newId),
  userId: userRef(),
  stateHash: text().notNull().unique(),
  codeHash: text().unique(),
  returnUrl: text().notNull(),
  isUsed: boolean().notNull().default(false),
  /** The grant, kept while the user picks one of its accounts. */
  sealedGrant: text(),
  expiresAt: instant().notNull(),
});

/** A connected account with its settings. This row is the account's lock, so locking reads them. */
export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().$defaultFn(newId),
    userId: userRef(),
    connectionId: uuid().references(() => connections.id, { onDelete: 'set null' }),
    platformAccountId: text().notNull(),
    /** The grant's own ids, which Meta's callbacks may name in place of the account's. */
    grantIds: text().array().notNull(),
    username: text().notNull(),
    avatarUrl: text(),
    status: text().$type<AccountStatus>().notNull().default('active'),
    connectedAt: instant().notNull(),
    disconnectedAt: instant(),

    enabled: boolean().notNull().default(true),
    switchVersion: integer().notNull().default(0),
    switchedAt: instant(),
    mode: text().$type<Mode>().notNull().default('supervised'),
    threshold: integer().notNull().default(LIMITS.threshold.default),
    replyDelaySec: integer().notNull().default(LIMITS.replyDelaySec.default),
    dmLimitPerPerson: integer().notNull().default(LIMITS.dmLimitPerPerson.default),
    liveDmEnabled: boolean().notNull().default(false),
    liveDmText: text().notNull().default(''),
    noticeEnabled: boolean().notNull().default(true),
    noticeText: text()
      .notNull()
      .default('(Automated reply. Write "human" to reach a person, or "stop" to opt out.)'),
    timeZone: text().notNull().default('UTC'),

    /** Why Instagram refuses sends. It lasts until `blockedUntil`, or without one until a reconnect. */
    blockReason: jsonb().$type<Reason>(),
    blockedUntil: instant(),
    /** At least as many replies as were claimed in the last hour. */
    privateBudgetUsed: integer().notNull().default(0),
    publicBudgetUsed: integer().notNull().default(0),
    /** When a spent hourly budget next has room. */
    privateBudgetAt: instant(),
    publicBudgetAt: instant(),
    lastWebhookAt: instant(),
    sweptAt: instant(),
    /** What the last check of the connection found. */
    checkedAt: instant(),
    isSubscribed: boolean().notNull().default(false),
    permissions: text().array().notNull().default([]),
    eventSeq: integer().notNull().default(0),
    /** Raised by every change to the account's knowledge. */
    knowledgeVersion: integer().notNull().default(0),
  },
  (t) => [
    uniqueIndex('accounts_one_owner').on(t.platformAccountId).where(isNull(t.disconnectedAt)),
    uniqueIndex('accounts_of_user').on(t.userId, t.platformAccountId),
  ],
);
export type AccountRow = typeof accounts.$inferSelect;

/** The column that ties a row to its account, and removes it with the account. */
export function accountRef(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}
