import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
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

/** The library's Android component resets the open dialog to `value` whenever its parent renders. */
function AndroidDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      onValueChange: (_, date) => onChange(date),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function InlinePicker({
  label,
  isDark,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** An inline calendar or time wheel on iOS. On Android, mounting it opens the system dialog. */
export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidDialog : InlinePicker;
