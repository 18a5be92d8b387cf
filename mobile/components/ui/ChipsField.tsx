import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipWrap } from '@/components/ui/Chips';
import { FIELD_BOX, Input, Labelled } from '@/components/ui/Field';

interface ChipsFieldProps {
  label: string;
  values: string[];
  onChange: (values: string[]) => void;
  maxLength: number;
  error?: string | undefined;
  hint?: string;
}

/** A list of short texts. What is typed is added on Enter, on Add, and on leaving the field. */
export function ChipsField({
  label,
  values,
  onChange,
  maxLength,
  error,
  hint,
}: ChipsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  function handleAdd(): void {
    if (text.trim()) onChange([...new Set([...values, text.trim()])]);
    setText('');
  }
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View className="flex-row items-center gap-2">
        <Input
          aria-label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleAdd}
          onBlur={handleAdd}
          submitBehavior="submit"
          maxLength={maxLength}
          autoCapitalize="none"
          className={`${FIELD_BOX} min-h-[50px] min-w-0 flex-1 border-outline`}
        />
        <Button look="outlined" isLocal label={t('common.add')} onPress={handleAdd} />
      </View>
      <ChipWrap>
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            icon="close"
            ariaLabel={t('common.removeValue', { value })}
            onPress={() => onChange(values.filter((each) => each !== value))}
          />
        ))}
      </ChipWrap>
    </Labelled>
  );
}
