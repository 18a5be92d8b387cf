import type { ReactElement, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Hint, Txt } from '@/components/ui/Txt';
import { useColors } from '@/hooks/useColors';

/** A bare text input in the app's type. */
export function Input({ className = '', ...props }: TextInputProps): ReactElement {
  // 16 px, or Safari zooms in on focus.
  return (
    <TextInput
      placeholderTextColor={useColors()['ink-soft']}
      className={`font-regular text-[16px] text-ink web:outline-action ${className}`}
      {...props}
    />
  );
}

interface LabelledProps {
  label: string;
  error?: string | undefined;
  hint?: string | undefined;
  children: ReactNode;
}

/** A label above a control, and its error or hint beneath. */
export function Labelled({ label, error, hint, children }: LabelledProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Txt size="label" tone="ink-soft">
        {label}
      </Txt>
      {children}
      {error ? (
        <Hint role="alert" tone="danger-ink">
          {error}
        </Hint>
      ) : (
        !!hint && <Hint>{hint}</Hint>
      )}
    </View>
  );
}

export const FIELD_BOX = 'rounded-xl border bg-surface px-3.5 py-3';

export function Field({
  label,
  error,
  hint,
  ...props
}: Omit<LabelledProps, 'children'> & TextInputProps): ReactElement {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Input
        aria-label={label}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        className={`${FIELD_BOX} ${error ? 'border-danger' : 'border-outline'} ${props.multiline ? 'min-h-32' : 'min-h-[50px]'}`}
      />
    </Labelled>
  );
}
