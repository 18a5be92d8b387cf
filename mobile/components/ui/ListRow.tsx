import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Hint, Txt } from '@/components/ui/Txt';

interface ListRowProps extends PropsWithChildren {
  title: string;
  titleLines?: number;
  detail?: string | null;
  /** Small text at the end of the title's line. */
  aside?: string;
  leading?: ReactNode;
  /** Sits outside the pressable part, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: (() => unknown) | undefined;
}

export function ListRow({
  title,
  titleLines = 1,
  detail,
  aside,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactElement {
  return (
    <View className="mb-2 flex-row items-center gap-2 rounded-2xl bg-surface px-3">
      <Pressable
        role={onPress && 'button'}
        focusable={!!onPress}
        onPress={onPress && (() => onPress())}
        className={`min-h-14 flex-1 flex-row items-center gap-3 py-3 ${onPress ? 'active:opacity-60' : 'cursor-auto'}`}
      >
        {leading}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Txt size="strong" numberOfLines={titleLines} className="flex-1">
              {title}
            </Txt>
            {!!aside && <Hint>{aside}</Hint>}
          </View>
          {!!detail && <Hint numberOfLines={2}>{detail}</Hint>}
          {children}
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
