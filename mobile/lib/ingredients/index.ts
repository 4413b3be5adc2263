export { getIngredientByInci, getIngredients } from './library';
export { matchIngredient, matchText } from './matchSensitivities';
export { findIngredient, getNameIndex } from './nameIndex';
export { buildNameKey, normalizeText } from './normalize';
export {
  addSensitivities,
  createPhraseMatcher,
  describeCoverage,
  resolveSensitivity,
  splitSensitivities,
  type ResolvedSensitivity,
} from './resolveSensitivity';
export { searchIngredients } from './search';
export type { Ingredient, IngredientFunction, SensitivityGroup } from './types';
export { getFunctions, getGroups, INGREDIENT_FUNCTIONS, SENSITIVITY_GROUPS } from './vocabulary';
