import type { Channel, DraftKind, DraftState, Reason, ReasonCode } from '@reply-agent/contract';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { instant } from './columns.ts';

export const drafts = pgTable(
  'drafts',
  {
    id: uuid().primaryKey(),
    accountId: accountRef(),
    itemId: uuid().notNull().unique(),
    subscriberId: uuid().notNull(),
    sourceType: text().$type<Channel>().notNull(),
    kind: text().$type<DraftKind>().notNull(),
    text: text().notNull(),
    agentText: text().notNull(),
    confidence: integer().notNull(),
    entryId: text(),
    source: text(),
    /** Why it needs the owner whatever the mode and the threshold, if it does. */
    caution: jsonb().$type<Reason>(),

    state: text().$type<DraftState>().notNull(),
    version: integer().notNull(),
    /** Why it was last held. It stays after a decision, so that an undo can show it again. */
    held: jsonb().$type<Reason>(),
    heldReason: text().$type<ReasonCode>(),
    /** Why it was rejected or failed. */
    reason: jsonb().$type<Reason>(),
    /** The owner's decision in force. */
    decision: text().$type<'approved' | 'edited' | 'rejected'>(),
    decidedAt: instant(),
    /** The owner asked that their edit be kept as an answer. */
    isRemembered: boolean().notNull().default(false),
    /** Shared by the drafts of one "Reject all matching". */
    batchId: uuid(),
    sendId: uuid(),
    /** Lower goes first in the queue. */
    urgency: smallint().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('drafts_by_state').on(t.accountId, t.state, t.id),
    index('drafts_by_time').on(t.accountId, t.createdAt),
    index('drafts_open')
      .on(t.subscriberId)
      .where(sql`${t.state} in ('pending', 'approved', 'edited')`),
    index('drafts_expiring')
      .on(t.createdAt)
      .where(sql`${t.state} = 'pending' and ${t.sourceType} = 'dm'`),
    index('drafts_decided').on(t.accountId, t.decidedAt).where(isNotNull(t.decision)),
  ],
);
export type DraftRow = typeof drafts.$inferSelect;
