import { SubscriberSource } from '@reply-agent/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Chip, Pill } from '@/components/ui/Chips';
import { FilterBar } from '@/components/ui/FilterBar';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { useAccountInput } from '@/hooks/useAccount';
import { useApi, usePaged } from '@/hooks/useApi';

export function SubscriberList(): ReactElement {
  const { t } = useTranslation();
  const input = useAccountInput();
  const [filter, setFilter] = useState<{
    tag?: string;
    source?: SubscriberSource;
    purchaseIntent?: 'true';
  }>({});
  const list = usePaged('listSubscribers', { ...input, query: filter });
  const tags = useApi('listTags', input).data?.items ?? [];
  const sources: Record<SubscriberSource, string> = {
    comment: t('subscribers.fromComments'),
    dm: t('subscribers.fromDms'),
    live: t('subscribers.fromALive'),
  };
  const chip = <K extends keyof typeof filter>(
    key: K,
    value: (typeof filter)[K],
    label: string,
  ): ReactElement => (
    <Chip
      key={`${key} ${value}`}
      label={label}
      isOn={filter[key] === value}
      onPress={() => setFilter({ ...filter, [key]: filter[key] === value ? undefined : value })}
    />
  );
  return (
    <>
      <FilterBar>
        {chip('purchaseIntent', 'true', t('common.wantsToBuy'))}
        {SubscriberSource.options.map((source) => chip('source', source, sources[source]))}
        {tags.map((tag) => chip('tag', tag, `#${tag}`))}
      </FilterBar>
      <PagedList
        list={list}
        empty={{
          icon: 'people-outline',
          title: t('subscribers.noOneHere'),
          hint: t('subscribers.everyoneWhoCommentsOr'),
        }}
      >
        {(person) => (
          <ListRow
            title={person.username}
            detail={[sources[person.source], ...person.tags.map((tag) => `#${tag}`)].join(' · ')}
            leading={<Avatar of={person} />}
            trailing={
              person.purchaseIntent && <Pill isAccent icon="cart" label={t('common.wantsToBuy')} />
            }
            onPress={() => router.push(`/subscribers/${person.id}`)}
          />
        )}
      </PagedList>
    </>
  );
}
