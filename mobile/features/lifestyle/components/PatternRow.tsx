import type { ReactElement } from 'react';

import { type IconName, ListRow, type Tone } from '@/components/ui';

import type { Factor, Pattern } from '../rules/patterns';

const FACTOR_ICONS: Record<Factor, { icon: IconName; tone: Tone }> = {
  sleep: { icon: 'moon-outline', tone: 'info' },
  water: { icon: 'water-outline', tone: 'info' },
  stress: { icon: 'pulse-outline', tone: 'tertiary' },
  sun: { icon: 'sunny-outline', tone: 'warning' },
  consistency: { icon: 'repeat-outline', tone: 'primary' },
};

interface PatternRowProps {
  /** Undefined when the logs show no pattern. */
  pattern: Pattern | undefined;
  onPress?: () => void;
}

export function PatternRow({ pattern, onPress }: PatternRowProps): ReactElement {
  return pattern ? (
    <ListRow
      title={pattern.title}
      subtitle={pattern.detail}
      {...FACTOR_ICONS[pattern.factor]}
      onPress={onPress}
    />
  ) : (
    <ListRow
      title="No clear pattern yet"
      subtitle="No concern stands out with any one habit"
      icon="stats-chart-outline"
      onPress={onPress}
    />
  );
}
