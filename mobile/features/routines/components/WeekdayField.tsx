import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Selectable, SingleChoiceChips, Text } from '@/components/ui';

import { EVERY_DAY, subtractWeekdays, WEEKDAY_NAMES } from '../rules/weekdays';

const presets = [
  { label: 'Daily', weekdays: EVERY_DAY },
  { label: '3× a week', weekdays: [1, 3, 5] },
  { label: '2× a week', weekdays: [2, 6] },
].map((preset) => ({ ...preset, value: preset.weekdays.length }));

interface WeekdayFieldProps {
  /** Names the group for screen readers; not drawn. */
  label: string;
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ label, value, onChange }: WeekdayFieldProps): ReactElement {
  // Seven 44-point targets do not fit in one row of a narrow screen.
  const dayWidthClassName = useIsNarrowScreen() ? 'w-1/4' : 'flex-1';
  return (
    <View role="group" aria-label={label}>
      <SingleChoiceChips
        label="Frequency"
        options={presets}
        value={value.length}
        onChange={(dayCount) =>
          onChange(presets.find((preset) => preset.value === dayCount)?.weekdays ?? value)
        }
      />
      <View className="-mx-1 flex-row flex-wrap">
        {WEEKDAY_NAMES.map((name, day) => {
          const isSelected = value.includes(day);
          return (
            <Selectable
              key={name}
              role="checkbox"
              aria-label={name}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? subtractWeekdays(value, [day]) : [...value, day].sort())
              }
              className={`min-h-11 justify-center p-1 ${dayWidthClassName}`}
            >
              <View
                className={`min-h-10 items-center justify-center rounded-xl ${isSelected ? 'bg-primary' : 'border border-dashed border-text-subtle'}`}
              >
                <Text variant="strong" color={isSelected ? 'onPrimary' : 'textMuted'}>
                  {name.slice(0, 2)}
                </Text>
              </View>
            </Selectable>
          );
        })}
      </View>
    </View>
  );
}
