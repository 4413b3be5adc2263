import { assert, constantFrom, property } from 'fast-check';

import { findIngredient, getIngredients, searchIngredients } from '.';

function searchNames(query: string) {
  return searchIngredients(query).ingredients.map(({ inci }) => inci);
}

test.each([
  ['an INCI name', 'Glycerin', 'Glycerin'],
  ['a prefix', 'niac', 'Niacinamide'],
  ['an alias', 'vitamin c', 'Ascorbic Acid'],
  ['a common name', 'shea butter', 'Butyrospermum Parkii Butter'],
  ['words in another order', 'acid hyal', 'Sodium Hyaluronate'],
  ['a name without its hyphen', 'peg100 stearate', 'PEG-100 Stearate'],
  ['accents and stray spaces', '  GLYCÉRIN ', 'Glycerin'],
  ['a wrong letter', 'niacinimide', 'Niacinamide'],
  ['a missing letter', 'retnol', 'Retinol'],
  ['transposed letters', 'glycrein', 'Glycerin'],
])('ranks the intended ingredient first for %s', (_, query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('marks only the results of a misspelling as approximate', () => {
  expect(searchIngredients('retinol').isApproximate).toBe(false);
  expect(searchIngredients('retnol').isApproximate).toBe(true);
});

test.each(['', '   ', '|', '(*', 'zzzzqqqq', '水'])('finds nothing for %j', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('ranks any ingredient first for its own name', () => {
  assert(
    property(constantFrom(...getIngredients()), ({ inci }) => {
      expect(searchNames(inci.toUpperCase())[0]).toBe(inci);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('findIngredient resolves an alias but not part of a name', () => {
  expect(findIngredient(' FRAGRANCE')?.inci).toBe('Parfum');
  expect(findIngredient('Niacinam')).toBeUndefined();
});
