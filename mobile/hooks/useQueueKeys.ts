import type { Draft } from '@reply-agent/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type RefObject } from 'react';
import type { CardActions } from '@/components/review/DraftCard';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useShortcuts } from '@/hooks/useShortcuts';
import { reviewService } from '@/services/review.service';
import { unfollow, useReview } from '@/store/review.store';

function undoLatest(accountId: string): Promise<unknown> {
  const latest = useReview
    .getState()
    .followed.filter((entry) => entry.accountId === accountId)
    .at(-1);
  if (!latest) return Promise.resolve();
  return 'draft' in latest
    ? reviewService.undo(latest.draft)
    : latest.undo().then(() => unfollow(latest.key));
}

/** The queue's keyboard shortcuts. Returns the card that they act on. */
export function useQueueKeys(
  drafts: Draft[],
  actions: CardActions,
  list: RefObject<FlashListRef<Draft> | null>,
): Draft | undefined {
  const [cursor, setCursor] = useState<number | null>(null);
  const account = useAccount();
  const undo = useAction(() => undoLatest(account.id));
  const current = cursor === null ? undefined : drafts[Math.min(cursor, drafts.length - 1)];
  function move(by: number): void {
    const index = current
      ? Math.min(drafts.length - 1, Math.max(0, drafts.indexOf(current) + by))
      : 0;
    setCursor(index);
    void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }
  function onCurrent(action: (draft: Draft) => void): void {
    // The first key only shows which card the keys will act on.
    if (current?.state === 'pending') action(current);
    else move(0);
  }
  useShortcuts({
    j: () => move(1),
    k: () => move(-1),
    a: () => onCurrent(actions.approve),
    r: () => onCurrent(actions.reject),
    e: () => onCurrent(({ id }) => router.push(`/draft/${id}`)),
    u: undo.run,
  });
  return current;
}
