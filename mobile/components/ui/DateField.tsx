import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatCalendarDate, parseCalendarDate, toCalendarDate } from '@/lib/dates';
import { useServices } from '@/services';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field, PickerButton, type FieldProps } from './Field';
import { useTheme } from './ThemeProvider';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  valueText: string | undefined;
  placeholder?: string;
  getInitialDate: () => Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
}

function DateTimeField({
  mode,
  valueText,
  placeholder = `Choose a ${mode}`,
  getInitialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(getInitialDate);

  function openPicker(): void {
    setDraftDate(getInitialDate());
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function confirmDate(date: Date): void {
    closePicker();
    onConfirm(date);
  }

  // Android's picker is a dialog with its own buttons. Elsewhere it is inline, in a sheet.
  const isDialog = Platform.OS === 'android';
  const picker = (
    <DateTimePicker
      label={fieldProps.label}
      mode={mode}
      value={draftDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={colors.primary}
      isDark={isDark}
      onChange={isDialog ? confirmDate : setDraftDate}
      onDismiss={closePicker}
    />
  );

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={valueText}
        placeholder={placeholder}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hasError={Boolean(fieldProps.error)}
        onPress={openPicker}
      />
      {isDialog ? (
        isOpen && picker
      ) : (
        <BottomSheet
          title={fieldProps.label}
          isVisible={isOpen}
          isScrollable={false}
          onClose={closePicker}
          footer={<Button label="Done" onPress={() => confirmDate(draftDate)} />}
        >
          {picker}
        </BottomSheet>
      )}
    </Field>
  );
}

interface TimeFieldProps extends FieldProps {
  value: string | null;
  onChange: (value: string) => void;
  placeholder?: string;
}

export interface DateFieldProps extends TimeFieldProps {
  minimumDate?: string;
  maximumDate?: string;
}

/** Every date is a `YYYY-MM-DD` calendar date. */
export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  return (
    <DateTimeField
      mode="date"
      valueText={value ? formatCalendarDate(value) : undefined}
      getInitialDate={() => (value ? parseCalendarDate(value) : new Date())}
      minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
      maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
      onConfirm={(date) => onChange(toCalendarDate(date))}
      {...fieldProps}
    />
  );
}

/** Parses `time` on a fixed day that has no daylight saving transition. */
function parseTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00`);
}

/** `value` is a 24-hour `HH:mm` time. */
export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  return (
    <DateTimeField
      mode="time"
      valueText={value ? format(parseTime(value), 'h:mm a') : undefined}
      getInitialDate={() => parseTime(value || '08:00')}
      onConfirm={(date) => onChange(format(date, 'HH:mm'))}
      {...fieldProps}
    />
  );
}
