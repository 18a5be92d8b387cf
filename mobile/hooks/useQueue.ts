import type { Draft, DraftFilter } from '@reply-agent/contract';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged, type Paged } from '@/hooks/useApi';
import { useReview } from '@/store/review.store';

export type QueueFilter = DraftFilter & { state: 'pending' | 'failed' };

export interface Queue extends Paged<Draft> {
  /** Drafts that wait behind the pill. */
  freshCount: number;
  showFresh(): void;
}

/** The order that the owner is looking at, and the time up to which drafts belong in it. */
interface Arrangement {
  ids: string[];
  upTo: string;
}

function arrange(drafts: Draft[], atLeastUpTo = ''): Arrangement {
  return {
    ids: drafts.map(({ id }) => id),
    upTo: drafts.reduce(
      (latest, { createdAt }) => (createdAt > latest ? createdAt : latest),
      atLeastUpTo,
    ),
  };
}

/** The approval queue, kept still: cards leave, but never change places, and new ones wait to be asked for. */
export function useQueue(filter: QueueFilter, newestAt: string | null | undefined): Queue {
  const list = usePaged('listDrafts', { ...useAccountInput(), query: filter });
  const leaving = useReview((review) => review.leaving);
  const [arrangement, setArrangement] = useState(() => arrange([]));
  const drafts = useMemo(
    () =>
      [...new Map(list.data?.map((draft) => [draft.id, draft])).values()].filter(
        (draft) => leaving[draft.id] !== draft.version,
      ),
    [list.data, leaving],
  );

  const places = new Map(arrangement.ids.map((id, place) => [id, place]));
  const shown = drafts
    .filter(({ id }) => places.has(id))
    .sort((a, b) => (places.get(a.id) ?? 0) - (places.get(b.id) ?? 0));
  const unplaced = drafts.filter(({ id }) => !places.has(id));
  const older = unplaced.filter(({ createdAt }) => createdAt <= arrangement.upTo);
  const showFresh = (): void => setArrangement(arrange(drafts, newestAt ?? ''));

  // Until the list has been fetched since it came into view, there is no thumb to keep still for.
  const isFocused = useIsFocused();
  const [seenFetch, setSeenFetch] = useState<number | null>(list.fetchedAt);
  const isArriving = seenFetch !== null && seenFetch !== list.fetchedAt && isFocused;
  if (!isFocused && seenFetch !== list.fetchedAt) setSeenFetch(list.fetchedAt);
  if (isArriving) setSeenFetch(null);
  if (isArriving || (unplaced.length > 0 && shown.length === 0)) showFresh();
  // A later page, or a draft that came back, goes at the end.
  else if (older.length > 0)
    setArrangement({ ...arrangement, ids: [...arrangement.ids, ...older.map(({ id }) => id)] });

  return {
    ...list,
    data: list.data && shown,
    freshCount: unplaced.length - older.length,
    showFresh,
  };
}
