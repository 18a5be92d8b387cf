import type { PushAccess } from '@/store/permissions.store';

/** The web app has no push. Its badge on the Review tab does that job. */
export async function obtainPushToken(): Promise<PushAccess> {
  return { state: 'unavailable' };
}

export function watchPushTaps(): () => void {
  return () => undefined;
}
