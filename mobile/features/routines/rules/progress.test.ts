import fc from 'fast-check';

import { addCalendarDays, parseCalendarDate } from '@/lib/dates';
import { buildCompletion, buildRoutine, buildStep, buildStreak } from '@/test/builders/routines';

import type { Routine } from '../schema';
import { calculateStreak, listDailyProgress, listDueSteps, type RoutineHistory } from './progress';
import { EVERY_DAY } from './weekdays';

const SATURDAY = '2027-01-09';
const routine = buildRoutine({ createdDate: '2026-01-01' });

function buildHistory(overrides: Partial<RoutineHistory>): RoutineHistory {
  return { routines: [routine], pastSchedules: [], completions: [], today: SATURDAY, ...overrides };
}

function buildPastSchedule({ id, createdDate, steps }: Routine, endDate: string) {
  return { id: endDate, routineId: id, routineCreatedDate: createdDate, endDate, steps };
}

function getStreak(overrides: Partial<RoutineHistory>) {
  return calculateStreak(buildHistory(overrides));
}

test('an unfinished today does not break the streak', () => {
  const today = buildCompletion(SATURDAY, routine.steps.slice(1));
  expect(getStreak({ completions: [...buildStreak(routine, SATURDAY, 3), today] })).toBe(3);
});

test('a finished today extends the streak', () => {
  expect(getStreak({ completions: buildStreak(routine, '2027-01-10', 4) })).toBe(4);
});

test('a past day with one missed step breaks the streak', () => {
  const completions = buildStreak(routine, SATURDAY, 9).with(
    2,
    buildCompletion('2027-01-06', routine.steps.slice(1)),
  );
  expect(getStreak({ completions })).toBe(2);
});

test('a day with nothing due neither counts nor breaks the streak', () => {
  const steps = [buildStep('Retinol', { weekdays: [1, 4] })];
  const completions = ['2027-01-04', '2027-01-07'].map((date) => buildCompletion(date, steps));
  expect(getStreak({ routines: [{ ...routine, steps }], completions })).toBe(2);
});

test.each(['2026-03-12', '2026-11-05'])(
  'the daylight saving change before %s has no effect',
  (today) => {
    expect(getStreak({ today, completions: buildStreak(routine, today, 10) })).toBe(10);
  },
);

test.each([
  ['Sydney', 660, 2],
  ['Paris', 60, 1],
])(
  'an empty date between Chicago and %s (offset %i) gives a streak of %i',
  (_, utcOffsetMinutes, expectedStreak) => {
    const completions = [
      buildCompletion('2027-01-06', routine.steps),
      { ...buildCompletion('2027-01-08', routine.steps), utcOffsetMinutes },
    ];
    expect(getStreak({ completions })).toBe(expectedStreak);
  },
);

test('a routine made on a later date in another time zone is due today', () => {
  const history = buildHistory({ routines: [{ ...routine, createdDate: '2027-01-10' }] });
  expect(listDueSteps(history, SATURDAY)).toEqual(routine.steps);
});

test('nothing is due before the routine or the step starts', () => {
  const steps = [buildStep('Cleanser'), buildStep('Retinol', { startDate: SATURDAY })];
  const history = buildHistory({ routines: [{ ...routine, steps, createdDate: '2027-01-08' }] });
  expect(listDailyProgress(history, '2027-01-07', SATURDAY)).toEqual([
    { date: '2027-01-07', dueCount: 0, doneCount: 0 },
    { date: '2027-01-08', dueCount: 1, doneCount: 0 },
    { date: SATURDAY, dueCount: 2, doneCount: 0 },
  ]);
});

test('the streak equals a day-by-day count, whatever was edited on the way', () => {
  const stepsArbitrary = fc.array(
    fc.subarray(EVERY_DAY, { minLength: 1 }).map((weekdays) => buildStep('Step', { weekdays })),
    { maxLength: 3 },
  );
  const dayArbitrary = fc.record({
    editedSteps: fc.option(stepsArbitrary, { freq: 2 }),
    missedCount: fc.constantFrom(0, 0, 0, 0, 0, 1),
  });

  fc.assert(
    fc.property(
      fc.nat(365),
      fc.array(dayArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
      (dayOffset, days) => {
        const createdDate = addCalendarDays('2026-01-01', dayOffset);
        const today = addCalendarDays(createdDate, days.length - 1);
        const pastSchedules: ReturnType<typeof buildPastSchedule>[] = [];
        let current = { ...routine, createdDate };
        let expectedStreak = 0;

        const completions = days.map(({ editedSteps, missedCount }, index) => {
          const date = addCalendarDays(createdDate, index);
          if (editedSteps) {
            pastSchedules.unshift(buildPastSchedule(current, date));
            current = { ...current, steps: editedSteps };
          }
          const dueSteps = current.steps.filter(({ weekdays }) =>
            weekdays.includes(parseCalendarDate(date).getDay()),
          );
          if (dueSteps.length > 0 && missedCount === 0) expectedStreak += 1;
          else if (dueSteps.length > 0 && date !== today) expectedStreak = 0;
          return buildCompletion(date, dueSteps.slice(missedCount));
        });

        expect(getStreak({ routines: [current], pastSchedules, completions, today })).toBe(
          expectedStreak,
        );
      },
    ),
  );
});
