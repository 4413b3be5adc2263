import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Profile } from '@/features/profile';
import { buildLabelEntry, buildLabelScan } from '@/test/builders/labels';
import { buildClient, buildProfile } from '@/test/builders/people';
import { buildRoutine, buildStep, buildSunscreenStep } from '@/test/builders/routines';
import { createFakeServices } from '@/test/fakeServices';
import { pickTime } from '@/test/fields';
import {
  pressButton,
  pressControl,
  pressGuardedButton,
  typeText,
  waitForDoubleTapGuard,
} from '@/test/interactions';
import { openScreen, readStoredRecords, renderApp, setOnline } from '@/test/renderApp';

import type { Routine } from '../schema';

const reminderTimes = { am: '07:30', pm: null };
const labelScan = buildLabelScan({
  productName: 'Night drops',
  ingredients: ['Aqua', 'Retinol', 'Parfum'].map((inci) => buildLabelEntry(inci)),
});

async function openEditor(
  overrides: Partial<Routine> = {},
  profile: Partial<Profile> = {},
  services = createFakeServices(),
) {
  const routine = buildRoutine(overrides);
  await renderApp({
    services,
    records: {
      profile: [buildProfile({ sensitivities: [], contraindications: [], ...profile })],
      routines: [routine],
      labelScans: [labelScan],
    },
  });
  await openScreen('Routine', { routineId: routine.id });
  return services;
}

async function saveRoutine(): Promise<Routine> {
  await pressButton('Save routine');
  await screen.findByText('Routine saved');
  return (await readStoredRecords('routines'))[0];
}

