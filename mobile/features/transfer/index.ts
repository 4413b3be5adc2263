export { transferFeature } from './feature';
