import type { Dashboard, PeriodCounts } from '@reply-agent/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Hint, Txt } from '@/components/ui/Txt';

interface FigureProps {
  label: string;
  icon: IconName;
  value: number;
  note: string;
  path: string;
}

function Figure({ label, icon, value, note, path }: FigureProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}, ${note}`}
      onPress={() => router.navigate(path)}
      className="grow basis-[40%] gap-0.5 rounded-2xl bg-surface px-4 py-3 active:opacity-60"
    >
      <View className="flex-row items-center justify-between gap-1">
        <Hint className="shrink">{label}</Hint>
        <Icon name={icon} size={18} />
      </View>
      <Txt size="figure">{value.toLocaleString()}</Txt>
      <Hint>{note}</Hint>
    </Pressable>
  );
}

/** Today's counts, with the week's beneath. */
export function Figures({
  dashboard: { today, week, peopleAtLimit },
}: {
  dashboard: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const period = (key: keyof PeriodCounts): Pick<FigureProps, 'value' | 'note'> => ({
    value: today[key],
    note: t('home.nIn7Days', { n: week[key].toLocaleString() }),
  });
  return (
    <View className="flex-row flex-wrap gap-3">
      <Figure
        label={t('home.commentsToday')}
        icon="chatbubble-outline"
        path="/activity"
        {...period('comments')}
      />
      <Figure
        label={t('home.autoReplies')}
        icon="sparkles-outline"
        path="/analytics"
        {...period('autoReplies')}
      />
      <Figure
        label={t('home.dmsSent')}
        icon="paper-plane-outline"
        path="/inbox"
        {...period('dmsSent')}
      />
      <Figure
        label={t('home.atDmLimit')}
        icon="hand-left-outline"
        path="/inbox?filter=at_limit"
        value={peopleAtLimit}
        note={t('home.peopleRightNow', { count: peopleAtLimit })}
      />
    </View>
  );
}
