import type { Analytics } from '@reply-agent/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';

const HEIGHT = 180;
const PAD = { left: 38, right: 22, top: 10, bottom: 26 };

/** The share of each day's comments and DMs that got an automatic reply. Days with none have no point. */
export function RateChart({ days }: { days: Analytics['days'] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(300);
  const x = (index: number): number =>
    PAD.left + (index * (width - PAD.left - PAD.right)) / Math.max(1, days.length - 1);
  const y = (percent: number): number =>
    PAD.top + ((100 - percent) * (HEIGHT - PAD.top - PAD.bottom)) / 100;
  const dayName = (date: string): string => format(parseISO(date), 'd MMM');
  const points = days.flatMap(({ date, received, autoReplied }, index) =>
    received > 0 ? { date, index, percent: Math.round((100 * autoReplied) / received) } : [],
  );
  const label = { fontSize: 11, fontFamily: 'Inter_500Medium', fill: colors['ink-soft'] };
  const labelEvery = Math.ceil(days.length / 4);
  return (
    <View
      role="img"
      aria-label={points.map(({ date, percent }) => `${dayName(date)}: ${percent}%`).join(', ')}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <Svg width={width} height={HEIGHT}>
        {[0, 50, 100].map((percent) => (
          <G key={percent}>
            <Line
              x1={PAD.left}
              x2={width - PAD.right}
              y1={y(percent)}
              y2={y(percent)}
              stroke={colors.rule}
            />
            <SvgText
              {...label}
              x={PAD.left - 6}
              y={y(percent) + 4}
              textAnchor="end"
            >{`${percent}%`}</SvgText>
          </G>
        ))}
        {days.map(
          ({ date }, index) =>
            (days.length - 1 - index) % labelEvery === 0 && (
              <SvgText key={date} {...label} x={x(index)} y={HEIGHT - 6} textAnchor="middle">
                {dayName(date)}
              </SvgText>
            ),
        )}
        <Polyline
          points={points.map(({ index, percent }) => `${x(index)},${y(percent)}`).join(' ')}
          fill="none"
          stroke={colors['action-ink']}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map(({ index, percent }) => (
          <Circle key={index} cx={x(index)} cy={y(percent)} r={3} fill={colors['action-ink']} />
        ))}
      </Svg>
    </View>
  );
}
