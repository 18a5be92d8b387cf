import type { EntryKind } from '@reply-agent/agent';
import type {
  BrandVoiceFields,
  KnowledgeStatus,
  KnowledgeType,
  Reason,
} from '@reply-agent/contract';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { bytea, instant, newId } from './columns.ts';

export const voices = pgTable('voices', {
  accountId: accountRef().primaryKey(),
  voice: jsonb().$type<BrandVoiceFields>().notNull(),
});

/** An upload, or one typed or remembered answer. */
export const knowledgeFiles = pgTable('knowledge_files', {
  id: uuid().primaryKey().$defaultFn(newId),
  accountId: accountRef(),
  name: text().notNull(),
  type: text().$type<KnowledgeType>().notNull(),
  sizeBytes: integer().notNull(),
  bytes: bytea(),
  status: text().$type<KnowledgeStatus>().notNull(),
  reason: jsonb().$type<Reason>(),
  chunkCount: integer().notNull().default(0),
  createdAt: instant().notNull(),
});

export const products = pgTable('products', {
  id: uuid().primaryKey().$defaultFn(newId),
  accountId: accountRef(),
  name: text().notNull(),
  price: numeric({ precision: 14, scale: 3, mode: 'number' }).notNull(),
  currency: text().notNull(),
  imageUrl: text(),
});

/** Something that the agent can answer with. `originId` is its file or its product. */
export const entries = pgTable(
  'entries',
  {
    id: uuid().primaryKey(),
    accountId: accountRef(),
    originId: uuid().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    title: text().notNull(),
    answer: text().notNull(),
    source: text().notNull(),
    /** The caption of the one post that a remembered answer is about. */
    onlyUnder: text(),
  },
  (t) => [
    index('entries_of_account').on(t.accountId, t.id),
    index('entries_of_origin').on(t.originId),
  ],
);

/** A text that questions are matched against. */
export const phrasings = pgTable(
  'phrasings',
  {
    id: uuid().primaryKey(),
    accountId: accountRef(),
    originId: uuid().notNull(),
    entryId: uuid().notNull(),
    text: text().notNull(),
    /** False past the account's limit of embedded phrasings: those match by words alone. */
    wantsVector: boolean().notNull(),
    vector: bytea(),
    model: text(),
    /** The follower's message that it was learned from. */
    learnedFrom: uuid(),
  },
  (t) => [
    index('phrasings_of_entry').on(t.entryId),
    index('phrasings_of_origin').on(t.originId),
    index('phrasings_to_embed')
      .on(t.accountId, t.model)
      .where(sql`${t.wantsVector}`),
    index('phrasings_learned').on(t.accountId, t.learnedFrom).where(isNotNull(t.learnedFrom)),
  ],
);
