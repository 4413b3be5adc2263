import { useMemo } from 'react';

import { type DayProgress, useDailyProgress } from '@/features/routines';
import { useToday } from '@/hooks/clock';
import type { CalendarDate } from '@/lib/dates';
import { useRecords } from '@/store';

import { filterRecentLogs, getWindowStart } from './rules/insightWindow';
import { filterRoutineDays, findPatterns, type Pattern } from './rules/patterns';
import { type LifestyleLog, lifestyleLogCollection } from './schema';

export interface Insights {
  today: CalendarDate;
  logs: LifestyleLog[];
  routineDays: DayProgress[];
  patterns: Pattern[];
}

/** Returns the logs of the last 14 days. */
export function useRecentLogs(): LifestyleLog[] {
  const logs = useRecords(lifestyleLogCollection);
  const today = useToday();
  return useMemo(() => filterRecentLogs(logs, today), [logs, today]);
}

export function useInsights(): Insights {
  const logs = useRecentLogs();
  const today = useToday();
  const dailyProgress = useDailyProgress(getWindowStart(today), today);
  return useMemo(() => {
    const routineDays = filterRoutineDays(dailyProgress, today);
    return { today, logs, routineDays, patterns: findPatterns(logs, routineDays) };
  }, [dailyProgress, logs, today]);
}
