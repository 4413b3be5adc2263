import vocabulary from '@data/ingredient-vocabulary.json';

import type { IngredientFunction, SensitivityGroup } from './types';

export const INGREDIENT_FUNCTIONS: readonly IngredientFunction[] = vocabulary.functions;
export const SENSITIVITY_GROUPS: readonly SensitivityGroup[] = vocabulary.groups;

/** Returns the functions with the given ids, in that order. */
export function getFunctions(functionIds: readonly string[]): IngredientFunction[] {
  return functionIds.flatMap((id) => INGREDIENT_FUNCTIONS.find((item) => item.id === id) ?? []);
}

export function getGroups(groupIds: readonly string[]): SensitivityGroup[] {
  return SENSITIVITY_GROUPS.filter((group) => groupIds.includes(group.id));
}