async function runAccessibilityAction(name: RegExp, actionName: string) {
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function enableMorningReminder() {
  await pressButton('Reminders');
  await pressControl('switch', 'Morning reminder');
}

describe('builder', () => {
  test('starts from a client’s profile and skips the answered safety questions', async () => {
    await renderApp({ records: { clients: [buildClient({ concerns: ['dullness'] })] } });
    await openScreen('RoutineBuilder', { personId: 'client-maya' });
    expect(screen.getByRole('checkbox', { name: /Dullness/ })).toBeChecked();
    await pressGuardedButton('Continue');
    expect(screen.getByRole('radio', { name: /Combination/ })).toBeChecked();
    await pressGuardedButton('Continue');
    await pressGuardedButton('Continue');
    await waitForDoubleTapGuard();
    await pressButton('Fluid sunscreen');
    await pressControl('checkbox', 'Sunday');

    const routine = await saveRoutine();
    expect(routine).toMatchObject({ ownerId: 'client-maya', name: 'Maya’s routine' });
    expect(routine.steps[2].weekdays).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('requires and saves contraindications that were never given', async () => {
    await renderApp({
      records: { profile: [buildProfile({ skinType: 'dry', sensitivities: [] })] },
    });
    await openScreen('RoutineBuilder', { personId: 'me' });
    await pressGuardedButton('Continue');
    await pressGuardedButton('Continue');
    await pressGuardedButton('Continue');
    expect(screen.getByText('Check a contraindication or “None of these”.')).toBeVisible();

    await pressControl('checkbox', 'Aspirin allergy');
    await pressGuardedButton('Continue');
    await pressGuardedButton('Continue');
    await waitForDoubleTapGuard();
    await saveRoutine();
    expect(await readStoredRecords('profile')).toMatchObject([
      { contraindications: ['aspirin_allergy'] },
    ]);
  });
});

describe('steps', () => {
  test('a new step keeps actives that were typed but not confirmed', async () => {
    await openEditor();
    await pressButton('Add a step');
    await typeText('Product', ' Bright serum ');
    await typeText('Actives', 'vitamin c');
    await pressControl('radio', '3× a week');
    await pressButton('Add step');
    expect((await saveRoutine()).steps[2]).toMatchObject({
      product: 'Bright serum',
      actives: ['Ascorbic Acid'],
      weekdays: [1, 3, 5],
    });
  });

  test('a step needs a product', async () => {
    await openEditor();
    await pressButton('Add a step');
    await pressButton('Add step');
    expect(await screen.findByText(/Enter a product/)).toBeVisible();
  });

  test('dismissing the sheet keeps the edit', async () => {
    await openEditor();
    await pressButton(/Cream cleanser/);
    await typeText('Product', 'Oil cleanser');
    await pressButton('Close');
    expect(await screen.findByText('Oil cleanser')).toBeVisible();
  });

  test('a label scan fills in the step and is checked for sensitivities', async () => {
    await openEditor({}, { sensitivities: ['fragrance'] });
    await pressButton('Add a step');
    await pressButton('Use a label scan');
    await pressButton('Night drops');
    await screen.findByRole('button', { name: 'Remove Retinol' });
    await pressButton('Add step');
    expect(await screen.findByText('Night drops (morning) lists “Parfum”.')).toBeVisible();
  });

  test('Undo returns a deleted step to its position', async () => {
    const { steps } = buildRoutine();
    await openEditor({ steps });
    await pressButton(/Niacinamide serum/);
    await pressButton('Delete step');
    expect(screen.queryByText('Niacinamide serum')).toBeNull();
    await pressButton('Undo');
    expect((await saveRoutine()).steps).toEqual(steps);
  });

  test('an accessibility action reorders a step', async () => {
    await openEditor();
    await runAccessibilityAction(/Cream cleanser/, 'moveDown');
    expect((await saveRoutine()).steps[1].product).toBe('Cream cleanser');
  });

  test('leaving with an unsaved change asks first', async () => {
    await openEditor();
    await runAccessibilityAction(/Cream cleanser/, 'delete');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('checks', () => {
  test('a fix clears its warning', async () => {
    await openEditor({
      steps: [
        buildSunscreenStep(),
        buildStep('AHA toner', { weekdays: [1] }),
        buildStep('Retinol', { weekdays: [1] }),
      ],
    });
    await pressButton('Move Retinol to Tuesday');
    expect(screen.queryByText(/share Monday/)).toBeNull();
    expect((await saveRoutine()).steps[2].weekdays).toEqual([2]);
  });

  test('an unanswered question is reported as unchecked', async () => {
    await openEditor({}, { contraindications: null });
    expect(screen.getByText('Not checked for contraindications')).toBeVisible();
  });

  test('a sensitivity outside the library is reported as text only', async () => {
    await openEditor({}, { sensitivities: ['glowtox'] });
    expect(screen.getByText(/matched as text only: “glowtox”/)).toBeVisible();
  });
});

describe('reminders', () => {
  test('follow an edited time', async () => {
    const { reminders } = await openEditor();
    await enableMorningReminder();
    await pickTime('Morning time', '06:15');
    await pressButton('Return to routine');
    await saveRoutine();
    expect(reminders.getScheduled()).toMatchObject([
      { trigger: { type: 'daily', hour: 6, minute: 15 } },
    ]);
  });

  test('stop when the routine is deleted', async () => {
    const { reminders } = await openEditor({ reminderTimes });
    await waitFor(() => expect(reminders.getScheduled()).toHaveLength(1));
    await pressButton('Delete routine');
    await pressButton('Delete routine');
    await waitFor(() => expect(reminders.getScheduled()).toEqual([]));
  });

  test('offer Settings when permission is denied', async () => {
    const services = createFakeServices();
    services.reminders.hasPermission.mockResolvedValue(false);
    services.reminders.requestPermission.mockResolvedValue(false);
    await openEditor({}, {}, services);
    await enableMorningReminder();
    await pressButton('Allow notifications');
    await waitFor(() => expect(services.systemLinks.openSettings).toHaveBeenCalled());
  });

  test('open the routine with today’s checklist when tapped', async () => {
    const { reminders } = await renderApp({
      records: { routines: [buildRoutine({ reminderTimes })] },
    });
    await waitFor(() => expect(reminders.getScheduled()).toHaveLength(1));
    await act(() => reminders.tapReminder(reminders.getScheduled()[0]));
    expect(await screen.findByRole('checkbox', { name: /Cream cleanser/ })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'My routine' })).toBeVisible();
  });
});

test('the home-care plan prints the user’s text as text', async () => {
  const { printer, sharing } = await openEditor({
    steps: [buildStep('<b>Balm</b>', { weekdays: [1, 4] })],
  });
  await pressButton('Print home-care plan');
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  expect(printer.createPdf.mock.calls[0][0]).toMatch(/&lt;b&gt;Balm&lt;\/b&gt;.*Apply · Mon, Thu/s);
});

test('offline, generation is disabled with "Needs a connection"', async () => {
  await setOnline(await openEditor(), false);
  expect(
    screen.getByRole('button', { name: /Generate clinical routine.*Needs a connection/ }),
  ).toBeDisabled();
});

test('a routine that no longer exists says so', async () => {
  await renderApp();
  await openScreen('Routine', { routineId: 'deleted' });
  expect(screen.getByText('This routine was deleted')).toBeVisible();
});

test('says which steps were not checked against a full label', async () => {
  const steps = [buildStep('Night cream'), buildStep('Toner', { labelIngredients: ['Aqua'] })];
  await renderApp({
    records: {
      profile: [buildProfile({ sensitivities: ['nuts'] })],
      routines: [buildRoutine({ steps })],
    },
  });
  await openScreen('Routine', { routineId: 'routine-1' });

  expect(await screen.findByText('1 step checked by name and actives only')).toBeOnTheScreen();
});
