import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  /** Names the picker for screen readers. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accentColor: string;
  isDark: boolean;
  /** Runs on each change on iOS, and when the dialog is confirmed on Android. */
  onChange: (date: Date) => void;
  /** Runs when the Android dialog is cancelled. */
  onDismiss: () => void;
}

/** An inline calendar or time wheel on iOS. On Android, mounting it opens the system dialog. */
export function DeviceDateTimePicker({
  label,
  isDark,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const iosDisplay = pickerProps.mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}
