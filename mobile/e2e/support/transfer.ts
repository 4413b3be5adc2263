import { readFile } from 'node:fs/promises';

import type { Phone } from './Phone';

/** Exports from Profile, and returns the zip in the form that `Phone.pickFile` takes. */
export async function exportFile(phone: Phone) {
  await phone.openTab('Profile');
  await phone.pressButton('Export data');
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Create export');
  return {
    name: 'export.zip',
    mimeType: 'application/zip',
    buffer: await readFile(await (await download).path()),
  };
}
