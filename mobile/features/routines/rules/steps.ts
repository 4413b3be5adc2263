import { type CalendarDate, formatCalendarDate } from '@/lib/dates';

import type { ScheduledStep, Step, TimeOfDay } from '../schema';
import { formatFrequency } from './weekdays';

export const MAX_STEPS_PER_TIME = 12;
export const TIMES_OF_DAY: readonly TimeOfDay[] = ['am', 'pm'];
/** In the usual order of use. */
export const STEP_ACTIONS = [
  'Cleanse',
  'Mask',
  'Tone',
  'Exfoliate',
  'Apply',
  'Moisturize',
  'Protect',
];

export const timeDetails = {
  am: { label: 'Morning', noun: 'morning', icon: 'sunny-outline' },
  pm: { label: 'Evening', noun: 'evening', icon: 'moon-outline' },
} as const;
export const timeOptions = TIMES_OF_DAY.map((value) => ({ value, ...timeDetails[value] }));

export type StepsUpdate = (steps: Step[]) => Step[];

export function filterByTime<T extends ScheduledStep>(steps: readonly T[], time: TimeOfDay): T[] {
  return steps.filter((step) => step.time === time);
}

export function hasStarted({ startDate }: ScheduledStep, date: CalendarDate): boolean {
  return startDate === null || startDate <= date;
}

export function describeStep({ action, weekdays }: ScheduledStep): string {
  return `${action} · ${formatFrequency(weekdays)}`;
}

/** Returns null for a step that has started. */
export function describeStart({ startDate }: ScheduledStep, today: CalendarDate): string | null {
  return startDate && startDate > today ? `Starts ${formatCalendarDate(startDate, 'MMM d')}` : null;
}

export function removeStep(steps: readonly Step[], stepId: string): Step[] {
  return steps.filter((step) => step.id !== stepId);
}

export function patchStep(steps: readonly Step[], stepId: string, fields: Partial<Step>): Step[] {
  return steps.map((step) => (step.id === stepId ? { ...step, ...fields } : step));
}

export function insertStep(steps: readonly Step[], step: Step, index: number): Step[] {
  const others = removeStep(steps, step.id);
  return [...others.slice(0, index), step, ...others.slice(index)];
}

/** Replaces a step in position. One that is new to its time of day is placed by its action. */
export function upsertStep(steps: readonly Step[], step: Step): Step[] {
  if (steps.some(({ id, time }) => id === step.id && time === step.time)) {
    return patchStep(steps, step.id, step);
  }
  const rank = STEP_ACTIONS.indexOf(step.action);
  const index = removeStep(steps, step.id).findIndex(
    ({ time, action }) => time === step.time && STEP_ACTIONS.indexOf(action) > rank,
  );
  return insertStep(steps, step, index === -1 ? steps.length : index);
}

/** `fromIndex` and `toIndex` count the steps of `time` only. */
export function moveStep(
  steps: Step[],
  time: TimeOfDay,
  fromIndex: number,
  toIndex: number,
): Step[] {
  const stepsAtTime = filterByTime(steps, time);
  const step = stepsAtTime[fromIndex];
  const target = stepsAtTime[toIndex];
  return step && target ? insertStep(steps, step, steps.indexOf(target)) : steps;
}
