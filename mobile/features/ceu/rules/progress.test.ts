import fc from 'fast-check';

import { sumValues } from '@/lib/numbers';
import { buildCeuEntry, buildStateRule } from '@/test/builders/ceu';

import { calculateCeuProgress } from './progress';

const texas = buildStateRule();

const entriesArbitrary = fc.array(
  fc
    .record({
      hours: fc.integer({ min: 25, max: 400 }).map((hundredths) => hundredths / 100),
      category: fc.constantFrom('general', 'sanitation', 'human_trafficking', 'safety'),
    })
    .map(buildCeuEntry),
);

describe('calculateCeuProgress', () => {
  it('subtracts the earned hours from the requirement', () => {
    expect(calculateCeuProgress([buildCeuEntry({ hours: 2.5 })], texas).gap).toBe(1.5);
  });

  it('floors the gap at 0', () => {
    expect(calculateCeuProgress([buildCeuEntry({ hours: 9 })], texas).gap).toBe(0);
  });

  it('adds hours without floating-point residue', () => {
    const entries = [1.1, 2.2].map((hours) => buildCeuEntry({ hours }));
    expect(calculateCeuProgress(entries, texas).earnedHours).toBe(3.3);
  });

  it('counts hours past a minimum toward any topic', () => {
    const entries = [buildCeuEntry({ hours: 2.5, category: 'sanitation' })];
    expect(calculateCeuProgress(entries, texas).categories).toEqual([
      { label: 'Sanitation', earnedHours: 1, requiredHours: 1 },
      { label: 'Human trafficking awareness', earnedHours: 0, requiredHours: 1 },
      { label: 'Any topic', earnedHours: 1.5, requiredHours: 2 },
    ]);
  });

  it('fills a minimum from several topics', () => {
    const rule = buildStateRule({
      categoryMins: [{ category: 'Health', hours: 3, topics: ['sanitation', 'safety'] }],
    });
    const entries = [
      buildCeuEntry({ category: 'sanitation' }),
      buildCeuEntry({ category: 'safety' }),
    ];
    expect(calculateCeuProgress(entries, rule).shortfalls).toEqual([]);
  });

  it('does not fill two minimums with the same hour', () => {
    const categoryMins = ['Safety', 'Health'].map((category) => ({
      category,
      hours: 1,
      topics: ['safety'],
    }));
    const entries = [buildCeuEntry({ hours: 1, category: 'safety' })];
    expect(calculateCeuProgress(entries, buildStateRule({ categoryMins })).shortfalls).toEqual([
      { label: 'Health', missingHours: 1 },
    ]);
  });

  it('puts every earned hour in exactly one category', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        const { categories, earnedHours } = calculateCeuProgress(entries, texas);
        expect(sumValues(categories.map((category) => category.earnedHours))).toBeCloseTo(
          earnedHours,
        );
      }),
    );
  });
});
