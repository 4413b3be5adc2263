import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { hairColors, palette, skinTones } from '@/constants/theme';

const hairPaths = {
  bob: 'M80 26c-27 0-43 22-43 50 0 22 11 39 24 44h38c13-5 24-22 24-44 0-28-16-50-43-50z',
  long: 'M80 26c-28 0-43 22-43 50 0 26-8 52-4 84h94c4-32-4-58-4-84 0-28-15-50-43-50z',
  bun: 'M67 32a17 16 0 1 1 26 0c18 6 27 24 27 44 0 10-3 19-8 26H48c-5-7-8-16-8-26 0-20 9-38 27-44z',
  curls:
    'M62 24a22 22 0 0 1 36 0 22 22 0 0 1 27 24 22 22 0 0 1 6 38 21 21 0 0 1-22 32H51a21 21 0 0 1-22-32 22 22 0 0 1 6-38 22 22 0 0 1 27-24z',
};

interface FaceFigureProps {
  skinTone?: keyof typeof skinTones;
  hairStyle?: keyof typeof hairPaths;
  hairColor?: keyof typeof hairColors;
  marks?: 'none' | 'redness';
}

/** A head and shoulders in a 160 × 190 box, for use inside an `Svg`. */
export function FaceFigure({
  skinTone = 'medium',
  hairStyle = 'bob',
  hairColor = 'brown',
  marks = 'none',
}: FaceFigureProps): ReactElement {
  const { base, shade, lips } = skinTones[skinTone];
  return (
    <G>
      <Path d={hairPaths[hairStyle]} fill={hairColors[hairColor]} />
      <Path
        d="M14 190c3-24 24-30 42-34 8-2 10-7 10-14v-20h28v20c0 7 2 12 10 14 18 4 39 10 42 34z"
        fill={base}
      />
      <Path d="M66 124h28v16q-14 10-28 0z" fill={shade} />
      <Ellipse cx={80} cy={88} rx={35} ry={47} fill={base} />
      <G fill="none" strokeLinecap="round" stroke={hairColors.black}>
        <Path d="M57 75q8-5 16-1M87 74q8-4 16 1" strokeWidth={2} />
        <Path d="M59 86q7 5 14 0M87 86q7 5 14 0" strokeWidth={1.7} />
        <Path d="M75 103q5 3 10 0" strokeWidth={1.6} opacity={0.4} />
      </G>
      <Path d="M69 115q7-5 11-2 4-3 11 2-11 10-22 0z" fill={lips} />
      {marks === 'redness' &&
        [60, 100].map((x) => (
          <Ellipse key={x} cx={x} cy={101} rx={9} ry={7} fill={palette.clay} opacity={0.5} />
        ))}
    </G>
  );
}

interface FaceProps extends FaceFigureProps {
  width: number;
  /** SVG elements drawn over the face, in its 160 × 190 coordinates. */
  children?: ReactNode;
}

/** A drawn portrait on a rounded ground. */
export function Face({ width, children, ...figureProps }: FaceProps): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-field" style={{ width }}>
      <Svg width={width} height={(width * 190) / 160} viewBox="0 0 160 190">
        <Rect width={160} height={190} fill={palette.sand} />
        <FaceFigure {...figureProps} />
        {children}
      </Svg>
    </View>
  );
}
