import type { CalendarDate } from '@/lib/dates';

import type { LifestyleLog, LogValues } from '../schema';

export const DEFAULT_LOG_VALUES: LogValues = {
  sleepH: 7.5,
  waterL: 2,
  stress: 3,
  sunMin: 15,
  concerns: [],
};

/** Returns the log of `date`, or else the habits of the latest earlier log with no concerns. */
export function getInitialValues(logs: readonly LifestyleLog[], date: CalendarDate): LogValues {
  let latestLog: LifestyleLog | undefined;
  for (const log of logs) {
    if (log.date <= date && (!latestLog || log.date > latestLog.date)) latestLog = log;
  }
  if (!latestLog) return DEFAULT_LOG_VALUES;
  return latestLog.date === date ? latestLog : { ...latestLog, concerns: [] };
}
