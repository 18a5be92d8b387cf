import type { Reason, SendKind, SendSource, SendState } from '@reply-agent/contract';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { instant } from './columns.ts';

/** The outbox and the record of everything that goes out. Only the `Ledger` writes it. */
export const sends = pgTable(
  'sends',
  {
    id: uuid().primaryKey(),
    accountId: accountRef(),
    subscriberId: uuid().notNull(),
    kind: text().$type<SendKind>().notNull(),
    source: text().$type<SendSource>().notNull(),
    /** The comment or DM that it answers. */
    itemId: uuid(),
    draftId: uuid(),
    /** The trigger, flow or broadcast whose text the gate reads, and a flow's run and step. */
    automationId: uuid(),
    runId: uuid(),
    stepId: text(),
    /** Makes creating it idempotent, within the account. */
    dedupeKey: text(),
    /** A trigger's public reply follows this DM. */
    hasFollowUp: boolean().notNull(),
    /** For an automation, empty until it is claimed. */
    text: text().notNull(),
    /** A sent DM's text, folded for search. */
    searchText: text(),
    hasNotice: boolean().notNull(),

    state: text().$type<SendState>().notNull(),
    reason: jsonb().$type<Reason>(),
    /** Lower goes first. */
    priority: smallint().notNull(),
    /** The kill switch's version when it was created. */
    switchVersion: integer().notNull(),
    attempts: integer().notNull(),
    wasUnconfirmed: boolean().notNull(),
    /** An unconfirmed private reply has had its one second try. */
    wasResent: boolean().notNull(),
    platformId: text(),
    createdAt: instant().notNull(),
    dueAt: instant().notNull(),
    /** When to check whether its time has run out. */
    expiresAt: instant(),
    /** When it was claimed, unless Instagram then refused it. The DM limit and budgets count this. */
    claimedAt: instant(),
  },
  (t) => [
    index('sends_waiting')
      .on(t.accountId, t.kind, t.priority, t.dueAt, t.id)
      .where(sql`${t.state} = 'waiting'`),
    index('sends_unsettled')
      .on(t.accountId, t.state)
      .where(sql`${t.state} in ('sending', 'unconfirmed', 'stopped')`),
    index('sends_expiring')
      .on(t.expiresAt)
      .where(sql`${t.state} in ('waiting', 'stopped') and ${t.expiresAt} is not null`),
    index('sends_of_person').on(t.subscriberId, t.createdAt),
    index('sends_claimed_of_person').on(t.subscriberId, t.claimedAt).where(isNotNull(t.claimedAt)),
    index('sends_claimed').on(t.accountId, t.kind, t.claimedAt).where(isNotNull(t.claimedAt)),
    index('sends_unproven')
      .on(t.accountId)
      .where(sql`${t.wasUnconfirmed} and ${t.platformId} is null`),
    index('sends_on_platform').on(t.platformId).where(isNotNull(t.platformId)),
    index('sends_of_broadcast')
      .on(t.automationId)
      .where(sql`${t.source} = 'broadcast'`),
    index('sends_search')
      .using('gin', sql`letter_pairs(${t.searchText})`)
      .where(isNotNull(t.searchText)),
    uniqueIndex('sends_once').on(t.accountId, t.dedupeKey).where(isNotNull(t.dedupeKey)),
  ],
);
export type SendRow = typeof sends.$inferSelect;
