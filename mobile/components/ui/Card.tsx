import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { inverseColors } from '@/constants/theme';

import { inverseTheme, ThemeScope } from './ThemeProvider';
import { tones, type Tone } from './tones';
import { Touchable } from './Touchable';

const paddings = { none: '', compact: 'p-3', regular: 'p-4' };

interface SurfaceProps {
  className?: string;
  children: ReactNode;
}

interface CardProps extends SurfaceProps {
  padding?: keyof typeof paddings;
  /** A tinted fill in place of the bordered surface. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({
  padding = 'regular',
  tone,
  onPress,
  className = '',
  children,
}: CardProps): ReactElement {
  const fill = tone ? tones[tone].background : 'border border-border bg-surface';
  const cardClassName = `overflow-hidden rounded-card ${fill} ${paddings[padding]} ${className}`;
  return onPress ? (
    <Touchable onPress={() => onPress()} className={cardClassName}>
      {children}
    </Touchable>
  ) : (
    <View className={cardClassName}>{children}</View>
  );
}

/** The forest gradient. Inside it `text` is cream and `primary` is gold, for every component. */
export function InverseSurface({ className = '', children }: SurfaceProps): ReactElement {
  return (
    <ThemeScope theme={inverseTheme} className={`overflow-hidden bg-background ${className}`}>
      <LinearGradient
        colors={[inverseColors.surface, inverseColors.background]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </ThemeScope>
  );
}

export function SummaryCard({ className = '', children }: SurfaceProps): ReactElement {
  return <InverseSurface className={`rounded-sheet p-5 ${className}`}>{children}</InverseSurface>;
}
