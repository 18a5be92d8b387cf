import type { RouteInput, RouteName, RouteOutput, RouteParams } from '@reply-agent/contract';
import { ApiError, reasonOf } from '@/lib/api-error';
import { request } from '@/lib/http';
import { i18n } from '@/lib/i18n';
import { cachePersister, queryClient } from '@/lib/query-client';
import { useNetwork } from '@/store/network.store';
import { useSession } from '@/store/session.store';
import { useUnsent } from '@/store/unsent.store';

/** Forgets the session and everything cached under it. */
export function forgetSession(): void {
  useSession.setState({ token: null, accountId: null });
  useUnsent.setState({}, true);
  queryClient.clear();
  void cachePersister.removeClient();
}

/** Calls a route of the contract. Offline it refuses at once, and nothing is queued. */
export async function call<N extends RouteName>(
  name: N,
  input: RouteInput<N> | { params: RouteParams<N>; body: FormData },
): Promise<RouteOutput<N>> {
  if (!useNetwork.getState().isOnline) throw new ApiError(i18n.t('common.youOfflineSoNothing'));
  const { token } = useSession.getState();
  try {
    // The server checks its answers against the same table.
    return (await request(name, input, token)) as RouteOutput<N>;
  } catch (error: unknown) {
    if (reasonOf(error)?.code === 'unauthorized' && token === useSession.getState().token)
      forgetSession();
    throw error;
  }
}
