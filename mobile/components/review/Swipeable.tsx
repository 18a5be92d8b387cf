import * as Haptics from 'expo-haptics';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';

const START_PX = 16;
const COMMIT_PX = 110;

interface SwipeableProps extends PropsWithChildren {
  id: string;
  isEnabled: boolean;
  onApprove: () => void;
  onReject: () => void;
  /** Called as a drag starts and ends: the release must not also press a button in the card. */
  onDrag: () => void;
}

function tick(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

/** Right approves and left rejects. A tick marks the point past which letting go decides. */
export function Swipeable({
  id,
  isEnabled,
  onApprove,
  onReject,
  onDrag,
  children,
}: SwipeableProps): ReactElement {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .enabled(isEnabled)
    .activeOffsetX([-START_PX, START_PX])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      if (Math.abs(translationX) >= COMMIT_PX !== Math.abs(offset.get()) >= COMMIT_PX)
        scheduleOnRN(tick);
      offset.set(translationX);
    })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && Math.abs(translationX) >= COMMIT_PX)
        scheduleOnRN(translationX > 0 ? onApprove : onReject);
      scheduleOnRN(onDrag);
      offset.set(withTiming(0, { duration: 160 }));
    });
  const card = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const approving = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, offset.get() / COMMIT_PX)),
  }));
  const rejecting = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, -offset.get() / COMMIT_PX)),
  }));
  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, approving]}>
        <View className="flex-1 items-start justify-center rounded-2xl bg-action px-8">
          <Icon name="checkmark" size={36} color="on-action" />
        </View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, rejecting]}>
        <View className="flex-1 items-end justify-center rounded-2xl bg-badge px-8">
          <Icon name="close" size={36} color="on-action" />
        </View>
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={card}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
