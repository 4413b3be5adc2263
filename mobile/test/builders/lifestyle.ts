import type { LifestyleLog } from '@/features/lifestyle';
import { addCalendarDays } from '@/lib/dates';

export function buildLog(date: string, overrides: Partial<LifestyleLog> = {}): LifestyleLog {
  return {
    id: date,
    date,
    sleepH: 8,
    waterL: 2,
    stress: 2,
    sunMin: 15,
    concerns: [],
    ...overrides,
  };
}

/** Builds logs on consecutive days that end on `lastDate`. */
export function buildLogs(lastDate: string, days: Partial<LifestyleLog>[]): LifestyleLog[] {
  return days.map((day, index) =>
    buildLog(addCalendarDays(lastDate, index + 1 - days.length), day),
  );
}

/** 13 logs with dullness after 4 of 5 short nights and 1 of 8 others. */
export function buildShortNightLogs(lastDate: string): LifestyleLog[] {
  const sleepHours = [7.5, 8, 5.5, 6, 7.5, 8, 7.5, 5.5, 6, 8, 7.5, 6, 8];
  const dullIndexes = [2, 3, 7, 10, 11];
  return buildLogs(
    lastDate,
    sleepHours.map((sleepH, index) => ({
      sleepH,
      concerns: dullIndexes.includes(index) ? ['dullness'] : [],
    })),
  );
}
