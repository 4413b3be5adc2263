import type { Feature } from '@/lib/feature';

import { analysisCollection } from './schema';
import { AnalysisScreen } from './screens/AnalysisScreen';
import { SkinAnalyzerScreen } from './screens/SkinAnalyzerScreen';

export const analyzerFeature = {
  collections: [analysisCollection],
  screens: { SkinAnalyzer: SkinAnalyzerScreen, Analysis: AnalysisScreen },
} satisfies Feature;
