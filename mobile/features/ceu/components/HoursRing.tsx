import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressRing, Text } from '@/components/ui';

import type { CeuSummary } from '../rules/summary';
import { formatHours, getRingHours } from '../rules/wording';

const LARGE_RING_SIZE = 120;
// The ring does not grow with the system font size.
const MAX_FONT_SCALE = 1.15;

interface HoursRingProps {
  summary: CeuSummary;
  size: number;
}

/** Without required hours or a goal there is nothing to fill, so the hours sit in a plain disc. */
export function HoursRing({ summary, size }: HoursRingProps): ReactElement {
  const { hours, targetHours } = getRingHours(summary);
  const isLarge = size >= LARGE_RING_SIZE;

  function renderFigures(caption: string): ReactElement {
    return (
      <>
        <Text variant={isLarge ? 'title' : 'subheading'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {hours}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          className="-mt-1"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </Text>
      </>
    );
  }

  if (targetHours === null) {
    return (
      <View
        accessible
        className="items-center justify-center rounded-full bg-primary-tint"
        style={{ width: size, height: size }}
      >
        {renderFigures(hours === 1 ? 'hour' : 'hours')}
      </View>
    );
  }
  return (
    <ProgressRing
      size={size}
      progress={hours / targetHours}
      label={`${hours} of ${formatHours(targetHours)}`}
    >
      {renderFigures(isLarge ? `of ${formatHours(targetHours)}` : `of ${targetHours} h`)}
    </ProgressRing>
  );
}
