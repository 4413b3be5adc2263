import type { Feature } from '@/lib/feature';

import { colorResultCollection } from './schema';
import { ColorAnalyzerScreen } from './screens/ColorAnalyzerScreen';
import { ColorResultScreen } from './screens/ColorResultScreen';

export const colorFeature = {
  collections: [colorResultCollection],
  screens: {
    // The back swipe starts only in the gutter, so that it does not take over a drag on the photo.
    ColorAnalyzer: { screen: ColorAnalyzerScreen, options: { gestureResponseDistance: 20 } },
    ColorResult: ColorResultScreen,
  },
} satisfies Feature;
