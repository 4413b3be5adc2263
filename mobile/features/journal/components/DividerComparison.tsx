import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, InverseSurface } from '@/components/ui';
import { palette } from '@/constants/theme';
import { StoredPhoto } from '@/features/photos';
import { useToday } from '@/hooks/clock';

import { formatShortDate, getPhotoDate, pairSideLabels, type PhotoPair } from '../timeline';
import { PhotoCaption } from './PhotoCaption';

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 10;

function PhotoLayer({ pair, side }: { pair: PhotoPair; side: keyof PhotoPair }): ReactElement {
  const today = useToday();
  const edge = side === 'before' ? 'left-2' : 'right-2';
  return (
    <View aria-hidden className="absolute inset-0">
      <StoredPhoto photo={pair[side]} size="full" label={pairSideLabels[side]} className="flex-1" />
      <PhotoCaption text={pairSideLabels[side]} className={`top-2 ${edge}`} />
      <PhotoCaption
        text={formatShortDate(getPhotoDate(pair[side]), today)}
        className={`bottom-2 ${edge}`}
      />
    </View>
  );
}

/** Draws the earlier photo over the later one, up to a divider that the user drags. */
export function DividerComparison({ pair }: { pair: PhotoPair }): ReactElement {
  const [width, setWidth] = useState(0);
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_PERCENT);
  const percent = useSharedValue(INITIAL_PERCENT);

  const pan = Gesture.Pan()
    .activeOffsetX([-6, 6])
    .onUpdate(({ x }) => percent.set(clamp((x / width) * 100, 0, 100)))
    .onEnd(() => scheduleOnRN(setAnnouncedPercent, Math.round(percent.get())));

  function stepDivider({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextPercent = clamp(announcedPercent + direction * ACCESSIBILITY_STEP_PERCENT, 0, 100);
    percent.set(nextPercent);
    setAnnouncedPercent(nextPercent);
  }

  const clipStyle = useAnimatedStyle(() => ({ width: (percent.get() * width) / 100 }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() * width) / 100 }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label="Divider between before and after"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercent}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepDivider}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View className="pointer-events-none overflow-hidden rounded-field" style={styles.frame}>
          <PhotoLayer pair={pair} side="after" />
          <Animated.View style={[styles.column, styles.clip, clipStyle]}>
            <View className="flex-1" style={{ width }}>
              <PhotoLayer pair={pair} side="before" />
            </View>
          </Animated.View>
          <Animated.View style={[styles.column, dividerStyle]}>
            <View className="-ml-[22px] w-11 flex-1 items-center justify-end pb-6">
              <View className="absolute inset-y-0 w-0.5" style={styles.white} />
              <View className="rounded-full p-0.5" style={styles.white}>
                <InverseSurface className="h-10 w-10 items-center justify-center rounded-full">
                  <Icon name="code-outline" color="text" />
                </InverseSurface>
              </View>
            </View>
          </Animated.View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 0.85 },
  column: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  clip: { overflow: 'hidden' },
  white: { backgroundColor: palette.white },
});
