import type { Feature } from '@/lib/feature';

import { PendingPickRecovery } from './components/PendingPickRecovery';
import { pendingPickCollection, photoCollection } from './schema';

export const photosFeature = {
  collections: [photoCollection, pendingPickCollection],
  Effects: PendingPickRecovery,
} satisfies Feature;
