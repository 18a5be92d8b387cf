import { describeReason, type DraftCounts, type ReasonCode } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chips';
import type { QueueFilter } from '@/hooks/useQueue';
import { i18n } from '@/lib/i18n';

interface QueueFiltersProps {
  filter: QueueFilter;
  counts: DraftCounts | undefined;
  onChange: (filter: QueueFilter) => void;
}

/** A guardrail's wording names one guardrail, and the filter covers them all. */
function labelOf(code: ReasonCode): string {
  return code === 'guardrail' ? i18n.t('review.guardrail') : describeReason({ code });
}

/** The queue's filters, each with its count. */
export function QueueFilters({ filter, counts, onChange }: QueueFiltersProps): ReactElement {
  const { t } = useTranslation();
  const options: [label: string, count: number | undefined, filter: QueueFilter][] = [
    [t('common.all'), counts?.pending, { state: 'pending' }],
    [t('common.dms'), counts?.dms, { state: 'pending', sourceType: 'dm' }],
    [t('common.comments'), counts?.comments, { state: 'pending', sourceType: 'comment' }],
    ...(counts?.reasons ?? []).map(({ code, count }): [string, number, QueueFilter] => [
      labelOf(code),
      count,
      { state: 'pending', heldReason: code },
    ]),
  ];
  // Failures come right after All, where a narrow screen still shows them.
  options.splice(counts?.failed ? 1 : 3, 0, [
    t('common.failed'),
    counts?.failed,
    { state: 'failed' },
  ]);
  return (
    <ChipRow>
      {options.map(([label, count, option]) => (
        <Chip
          key={label}
          label={`${label} ${count ?? ''}`.trim()}
          isOn={JSON.stringify(option) === JSON.stringify(filter)}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
