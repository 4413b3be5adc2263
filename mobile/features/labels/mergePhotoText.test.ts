import { assert, integer, property } from 'fast-check';

import { mergePhotoText } from './mergePhotoText';

const LABEL_LINES = [
  'Aqua, Glycerin, Cetearyl Alcohol, Niacinamide,',
  'Dimethicone, Sodium Hyaluronate, Tocopherol,',
  'Xanthan Gum, Phenoxyethanol, Parfum, Linalool.',
];

test('the first photo becomes the text', () => {
  expect(mergePhotoText('', 'Aqua, Glycerin')).toBe('Aqua, Glycerin');
});

test('overlapping left and right parts give the whole label wherever it was cut', () => {
  assert(
    property(integer({ min: 16, max: 36 }), (column) => {
      const left = LABEL_LINES.map((line) => line.slice(0, column)).join('\n');
      const right = LABEL_LINES.map((line) => line.slice(column - 12)).join('\n');

      expect(mergePhotoText(left, right)).toBe(LABEL_LINES.join('\n'));
    }),
    { seed: 5 },
  );
});

test('a misread character at the edge of a photo does not prevent the merge', () => {
  const text = mergePhotoText(
    'Aqua, Glycerin, Cetc\nTalc, Dimethicone, M!',
    'Clycerin, Cetyl Alcohol,\nJimethicone, Mica',
  );

  expect(text).toBe('Aqua, Glycerin, Cetyl Alcohol,\nTalc, Dimethicone, Mica');
});

test('a single coincidental overlap is appended, not merged', () => {
  const text = mergePhotoText('Aqua, Potassium\nSorbate,', 'Potassium Hydroxide');

  expect(text).toBe('Aqua, Potassium\nSorbate,\nPotassium Hydroxide');
});
