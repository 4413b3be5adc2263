import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const inputClassName = 'font-regular text-[15px] text-text outline-none';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  className = '',
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={getFieldBoxClassName(Boolean(error), isFocused)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          className={`px-4 py-3 ${inputProps.multiline ? 'min-h-28' : 'min-h-[50px]'} ${inputClassName} ${className}`}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          placeholderTextColor={colors.textSubtle}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

interface SearchFieldProps extends TextInputProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`flex-row items-center pl-4 pr-1 ${getFieldBoxClassName(false, isFocused)}`}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        className={`min-h-[50px] min-w-0 flex-1 px-2.5 ${inputClassName}`}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="close-circle" color="textSubtle" />
        </Touchable>
      )}
    </View>
  );
}
