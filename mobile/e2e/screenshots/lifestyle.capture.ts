import { getToday } from '@/lib/dates';
import { buildShortNightLogs } from '@/test/builders/lifestyle';
import { buildPersonalProfile } from '@/test/builders/people';
import { buildRoutine, buildStreak } from '@/test/builders/routines';

import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const profile = [buildPersonalProfile()];
const lifestyleLogs = buildShortNightLogs(getToday());

test('log and insights', async ({ phone }) => {
  const routine = buildRoutine({ ownerId: 'me' });
  await phone.launchApp({
    records: {
      profile,
      lifestyleLogs,
      routines: [routine],
      routineCompletions: buildStreak(routine, getToday(), 12),
    },
  });
  await phone.pressButton('Edit today');
  await phone.getControl('checkbox', 'Redness').click();
  await captureScreen(phone, 'lifestyle/log');
  await phone.pressButton('Back');
  await phone.pressButton('Discard changes');
  await captureScreen(phone, 'tabs/home-personal');
  await phone.pressButton('Dullness after short nights');
  await captureScreen(phone, 'lifestyle/insights');
});

test('insights with too few logs', async ({ phone }) => {
  await phone.launchApp({ records: { profile, lifestyleLogs: lifestyleLogs.slice(-3) } });
  await phone.pressButton('Log 7 days');
  await captureScreen(phone, 'lifestyle/insights-empty');
});

test('calculators', async ({ phone }) => {
  await phone.launchApp({ records: { profile, lifestyleLogs } });
  await phone.openTab('Tools');
  for (const [title, name] of [
    ['Skin Degradation', 'degradation'],
    ['Hydration Need', 'hydration'],
    ['Cell Turnover', 'turnover'],
  ]) {
    await phone.pressButton(title);
    await captureScreen(phone, `calculators/${name}`);
    await phone.pressButton('Back');
  }
  await phone.pressButton('Skin Degradation');
  await phone.pressButton('See the formula');
  await captureScreen(phone, 'calculators/formula');
});
