import type { ReactElement } from 'react';

import { InverseSurface, Text } from '@/components/ui';

interface PhotoCaptionProps {
  text: string;
  /** Positions the caption within its photo. */
  className: string;
}

export function PhotoCaption({ text, className }: PhotoCaptionProps): ReactElement {
  return (
    <InverseSurface className={`absolute rounded-full px-2.5 py-[3px] ${className}`}>
      <Text variant="badge" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </InverseSurface>
  );
}
