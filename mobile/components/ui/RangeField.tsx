import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Hint, Txt } from '@/components/ui/Txt';
import { useColors } from '@/hooks/useColors';
import { useNetwork } from '@/store/network.store';

const SAVE_AFTER_MS = 400;

interface RangeFieldProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  format: (value: number) => string;
  /** Says what a value would mean, while it is being chosen. */
  explain: (value: number) => string;
  onSave: (value: number) => Promise<unknown>;
}

/** A number chosen by slider or buttons. It is saved once let go, and then shows the server's value again. */
export function RangeField({
  label,
  value,
  range,
  step = 1,
  format,
  explain,
  onSave,
}: RangeFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useNetwork((network) => network.isOnline);
  const [chosen, setChosen] = useState<number | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const shown = chosen ?? value;
  function choose(next: number): void {
    const within = Math.min(range.max, Math.max(range.min, next));
    setChosen(within);
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => void onSave(within).then(() => setChosen((now) => (now === within ? null : now))),
      SAVE_AFTER_MS,
    );
  }
  return (
    <View>
      <View className="flex-row justify-between gap-2">
        <Txt size="strong" className="shrink">
          {label}
        </Txt>
        <Txt size="strong" tone="action-ink">
          {format(shown)}
        </Txt>
      </View>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon="remove-circle-outline"
          color="action-ink"
          label={t('common.lowerLabel', { label })}
          isDisabled={!isOnline || shown <= range.min}
          onPress={() => choose(shown - step)}
        />
        <Slider
          aria-label={label}
          aria-valuenow={shown}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          style={{ flex: 1, height: 44 }}
          disabled={!isOnline}
          value={shown}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          onValueChange={(next) => next !== shown && setChosen(next)}
          onSlidingComplete={choose}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.action}
        />
        <IconButton
          icon="add-circle-outline"
          color="action-ink"
          label={t('common.raiseLabel', { label })}
          isDisabled={!isOnline || shown >= range.max}
          onPress={() => choose(shown + step)}
        />
      </View>
      <Hint>{explain(shown)}</Hint>
    </View>
  );
}
