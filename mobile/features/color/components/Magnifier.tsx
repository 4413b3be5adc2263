import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Circle, Rect } from 'react-native-svg';

import { palette } from '@/constants/theme';
import { PhotoCrop, type Point } from '@/features/photoTools';
import type { ImageFile } from '@/services';

import { getPatchRectangle, PATCH_SIDE } from '../patch';

const VISIBLE_SIDE = 4 * PATCH_SIDE;

interface MagnifierProps {
  image: ImageFile;
  /** In image pixels. */
  center: Point;
  diameter: number;
  style?: ViewStyle;
}

/** An enlarged view around `center`, with an outline of the pixels that are sampled. */
export function Magnifier({ image, center, diameter, style }: MagnifierProps): ReactElement {
  const radius = VISIBLE_SIDE / 2;
  const viewport = {
    x: center.x - radius,
    y: center.y - radius,
    width: VISIBLE_SIDE,
    height: VISIBLE_SIDE,
  };
  const { originX, originY, ...patchSize } = getPatchRectangle(center, image);
  const outline = { x: originX, y: originY, ...patchSize, rx: 2, fill: 'none' };

  return (
    <View
      testID="magnifier"
      className="pointer-events-none overflow-hidden rounded-full bg-surface-elevated"
      style={[{ width: diameter, height: diameter }, style]}
    >
      <PhotoCrop image={image} viewport={viewport}>
        <Rect {...outline} stroke={palette.ink} strokeOpacity={0.4} strokeWidth={3} />
        <Rect {...outline} stroke={palette.white} strokeWidth={1.5} />
        <Circle
          cx={center.x}
          cy={center.y}
          r={radius}
          fill="none"
          stroke={palette.gold}
          strokeWidth={6}
        />
      </PhotoCrop>
    </View>
  );
}
