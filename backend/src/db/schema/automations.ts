import type { Channel } from '@reply-agent/contract';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  },
  (t) => [index('triggers_in_order').on(t.accountId, t.id)],
);
export type TriggerRow = typeof triggers.$inferSelect;
