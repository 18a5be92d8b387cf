import { describeReason, type Draft } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import type { ColorName } from '@/hooks/useColors';
import { useNow } from '@/hooks/useNow';
import { i18n } from '@/lib/i18n';
import { reviewService } from '@/services/review.service';
import { timeUntil } from '@/utils/time';

/** Where a decided draft has got to, in words. */
function progressOf({ state, send, reason }: Draft, now: number): string {
  if (state === 'posted') return i18n.t('common.posted');
  if (state === 'failed')
    return i18n.t('review.failedReason', { reason: reason ? describeReason(reason) : '' });
  if (state === 'rejected')
    return reason && reason.code !== 'rejected_by_owner'
      ? describeReason(reason)
      : i18n.t('review.rejected');
  if (send?.reason) return describeReason(send.reason);
  return send?.state === 'waiting' && Date.parse(send.dueAt) > now
    ? i18n.t('review.postsInSpan', { span: timeUntil(send.dueAt, now) })
    : i18n.t('common.sending');
}

/** A decided draft on its way: the countdown, Send now and Undo, then "Posted". */
export function DraftProgress({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(500);
  const undo = useAction(reviewService.undo);
  const sendNow = useAction(reviewService.sendNow);
  const isWaiting = draft.send?.state === 'waiting';
  const canUndo =
    isWaiting || draft.send?.state === 'stopped' || draft.reason?.code === 'rejected_by_owner';
  const [icon, color]: [IconName, ColorName] =
    draft.state === 'posted'
      ? ['checkmark-circle', 'good']
      : draft.state === 'failed'
        ? ['alert-circle', 'danger']
        : [draft.state === 'rejected' ? 'close-circle-outline' : 'time-outline', 'ink-soft'];
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <Txt size="label">{progressOf(draft, now)}</Txt>
        <Txt size="tiny" tone="ink-soft" numberOfLines={1}>
          {draft.original.username}
        </Txt>
      </View>
      {isWaiting && (
        <Button
          look="plain"
          isSmall
          label={t('review.sendNow')}
          isBusy={sendNow.isBusy}
          onPress={() => sendNow.run(draft)}
        />
      )}
      {canUndo && (
        <Button
          look="outlined"
          isSmall
          label={t('review.undo')}
          isBusy={undo.isBusy}
          onPress={() => undo.run(draft)}
        />
      )}
    </View>
  );
}
