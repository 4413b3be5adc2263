import { buildNameKey, getFunctions, type Ingredient } from '@/lib/ingredients';

/** Returns the common name, unless it only repeats the INCI name. */
export function getDistinctCommonName({ inci, commonName }: Ingredient): string | undefined {
  return buildNameKey(commonName) === buildNameKey(inci) ? undefined : commonName;
}

export function getMainFunctionLabel(ingredient: Ingredient): string {
  return getFunctions(ingredient.functions)[0]?.label ?? '';
}

/** Returns a row's second line, such as "Coconut Oil · Emollient". */
export function describeIngredient(ingredient: Ingredient): string {
  return [...new Set([getDistinctCommonName(ingredient), getMainFunctionLabel(ingredient)])]
    .filter(Boolean)
    .join(' · ');
}
