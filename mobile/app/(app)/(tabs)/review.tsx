import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueueFilters } from '@/components/review/QueueFilters';
import { QueueList } from '@/components/review/QueueList';
import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi } from '@/hooks/useApi';
import type { QueueFilter } from '@/hooks/useQueue';

export default function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<QueueFilter>({ state: 'pending' });
  const [isSelecting, setSelecting] = useState(false);
  const counts = useApi('countDrafts', useAccountInput()).data;
  function handleFilter(next: QueueFilter): void {
    setFilter(next);
    if (next.state === 'failed') setSelecting(false);
  }
  const controls = (
    <View className="-mr-2.5 -mt-2 flex-row items-center justify-between gap-1">
      <QueueFilters filter={filter} counts={counts} onChange={handleFilter} />
      <Button
        look="plain"
        isSmall
        isLocal
        label={isSelecting ? t('review.done') : t('review.select')}
        isDisabled={!isSelecting && (filter.state === 'failed' || !counts?.pending)}
        onPress={() => setSelecting(!isSelecting)}
      />
    </View>
  );
  return (
    <TabScreen title={t('common.review')} controls={controls}>
      <QueueList
        key={JSON.stringify(filter)}
        filter={filter}
        counts={counts}
        isSelecting={isSelecting}
        onSelected={() => setSelecting(false)}
      />
    </TabScreen>
  );
}
