import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import type { Paged } from '@/hooks/useApi';

interface PagedListProps<T> {
  list: Paged<T>;
  empty: EmptyStateProps;
  header?: ReactElement;
  children: (item: T) => ReactElement;
}

/** A long list, with all of its states. */
export function PagedList<T extends { id: string }>({
  list,
  empty,
  header,
  children,
}: PagedListProps<T>): ReactElement {
  return (
    <Loaded query={list}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => children(item)}
          onEndReached={list.loadMore}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: 16 }}
          tabIndex={0}
          ListHeaderComponent={header && <View className="mb-3 gap-3">{header}</View>}
          ListEmptyComponent={<EmptyState {...empty} />}
        />
      )}
    </Loaded>
  );
}
