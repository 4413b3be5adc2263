import type { Feature } from '@/lib/feature';

import { clientCollection } from './schema';
import { SkinProfileScreen } from './screens/SkinProfileScreen';

export const peopleFeature = {
  collections: [clientCollection],
  screens: { SkinProfile: SkinProfileScreen },
} satisfies Feature;
