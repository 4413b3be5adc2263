import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError, getFieldBoxClassName } from './Field';
import { Text } from './Text';

const digitCount = 6;

interface CodeInputProps {
  /** Names the input for screen readers; not drawn. */
  label: string;
  value: string;
  /** Receives at most six digits. Other pasted characters are dropped. */
  onChange: (code: string) => void;
  error?: string;
}

export function CodeInput({ label, value, onChange, error }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, digitCount - 1);
  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: digitCount }, (_, index) => (
            <View
              key={index}
              className={`h-16 flex-1 items-center justify-center ${getFieldBoxClassName(Boolean(error), isFocused && index === activeIndex)}`}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </View>
        {/* iOS sends no touches to a view with an opacity below 0.01, which would disable paste. */}
        <TextInput
          aria-label={label}
          className="absolute inset-0 text-transparent opacity-[0.02]"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, digitCount))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
