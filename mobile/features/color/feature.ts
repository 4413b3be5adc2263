import { NARROW_BACK_SWIPE_OPTIONS } from '@/hooks/useStackOptions';
import type { Feature } from '@/lib/feature';

import { colorResultCollection } from './schema';
import { ColorAnalyzerScreen } from './screens/ColorAnalyzerScreen';
import { ColorResultScreen } from './screens/ColorResultScreen';

export const colorFeature = {
  collections: [colorResultCollection],
  screens: {
    ColorAnalyzer: { screen: ColorAnalyzerScreen, options: NARROW_BACK_SWIPE_OPTIONS },
    ColorResult: ColorResultScreen,
  },
} satisfies Feature;
