import type { Feature } from '@/lib/feature';

import { profileCollection } from './schema';
import { PathScreen } from './screens/PathScreen';

export const profileFeature = {
  collections: [profileCollection],
  screens: { Path: PathScreen },
} satisfies Feature;
