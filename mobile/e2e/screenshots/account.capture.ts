import { buildClient, buildPhoto } from '@/test/builders/people';

import { createEmail, requestSignInCode, signIn, submitSignIn } from '../support/account';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const clients = [buildClient(), buildClient({ id: 'client-jordan', displayName: 'Jordan T.' })];

/** Signs in, then sends `DELETE path` with the phone's token from outside the app. */
async function revokeSession(phone: Phone, path: string) {
  await phone.launchApp({ records: { clients } });
  const syncRequest = phone.page.waitForRequest(`${API_URL}/sync*`, { timeout: 0 });
  await signIn(phone);
  const { authorization } = (await syncRequest).headers();
  await phone.page.request.delete(API_URL + path, { headers: { authorization: authorization! } });
}

test('sign-in and backup', async ({ phone }) => {
  await phone.launchApp({
    records: { clients, photos: [buildPhoto(), buildPhoto(), buildPhoto()] },
  });
  await phone.openTab('Profile');
  await phone.pressButton('Sign in');
  await captureScreen(phone, 'account/email');
  const code = await requestSignInCode(phone, createEmail());
  await phone.typeText('Six-digit code', code.slice(0, 3));
  await captureScreen(phone, 'account/code');
  await phone.typeText('Six-digit code', code === '111111' ? '222222' : '111111');
  await captureScreen(phone, 'account/code-error');
  await phone.typeText('Six-digit code', code);
  await expect(phone.getText('What will upload')).toBeVisible();
  await captureScreen(phone, 'account/consent');
  await phone.pressButton('Keep on this phone');
  await phone.pressButton('Backup is off');
  await captureScreen(phone, 'account/backup-off');
  await phone.pressButton('Turn on backup');
  await captureScreen(phone, 'account/backup-confirmation');
  await phone.setAirplaneMode(true);
  await phone.pressButton('Back up my data');
  await captureScreen(phone, 'account/backup-offline');
});

test('signed in', async ({ phone }) => {
  await phone.launchApp({ records: { clients } });
  await signIn(phone);
  await captureScreen(phone, 'account/profile');
  await phone.pressButton('Backed up');
  await captureScreen(phone, 'account/backup');
  await phone.pressButton(/^Back$/);
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'account/sign-out');
  await phone.pressButton('Stay signed in');
  await phone.pressButton('Delete all data');
  await captureScreen(phone, 'account/delete');
  await phone.setAirplaneMode(true);
  await phone.pressButton('Delete all data');
  await captureScreen(phone, 'account/delete-confirmation');
  await phone.pressButton('Delete everything');
  await expect(phone.getText('Needs a connection')).toBeVisible();
  await captureScreen(phone, 'account/delete-offline');
});

test('restore', async ({ phone }) => {
  await phone.launchApp({ records: { profile: [] } });
  await phone.pressButton(/sign in/i);
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'account/email-offline');
  await phone.setAirplaneMode(false);

  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await phone.page.route(`${API_URL}/sync*`, (route) => failure.then(() => route.abort()));
  await submitSignIn(phone);
  await expect(phone.getText('Restoring your backup')).toBeVisible();
  await captureScreen(phone, 'account/restore');
  failRequests();
  await expect(phone.getText('Needs a connection')).toBeVisible();
  await captureScreen(phone, 'account/restore-offline');
});

test('session ended', async ({ phone }) => {
  await revokeSession(phone, '/auth/session');
  await expect(phone.getText('Your session has ended')).toBeVisible();
  await captureScreen(phone, 'account/session-ended');
});

test('account deleted on another phone', async ({ phone }) => {
  await revokeSession(phone, '/account');
  await expect(phone.getText('This account was deleted')).toBeVisible();
  await captureScreen(phone, 'account/deleted');
});
