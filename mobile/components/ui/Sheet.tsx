import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useIsWide } from '@/hooks/useIsWide';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

const FRAME = { width: '100%', maxWidth: 512, maxHeight: '85%' } as const;
const RISE = {
  animationName: { from: { transform: [{ translateY: 160 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out' as const,
};

/** Rises from the bottom while it is mounted; on a wide screen it is a dialog in the middle. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isStill = useReducedMotion();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={isStill ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        className={`flex-1 items-center bg-black/40 ${isWide ? 'justify-center' : 'justify-end'}`}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <Animated.View style={[FRAME, !isWide && !isStill && RISE]}>
          <View
            className={`shrink bg-surface ${isWide ? 'rounded-3xl' : 'rounded-t-3xl'}`}
            style={{ paddingBottom: bottom }}
          >
            <View className="flex-row items-center pl-4 pr-2 pt-3">
              <Txt size="headline" role="heading" className="flex-1">
                {title}
              </Txt>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView contentContainerClassName="gap-3 p-4 pt-2">{children}</ScrollView>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}
