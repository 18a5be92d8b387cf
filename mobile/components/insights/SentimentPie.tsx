import type { Analytics } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Hint, Txt } from '@/components/ui/Txt';
import { useColors } from '@/hooks/useColors';

const RADIUS = 64;

/** The point on the rim that lies this share of the way round from the top. */
function rim(share: number): string {
  return `${RADIUS * (1 + Math.sin(2 * Math.PI * share))} ${RADIUS * (1 - Math.cos(2 * Math.PI * share))}`;
}

export function SentimentPie({ sentiment }: { sentiment: Analytics['sentiment'] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { positive, neutral, negative } = sentiment;
  const total = positive + neutral + negative;
  if (total === 0) return <Hint>{t('insights.noCommentsPeriod')}</Hint>;
  const slices = [
    { label: t('insights.positive'), count: positive, before: 0, fill: colors.good },
    { label: t('insights.neutral'), count: neutral, before: positive, fill: colors['ink-soft'] },
    {
      label: t('insights.negative'),
      count: negative,
      before: positive + neutral,
      fill: colors.danger,
    },
  ];
  return (
    <View className="flex-row flex-wrap items-center gap-5">
      <Svg width={RADIUS * 2} height={RADIUS * 2} aria-hidden>
        {slices
          .filter(({ count }) => count > 0)
          .map(({ label, count, before, fill }) =>
            count === total ? (
              <Circle key={label} cx={RADIUS} cy={RADIUS} r={RADIUS} fill={fill} />
            ) : (
              <Path
                key={label}
                fill={fill}
                stroke={colors.surface}
                strokeWidth={2}
                d={`M${RADIUS} ${RADIUS}L${rim(before / total)}A${RADIUS} ${RADIUS} 0 ${count > total / 2 ? 1 : 0} 1 ${rim((before + count) / total)}Z`}
              />
            ),
          )}
      </Svg>
      <View className="gap-2">
        {slices.map(({ label, count, fill }) => (
          <View key={label} className="flex-row items-center gap-2">
            <View className="h-3 w-3 rounded-full" style={{ backgroundColor: fill }} />
            <Txt size="small">{`${label} ${Math.round((100 * count) / total)}% (${count.toLocaleString()})`}</Txt>
          </View>
        ))}
      </View>
    </View>
  );
}
