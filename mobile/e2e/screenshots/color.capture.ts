import { buildClient } from '@/test/builders/people';

import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  facePositions,
  locatePixel,
  openPhotoTool,
  pickFixture,
  samplePixel,
} from '../support/photoTools';

test('color', async ({ phone }) => {
  await phone.launchApp({ records: { clients: [buildClient()] } });
  await openPhotoTool(phone, 'Color Theory Analyzer', 'Maya R.');
  await captureScreen(phone, 'color/guide');
  await pickFixture(phone, 'one-face.jpg');
  await phone.getText('Tap the jaw').waitFor();
  await captureScreen(phone, 'color/sampling');
  await samplePixel(phone, facePositions.shirt, /doesn’t look like skin/);
  await captureScreen(phone, 'color/not-skin');
  await samplePixel(phone, facePositions.jaw);
  await phone.pressButton('Continue');

  await phone.page.mouse.move(...(await locatePixel(phone, facePositions.redCheek)));
  await phone.page.mouse.down();
  await captureScreen(phone, 'color/magnifier');
  await phone.page.mouse.up();
  await phone.pressButton('Continue');
  await phone.pressButton('See result');
  await captureScreen(phone, 'color/result');

  await phone.pressButton('Adjust samples');
  await samplePixel(phone, facePositions.wall);
  await captureScreen(phone, 'color/white-reference');
  await phone.pressButton('See result');
  await phone.getControl('radio', 'Cool').click();
  await phone.pressButton('Save to Maya’s journal');
  await phone.openTab('Journal');
  await phone.pressButton('Maya R.');
  await phone.getControl('radio', 'Analyses').click();
  await captureScreen(phone, 'color/history');
  await phone.pressButton(/green corrector/);
  await captureScreen(phone, 'color/saved-overruled');
});
