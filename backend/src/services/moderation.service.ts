import type { Comment, Page, PageQuery } from '@reply-agent/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { items, posts, subscribers, type AccountRow } from '../db/schema/index.ts';
import { accessFor } from '../pipeline/access.ts';
import { withLedger } from '../pipeline/ledger.ts';
import { withdrawItems } from '../pipeline/withdraw.ts';
import { findItems } from '../repositories/items.repository.ts';
import { toPage } from '../repositories/paging.ts';
import { found, ownedRows } from '../repositories/rows.ts';
import { anyOf } from '../repositories/sql.ts';
import { findSubscribers } from '../repositories/subscribers.repository.ts';
import { nameOf } from './views.ts';

export async function listFlagged(
  ctx: Context,
  accountId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  const { orm } = ctx.db;
  const rows = await ownedRows(
    orm,
    items,
    accountId,
    query,
    'newest',
    sql`flagged and not hidden and kind = 'comment'`,
  );
  const people = await findSubscribers(
    orm,
    [
      anyOf(
        subscribers.id,
        rows.map((row) => row.subscriberId),
      ),
    ],
    rows.length,
  );
  const known = await orm
    .select()
    .from(posts)
    .where(
      sql`${eq(posts.accountId, accountId)} and ${anyOf(
        posts.platformPostId,
        rows.flatMap((row) => row.mediaId ?? []),
      )}`,
    );
  return toPage(
    rows,
    query.limit,
    (row) => row.id,
    (row) => ({
      ...row,
      authorId: row.subscriberId,
      createdAt: row.at.toISOString(),
      username: nameOf(found(people.filter((person) => person.id === row.subscriberId))),
      postId: known.find((post) => post.platformPostId === row.mediaId)?.id ?? null,
    }),
  );
}

export async function hideComment(ctx: Context, account: AccountRow, id: string): Promise<void> {
  const item = found(await findItems(ctx.db.orm, eq(items.id, id), eq(items.kind, 'comment')));
  await ctx.instagram.hideComment(await accessFor(ctx, account), item.platformId);
  await withLedger(ctx, [account.id], async (ledger) => {
    await withdrawItems(ledger, eq(items.id, id), 'comment_hidden');
    ledger.update(items, item, { hidden: true });
    ledger.touch(account.id);
  });
}

export async function clearComment(ctx: Context, accountId: string, id: string): Promise<void> {
  await ctx.db.orm.update(items).set({ flagged: false }).where(eq(items.id, id));
  ctx.bus.emit('accountChanged', accountId);
}
