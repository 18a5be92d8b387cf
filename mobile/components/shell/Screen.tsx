import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DemoLabel } from '@/components/shell/DemoLabel';
import { IconButton } from '@/components/ui/Button';
import { Strip } from '@/components/ui/Strip';
import { Txt } from '@/components/ui/Txt';
import { useNetwork } from '@/store/network.store';
import { goBack } from '@/utils/navigation';

interface FrameProps extends PropsWithChildren {
  header: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Strips beneath the header. */
  status?: ReactNode;
  hasTabBar?: boolean;
}

const COLUMN = 'w-full max-w-page self-center';

/** Every screen's frame: safe areas, the demo label, the header, the offline note, and room for the keyboard. */
export function Frame({ header, footer, status, hasTabBar, children }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isOnline = useNetwork((network) => network.isOnline);
  // Screens that are stacked or tabbed behind this one stay mounted.
  const isHidden = !useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isHidden}
      style={{ flex: 1, display: isHidden && Platform.OS === 'web' ? 'none' : 'flex' }}
    >
      <View className="flex-1 bg-canvas" style={{ paddingBottom: hasTabBar ? 0 : bottom }}>
        <View className="border-b border-rule bg-surface" style={{ paddingTop: top }}>
          <DemoLabel />
          <View className={COLUMN}>{header}</View>
        </View>
        {!isOnline && (
          <Strip tone="caution" icon="cloud-offline-outline" text={t('common.offlineYouCanRead')} />
        )}
        {status}
        <View role="main" className={`flex-1 ${COLUMN}`}>
          {children}
        </View>
        {!!footer && (
          <View className="border-t border-rule bg-surface">
            <View className={`gap-2 px-4 py-3 ${COLUMN}`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling column of a screen that is not a list. */
export function Body({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 p-4"
    >
      {children}
    </ScrollView>
  );
}

interface DetailScreenProps extends Pick<FrameProps, 'children' | 'footer' | 'status'> {
  title: string;
  /** Takes the title's place. */
  heading?: ReactNode;
  actions?: ReactNode;
}

export function DetailScreen({
  title,
  heading,
  actions,
  ...props
}: DetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-3">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      {heading ?? (
        <Txt size="subtitle" role="heading" numberOfLines={1} className="flex-1">
          {title}
        </Txt>
      )}
      {actions}
    </View>
  );
  return <Frame header={header} {...props} />;
}
