import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { FIELD_BOX } from '@/components/ui/Field';
import type { TimePickerProps } from '@/components/ui/TimePicker';
import { useScheme } from '@/hooks/useColors';

/** The browser's own date and time picker. */
export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  function handleChange(text: string): void {
    const at = parseISO(text);
    if (isValid(at)) onChange(at);
  }
  return (
    <input
      type="datetime-local"
      required
      aria-label={label}
      value={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => handleChange(target.value)}
      className={`${FIELD_BOX} min-h-[50px] border-outline font-regular text-[16px] text-ink`}
      style={{ colorScheme: useScheme() }}
    />
  );
}
