import type { CalendarDate } from '@/lib/dates';
import type { Reminder, ReminderTrigger } from '@/services/reminders';

import type { Routine, TimeOfDay } from '../schema';
import { filterByTime, hasStarted, timeDetails, TIMES_OF_DAY } from './steps';
import { isEveryDay, listUsedWeekdays } from './weekdays';

/** iOS keeps 64 notifications, and license renewal needs some of them. */
export const MAX_REMINDER_COUNT = 55;

export interface ReminderPlan {
  reminders: Reminder[];
  /** Routines whose reminders would exceed `MAX_REMINDER_COUNT`. */
  skippedRoutineIds: string[];
}

function buildReminders(routine: Routine, time: TimeOfDay, today: CalendarDate): Reminder[] {
  const reminderTime = routine.reminderTimes[time];
  if (reminderTime === null || routine.isPaused) return [];

  const [hour = 0, minute = 0] = reminderTime.split(':').map(Number);
  const weekdays = listUsedWeekdays(
    filterByTime(routine.steps, time).filter((step) => hasStarted(step, today)),
  );
  const triggers: ReminderTrigger[] = isEveryDay(weekdays)
    ? [{ type: 'daily', hour, minute }]
    : weekdays.map((weekday) => ({ type: 'weekly', weekday, hour, minute }));
  return triggers.map((trigger) => ({
    title: routine.name,
    body: `Time for the ${timeDetails[time].noun} steps.`,
    trigger,
    target: { screen: 'Routine', params: { routineId: routine.id, dueTime: time } },
  }));
}

/** Earlier `routines` take priority. A routine gets all of its reminders or none. */
export function planReminders(routines: readonly Routine[], today: CalendarDate): ReminderPlan {
  const plan: ReminderPlan = { reminders: [], skippedRoutineIds: [] };
  for (const routine of routines) {
    const reminders = TIMES_OF_DAY.flatMap((time) => buildReminders(routine, time, today));
    if (plan.reminders.length + reminders.length > MAX_REMINDER_COUNT)
      plan.skippedRoutineIds.push(routine.id);
    else plan.reminders.push(...reminders);
  }
  return plan;
}
