import { addDays, addHours, format, isValid, parse, set } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';

const PATTERN = 'yyyy-MM-dd HH:mm';

export function toWhenText(at: string | Date | null): string {
  return at ? format(at, PATTERN) : '';
}

/** The typed time as ISO text, or as it was typed if it is not a time, which the schema then refuses. */
export function fromWhenText(text: string): string {
  const at = parse(text.trim(), PATTERN, new Date());
  return isValid(at) ? at.toISOString() : text;
}

interface WhenFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** A date and time on this device's clock. */
export function WhenField({ error, ...props }: WhenFieldProps): ReactElement {
  const { t } = useTranslation();
  const choose = (at: Date): void => props.onChangeText(toWhenText(at));
  return (
    <View>
      <Field
        {...props}
        keyboardType="numbers-and-punctuation"
        placeholder={t('common.yyyyMmDdHh')}
        error={error && t('common.writeTimeSuchAs', { example: toWhenText(new Date()) })}
      />
      <ChipRow>
        <Chip label={t('common.now')} onPress={() => choose(new Date())} />
        <Chip label={t('common.inAnHour')} onPress={() => choose(addHours(new Date(), 1))} />
        <Chip
          label={t('common.tomorrowAt9')}
          onPress={() => choose(set(addDays(new Date(), 1), { hours: 9, minutes: 0 }))}
        />
      </ChipRow>
    </View>
  );
}
