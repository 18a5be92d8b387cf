import type { Dashboard, UpcomingSend } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint, Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { call } from '@/lib/api';
import { clockTime, timeUntil } from '@/utils/time';

function UpcomingRow({ send }: { send: UpcomingSend }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(1000);
  const hold = useAction(() => call('holdSend', { params: { id: send.id } }));
  const name = send.username;
  return (
    <View className="flex-row items-center gap-2">
      <Avatar of={send} size={36} />
      <View className="flex-1">
        <Txt numberOfLines={1}>{send.text}</Txt>
        <Hint numberOfLines={1}>
          {Date.parse(send.dueAt) > now
            ? t('home.inSpanToName', { name, span: timeUntil(send.dueAt, now) })
            : t('home.nextLineName', { name })}
        </Hint>
      </View>
      <Button
        look="outlined"
        isSmall
        label={send.draftId ? t('home.hold') : t('common.cancel')}
        isBusy={hold.isBusy}
        onPress={hold.run}
      />
    </View>
  );
}

/** What is about to be sent, while there is still time to hold it. */
export function GoingOut({
  dashboard: { upcoming, waiting, backlog },
}: {
  dashboard: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 pt-1">
      <View className="-mr-2.5 flex-row items-center justify-between">
        <Txt size="strong" role="heading" aria-level={2} className="shrink">
          {t('home.goingOutSoon')}
        </Txt>
        <Button
          look="plain"
          isSmall
          isLocal
          label={t('home.liveMonitor')}
          onPress={() => router.push('/monitor')}
        />
      </View>
      {upcoming.length === 0 && <Hint>{t('home.nothingWaitingSent')}</Hint>}
      {upcoming.map((send) => (
        <UpcomingRow key={send.id} send={send} />
      ))}
      {waiting > upcoming.length && (
        <Hint>{t('home.andNMore', { n: (waiting - upcoming.length).toLocaleString() })}</Hint>
      )}
      {backlog && (
        <Hint tone="caution-ink">
          {t('home.nWaitForHourly', {
            n: backlog.count.toLocaleString(),
            time: clockTime(backlog.clearsAt),
          })}
        </Hint>
      )}
    </Card>
  );
}
