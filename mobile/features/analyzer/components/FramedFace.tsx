import type { ComponentProps, ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { Face } from '@/components/illustrations';
import { palette } from '@/constants/theme';

export function FramedFace(faceProps: ComponentProps<typeof Face>): ReactElement {
  return (
    <Face {...faceProps}>
      <Rect
        x={38}
        y={38}
        width={84}
        height={106}
        rx={26}
        fill="none"
        stroke={palette.gold}
        strokeWidth={3}
      />
    </Face>
  );
}
