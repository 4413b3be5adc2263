import rules from '@data/routine-rules.json';
import fc from 'fast-check';

import { type Contraindication, contraindicationLabels } from '@/constants/skin';
import { SENSITIVITY_GROUPS } from '@/lib/ingredients';
import { listKeys } from '@/lib/options';
import { buildStep, buildSunscreenStep } from '@/test/builders/routines';

import type { Step } from '../schema';
import { type CheckInput, checkRoutine } from './checks';
import { EVERY_DAY } from './weekdays';

const sunscreen = buildSunscreenStep();

function checkSteps(
  steps: Step[],
  profile: Partial<CheckInput['profile']> = {},
  otherSteps: Step[] = [],
) {
  return checkRoutine({
    steps,
    otherSteps,
    profile: { sensitivities: [], contraindications: [], ...profile },
    today: '2027-01-09',
  });
}

function listKinds(steps: Step[], profile?: Partial<CheckInput['profile']>) {
  return checkSteps([...steps, sunscreen], profile).map(({ kind }) => kind);
}

describe('contraindications', () => {
  const actives = [
    'Retinol',
    'Hydroquinone',
    'Alpha-Arbutin',
    'Salicylic Acid',
    'Glycolic Acid',
    'Papain',
    'Benzoyl Peroxide',
    'Ascorbic Acid',
    'Salix Alba Bark Extract',
    'Methyl Salicylate',
    'Niacinamide',
  ];

  test.each<[Contraindication, string[]]>([
    ['pregnant_or_nursing', ['Retinol', 'Hydroquinone', 'Alpha-Arbutin', 'Salicylic Acid']],
    [
      'recent_isotretinoin',
      ['Retinol', 'Salicylic Acid', 'Glycolic Acid', 'Papain', 'Benzoyl Peroxide'],
    ],
    ['prescription_retinoid', ['Retinol', 'Salicylic Acid', 'Glycolic Acid']],
    ['recent_procedure', ['Retinol', 'Salicylic Acid', 'Glycolic Acid', 'Papain', 'Ascorbic Acid']],
    ['aspirin_allergy', ['Salicylic Acid', 'Salix Alba Bark Extract', 'Methyl Salicylate']],
  ])('%s warns about exactly %j', (contraindication, expectedActives) => {
    const flaggedActives = actives.filter((active) =>
      listKinds([buildStep('Serum', { actives: [active] })], {
        contraindications: [contraindication],
      }).includes('contraindication'),
    );
    expect(flaggedActives).toEqual(expectedActives);
  });

  test.each(['RETINOL serum', 'Retin-A', 'Tri-Luma', '2% BHA liquid', 'retinol0.5%'])(
    'the product name %j counts without actives',
    (product) => {
      expect(
        listKinds([buildStep(product)], { contraindications: ['pregnant_or_nursing'] }),
      ).toEqual(['contraindication']);
    },
  );

  test.each(['Retinol-free cream', 'Bakuchiol retinol alternative'])(
    '%j has no retinoid',
    (product) => {
      expect(
        listKinds([buildStep(product)], { contraindications: ['pregnant_or_nursing'] }),
      ).toEqual([]);
    },
  );

  test('a scanned label counts beyond the actives', () => {
    const step = buildStep('Night cream', { labelIngredients: ['Aqua', 'Retinyl Palmitate'] });
    expect(listKinds([step], { contraindications: ['pregnant_or_nursing'] })).toEqual([
      'contraindication',
    ]);
  });

  test('BHA is salicylic acid as an active and a preservative on a label', () => {
    const steps = [
      buildStep('Toner', { actives: ['BHA'] }),
      buildStep('Balm', { labelIngredients: ['BHA'] }),
    ];
    expect(
      checkSteps([...steps, sunscreen], { contraindications: ['aspirin_allergy'] }),
    ).toMatchObject([
      { message: 'Toner has salicylic acid. It is chemically related to aspirin.' },
    ]);
  });

  test('the prescribed retinoid is not a second retinoid', () => {
    expect(
      listKinds([buildStep('Tretinoin 0.025%')], { contraindications: ['prescription_retinoid'] }),
    ).toEqual([]);
  });

  test('a prescription gets a referral to its prescriber instead of a fix', () => {
    const [warning] = checkSteps([buildStep('Tretinoin')], {
      contraindications: ['pregnant_or_nursing'],
    });
    expect(warning).toMatchObject({
      fix: null,
      message: expect.stringContaining('Talk to the prescriber'),
    });
  });
});

describe('sensitivities', () => {
  test.each([
    ['Perfume ', buildStep('Day lotion', { labelIngredients: ['Aqua', 'Linalool'] })],
    ['vitamin b3', buildStep('Serum', { actives: ['Niacinamide'] })],
    ['nuts', buildStep('Whipped shea butter')],
    ['fragrance', buildStep('Scented lotion')],
    ['glowtox', buildStep('Glowtox night drops')],
  ])('%j matches its step', (sensitivity, step) => {
    expect(listKinds([step], { sensitivities: [sensitivity] })).toEqual(['sensitivity']);
  });

  test.each([
    ['fragrance', 'Fragrance-free lotion'],
    ['AHAs', 'Hyaluronic acid serum'],
    ['milk', 'Ceramide cream'],
  ])('%j does not match %j', (sensitivity, product) => {
    expect(listKinds([buildStep(product)], { sensitivities: [sensitivity] })).toEqual([]);
  });
});

