import type { Channel, Reason, Sentiment } from '@reply-agent/contract';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { InstagramEvent } from '../../instagram/types.ts';
import { accountRef } from './accounts.ts';
import { instant } from './columns.ts';

/**
 * Every event that intake acknowledged. A row with a payload is waiting for Decide, which clears
 * it. The key stays for good, so that nothing old is answered again.
 */
export const arrivals = pgTable(
  'arrivals',
  {
    accountId: accountRef(),
    key: text().notNull(),
    payload: jsonb().$type<InstagramEvent>(),
    receivedAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (t) => [
    primaryKey({ columns: [t.accountId, t.key] }),
    index('arrivals_waiting').on(t.accountId, t.receivedAt).where(isNotNull(t.payload)),
  ],
);

/** What Decide did with an item. After `drafted` or `automated`, its draft and sends tell the rest. */
export type ItemOutcome = 'drafting' | 'drafted' | 'automated' | 'skipped' | 'failed';

/** A comment or DM from a follower. */
export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey(),
    accountId: accountRef(),
    subscriberId: uuid().notNull(),
    kind: text().$type<Channel | 'live'>().notNull(),
    platformId: text().notNull(),
    /** The post of a comment, or the broadcast of a live comment, by Instagram's id. */
    mediaId: text(),
    /** The top-level comment of a comment's thread, which may be itself. */
    threadId: text(),
    text: text().notNull(),
    /** A DM's text, folded for search. */
    searchText: text(),
    attachment: text(),
    /** Instagram's timestamp. */
    at: instant().notNull(),
    receivedAt: instant().notNull(),

    sentiment: text().$type<Sentiment>().notNull(),
    purchaseIntent: boolean().notNull(),
    flagged: boolean().notNull(),
    isComplaint: boolean().notNull(),
    isQuestion: boolean().notNull(),

    outcome: text().$type<ItemOutcome>().notNull(),
    reason: jsonb().$type<Reason>(),
    /** Why it must no longer be answered. */
    withdrawn: text().$type<'comment_hidden' | 'message_unsent' | 'owner_answered'>(),
    hidden: boolean().notNull(),
    isCatchUp: boolean().notNull(),
    /** While one process drafts it, others leave it alone. */
    leasedUntil: instant(),
    attempts: integer().notNull(),
  },
  (t) => [
    uniqueIndex('items_on_platform').on(t.accountId, t.platformId),
    index('items_by_time').on(t.accountId, t.kind, t.at),
    index('items_of_person').on(t.subscriberId, t.at),
    index('items_of_thread')
      .on(t.threadId)
      .where(sql`${t.threadId} <> ${t.platformId}`),
    index('items_search')
      .using('gin', sql`letter_pairs(${t.searchText})`)
      .where(isNotNull(t.searchText)),
    index('items_flagged')
      .on(t.accountId, t.id)
      .where(sql`${t.flagged}`),
    index('items_drafting')
      .on(t.accountId, t.at)
      .where(sql`${t.outcome} = 'drafting'`),
    index('items_missed')
      .on(t.accountId, t.at)
      .where(sql`${t.reason} ->> 'code' = 'switched_off'`),
  ],
);
export type ItemRow = typeof items.$inferSelect;
