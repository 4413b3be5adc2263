import fc from 'fast-check';

import { addCalendarDays } from '@/lib/dates';

import { getRenewalPeriod } from './periods';

describe('getRenewalPeriod', () => {
  it('starts the day after the same date one period earlier', () => {
    expect(getRenewalPeriod('2027-09-30', 24)).toEqual({ start: '2025-10-01', end: '2027-09-30' });
  });

  it('starts on March 1 for an expiry on a leap day', () => {
    expect(getRenewalPeriod('2028-02-29', 12).start).toBe('2027-03-01');
  });

  it('leaves no day between two consecutive periods', () => {
    fc.assert(
      fc.property(
        fc.nat(1500),
        fc.integer({ min: 1, max: 48 }),
        fc.nat(10),
        (dayOffset, months, index) => {
          const expiry = addCalendarDays('2026-01-01', dayOffset);
          const earlierPeriod = getRenewalPeriod(expiry, months, index + 1);
          expect(addCalendarDays(earlierPeriod.end, 1)).toBe(
            getRenewalPeriod(expiry, months, index).start,
          );
        },
      ),
    );
  });
});
