import type { Feature } from '@/lib/feature';

import { labelDraftCollection, labelScanCollection } from './schema';
import { LabelResultScreen } from './screens/LabelResultScreen';
import { LabelScannerScreen } from './screens/LabelScannerScreen';
import { SavedScanScreen } from './screens/SavedScanScreen';
import { SavedScansScreen } from './screens/SavedScansScreen';

export const labelsFeature = {
  collections: [labelScanCollection, labelDraftCollection],
  screens: {
    LabelScanner: LabelScannerScreen,
    LabelResult: LabelResultScreen,
    SavedScan: SavedScanScreen,
    SavedScans: SavedScansScreen,
  },
} satisfies Feature;
