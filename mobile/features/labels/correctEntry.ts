import { getMainFunctionLabel } from '@/features/ingredients';
import type { Ingredient } from '@/lib/ingredients';

import type { LabelEntry } from './schema';

/** Returns `entry` as the parser would have, had it read the text as `ingredient`. */
export function correctEntry(entry: LabelEntry, ingredient: Ingredient): LabelEntry {
  return {
    ...entry,
    inci: ingredient.inci,
    function: getMainFunctionLabel(ingredient),
    flags: (['irritant', 'fragrance'] as const).filter((flag) => ingredient[flag]),
    comedogenic: ingredient.comedogenic,
    isCorrected: true,
  };
}
