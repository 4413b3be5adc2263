import { z } from 'zod';

import {
  buildNameKey,
  findIngredient,
  getIngredients,
  INGREDIENT_FUNCTIONS,
  SENSITIVITY_GROUPS,
} from '.';
import type { Ingredient } from './types';

const ingredients = getIngredients();

const nameSchema = z.string().regex(/^\S(.*\S)?$/);
const ingredientSchema = z.strictObject({
  inci: nameSchema,
  commonName: nameSchema,
  functions: z.array(z.enum(INGREDIENT_FUNCTIONS.map(({ id }) => id))).min(1),
  comedogenic: z.int().min(0).max(5).nullable(),
  irritant: z.boolean(),
  fragrance: z.boolean(),
  aliases: z.array(nameSchema),
  groups: z.array(z.enum(SENSITIVITY_GROUPS.map(({ id }) => id))),
  description: z.string().endsWith('.').optional(),
});

function listNames(predicate: (ingredient: Ingredient, index: number) => boolean) {
  return ingredients.filter(predicate).map(({ inci }) => inci);
}

test('has at least 3,500 entries', () => {
  expect(ingredients.length).toBeGreaterThanOrEqual(3500);
});

test('every entry matches the schema', () => {
  expect(listNames((ingredient) => !ingredientSchema.safeParse(ingredient).success)).toEqual([]);
});

test('no name or alias occurs twice', () => {
  const keys = ingredients
    .flatMap(({ inci, aliases }) => [inci, ...aliases])
    .map(buildNameKey)
    .sort();

  expect(keys.filter((key, index) => key === keys[index - 1])).toEqual([]);
});

test('the 500 most frequent entries have a description', () => {
  expect(listNames(({ description }, index) => index < 500 && !description)).toEqual([]);
});

test('the fragrance flag and the fragrance group agree', () => {
  expect(listNames(({ fragrance, groups }) => fragrance !== groups.includes('fragrance'))).toEqual(
    [],
  );
});

test('every essential oil is a fragrance', () => {
  expect(
    listNames(({ fragrance, groups }) => groups.includes('essential_oil') && !fragrance),
  ).toEqual([]);
});

test('every group has a member', () => {
  const usedGroupIds = new Set(ingredients.flatMap(({ groups }) => groups));

  expect(SENSITIVITY_GROUPS.filter(({ id }) => !usedGroupIds.has(id))).toEqual([]);
});

test.each([
  ['paraben', /paraben/i],
  ['silicone', /methicon|siloxane/i],
  ['peg', /\bPEG-/],
  ['lanolin', /\blanol/i],
  ['retinoid', /\bretin/i],
  ['isothiazolinone', /isothiazolinone/i],
  ['salicylate', /salicyl/i],
  ['tree_nut', /amygdalus|macadamia|juglans|corylus/i],
  ['coconut', /cocos nucifera/i],
])('the %s group has every name that matches %s', (groupId, pattern) => {
  expect(listNames(({ inci, groups }) => pattern.test(inci) && !groups.includes(groupId))).toEqual(
    [],
  );
});

test('a group includes any ingredient that one of its terms names', () => {
  const uncoveredTerms = SENSITIVITY_GROUPS.flatMap(({ id, terms }) =>
    terms.filter((term) => findIngredient(term)?.groups.includes(id) === false),
  );

  expect(uncoveredTerms).toEqual([]);
});
