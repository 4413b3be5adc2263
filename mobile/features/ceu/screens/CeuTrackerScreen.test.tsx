import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';

import { addCalendarDays, getToday } from '@/lib/dates';
import { buildCeuEntry, buildCourseEntry, buildStateRule } from '@/test/builders/ceu';
import { buildProfile } from '@/test/builders/people';
import { createFakeServices, type FakeServices } from '@/test/fakeServices';
import { pickDate } from '@/test/fields';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen, renderApp } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

const today = getToday();
const nextYear = addCalendarDays(today, 365);
const stateRequirements = [
  buildStateRule(),
  buildStateRule({ state: 'MT', hoursRequired: 0, categoryMins: [], sourceYear: null }),
];

async function openTracker(profileOverrides = {}, ceuEntries = []) {
  const services = await renderAppWithContent(
    { stateRequirements },
    { profile: [buildProfile(profileOverrides)], ceuEntries },
  );
  await openScreen('CeuTracker');
  await screen.findByText('Your license');
  return services;
}

async function printCard({ printer, sharing }: FakeServices) {
  await pressButton('Print card');
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  return printer.createPdf.mock.lastCall![0];
}

describe('the tracker', () => {
  it('has an empty state', async () => {
    await openTracker();
    expect(screen.getByText('No hours yet.')).toBeOnTheScreen();
  });

  it('says when the state has no rule', async () => {
    await openTracker({ state: 'AK' });
    expect(screen.getByText('No state rule on file')).toBeOnTheScreen();
  });

  it('does not claim a missing rule before the first download', async () => {
    const services = createFakeServices();
    services.server.isReachable = false;
    await renderApp({ services });
    await openScreen('CeuTracker');
    await screen.findByText('Needs a connection');
    expect(screen.queryByText('No state rule on file')).toBeNull();
  });

  it('draws no ring where no hours are required', async () => {
    await openTracker({ state: 'MT' });
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('marks a source without a year as undated', async () => {
    await openTracker({ state: 'MT' });
    expect(screen.getByText('Source: 16 TAC 83.25, undated')).toBeOnTheScreen();
  });

  it('draws a ring for a personal goal', async () => {
    await openTracker({ state: 'MT' });
    await pressButton('Personal goal');
    await typeText('Goal in hours', '6');
    await pressButton('Save goal');
    expect(await screen.findByRole('progressbar', { name: '0 of 6 hours' })).toBeOnTheScreen();
  });

  it('shows a failed save inside the goal sheet', async () => {
    await openTracker({ state: 'MT' });
    await pressButton('Personal goal');
    await typeText('Goal in hours', '6');
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Save goal');
    const sheet = screen.getByRole('button', { name: 'Close' }).parent!;
    expect(await within(sheet).findByText(/wasn’t saved/)).toBeOnTheScreen();
  });

  it('uses the hours that an instructor confirms', async () => {
    await openTracker({ state: 'MT', careerStage: 'instructor' });
    await pressButton('Confirm my hours');
    await typeText('Total hours', '30');
    await pressButton('Confirm these hours');
    expect(await screen.findByText('30 hours to go')).toBeOnTheScreen();
  });

  it('asks about renewal after expiry', async () => {
    await openTracker({ licenseExpiry: addCalendarDays(today, -1) });
    expect(screen.getByText('Did you renew?')).toBeOnTheScreen();
  });

  it('leaves the ring open while mandatory hours are missing', async () => {
    await openTracker({}, [buildCeuEntry({ date: today, hours: 4 })]);
    expect(screen.getByRole('progressbar', { name: '4 of 4 hours' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('explains a period that has not started', async () => {
    await openTracker({ licenseExpiry: addCalendarDays(today, 760) });
    expect(screen.getByText(/^This period starts/)).toBeOnTheScreen();
  });

  it('opens an earlier period', async () => {
    await openTracker({}, [buildCeuEntry({ date: addCalendarDays(today, -800) })]);
    await pressButton('Earlier');
    await pressButton(/1 entry/);
    expect(await screen.findByText('Peel workshop')).toBeOnTheScreen();
  });
});

describe('renewal reminders', () => {
  it('are scheduled when an expiry date is saved', async () => {
    const { reminders } = await openTracker();
    await pressButton('Add expiration date');
    await pickDate('Expiration date', nextYear);
    await pressButton('Save details');
    await waitFor(() => expect(reminders.getScheduled()).toHaveLength(3));
  });

  it('stop when they are switched off', async () => {
    const { reminders } = await openTracker({ licenseExpiry: nextYear });
    await waitFor(() => expect(reminders.getScheduled()).toHaveLength(3));
    await pressButton('License details');
    await pressControl('switch', 'Renewal reminders');
    await pressButton('Save details');
    await waitFor(() => expect(reminders.getScheduled()).toEqual([]));
  });
});

describe('the hours card', () => {
  it('appends certificate photos', async () => {
    const services = await openTracker({}, [
      buildCeuEntry({ date: today, certificatePhotoUri: 'photos/a.jpg' }),
    ]);
    await services.fileStorage.writeFile('photos/a.jpg', 'certificate');
    expect(await printCard(services)).toContain(`data:image/jpeg;base64,${btoa('certificate')}`);
  });

  it('says when a certificate photo is missing', async () => {
    const services = await openTracker({}, [
      buildCeuEntry({ date: today, certificatePhotoUri: 'photos/a.jpg' }),
    ]);
    expect(await printCard(services)).toContain('This photo is not on this phone yet.');
  });

  it('marks study hours as not accredited', async () => {
    const services = await openTracker({}, [
      buildCourseEntry({ date: today, accreditationNo: null }),
    ]);
    expect(await printCard(services)).toContain('Not accredited for license renewal');
  });

  it('reports a failure to print', async () => {
    const { printer } = await openTracker({}, [buildCeuEntry({ date: today })]);
    printer.createPdf.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Print card');
    expect(await screen.findByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
  });
});
