import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { clampValue, parseDecimal, roundToDecimals } from '@/lib/numbers';
import { useServices } from '@/services';

import { IconButton } from './Button';
import { FieldError } from './Field';
import { Text } from './Text';

interface NumberStepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** A short suffix, such as "min". */
  unit?: string;
}

/** A labeled row whose value is stepped or typed. `onChange` only receives values in `min..max`. */
export function NumberStepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit = '',
}: NumberStepperProps): ReactElement {
  const { haptics } = useServices();
  const [typedText, setTypedText] = useState<string | null>(null);

  const typedValue = typedText ? parseDecimal(typedText) : value;
  const isValid = typedValue !== null && typedValue >= min && typedValue <= max;

  function commitValue(nextValue: number): void {
    // Rounding removes the binary error of fractional steps.
    onChange(clampValue(roundToDecimals(nextValue, 2), min, max));
  }

  function stepValue(delta: number): void {
    haptics.signalSelection();
    setTypedText(null);
    commitValue(value + delta);
  }

  function handleChangeText(text: string): void {
    const numberText = text.replace(unit, '').trim();
    setTypedText(numberText);
    const parsedValue = parseDecimal(numberText);
    if (parsedValue !== null) commitValue(parsedValue);
  }

  return (
    <View className="gap-1 py-2.5">
      <View className="flex-row items-center">
        <Text variant="rowTitle" className="flex-1 pr-2">
          {label}
        </Text>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          isDisabled={value <= min}
          onPress={() => stepValue(-step)}
        />
        <TextInput
          aria-label={label}
          className="min-h-11 w-[76px] p-0 font-semibold text-[15px] text-text outline-none"
          style={{ textAlign: 'center' }}
          value={typedText ?? `${value} ${unit}`.trim()}
          onChangeText={handleChangeText}
          onBlur={() => setTypedText(null)}
          inputMode="decimal"
          returnKeyType="done"
          maxLength={12}
          maxFontSizeMultiplier={1.3}
          selectTextOnFocus
        />
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          isDisabled={value >= max}
          onPress={() => stepValue(step)}
        />
      </View>
      {!isValid && <FieldError message={`Enter a number from ${min} to ${max}.`} />}
    </View>
  );
}
