import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Bar, Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '@/lib/numbers';

import { useTheme } from './ThemeProvider';

interface ProgressProps {
  /** Names the indicator for screen readers; not drawn. */
  label: string;
  /** A fraction, clamped to 0..1. */
  progress: number;
  /** A value from `palette` or the theme. Defaults to `primary`. */
  color?: string;
  isAnimated?: boolean;
}

interface ProgressIndicator {
  containerProps: ViewProps;
  shapeProps: {
    progress: number;
    animated: boolean;
    color: string;
    unfilledColor: string;
    borderWidth: number;
  };
}

/** The shape starts empty and fills on its first layout, unless motion is reduced. */
function useProgressIndicator({
  label,
  progress,
  color,
  isAnimated = true,
}: ProgressProps): ProgressIndicator {
  const { colors } = useTheme();
  const isStatic = useReducedMotion() || !isAnimated;
  const [isFilled, setIsFilled] = useState(isStatic);
  const fraction = clampValue(progress, 0, 1);
  return {
    containerProps: {
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(fraction * 100),
      onLayout: () => setIsFilled(true),
    },
    shapeProps: {
      progress: isFilled ? fraction : 0,
      animated: !isStatic,
      color: color ?? colors.primary,
      unfilledColor: colors.primaryTint,
      borderWidth: 0,
    },
  };
}

interface ProgressRingProps extends ProgressProps {
  size?: number;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  size = 120,
  children,
  ...progressProps
}: ProgressRingProps): ReactElement {
  const { containerProps, shapeProps } = useProgressIndicator(progressProps);
  return (
    <View {...containerProps} style={{ width: size, height: size }}>
      <Circle
        {...shapeProps}
        size={size}
        thickness={Math.round(size * 0.09)}
        // A round cap would draw a dot on an empty ring.
        strokeCap={shapeProps.progress > 0 ? 'round' : 'butt'}
      />
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}

export function ProgressBar(progressProps: ProgressProps): ReactElement {
  const { containerProps, shapeProps } = useProgressIndicator(progressProps);
  return (
    <View {...containerProps}>
      <Bar {...shapeProps} width={null} height={8} borderRadius={4} />
    </View>
  );
}
