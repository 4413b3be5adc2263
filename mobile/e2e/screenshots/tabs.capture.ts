import { openClient } from '../support/journal';
import { addCalendarDays, getToday } from '@/lib/dates';
import { VERSION_KEY } from '@/store/storageFormat';
import { buildCeuEntry } from '@/test/builders/ceu';
import { buildClient, buildProfile } from '@/test/builders/people';

import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('tabs', async ({ phone }) => {
  await phone.launchApp({
    records: {
      profile: [
        buildProfile({ name: 'Dana Whitlock', licenseExpiry: addCalendarDays(getToday(), 264) }),
      ],
      ceuEntries: [
        buildCeuEntry({
          hours: 2.5,
          category: 'sanitation',
          date: addCalendarDays(getToday(), -3),
        }),
      ],
      clients: ['Maya Reyes', 'Jordan Tate', 'Amara King', 'Lena Sato'].map((displayName) =>
        buildClient({ id: displayName, displayName }),
      ),
    },
  });
  await expect(phone.getText('1.5 hours to go')).toBeVisible();
  await captureScreen(phone, 'tabs/home-professional');
  await phone.openTab('Tools');
  await captureScreen(phone, 'tabs/tools');
  await openClient(phone, 'Me');
  await phone.getControl('radio', 'Routines').click();
  await captureScreen(phone, 'tabs/me-routines');
  await phone.pressButton('Back');
  await phone.openTab('Profile');
  await captureScreen(phone, 'tabs/profile');
  await phone.pressButton('Your path');
  await phone.selectOption('Career stage', 'Student');
  await captureScreen(phone, 'tabs/path');
  await phone.pressButton('Save changes');
  await phone.openTab('Home');
  await captureScreen(phone, 'tabs/home-student');
});

test('first launch without a connection', async ({ phone }) => {
  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await expect(phone.getText('Needs a connection')).toBeVisible();
  await captureScreen(phone, 'tabs/home-offline');
});

test('data from a newer version', async ({ phone }) => {
  await phone.launchApp({ settings: { [VERSION_KEY]: '99' } });
  await expect(phone.getText('Update Lamella')).toBeVisible();
  await captureScreen(phone, 'tabs/newer-version');
});
