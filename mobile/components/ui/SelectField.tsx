import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field, PickerBox, PickerButton, type FieldProps } from './Field';
import type { Option } from './Selectable';
import { useTheme } from './ThemeProvider';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const [wheelValue, setWheelValue] = useState<Value>();

  const { label, error } = fieldProps;
  const valueText = options.find((option) => option.value === value)?.label;
  const boxProps = {
    valueText,
    placeholder,
    icon: 'chevron-down',
    hasError: Boolean(error),
  } as const;
  const items = options.map((option) => (
    <Picker.Item key={option.value} label={option.label} value={option.value} />
  ));

  function openWheel(): void {
    setWheelValue(value !== null && valueText ? value : options[0]?.value);
    setIsWheelVisible(true);
  }

  function confirmWheelValue(): void {
    setIsWheelVisible(false);
    if (wheelValue !== undefined) onChange(wheelValue);
  }

  if (Platform.OS === 'ios') {
    return (
      <Field {...fieldProps}>
        <PickerButton label={label} onPress={openWheel} {...boxProps} />
        <BottomSheet
          title={label}
          isVisible={isWheelVisible}
          isScrollable={false}
          onClose={() => setIsWheelVisible(false)}
          footer={<Button label="Done" onPress={confirmWheelValue} />}
        >
          <Picker<Value>
            accessibilityLabel={label}
            selectedValue={wheelValue}
            onValueChange={(selectedValue) => setWheelValue(selectedValue)}
            itemStyle={{ color: colors.text }}
          >
            {items}
          </Picker>
        </BottomSheet>
      </Field>
    );
  }

  // The system picker cannot be styled, so it lies transparent over the box and takes its taps.
  // TalkBack would skip it at an opacity of 0.
  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden>
          <PickerBox {...boxProps} />
        </View>
        <Picker<string>
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value ?? ''}
          onValueChange={(selectedValue) => {
            const selectedOption = options.find((option) => option.value === selectedValue);
            if (selectedOption) onChange(selectedOption.value);
          }}
          style={[
            StyleSheet.absoluteFill,
            { opacity: 0.01, color: 'transparent', width: '100%', height: '100%' },
          ]}
        >
          {valueText === undefined && <Picker.Item label={placeholder} value="" enabled={false} />}
          {items}
        </Picker>
      </View>
    </Field>
  );
}
