import type { Channel } from '@reply-agent/contract';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { instant, newId } from './columns.ts';

/** One person, as one account knows them. The row is also their conversation, under the same id. */
export const subscribers = pgTable(
  'subscribers',
  {
    id: uuid().primaryKey().$defaultFn(newId),
    accountId: accountRef(),
    platformUserId: text().notNull(),
    /** A DM does not name its sender, so this can be missing until a profile look-up. */
    username: text(),
    avatarUrl: text(),
    source: text().$type<Channel | 'live'>().notNull(),
    tags: text().array().notNull().default([]),
    notes: text().notNull().default(''),
    email: text(),
    phone: text(),
    purchaseIntent: boolean().notNull().default(false),
    createdAt: instant().notNull(),

    /** Their last DM, by Instagram's timestamp: it opens the 24-hour window. */
    lastInboundAt: instant(),
    /** The last DM in either direction. Without one there is no conversation. */
    lastMessageAt: instant(),
    unread: integer().notNull().default(0),
    /** Paused in this app, until the owner lifts it. */
    aiPaused: boolean().notNull().default(false),
    /** Paused because the owner wrote in Instagram. */
    aiPausedUntil: instant(),
    optedOut: boolean().notNull().default(false),
    /** The timestamp of the "stop" or "start" in force, so that a late older one changes nothing. */
    optChangedAt: instant(),
  },
  (t) => [
    uniqueIndex('subscribers_on_platform').on(t.accountId, t.platformUserId),
    index('subscribers_newest').on(t.accountId, t.id),
    index('subscribers_inbox')
      .on(t.accountId, t.lastMessageAt, t.id)
      .where(isNotNull(t.lastMessageAt)),
  ],
);
export type SubscriberRow = typeof subscribers.$inferSelect;
