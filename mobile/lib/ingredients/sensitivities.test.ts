import { assert, constantFrom, property } from 'fast-check';

import {
  addSensitivities,
  describeCoverage,
  findIngredient,
  getIngredients,
  matchIngredient,
  matchText,
  resolveSensitivity,
  SENSITIVITY_GROUPS,
  splitSensitivities,
} from '.';

function isCovered(name: string, sensitivity: string) {
  return matchIngredient(findIngredient(name)!, [sensitivity]).length > 0;
}

describe('matchIngredient', () => {
  test.each([
    ['fragrance', 'Parfum'],
    ['fragrance', 'Aroma'],
    ['fragrance', 'Linalool'],
    ['fragrance', 'Lavandula Angustifolia Oil'],
    ['Perfume ', 'Limonene'],
    ['nuts', 'Prunus Amygdalus Dulcis Oil'],
    ['Nut allergy', 'Arachis Hypogaea Oil'],
    ['almonds', 'Prunus Amygdalus Dulcis Oil'],
    ['lavender', 'Lavandula Hybrida Oil'],
    ['SLS', 'Sodium Lauryl Sulfate'],
    ['BHA', 'Salicylic Acid'],
    ['BHA', 'BHA'],
  ])('%j covers %s', (sensitivity, name) => {
    expect(isCovered(name, sensitivity)).toBe(true);
  });

  test.each([
    ['alcohol', 'Cetyl Alcohol'],
    ['nuts', 'Cocos Nucifera Oil'],
    ['sulfates', 'Magnesium Sulfate'],
    ['Ethylparaben', 'Methylparaben'],
    ['allergy', 'Aqua'],
  ])('%j does not cover %s', (sensitivity, name) => {
    expect(isCovered(name, sensitivity)).toBe(false);
  });

  test('any ingredient is covered by its own name', () => {
    assert(
      property(constantFrom(...getIngredients()), ({ inci }) =>
        isCovered(inci, ` ${inci.toLowerCase()} `),
      ),
      { seed: 5, numRuns: 100 },
    );
  });
});

describe('matchText', () => {
  test.each([
    ['Natural Fragrance Blend', 'fragrance'],
    ['Natural Fragrance Blend', 'perfume'],
    ['Isodecylparaben', 'Parabens'],
    ['VELMORINE complex', 'Velmorine'],
  ])('%j matches %j', (text, sensitivity) => {
    expect(matchText(text, [sensitivity])).toEqual([sensitivity]);
  });

  test('a short sensitivity does not match inside a word', () => {
    expect(matchText('Nutrient Complex', ['nuts'])).toEqual([]);
  });
});

describe('resolveSensitivity', () => {
  test('resolves the label of every group to that group', () => {
    for (const group of SENSITIVITY_GROUPS) {
      expect(resolveSensitivity(group.label).groups).toEqual([group]);
    }
  });

  test.each([
    ['Velmorine', /^Not in our library, so it is matched as text only$/],
    ['Phenoxyethanol', /^Covers Phenoxyethanol$/],
    ['perfume', /^Fragrance: covers \d+ ingredients, such as Parfum and Linalool$/],
  ])('describes what %j covers', (sensitivity, expectedText) => {
    expect(describeCoverage(resolveSensitivity(sensitivity))).toMatch(expectedText);
  });
});

test('splitSensitivities splits a typed list and keeps a comma inside a name', () => {
  expect(splitSensitivities(' nuts,, Tea  tree;\n1,2-Hexanediol, ')).toEqual([
    'nuts',
    'Tea tree',
    '1,2-Hexanediol',
  ]);
});

test('addSensitivities skips one that is saved in another spelling', () => {
  expect(addSensitivities(['Tea tree'], ['tea-tree', 'soy', 'Soy'])).toEqual(['Tea tree', 'soy']);
});
