import fc from 'fast-check';

import { calculateDegradation, describeBestChange, getDegradationBand } from './degradation';

const bestHabits = { sunMin: 0, age: 35, stress: 1, sleepH: 8, isSmoker: false };

const inputsArbitrary = fc.record({
  sunMin: fc.nat(720),
  age: fc.integer({ min: 13, max: 110 }),
  stress: fc.integer({ min: 1, max: 5 }),
  sleepH: fc.nat(16),
  isSmoker: fc.boolean(),
});

describe('calculateDegradation', () => {
  it('scores a stressed, sleepless smoker of 35 in the sun as 77.5', () => {
    expect(
      calculateDegradation({ sunMin: 60, age: 35, stress: 5, sleepH: 4, isSmoker: true }),
    ).toMatchObject({ score: 77.5, band: 'High' });
  });

  it('reaches 100 with every factor past its limit', () => {
    expect(
      calculateDegradation({ sunMin: 600, age: 95, stress: 5, sleepH: 0, isSmoker: true }).score,
    ).toBe(100);
  });

  it('gives no credit for sleep past 8 hours or an age under 20', () => {
    expect(calculateDegradation({ ...bestHabits, age: 15, sleepH: 11 }).score).toBe(3);
  });

  it('never falls with more sun', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const sunnierScore = calculateDegradation({ ...inputs, sunMin: inputs.sunMin + 5 }).score;
        expect(sunnierScore).toBeGreaterThanOrEqual(calculateDegradation(inputs).score);
      }),
    );
  });
});

describe('getDegradationBand', () => {
  it.each([
    [33.9, 'Low'],
    [34, 'Moderate'],
    [66.9, 'Moderate'],
    [67, 'High'],
  ])('labels %d as %s', (score, expectedBand) => {
    expect(getDegradationBand(score)).toBe(expectedBand);
  });
});

describe('describeBestChange', () => {
  it('names a sun time below the scored maximum', () => {
    expect(describeBestChange({ ...bestHabits, sunMin: 180 })).toBe(
      'Cutting daily sun to 45 minutes would lower your score by 10.',
    );
  });

  it('suggests nothing when no habit can improve', () => {
    expect(describeBestChange(bestHabits)).toBe('These habits give the lowest score for your age.');
  });
});
