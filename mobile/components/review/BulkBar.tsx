import {
  describeReason,
  type BulkResult,
  type Draft,
  type DraftCounts,
} from '@reply-agent/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import type { QueueFilter } from '@/hooks/useQueue';
import { reviewService } from '@/services/review.service';
import { ask } from '@/store/overlay.store';

interface BulkBarProps {
  chosen: Draft[];
  filter: QueueFilter;
  counts: DraftCounts | undefined;
  onSelectAll: () => void;
  onDone: () => void;
}

function countMatching({ sourceType, heldReason }: QueueFilter, counts: DraftCounts): number {
  if (heldReason) return counts.reasons.find(({ code }) => code === heldReason)?.count ?? 0;
  return sourceType ? counts[sourceType === 'dm' ? 'dms' : 'comments'] : counts.pending;
}

/** Decides the selected drafts. If any is left undecided, a sheet gives each one's result. */
export function BulkBar({
  chosen,
  filter,
  counts,
  onSelectAll,
  onDone,
}: BulkBarProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useAccount();
  const [results, setResults] = useState<BulkResult['items'] | null>(null);
  const decideChosen = useAction(async (action: 'approve' | 'reject') => {
    const items = await reviewService.decideMany(id, action, chosen);
    if (items.some(({ refusal }) => refusal))
      setResults(items.sort((a, b) => Number(!a.refusal) - Number(!b.refusal)));
    else onDone();
  });
  const rejectAll = useAction(async () => {
    if (!counts?.newestAt) return;
    const title = t('review.rejectAllNDrafts', { count: countMatching(filter, counts) });
    if (
      !(await ask({
        title,
        body: t('review.everyDraftMatchesFilter'),
        action: t('review.rejectThem'),
        isDanger: true,
      }))
    )
      return;
    await reviewService.rejectMatching(id, filter, counts.newestAt);
    onDone();
  });
  const isIdle = chosen.length === 0 || decideChosen.isBusy;
  return (
    <View className="gap-1 border-t border-rule bg-surface px-4 pb-3">
      <View className="-mx-2.5 flex-row justify-between">
        <Button look="plain" isSmall isLocal label={t('review.selectAll')} onPress={onSelectAll} />
        <Button
          look="plain"
          isSmall
          label={t('review.rejectAllMatching')}
          isBusy={rejectAll.isBusy}
          onPress={rejectAll.run}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          look="outlined"
          className="flex-1"
          icon="close"
          label={t('review.rejectN', { n: chosen.length })}
          isDisabled={isIdle}
          onPress={() => decideChosen.run('reject')}
        />
        <Button
          className="flex-1"
          icon="checkmark"
          label={t('review.approveN', { n: chosen.length })}
          isDisabled={isIdle}
          onPress={() => decideChosen.run('approve')}
        />
      </View>
      {results && (
        <Sheet title={t('review.someWereLeftOut')} onClose={onDone}>
          {results.map(({ id: key, draft, refusal }) => (
            <View key={key}>
              <Txt numberOfLines={1}>
                {draft && `${draft.original.username}: ${draft.original.text}`}
              </Txt>
              <Txt size="label" tone={refusal ? 'caution-ink' : 'good-ink'}>
                {refusal
                  ? describeReason(refusal)
                  : draft?.state === 'rejected'
                    ? t('review.rejected')
                    : t('review.approved')}
              </Txt>
            </View>
          ))}
        </Sheet>
      )}
    </View>
  );
}
