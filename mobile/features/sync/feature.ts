import type { Feature } from '@/lib/feature';

import { syncCollections } from './collections';
import { SyncEffects } from './components/SyncEffects';
import { BackupScreen } from './screens/BackupScreen';

export const syncFeature = {
  collections: syncCollections,
  screens: { Backup: BackupScreen },
  Effects: SyncEffects,
} satisfies Feature;
