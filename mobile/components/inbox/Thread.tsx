import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { MessageRow } from '@/components/inbox/MessageRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useRouteInput } from '@/hooks/useAccount';
import { usePaged } from '@/hooks/useApi';

export function Thread(): ReactElement {
  const { t } = useTranslation();
  const messages = usePaged('listMessages', useRouteInput());
  return (
    <View className="flex-1 bg-surface">
      <Loaded query={messages}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="chatbubble-outline"
              title={t('inbox.noMessages')}
              hint={t('inbox.dmsWithPersonAppear')}
            />
          ) : (
            <FlatList
              inverted
              tabIndex={0}
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <MessageRow message={item} />}
              onEndReached={messages.loadMore}
              contentContainerClassName="py-2"
            />
          )
        }
      </Loaded>
    </View>
  );
}
