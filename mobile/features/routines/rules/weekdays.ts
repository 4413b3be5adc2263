import type { CalendarDate } from '@/lib/dates';
import { formatList } from '@/lib/text';

const DAY_MS = 86_400_000;
const EPOCH_WEEKDAY = 4;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Returns the days since 1970-01-01. A date parses as UTC, so no time zone affects the result. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function getWeekday(dayNumber: number): number {
  return (dayNumber + EPOCH_WEEKDAY) % 7;
}

export function isEveryDay(weekdays: readonly number[]): boolean {
  return weekdays.length === EVERY_DAY.length;
}

/** Returns the weekdays that at least one of `steps` uses, in ascending order. */
export function listUsedWeekdays(steps: readonly { weekdays: readonly number[] }[]): number[] {
  return EVERY_DAY.filter((day) => steps.some((step) => step.weekdays.includes(day)));
}

export function subtractWeekdays(
  weekdays: readonly number[],
  removed: readonly number[],
): number[] {
  return weekdays.filter((day) => !removed.includes(day));
}

function listNames(weekdays: readonly number[]): string[] {
  return WEEKDAY_NAMES.filter((_, day) => weekdays.includes(day));
}

/** Formats "every day" or "Mon, Thu". */
export function formatFrequency(weekdays: readonly number[]): string {
  const shortNames = listNames(weekdays).map((name) => name.slice(0, 3));
  return isEveryDay(weekdays) ? 'every day' : shortNames.join(', ');
}

/** Formats "Monday and Thursday", and abbreviates longer lists. */
export function formatWeekdays(weekdays: readonly number[]): string {
  return weekdays.length > 2 ? formatFrequency(weekdays) : formatList(listNames(weekdays));
}
