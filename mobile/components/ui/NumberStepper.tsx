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
  /** A second line under `label`. */
  detail?: string;
}

interface TextEdit {
  text: string;
  /** The value before typing began, which applies while `text` is invalid. */
  initialValue: number;
  hasError: boolean;
}

/** Also removes part of `unit`, which a backspace in "45 min" leaves. */
function removeUnit(text: string, unit: string): string {
  return text
    .replace(/[a-z].*/i, (suffix) =>
      unit.toLowerCase().startsWith(suffix.trim().toLowerCase()) ? '' : suffix,
    )
    .trim();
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
  detail,
}: NumberStepperProps): ReactElement {
  const { haptics } = useServices();
  const [edit, setEdit] = useState<TextEdit | null>(null);

  function stepValue(delta: number): void {
    haptics.signalSelection();
    setEdit(null);
    // Rounding removes the binary error of fractional steps.
    onChange(clampValue(roundToDecimals(value + delta, 2), min, max));
  }

  function handleChangeText(typedText: string): void {
    const text = removeUnit(typedText, unit);
    const initialValue = edit?.initialValue ?? value;
    const typedValue = parseDecimal(text);
    const isValid = typedValue !== null && typedValue >= min && typedValue <= max;
    setEdit({ text, initialValue, hasError: !isValid && text !== '' });
    // Typing "64" passes through "6", which must not remain as the value.
    onChange(isValid ? typedValue : initialValue);
  }

  return (
    <View className="gap-1 py-2.5">
      <View className="flex-row items-center">
        <View className="flex-1 pr-2">
          <Text variant="rowTitle">{label}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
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
          value={edit?.text ?? `${value} ${unit}`.trim()}
          onChangeText={handleChangeText}
          onBlur={() => setEdit(null)}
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
      {edit?.hasError && <FieldError message={`Enter a number from ${min} to ${max}.`} />}
    </View>
  );
}
