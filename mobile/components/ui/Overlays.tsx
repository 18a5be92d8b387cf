import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useOverlay } from '@/store/overlay.store';

const NOTICE_MS = 3000;
const ERROR_MS = 6000;

/** The notice and the question that any screen can raise. */
export function Overlays(): ReactElement {
  const { t } = useTranslation();
  const { notice, question } = useOverlay();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer =
      notice &&
      setTimeout(
        () => useOverlay.setState({ notice: null }),
        notice.isError ? ERROR_MS : NOTICE_MS,
      );
    return () => clearTimeout(timer ?? undefined);
  }, [notice]);
  return (
    <>
      {notice && (
        <Animated.View
          entering={FadeInUp}
          style={{
            position: 'absolute',
            top: top + 8,
            left: 16,
            right: 16,
            alignItems: 'center',
            pointerEvents: 'none',
          }}
        >
          <View
            role="alert"
            className={`max-w-lg rounded-2xl px-4 py-3 ${notice.isError ? 'bg-badge' : 'bg-ink'}`}
          >
            <Txt size="strong" tone={notice.isError ? 'on-action' : 'surface'}>
              {notice.text}
            </Txt>
          </View>
        </Animated.View>
      )}
      {question && (
        <Sheet title={question.title} onClose={() => question.answer(false)}>
          {!!question.body && <Txt tone="ink-soft">{question.body}</Txt>}
          <Button
            isLocal
            look={question.isDanger ? 'danger' : 'filled'}
            label={question.action}
            onPress={() => question.answer(true)}
          />
          <Button
            isLocal
            look="plain"
            label={t('common.cancel')}
            onPress={() => question.answer(false)}
          />
        </Sheet>
      )}
    </>
  );
}
