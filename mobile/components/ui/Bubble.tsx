import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';

interface BubbleProps {
  isOurs: boolean;
  text: string;
  caption: string;
  /** Ours, but not delivered. */
  isUnsent?: boolean;
  icon?: IconName | undefined;
}

/** One message of a thread, with a line beneath it. */
export function Bubble({ isOurs, text, caption, isUnsent, icon }: BubbleProps): ReactElement {
  const isFilled = isOurs && !isUnsent;
  const fill = isOurs
    ? `rounded-br-md ${isUnsent ? 'bg-action-tint' : 'bg-action'}`
    : 'rounded-bl-md bg-incoming';
  return (
    <View
      className={`max-w-[80%] gap-1 ${isOurs ? 'items-end self-end' : 'items-start self-start'}`}
    >
      <View className={`max-w-full rounded-2xl px-3.5 py-2.5 ${fill}`}>
        <Txt selectable tone={isFilled ? 'on-action' : 'ink'}>
          {text}
        </Txt>
      </View>
      <View className="max-w-full flex-row items-center gap-1">
        {icon && <Icon name={icon} size={11} />}
        <Txt size="tiny" tone="ink-soft" className="shrink">
          {caption}
        </Txt>
      </View>
    </View>
  );
}
