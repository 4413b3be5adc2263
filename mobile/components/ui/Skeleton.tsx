import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from './Card';

const pulseDurationMs = 800;

interface SkeletonProps {
  /** Says what is loading, for screen readers. */
  label: string;
  cardCount?: number;
}

/** Pulsing outlines of the cards that are loading. */
export function Skeleton({ label, cardCount = 3 }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 2, duration: 2 * pulseDurationMs, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 1, 2], outputRange: [1, 0.5, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={{ opacity, gap: 12 }}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="h-14 w-14 rounded-field bg-primary-tint" />
          <View className="flex-1 gap-2.5">
            <View className="h-3.5 w-4/5 rounded-full bg-primary-tint" />
            <View className="h-3 w-1/2 rounded-full bg-surface-elevated" />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}