describe('conflicts', () => {
  test.each([
    ['Retinol serum', 'Glycolic toner'],
    ['Benzoyl peroxide gel', 'Retinal cream'],
    ['Lactic acid serum', 'Sugar scrub'],
  ])('%j conflicts with %j', (first, second) => {
    expect(listKinds([buildStep(first), buildStep(second)])).toEqual(['conflict']);
  });

  test('niacinamide does not conflict with vitamin C', () => {
    expect(listKinds([buildStep('Niacinamide'), buildStep('Vitamin C')])).toEqual([]);
  });

  test('a morning step does not conflict with an evening step', () => {
    expect(listKinds([buildStep('Glycolic toner', { time: 'am' }), buildStep('Retinol')])).toEqual(
      [],
    );
  });

  test('the fix moves a shared day to the next free one', () => {
    const steps = [
      buildStep('Glycolic toner', { weekdays: [1, 4] }),
      buildStep('Retinol', { weekdays: [1, 3, 6] }),
    ];
    const [{ title, fix }] = checkSteps(steps);
    expect(title).toBe('Glycolic toner and Retinol share Monday');
    expect(fix!.label).toBe('Move Retinol to Tuesday');
    expect(fix!.apply(steps)[1].weekdays).toEqual([2, 3, 6]);
  });

  test('the fix alternates two daily steps, with the exfoliant on fewer days', () => {
    const steps = [buildStep('Glycolic toner'), buildStep('Retinol')];
    const fixedSteps = checkSteps(steps)[0].fix!.apply(steps);
    expect(fixedSteps.map(({ weekdays }) => weekdays)).toEqual([
      [1, 4],
      [0, 2, 3, 5, 6],
    ]);
  });

  test('a step of another active routine conflicts too', () => {
    expect(
      checkSteps([buildStep('Retinol')], {}, [buildStep('Glycolic toner'), sunscreen]),
    ).toMatchObject([
      { message: 'Together they can irritate. Glycolic toner is in another routine.' },
    ]);
  });
});

describe('sunscreen', () => {
  test.each([
    ['none', [], 'No morning sunscreen'],
    ['an evening one', [buildSunscreenStep({ time: 'pm' })], 'No morning sunscreen'],
    [
      'one that starts later',
      [buildSunscreenStep({ startDate: '2027-02-01' })],
      'No morning sunscreen',
    ],
    [
      'one on workdays',
      [buildSunscreenStep({ weekdays: [1, 2, 3, 4, 5] })],
      'No sunscreen on Sunday and Saturday',
    ],
  ])('a retinoid with %s is flagged', (_, sunscreens, expectedTitle) => {
    expect(checkSteps([buildStep('Retinol'), ...sunscreens])).toMatchObject([
      { title: expectedTitle },
    ]);
  });

  test('a moisturizer with SPF counts', () => {
    const moisturizer = buildStep('Day cream SPF30', { time: 'am', action: 'Moisturize' });
    expect(checkSteps([buildStep('Lactic acid'), moisturizer])).toEqual([]);
  });

  test('a prescription retinoid needs sunscreen even when it is not a step', () => {
    expect(checkSteps([], { contraindications: ['prescription_retinoid'] })).toMatchObject([
      { kind: 'sunscreen' },
    ]);
  });
});

test('the name of a generated product raises no warning that its actives do not', () => {
  const { cleansers, moisturizers, sunscreens, treatments, botanicals } = rules;
  const profile = {
    contraindications: listKeys(contraindicationLabels),
    sensitivities: SENSITIVITY_GROUPS.map(({ label }) => label),
  };
  for (const { name, actives } of [
    cleansers,
    moisturizers,
    sunscreens,
    treatments,
    botanicals,
  ].flat()) {
    const [kinds, expectedKinds] = [name, 'Product'].map((product) =>
      listKinds([buildStep(product, { actives })], profile),
    );
    expect({ name, kinds }).toEqual({ name, kinds: expectedKinds });
  }
});

describe('any routine', () => {
  const stepArbitrary = fc
    .record({
      product: fc.constantFrom(
        'Retinol',
        'Tretinoin',
        'Glycolic toner',
        'BHA liquid',
        'Enzyme mask',
        'Benzoyl peroxide',
        'Vitamin C',
        'Niacinamide',
        'SPF 50',
      ),
      time: fc.constantFrom('am', 'pm'),
      weekdays: fc.oneof(fc.constant([...EVERY_DAY]), fc.subarray(EVERY_DAY, { minLength: 1 })),
    })
    .map(({ product, time, weekdays }) => buildStep(product, { time, weekdays: [...weekdays] }));
  const routineArbitrary = fc.record({
    steps: fc.array(stepArbitrary, { maxLength: 8 }),
    profile: fc.record({
      contraindications: fc.subarray(listKeys(contraindicationLabels), { maxLength: 2 }),
      sensitivities: fc.subarray(['niacinamide', 'retinoids']),
    }),
  });

  test('every fix leaves fewer warnings', () => {
    fc.assert(
      fc.property(routineArbitrary, ({ steps, profile }) => {
        const warnings = checkSteps(steps, profile);
        return warnings.every(
          ({ fix }) => !fix || checkSteps(fix.apply(steps), profile).length < warnings.length,
        );
      }),
    );
  });

  test('no fix changes a prescription', () => {
    const listPrescriptions = (steps: Step[]) =>
      steps.filter(({ product }) => product === 'Tretinoin');
    fc.assert(
      fc.property(routineArbitrary, ({ steps, profile }) => {
        for (const { fix } of checkSteps(steps, profile)) {
          expect(listPrescriptions(fix?.apply(steps) ?? steps)).toEqual(listPrescriptions(steps));
        }
      }),
    );
  });
});
