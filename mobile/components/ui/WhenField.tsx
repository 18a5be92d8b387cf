import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipWrap } from '@/components/ui/Chips';
import { Labelled } from '@/components/ui/Field';
import { TimePicker } from '@/components/ui/TimePicker';

export function tomorrowMorning(): string {
  return set(addDays(new Date(), 1), {
    hours: 9,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

interface WhenFieldProps {
  label: string;
  value: string | null;
  onChange: (at: string) => void;
  /** Offered where there need be no time. */
  onClear?: () => void;
}

/** A date and time on this device's clock: a shortcut sets one, and the picker changes it. */
export function WhenField({ label, value, onChange, onClear }: WhenFieldProps): ReactElement {
  const { t } = useTranslation();
  const choose = (at: Date): void => onChange(at.toISOString());
  return (
    <Labelled label={label}>
      {value !== null && <TimePicker label={label} value={new Date(value)} onChange={choose} />}
      <ChipWrap>
        {onClear && <Chip label={t('common.notYet')} isOn={value === null} onPress={onClear} />}
        <Chip label={t('common.now')} onPress={() => choose(new Date())} />
        <Chip label={t('common.inAnHour')} onPress={() => choose(addHours(new Date(), 1))} />
        <Chip label={t('common.tomorrowAt9')} onPress={() => onChange(tomorrowMorning())} />
      </ChipWrap>
    </Labelled>
  );
}
