import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  formatCalendarDate,
} from '@/lib/dates';

/** Both ends are inclusive. */
export interface RenewalPeriod {
  start: CalendarDate;
  end: CalendarDate;
}

/** Period 0 ends on `endDate`, period 1 is the one before it, and so on. */
export function getRenewalPeriod(
  endDate: CalendarDate,
  periodMonths: number,
  periodIndex = 0,
): RenewalPeriod {
  // Both ends count from `endDate`, so that a short month does not shift the earlier periods.
  return {
    start: addCalendarDays(addCalendarMonths(endDate, -periodMonths * (periodIndex + 1)), 1),
    end: addCalendarMonths(endDate, -periodMonths * periodIndex),
  };
}

export function isInPeriod(date: CalendarDate, period: RenewalPeriod): boolean {
  return date >= period.start && date <= period.end;
}

/** No-break spaces keep each date on one line. */
export function formatPeriod({ start, end }: RenewalPeriod): string {
  return [start, end].map((date) => formatCalendarDate(date).replaceAll(' ', '\u00a0')).join(' – ');
}
