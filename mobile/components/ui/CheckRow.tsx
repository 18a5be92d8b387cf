import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Hint, Txt } from '@/components/ui/Txt';

interface CheckRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A tick box, for a choice that takes effect with the form's button. */
export function CheckRow({ label, hint, isOn, onChange }: CheckRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <Icon
        name={isOn ? 'checkbox' : 'square-outline'}
        size={26}
        color={isOn ? 'action-ink' : 'ink-soft'}
      />
      <View className="flex-1">
        <Txt size="strong">{label}</Txt>
        <Hint>{hint}</Hint>
      </View>
    </Pressable>
  );
}
