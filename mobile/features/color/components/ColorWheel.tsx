import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { palette } from '@/constants/theme';

import { convertLchToLab, formatHex } from '../cielab';

const DIAMETER = 112;
const RING_WIDTH = 24;
const RADIUS = (DIAMETER - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MARKER_RADIUS = 7.5;

/** The painter's twelve hues, clockwise from red through yellow and blue. */
const hues = [
  convertLchToLab(56, 52, 30),
  convertLchToLab(63, 54, 47),
  convertLchToLab(71, 55, 64),
  convertLchToLab(78, 58, 79),
  convertLchToLab(86, 62, 94),
  convertLchToLab(77, 50, 118),
  convertLchToLab(67, 40, 148),
  convertLchToLab(64, 30, 198),
  convertLchToLab(60, 34, 262),
  convertLchToLab(57, 40, 290),
  convertLchToLab(61, 42, 310),
  convertLchToLab(56, 44, 348),
].map(formatHex);

const SEGMENT_DEGREES = 360 / hues.length;
const SEGMENT_LENGTH = CIRCUMFERENCE / hues.length;

/** `axisAngle` marks a hue and its opposite, in degrees clockwise from red at the top. */
export function ColorWheel({ axisAngle }: { axisAngle?: number }): ReactElement {
  const { colors } = useTheme();
  const lineEnd = RADIUS - RING_WIDTH / 2;
  return (
    <View aria-hidden>
      <Svg width={DIAMETER} height={DIAMETER}>
        <G transform={`translate(${DIAMETER / 2} ${DIAMETER / 2})`} fill="none">
          {hues.map((hue, index) => (
            <Circle
              key={hue}
              r={RADIUS}
              stroke={hue}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[SEGMENT_LENGTH - 1, CIRCUMFERENCE]}
              transform={`rotate(${(index - 0.5) * SEGMENT_DEGREES - 90})`}
            />
          ))}
          {axisAngle !== undefined && (
            <G transform={`rotate(${axisAngle})`}>
              <Line
                y1={-lineEnd}
                y2={lineEnd}
                stroke={colors.text}
                strokeWidth={1.5}
                strokeDasharray={[4, 3]}
              />
              {[-RADIUS, RADIUS].map((y) => (
                <Circle key={y} cy={y} r={MARKER_RADIUS} stroke={palette.white} strokeWidth={2.5} />
              ))}
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}
