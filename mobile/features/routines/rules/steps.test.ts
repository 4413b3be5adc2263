import { buildProfile } from '@/test/builders/people';
import { buildRoutine, buildStep } from '@/test/builders/routines';

import type { Step } from '../schema';
import { pickLabelActives } from './actives';
import { addActives, applyStepForm } from './stepForm';
import { moveStep, upsertStep } from './steps';
import { suggestBasicSteps, suggestMildTreatments } from './suggestions';

function listProducts(steps: Step[]) {
  return steps.map(({ product }) => product);
}

test('a new step is placed by its action', () => {
  const steps = upsertStep(
    buildRoutine().steps,
    buildStep('Toner', { time: 'am', action: 'Tone' }),
  );
  expect(listProducts(steps).slice(0, 3)).toEqual(['Cream cleanser', 'Toner', 'Niacinamide serum']);
});

test('an edited step keeps its position', () => {
  const { steps } = buildRoutine();
  expect(listProducts(upsertStep(steps, { ...steps[0], action: 'Protect' }))).toEqual(
    listProducts(steps),
  );
});

test.each([
  [0, 2, ['morning', 'b', 'c', 'a']],
  [2, 0, ['c', 'a', 'morning', 'b']],
])('a move from index %i to %i counts one time of day only', (fromIndex, toIndex, expected) => {
  const steps = [
    buildStep('a'),
    buildStep('morning', { time: 'am' }),
    buildStep('b'),
    buildStep('c'),
  ];
  expect(listProducts(moveStep(steps, 'pm', fromIndex, toIndex))).toEqual(expected);
});

test('typed actives become INCI names, once each, and an unknown name stays as typed', () => {
  expect(addActives(['Retinol'], ' RETINOL, vitamin b3;glow complex,')).toEqual([
    'Retinol',
    'Niacinamide',
    'glow complex',
  ]);
});

test('a label’s actives exclude its base ingredients', () => {
  expect(pickLabelActives(['Aqua', 'Glycerin', 'Niacinamide', 'Retinol', 'BHA'])).toEqual([
    'Niacinamide',
    'Retinol',
  ]);
});

test('the generator’s reason goes with the active that it explains', () => {
  const step = buildStep('Serum', { actives: ['Retinol'], reason: 'Retinol speeds renewal.' });
  expect(applyStepForm(step, { ...step, actives: [], typedActives: 'bakuchiol' }).reason).toBe('');
});

test('suggested basics follow the skin type and concerns', () => {
  expect(
    listProducts(suggestBasicSteps(buildProfile({ skinType: 'oily', concerns: ['dark_spots'] }))),
  ).toEqual([
    'Gentle foaming cleanser',
    'Light gel moisturizer',
    'Tinted sunscreen SPF 50',
    'Gentle foaming cleanser',
    'Light gel moisturizer',
  ]);
});

test.each<[Parameters<typeof buildProfile>[0], string[]]>([
  [{}, ['Peptide serum', 'Tranexamic acid 3% serum']],
  [{ contraindications: ['pregnant_or_nursing'] }, ['Peptide serum']],
  [{ sensitivities: ['peptides'] }, ['Tranexamic acid 3% serum']],
])('mild suggestions for lines and spots with %j are %j', (answers, expectedProducts) => {
  const profile = buildProfile({ concerns: ['fine_lines', 'dark_spots'], ...answers });
  expect(listProducts(suggestMildTreatments(profile))).toEqual(expectedProducts);
});
