import type { Draft } from '@reply-agent/contract';
import { create } from 'zustand';

/** A decision that the owner can still follow or undo. */
export type Followed = { key: string; accountId: string; at: number } & (
  { draft: Draft } | { label: string; undo: () => Promise<unknown> }
);

interface ReviewState {
  /** The version of each draft that has been acted on here, which hides its card before the server answers. */
  leaving: Record<string, number | undefined>;
  followed: Followed[];
  /** When a card last left, which moves the next one under the thumb. */
  shiftedAt: number;
}

const MAX_FOLLOWED = 8;

export const useReview = create<ReviewState>(() => ({ leaving: {}, followed: [], shiftedAt: 0 }));

export function setLeaving(draft: Draft, isLeaving: boolean): void {
  useReview.setState(({ leaving }) => ({
    leaving: { ...leaving, [draft.id]: isLeaving ? draft.version : undefined },
    shiftedAt: Date.now(),
  }));
}

export function unfollow(key: string): void {
  useReview.setState(({ followed }) => ({ followed: followed.filter((each) => each.key !== key) }));
}

export function follow(entry: Followed): void {
  unfollow(entry.key);
  useReview.setState(({ followed }) => ({ followed: [...followed, entry].slice(-MAX_FOLLOWED) }));
}
