import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { InverseSurface, Selectable, Text } from '@/components/ui';
import { palette } from '@/constants/theme';
import { listKeys } from '@/lib/options';

import { type Gland, glands } from '../glands';

const MAP_WIDTH = 320;
const MAP_HEIGHT = 336;
const BODY_SHAPE =
  'M146 70v20c0 10-8 14-20 17-18 4-24 14-27 32l-17 120c-2 14 14 16 17 3l19-100c2 22 8 38 6 58-2 22-10 36-9 62l4 54h37l4-22 4 22h37l4-54c1-26-7-40-9-62-2-20 4-36 6-58l19 100c3 13 19 11 17-3l-17-120c-3-18-9-28-27-32-12-3-20-7-20-17V70z';
/** The brain, kidneys and uterus, drawn faintly to locate the glands. */
const LANDMARK_SHAPE =
  'M140 36c0-22 40-22 40 0 0 8-10 8-20 7s-20 1-20-7zM141 192c-14 0-14 28 0 28 8 0 8-8 5-14 5-6 3-14-5-14zM179 192c14 0 14 28 0 28-8 0-8-8-5-14-5-6-3-14 5-14zM140 260c8-6 12-1 20-1s12-5 20 1c-10 0-12 6-16 22h-8c-4-16-6-22-16-22z';

interface GlandMapProps {
  selectedGland: Gland | null;
  onSelect: (gland: Gland) => void;
}

export function GlandMap({ selectedGland, onSelect }: GlandMapProps): ReactElement {
  return (
    <InverseSurface className="rounded-sheet pt-2">
      <View role="radiogroup" aria-label="Glands" style={{ aspectRatio: MAP_WIDTH / MAP_HEIGHT }}>
        <View aria-hidden className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
            <Ellipse cx={160} cy={45} rx={28} ry={34} fill={palette.green} />
            <Path d={BODY_SHAPE} fill={palette.green} />
            <Path d={LANDMARK_SHAPE} fill={palette.sage} opacity={0.35} />
            {listKeys(glands).map((gland) => {
              const { x, y, labelSide, shape } = glands[gland];
              const isSelected = gland === selectedGland;
              return (
                <G key={gland}>
                  {isSelected && <Circle cx={x} cy={y} r={17} fill={palette.gold} opacity={0.25} />}
                  <Path
                    d={`M${labelSide === 'left' ? 40 : MAP_WIDTH - 40} ${y}H${x}`}
                    stroke={isSelected ? palette.gold : palette.mist}
                    strokeDasharray="1 4"
                    strokeLinecap="round"
                    strokeWidth={1.5}
                  />
                  <Path d={shape} fill={isSelected ? palette.gold : palette.peach} />
                </G>
              );
            })}
          </Svg>
        </View>
        {listKeys(glands).map((gland) => {
          const { name, y, labelSide } = glands[gland];
          const isSelected = gland === selectedGland;
          return (
            // The target spans the label, its line and the gland.
            <Selectable
              key={gland}
              role="radio"
              isSelected={isSelected}
              onPress={() => onSelect(gland)}
              className={`absolute -mt-[22px] h-11 w-1/2 justify-center px-2.5 ${labelSide === 'left' ? 'left-0 items-start' : 'right-0 items-end'}`}
              style={{ top: `${(y / MAP_HEIGHT) * 100}%` }}
            >
              <View
                className={`rounded-full border border-border px-2.5 py-1.5 ${isSelected ? 'bg-primary' : 'bg-background'}`}
              >
                <Text
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={1.3}
                >
                  {name}
                </Text>
              </View>
            </Selectable>
          );
        })}
      </View>
    </InverseSurface>
  );
}
