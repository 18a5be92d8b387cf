import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Txt } from '@/components/ui/Txt';
import { useColors } from '@/hooks/useColors';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  isBusy?: boolean;
}

/** A switch that moves only when `isOn` does, so it can wait for the server. */
export function Toggle({ label, isOn, onChange, isBusy }: ToggleProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`h-[31px] w-[51px] rounded-full p-0.5 ${isOn ? 'items-end bg-good' : 'items-start bg-outline'}`}
      >
        <View className="h-[27px] w-[27px] items-center justify-center rounded-full bg-on-action">
          {isBusy && <ActivityIndicator size="small" color={colors.action} aria-hidden />}
        </View>
      </View>
    </Pressable>
  );
}

export function ToggleRow(props: ToggleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Txt size="strong" className="flex-1">
        {props.label}
      </Txt>
      <Toggle {...props} />
    </View>
  );
}
