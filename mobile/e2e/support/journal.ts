import { expect } from '@playwright/test';
import path from 'node:path';

import type { Phone } from './Phone';

/** A drawn face whose marks fade from stage 1 to stage 3. */
export function getFacePath(stage: number) {
  return path.join(__dirname, `../fixtures/progress/medium-${stage}.jpg`);
}

export async function openClient(phone: Phone, name = 'Maya R.') {
  await phone.openTab('Journal');
  await phone.pressButton(name);
}

/** Adds a photo to the open journal. */
export async function addPhoto(phone: Phone, stage = 1) {
  const rows = phone.page.getByRole('img', { name: 'Photo', exact: true });
  await expect(phone.getControl('button', 'Add photo')).toBeEnabled();
  const rowCount = await rows.count();
  await phone.pressButton('Add photo');
  await phone.pickFile('Choose from library', getFacePath(stage));
  await expect(rows).toHaveCount(rowCount + 1);
}

/** Adds a photo and moves it from today to `date`. The journal must have no later photo. */
export async function addDatedPhoto(phone: Phone, stage: number, date: string, note: string) {
  await addPhoto(phone, stage);
  await phone.page
    .getByRole('button', { name: /^Photo / })
    .first()
    .click();
  await phone.pressButton('Edit details');
  await phone.pickDateOrTime('Date taken', date);
  await phone.typeText('Note', note);
  await phone.pressButton('Save changes');
  await expect(phone.getControl('button', 'Edit details')).toBeVisible();
  await phone.pressButton('Back');
}
