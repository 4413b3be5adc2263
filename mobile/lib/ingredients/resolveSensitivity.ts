import { getIngredients } from './library';
import { getNameIndex } from './nameIndex';
import { buildNameKey, normalizeText } from './normalize';
import type { Ingredient, SensitivityGroup } from './types';
import { SENSITIVITY_GROUPS } from './vocabulary';

const IGNORED_WORDS = new Set([
  'allergy',
  'allergies',
  'allergic',
  'sensitivity',
  'sensitive',
  'to',
]);
const EXAMPLE_COUNT = 2;

export interface ResolvedSensitivity {
  /** The sensitivity as saved. */
  text: string;
  /** `text` normalized and without words such as "allergy". */
  phrase: string;
  /** With `text`, the library has nothing by this name and only printed text can match. */
  kind: 'group' | 'ingredient' | 'text';
  groups: SensitivityGroup[];
  /** Everything that the sensitivity covers, most frequently used first. */
  ingredients: ReadonlySet<Ingredient>;
}

const resolutionCache = new Map<string, ResolvedSensitivity>();

/**
 * Resolves a typed sensitivity to the groups that list it as a term or, if there are none, to the
 * ingredients that have it in a name. The server's routine generator applies the same rule.
 */
export function resolveSensitivity(text: string): ResolvedSensitivity {
  const resolved = resolutionCache.get(text) ?? buildResolution(text);
  resolutionCache.set(text, resolved);
  return resolved;
}

function buildResolution(text: string): ResolvedSensitivity {
  const words = normalizeText(text).split(' ');
  const phrase = words.filter((word) => !IGNORED_WORDS.has(word)).join(' ');
  const groups = findGroupsByTerm(phrase);
  if (groups.length > 0) {
    const members = getIngredients().filter((ingredient) =>
      groups.some((group) => ingredient.groups.includes(group.id)),
    );
    return { text, phrase, kind: 'group', groups, ingredients: new Set(members) };
  }
  const ingredients = new Set(findIngredientsByPhrase(phrase));
  return { text, phrase, kind: ingredients.size > 0 ? 'ingredient' : 'text', groups, ingredients };
}

function findGroupsByTerm(phrase: string): SensitivityGroup[] {
  const key = buildNameKey(phrase);
  return SENSITIVITY_GROUPS.filter((group) =>
    [group.label, ...group.terms].some((term) => buildNameKey(term) === key),
  );
}

function findIngredientsByPhrase(phrase: string): Ingredient[] {
  if (phrase === '') return [];
  const key = `|${buildNameKey(phrase)}|`;
  const containsPhrase = createPhraseMatcher(phrase);
  return getNameIndex()
    .filter(({ text, keys }) => keys.includes(key) || containsPhrase(text))
    .map(({ ingredient }) => ingredient);
}

/**
 * Returns a test for `phrase` as whole words, with or without a final "s". The tested text must be
 * normalized and padded with spaces.
 */
export function createPhraseMatcher(phrase: string): (paddedText: string) => boolean {
  const singular = ` ${phrase.replace(/s$/, '')} `;
  const plural = `${singular.trimEnd()}s `;
  return (paddedText) => paddedText.includes(singular) || paddedText.includes(plural);
}

/** Returns one line for the user that says what a sensitivity covers. */
export function describeCoverage({ kind, groups, ingredients }: ResolvedSensitivity): string {
  if (kind === 'text') return 'Not in our library, so it is matched as text only';
  const names = [...ingredients].slice(0, EXAMPLE_COUNT).map(({ inci }) => inci);
  const examples = names.join(' and ');
  if (ingredients.size <= EXAMPLE_COUNT) return `Covers ${examples}`;
  const subject =
    kind === 'group' ? `${groups.map(({ label }) => label).join(', ')}: covers` : 'Covers';
  return `${subject} ${ingredients.size} ingredients, such as ${examples}`;
}

/** Splits typed input such as "nuts, Perfume " into sensitivities. "1,2-Hexanediol" stays whole. */
export function splitSensitivities(input: string): string[] {
  return input
    .split(/[;\r\n]|,(?!\d)/)
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter((part) => normalizeText(part) !== '');
}

/** Returns `saved` followed by the `additions` that it lacks, ignoring case and punctuation. */
export function addSensitivities(saved: readonly string[], additions: readonly string[]): string[] {
  const all = [...saved, ...additions];
  const keys = all.map(buildNameKey);
  return all.filter((text, index) => keys.indexOf(buildNameKey(text)) === index);
}
