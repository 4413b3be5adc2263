import { useMemo } from 'react';

import { ME_ID } from '@/features/profile';
import { useToday } from '@/hooks/clock';
import type { CalendarDate } from '@/lib/dates';
import { useRecords } from '@/store';

import { type DayProgress, listDailyProgress, type RoutineHistory } from '../rules/progress';
import { planReminders, type ReminderPlan } from '../rules/reminders';
import {
  completionCollection,
  pastScheduleCollection,
  type Routine,
  routineCollection,
} from '../schema';

function compareNewestFirst(left: Routine, right: Routine): number {
  return left.createdDate + left.id < right.createdDate + right.id ? 1 : -1;
}

/** Returns a person's routines, newest first. */
export function useRoutines(personId: string): readonly Routine[] {
  const routines = useRecords(routineCollection);
  return useMemo(
    () => routines.filter(({ ownerId }) => ownerId === personId).sort(compareNewestFirst),
    [personId, routines],
  );
}

/** Returns the routines that Home lists together with `routine`. A client's routines stand alone. */
export function useConcurrentRoutines({ id, ownerId, isPaused }: Routine): readonly Routine[] {
  const routines = useRoutines(ME_ID);
  return useMemo(
    () =>
      ownerId === ME_ID && !isPaused
        ? routines.filter((other) => other.id !== id && !other.isPaused)
        : [],
    [id, isPaused, ownerId, routines],
  );
}

export function useRoutineHistory(): RoutineHistory {
  const routines = useRoutines(ME_ID);
  const pastSchedules = useRecords(pastScheduleCollection);
  const completions = useRecords(completionCollection);
  const today = useToday();
  return useMemo(
    () => ({ routines, pastSchedules, completions, today }),
    [completions, pastSchedules, routines, today],
  );
}

/** Returns the user's due and done step counts for each day from `startDate` through `endDate`. */
export function useDailyProgress(startDate: CalendarDate, endDate: CalendarDate): DayProgress[] {
  const history = useRoutineHistory();
  return useMemo(
    () => listDailyProgress(history, startDate, endDate),
    [endDate, history, startDate],
  );
}

/** The user's own routines take priority, then the newest of their clients'. */
export function useReminderPlan(): ReminderPlan {
  const ownRoutines = useRoutines(ME_ID);
  const routines = useRecords(routineCollection);
  const today = useToday();
  return useMemo(() => {
    const clientRoutines = routines.filter(({ ownerId }) => ownerId !== ME_ID);
    return planReminders([...ownRoutines, ...clientRoutines.sort(compareNewestFirst)], today);
  }, [ownRoutines, routines, today]);
}
