export { PersonAnalyses } from './components/PersonAnalyses';
export { SkinAnalyzerCard } from './components/SkinAnalyzerCard';
export { analyzerFeature } from './feature';
export { useAnalyses, useLatestAnalysis } from './hooks/useAnalyses';
export { type Analysis, analysisCollection, type Measurement } from './schema';
export { getScoreBand, metricLabels } from './scores';
