import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import type { AccountRow } from '../db/schema/index.ts';
import type { CommentEvent } from '../instagram/types.ts';
import { bindNextPostTriggers } from '../repositories/automations.repository.ts';
import type { Arrival } from '../repositories/arrivals.repository.ts';
import { savePosts, storedMediaIds } from '../repositories/content.repository.ts';
import { accessFor } from './access.ts';
import { withLedger, type Ledger } from './ledger.ts';
import type { TriggerSet } from './trigger-match.ts';

/** Fetches an account's newest posts, and binds the triggers that were waiting for one. */
export async function syncPosts(ctx: Context, account: AccountRow): Promise<void> {
  const media = await ctx.instagram.media(await accessFor(ctx, account));
  await withLedger(ctx, [account.id], async (ledger) => {
    await savePosts(ledger.tx, account.id, media);
    await bindNextPostTriggers(ledger.tx, account.id);
    ledger.touch(account.id);
  });
}

function mediaOf(comment: CommentEvent): string {
  return comment.adMediaId ?? comment.mediaId;
}

/** Instagram announces no new post, so a comment on one that is not stored prompts a sync. */
export class NewPostWatch {
  private seen = new LRUCache<string, true>({ max: 20_000 });
  /** Accounts whose arrivals wait for a sync, because a "next post" trigger may be about to bind. */
  readonly syncing = new Map<string, Promise<void>>();

  /** Returns the arrivals that can be decided now. */
  async sift(ledger: Ledger, arrivals: Arrival[], triggers: TriggerSet): Promise<Arrival[]> {
    const deferred = new Set(this.syncing.keys());
    const unseen = arrivals.flatMap(({ accountId, event }) =>
      event.type === 'comment' && !event.isLive && !this.seen.has(mediaOf(event))
        ? { accountId, event }
        : [],
    );
    const stored =
      unseen.length === 0
        ? []
        : await storedMediaIds(
            ledger.tx,
            unseen.map(({ accountId }) => accountId),
            unseen.map(({ event }) => event.mediaId),
          );
    for (const id of stored) this.seen.set(id, true);

    for (const { accountId, event } of unseen) {
      if (deferred.has(accountId) || this.seen.has(mediaOf(event))) continue;
      this.seen.set(mediaOf(event), true);
      if (triggers.awaitsPost(accountId)) {
        deferred.add(accountId);
        ledger.tx.afterCommit(() => this.syncNow(ledger.ctx, ledger.account(accountId)));
      } else
        ledger.enqueue('sync-posts', {
          accountId,
          mediaId: event.mediaId,
          adMediaId: event.adMediaId,
        });
    }
    return arrivals.filter((arrival) => !deferred.has(arrival.accountId));
  }

  private syncNow(ctx: Context, account: AccountRow): void {
    const sync = syncPosts(ctx, account)
      .catch((error: unknown) => ctx.log.warn({ err: error }, 'Could not sync posts'))
      .then(() => {
        this.syncing.delete(account.id);
        ctx.bus.emit('arrivalsStored', [account.id]);
      });
    this.syncing.set(account.id, sync);
  }
}
