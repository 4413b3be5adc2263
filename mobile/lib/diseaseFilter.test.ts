import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { redactDiseaseNames, REFERRAL_MESSAGE } from './diseaseFilter';
import { getIngredients } from './ingredients';

const PATHOLOGY_DIRECTORY = path.join(__dirname, '../../backend/content/pathology');

/** Names in the pathology guide that describe appearance, not a disease. */
// prettier-ignore
const APPEARANCE_NAMES = [
  'Atrophic scars', 'Beauty mark', 'Blackheads', 'Boxcar scars', 'Broken capillaries', 'Bruising',
  'Campbell de Morgan spot', 'Chicken skin', 'Comedones', 'Common mole', 'Couperose',
  'Enlarged oil glands', 'Ephelides', 'Freckles', 'Ice pick scars', 'Ingrown hairs', 'Liver spot',
  'Milk spots', 'Pitted scars', 'Razor bumps', 'Red mole', 'Sebaceous filaments', 'Skin tags',
  'Spider veins', 'Stretch marks', 'Striae distensae', 'Striae gravidarum', 'White sun spots',
  'Whiteheads', 'Wisdom spot',
];

function readPathologyNames() {
  return readdirSync(PATHOLOGY_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.toml'))
    .map((fileName) => readFileSync(path.join(PATHOLOGY_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/^(?:name|aliases) = (.+)$/gm)])
    .flatMap(([, value]): string | string[] => JSON.parse(value!));
}

test('replaces every name and alias in the pathology guide except those for appearance', () => {
  const unchangedNames = readPathologyNames().filter((name) => redactDiseaseNames(name) === name);

  expect(unchangedNames.sort()).toEqual(APPEARANCE_NAMES);
});

test.each([
  'Signs of ROSACEA on both cheeks.',
  'For acne-prone skin',
  'Acneic skin',
  'Eczematous patches',
  'Two melanomas',
  'Actinic keratoses',
  'Eczéma',
  'Athlete’s  foot',
])('replaces the whole of %j', (text) => {
  expect(redactDiseaseNames(text)).toBe('Consider referral to a medical professional.');
});

test.each([
  'Dark spots, redness and breakouts',
  'This is not a diagnosis.',
  'Reverse osmosis water',
  'Boiled linseed aroma',
  'Cucumber slices',
])('keeps %j', (text) => {
  expect(redactDiseaseNames(text)).toBe(text);
});

test('keeps every ingredient name', () => {
  const names = getIngredients().flatMap(({ inci, aliases }) => [inci, ...aliases]);

  expect(names.filter((name) => redactDiseaseNames(name) === REFERRAL_MESSAGE)).toEqual([]);
});
