import type { Contraindication } from '@/constants/skin';
import {
  createPhraseMatcher,
  findIngredient,
  type Ingredient,
  normalizeText,
} from '@/lib/ingredients';

import { type ActiveClass, routineRules } from './ruleData';

/** Words that say what a product lacks: "fragrance free", "no retinol", "retinol alternative". */
const NEGATED_PHRASE = /\S+ (free|alternative)\b|\b(no|without) \S+/g;

const activeClasses = Object.entries(routineRules.classes).map(([id, activeClass]) => {
  const terms = activeClass.terms.map(normalizeText);
  return { ...activeClass, id, terms, termMatchers: terms.map(createPhraseMatcher) };
});

export function normalizeName(name: string): string {
  return normalizeText(name).replace(NEGATED_PHRASE, '');
}

function isMember(ingredient: Ingredient, activeClass: ActiveClass): boolean {
  const { ingredients = [], groups = [], mainFunctions = [] } = activeClass;
  return (
    ingredients.includes(ingredient.inci) ||
    groups.some((id) => ingredient.groups.includes(id)) ||
    mainFunctions.some((id) => id === ingredient.functions[0])
  );
}

export function classifyText(text: string): string[] {
  // Digits separate words, so that "SPF50" has the word "spf".
  const paddedText = ` ${normalizeName(text).replace(/\d/g, ' ')} `;
  return activeClasses
    .filter(({ termMatchers }) => termMatchers.some((isIn) => isIn(paddedText)))
    .map(({ id }) => id);
}

export function classifyLabelEntry(name: string): string[] {
  const ingredient = findIngredient(name);
  if (!ingredient) return classifyText(name);
  return activeClasses
    .filter((activeClass) => isMember(ingredient, activeClass))
    .map(({ id }) => id);
}

/** As an active, "BHA" is the term for salicylic acid. On a label it is a preservative. */
export function classifyActive(name: string): string[] {
  const namedClasses = activeClasses.filter(({ terms }) => terms.includes(normalizeText(name)));
  return [...namedClasses.map(({ id }) => id), ...classifyLabelEntry(name)];
}

export function addIncludingClasses(classIds: readonly string[]): Set<string> {
  const includingClasses = activeClasses.filter(({ includes }) =>
    includes?.some((id) => classIds.includes(id)),
  );
  return new Set([...classIds, ...includingClasses.map(({ id }) => id)]);
}

export function classifyAction(action: string): string[] {
  return activeClasses.filter(({ actions }) => actions?.includes(action)).map(({ id }) => id);
}

export function isContraindicated(
  labelEntryName: string,
  contraindication: Contraindication,
): boolean {
  const classIds = addIncludingClasses(classifyLabelEntry(labelEntryName));
  return routineRules.contraindications[contraindication].omits.some((id) => classIds.has(id));
}
