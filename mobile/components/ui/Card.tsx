import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';

interface CardProps extends PropsWithChildren {
  title?: string;
  className?: string;
}

export function Card({ title, className = 'gap-3', children }: CardProps): ReactElement {
  return (
    <View className={`rounded-2xl bg-surface p-4 ${className}`}>
      {!!title && (
        <Txt size="subtitle" role="heading" aria-level={2}>
          {title}
        </Txt>
      )}
      {children}
    </View>
  );
}

interface LinkRowProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  isDanger?: boolean;
}

/** A row of a settings-style group. */
export function LinkRow({ icon, label, onPress, isDanger }: LinkRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-[50px] flex-row items-center gap-3 active:opacity-60"
    >
      <Icon name={icon} color={isDanger ? 'danger-ink' : 'ink-soft'} />
      <Txt tone={isDanger ? 'danger-ink' : 'ink'} className="flex-1">
        {label}
      </Txt>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="rounded-2xl bg-surface px-4">
      {Children.toArray(children).map((child, index) => (
        <View key={index} className={index > 0 ? 'border-t border-rule' : ''}>
          {child}
        </View>
      ))}
    </View>
  );
}
