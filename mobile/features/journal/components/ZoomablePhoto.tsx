import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Photo, StoredPhoto } from '@/features/photos';
import { formatTimestamp } from '@/lib/dates';

import { DOUBLE_TAP_SCALE, IDENTITY, applyPan, type Size, applyZoom } from '../zoom';

const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  photo: Photo;
  /** Called for a horizontal swipe while the photo is not zoomed. */
  onSwipe: (direction: 'left' | 'right') => void;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY);
  const isSwiping = useSharedValue(false);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isSwiping.set(false);
    transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => isSwiping.set(transform.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, viewport));
    })
    .onEnd(({ translationX }) => {
      if (isSwiping.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const isZoomed = transform.get().scale > 1;
      const target = isZoomed
        ? IDENTITY
        : applyZoom(IDENTITY, DOUBLE_TAP_SCALE, { x, y }, viewport);
      transform.set(withTiming({ ...target }));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View className="flex-1 overflow-hidden">
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <Animated.View
          style={{ flex: 1 }}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[{ flex: 1 }, animatedStyle]}>
            <StoredPhoto
              photo={photo}
              size="full"
              contentFit="contain"
              label={`Photo from ${formatTimestamp(photo.takenAt)}`}
              className="flex-1"
            />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
