import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Body, Frame } from '@/components/shell/Screen';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';

interface WelcomeScreenProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

/** The frame of the screens that come before Home. */
export function WelcomeScreen({ title, hint, children }: WelcomeScreenProps): ReactElement {
  return (
    <Frame header={null}>
      <Body>
        <View className="w-full max-w-sm grow justify-center gap-4 self-center py-6">
          <View className="h-16 w-16 items-center justify-center self-center rounded-[20px] bg-action">
            <Icon name="chatbubble-ellipses" size={34} color="on-action" />
          </View>
          <Txt size="title" role="heading" className="text-center">
            {title}
          </Txt>
          {!!hint && (
            <Txt tone="ink-soft" className="mb-2 text-center">
              {hint}
            </Txt>
          )}
          {children}
        </View>
      </Body>
    </Frame>
  );
}
