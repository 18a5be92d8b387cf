import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accountRef } from './accounts.ts';
import { instant, newId } from './columns.ts';

/** A published post without `publishedAt` is known only from a comment, until the next sync. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().$defaultFn(newId),
    accountId: accountRef(),
    platformPostId: text(),
    caption: text().notNull().default(''),
    thumbUrl: text(),
    permalink: text(),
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
