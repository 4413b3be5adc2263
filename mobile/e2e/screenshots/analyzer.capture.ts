import { buildClient } from '@/test/builders/people';
import { buildAnalysisHistory, buildMeasurement } from '@/test/builders/photoResults';

import { submitSignIn } from '../support/account';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { choosePerson, openPhotoTool, pickFixture } from '../support/photoTools';
import { buildPremiumSettings, launchPremiumApp } from '../support/premium';

test('analyzer journey', async ({ phone }) => {
  const history = buildAnalysisHistory({
    '2026-07-18': { congestion: 88 },
    '2026-09-12': { congestion: 81 },
    '2026-10-10': { congestion: 60, qualityWarnings: ['blurry'] },
    '2026-11-21': { congestion: 72 },
  });
  await phone.launchApp({
    records: { clients: [buildClient({ photoConsentDate: null })], ...history },
    settings: buildPremiumSettings(),
  });
  await openPhotoTool(phone, 'Skin Analyzer');
  await captureScreen(phone, 'analyzer/whose-photo');
  await choosePerson(phone, 'Maya R.');
  await captureScreen(phone, 'analyzer/consent-needed');
  await phone.pressButton('Ask for photo consent');
  await phone.pressButton('Record consent');
  await captureScreen(phone, 'analyzer/guide');

  await pickFixture(phone, 'one-face.jpg');
  await expect(phone.getControl('button', 'Send code')).toBeVisible();
  await phone.pressButton('Back');
  await captureScreen(phone, 'analyzer/sign-in-needed');
  await phone.pressButton('Sign in and analyze');
  await submitSignIn(phone);
  await phone.pressButton('Keep on this phone');
  for (const metric of ['Congestion', 'Photodamage', 'Aging']) {
    await phone.getControl('radio', metric).click();
    await captureScreen(phone, `analyzer/result-${metric.toLowerCase()}`);
  }
  await phone.pressButton('How scores work');
  await captureScreen(phone, 'analyzer/method');
  await phone.pressButton('Got it');

  await phone.pressButton('Save to Maya’s journal');
  await phone.openTab('Journal');
  await phone.pressButton('Maya R.');
  await phone.getControl('radio', 'Analyses').click();
  await captureScreen(phone, 'analyzer/history');
  await phone.pressButton(/Quality warning/);
  await captureScreen(phone, 'analyzer/saved-without-photo');
  await phone.pressButton('Delete result');
  await captureScreen(phone, 'analyzer/delete');
});

test('analyzer failures', async ({ phone }) => {
  await launchPremiumApp(phone, { records: { clients: [buildClient()] } });
  await openPhotoTool(phone, 'Skin Analyzer', 'Maya R.');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'analyzer/offline');
  await phone.setAirplaneMode(false);

  await pickFixture(phone, 'no-face.jpg');
  await expect(phone.getText('No face found')).toBeVisible();
  await captureScreen(phone, 'analyzer/no-face');

  await phone.page.route(`${API_URL}/analysis`, () => {});
  await phone.pressButton('Use another photo');
  await pickFixture(phone, 'one-face.jpg');
  await expect(phone.getText('Measuring the skin')).toBeVisible();
  await captureScreen(phone, 'analyzer/measuring');
  await expect(phone.getControl('button', 'Try again')).toBeVisible({ timeout: 30_000 });
  await captureScreen(phone, 'analyzer/timeout');

  await phone.page.route(`${API_URL}/analysis`, (route) =>
    route.fulfill({ json: buildMeasurement({ qualityWarnings: ['blurry', 'underexposed'] }) }),
  );
  await phone.pressButton('Try again');
  await expect(phone.getControl('button', 'Retake photo')).toBeVisible();
  await captureScreen(phone, 'analyzer/quality-warning');
});
