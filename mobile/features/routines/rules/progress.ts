import { addCalendarDays, type CalendarDate } from '@/lib/dates';

import type { Completion, PastSchedule, Routine, ScheduledStep } from '../schema';
import { hasStarted } from './steps';
import { getWeekday, toDayNumber } from './weekdays';

/** An eastward change of UTC offset this large crosses the date line and can skip a date. */
const DATE_LINE_OFFSET_CHANGE_MINUTES = 12 * 60;

/** The user's own records. */
export interface RoutineHistory {
  routines: readonly Routine[];
  pastSchedules: readonly PastSchedule[];
  completions: readonly Completion[];
  today: CalendarDate;
}

interface StepCounts {
  dueCount: number;
  doneCount: number;
}

export interface DayProgress extends StepCounts {
  date: CalendarDate;
}

/** The steps that applied from `startDay` up to, but not including, `endDay`. */
interface SchedulePeriod {
  startDay: number;
  endDay: number;
  steps: readonly ScheduledStep[];
}

type CompletionsByDay = ReadonlyMap<number, Completion>;

function listPeriods({ routines, pastSchedules, today }: RoutineHistory): SchedulePeriod[] {
  // After travel to the west, a change can be dated later than today.
  const toPastDay = (date: CalendarDate): number => toDayNumber(date < today ? date : today);
  const endDayByRoutineId = new Map<string, number>();
  const periods: SchedulePeriod[] = [];

  const sortedSchedules = [...pastSchedules].sort((a, b) => (a.endDate < b.endDate ? -1 : 1));
  for (const { routineId, routineCreatedDate, endDate, steps } of sortedSchedules) {
    const startDay = endDayByRoutineId.get(routineId) ?? toPastDay(routineCreatedDate);
    const endDay = toPastDay(endDate);
    periods.push({ startDay, endDay, steps });
    endDayByRoutineId.set(routineId, endDay);
  }
  for (const { id, createdDate, steps } of routines.filter((routine) => !routine.isPaused)) {
    const startDay = endDayByRoutineId.get(id) ?? toPastDay(createdDate);
    periods.push({ startDay, endDay: Infinity, steps });
  }
  return periods;
}

export function listDueSteps(history: RoutineHistory, date: CalendarDate): ScheduledStep[] {
  const day = toDayNumber(date);
  return listPeriods(history)
    .filter(({ startDay, endDay }) => startDay <= day && day < endDay)
    .flatMap((period) => period.steps)
    .filter((step) => hasStarted(step, date) && step.weekdays.includes(getWeekday(day)));
}

function indexCompletions({ completions }: RoutineHistory): CompletionsByDay {
  return new Map(completions.map((completion) => [toDayNumber(completion.id), completion]));
}

/** Returns the counts of each day from `firstDay` through `lastDay`, in one pass per period. */
function countSteps(
  periods: readonly SchedulePeriod[],
  completions: CompletionsByDay,
  firstDay: number,
  lastDay: number,
): StepCounts[] {
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => ({
    weekday: getWeekday(firstDay + index),
    doneStepIds: completions.get(firstDay + index)?.stepIds,
    counts: { dueCount: 0, doneCount: 0 },
  }));
  const getDayIndex = (day: number): number => Math.max(day - firstDay, 0);

  for (const { startDay, endDay, steps } of periods) {
    for (const { id, weekdays, startDate } of steps) {
      const stepStartDay = startDate ? Math.max(startDay, toDayNumber(startDate)) : startDay;
      for (const day of days.slice(getDayIndex(stepStartDay), getDayIndex(endDay))) {
        if (!weekdays.includes(day.weekday)) continue;
        day.counts.dueCount += 1;
        if (day.doneStepIds?.includes(id)) day.counts.doneCount += 1;
      }
    }
  }
  return days.map((day) => day.counts);
}

/** Returns each day from `startDate` through `endDate`. */
export function listDailyProgress(
  history: RoutineHistory,
  startDate: CalendarDate,
  endDate: CalendarDate,
): DayProgress[] {
  const days = countSteps(
    listPeriods(history),
    indexCompletions(history),
    toDayNumber(startDate),
    toDayNumber(endDate),
  );
  return days.map((counts, index) => ({ date: addCalendarDays(startDate, index), ...counts }));
}

export function isComplete({ dueCount, doneCount }: StepCounts): boolean {
  return dueCount > 0 && doneCount === dueCount;
}

function isSkippedByTravel(completions: CompletionsByDay, day: number): boolean {
  const before = completions.get(day - 1);
  const after = completions.get(day + 1);
  if (!before || !after) return false;
  return after.utcOffsetMinutes - before.utcOffsetMinutes >= DATE_LINE_OFFSET_CHANGE_MINUTES;
}

/** Counts the complete days since the last missed one. Today and days with nothing due are never missed. */
export function calculateStreak(history: RoutineHistory): number {
  const periods = listPeriods(history);
  const completions = indexCompletions(history);
  const lastDay = toDayNumber(history.today);
  const firstDay = periods.reduce((day, period) => Math.min(day, period.startDay), lastDay);

  return countSteps(periods, completions, firstDay, lastDay).reduce((streak, counts, index) => {
    if (isComplete(counts)) return streak + 1;
    const day = firstDay + index;
    const isMissed = counts.dueCount > 0 && day < lastDay && !isSkippedByTravel(completions, day);
    return isMissed ? 0 : streak;
  }, 0);
}
