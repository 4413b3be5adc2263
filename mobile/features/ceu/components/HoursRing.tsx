import { sumShortfalls } from '../rules/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressRing, Text } from '@/components/ui';
import { countDaysBetween } from '@/lib/dates';

import type { CeuSummary } from '../rules/summary';
import { formatCountdown, formatHours, getRingHours } from '../rules/wording';

const LARGE_RING_SIZE = 120;
// The ring does not grow with the system font size.
const MAX_FONT_SCALE = 1.15;

interface HoursRingProps {
  summary: CeuSummary;
  size: number;
}

/** Fills toward the required hours or the goal. With neither, it counts down to the renewal. */
export function HoursRing({ summary, size }: HoursRingProps): ReactElement {
  const { daysUntilExpiry, period } = summary;
  const { hours, targetHours } = getRingHours(summary);
  const isLarge = size >= LARGE_RING_SIZE;

  function renderFigure(value: number, caption: string): ReactElement {
    return (
      <>
        <Text variant={isLarge ? 'title' : 'subheading'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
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

  if (targetHours !== null) {
    // The ring stays open while a category minimum is unmet.
    const creditedHours = Math.min(hours, targetHours - sumShortfalls(summary));
    return (
      <ProgressRing
        size={size}
        progress={creditedHours / targetHours}
        label={`${hours} of ${formatHours(targetHours)}`}
      >
        {renderFigure(hours, isLarge ? `of ${formatHours(targetHours)}` : `of ${targetHours} h`)}
      </ProgressRing>
    );
  }
  if (period && daysUntilExpiry !== null && daysUntilExpiry >= 0) {
    const elapsedFraction = 1 - daysUntilExpiry / countDaysBetween(period.start, period.end);
    return (
      <ProgressRing size={size} progress={elapsedFraction} label={formatCountdown(daysUntilExpiry)}>
        {renderFigure(daysUntilExpiry, daysUntilExpiry === 1 ? 'day left' : 'days left')}
      </ProgressRing>
    );
  }
  return (
    <View
      accessible
      className="items-center justify-center rounded-full bg-primary-tint"
      style={{ width: size, height: size }}
    >
      {renderFigure(hours, hours === 1 ? 'hour' : 'hours')}
    </View>
  );
}
