import { createLazyGetter } from './lazy';
import type { Ingredient } from './types';

/** Returns the library, most frequently used ingredients first. */
export function getIngredients(): readonly Ingredient[] {
  return require('@data/ingredients.json') as Ingredient[];
}

const getIngredientsByInci = createLazyGetter(
  () => new Map(getIngredients().map((ingredient) => [ingredient.inci, ingredient])),
);

/** Looks an ingredient up by its exact INCI name, without building the name index. */
export function getIngredientByInci(inci: string): Ingredient | undefined {
  return getIngredientsByInci().get(inci);
}
