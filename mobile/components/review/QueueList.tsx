import { LIMITS, type Draft, type DraftCounts } from '@reply-agent/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { BulkBar } from '@/components/review/BulkBar';
import { DraftCard, type CardActions } from '@/components/review/DraftCard';
import { DraftContext } from '@/components/review/DraftParts';
import { FollowedBar } from '@/components/review/FollowedBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Hint } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';
import { useQueue, type QueueFilter } from '@/hooks/useQueue';
import { useQueueKeys } from '@/hooks/useQueueKeys';
import { reviewService } from '@/services/review.service';

interface QueueListProps {
  filter: QueueFilter;
  counts: DraftCounts | undefined;
  isSelecting: boolean;
  onSelected: () => void;
}

export function QueueList({
  filter,
  counts,
  isSelecting,
  onSelected,
}: QueueListProps): ReactElement {
  const { t } = useTranslation();
  const queue = useQueue(filter, counts?.newestAt);
  const drafts = queue.data ?? [];
  const list = useRef<FlashListRef<Draft>>(null);
  // Selected as they were seen, so that a draft which changes afterwards is refused.
  const [selected, setSelected] = useState<Draft[]>([]);
  const [context, setContext] = useState<Draft | null>(null);
  const act = useAction((work: () => Promise<unknown>) => work());
  if (!isSelecting && selected.length > 0) setSelected([]);

  const isChosen = (draft: Draft): boolean => selected.some(({ id }) => id === draft.id);
  const actions: CardActions = {
    approve: (draft) => void act.run(() => reviewService.approve(draft)),
    reject: (draft) => void act.run(() => reviewService.reject(draft)),
    showContext: setContext,
    toggle: (draft) =>
      setSelected(
        isChosen(draft)
          ? selected.filter(({ id }) => id !== draft.id)
          : [...selected, draft].slice(0, LIMITS.bulkDrafts),
      ),
  };

  const current = useQueueKeys(drafts, actions, list);
  const hasKeys = useIsWide() && Platform.OS === 'web';

  function handleShowFresh(): void {
    queue.showFresh();
    list.current?.scrollToOffset({ offset: 0 });
  }
  const empty =
    filter.state === 'failed' ? (
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('review.nothingHasFailed')}
        hint={t('review.replyInstagramRefusesShows')}
      />
    ) : (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('review.nothingToReview')}
        hint={t('review.newDraftsAppearHere')}
      />
    );
  return (
    <>
      <View className="flex-1">
        <Loaded query={queue}>
          {() => (
            <FlashList
              ref={list}
              data={drafts}
              keyExtractor={({ id }) => id}
              onEndReached={queue.loadMore}
              onEndReachedThreshold={2}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{ padding: 16, paddingBottom: 4 }}
              ListEmptyComponent={empty}
              ListHeaderComponent={
                hasKeys && drafts.length > 0 ? (
                  <Hint className="mb-3">{t('review.keysJKMove')}</Hint>
                ) : null
              }
              // The key stops a recycled row from carrying a press or a drag over to another draft.
              renderItem={({ item }) => (
                <View key={item.id} className="pb-3">
                  <DraftCard
                    draft={item}
                    actions={actions}
                    isSelected={isSelecting ? isChosen(item) : null}
                    isCurrent={item === current}
                  />
                </View>
              )}
            />
          )}
        </Loaded>
        {queue.freshCount > 0 && (
          <View className="absolute right-5 top-0.5">
            <Button
              isSmall
              isLocal
              className="!rounded-full !px-4"
              icon="arrow-up"
              label={t('review.nNew', { n: queue.freshCount })}
              onPress={handleShowFresh}
            />
          </View>
        )}
      </View>
      {isSelecting ? (
        <BulkBar
          chosen={selected}
          filter={filter}
          counts={counts}
          onSelectAll={() => setSelected(drafts.slice(0, LIMITS.bulkDrafts))}
          onDone={onSelected}
        />
      ) : (
        <FollowedBar />
      )}
      {context && (
        <Sheet
          title={context.post ? t('review.thePostAndThread') : t('review.earlierMessages')}
          onClose={() => setContext(null)}
        >
          <DraftContext draft={context} />
        </Sheet>
      )}
    </>
  );
}
