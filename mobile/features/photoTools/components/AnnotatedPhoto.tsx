import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { palette } from '@/constants/theme';

import type { Size, Viewport } from '../geometry';

interface PhotoCropProps {
  /** `uri` is undefined while the photo is not on this phone. */
  image: Size & { uri: string | undefined };
  viewport: Viewport;
  /** SVG elements in image pixels. */
  children?: ReactNode;
}

function formatPercent(fraction: number): DimensionValue {
  return `${100 * fraction}%`;
}

/** Fills its parent, which must clip it and have the aspect ratio of `viewport`. */
export function PhotoCrop({ image, viewport, children }: PhotoCropProps): ReactElement {
  const { x, y, width, height } = viewport;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {/* A disk cache would keep a copy of the photo after it is deleted. */}
      <Image
        source={image.uri}
        contentFit="fill"
        cachePolicy="memory"
        accessibilityLabel=""
        style={{
          position: 'absolute',
          left: formatPercent(-x / width),
          top: formatPercent(-y / height),
          width: formatPercent(image.width / width),
          height: formatPercent(image.height / height),
        }}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

export function AnnotatedPhoto({
  label,
  ...cropProps
}: PhotoCropProps & { label: string }): ReactElement {
  const { image, viewport } = cropProps;
  const { colors } = useTheme();
  // Without a photo, the white annotations need a dark ground.
  const backgroundColor = image.uri ? colors.surfaceElevated : palette.forest;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-card"
      style={{ aspectRatio: viewport.width / viewport.height, backgroundColor }}
    >
      <PhotoCrop {...cropProps} />
    </View>
  );
}
