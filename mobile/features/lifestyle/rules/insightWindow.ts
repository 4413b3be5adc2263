import type { Concern } from '@/constants/skin';
import { addCalendarDays, type CalendarDate } from '@/lib/dates';

import type { LifestyleLog } from '../schema';

export const WINDOW_DAY_COUNT = 14;
export const MIN_LOG_COUNT = 7;

export function getWindowStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, 1 - WINDOW_DAY_COUNT);
}

/** Returns the logs of the 14 days that end today. */
export function filterRecentLogs(
  logs: readonly LifestyleLog[],
  today: CalendarDate,
): LifestyleLog[] {
  const startDate = getWindowStart(today);
  return logs.filter(({ date }) => date >= startDate && date <= today);
}

export function countConcernDays(logs: readonly LifestyleLog[], concern: Concern): number {
  return logs.filter((log) => log.concerns.includes(concern)).length;
}

/** Returns the concerns that appear in `logs`, most frequent first. */
export function listLoggedConcerns(logs: readonly LifestyleLog[]): Concern[] {
  return [...new Set(logs.flatMap((log) => log.concerns))].sort(
    (left, right) => countConcernDays(logs, right) - countConcernDays(logs, left),
  );
}
