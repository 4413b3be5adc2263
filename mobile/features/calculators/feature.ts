import type { Feature } from '@/lib/feature';

import { calculatorInputsCollection } from './schema';
import { CellTurnoverScreen } from './screens/CellTurnoverScreen';
import { HydrationNeedScreen } from './screens/HydrationNeedScreen';
import { SkinDegradationScreen } from './screens/SkinDegradationScreen';

export const calculatorsFeature = {
  collections: [calculatorInputsCollection],
  screens: {
    CellTurnover: CellTurnoverScreen,
    HydrationNeed: HydrationNeedScreen,
    SkinDegradation: SkinDegradationScreen,
  },
} satisfies Feature;
