import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useIsWide } from '@/hooks/useIsWide';

interface ChipProps {
  label: string;
  isOn?: boolean;
  icon?: IconName;
  ariaLabel?: string;
  onPress: () => unknown;
}

export function Chip({ label, isOn, icon, ariaLabel, onPress }: ChipProps): ReactElement {
  const tone = isOn ? 'on-action' : 'ink-soft';
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      aria-label={ariaLabel ?? label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`flex-row items-center justify-center gap-1 rounded-full px-3 py-1.5 ${isOn ? 'bg-action' : 'bg-incoming'}`}
      >
        <Txt size="chip" tone={tone} className="shrink">
          {label}
        </Txt>
        {icon && <Icon name={icon} size={14} color={tone} />}
      </View>
    </Pressable>
  );
}

/** Chips on as many lines as they need. */
export function ChipWrap({ children }: PropsWithChildren): ReactElement {
  return <View className="shrink flex-row flex-wrap gap-x-2">{children}</View>;
}

/** Chips in one row that scrolls sideways. A mouse cannot, so on a wide screen they wrap. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  if (useIsWide()) return <ChipWrap>{children}</ChipWrap>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink grow-0"
      contentContainerClassName="items-center gap-1.5"
    >
      {children}
    </ScrollView>
  );
}

interface PillProps {
  label: string;
  icon?: IconName;
  isAccent?: boolean;
}

/** A fact that is only shown. */
export function Pill({ label, icon, isAccent }: PillProps): ReactElement {
  const tone = isAccent ? 'action-ink' : 'ink-soft';
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${isAccent ? 'bg-action-tint' : 'bg-canvas'}`}
    >
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Txt size="label" tone={tone}>
        {label}
      </Txt>
    </View>
  );
}
