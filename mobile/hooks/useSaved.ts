import type { RouteInput, RouteOutput } from '@reply-agent/contract';
import { useRouteInput } from '@/hooks/useAccount';
import { useApi, type Loadable, type Paged } from '@/hooks/useApi';
import { ApiError } from '@/lib/api-error';

/** The id in the address of an editor for something that is not saved yet. */
export const NEW_ID = 'new';

/** What the screen's address names, or null if it is new. */
export function useSaved<N extends 'getTrigger' | 'getFlow' | 'getBroadcast'>(
  name: N,
): Loadable<RouteOutput<N>> | null {
  const input = useRouteInput();
  const isSaved = input.params.id !== NEW_ID;
  // Each of these routes takes just an id.
  const query = useApi(name, input as unknown as RouteInput<N>, { enabled: isSaved });
  return isSaved ? query : null;
}

/** The same, for what is only ever read as part of its list. */
export function useSavedIn<T extends { id: string }>(list: Paged<T>): Loadable<T> | null {
  const { id } = useRouteInput().params;
  const data = list.data?.find((item) => item.id === id);
  const isMissing = list.data !== undefined && !data;
  const error = isMissing ? new ApiError('', 404, { code: 'not_found' }) : list.error;
  return id === NEW_ID ? null : { ...list, data, error };
}
