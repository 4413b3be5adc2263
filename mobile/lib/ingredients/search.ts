import Fuse from 'fuse.js';

import { getNameIndex, type NameIndexEntry } from './nameIndex';
import { normalizeText } from './normalize';
import type { Ingredient } from './types';

const MIN_FUZZY_QUERY_LENGTH = 4;
const MAX_FUZZY_QUERY_LENGTH = 48;
const FUZZY_CANDIDATE_COUNT = 60;
const MAX_FUZZY_RESULT_COUNT = 20;
const FUSE_THRESHOLD = 0.3;

export interface SearchResult {
  ingredients: Ingredient[];
  /** True when nothing matched as typed and `ingredients` are similar spellings. */
  isApproximate: boolean;
}

/** Searches INCI names, common names and aliases. Fuse runs only when no name matches as typed. */
export function searchIngredients(query: string): SearchResult {
  const ingredients = searchByPrefix(normalizeText(query));
  return ingredients.length > 0
    ? { ingredients, isApproximate: false }
    : { ingredients: findSimilarIngredients(query), isApproximate: true };
}

/** Returns exact matches, then name prefixes, then word prefixes, each in library order. */
function searchByPrefix(query: string): Ingredient[] {
  if (query === '') return [];
  const keyPrefix = `|${query.replaceAll(' ', '')}`;
  const exactKey = `${keyPrefix}|`;
  const namePrefix = `| ${query}`;
  const exactName = `${namePrefix} |`;
  const wordPrefixes = query.split(' ').map((word) => ` ${word}`);

  const exactMatches: Ingredient[] = [];
  const nameMatches: Ingredient[] = [];
  const wordMatches: Ingredient[] = [];
  for (const { ingredient, text, keys } of getNameIndex()) {
    if (keys.includes(keyPrefix) || text.includes(namePrefix)) {
      if (keys.includes(exactKey)) exactMatches.unshift(ingredient);
      else if (text.includes(exactName)) exactMatches.push(ingredient);
      else nameMatches.push(ingredient);
    } else if (wordPrefixes.every((prefix) => text.includes(prefix))) {
      wordMatches.push(ingredient);
    }
  }
  return [...exactMatches, ...nameMatches, ...wordMatches];
}

/** Returns the ingredients whose names are spelled like `text`, closest first. */
function findSimilarIngredients(text: string): Ingredient[] {
  const query = normalizeText(text).slice(0, MAX_FUZZY_QUERY_LENGTH);
  if (query.length < MIN_FUZZY_QUERY_LENGTH) return [];

  // Fuse keeps the input order for equal scores, so the name nearest in length wins a tie.
  const getLengthDifference = (name: string): number => Math.abs(name.length - query.length);
  const candidates = selectFuzzyCandidates(query)
    .flatMap(({ ingredient, names }) => names.map((name) => ({ ingredient, name })))
    .sort((left, right) => getLengthDifference(left.name) - getLengthDifference(right.name));
  const fuse = new Fuse(candidates, {
    keys: ['name'],
    threshold: FUSE_THRESHOLD,
    ignoreLocation: true,
    ignoreFieldNorm: true,
  });
  const ingredients = new Set(fuse.search(query).map(({ item }) => item.ingredient));
  return [...ingredients].slice(0, MAX_FUZZY_RESULT_COUNT);
}

/** Returns the entries that share the most trigrams with `query`. Fuse is too slow for them all. */
function selectFuzzyCandidates(query: string): NameIndexEntry[] {
  const trigrams = Array.from(query, (_, index) => ` ${query} `.slice(index, index + 3));
  const entriesByMissCount = trigrams.map((): NameIndexEntry[] => []);
  for (const entry of getNameIndex()) {
    const missCount = trigrams.filter((trigram) => !entry.text.includes(trigram)).length;
    entriesByMissCount[missCount]?.push(entry);
  }
  return entriesByMissCount.flat().slice(0, FUZZY_CANDIDATE_COUNT);
}
