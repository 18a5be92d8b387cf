import { InboxFilter, type Conversation } from '@reply-agent/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chips';
import { FilterBar } from '@/components/ui/FilterBar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Hint } from '@/components/ui/Txt';
import { useAccountInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';
import { useNow } from '@/hooks/useNow';
import { timeAgo } from '@/utils/time';

function Marks({
  conversation: { unread, aiPaused, dmMeter },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1.5">
      {unread > 0 && (
        <View
          role="img"
          aria-label={t('inbox.unread')}
          className="h-2.5 w-2.5 rounded-full bg-action"
        />
      )}
      {aiPaused && (
        <View role="img" aria-label={t('inbox.aiPaused')}>
          <Icon name="pause-circle-outline" size={18} />
        </View>
      )}
      {!!dmMeter.nextSlotAt && (
        <View role="img" aria-label={t('inbox.atTheDmLimit')}>
          <Icon name="hand-left-outline" size={16} color="caution-ink" />
        </View>
      )}
    </View>
  );
}

/** The inbox, with its search and filters. The filter is in the address, so Home can link to one. */
export function ConversationList(): ReactElement {
  const { t } = useTranslation();
  const filter = InboxFilter.safeParse(useLocalSearchParams().filter).data;
  const [search, setSearch] = useState('');
  const list = usePaged('listConversations', {
    ...useAccountInput(),
    query: { q: search || undefined, filter },
  });
  const now = useNow();
  const filters: [InboxFilter | undefined, string][] = [
    [undefined, t('common.all')],
    ['unread', t('inbox.unread')],
    ['paused', t('inbox.paused')],
    ['at_limit', t('inbox.atTheLimit')],
  ];
  const empty =
    search || filter
      ? { title: t('inbox.noConversationMatches'), hint: t('inbox.tryOtherWordsOr') }
      : { title: t('inbox.noDmsYet'), hint: t('inbox.conversationsAppearHereWhen') };
  return (
    <>
      <FilterBar
        search={<SearchField label={t('inbox.searchNamesAndMessages')} onSearch={setSearch} />}
      >
        {filters.map(([value, label]) => (
          <Chip
            key={label}
            label={label}
            isOn={filter === value}
            onPress={() => router.setParams({ filter: value })}
          />
        ))}
      </FilterBar>
      <PagedList list={list} empty={{ icon: 'chatbubbles-outline', ...empty }}>
        {(each) => (
          <ListRow
            title={each.username}
            aside={each.lastMessageAt ? timeAgo(each.lastMessageAt, now) : ''}
            leading={<Avatar of={each} />}
            trailing={<Marks conversation={each} />}
            onPress={() => router.push(`/conversation/${each.id}`)}
          >
            <Hint numberOfLines={1} tone={each.unread > 0 ? 'ink' : 'ink-soft'}>
              {each.preview || t('inbox.anAttachment')}
            </Hint>
          </ListRow>
        )}
      </PagedList>
    </>
  );
}
