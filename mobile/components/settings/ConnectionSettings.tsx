import { describeReason } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint, Txt } from '@/components/ui/Txt';
import { useAccount, useAccountInput } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { call } from '@/lib/api';
import { connectService } from '@/services/connect.service';
import { ask } from '@/store/overlay.store';
import { clockTime } from '@/utils/time';

/** The connection's health, and how to mend or end it. */
export function ConnectionSettings(): ReactElement {
  const { t } = useTranslation();
  const { username } = useAccount();
  const input = useAccountInput();
  const health = useApi('getConnectionHealth', input).data;
  const reconnect = useAction(connectService.start);
  const disconnect = useAction(async () => {
    const body = t('settings.everythingWaitingCancelledToken');
    if (
      !(await ask({
        title: t('settings.disconnectUsername', { username }),
        body,
        action: t('settings.disconnect'),
        isDanger: true,
      }))
    )
      return;
    await call('disconnect', input);
    router.dismissTo('/');
  });
  return (
    <Card title={t('settings.instagramConnection')} className="gap-2">
      {health?.problems.length === 0 && (
        <Txt size="label" tone="good-ink">
          {t('settings.usernameConnectedWithEvery', { username })}
        </Txt>
      )}
      {health?.problems.map((problem, index) => (
        <Txt key={index} size="label" tone="danger-ink">
          {describeReason(problem)}
        </Txt>
      ))}
      {health?.permissions.map(({ name, isGranted }) => (
        <Hint key={name}>
          {isGranted ? t('settings.nameGranted', { name }) : t('settings.nameMissing', { name })}
        </Hint>
      ))}
      {health && (
        <Hint>
          {health.lastWebhookAt
            ? t('settings.lastWebhookTime', { time: clockTime(health.lastWebhookAt) })
            : t('settings.noWebhookHasArrived')}
        </Hint>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="outlined"
          className="grow"
          label={t('common.reconnect')}
          isBusy={reconnect.isBusy}
          onPress={reconnect.run}
        />
        <Button
          look="danger"
          className="grow"
          label={t('settings.disconnectAccount')}
          isBusy={disconnect.isBusy}
          onPress={disconnect.run}
        />
      </View>
    </Card>
  );
}
