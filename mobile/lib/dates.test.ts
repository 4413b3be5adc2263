import fc from 'fast-check';

import { addCalendarDays, addCalendarMonths, countDaysBetween, toCalendarDate } from './dates';

describe('calendar dates', () => {
  it('keeps a late evening on its local day', () => {
    expect(toCalendarDate(new Date(2027, 0, 9, 23, 59))).toBe('2027-01-09');
  });

  it('counts the day on which daylight saving starts as one day', () => {
    expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
  });

  it('ends on the last day of a shorter month', () => {
    expect(addCalendarMonths('2028-02-29', -24)).toBe('2026-02-28');
  });

  it('counts as many days as were added', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
        const end = addCalendarDays('2027-01-09', dayCount);
        expect(countDaysBetween('2027-01-09', end)).toBe(dayCount);
      }),
    );
  });
});
