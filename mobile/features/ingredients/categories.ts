import type { IconName, Tone } from '@/components/ui';
import { type Ingredient, INGREDIENT_FUNCTIONS, SENSITIVITY_GROUPS } from '@/lib/ingredients';

import { INGREDIENT_FLAGS } from './flags';

export const categoryKindLabels = { flag: 'By flag', function: 'By function', group: 'By group' };

export type CategoryKind = keyof typeof categoryKindLabels;

export interface IngredientCategory {
  id: string;
  label: string;
  description: string;
  icon?: IconName;
  tone?: Tone;
  includes(ingredient: Ingredient): boolean;
}

export const categoriesByKind: Record<CategoryKind, readonly IngredientCategory[]> = {
  flag: INGREDIENT_FLAGS,
  function: INGREDIENT_FUNCTIONS.map((item) => ({
    ...item,
    includes: (ingredient) => ingredient.functions.includes(item.id),
  })),
  group: SENSITIVITY_GROUPS.map((group) => ({
    ...group,
    includes: (ingredient) => ingredient.groups.includes(group.id),
  })),
};
