import type { ConnectResult } from '@reply-agent/contract';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { call } from '@/lib/api';
import { refreshScreen } from '@/lib/query-client';
import { chooseAccount } from '@/store/session.store';

/** A code is good once, and on Android both the browser and the deep link hand it over. */
const finishing = new Map<string, Promise<ConnectResult>>();

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

async function adopt(result: ConnectResult): Promise<ConnectResult> {
  await refreshScreen();
  if (result.items[0]) chooseAccount(result.items[0].id);
  return result;
}

export const connectService = {
  /** Opens Instagram's login. It comes back to `/connect-return`. */
  async start(): Promise<void> {
    const isWeb = Platform.OS === 'web';
    const { url, state } = await call('startConnect', {
      body: { returnTo: isWeb ? 'web' : 'app' },
    });
    // A home-screen web app cannot open a popup, so the page itself goes.
    if (isWeb) return window.location.assign(url);
    // The server has built the whole address, so the request only waits for the return.
    const login = new AuthRequest({
      clientId: 'server',
      state,
      usePKCE: false,
      redirectUri: makeRedirectUri({ native: 'replyagent://connect-return' }),
    });
    const result = await login.promptAsync({ authorizationEndpoint: url }, { url });
    if (result.type === 'success')
      router.navigate({ pathname: '/connect-return', params: { code: result.params.code, state } });
  },

  finish(code: string, state: string): Promise<ConnectResult> {
    const result =
      finishing.get(state) ??
      call('connect', { body: { code, state, timeZone: deviceTimeZone() } }).then(adopt);
    finishing.set(state, result);
    return result;
  },

  pick(choiceId: string, platformAccountId: string): Promise<ConnectResult> {
    return call('pickAccount', {
      body: { choiceId, platformAccountId, timeZone: deviceTimeZone() },
    }).then(adopt);
  },
};
