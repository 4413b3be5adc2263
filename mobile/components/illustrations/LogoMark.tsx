import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { inverseColors, palette } from '@/constants/theme';

import { useTheme } from '../ui/ThemeProvider';

/** The three-wave mark. It takes its lighter colors inside an `InverseSurface`. */
export function LogoMark({ size = 34 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const waveColors =
    colors === inverseColors
      ? [palette.gold, palette.sage, palette.cream]
      : [palette.ochre, palette.sage, colors.primary];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {waveColors.map((color, index) => (
          <Path
            key={color}
            d={`M5 ${12 + index * 12}q9.5-8 19 0t19 0`}
            stroke={color}
            strokeWidth={6}
            strokeLinecap="round"
            fill="none"
          />
        ))}
      </Svg>
    </View>
  );
}
