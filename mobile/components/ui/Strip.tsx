import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';

const STRIPS = {
  caution: ['bg-caution-tint', 'caution-ink'],
  danger: ['bg-danger-tint', 'danger-ink'],
} as const;

interface StripProps extends PropsWithChildren {
  tone: keyof typeof STRIPS;
  text: string;
  icon?: IconName;
}

/** A line across the screen about a state that lasts. */
export function Strip({
  tone,
  text,
  icon = 'alert-circle-outline',
  children,
}: StripProps): ReactElement {
  const [box, ink] = STRIPS[tone];
  return (
    <View role="status" className={`flex-row items-center gap-2 px-4 ${box}`}>
      <Icon name={icon} size={16} color={ink} />
      <Txt size="label" tone={ink} className="flex-1 py-2">
        {text}
      </Txt>
      {children}
    </View>
  );
}
