import { findIngredient } from './nameIndex';
import { normalizeText } from './normalize';
import { createPhraseMatcher, resolveSensitivity } from './resolveSensitivity';
import type { Ingredient } from './types';

/** A phrase this long also matches inside a word, as "paraben" does in "Isodecylparaben". */
const MIN_SUBSTRING_LENGTH = 7;

/** Returns the `sensitivities` that cover `ingredient`. */
export function matchIngredient(
  ingredient: Ingredient,
  sensitivities: readonly string[],
): string[] {
  return sensitivities.filter((text) => resolveSensitivity(text).ingredients.has(ingredient));
}

/**
 * Returns the `sensitivities` that free text names, directly or by a synonym: "Natural Fragrance
 * Blend" matches both "fragrance" and "perfume".
 */
export function matchText(text: string, sensitivities: readonly string[]): string[] {
  const paddedText = ` ${normalizeText(text)} `;
  const isInText = (phrase: string): boolean =>
    createPhraseMatcher(phrase)(paddedText) ||
    (phrase.length >= MIN_SUBSTRING_LENGTH && paddedText.includes(phrase));
  return sensitivities.filter((sensitivity) => getPhrases(sensitivity).some(isInText));
}

function getPhrases(sensitivity: string): string[] {
  const { phrase, kind, groups } = resolveSensitivity(sensitivity);
  if (phrase === '') return [];
  const ingredient = kind === 'ingredient' ? findIngredient(phrase) : undefined;
  const synonyms = ingredient
    ? [ingredient.inci, ...ingredient.aliases]
    : groups.flatMap((group) => group.terms);
  return [phrase, ...synonyms.map(normalizeText)];
}
