import { buildRoutine, buildStep } from '@/test/builders/routines';

import type { Routine } from '../schema';
import { planReminders } from './reminders';

const TODAY = '2027-01-09';
const reminderTimes = { am: '07:30', pm: '21:05' };

function listTriggers(overrides: Partial<Routine>) {
  return planReminders([buildRoutine({ reminderTimes, ...overrides })], TODAY).reminders.map(
    ({ trigger }) => trigger,
  );
}

test('daily steps need one reminder for each time of day', () => {
  expect(listTriggers({})).toEqual([
    { type: 'daily', hour: 7, minute: 30 },
    { type: 'daily', hour: 21, minute: 5 },
  ]);
});

test('a reminder comes only when a step is due', () => {
  const steps = [
    buildStep('Retinol', { weekdays: [1, 4] }),
    buildStep('Acid', { weekdays: [6], startDate: '2027-01-23' }),
  ];
  expect(listTriggers({ steps })).toEqual(
    [1, 4].map((weekday) => ({ type: 'weekly', weekday, hour: 21, minute: 5 })),
  );
});

test('a paused routine has no reminders', () => {
  expect(listTriggers({ isPaused: true })).toEqual([]);
});

test('a routine that would exceed 55 reminders is skipped whole', () => {
  const routines = Array.from({ length: 28 }, (_, index) =>
    buildRoutine({ id: `routine-${index}`, reminderTimes }),
  );
  const plan = planReminders(routines, TODAY);
  expect(plan.reminders).toHaveLength(54);
  expect(plan.skippedRoutineIds).toEqual(['routine-27']);
});
