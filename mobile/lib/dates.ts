// Metro does not tree-shake, so each date-fns function is imported by its own path.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A day as `YYYY-MM-DD`, with no time zone. Two of them compare correctly as strings. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();

/** Returns the day on which `instant` falls in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the phone's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function formatCalendarDate(date: CalendarDate, pattern = 'MMM d, yyyy'): string {
  return format(parseCalendarDate(date), pattern);
}

export function formatTimestamp(timestamp: string, pattern = 'MMM d, yyyy'): string {
  return format(new Date(timestamp), pattern);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Returns a negative count when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(end), parseCalendarDate(start));
}
