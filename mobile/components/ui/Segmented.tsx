import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Labelled } from '@/components/ui/Field';
import { Txt } from '@/components/ui/Txt';

interface SegmentedProps<T extends string> {
  label: string;
  options: Partial<Record<T, string>>;
  value: T;
  onChange: (value: T) => unknown;
}

/** A choice of one among a few. */
export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-incoming">
      {(Object.keys(options) as T[]).map((key) => (
        <Pressable
          key={key}
          role="radio"
          aria-checked={key === value}
          aria-label={options[key]}
          onPress={() => onChange(key)}
          className="min-h-11 flex-auto p-[3px] active:opacity-60"
        >
          <View
            className={`grow items-center justify-center rounded-[9px] px-1.5 ${key === value ? 'bg-surface' : ''}`}
          >
            <Txt size="label" tone={key === value ? 'ink' : 'ink-soft'} className="text-center">
              {options[key]}
            </Txt>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

/** The same, under its label in a form. */
export function ChoiceField<T extends string>({
  hint,
  ...props
}: SegmentedProps<T> & { hint?: string }): ReactElement {
  return (
    <Labelled label={props.label} hint={hint}>
      <Segmented {...props} />
    </Labelled>
  );
}
