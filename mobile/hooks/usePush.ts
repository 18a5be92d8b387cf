import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { call } from '@/lib/api';
import { messageOf } from '@/lib/api-error';
import { obtainPushToken, watchPushTaps } from '@/lib/push';
import { refreshScreen } from '@/lib/query-client';
import { switchService } from '@/services/switch.service';
import { notify } from '@/store/overlay.store';
import { usePermissions, type PushTap } from '@/store/permissions.store';
import { chooseAccount } from '@/store/session.store';

async function registerPhone(): Promise<void> {
  const access = await obtainPushToken();
  usePermissions.setState({ push: access.state });
  if (access.state !== 'granted') return;
  await call('registerDevice', { body: { token: access.token } });
  await call('notePushOpened', {});
}

async function handleTap({ accountId, draftId, conversationId, isPause }: PushTap): Promise<void> {
  if (!accountId) return;
  chooseAccount(accountId);
  if (isPause) await switchService.turnOff(accountId).finally(refreshScreen);
  if (!isPause && conversationId) router.push(`/conversation/${conversationId}`);
  else router.navigate(!isPause && draftId ? `/draft/${draftId}` : '/');
}

/** Registers this phone each time that the app comes to the front, and follows taps on pushes. */
export function usePush(): void {
  useEffect(() => {
    // Settings shows whether push works, so a failure here needs no notice.
    const register = (): void => void registerPhone().catch(() => undefined);
    register();
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && register(),
    );
    const stopTaps = watchPushTaps(
      (tap) => void handleTap(tap).catch((error: unknown) => notify(messageOf(error), true)),
    );
    return () => {
      appState.remove();
      stopTaps();
    };
  }, []);
}
