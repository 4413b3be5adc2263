import fc from 'fast-check';

import { calculateFisherPValue } from './fisherTest';

describe('calculateFisherPValue', () => {
  it('gives 17/70 for 3 of 4 against 1 of 4', () => {
    expect(
      calculateFisherPValue({ hitCount: 3, dayCount: 4 }, { hitCount: 1, dayCount: 4 }),
    ).toBeCloseTo(17 / 70);
  });

  it('gives 1 for a group with no hits', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 7 }), fc.nat(7), (dayCount, hitCount) => {
        expect(
          calculateFisherPValue({ hitCount: 0, dayCount }, { hitCount, dayCount: 7 }),
        ).toBeCloseTo(1);
      }),
    );
  });
});
