import { buildLabelScan } from '@/test/builders/labels';
import { buildClient, buildPersonalProfile, buildProfile } from '@/test/builders/people';
import {
  buildCompletion,
  buildRoutine,
  buildStep,
  buildStreak,
  buildSunscreenStep,
} from '@/test/builders/routines';

import { capturePdf, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { launchPremiumApp } from '../support/premium';
import { openClientRoutines } from '../support/routines';

const TODAY = '2027-01-09';
const routine = buildRoutine();
const profile = [buildPersonalProfile()];
const mayaRoutine = buildRoutine({
  ownerId: 'client-maya',
  name: 'Maya’s routine',
  steps: [
    buildSunscreenStep(),
    buildStep('Gentle gel cleanser', { action: 'Cleanse' }),
    buildStep('Glycolic acid toner', { action: 'Exfoliate', weekdays: [1, 4] }),
    buildStep('Retinol serum', { weekdays: [1, 3, 6], actives: ['Retinol'] }),
    buildStep('Ceramide cream', { action: 'Moisturize', labelIngredients: ['Parfum'] }),
  ],
});

test('home', async ({ phone, page }) => {
  await page.clock.setSystemTime(`${TODAY}T14:00Z`);
  const routineCompletions = [
    ...buildStreak(routine, TODAY, 12),
    buildCompletion(TODAY, routine.steps.slice(0, 2)),
  ];
  await phone.launchApp({ records: { profile, routines: [routine], routineCompletions } });
  await expect(phone.getText('12-day streak')).toBeVisible();
  await captureScreen(phone, 'routines/home');

  await page.clock.setSystemTime('2027-01-10T23:30Z');
  await phone.restartApp();
  await expect(phone.getText('Start your streak')).toBeVisible();
  await captureScreen(phone, 'routines/home-missed-day');
  await phone.pressButton('Check off yesterday');
  await captureScreen(phone, 'routines/checklist-sheet');
});

test('builder', async ({ phone }) => {
  await phone.launchApp({
    records: { profile },
    settings: { 'dev.deniedPermissions': 'reminders' },
  });
  await expect(phone.getText('Build a routine.')).toBeVisible();
  await captureScreen(phone, 'routines/home-empty');
  await phone.pressButton('Build my routine');
  await phone.getControl('checkbox', 'Dehydration').click();
  await phone.getControl('checkbox', 'Dullness').click();
  await captureScreen(phone, 'routines/builder-concerns');
  await phone.pressButton('Continue');
  await phone.getControl('radio', 'Dry').click();
  await captureScreen(phone, 'routines/builder-skin-type');
  await phone.pressButton('Continue');
  await phone.pressButton('Continue');
  await captureScreen(phone, 'routines/builder-safety');
  await phone.getControl('checkbox', 'None of these').click();
  await phone.pressButton('None known');
  await phone.pressButton('Continue');
  await captureScreen(phone, 'routines/builder-products');
  await phone.pressButton('Continue');
  await phone.pressButton('Mineral sunscreen');
  await phone.getControl('checkbox', 'Sunday').click();
  await phone.getControl('switch', 'Morning reminder').click();
  await captureScreen(phone, 'routines/builder-frequency');
});

test('editor', async ({ phone }) => {
  await phone.launchApp({
    records: { clients: [buildClient()], routines: [mayaRoutine], labelScans: [buildLabelScan()] },
  });
  await openClientRoutines(phone, 'Maya R.');
  await captureScreen(phone, 'routines/list-client');
  await phone.setAirplaneMode(true);
  await phone.pressButton('Maya’s routine');
  await phone.getControl('radio', 'Evening').click();
  await captureScreen(phone, 'routines/editor-offline');

  await phone.pressButton('3 Retinol serum');
  await phone.typeText('Actives', 'bakuch');
  await captureScreen(phone, 'routines/step-sheet');
  await phone.pressButton('Use a label scan');
  await captureScreen(phone, 'routines/step-scans');
  await phone.pressButton('Cancel');

  await phone.pressButton('Reminders');
  await phone.getControl('switch', 'Evening reminder').click();
  await captureScreen(phone, 'routines/reminders');
  await phone.pressButton('Return to routine');
  await phone.pressButton('Delete routine');
  await captureScreen(phone, 'routines/delete');
});

test('warnings', async ({ phone }) => {
  const steps = mayaRoutine.steps.slice(3);
  await phone.launchApp({
    records: {
      profile: [
        buildProfile({
          sensitivities: ['fragrance', 'that blue cream'],
          contraindications: ['pregnant_or_nursing'],
        }),
      ],
      routines: [
        routine,
        buildRoutine({ id: 'winter', name: 'Winter nights', isPaused: true, steps }),
      ],
    },
  });
  await phone.openTab('Tools');
  await phone.pressButton('Routine Builder');
  await captureScreen(phone, 'routines/list-own');
  await phone.pressButton('Winter nights');
  await phone.getControl('radio', 'Evening').click();
  await captureScreen(phone, 'routines/editor-warnings');
});

test('generation', async ({ phone }) => {
  const client = buildClient({
    concerns: ['congestion', 'dark_spots', 'dehydration'],
    sensitivities: ['fragrance'],
    contraindications: ['aspirin_allergy'],
  });
  await launchPremiumApp(phone, {
    records: { profile: [buildProfile({ name: 'Dana Whitlock' })], clients: [client] },
  });
  await openClientRoutines(phone, 'Maya R.');
  await captureScreen(phone, 'routines/list-empty');
  await phone.pressButton('Generate clinical routine');
  await captureScreen(phone, 'routines/generator');
  await phone.pressButton('Confirm and generate');
  await expect(phone.getText('Generated draft')).toBeVisible();
  await captureScreen(phone, 'routines/draft');
  await capturePdf(phone, 'Print home-care plan', 'routines/home-care');

  await phone.pressButton('Generate clinical routine');
  await phone.pressButton('Confirm and generate');
  await expect(phone.getText('Your draft is ready')).toBeVisible();
  await captureScreen(phone, 'routines/draft-over-steps');
});
