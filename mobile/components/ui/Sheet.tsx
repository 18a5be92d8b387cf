import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { useIsWide } from '@/hooks/useIsWide';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Rises from the bottom while it is mounted; on a wide screen it is a dialog in the middle. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        className={`flex-1 items-center bg-black/40 ${isWide ? 'justify-center' : 'justify-end'}`}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <View
          className={`max-h-[85%] w-full max-w-lg bg-surface ${isWide ? 'rounded-3xl' : 'rounded-t-3xl'}`}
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
      </View>
    </Modal>
  );
}
