import { routineRules } from '@/lib/routineRules';

import { type ClassifiedStep, isPrescription } from './actives';
import { patchStep, removeStep, type StepsUpdate } from './steps';
import {
  EVERY_DAY,
  formatWeekdays,
  isEveryDay,
  listUsedWeekdays,
  subtractWeekdays,
} from './weekdays';

const TWICE_WEEKLY = [1, 4];

export interface Fix {
  label: string;
  apply: StepsUpdate;
}

/** Returns why two steps must not share a day, or undefined if they can. */
export function findConflictReason(
  first: ClassifiedStep,
  second: ClassifiedStep,
): string | undefined {
  if (first.id === second.id || first.time !== second.time) return undefined;
  const hasClasses = (pair: ClassifiedStep[], classIds: string[]): boolean =>
    classIds.every((id, index) => pair[index]?.classes.has(id));
  return routineRules.conflicts.find(
    ({ classes }) => hasClasses([first, second], classes) || hasClasses([second, first], classes),
  )?.reason;
}

/** Returns null for a prescription, which only its prescriber changes. */
export function buildRemovalFix(step: ClassifiedStep): Fix | null {
  if (isPrescription(step)) return null;
  return { label: `Remove ${step.product}`, apply: (steps) => removeStep(steps, step.id) };
}

interface Reschedule {
  step: ClassifiedStep;
  addedDays: number[];
  weekdays: number[];
}

/** Swaps each of `sharedDays` for the next day on which `step` has no conflict, while any remain. */
function rescheduleStep(
  step: ClassifiedStep,
  sharedDays: readonly number[],
  allSteps: readonly ClassifiedStep[],
): Reschedule {
  const takenDays = listUsedWeekdays([
    step,
    ...allSteps.filter((other) => findConflictReason(step, other)),
  ]);
  const addedDays: number[] = [];
  for (const sharedDay of sharedDays) {
    const freeDays = subtractWeekdays(EVERY_DAY, [...takenDays, ...addedDays]);
    const nextFreeDay = freeDays.find((day) => day > sharedDay) ?? freeDays[0];
    if (nextFreeDay !== undefined) addedDays.push(nextFreeDay);
  }
  const weekdays = [...subtractWeekdays(step.weekdays, sharedDays), ...addedDays].sort();
  return { step, addedDays, weekdays };
}

function buildRescheduleFix({ step, addedDays, weekdays }: Reschedule): Fix {
  const label =
    weekdays.length === step.weekdays.length
      ? `Move ${step.product} to ${formatWeekdays(addedDays)}`
      : `Use ${step.product} on ${formatWeekdays(weekdays)}`;
  return { label, apply: (steps) => patchStep(steps, step.id, { weekdays }) };
}

function buildAlternationFix(first: ClassifiedStep, second: ClassifiedStep): Fix {
  const [rarer, other] = first.classes.has('exfoliant') ? [first, second] : [second, first];
  const otherDays = subtractWeekdays(EVERY_DAY, TWICE_WEEKLY);
  return {
    label: 'Use them on different days',
    apply: (steps) =>
      patchStep(patchStep(steps, rarer.id, { weekdays: TWICE_WEEKLY }), other.id, {
        weekdays: otherDays,
      }),
  };
}

/**
 * Returns the least disruptive fix that changes only `editableSteps`: a move to free days, then
 * fewer days, then alternation, then removal.
 */
export function buildConflictFix(
  editableSteps: readonly ClassifiedStep[],
  sharedDays: readonly number[],
  allSteps: readonly ClassifiedStep[],
): Fix | null {
  const candidates = editableSteps.filter((step) => !isPrescription(step));
  const options = candidates.map((step) => rescheduleStep(step, sharedDays, allSteps));
  const reschedule =
    options.find(({ addedDays }) => addedDays.length === sharedDays.length) ??
    options.find(({ weekdays }) => weekdays.length > 0);
  if (reschedule) return buildRescheduleFix(reschedule);

  const [first, second] = candidates;
  if (first && second && isEveryDay(sharedDays)) return buildAlternationFix(first, second);
  return first ? buildRemovalFix(first) : null;
}
