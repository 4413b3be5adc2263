import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../ui/ThemeProvider';
import { drawings } from './drawings';

export type IllustrationName = keyof typeof drawings;

interface IllustrationProps {
  name: IllustrationName;
  width: number;
}

export function Illustration({ name, width }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 240 180">
        <Path
          d="M24 100C18 52 62 8 122 8c54 0 100 30 98 84s-42 82-98 82c-50 0-92-26-98-74z"
          fill={colors.primaryTint}
        />
        {drawings[name]}
      </Svg>
    </View>
  );
}
