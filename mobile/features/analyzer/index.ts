export { PersonAnalyses } from './components/PersonAnalyses';
export { SkinAnalyzerCard } from './components/SkinAnalyzerCard';
export { analyzerFeature } from './feature';
export { useLatestAnalysis } from './hooks/useAnalyses';
export type { Analysis, Measurement } from './schema';
