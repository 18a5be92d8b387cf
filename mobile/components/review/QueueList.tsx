import { LIMITS, type Draft, type DraftCounts } from '@reply-agent/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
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
import { useShortcuts } from '@/hooks/useShortcuts';
import { reviewService } from '@/services/review.service';
import { unfollow, useReview } from '@/store/review.store';

interface QueueListProps {
  filter: QueueFilter;
  counts: DraftCounts | undefined;
  isSelecting: boolean;
  onSelected: () => void;
}

function undoLatest(): Promise<unknown> {
  const latest = useReview.getState().followed.at(-1);
  if (!latest) return Promise.resolve();
  return 'draft' in latest
    ? reviewService.undo(latest.draft)
    : latest.undo().then(() => unfollow(latest.key));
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
  const [cursor, setCursor] = useState<number | null>(null);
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

  const current = cursor === null ? undefined : drafts[Math.min(cursor, drafts.length - 1)];
  function moveCursor(by: number): void {
    const index = current
      ? Math.min(drafts.length - 1, Math.max(0, drafts.indexOf(current) + by))
      : 0;
    setCursor(index);
    void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }
  // The first key only shows which card the keys will act on.
  const onCurrent = (action: (draft: Draft) => void) => (): void =>
    current?.state === 'pending' ? action(current) : moveCursor(0);
  useShortcuts({
    j: () => moveCursor(1),
    k: () => moveCursor(-1),
    a: onCurrent(actions.approve),
    r: onCurrent(actions.reject),
    e: onCurrent(({ id }) => router.push(`/draft/${id}`)),
    u: () => act.run(undoLatest),
  });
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
          <View className="absolute top-1 self-center">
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
