import { buildClient } from '@/test/builders/people';

import { expect, test } from './support/fixtures';
import { facePositions, openPhotoTool, pickFixture, samplePixel } from './support/photoTools';

const EXPECTED_JAW_RGB = [208, 156, 120];
const JPEG_TOLERANCE = 4;

test('samples real pixels offline, finds the redness and saves the result', async ({ phone }) => {
  await phone.launchApp({ records: { clients: [buildClient()] } });
  await openPhotoTool(phone, 'Color Theory Analyzer', 'Maya R.');
  await phone.setAirplaneMode(true);

  await pickFixture(phone, 'one-face.jpg');
  await samplePixel(phone, facePositions.shirt, /doesn’t look like skin/);
  await samplePixel(phone, facePositions.jaw);
  await phone.pressButton('Continue');
  await samplePixel(phone, facePositions.redCheek);
  await phone.pressButton('Continue');
  await phone.pressButton('See result');

  await expect(phone.getText('Correct with green')).toBeVisible();
  const hex = await phone.getText(/^#[0-9A-F]{6}$/).innerText();
  Buffer.from(hex.slice(1), 'hex').forEach((byte, channel) =>
    expect(Math.abs(byte - EXPECTED_JAW_RGB[channel]!)).toBeLessThanOrEqual(JPEG_TOLERANCE),
  );

  await phone.pressButton('Save to Maya’s journal');
  await phone.openTab('Journal');
  await phone.pressButton('Maya R.');
  await phone.getControl('radio', 'Analyses').click();
  await phone.pressButton(/green corrector/);
  await expect(phone.getText(hex)).toBeVisible();
});
