import type { Route } from '@playwright/test';

import { buildCeuEntry } from '@/test/builders/ceu';
import { buildPhotoSeries, buildVisitNote } from '@/test/builders/journal';
import { buildClient } from '@/test/builders/people';

import { signIn } from '../support/account';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { addPhoto, openClient } from '../support/journal';
import { Phone } from '../support/Phone';
import { exportFile } from '../support/transfer';

const records = {
  clients: [buildClient()],
  visitNotes: [buildVisitNote()],
  ceuEntries: [buildCeuEntry()],
};

test('export', async ({ phone }) => {
  await phone.launchApp({
    records: {
      ...records,
      photos: buildPhotoSeries().map((photo) => ({ ...photo, remoteKey: photo.id })),
    },
  });
  await signIn(phone);
  await phone.pressButton('Export data');
  await captureScreen(phone, 'transfer/export');

  const stalledRoutes: Route[] = [];
  await phone.page.route(`${API_URL}/photos/*`, (route) => void stalledRoutes.push(route));
  await phone.pressButton('Create export');
  await captureScreen(phone, 'transfer/export-progress');
  for (const route of stalledRoutes) await route.abort();
  await captureScreen(phone, 'transfer/export-incomplete');

  await phone.page.route(`${API_URL}/photos/*`, (route) => route.abort());
  await phone.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await phone.pressButton('Try again');
  await expect(phone.getText('The export wasn’t created')).toBeVisible();
  await captureScreen(phone, 'transfer/export-failed');
});

test('import', async ({ phone, browser }) => {
  await phone.launchApp({ records });
  await openClient(phone);
  await addPhoto(phone);
  await expect(phone.getText('Photo added')).toBeHidden();
  await phone.pressButton('Back');
  const file = await exportFile(phone);
  await captureScreen(phone, 'transfer/export-ready');

  const otherPhone = new Phone(await (await browser.newContext()).newPage());
  await otherPhone.launchApp({ records: { clients: [buildClient({ notes: 'Edited here' })] } });
  await otherPhone.openTab('Profile');
  await otherPhone.pressButton('Import data');
  await captureScreen(otherPhone, 'transfer/import');
  await otherPhone.pickFile('Choose file', { ...file, buffer: file.buffer.subarray(0, 1000) });
  await captureScreen(otherPhone, 'transfer/import-damaged');
  await otherPhone.pickFile('Choose another file', file);
  await captureScreen(otherPhone, 'transfer/import-review');

  // File writes never complete, which keeps the progress on screen.
  await otherPhone.page.evaluate(() => {
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} });
  });
  await otherPhone.pressButton('Import this file');
  await captureScreen(otherPhone, 'transfer/import-progress');
});
