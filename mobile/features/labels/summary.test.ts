import { buildLabelEntry, buildUnknownEntry } from '@/test/builders/labels';

import { checkEntries, isUnknown } from './checkEntries';
import { describeLimits, describeMatches, describeNoMatch } from './summary';

test('names the matches of each sensitivity in label order', () => {
  const entries = ['Aqua', 'Parfum', 'Lanolin', 'Linalool'].map((inci) => buildLabelEntry(inci));
  const sensitivities = ['fragrance', 'soy', 'wool'];

  expect(describeMatches(checkEntries(entries, sensitivities), sensitivities)).toEqual([
    'Parfum and Linalool match “fragrance”.',
    'Lanolin matches “wool”.',
  ]);
});

test('matches an Unknown entry as text', () => {
  const [entry] = checkEntries([buildUnknownEntry('Natural Fragrance Blend')], ['fragrance']);

  expect(entry?.matchedSensitivities).toEqual(['fragrance']);
});

test('matches an unresolved sensitivity against the printed text of a recognized entry', () => {
  const [entry] = checkEntries(
    [buildLabelEntry('Glycerin', { text: 'Glycerin (Velmorine)' })],
    ['velmorine'],
  );

  expect(entry?.matchedSensitivities).toEqual(['velmorine']);
});

test('does not match a group against the printed text of a recognized entry', () => {
  const [entry] = checkEntries([buildLabelEntry('Cetyl Alcohol')], ['alcohol']);

  expect(entry?.matchedSensitivities).toEqual([]);
});

test('treats a name that only a newer server knows as Unknown', () => {
  expect(checkEntries([buildLabelEntry('Velmorine')], []).map(isUnknown)).toEqual([true]);
});

test('counts unrecognized entries when nothing matches', () => {
  const entries = [
    buildLabelEntry('Aqua'),
    buildLabelEntry('Talc'),
    buildUnknownEntry('Velmorine'),
  ];

  expect(describeNoMatch(checkEntries(entries, ['soy']))).toBe(
    'No match among 2 recognized ingredients; 1 not recognized',
  );
});

test('reports Unknown entries and text-only sensitivities as limits', () => {
  const sensitivities = ['soy', 'zorbium'];
  const entries = checkEntries([buildUnknownEntry('Velmorine')], sensitivities);

  expect(describeLimits(entries, sensitivities)).toEqual([
    '1 Unknown entry may still be a concern.',
    '“zorbium” is not in our library, so it was matched as text only.',
  ]);
});
