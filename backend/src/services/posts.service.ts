import type { Page, PlannedPostInput, Post, RouteQuery } from '@reply-agent/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { posts, type PostRow } from '../db/schema/index.ts';
import { findPosts } from '../repositories/content.repository.ts';
import { toPage } from '../repositories/paging.ts';
import { found } from '../repositories/rows.ts';
import { isoOrNull } from './views.ts';

function toPost(row: PostRow): Post {
  return {
    ...row,
    publishedAt: isoOrNull(row.publishedAt),
    scheduledFor: isoOrNull(row.scheduledFor),
  };
}

function isPlanned(id: string): SQL | undefined {
  return and(eq(posts.id, id), eq(posts.state, 'scheduled'));
}

export async function listPosts(
  ctx: Context,
  accountId: string,
  query: RouteQuery<'listPosts'>,
): Promise<Page<Post>> {
  return toPage(
    await findPosts(ctx.db.orm, accountId, query.state, query),
    query.limit,
    (row) => [row.publishedAt ?? row.scheduledFor, row.id],
    toPost,
  );
}

/** Adds a planned post, or with an `id` changes one. */
export async function savePlannedPost(
  ctx: Context,
  accountId: string,
  id: string | null,
  input: PlannedPostInput,
): Promise<Post> {
  const values = { caption: input.caption, scheduledFor: new Date(input.scheduledFor) };
  const { orm } = ctx.db;
  return toPost(
    found(
      await (id
        ? orm.update(posts).set(values).where(isPlanned(id)).returning()
        : orm
            .insert(posts)
            .values({ ...values, accountId, state: 'scheduled' })
            .returning()),
    ),
  );
}

export async function deletePlannedPost(ctx: Context, id: string): Promise<void> {
  found(await ctx.db.orm.delete(posts).where(isPlanned(id)).returning());
}
