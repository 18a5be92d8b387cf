import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt, type Tone } from '@/components/ui/Txt';
import { useColors, type ColorName } from '@/hooks/useColors';
import { useNetwork } from '@/store/network.store';

const LOOKS = {
  filled: ['bg-action', 'on-action'],
  outlined: ['border border-outline bg-surface', 'ink'],
  plain: ['', 'action-ink'],
  danger: ['border border-outline bg-surface', 'danger-ink'],
} as const satisfies Record<string, [string, Tone]>;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  isSmall?: boolean;
  /** It needs no server, so it stays enabled offline. */
  isLocal?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  isBusy,
  isDisabled,
  isSmall,
  isLocal,
  className = '',
}: ButtonProps): ReactElement {
  const isOnline = useNetwork((network) => network.isOnline);
  const colors = useColors();
  const [box, tone] = LOOKS[look];
  const isOff = isDisabled || (!isOnline && !isLocal);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isOff || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-1 rounded-xl active:opacity-60 ${isSmall ? 'min-h-11 min-w-11 px-2.5' : 'min-h-[50px] px-4'} ${box} ${isOff ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={17} color={tone} />
      )}
      <Txt size="strong" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  isDisabled,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isDisabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
