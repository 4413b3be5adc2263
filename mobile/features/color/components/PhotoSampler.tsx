import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { PhotoCrop, type Point, type Size } from '@/features/photoTools';
import { clampValue } from '@/lib/numbers';
import type { ImageFile } from '@/services';

import type { Samples, SampleTarget } from '../schema';
import { Magnifier } from './Magnifier';
import { SampleMarkers } from './SampleMarkers';

const MAGNIFIER_DIAMETER = 112;
/** Keeps the magnifier clear of the fingertip. */
const MAGNIFIER_OFFSET = 36;

interface PhotoSamplerProps {
  image: ImageFile;
  samples: Partial<Samples>;
  activeTarget: SampleTarget;
  /** `position` is in image pixels. */
  onSample: (position: Point) => void;
}

function TouchSurface({
  image,
  samples,
  activeTarget,
  onSample,
  bounds,
}: PhotoSamplerProps & { bounds: Size }): ReactElement {
  const scale = Math.max(image.width / bounds.width, image.height / bounds.height);
  const [width, height] = [image.width / scale, image.height / scale];
  const [touchPosition, setTouchPosition] = useState<Point | null>(null);
  // During a drag, Android reports `locationX` relative to whichever view is under the finger.
  const pageOriginRef = useRef<Point>({ x: 0, y: 0 });

  function getImagePosition({ nativeEvent }: GestureResponderEvent): Point {
    return {
      x: scale * clampValue(nativeEvent.pageX - pageOriginRef.current.x, 0, width),
      y: scale * clampValue(nativeEvent.pageY - pageOriginRef.current.y, 0, height),
    };
  }

  function startTouch(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pageOriginRef.current = { x: pageX - locationX, y: pageY - locationY };
    setTouchPosition(getImagePosition(event));
  }

  function endTouch(event: GestureResponderEvent): void {
    setTouchPosition(null);
    onSample(getImagePosition(event));
  }

  return (
    <View className="absolute" style={{ width, height }}>
      <View
        accessible
        role="img"
        aria-label="Photo to sample"
        accessibilityHint="The arrow buttons below set and move the sample."
        className="flex-1 overflow-hidden rounded-card"
        onStartShouldSetResponder={() => true}
        onResponderGrant={startTouch}
        onResponderMove={(event) => setTouchPosition(getImagePosition(event))}
        onResponderRelease={endTouch}
        onResponderTerminate={() => setTouchPosition(null)}
      >
        <PhotoCrop
          image={image}
          viewport={{ x: 0, y: 0, width: image.width, height: image.height }}
        >
          <SampleMarkers samples={samples} activeTarget={activeTarget} scale={scale} />
        </PhotoCrop>
      </View>
      {touchPosition && (
        <Magnifier
          image={image}
          center={touchPosition}
          diameter={MAGNIFIER_DIAMETER}
          style={{
            position: 'absolute',
            left: clampValue(
              touchPosition.x / scale - MAGNIFIER_DIAMETER / 2,
              0,
              width - MAGNIFIER_DIAMETER,
            ),
            top: touchPosition.y / scale - MAGNIFIER_OFFSET - MAGNIFIER_DIAMETER,
          }}
        />
      )}
    </View>
  );
}

/** The whole photo, as large as fits. A touch shows a magnifier, and lifting takes the sample. */
export function PhotoSampler(props: PhotoSamplerProps): ReactElement {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      testID="photo-sampler"
      className="z-10 flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
    >
      {bounds.width > 0 && bounds.height > 0 && <TouchSurface {...props} bounds={bounds} />}
    </View>
  );
}
