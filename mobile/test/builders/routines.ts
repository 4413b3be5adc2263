import type { Completion, Routine, Step } from '@/features/routines';
import { addCalendarDays } from '@/lib/dates';

export function buildStep(product: string, overrides: Partial<Step> = {}): Step {
  return {
    id: crypto.randomUUID(),
    time: 'pm',
    product,
    action: 'Apply',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startDate: null,
    actives: [],
    labelIngredients: [],
    instructions: '',
    reason: '',
    ...overrides,
  };
}

export function buildSunscreenStep(overrides: Partial<Step> = {}): Step {
  return buildStep('Mineral SPF 50', { time: 'am', action: 'Protect', ...overrides });
}

/** By default the user's own, with three morning steps and one evening step, all daily. */
export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    id: 'routine-1',
    ownerId: 'me',
    name: 'My routine',
    steps: [
      buildStep('Cream cleanser', { time: 'am', action: 'Cleanse' }),
      buildStep('Niacinamide serum', { time: 'am' }),
      buildSunscreenStep(),
      buildStep('Ceramide cream', { action: 'Moisturize' }),
    ],
    generated: false,
    notes: [],
    botanicalOptions: [],
    reminderTimes: { am: null, pm: null },
    isPaused: false,
    createdDate: '2020-01-01',
    ...overrides,
  };
}

export function buildCompletion(date: string, steps: readonly { id: string }[]): Completion {
  return { id: date, stepIds: steps.map(({ id }) => id), utcOffsetMinutes: -360 };
}

/** Marks every step as done on the `dayCount` days before `today`. */
export function buildStreak(routine: Routine, today: string, dayCount: number): Completion[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildCompletion(addCalendarDays(today, -1 - index), routine.steps),
  );
}
