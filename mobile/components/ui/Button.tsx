import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { tones, type Tone } from './tones';
import { Touchable } from './Touchable';

const variants = {
  primary: { background: 'bg-primary', color: 'onPrimary' },
  outline: { background: 'border border-border bg-surface', color: 'text' },
  tinted: tones.primary,
  accent: tones.accent,
  danger: { background: 'bg-danger', color: 'onPrimary' },
} as const;

const sizes = {
  regular: { container: 'min-h-control px-6', textVariant: 'rowTitle', iconSize: 20 },
  small: { container: 'min-h-11 px-4', textVariant: 'strong', iconSize: 16 },
} as const;

/** A labeled action that a component renders as one of its own buttons. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ControlProps extends Action {
  isDisabled?: boolean;
  className?: string;
}

interface ButtonProps extends ControlProps {
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, color } = isDisabled ? tones.neutral : variants[variant];
  const { container, textVariant, iconSize } = sizes[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full py-2 ${container} ${background} ${className}`}
    >
      <View className={`max-w-full flex-row items-center gap-2 ${isLoading ? 'opacity-0' : ''}`}>
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text variant={textVariant} color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} className="absolute" />}
    </Touchable>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconName;
  tone?: Tone;
}

/** A 44-point round button. `label` is read by screen readers and not drawn. */
export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  const { background, color } = tones[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${background} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

interface TextButtonProps extends ControlProps {
  color?: ColorToken;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primaryText',
  isDisabled = false,
  className = '',
}: TextButtonProps): ReactElement {
  const labelColor = isDisabled ? 'textSubtle' : color;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 ${className}`}
    >
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <Text variant="strong" color={labelColor} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
