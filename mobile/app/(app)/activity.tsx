import type { EventKind } from '@reply-agent/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventList } from '@/components/insights/EventList';
import { DetailScreen } from '@/components/shell/Screen';
import { Chip } from '@/components/ui/Chips';
import { FilterBar } from '@/components/ui/FilterBar';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<EventKind>();
  const kinds: [EventKind | undefined, string][] = [
    [undefined, t('common.all')],
    ['changed', t('insights.yourChanges')],
    ['posted', t('common.posted')],
    ['held', t('insights.held')],
    ['skipped', t('insights.skipped')],
    ['error', t('insights.errors')],
  ];
  return (
    <DetailScreen title={t('common.activity')}>
      <FilterBar>
        {kinds.map(([value, label]) => (
          <Chip key={label} label={label} isOn={kind === value} onPress={() => setKind(value)} />
        ))}
      </FilterBar>
      <EventList kind={kind} />
    </DetailScreen>
  );
}
