import { buildClient } from '@/test/builders/people';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { openPhotoTool, pickFixture } from './support/photoTools';
import { launchPremiumApp } from './support/premium';

const ANALYSIS_URL = `${API_URL}/analysis`;

function recordRequestUrls({ page }: Phone) {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  return urls;
}

test.beforeEach(async ({ phone }) => {
  await launchPremiumApp(phone, { records: { clients: [buildClient()] } });
  await openPhotoTool(phone, 'Skin Analyzer', 'Maya R.');
});

test('acceptance 6: a photo with no face is refused without a request', async ({ phone }) => {
  const requestUrls = recordRequestUrls(phone);

  await pickFixture(phone, 'no-face.jpg');

  await expect(phone.getText('No face found')).toBeVisible();
  expect(requestUrls).not.toContain(ANALYSIS_URL);
});

test('a photo with two faces is refused without a request', async ({ phone }) => {
  const requestUrls = recordRequestUrls(phone);

  await pickFixture(phone, 'two-faces.jpg');

  await expect(phone.getText('Use a photo with one face.')).toBeVisible();
  expect(requestUrls).not.toContain(ANALYSIS_URL);
});

test('acceptance 7: a face gets three scores with the disclaimer, saved to the client', async ({
  phone,
}) => {
  const response = phone.page.waitForResponse(ANALYSIS_URL, { timeout: 60_000 });
  await pickFixture(phone, 'one-face.jpg');
  const { congestion, photodamage, aging } = await (await response).json();

  const scoresByLabel = {
    Congestion: congestion,
    Photodamage: photodamage,
    'Aging markers': aging,
  };
  for (const [label, score] of Object.entries(scoresByLabel)) {
    // The fixture has marks of every kind.
    expect(score).toBeGreaterThan(0);
    expect(score).toBeLessThanOrEqual(100);
    await expect(phone.getControl('radio', `${label}, ${score} of 100`)).toBeVisible();
  }
  await expect(phone.getText('This is not a medical diagnosis')).toBeVisible();

  await phone.pressButton('Save to Maya’s journal');
  await expect(phone.getText('Saved to Maya’s journal')).toBeVisible();
  await phone.restartApp();
  await phone.openTab('Journal');
  await phone.pressButton('Maya R.');
  await phone.getControl('radio', 'Analyses').click();
  await phone.pressButton(/Congestion\s\d+/);
  await expect(phone.getControl('radio', `Congestion, ${congestion} of 100`)).toBeVisible();
});
