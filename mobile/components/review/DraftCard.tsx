import type { Draft } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Confidence, DraftAuthor, FailureActions, ReplyBox } from '@/components/review/DraftParts';
import { Swipeable } from '@/components/review/Swipeable';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useNetwork } from '@/store/network.store';
import { useReview } from '@/store/review.store';

/** A second tap this soon after a card has left was meant for that card, not for the one now under the thumb. */
const SETTLE_MS = 350;

export interface CardActions {
  approve(draft: Draft): void;
  reject(draft: Draft): void;
  showContext(draft: Draft): void;
  toggle(draft: Draft): void;
}

interface DraftCardProps {
  draft: Draft;
  actions: CardActions;
  /** Null unless several are being selected. */
  isSelected: boolean | null;
  isCurrent: boolean;
}

export function DraftCard({ draft, actions, isSelected, isCurrent }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useNetwork((network) => network.isOnline);
  const isSelecting = isSelected !== null;
  const isPending = draft.state === 'pending';
  const handleDrag = (): void => useReview.setState({ shiftedAt: Date.now() });
  // Deferred, so that a drag which ends over a button is known of by then.
  const steadily = (action: () => void) => (): void =>
    void setTimeout(() => Date.now() - useReview.getState().shiftedAt > SETTLE_MS && action());
  const { username } = draft.original;
  return (
    <Swipeable
      id={draft.id}
      isEnabled={isPending && isOnline && !isSelecting}
      onApprove={() => actions.approve(draft)}
      onReject={() => actions.reject(draft)}
      onDrag={handleDrag}
    >
      <View
        testID="draft-card"
        className={`gap-3 rounded-2xl border-2 bg-surface p-3.5 ${isCurrent || isSelected ? 'border-action' : 'border-surface'}`}
      >
        <Pressable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected ?? undefined}
          accessibilityHint={isSelecting ? undefined : t('review.showsThreadOrPost')}
          onPress={
            isSelecting ? () => actions.toggle(draft) : steadily(() => actions.showContext(draft))
          }
          className="gap-3 active:opacity-70"
        >
          <View className="flex-row items-center gap-2.5">
            {isSelecting && (
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isSelected ? 'action-ink' : 'ink-soft'}
              />
            )}
            <DraftAuthor draft={draft} />
          </View>
          <Txt>{draft.original.text}</Txt>
          <ReplyBox
            text={draft.text}
            source={draft.kind === 'holding' ? t('review.noAnswerFoundHolding') : draft.source}
          />
        </Pressable>
        {isPending ? <Confidence of={draft} /> : <FailureActions draft={draft} />}
        {isPending && !isSelecting && (
          <View
            role="group"
            aria-label={t('review.replyToUsername', { username })}
            className="flex-row flex-wrap gap-2"
          >
            <Button
              isSmall
              look="outlined"
              className="min-w-[90px] flex-1 !px-1"
              icon="close"
              label={t('review.reject')}
              onPress={steadily(() => actions.reject(draft))}
            />
            <Button
              isSmall
              look="outlined"
              className="min-w-[76px] flex-1 !px-1"
              icon="create-outline"
              label={t('review.edit')}
              onPress={steadily(() => router.push(`/draft/${draft.id}`))}
            />
            <Button
              isSmall
              className="min-w-[104px] flex-1 !px-1"
              icon="checkmark"
              label={t('review.approve')}
              onPress={steadily(() => actions.approve(draft))}
            />
          </View>
        )}
      </View>
    </Swipeable>
  );
}
