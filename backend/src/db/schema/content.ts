import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { instant, newId } from './columns.ts';

/** A post synced from Instagram, or one that the owner plans. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().$defaultFn(newId),
    accountId: accountRef(),
    platformPostId: text(),
    caption: text().notNull().default(''),
    thumbUrl: text(),
    permalink: text(),
    /** Its boosted copies, whose comments Instagram lists apart. */
    adMediaIds: text().array().notNull().default([]),
    state: text().$type<'published' | 'scheduled'>().notNull().default('published'),
    publishedAt: instant(),
    scheduledFor: instant(),
  },
  (t) => [
    uniqueIndex('posts_on_platform').on(t.accountId, t.platformPostId),
    index('posts_newest').on(t.accountId, t.publishedAt),
  ],
);
export type PostRow = typeof posts.$inferSelect;
