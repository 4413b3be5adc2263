import { buildLabelEntry, buildLabelScan, buildUnknownEntry } from '@/test/builders/labels';
import { buildClient, buildPersonalProfile, buildProfile } from '@/test/builders/people';

import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { pickLabelPhoto } from '../support/labelPhoto';

const LABEL_TEXT =
  'Ingredients: Aqua/Water, Glycerin, Isopropyl Myristate, Cocos Nucifera (Coconut) Oil, ' +
  'Niacinamide, Xanthum Gum, Parfum, Linalooi. May contain: CI 77491';

test('label scanner', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Tools');
  await phone.pressButton('Label Scanner');
  await captureScreen(phone, 'labels/scanner');
  await pickLabelPhoto(phone, []);
  await expect(phone.getText('No text found in that photo')).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, 'labels/scanner-no-text');
  await phone.typeText('Ingredient list', 'Apply to damp skin morning and night.');
  await phone.pressButton('Check ingredients');
  await expect(phone.getText(/couldn’t find an ingredient list/)).toBeVisible();
  await captureScreen(phone, 'labels/scanner-no-list');
  await phone.typeText('Ingredient list', LABEL_TEXT);
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'labels/scanner-offline');
  await phone.pressButton('Open saved scans');
  await captureScreen(phone, 'labels/saved-scans-empty');
});

test('label result', async ({ phone }) => {
  await phone.launchApp({ records: { profile: [buildProfile({ sensitivities: ['fragrance'] })] } });
  await phone.openTab('Tools');
  await phone.pressButton('Label Scanner');
  await phone.typeText('Ingredient list', LABEL_TEXT);
  await phone.pressButton('Check ingredients');
  await expect(phone.getText('New scan')).toBeVisible();
  await captureScreen(phone, 'labels/result');
  await phone.pressButton(/Xanthum Gum/);
  await captureScreen(phone, 'labels/result-close-names');
  await phone.pressButton('Keep as Unknown');
  await phone.pressButton('Save scan');
  await captureScreen(phone, 'labels/result-name');
});

test('saved scans', async ({ phone }) => {
  const labelScans = [
    buildLabelScan(),
    buildLabelScan({
      id: 'scan-serum',
      productName: 'Overnight replenishing serum with squalane and ceramides',
      ingredients: [
        buildLabelEntry('Squalane'),
        buildLabelEntry('Ceramide NP'),
        buildUnknownEntry('Velmorine Complex'),
      ],
    }),
  ];
  const profile = [buildPersonalProfile({ sensitivities: ['fragrance', 'nickel'] })];
  await phone.launchApp({ records: { profile, labelScans } });
  await phone.openTab('Tools');
  await phone.pressButton('Label Scanner');
  await captureScreen(phone, 'labels/scanner-recent');
  await phone.pressButton('Open saved scans');
  await captureScreen(phone, 'labels/saved-scans');
  await phone.pressButton('Overnight');
  await captureScreen(phone, 'labels/saved-scan-no-match');
  await phone.pressButton('Rename or delete');
  await phone.pressButton('Delete scan');
  await expect(phone.getText('Delete this scan?')).toBeVisible();
  await captureScreen(phone, 'labels/saved-scan-delete');
});

test('scan with unanswered questions', async ({ phone }) => {
  const ingredients = [buildLabelEntry('Squalane'), buildLabelEntry('Retinol')];
  await phone.launchApp({ records: { labelScans: [buildLabelScan({ ingredients })] } });
  await phone.openTab('Tools');
  await phone.pressButton('Label Scanner');
  await phone.pressButton('Daily barrier cream');
  await captureScreen(phone, 'labels/saved-scan-unanswered');
});

test('ingredient checker', async ({ phone }) => {
  await phone.launchApp({
    records: { profile: [buildProfile({ sensitivities: ['coconut'] })], clients: [buildClient()] },
  });
  await phone.openTab('Tools');
  await phone.pressButton('Ingredient Checker');
  await captureScreen(phone, 'ingredients/checker');
  await phone.pressButton('May clog pores');
  await captureScreen(phone, 'ingredients/category');
  await phone.pressButton('Cocos Nucifera Oil');
  await captureScreen(phone, 'ingredients/detail');
  await phone.pressButton('Back');
  await expect(phone.getText('What it does')).toBeHidden();
  await phone.pressButton('Back');
  await phone.typeText('Search ingredients', 'retnol');
  await captureScreen(phone, 'ingredients/search');
  await phone.typeText('Search ingredients', 'zzzzqqqq');
  await captureScreen(phone, 'ingredients/search-empty');
});
