import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-12">
      <Icon name={icon} size={64} />
      <Txt size="subtitle" className="text-center">
        {title}
      </Txt>
      <Txt tone="ink-soft" className="mb-2 max-w-sm text-center">
        {hint}
      </Txt>
      {children}
    </View>
  );
}
