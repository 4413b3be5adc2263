import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPersonalProfile } from '@/test/builders/people';
import { buildRoutine, buildStep, buildStreak } from '@/test/builders/routines';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen, readStoredRecords, renderApp } from '@/test/renderApp';

const TODAY = '2027-01-09';
const routine = buildRoutine();

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T08:00`), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

function renderHome(routineCompletions = buildStreak(routine, TODAY, 12), routines = [routine]) {
  return renderApp({
    records: { profile: [buildPersonalProfile()], routines, routineCompletions },
  });
}

async function checkSteps(steps: typeof routine.steps) {
  for (const { product } of steps) await pressControl('checkbox', product);
}

async function addStep(product: string) {
  await pressButton('Edit routine');
  await pressButton('Add a step');
  await typeText('Product', product);
  await pressButton('Add step');
  await pressButton('Save routine');
  await screen.findByRole('checkbox', { name: new RegExp(product) });
}

test('without a routine, the empty state says "Build a routine."', async () => {
  await renderApp();
  await openScreen('Routines', { personId: 'me' });
  expect(screen.getByText('Build a routine.')).toBeVisible();
});

test('finishing the morning and the evening extends the streak', async () => {
  await renderHome();
  await checkSteps(routine.steps.slice(0, 3));
  await screen.findByText('3 of 3 done');
  expect(screen.getByText('12-day streak')).toBeVisible();

  await pressButton('Evening: 0 of 1');
  await checkSteps(routine.steps.slice(3));
  expect(await screen.findByText('13-day streak')).toBeVisible();
});

test('a professional checks off their own steps under the local date', async () => {
  jest.setSystemTime(new Date(`${TODAY}T23:30`));
  await renderApp({ records: { routines: [routine] } });
  await openScreen('Routines', { personId: 'me' });
  await pressControl('checkbox', 'Ceramide cream');
  await waitFor(async () =>
    expect(await readStoredRecords('routineCompletions')).toMatchObject([
      { id: TODAY, stepIds: [routine.steps[3].id] },
    ]),
  );
});

test('Home warns when a step is contraindicated', async () => {
  await renderApp({
    records: {
      profile: [buildPersonalProfile({ contraindications: ['pregnant_or_nursing'] })],
      routines: [buildRoutine({ steps: [buildStep('Retinol serum')] })],
    },
  });
  expect(screen.getByText(/Retinol serum has a retinoid/)).toBeVisible();
});

test('Home moves to the new day at midnight', async () => {
  jest.setSystemTime(new Date(`${TODAY}T23:58`));
  await renderHome(buildStreak(routine, '2027-01-10', 1));
  expect(screen.getByText('1 of 1 done')).toBeVisible();
  await act(() => jest.advanceTimersByTime(120_000));
  expect(screen.getByText('0 of 3 done')).toBeVisible();
});

test('checking off yesterday restores the streak', async () => {
  await renderHome(buildStreak(routine, '2027-01-08', 5));
  expect(screen.getByText('Start your streak')).toBeVisible();
  await pressButton('Check off yesterday’s steps');
  const sheetCheckboxes = screen.getAllByRole('checkbox').slice(0, routine.steps.length);
  for (const checkbox of sheetCheckboxes) await fireEvent.press(checkbox);
  await pressButton('Done');
  expect(await screen.findByText('6-day streak')).toBeVisible();
});

test('a check-off that was not saved says so inside the sheet', async () => {
  await renderHome(buildStreak(routine, '2027-01-08', 5));
  await pressButton('Check off yesterday’s steps');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await fireEvent.press(screen.getAllByRole('checkbox')[0]);
  expect(await screen.findByRole('checkbox', { name: /wasn’t saved/ })).not.toBeChecked();
});

test('two edits today leave past days of the streak as they were', async () => {
  await renderHome();
  await addStep('Toner');
  await addStep('Eye cream');
  expect(screen.getByText('0 of 5 done')).toBeVisible();
  expect(screen.getByText('12-day streak')).toBeVisible();
});

test('pausing a routine leaves nothing due and keeps the streak', async () => {
  await renderHome();
  await pressButton('Edit routine');
  await pressControl('switch', 'Pause routine');
  await pressButton('Save routine');
  expect(await screen.findByText('Nothing due today')).toBeVisible();
  expect(screen.getByText('12-day streak')).toBeVisible();
});

test('the streak outlives the routine that earned it', async () => {
  await renderHome(undefined, [routine, buildRoutine({ id: 'routine-2', createdDate: TODAY })]);
  await openScreen('Routine', { routineId: routine.id });
  await pressButton('Delete routine');
  await pressButton('Delete routine');
  await screen.findByText('0 of 3 done');
  expect(screen.getByText('12-day streak')).toBeVisible();
});
