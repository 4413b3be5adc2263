import type { ReactElement } from 'react';
import { Circle, G, Rect, Text as SvgText } from 'react-native-svg';

import { palette } from '@/constants/theme';

import type { Samples, SampleTarget } from '../schema';
import { sampleTargets, targetLabels } from '../targets';

interface SampleMarkersProps {
  samples: Partial<Samples>;
  activeTarget?: SampleTarget;
  /** Image pixels per screen point. */
  scale: number;
}

/** A labeled ring on each sample, for an SVG in image pixels. */
export function SampleMarkers({ samples, activeTarget, scale }: SampleMarkersProps): ReactElement {
  return (
    <G>
      {sampleTargets.map((target) => {
        const sample = samples[target];
        if (!sample) return null;
        const label = targetLabels[target];
        const labelWidth = 16 + 6.5 * label.length;
        return (
          <G key={target} transform={`translate(${sample.x} ${sample.y}) scale(${scale})`}>
            <Circle r={11} fill="none" stroke={palette.ink} strokeOpacity={0.35} strokeWidth={5} />
            <Circle
              r={11}
              fill="none"
              stroke={target === activeTarget ? palette.gold : palette.white}
              strokeWidth={3}
            />
            <Rect
              x={-labelWidth / 2}
              y={16}
              width={labelWidth}
              height={18}
              rx={9}
              fill={palette.ink}
              opacity={0.75}
            />
            <SvgText
              y={28.6}
              textAnchor="middle"
              fontSize={10.5}
              fontFamily="Poppins-Medium"
              fill={palette.white}
            >
              {label}
            </SvgText>
          </G>
        );
      })}
    </G>
  );
}
