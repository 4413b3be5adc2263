import { formatCycleEnd, getTurnoverRange } from './turnover';

describe('cell turnover', () => {
  it.each([
    [19, 21, 28],
    [20, 28, 42],
    [49, 28, 42],
    [50, 42, 84],
  ])('at age %d takes %d to %d days', (age, minDays, maxDays) => {
    expect(getTurnoverRange(age)).toMatchObject({ minDays, maxDays });
  });

  it('dates the end of the first cycle', () => {
    expect(formatCycleEnd(getTurnoverRange(35), '2027-01-09')).toBe('Feb 6 – Feb 20');
  });
});
