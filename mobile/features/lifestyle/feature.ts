import type { Feature } from '@/lib/feature';

import { lifestyleLogCollection } from './schema';
import { InsightsScreen } from './screens/InsightsScreen';
import { LifestyleLogScreen } from './screens/LifestyleLogScreen';

export const lifestyleFeature = {
  collections: [lifestyleLogCollection],
  screens: { Insights: InsightsScreen, LifestyleLog: LifestyleLogScreen },
} satisfies Feature;
