import { useTheme } from '@/components/ui';
import { palette } from '@/constants/theme';

import type { Metric } from '../schema';

export function useMetricColors(): Record<Metric, string> {
  const { colors } = useTheme();
  return { congestion: palette.clay, photodamage: palette.ochre, aging: colors.info };
}
