import { PUSH_CATEGORY, PushData } from '@reply-agent/contract';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { i18n } from '@/lib/i18n';
import type { PushAccess, PushTap } from '@/store/permissions.store';

const PAUSE_ACTION = 'pause';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: true,
  }),
});

/** Asks for permission if it has never been asked for, and gets this phone's token. */
export async function obtainPushToken(): Promise<PushAccess> {
  if (isRunningInExpoGo() || !Constants.expoConfig?.extra?.eas?.projectId)
    return { state: 'unavailable' };
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('common.reviewsAndFailures'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const known = await Notifications.getPermissionsAsync();
  const permission =
    known.status === 'undetermined' ? await Notifications.requestPermissionsAsync() : known;
  if (!permission.granted) return { state: 'denied' };
  // The button opens the app, because iOS runs no code for an app that has been closed.
  await Notifications.setNotificationCategoryAsync(PUSH_CATEGORY, [
    {
      identifier: PAUSE_ACTION,
      buttonTitle: i18n.t('common.pauseAgent'),
      options: { opensAppToForeground: true },
    },
  ]);
  return { state: 'granted', token: (await Notifications.getExpoPushTokenAsync()).data };
}

/** Reports taps on pushes, including the one that started the app. Returns how to stop. */
export function watchPushTaps(handle: (tap: PushTap) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    const data = PushData.safeParse(response?.notification.request.content.data).data;
    if (!response || !data) return;
    Notifications.clearLastNotificationResponse();
    handle({ ...data, isPause: response.actionIdentifier === PAUSE_ACTION });
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
