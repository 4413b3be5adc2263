import {
  getIngredientByInci,
  type Ingredient,
  matchIngredient,
  matchText,
  resolveSensitivity,
} from '@/lib/ingredients';

import type { LabelEntry } from './schema';

export interface CheckedEntry {
  entry: LabelEntry;
  /** Zero-based position on the label. */
  index: number;
  /** Undefined for an Unknown entry, and for a name that only a newer server knows. */
  ingredient: Ingredient | undefined;
  name: string;
  matchedSensitivities: string[];
}

/** Checks entries against the bundled library, so a saved scan follows later changes. */
export function checkEntries(
  entries: readonly LabelEntry[],
  sensitivities: readonly string[],
): CheckedEntry[] {
  const textOnlySensitivities = getTextOnlySensitivities(sensitivities);
  return entries.map((entry, index) => {
    const ingredient = entry.inci === null ? undefined : getIngredientByInci(entry.inci);
    const matchedSensitivities = ingredient
      ? [
          ...matchIngredient(ingredient, sensitivities),
          ...matchText(entry.text, textOnlySensitivities),
        ]
      : matchText(entry.text, sensitivities);
    return { entry, index, ingredient, name: ingredient?.inci ?? entry.text, matchedSensitivities };
  });
}

export function getTextOnlySensitivities(sensitivities: readonly string[]): string[] {
  return sensitivities.filter((text) => resolveSensitivity(text).kind === 'text');
}

export function isMatch({ matchedSensitivities }: CheckedEntry): boolean {
  return matchedSensitivities.length > 0;
}

export function isUnknown({ ingredient }: CheckedEntry): boolean {
  return ingredient === undefined;
}
