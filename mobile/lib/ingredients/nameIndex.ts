import { createLazyGetter } from './lazy';
import { getIngredientByInci, getIngredients } from './library';
import { buildNameKey, normalizeText } from './normalize';
import type { Ingredient } from './types';

export interface NameIndexEntry {
  ingredient: Ingredient;
  /** The normalized INCI name, aliases and common name. */
  names: string[];
  /** `names` as "| aqua | purified water |", so that one `includes` finds a name or a word. */
  text: string;
  /** The keys of the INCI name and the aliases, as "|aqua|purifiedwater|". */
  keys: string;
}

function buildEntry(ingredient: Ingredient): NameIndexEntry {
  const names = [ingredient.inci, ...ingredient.aliases].map(normalizeText);
  const keys = `|${names.join('|').replaceAll(' ', '')}|`;
  if (ingredient.commonName !== ingredient.inci) names.push(normalizeText(ingredient.commonName));
  return { ingredient, names, text: `| ${names.join(' | ')} |`, keys };
}

export const getNameIndex = createLazyGetter(() => getIngredients().map(buildEntry));

/** Looks an ingredient up by INCI name or alias, ignoring case, spacing and punctuation. */
export function findIngredient(name: string): Ingredient | undefined {
  const key = `|${buildNameKey(name)}|`;
  return (
    getIngredientByInci(name) ??
    getNameIndex().find((entry) => entry.keys.includes(key))?.ingredient
  );
}
