import { buildPersonalProfile } from '@/test/builders/people';

import { expect, test } from './support/fixtures';
import { pickLabelPhoto } from './support/labelPhoto';
import type { Phone } from './support/Phone';

const RECOGNITION_TIMEOUT = { timeout: 60_000 };

async function openTool(phone: Phone, name: string) {
  await phone.openTab('Tools');
  await phone.pressButton(name);
}

function getLabelField(phone: Phone) {
  return phone.page.getByLabel('Ingredient list');
}

test('acceptance 8: a photographed label with Parfum is flagged for "fragrance"', async ({
  phone,
}) => {
  await phone.launchApp();
  await phone.openTab('Profile');
  await phone.pressButton('My skin');
  await phone.pressButton('Add a sensitivity');
  await phone.typeText('Ingredient or group', 'fragrance');
  await phone.pressButton('Add to the list');
  await phone.pressButton('Save changes');

  await openTool(phone, 'Label Scanner');
  await pickLabelPhoto(phone, [
    'INGREDIENTS: Aqua, Glycerin, Cetearyl',
    'Alcohol, Squalane, Parfum, Tocopherol.',
  ]);
  await expect(getLabelField(phone)).toHaveValue(/Squalane/, RECOGNITION_TIMEOUT);
  await phone.pressButton('Check ingredients');

  await expect(phone.getText('6 ingredients · 6 recognized')).toBeVisible();
  await expect(phone.getText('Parfum matches “fragrance”.')).toBeVisible();
  await expect(phone.getControl('button', /Parfum/)).toContainText('Sensitivity match');
});

test('a second photo completes a list that wraps around a bottle', async ({ phone }) => {
  await phone.launchApp();
  await openTool(phone, 'Label Scanner');

  await pickLabelPhoto(phone, ['Ingredients: Water, Kaolin, Panthenol,']);
  await expect(getLabelField(phone)).toHaveValue(/Kaolin/, RECOGNITION_TIMEOUT);
  await pickLabelPhoto(phone, ['Panthenol, Squalane, Xanthan Gum.']);
  await expect(getLabelField(phone)).toHaveValue(/Squalane/, RECOGNITION_TIMEOUT);
  await phone.pressButton('Check ingredients');

  await expect(phone.getText('5 ingredients · 5 recognized')).toBeVisible();
});

test('a pasted label is saved and reopens offline', async ({ phone }) => {
  await phone.launchApp({
    records: { profile: [buildPersonalProfile({ sensitivities: ['fragrance'] })] },
  });
  await openTool(phone, 'Label Scanner');
  await phone.typeText(
    'Ingredient list',
    'AQUA/WATER • Glycerin • Velmorine Complex. Fragrance-free.',
  );
  await phone.pressButton('Check ingredients');
  await phone.pressButton('Save scan');
  await phone.typeText('Product name', 'Calm toner');
  await phone.pressButton('Add to saved scans');
  await expect(phone.getText('Scan saved.')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await openTool(phone, 'Label Scanner');
  await phone.pressButton('Calm toner');

  await expect(
    phone.getText('No match among 2 recognized ingredients; 1 not recognized'),
  ).toBeVisible();
});

test('the Ingredient Checker finds a misspelled name offline', async ({ phone }) => {
  await phone.launchApp();
  await phone.setAirplaneMode(true);
  await openTool(phone, 'Ingredient Checker');

  await phone.typeText('Search ingredients', 'isopropil miristate');
  await phone.pressButton('Isopropyl Myristate');

  await expect(phone.getText('5 of 5: very high')).toBeVisible();
});
