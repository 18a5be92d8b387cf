import type { Session } from '@reply-agent/contract';
import { apiQuery } from '@/hooks/useApi';
import { call, forgetSession } from '@/lib/api';
import { answerChallenge } from '@/lib/passkeys';
import { queryClient } from '@/lib/query-client';
import { useSession } from '@/store/session.store';

async function begin({ token }: Session): Promise<void> {
  useSession.setState({ token });
  await queryClient.prefetchQuery(apiQuery('listAccounts', {}));
}

export const sessionService = {
  async signIn(body: { email: string; password: string }): Promise<void> {
    await begin(
      await call('login', { body: { ...body, deviceId: useSession.getState().deviceId } }),
    );
  },

  async signUp(body: { email: string; password: string; inviteToken?: string }): Promise<void> {
    await begin(
      await call('register', { body: { ...body, deviceId: useSession.getState().deviceId } }),
    );
  },

  async signInWithPasskey(): Promise<void> {
    const { challengeId, options } = await call('startPasskeyLogin', {});
    const response = await answerChallenge('get', options);
    if (response) await begin(await call('loginWithPasskey', { body: { challengeId, response } }));
  },

  async addPasskey(): Promise<void> {
    const { challengeId, options } = await call('startPasskeyRegistration', {});
    const response = await answerChallenge('create', options);
    if (response) await call('addPasskey', { body: { challengeId, response } });
  },

  /** Leaves this device even when the server cannot be told. */
  async signOut(): Promise<void> {
    await call('logout', {}).catch(() => undefined);
    forgetSession();
  },
};
