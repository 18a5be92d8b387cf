import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useScheme } from '@/hooks/useColors';

export interface TimePickerProps {
  label: string;
  value: Date;
  onChange: (at: Date) => void;
}

/** The system's own date and time picker: inline on iOS, and a dialog for each part on Android. */
export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const scheme = useScheme();
  const shared = { value, onValueChange: (_event: unknown, at: Date) => onChange(at) };
  if (Platform.OS === 'ios')
    return (
      <View className="min-h-11 items-start justify-center">
        <DateTimePicker {...shared} mode="datetime" aria-label={label} themeVariant={scheme} />
      </View>
    );
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {(['date', 'time'] as const).map((mode) => (
        <Button
          key={mode}
          look="outlined"
          isLocal
          className="grow"
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          label={format(value, mode === 'date' ? 'd MMM yyyy' : 'HH:mm')}
          onPress={() => DateTimePickerAndroid.open({ ...shared, mode })}
        />
      ))}
    </View>
  );
}
