import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useToday } from '@/hooks/clock';
import { formatTimestamp } from '@/lib/dates';

import type { Trend, TrendVerdict } from '../trend';

export function TrendRow({ trend }: { trend: Trend }): ReactElement {
  const { baseline, difference, verdict } = trend;
  const isThisYear = useToday().startsWith(formatTimestamp(baseline.takenAt, 'yyyy'));
  const date = formatTimestamp(baseline.takenAt, isThisYear ? 'MMM d' : undefined);

  const rows: Record<TrendVerdict, ComponentProps<typeof ListRow>> = {
    improved: {
      icon: 'trending-down',
      title: `Down ${-difference} since ${date}`,
      subtitle: 'Progress, not just photo variation',
    },
    worsened: {
      icon: 'trending-up',
      tone: 'warning',
      title: `Up ${difference} since ${date}`,
      subtitle: 'More than photo-to-photo variation',
    },
    within_variation: {
      icon: 'remove',
      tone: 'neutral',
      title: `Steady since ${date}`,
      subtitle: 'Within photo-to-photo variation',
    },
    different_model: {
      icon: 'git-compare-outline',
      tone: 'neutral',
      title: `Not compared with ${date}`,
      subtitle: 'The analyzer’s method has changed',
    },
    quality_warning: {
      icon: 'git-compare-outline',
      tone: 'neutral',
      title: `Not compared with ${date}`,
      subtitle: 'One of the photos has a quality warning',
    },
  };
  return <ListRow {...rows[verdict]} />;
}
