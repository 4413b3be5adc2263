import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Starts the iOS back swipe only in the gutter, so that it does not take over a drag on a photo. */
export const NARROW_BACK_SWIPE_OPTIONS = { gestureResponseDistance: 20 };

/** Screens draw their own header, and do not slide when the user has reduced motion. */
export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : undefined,
  };
}
