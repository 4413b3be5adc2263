import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

const inputPatterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  isDark,
  onChange,
}: DateTimePickerProps): ReactElement {
  const pattern = inputPatterns[mode];
  return (
    <input
      type={mode}
      required
      aria-label={label}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(parse(target.value, pattern, value));
      }}
      style={{
        padding: 14,
        borderRadius: 14,
        border: `1px solid ${accentColor}`,
        font: '16px Poppins-Regular',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
