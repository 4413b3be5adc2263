import type { IconName, Tone } from '@/components/ui';
import type { Ingredient } from '@/lib/ingredients';

export const MAX_COMEDOGENIC_RATING = 5;
const MIN_FLAGGED_COMEDOGENIC_RATING = 3;

export interface IngredientFlag {
  id: 'fragrance' | 'irritant' | 'comedogenic';
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
  includes(ingredient: Ingredient): boolean;
}

export const INGREDIENT_FLAGS: readonly IngredientFlag[] = [
  {
    id: 'fragrance',
    label: 'Fragrance',
    description: 'A scent ingredient. Fragrance is a frequent cause of reactions to cosmetics.',
    icon: 'flower-outline',
    tone: 'info',
    includes: (ingredient) => ingredient.fragrance,
  },
  {
    id: 'irritant',
    label: 'Common irritant',
    description: 'Often reported to sting, dry or sensitize skin. The amount used matters.',
    icon: 'flame-outline',
    tone: 'tertiary',
    includes: (ingredient) => ingredient.irritant,
  },
  {
    id: 'comedogenic',
    label: 'May clog pores',
    description: `Rated ${MIN_FLAGGED_COMEDOGENIC_RATING} or more on the comedogenic scale of 0 to ${MAX_COMEDOGENIC_RATING}.`,
    icon: 'ellipse-outline',
    tone: 'warning',
    includes: (ingredient) => (ingredient.comedogenic ?? 0) >= MIN_FLAGGED_COMEDOGENIC_RATING,
  },
];

export function getFlags(ingredient: Ingredient): IngredientFlag[] {
  return INGREDIENT_FLAGS.filter((flag) => flag.includes(ingredient));
}
