import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventList } from '@/components/insights/EventList';
import { DetailScreen } from '@/components/shell/Screen';
import { Txt } from '@/components/ui/Txt';
import { useNetwork } from '@/store/network.store';

export default function MonitorScreen(): ReactElement {
  const { t } = useTranslation();
  const isDown = useNetwork((network) => network.isStreamDown || !network.isOnline);
  return (
    <DetailScreen
      title={t('insights.liveMonitor')}
      actions={
        <Txt size="label" role="status" tone={isDown ? 'caution-ink' : 'good-ink'}>
          {isDown ? t('insights.reconnecting') : t('insights.live')}
        </Txt>
      }
    >
      <EventList />
    </DetailScreen>
  );
}
