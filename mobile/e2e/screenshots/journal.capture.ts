import { addCalendarDays, getToday } from '@/lib/dates';
import { buildPhotoSeries, buildVisitNote } from '@/test/builders/journal';
import { buildClient, buildPersonalProfile } from '@/test/builders/people';

import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { addDatedPhoto, openClient } from '../support/journal';

const getPastDate = (dayCount: number) => addCalendarDays(getToday(), -dayCount);

const maya = buildClient({
  concerns: ['congestion', 'dark_spots'],
  sensitivities: ['fragrance'],
  contraindications: ['aspirin_allergy'],
  notes: 'Wedding in May. Prefers morning appointments and no steam.',
});
const otherClients = ['Jordan T.', 'Amara K.', 'Lena S.', 'Maria Alejandra Fernández-Whitaker'].map(
  (displayName) => buildClient({ id: displayName, displayName }),
);
const visitNotes = [
  buildVisitNote({
    date: getPastDate(7),
    text: 'Enzyme mask and light extractions along the jaw. No redness after 20 minutes.',
  }),
  buildVisitNote({
    date: getPastDate(56),
    text: 'Moved to a fragrance-free cleanser. Added niacinamide in the morning.',
  }),
  buildVisitNote({ date: getPastDate(3), clientId: 'Lena S.' }),
];

test('first client', async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Journal');
  await captureScreen(phone, 'journal/empty');
  await phone.pressButton('Add client');
  await phone.getControl('checkbox', 'Agreed to photos').click();
  await phone.pressButton('Save client');
  await captureScreen(phone, 'journal/client-form-error');
  await phone.getControl('checkbox', 'Agreed to photos').click();
  await phone.typeText('Name', 'Maria Alejandra Fernández-Whitaker');
  await phone.pressButton('Save client');
  await captureScreen(phone, 'journal/client-new');
  await phone.getControl('radio', 'Notes').click();
  await captureScreen(phone, 'journal/notes-empty');
});

test('consent and permissions', async ({ phone }) => {
  await phone.launchApp({
    records: { clients: [{ ...maya, photoConsentDate: null }], photos: buildPhotoSeries() },
    settings: { 'dev.deniedPermissions': 'camera,library' },
  });
  await openClient(phone);
  await captureScreen(phone, 'journal/photos-without-consent');
  for (const [buttonName, name] of [
    ['Add photo', 'consent'],
    ['Record consent', 'photo-source'],
    ['Take a photo', 'camera-denied'],
    ['Choose from library', 'library-denied'],
  ] as const) {
    await phone.pressButton(buttonName);
    await captureScreen(phone, `journal/${name}`);
  }
});

test('client list and notes', async ({ phone }) => {
  await phone.launchApp({
    records: { clients: [maya, ...otherClients], visitNotes, photos: buildPhotoSeries() },
  });
  await phone.openTab('Journal');
  await captureScreen(phone, 'journal/clients');
  await phone.typeText('Search clients', 'Priya');
  await captureScreen(phone, 'journal/clients-no-match');
  await phone.pressButton('Clear search');
  await phone.pressButton('Maya R.');
  await captureScreen(phone, 'journal/client-not-downloaded');
  await phone.getControl('radio', 'Notes').click();
  await captureScreen(phone, 'journal/notes');
  await phone.pressButton('General notes');
  await captureScreen(phone, 'journal/general-notes');
  await phone.pressButton('Back');
  await phone.pressButton(/Enzyme mask/);
  await captureScreen(phone, 'journal/visit-note');
});

test('client menu', async ({ phone }) => {
  await phone.launchApp({ records: { clients: [maya], visitNotes, photos: buildPhotoSeries() } });
  await openClient(phone);
  await phone.pressButton('Client options');
  await captureScreen(phone, 'journal/client-menu');
  await phone.pressButton('Withdraw photo consent');
  await captureScreen(phone, 'journal/withdraw-consent');
  await phone.pressButton('Cancel');
  await phone.pressButton('Client options');
  await phone.pressButton('Delete client');
  await captureScreen(phone, 'journal/delete-client');
});

test('timeline, viewer and comparison', async ({ phone }) => {
  test.slow();
  await phone.launchApp({ records: { clients: [maya] } });
  await openClient(phone);
  await addDatedPhoto(phone, 1, getPastDate(119), 'First visit');
  await addDatedPhoto(phone, 2, getPastDate(7), 'After enzyme mask');
  await addDatedPhoto(phone, 3, getToday(), 'Calmer along the jaw');
  await expect(phone.getText('Photo added')).toBeHidden();
  await captureScreen(phone, 'journal/client');
  await phone.pressButton(/Calmer along the jaw/);
  await captureScreen(phone, 'journal/viewer');
  await phone.pressButton('Delete photo');
  await captureScreen(phone, 'journal/delete-photo');
  await phone.pressButton('Keep it');
  await phone.pressButton('Edit details');
  await captureScreen(phone, 'journal/photo-form');
  await phone.pressButton('Back');
  await phone.pressButton('Compare');
  await captureScreen(phone, 'journal/compare');
  await phone.getControl('radio', 'Slider').click();
  await captureScreen(phone, 'journal/compare-divider');
  await phone.pressButton(/First visit/);
  await captureScreen(phone, 'journal/compare-choice');
});

test('personal journal', async ({ phone }) => {
  const profile = buildPersonalProfile({
    skinType: 'dry',
    concerns: ['redness'],
    sensitivities: ['nuts'],
  });
  await phone.launchApp({ records: { profile: [profile] } });
  await phone.openTab('Journal');
  await captureScreen(phone, 'journal/me-empty');
  await addDatedPhoto(phone, 1, getToday(), 'Day one');
  await expect(phone.getText('Photo added')).toBeHidden();
  await captureScreen(phone, 'journal/me-one-photo');
  await phone.pressButton('Edit my skin details');
  await captureScreen(phone, 'people/skin-profile');
  await phone.pressButton('Add a sensitivity');
  await captureScreen(phone, 'people/add-sensitivity');
});
