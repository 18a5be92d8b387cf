import type { Page, RouteInput, RouteName, RouteOutput } from '@reply-agent/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { call } from '@/lib/api';

/** A route's query. Its key holds the account's or object's id, so one account's data never shows under another. */
export function apiQuery<N extends RouteName>(
  name: N,
  input: RouteInput<N>,
): { queryKey: unknown[]; queryFn: () => Promise<RouteOutput<N>> } {
  return { queryKey: [name, input], queryFn: () => call(name, input) };
}

/** Reads a route, and keeps it fresh while its screen is showing. */
export function useApi<N extends RouteName>(
  name: N,
  input: RouteInput<N>,
  options: { enabled?: boolean } = {},
): UseQueryResult<RouteOutput<N>> {
  return useQuery({ ...apiQuery(name, input), ...options, subscribed: useIsFocused() });
}

/** What `Loaded` needs of any query. */
export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  refetch(): unknown;
}

export interface Paged<T> extends Loadable<T[]> {
  loadMore(): void;
  fetchedAt: number;
}

type ListRoute = { [N in RouteName]: RouteOutput<N> extends Page<unknown> ? N : never }[RouteName];
type ItemOf<N extends ListRoute> = RouteOutput<N> extends Page<infer T> ? T : never;

/** Reads a list a page at a time. */
export function usePaged<N extends ListRoute>(name: N, input: RouteInput<N>): Paged<ItemOf<N>> {
  const { data, dataUpdatedAt, error, refetch, hasNextPage, isFetching, fetchNextPage } =
    useInfiniteQuery({
      queryKey: [name, input, 'pages'],
      // Every list route takes a cursor and answers a page.
      queryFn: ({ pageParam }) =>
        call(name, {
          ...input,
          query: { ...(input.query as object), cursor: pageParam || undefined },
        }) as Promise<Page<ItemOf<N>>>,
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
      subscribed: useIsFocused(),
    });
  const [isMoreWanted, setMoreWanted] = useState(false);
  // Asking during a refetch would cancel it, so the wish waits its turn.
  useEffect(() => {
    if (isMoreWanted && hasNextPage && !isFetching)
      void fetchNextPage().finally(() => setMoreWanted(false));
  }, [isMoreWanted, hasNextPage, isFetching, fetchNextPage]);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    data: items,
    error,
    refetch,
    fetchedAt: dataUpdatedAt,
    loadMore: () => setMoreWanted(hasNextPage),
  };
}
