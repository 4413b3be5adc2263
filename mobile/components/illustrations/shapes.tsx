import type { ReactElement } from 'react';
import { G, Path, Rect, type RectProps } from 'react-native-svg';

import { palette } from '@/constants/theme';

/** A leafy stem, 70 high, that grows upward from the origin of `transform`. */
export function Sprig({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M0-12c-14 0-21-8-22-18 13 0 21 6 22 18zM0-36c-12-1-17-9-17-18 11 1 17 8 17 18z"
        fill={palette.sage}
      />
      <Path
        d="M0-22c14 0 21-8 22-18-13 0-21 6-22 18zM0-46c-3-12 2-21 10-25 4 10 1 20-10 25z"
        fill={palette.green}
      />
      <Path d="M0 0v-47" stroke={palette.green} strokeWidth={2.5} strokeLinecap="round" />
    </G>
  );
}

export function Sparkle({ x, y }: { x: number; y: number }): ReactElement {
  return <Path d={`M${x} ${y - 9}q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z`} fill={palette.gold} />;
}

export function Paper(rectProps: RectProps): ReactElement {
  return (
    <Rect rx={14} fill={palette.white} stroke={palette.sand} strokeWidth={1.5} {...rectProps} />
  );
}

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
}

/** A rounded line. Its defaults draw placeholder text on a `Paper`. */
export function Stroke({ d, color = palette.sand, width = 6 }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}
