import { eq } from 'drizzle-orm';
import { DAY, MINUTE, shift } from '../clock.ts';
import type { Context } from '../context.ts';
import { accounts, posts, subscribers, type AccountRow } from '../db/schema/index.ts';
import type { JobPayloads } from '../db/jobs.ts';
import { inParallel } from '../in-parallel.ts';
import type { AccountAccess, InstagramEvent } from '../instagram/types.ts';
import { createIntake } from '../pipeline/intake.ts';
import { syncPosts } from '../pipeline/posts-sync.ts';
import { findAccounts } from '../repositories/accounts.repository.ts';
import { findPost, findPosts } from '../repositories/content.repository.ts';
import { anyOf } from '../repositories/sql.ts';
import { findSubscribers } from '../repositories/subscribers.repository.ts';
import { sendingPause } from '../rules/pause.ts';
import { tryInstagram } from './connection.service.ts';

const NEWEST_POSTS = 5;
const BOOSTED_POSTS = 5;
const OVERLAP_MS = 15 * MINUTE;

async function readMissed(
  ctx: Context,
  account: AccountRow,
  access: AccountAccess,
  since: Date,
): Promise<InstagramEvent[]> {
  await syncPosts(ctx, account);
  const known = await findPosts(ctx.db.orm, account.id, 'published', { limit: 200 });
  const boosted = known
    .flatMap((post) => post.adMediaIds.map((adMediaId) => ({ post, adMediaId })))
    .slice(0, BOOSTED_POSTS);
  const events: InstagramEvent[] = await ctx.instagram.messagesSince(access, since);
  for (const { post, adMediaId } of [
    ...known.slice(0, NEWEST_POSTS).map((post) => ({ post, adMediaId: null })),
    ...boosted,
  ]) {
    if (!post.platformPostId) continue;
    // A post that has been deleted answers with an error, which must not end the sweep.
    const mediaId = post.platformPostId;
    events.push(
      ...((await tryInstagram(ctx, account, () =>
        ctx.instagram.commentsSince(access, { mediaId, adMediaId }, since),
      )) ?? []),
    );
  }
  return events;
}

/** Finds comments and DMs whose webhooks were lost. It never reaches back before the connection, or over a day. */
export async function sweep(ctx: Context): Promise<void> {
  const intake = createIntake(ctx);
  // The longest unswept go first, so that a sweep which is cut short starves no one.
  const due = (await findAccounts(ctx.db.orm)).sort(
    (a, b) => Number(a.sweptAt) - Number(b.sweptAt),
  );
  await inParallel(due, async (account) => {
    const now = ctx.clock.now();
    // Calling while throttled lengthens the block.
    if (sendingPause(account, now)) return;
    const since = new Date(
      Math.max(
        ...[
          account.connectedAt,
          shift(now, -DAY),
          shift(account.sweptAt ?? account.connectedAt, -OVERLAP_MS),
        ].map(Number),
      ),
    );
    const events = await tryInstagram(ctx, account, (access) =>
      readMissed(ctx, account, access, since),
    );
    if (!events) return;
    await intake(events.map((event) => ({ ...event, isSwept: true })));
    await ctx.db.orm.update(accounts).set({ sweptAt: now }).where(eq(accounts.id, account.id));
  });
}

/** Makes sure that a commented post is known, and remembers its boosted copy for the sweep. */
export async function notePost(
  ctx: Context,
  { accountId, mediaId, adMediaId }: JobPayloads['sync-posts'],
): Promise<void> {
  const [account] = await findAccounts(ctx.db.orm, eq(accounts.id, accountId));
  if (!account) return;
  if (!(await findPost(ctx.db.orm, accountId, mediaId)))
    await tryInstagram(ctx, account, () => syncPosts(ctx, account));
  const post = adMediaId && (await findPost(ctx.db.orm, accountId, mediaId));
  if (post)
    await ctx.db.orm
      .update(posts)
      .set({ adMediaIds: [...new Set([adMediaId, ...post.adMediaIds])] })
      .where(eq(posts.id, post.id));
}

/** Looks up the names and pictures of DM senders. Some people withhold them, and stay unnamed. */
export async function fetchProfiles(ctx: Context, subscriberIds: string[]): Promise<void> {
  const people = await findSubscribers(
    ctx.db.orm,
    [anyOf(subscribers.id, subscriberIds)],
    subscriberIds.length,
  );
  await inParallel(people, async (person) => {
    const [account] = await findAccounts(ctx.db.orm, eq(accounts.id, person.accountId));
    if (!account || person.avatarUrl || sendingPause(account, ctx.clock.now())) return;
    const profile = await tryInstagram(ctx, account, (access) =>
      ctx.instagram.personProfile(access, person.platformUserId),
    );
    if (!profile) return;
    await ctx.db.orm.update(subscribers).set(profile).where(eq(subscribers.id, person.id));
    ctx.bus.emit('accountChanged', account.id);
  });
}
