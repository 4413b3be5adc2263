import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette } from '@/constants/theme';

const layerHeight = 10;

interface WavesProps {
  height: number;
  /** Fills from top to bottom. End with the page's background to blend into it. */
  colors?: readonly string[];
  className?: string;
}

/** Layered waves that stretch to the parent's width. */
export function Waves({
  height,
  colors = [palette.green, palette.sage, palette.peach],
  className,
}: WavesProps): ReactElement {
  const viewBoxHeight = colors.length * layerHeight + 4;
  return (
    <View aria-hidden className={className}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 100 ${viewBoxHeight}`}
        preserveAspectRatio="none"
      >
        {colors.map((color, index) => (
          <Path
            key={index}
            d={`M0 ${6 + index * layerHeight}c18-8 32-5 48-1s32 5 52-4V${viewBoxHeight}H0z`}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}
