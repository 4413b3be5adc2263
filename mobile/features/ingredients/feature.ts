import type { Feature } from '@/lib/feature';

import { IngredientCategoryScreen } from './screens/IngredientCategoryScreen';
import { IngredientCheckerScreen } from './screens/IngredientCheckerScreen';
import { IngredientScreen } from './screens/IngredientScreen';

export const ingredientsFeature = {
  screens: {
    IngredientChecker: IngredientCheckerScreen,
    IngredientCategory: IngredientCategoryScreen,
    Ingredient: IngredientScreen,
  },
} satisfies Feature;
