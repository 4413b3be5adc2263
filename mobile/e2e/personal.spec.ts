import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { buildBasicRoutine, completeToday } from './support/routines';

/** Logs three short nights with dullness, and the four full nights before them. */
async function logOneWeek(phone: Phone) {
  await phone.pressButton('Log today');
  for (const [index, sleepHours] of [5, 5, 5, 8, 8, 8, 8].entries()) {
    if (index > 0) await phone.pressButton('Previous day');
    await phone.typeText('Sleep', String(sleepHours));
    if (sleepHours === 5) await phone.getControl('checkbox', 'Dullness').click();
  }
  await phone.pressButton('Save 7 days');
}

test('an empty Personal profile reaches a routine, a streak and an insight', async ({ phone }) => {
  await phone.launchApp({ records: { profile: [] } });
  await phone.getControl('radio', 'Personal').click();
  await phone.pressButton('Continue');
  await expect(phone.getText('Log 7 days to see insights.')).toBeVisible();

  await buildBasicRoutine(phone);
  await completeToday(phone);
  await expect(phone.getText('1-day streak')).toBeVisible();

  await logOneWeek(phone);
  await expect(phone.getText('3 of 3 short nights, 0 of 4 others')).toBeVisible();
});

test('acceptance 10: the degradation score and label match the formula', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Tools');
  await phone.pressButton('Skin Degradation');
  await phone.typeText('Daily sun', '60');
  await phone.typeText('Sleep', '4');
  await phone.typeText('Age', '35');
  await phone.getControl('radio', '5').click();
  await phone.getControl('switch', 'I smoke').click();

  await expect(phone.getText(/^77\.5$/)).toBeVisible();
  await expect(phone.getText(/^High$/)).toBeVisible();
});
