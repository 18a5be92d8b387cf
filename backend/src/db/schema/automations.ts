import type {
  AudienceFilter,
  BroadcastState,
  Channel,
  FlowKind,
  FlowStep,
  Reason,
} from '@reply-agent/contract';
import { isNotNull, isNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { instant, newId } from './columns.ts';

export const triggers = pgTable(
  'triggers',
  {
    id: uuid().primaryKey().$defaultFn(newId),
    accountId: accountRef(),
    keywords: text().array().notNull(),
    channel: text().$type<Channel>().notNull(),
    publicReply: text(),
    dmText: text(),
    /** A flow or sequence that it starts. */
    flowId: uuid(),
    scope: text().$type<'one' | 'all' | 'next'>().notNull(),
    postId: uuid(),
    active: boolean().notNull(),
    createdAt: instant().notNull(),
    /** A `next` trigger binds to the first post published after this. */
    savedAt: instant().notNull(),
  },
  (t) => [index('triggers_in_order').on(t.accountId, t.id)],
);
export type TriggerRow = typeof triggers.$inferSelect;

/** A flow, or a sequence, which is a flow without tag steps. */
export const flows = pgTable('flows', {
  id: uuid().primaryKey().$defaultFn(newId),
  accountId: accountRef(),
  kind: text().$type<FlowKind>().notNull(),
  name: text().notNull(),
  steps: jsonb().$type<FlowStep[]>().notNull(),
  active: boolean().notNull(),
});
export type FlowRow = typeof flows.$inferSelect;

/** One person's way through a flow. It names steps by id, so the flow can be edited meanwhile. */
export const flowRuns = pgTable(
  'flow_runs',
  {
    id: uuid().primaryKey(),
    accountId: accountRef(),
    flowId: uuid().notNull(),
    subscriberId: uuid().notNull(),
    doneSteps: jsonb().$type<string[]>().notNull(),
    /** The message that it is waiting on. */
    sendId: uuid(),
    /** Set while it waits for the person to write, which opens Instagram's window. */
    awaitingSince: instant(),
    wakeAt: instant(),
    createdAt: instant().notNull(),
    endedAt: instant(),
    /** Why it ended early. */
    reason: jsonb().$type<Reason>(),
  },
  (t) => [
    uniqueIndex('flow_runs_once').on(t.flowId, t.subscriberId).where(isNull(t.endedAt)),
    index('flow_runs_due').on(t.accountId, t.wakeAt).where(isNull(t.endedAt)),
    index('flow_runs_of_person').on(t.subscriberId),
  ],
);
export type FlowRunRow = typeof flowRuns.$inferSelect;

export const broadcasts = pgTable(
  'broadcasts',
  {
    id: uuid().primaryKey().$defaultFn(newId),
    accountId: accountRef(),
    filter: jsonb().$type<AudienceFilter>().notNull(),
    text: text().notNull(),
    sendAt: instant(),
    state: text().$type<BroadcastState>().notNull(),
    /** The last subscriber dealt with; the audience is walked in id order. */
    cursor: uuid(),
    /** People in the audience whose window was closed. */
    unreachable: integer().notNull().default(0),
    wakeAt: instant(),
  },
  (t) => [index('broadcasts_due').on(t.accountId, t.wakeAt).where(isNotNull(t.wakeAt))],
);
export type BroadcastRow = typeof broadcasts.$inferSelect;
