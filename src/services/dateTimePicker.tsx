import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

/** Renders inline on iOS, and as a system dialog on Android. */
export function NativeDateTimePicker({
  label,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
