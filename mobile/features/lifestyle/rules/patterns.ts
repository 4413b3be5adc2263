import { isWeekend } from 'date-fns/isWeekend';

import { type Concern, concernLabels } from '@/constants/skin';
import type { DayProgress } from '@/features/routines';
import { type CalendarDate, parseCalendarDate } from '@/lib/dates';
import { listKeys } from '@/lib/options';

import type { LifestyleLog } from '../schema';
import { calculateFisherPValue, type GroupCounts } from './fisherTest';
import {
  calculateAverage,
  formatHabitValue,
  type Habit,
  HABIT_RULES,
  isAdverseDay,
} from './habits';
import { countConcernDays, listLoggedConcerns, MIN_LOG_COUNT } from './insightWindow';

export type Factor = Habit | 'consistency';

export interface Pattern {
  factor: Factor;
  /** Null for a pattern in the habit alone. */
  concern: Concern | null;
  title: string;
  /** The counts behind the pattern. */
  detail: string;
}

interface Comparison {
  factor: Factor;
  adverseLogs: LifestyleLog[];
  otherLogs: LifestyleLog[];
}

const MIN_GROUP_SIZE = 3;
const SIGNIFICANCE_LEVEL = 0.05;

const ADVERSE_DAY_NAMES: Record<Factor, string> = {
  sleep: 'short nights',
  water: 'low-water days',
  stress: 'high-stress days',
  sun: 'high-sun days',
  consistency: 'days with skipped steps',
};

function splitLogs(
  factor: Factor,
  logs: readonly LifestyleLog[],
  isAdverse: (log: LifestyleLog) => boolean,
): Comparison {
  return {
    factor,
    adverseLogs: logs.filter(isAdverse),
    otherLogs: logs.filter((log) => !isAdverse(log)),
  };
}

/** Returns the days that had due steps. Today is included only once its steps are done. */
export function filterRoutineDays(
  days: readonly DayProgress[],
  today: CalendarDate,
): DayProgress[] {
  return days.filter((day) => day.dueCount > 0 && (day.date < today || isRoutineDone(day)));
}

export function isRoutineDone({ dueCount, doneCount }: DayProgress): boolean {
  return dueCount > 0 && doneCount >= dueCount;
}

function listComparisons(
  logs: readonly LifestyleLog[],
  routineDays: readonly DayProgress[],
): Comparison[] {
  const isDoneByDate = new Map(routineDays.map((day) => [day.date, isRoutineDone(day)]));
  const routineLogs = logs.filter(({ date }) => isDoneByDate.has(date));
  return [
    ...listKeys(HABIT_RULES).map((habit) =>
      splitLogs(habit, logs, (log) => isAdverseDay(log, habit)),
    ),
    splitLogs('consistency', routineLogs, ({ date }) => !isDoneByDate.get(date)),
  ].filter(
    ({ adverseLogs, otherLogs }) =>
      Math.min(adverseLogs.length, otherLogs.length) >= MIN_GROUP_SIZE,
  );
}

function countGroup(logs: readonly LifestyleLog[], concern: Concern): GroupCounts {
  return { hitCount: countConcernDays(logs, concern), dayCount: logs.length };
}

function testConcern(
  { factor, adverseLogs, otherLogs }: Comparison,
  concern: Concern,
): { pattern: Pattern; pValue: number } {
  const adverse = countGroup(adverseLogs, concern);
  const others = countGroup(otherLogs, concern);
  const dayName = ADVERSE_DAY_NAMES[factor];
  return {
    pValue: calculateFisherPValue(adverse, others),
    pattern: {
      factor,
      concern,
      title: `${concernLabels[concern]} ${factor === 'sleep' ? 'after' : 'on'} ${dayName}`,
      detail: `${adverse.hitCount} of ${adverse.dayCount} ${dayName}, ${others.hitCount} of ${others.dayCount} others`,
    },
  };
}

function findConcernPatterns(
  logs: readonly LifestyleLog[],
  routineDays: readonly DayProgress[],
): Pattern[] {
  const concerns = listLoggedConcerns(logs).filter((concern) => {
    const dayCount = countConcernDays(logs, concern);
    return dayCount >= MIN_GROUP_SIZE && dayCount < logs.length;
  });
  // Each concern tested is another chance of a coincidence, so the level is divided among them.
  const maxPValue = SIGNIFICANCE_LEVEL / concerns.length;
  return listComparisons(logs, routineDays)
    .flatMap((comparison) => concerns.map((concern) => testConcern(comparison, concern)))
    .filter(({ pValue }) => pValue <= maxPValue)
    .sort((left, right) => left.pValue - right.pValue)
    .map(({ pattern }) => pattern);
}

/** Reports a habit when every weekend day lies well to one side of the weekday average. */
function findWeekendPatterns(logs: readonly LifestyleLog[]): Pattern[] {
  const weekendLogs = logs.filter(({ date }) => isWeekend(parseCalendarDate(date)));
  const weekdayLogs = logs.filter((log) => !weekendLogs.includes(log));
  if (Math.min(weekendLogs.length, weekdayLogs.length) < MIN_GROUP_SIZE) return [];

  return listKeys(HABIT_RULES).flatMap((habit) => {
    const { field, minDifference } = HABIT_RULES[habit];
    const weekdayAverage = calculateAverage(weekdayLogs, habit);
    const isHigher = weekendLogs.every((log) => log[field] >= weekdayAverage + minDifference);
    const isLower = weekendLogs.every((log) => log[field] <= weekdayAverage - minDifference);
    if (!isHigher && !isLower) return [];
    const weekendValue = formatHabitValue(calculateAverage(weekendLogs, habit), habit);
    return {
      factor: habit,
      concern: null,
      title: `${isHigher ? 'More' : 'Less'} ${habit} on weekends`,
      detail: `${weekendValue} on ${weekendLogs.length} weekend days, ${weekdayAverage} on ${weekdayLogs.length} weekdays`,
    };
  });
}

/** Returns the patterns in the logs of one 14-day window, strongest first. */
export function findPatterns(
  logs: readonly LifestyleLog[],
  routineDays: readonly DayProgress[],
): Pattern[] {
  if (logs.length < MIN_LOG_COUNT) return [];
  return [...findConcernPatterns(logs, routineDays), ...findWeekendPatterns(logs)];
}
