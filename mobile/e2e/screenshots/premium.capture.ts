import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { openPhotoTool } from '../support/photoTools';
import { buildPremiumSettings, setBillingOutcome } from '../support/premium';

test('paywall transactions', async ({ phone }) => {
  await phone.launchApp();
  await openPhotoTool(phone, 'Skin Analyzer');
  await captureScreen(phone, 'premium/paywall');
  await phone.pressButton('Restore purchases');
  await captureScreen(phone, 'premium/nothing-to-restore');
  for (const outcome of ['cancel', 'fail', 'hang'] as const) {
    await setBillingOutcome(phone, outcome);
    await phone.pressButton('Subscribe for');
    await captureScreen(phone, `premium/purchase-${outcome}`);
  }
  for (const documentName of ['Terms', 'Privacy']) {
    await phone.pressButton(documentName);
    await captureScreen(phone, `premium/${documentName.toLowerCase()}`);
    await phone.pressButton('Back');
  }
});

test('paywall without plans', async ({ phone }) => {
  await phone.launchApp();
  for (const outcome of ['hang', 'unavailable'] as const) {
    await setBillingOutcome(phone, outcome);
    await phone.restartApp();
    await openPhotoTool(phone, 'Skin Analyzer');
    await captureScreen(phone, `premium/plans-${outcome}`);
  }
});

test('paywall after a store failure', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Tools');
  // `FakeBilling` reads its outcome from localStorage.
  await phone.page.evaluate(() => {
    Storage.prototype.getItem = () => {
      throw new Error('SecurityError');
    };
  });
  await phone.pressButton('Skin Analyzer');
  await expect(phone.getText('Plans didn’t load')).toBeVisible();
  await captureScreen(phone, 'premium/plans-failed');
});

test('subscription renewal', async ({ phone }) => {
  await phone.launchApp({ settings: buildPremiumSettings(-3) });
  await phone.openTab('Profile');
  await phone.pressButton('Free plan');
  await captureScreen(phone, 'premium/expired');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'premium/offline');
  await phone.setAirplaneMode(false);
  await phone.pressButton('Subscribe for');
  await phone.getControl('button', 'Manage subscription').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'premium/profile-plan');
});
