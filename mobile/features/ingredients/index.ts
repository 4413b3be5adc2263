export { IngredientBadges } from './components/IngredientBadges';
export { describeIngredient, getMainFunctionLabel } from './describeIngredient';
export { ingredientsFeature } from './feature';
export { getFlags } from './flags';
