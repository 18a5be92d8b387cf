import type { Session } from '@reply-agent/contract';
import { apiQuery } from '@/hooks/useApi';
import { call, forgetSession } from '@/lib/api';
import { reasonOf } from '@/lib/api-error';
import { request } from '@/lib/http';
import { answerChallenge } from '@/lib/passkeys';
import { queryClient } from '@/lib/query-client';
import { serverOrigin, useSession } from '@/store/session.store';

async function begin({ token }: Session): Promise<void> {
  useSession.setState({ token });
  await queryClient.prefetchQuery(apiQuery('listAccounts', {}));
}

/** Ends at the server the sessions that this device has left, which also stops their pushes. */
export async function endAbandonedSessions(): Promise<void> {
  for (const session of useSession.getState().abandoned) {
    // A token goes only to the server that issued it.
    if (session.origin !== serverOrigin()) continue;
    const isEnded = await request('logout', {}, session.token).then(
      () => true,
      (error: unknown) => reasonOf(error)?.code === 'unauthorized',
    );
    if (isEnded)
      useSession.setState(({ abandoned }) => ({
        abandoned: abandoned.filter(({ token }) => token !== session.token),
      }));
  }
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

  /** Leaves this device at once, and tells the server as soon as it can be reached. */
  async signOut(): Promise<void> {
    const { token, abandoned } = useSession.getState();
    if (token)
      useSession.setState({ abandoned: [...abandoned, { origin: serverOrigin(), token }] });
    forgetSession();
    await endAbandonedSessions();
  },
};
