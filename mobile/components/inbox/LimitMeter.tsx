import type { DmMeter } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hint, Txt } from '@/components/ui/Txt';
import { clockTime } from '@/utils/time';

/** How much of the per-person DM limit this person has had. */
export function LimitMeter({ meter }: { meter: DmMeter }): ReactElement {
  const { t } = useTranslation();
  const { used, limit, nextSlotAt } = meter;
  return (
    <View className="border-b border-rule">
      <View className="w-full max-w-page gap-2 self-center px-4 py-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Txt size="label">{t('inbox.usedLimitAutomaticDms', meter)}</Txt>
          <Hint>
            {nextSlotAt
              ? t('inbox.nextSlotAtTime', { time: clockTime(nextSlotAt) })
              : t('inbox.last24Hours')}
          </Hint>
        </View>
        <View className={`flex-row ${limit > 12 ? 'gap-px' : 'gap-1'}`}>
          {Array.from({ length: limit }, (_, slot) => (
            <View
              key={slot}
              className={`h-1.5 flex-1 rounded-full ${slot >= used ? 'bg-outline' : nextSlotAt ? 'bg-caution' : 'bg-action'}`}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
