import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { useTheme } from './ThemeProvider';
import { tones, type Tone } from './tones';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph, hidden from screen readers. The enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'primaryText' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconContainerProps {
  icon: IconName;
  tone?: Tone;
}

export function IconContainer({ icon, tone = 'primary' }: IconContainerProps): ReactElement {
  const { background, color } = tones[tone];
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-field ${background}`}>
      <Icon name={icon} size={21} color={color} />
    </View>
  );
}
