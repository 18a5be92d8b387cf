import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { call } from '@/lib/api';
import { notify } from '@/store/overlay.store';
import { usePermissions } from '@/store/permissions.store';

/** Whether push works on this device, and a way to try it. */
export function PushSettings(): ReactElement {
  const { t } = useTranslation();
  const { push } = usePermissions();
  const status = useApi('getPushStatus', {}).data;
  const sendTest = useAction(async () => {
    const { isRegistered, lastError } = await call('sendTestPush', {});
    if (isRegistered && !lastError) notify(t('settings.testSent'));
  });
  const problem = status?.isRegistered ? status.lastError : t('settings.phoneNotRegistered');
  const text = {
    unavailable: t('settings.pushNotAvailableHere'),
    denied: t('settings.notificationsTurnedOffFor'),
    granted: problem
      ? t('settings.pushNotWorkingProblem', { problem })
      : t('settings.pushOnForNew'),
  }[push];
  return (
    <Card title={t('settings.notifications')}>
      <Hint>{text}</Hint>
      {push === 'denied' && (
        <Button
          look="outlined"
          isLocal
          label={t('settings.openSystemSettings')}
          onPress={Linking.openSettings}
        />
      )}
      {status?.isRegistered && (
        <Button
          look="outlined"
          label={t('settings.sendATest')}
          isBusy={sendTest.isBusy}
          onPress={sendTest.run}
        />
      )}
    </Card>
  );
}
