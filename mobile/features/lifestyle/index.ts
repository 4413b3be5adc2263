export { LatestInsight } from './components/LatestInsight';
export { SLEEP_RANGE, SUN_RANGE } from './components/LogFields';
export { StressRow } from './components/StressRow';
export { lifestyleFeature } from './feature';
export { useRecentLogs } from './hooks';
export { calculateAverage } from './rules/habits';
export { DEFAULT_LOG_VALUES } from './rules/initialValues';
export type { LifestyleLog } from './schema';
