import type { Feature } from '@/lib/feature';

import { ExportCleanup } from './components/ExportCleanup';
import { ExportDataScreen } from './screens/ExportDataScreen';
import { ImportDataScreen } from './screens/ImportDataScreen';

export const transferFeature = {
  screens: { ExportData: ExportDataScreen, ImportData: ImportDataScreen },
  Effects: ExportCleanup,
} satisfies Feature;
