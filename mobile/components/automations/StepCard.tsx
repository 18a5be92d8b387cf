import type { FlowStep } from '@reply-agent/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';

/** A step as it is typed: `value` is its text, minutes or tag. */
export interface TypedStep {
  id: string;
  kind: FlowStep['kind'];
  value: string;
}

interface StepCardProps {
  step: TypedStep;
  position: number;
  isLast: boolean;
  error: string | undefined;
  onChange: (value: string) => void;
  onMove: (by: number) => void;
  onDrop: (distance: number) => void;
  onHeight: (height: number) => void;
  onRemove: () => void;
}

/** One step. It can be dragged by its handle, or moved with its arrows. */
export function StepCard({
  step,
  position,
  isLast,
  error,
  onChange,
  onMove,
  onDrop,
  onHeight,
  onRemove,
}: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const drag = Gesture.Pan()
    .withTestId(`drag-${position}`)
    .minDistance(2)
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY }, isReleased) => {
      if (isReleased) scheduleOnRN(onDrop, translationY);
      offset.set(0);
    });
  const lifted = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
    zIndex: offset.get() === 0 ? 0 : 1,
    opacity: offset.get() === 0 ? 1 : 0.9,
  }));
  const label = {
    message: t('automations.stepPositionMessage', { position }),
    wait: t('automations.stepPositionMinutesWait', { position }),
    tag: t('automations.stepPositionTagAdd', { position }),
  }[step.kind];
  return (
    <Animated.View
      style={lifted}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <Card className="pt-1">
        <View className="-mx-3 flex-row">
          <GestureDetector gesture={drag}>
            <View
              testID={`handle-${position}`}
              collapsable={false}
              className="h-11 flex-1 justify-center pl-3"
            >
              <Icon name="reorder-three" size={26} />
            </View>
          </GestureDetector>
          <IconButton
            icon="arrow-up"
            label={t('automations.moveStepPositionUp', { position })}
            isDisabled={position === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('automations.moveStepPositionDown', { position })}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton
            icon="trash-outline"
            label={t('automations.removeStepPosition', { position })}
            onPress={onRemove}
          />
        </View>
        <Field
          label={label}
          value={step.value}
          error={error}
          onChangeText={onChange}
          multiline={step.kind === 'message'}
          inputMode={step.kind === 'wait' ? 'numeric' : 'text'}
        />
      </Card>
    </Animated.View>
  );
}
