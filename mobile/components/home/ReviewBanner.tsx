import type { Dashboard } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Hint, Txt } from '@/components/ui/Txt';
import { useNow } from '@/hooks/useNow';
import { timeUntil } from '@/utils/time';

/** The way into the queue. */
export function ReviewBanner({
  dashboard: { pendingReviews, firstExpiresAt, failedDrafts, today, week },
}: {
  dashboard: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const tone = pendingReviews > 0 ? 'on-action' : 'ink';
  const aside = [
    firstExpiresAt && t('home.firstExpiresInSpan', { span: timeUntil(firstExpiresAt, now) }),
    failedDrafts > 0 && t('home.nFailed', { n: failedDrafts }),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/review')}
      className={`rounded-2xl p-4 active:opacity-80 ${pendingReviews > 0 ? 'bg-action' : 'bg-surface'}`}
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Txt size="figure" tone={tone} testID="pending-count">
            {pendingReviews}
          </Txt>
          <Txt size="strong" tone={tone}>
            {t('home.repliesToReview', { count: pendingReviews })}
          </Txt>
        </View>
        <Txt size="label" tone={tone} className="shrink text-right">
          {aside}
        </Txt>
        <Icon name="chevron-forward" size={18} color={tone} />
      </View>
      <Hint tone={tone}>
        {t('home.todayHeldTodayWeek', { today: today.held, week: week.held })}
      </Hint>
    </Pressable>
  );
}
