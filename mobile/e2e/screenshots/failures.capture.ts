import { buildClient, buildPhoto } from '@/test/builders/people';
import { buildRoutine } from '@/test/builders/routines';

import { createEmail, signIn, submitSignIn } from '../support/account';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture';
import { expect } from '../support/fixtures';
import { openClient } from '../support/journal';
import { test } from '../support/learn';
import { Phone } from '../support/Phone';

test('error boundary', async ({ phone, content }) => {
  const courses = content.courses.map((course) => ({ ...course, stage: null }));
  await phone.page.route(`${API_URL}/content`, (route) =>
    route.fulfill({ json: { ...content, courses } }),
  );
  await phone.launchApp();
  await expect(phone.getControl('button', 'Go to Home')).toBeVisible();
  await captureScreen(phone, 'failures/error-boundary');
});

test('failed save', async ({ phone }) => {
  await phone.launchApp();
  await phone.pressButton('Add a client');
  await phone.typeText('Name', 'Lena S.');
  await phone.pressButton('Back');
  await captureScreen(phone, 'failures/discard-changes');
  await phone.pressButton('Keep editing');
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await phone.pressButton('Save client');
  await captureScreen(phone, 'failures/save-failed');
});

test('records deleted on another phone', async ({ phone, browser }) => {
  const email = createEmail();
  const clients = ['Maya R.', 'Lena S.'].map((name) =>
    buildClient({ id: name.slice(0, 4), displayName: name }),
  );
  await phone.launchApp({
    records: {
      clients,
      photos: [buildPhoto({ clientId: 'Maya', note: 'First visit' })],
      routines: [buildRoutine({ ownerId: 'Lena', name: 'Home care' })],
    },
  });
  await signIn(phone, email);
  const otherPhone = new Phone(await browser.newPage());
  await otherPhone.launchApp({ records: { profile: [] } });
  await otherPhone.pressButton('Sign in');
  await submitSignIn(otherPhone, email);

  async function deleteClient(name: string) {
    await openClient(otherPhone, name);
    await otherPhone.pressButton('Client options');
    await otherPhone.pressButton('Delete client');
    await expect(otherPhone.getControl('button', 'Keep client')).toBeVisible();
    await otherPhone.pressButton('Delete client');
    await expect(phone.getControl('button', 'Go back')).toBeVisible();
  }

  await openClient(phone, 'Maya R.');
  await phone.pressButton(/First visit/);
  await deleteClient('Maya R.');
  await captureScreen(phone, 'failures/deleted-photo');
  await phone.pressButton('Go back');
  await captureScreen(phone, 'failures/deleted-client');
  await phone.pressButton('Go back');

  await openClient(phone, 'Lena S.');
  await phone.getControl('radio', 'Routines').click();
  await phone.pressButton('Home care');
  await deleteClient('Lena S.');
  await captureScreen(phone, 'failures/deleted-routine');
  await otherPhone.page.close();
});
