export { calculatorsFeature } from './feature';
