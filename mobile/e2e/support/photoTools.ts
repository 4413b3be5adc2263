import { expect } from '@playwright/test';
import path from 'node:path';

import type { Phone } from './Phone';

const FIXTURE_WIDTH = 768;

/** Pixels of `one-face.jpg`. */
export const facePositions = {
  jaw: { x: 295, y: 660 },
  redCheek: { x: 500, y: 565 },
  wall: { x: 130, y: 620 },
  shirt: { x: 200, y: 950 },
};

export async function openPhotoTool(phone: Phone, toolName: string, personName?: string) {
  await phone.openTab('Tools');
  await phone.pressButton(toolName);
  if (personName) await choosePerson(phone, personName);
}

export async function choosePerson(phone: Phone, personName: string) {
  await phone.pressButton('Choose a person');
  await phone.page.getByRole('dialog').getByRole('button', { name: personName }).click();
}

export async function pickFixture(phone: Phone, fileName: string) {
  await phone.pickFile('Choose from library', path.join(__dirname, '../fixtures', fileName));
}

/** Converts a pixel of `one-face.jpg` to its position on the sampling screen. */
export async function locatePixel(phone: Phone, { x, y }: { x: number; y: number }) {
  const box = (await phone.getControl('img', 'Photo to sample').boundingBox())!;
  const scale = box.width / FIXTURE_WIDTH;
  return [box.x + x * scale, box.y + y * scale] as const;
}

export async function samplePixel(
  phone: Phone,
  pixel: { x: number; y: number },
  expectedText = /^Sampled #/,
) {
  await phone.page.touchscreen.tap(...(await locatePixel(phone, pixel)));
  await expect(phone.getText(expectedText)).toBeVisible();
}
