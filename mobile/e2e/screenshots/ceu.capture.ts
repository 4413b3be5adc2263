import type { Page } from '@playwright/test';

import { addCalendarDays, getToday } from '@/lib/dates';
import { buildCeuEntry, buildCourseEntry } from '@/test/builders/ceu';
import { buildProfile } from '@/test/builders/people';

import { capturePdf, captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

function getDate(dayOffset: number) {
  return addCalendarDays(getToday(), dayOffset);
}

const license = { name: 'Dana Whitlock', licenseNumber: '1482907', licenseExpiry: getDate(264) };
const ceuEntries = [
  buildCourseEntry({ date: getDate(-5) }),
  buildCeuEntry({ date: getDate(-58) }),
  buildCeuEntry({ title: 'Lash lift basics', hours: 4, date: getDate(-600) }),
  buildCourseEntry({
    id: 'course-botanicals',
    title: 'Botanicals in Practice',
    category: 'general',
    accreditationNo: null,
    date: getDate(-20),
  }),
];

async function drawCertificate(page: Page) {
  const canvasPage = await page.context().newPage();
  await canvasPage.setViewportSize({ width: 800, height: 560 });
  await canvasPage.setContent(
    `<body style="margin:30px;padding:110px 40px;border:12px double #9A4A2C;background:#FBF5E9;font:24px serif;text-align:center">
      <h1>Certificate of Attendance</h1><p>Peel workshop</p><p>Hill Country Esthetics</p></body>`,
  );
  const buffer = await canvasPage.screenshot();
  await canvasPage.close();
  return { name: 'certificate.png', mimeType: 'image/png', buffer };
}

test('tracker', async ({ phone, page }) => {
  await phone.launchApp({
    records: { profile: [buildProfile(license)], ceuEntries },
    settings: { 'dev.deniedPermissions': 'reminders' },
  });
  await phone.pressButton('Open tracker');
  await captureScreen(phone, 'ceu/tracker');

  await phone.pressButton('Peel workshop');
  await phone.pressButton('Add certificate photo');
  await phone.pickFile('Choose from library', await drawCertificate(page));
  await phone.typeText('Hours', '45');
  await phone.pressButton('Save hours');
  await captureScreen(phone, 'ceu/entry-error');
  await phone.pressButton('Delete');
  await captureScreen(phone, 'ceu/entry-delete');
  await phone.pressButton('Keep it');
  await phone.typeText('Hours', '1.5');
  await phone.pressButton('Save hours');
  await capturePdf(phone, 'Print card', 'ceu/hours-card');

  for (const [buttonName, name] of [
    ['License details', 'license'],
    ['Required hours', 'requirement'],
    ['Earlier', 'earlier-periods'],
  ]) {
    await phone.pressButton(buttonName);
    await captureScreen(phone, `ceu/${name}`);
    await phone.pressButton('Back');
  }
});

const profilesByName = {
  empty: {},
  'no-rule': { state: 'AK' },
  'many-categories': { ...license, state: 'FL' },
  instructor: { ...license, state: 'MT', careerStage: 'instructor' },
  expired: { ...license, licenseExpiry: getDate(-10) },
} as const;

for (const [name, profile] of Object.entries(profilesByName)) {
  test(`tracker: ${name}`, async ({ phone }) => {
    await phone.launchApp({
      records: { profile: [buildProfile(profile)], ceuEntries: name === 'empty' ? [] : ceuEntries },
    });
    await phone.pressButton('Open tracker');
    await captureScreen(phone, `ceu/tracker-${name}`);
  });
}

test('tracker: no hours required', async ({ phone }) => {
  await phone.launchApp({ records: { profile: [buildProfile({ ...license, state: 'CA' })] } });
  await expect(phone.getText('No hours required')).toBeVisible();
  await captureScreen(phone, 'ceu/home-none-required');
  await phone.pressButton('Open tracker');
  await phone.pressButton('Earlier');
  await captureScreen(phone, 'ceu/earlier-periods-empty');
  await phone.pressButton('Back');
  await phone.pressButton('Personal goal');
  await captureScreen(phone, 'ceu/goal');
});
