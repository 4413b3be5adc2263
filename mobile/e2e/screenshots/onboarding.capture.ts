import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('onboarding', async ({ phone }) => {
  await phone.launchApp({ records: { profile: [] } });
  await expect(phone.getText('How will you use Lamella?')).toBeVisible();
  await captureScreen(phone, 'onboarding/welcome');
  await phone.pressButton('Continue');
  await captureScreen(phone, 'onboarding/career-stage');
  await phone.pressButton('Continue');
  await phone.getControl('radio', 'Arizona').click();
  await captureScreen(phone, 'onboarding/home-state');
  await phone.typeText('Search states', 'Ontario');
  await captureScreen(phone, 'onboarding/home-state-no-match');
});
