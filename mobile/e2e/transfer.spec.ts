import { unzipSync } from 'fflate';

import { buildCeuEntry } from '@/test/builders/ceu';
import { buildClient } from '@/test/builders/people';

import { expect, test } from './support/fixtures';
import { addDatedPhoto, openClient } from './support/journal';
import { Phone } from './support/Phone';
import { exportFile } from './support/transfer';

function listPhotoContents(zip: Uint8Array) {
  const entries = unzipSync(zip, { filter: ({ name }) => name.startsWith('photos/') });
  return Object.values(entries).map((bytes) => Buffer.from(bytes).toString('base64'));
}

test('an export restores the journal on a fresh install, with identical photo bytes', async ({
  phone,
  browser,
}) => {
  await phone.launchApp({ records: { clients: [buildClient()], ceuEntries: [buildCeuEntry()] } });
  await openClient(phone);
  await addDatedPhoto(phone, 1, '2026-09-12', 'First visit');
  await phone.pressButton('Back');
  const file = await exportFile(phone);

  const newPhone = new Phone(await browser.newPage());
  await newPhone.launchApp({ records: { profile: [] } });
  await newPhone.pressButton('Import data');
  await newPhone.pickFile('Choose file', file);
  await expect(newPhone.getText('1 completed course')).toBeVisible();
  await newPhone.pressButton('Import this file');
  await openClient(newPhone);
  await expect(newPhone.getText('First visit')).toBeVisible();

  await newPhone.pressButton('Back');
  const restoredPhotos = listPhotoContents((await exportFile(newPhone)).buffer);
  expect(restoredPhotos).toHaveLength(1);
  expect(restoredPhotos).toEqual(listPhotoContents(file.buffer));
  await newPhone.page.close();
});
