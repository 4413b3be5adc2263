import { buildPersonalProfile } from '@/test/builders/people';

import { submitSignIn } from './support/account';
import { expect, test } from './support/fixtures';
import { Phone } from './support/Phone';
import { openPhotoTool, pickFixture } from './support/photoTools';

const records = { profile: [buildPersonalProfile()] };

test('acceptance 5: the Skin Analyzer opens the paywall for a user without premium', async ({
  phone,
}) => {
  await phone.launchApp();

  await openPhotoTool(phone, 'Skin Analyzer');

  await expect(phone.getControl('heading', 'Lamella Premium')).toBeVisible();
  await expect(phone.getControl('radio', 'Yearly')).toBeVisible();
  await expect(phone.getControl('radio', 'Monthly')).toBeVisible();
  await expect(phone.getControl('button', 'Restore purchases')).toBeVisible();
});

test('a guest subscribes, signs in at first use and gets the result of the same photo', async ({
  phone,
}) => {
  await phone.launchApp({ records });
  await openPhotoTool(phone, 'Skin Analyzer');

  await phone.pressButton('Subscribe for');
  await pickFixture(phone, 'one-face.jpg');
  await submitSignIn(phone);
  await phone.pressButton('Keep on this phone');
  await phone.pressButton('Save to your journal');

  await expect(phone.getText('Saved to your journal')).toBeVisible();
});

test('acceptance 12: restoring after a reinstall unlocks premium', async ({
  phone,
  browser,
  context,
}) => {
  await phone.launchApp({ records });
  await openPhotoTool(phone, 'Skin Analyzer');
  await phone.pressButton('Subscribe for');
  await expect(phone.getControl('button', 'Take a photo')).toBeVisible();

  // The new installation shares only the store account, which is a cookie.
  const storageState = { cookies: await context.cookies(), origins: [] };
  const reinstalledPhone = new Phone(await browser.newPage({ storageState }));
  await reinstalledPhone.launchApp({ records });
  await openPhotoTool(reinstalledPhone, 'Skin Analyzer');
  await expect(reinstalledPhone.getControl('button', 'Subscribe for')).toBeVisible();
  await reinstalledPhone.pressButton('Restore purchases');
  await pickFixture(reinstalledPhone, 'one-face.jpg');
  await submitSignIn(reinstalledPhone);
  await reinstalledPhone.pressButton('Keep on this phone');

  await expect(reinstalledPhone.getControl('radio', 'Congestion')).toBeVisible();
  await reinstalledPhone.page.close();
});
