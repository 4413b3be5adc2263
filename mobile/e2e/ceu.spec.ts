import { extractText } from 'unpdf';

import { buildCeuEntry } from '@/test/builders/ceu';
import { buildProfile } from '@/test/builders/people';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function printCard(phone: Phone) {
  const documentPage = await phone.shareDocument('Print card');
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });
  return extractText(new Uint8Array(pdf), { mergePages: true });
}

test('acceptance 1: a fresh install in Texas shows 0 of the required hours', async ({ phone }) => {
  await phone.launchApp({ records: { profile: [] } });
  await phone.getControl('radio', 'Professional').click();
  await phone.pressButton('Continue');
  await phone.getControl('radio', 'Licensed').click();
  await phone.pressButton('Continue');
  await phone.typeText('Search states', 'tx');
  await phone.getControl('radio', 'Texas').click();
  await phone.pressButton('Continue with Texas');

  await expect(phone.getControl('progressbar', '0 of 4 hours')).toBeVisible();
});

test('acceptance 4: an outside entry of 2.5 hours prints on the card', async ({ phone }) => {
  await phone.launchApp();
  await phone.pressButton('Open tracker');
  await phone.pressButton('Log a class');
  await phone.typeText('Course title', '<b>Peels & Co');
  await phone.typeText('Provider', 'Hill Country Esthetics');
  await phone.typeText('Hours', '2,5');
  await phone.pressButton('Save hours');

  const { text } = await printCard(phone);

  expect(text).toMatch(/<b>Peels & Co\s+Hill Country Esthetics\s+General\s+2\.5/);
});

test('the card holds 200 entries', async ({ phone }) => {
  const ceuEntries = Array.from({ length: 200 }, (_, index) =>
    buildCeuEntry({ title: `Workshop ${index}` }),
  );
  await phone.launchApp({
    records: { profile: [buildProfile({ licenseExpiry: '2027-09-30' })], ceuEntries },
  });
  await phone.pressButton('Open tracker');

  const { text } = await printCard(phone);

  expect(new Set(text.match(/Workshop \d+/g)).size).toBe(200);
});
