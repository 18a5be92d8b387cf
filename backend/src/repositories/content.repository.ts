import type { PageQuery, PostState } from '@reply-agent/contract';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { posts, type PostRow } from '../db/schema/index.ts';
import type { Media } from '../instagram/client.ts';
import { readCursor, TimeCursor } from './paging.ts';
import { anyOf } from './sql.ts';

/** Adds posts, and refreshes known ones, whose picture addresses expire. */
export async function savePosts(db: Queryable, accountId: string, media: Media[]): Promise<void> {
  const unique = [
    ...new Map(media.map((each) => [each.platformPostId, { ...each, accountId }])).values(),
  ];
  if (unique.length === 0) return;
  await db
    .insert(posts)
    .values(unique)
    .onConflictDoUpdate({
      target: [posts.accountId, posts.platformPostId],
      set: {
        caption: sql`excluded.caption`,
        thumbUrl: sql`excluded.thumb_url`,
        permalink: sql`excluded.permalink`,
      },
    });
}

/** Instagram's ids of those of these posts that are stored, and of their known boosted copies. */
export async function storedMediaIds(
  db: Queryable,
  accountIds: string[],
  mediaIds: string[],
): Promise<string[]> {
  const rows = await db
    .select({ id: posts.platformPostId, ads: posts.adMediaIds })
    .from(posts)
    .where(and(anyOf(posts.accountId, accountIds), anyOf(posts.platformPostId, mediaIds)));
  return rows.flatMap(({ id, ads }) => (id ? [id, ...ads] : ads));
}

export async function findPost(
  db: Queryable,
  accountId: string,
  platformPostId: string,
): Promise<PostRow | undefined> {
  return (
    await db
      .select()
      .from(posts)
      .where(and(eq(posts.accountId, accountId), eq(posts.platformPostId, platformPostId)))
  )[0];
}

/** A page of posts, plus one: published ones newest first, planned ones soonest first. */
export function findPosts(
  db: Queryable,
  accountId: string,
  state: PostState,
  page: PageQuery,
): Promise<PostRow[]> {
  const cursor = readCursor(TimeCursor, page.cursor);
  const [time, direction, past] =
    state === 'published' ? [posts.publishedAt, desc, sql`<`] : [posts.scheduledFor, asc, sql`>`];
  return db
    .select()
    .from(posts)
    .where(
      and(
        eq(posts.accountId, accountId),
        eq(posts.state, state),
        cursor ? sql`(${time}, id) ${past} (${cursor[0]}, ${cursor[1]})` : undefined,
      ),
    )
    .orderBy(direction(time), direction(posts.id))
    .limit(page.limit + 1);
}
