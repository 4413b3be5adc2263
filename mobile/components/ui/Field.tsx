import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Returns the classes of an input's filled box. */
export function getFieldBoxClassName(hasError: boolean, isFocused = false): string {
  const shape = 'min-h-control rounded-field border';
  if (hasError) return `${shape} border-danger bg-danger-tint`;
  return `${shape} bg-primary-tint ${isFocused ? 'border-primary' : 'border-transparent'}`;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}

/** Puts `label` above any control, and `error` or else `hint` below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

interface PickerBoxProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  hasError: boolean;
}

/** The closed state of a field whose value comes from a picker. */
export function PickerBox({
  valueText,
  placeholder,
  icon,
  hasError,
}: PickerBoxProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-2 px-4 py-2 ${getFieldBoxClassName(hasError)}`}>
      <Text color={valueText ? 'text' : 'textMuted'} className="flex-1">
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={18} color="textMuted" />
    </View>
  );
}

interface PickerButtonProps extends PickerBoxProps {
  label: string;
  onPress: () => void;
}

export function PickerButton({ label, onPress, ...boxProps }: PickerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}, ${boxProps.valueText ?? boxProps.placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <PickerBox {...boxProps} />
    </Touchable>
  );
}
