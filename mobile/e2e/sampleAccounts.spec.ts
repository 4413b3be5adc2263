import { formatCount } from '@/lib/text';

import { submitSignIn, waitForBackup } from './support/account';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { openClient } from './support/journal';
import type { Phone } from './support/Phone';

const REQUIRED_HOURS = 4;
const OUTSIDE_HOURS = 1.5;

/** Signs in from Welcome, and checks that the app accepts every record that the server sends. */
async function restoreAccount(phone: Phone, email: string) {
  const { page } = phone;
  await phone.launchApp({ records: { profile: [] } });
  await phone.pressButton('Sign in');
  const firstPage = page.waitForResponse(
    (response) =>
      response.url().startsWith(`${API_URL}/sync?cursor=0`) &&
      response.request().method() === 'GET',
  );
  await submitSignIn(phone, email);
  const { changes } = await (await firstPage).json();
  await waitForBackup(phone);

  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  const expectedKeys = changes.map(
    ({ collection, id }: Record<string, string>) => `${collection}:${id}`,
  );
  expect(storedKeys.map((key) => key.replace(/^record:[^:]+:/, ''))).toEqual(
    expect.arrayContaining(expectedKeys),
  );
  expect(storedKeys.filter((key) => key.startsWith('quarantine:'))).toEqual([]);
  await phone.openTab('Home');
}

async function expectFilledJournal(phone: Phone, expectedTextsBySegment: Record<string, string>) {
  await expect(phone.getControl('button', 'Before').locator('img')).toBeVisible();
  for (const [segment, expectedText] of Object.entries(expectedTextsBySegment)) {
    await phone.getControl('radio', segment).click();
    await expect(phone.getText(expectedText)).toBeVisible();
  }
}

test('the professional test login restores hours, courses and clients', async ({ phone }) => {
  await restoreAccount(phone, 'professional@example.com');
  const { courses } = await (await phone.page.request.get(`${API_URL}/content`)).json();
  const passedCourse = courses.find(({ id }: { id: string }) => id === 'sanitation');
  const expectedGap = REQUIRED_HOURS - OUTSIDE_HOURS - passedCourse.ceuHours;
  await expect(phone.getText(`${formatCount(expectedGap, 'hour')} to go`)).toBeVisible();
  await expect(phone.getText('Lesson 3 of')).toBeVisible();

  await openClient(phone);
  await expectFilledJournal(phone, {
    Photos: 'Calmer along the jaw',
    Notes: 'Hydrating facial',
    Routines: 'Home care',
    Analyses: 'Photodamage',
  });
});

test('the individual test login restores a routine, insights and a journal', async ({ phone }) => {
  await restoreAccount(phone, 'individual@example.com');
  await expect(phone.getText('Cream cleanser')).toBeVisible();
  await expect(phone.getText(/dullness/i)).toBeVisible();

  await phone.openTab('Journal');
  await expectFilledJournal(phone, {
    Photos: 'Eight weeks in',
    Notes: 'Scented toners sting',
    Routines: 'My routine',
    Analyses: 'Photodamage',
  });
});
