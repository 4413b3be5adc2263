import fc from 'fast-check';

import { buildLogs, buildShortNightLogs } from '@/test/builders/lifestyle';

import { filterRoutineDays, findPatterns } from './patterns';

const SATURDAY = '2027-01-09';

const daysArbitrary = fc.array(
  fc.record({
    sleepH: fc.integer({ min: 5, max: 9 }),
    waterL: fc.integer({ min: 1, max: 2 }),
    stress: fc.integer({ min: 1, max: 5 }),
    sunMin: fc.nat(60),
  }),
  { minLength: 14, maxLength: 14 },
);

describe('findPatterns', () => {
  it('states the counts of a pattern', () => {
    expect(findPatterns(buildShortNightLogs(SATURDAY), [])).toMatchObject([
      { title: 'Dullness after short nights', detail: '4 of 5 short nights, 1 of 8 others' },
    ]);
  });

  it('needs 7 logs', () => {
    const days = [...Array(3).fill({ sleepH: 5, concerns: ['dullness'] }), ...Array(3).fill({})];
    expect(findPatterns(buildLogs(SATURDAY, days), [])).toEqual([]);
  });

  it('does not report a difference that chance explains', () => {
    const days = [5, 5, 5, 8, 8, 5, 8, 8].map((sleepH, index) => ({
      sleepH,
      concerns: index < 4 ? ['dullness'] : [],
    }));
    expect(findPatterns(buildLogs('2027-01-08', days), [])).toEqual([]);
  });

  it('links no habit to a concern that is ticked every day', () => {
    fc.assert(
      fc.property(daysArbitrary, (days) => {
        const logs = buildLogs(
          SATURDAY,
          days.map((day) => ({ ...day, concerns: ['redness'] })),
        );
        expect(findPatterns(logs, []).filter(({ concern }) => concern !== null)).toEqual([]);
      }),
    );
  });

  it('compares days with skipped steps against completed ones', () => {
    const logs = buildLogs(SATURDAY, [
      ...Array(4).fill({ concerns: ['dryness'] }),
      ...Array(4).fill({}),
    ]);
    const routineDays = logs.map(({ date }, index) => ({
      date,
      dueCount: 2,
      doneCount: index < 4 ? 1 : 2,
    }));
    expect(findPatterns(logs, routineDays)).toMatchObject([
      { title: 'Dryness on days with skipped steps' },
    ]);
  });

  it('reports a habit that differs on weekends', () => {
    const days = [70, 70, 15, 15, 15, 15, 15, 70].map((sunMin) => ({ sunMin }));
    expect(findPatterns(buildLogs(SATURDAY, days), [])).toMatchObject([
      { title: 'More sun on weekends', detail: '70 min on 3 weekend days, 15 on 5 weekdays' },
    ]);
  });

  it('does not make a weekend pattern of one beach day', () => {
    const days = [300, 15, 15, 15, 15, 15, 15, 15].map((sunMin) => ({ sunMin }));
    expect(findPatterns(buildLogs(SATURDAY, days), [])).toEqual([]);
  });
});

describe('filterRoutineDays', () => {
  it('does not count an unfinished today as skipped', () => {
    expect(filterRoutineDays([{ date: SATURDAY, dueCount: 4, doneCount: 2 }], SATURDAY)).toEqual(
      [],
    );
  });
});
