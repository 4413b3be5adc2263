import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { palette } from '@/constants/theme';

import { useTheme } from './ThemeProvider';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

/** The drawing of a switch. The enclosing row takes the tap and reports the state. */
export function SwitchMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const offset = isChecked ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    Animated.timing(translateX, { toValue: offset, duration, useNativeDriver: true }).start();
  }, [duration, offset, translateX]);

  return (
    <View
      className="rounded-full p-0.5"
      style={{ backgroundColor: isChecked ? colors.primary : colors.switchTrack }}
    >
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: palette.white,
  },
});
