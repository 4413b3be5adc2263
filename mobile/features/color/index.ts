export { PersonColorResults } from './components/PersonColorResults';
export { colorFeature } from './feature';
export type { ColorResult } from './schema';
