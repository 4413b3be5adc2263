import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import * as toolTile from '@/features/tools/components/ToolTile';
import { addCalendarDays, getToday } from '@/lib/dates';
import { getRecordKey, GUEST_OWNER_ID, VERSION_KEY } from '@/store/storageFormat';
import { buildStateRule } from '@/test/builders/ceu';
import { buildPersonalProfile, buildProfile } from '@/test/builders/people';
import { selectOption } from '@/test/fields';
import { pressButton, pressControl } from '@/test/interactions';
import { restartApp } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

function launchWithProfiles(...profile) {
  return renderAppWithContent({ stateRequirements: [buildStateRule()] }, { profile });
}

describe('onboarding', () => {
  it('leads a professional to the hours of their state', async () => {
    await launchWithProfiles();
    await pressButton('Continue');
    await pressControl('radio', 'Licensed');
    await pressButton('Continue');
    await pressControl('radio', 'Texas');
    await pressButton('Continue with Texas');
    expect(await screen.findByRole('progressbar', { name: '0 of 4 hours' })).toBeOnTheScreen();
  });

  it('takes one step on the Personal path', async () => {
    await launchWithProfiles();
    await pressControl('radio', 'Personal');
    await pressButton('Continue');
    expect(await screen.findByText('For cosmetic and educational use only.')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('shows a student course progress in place of the renewal', async () => {
    await launchWithProfiles(buildProfile({ careerStage: 'student' }));
    await screen.findByText('Your courses');
    expect(screen.queryByText('4 hours to go')).toBeNull();
  });
});

describe('Profile', () => {
  it('changes the home state', async () => {
    await launchWithProfiles(buildProfile());
    await pressControl('tab', 'Profile');
    await pressButton('Your path');
    await selectOption('Home state', 'Florida');
    await pressButton('Save changes');
    expect(await screen.findByText('Licensed · Florida')).toBeOnTheScreen();
  });

  it('asks for a state on switching to the Professional path', async () => {
    await launchWithProfiles(buildPersonalProfile());
    await pressControl('tab', 'Profile');
    await pressButton('Your path');
    await pressControl('radio', 'Professional');
    await pressButton('Save changes');
    expect(await screen.findByText('Choose your home state.')).toBeOnTheScreen();
  });

  it('applies the appearance to native pickers and keyboards', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await launchWithProfiles(buildProfile());
    await pressControl('tab', 'Profile');
    await pressControl('radio', 'Dark');
    await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
  });

  it('keeps the appearance after a restart', async () => {
    const services = await launchWithProfiles(buildProfile());
    await pressControl('tab', 'Profile');
    await pressControl('radio', 'Dark');
    await restartApp(services);
    await pressControl('tab', 'Profile');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('launch', () => {
  it('asks for an update when a newer version wrote the data', async () => {
    const services = await launchWithProfiles(buildProfile());
    await AsyncStorage.setItem(VERSION_KEY, '99');
    await restartApp(services);
    expect(screen.getByText('Update Lamella')).toBeOnTheScreen();
  });

  it('reports a corrupt record and opens the rest', async () => {
    const services = await launchWithProfiles(buildProfile());
    await AsyncStorage.setItem(
      getRecordKey(GUEST_OWNER_ID, { collection: 'clients', id: 'a' }),
      '{"data":',
    );
    await restartApp(services);
    await pressControl('tab', 'Profile');
    expect(screen.getByText('1 saved item couldn’t be opened')).toBeOnTheScreen();
  });

  it('opens the screen of a tapped reminder', async () => {
    const { reminders } = await launchWithProfiles(
      buildProfile({ licenseExpiry: addCalendarDays(getToday(), 60) }),
    );
    await waitFor(() => expect(reminders.getScheduled()).not.toEqual([]));
    await act(() => reminders.tapReminder(reminders.getScheduled()[0]));
    expect(await screen.findByText('CEU Tracker')).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  async function crashToolsTab() {
    const services = await launchWithProfiles(buildProfile());
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest.spyOn(toolTile, 'ToolTile').mockImplementation(() => {
        throw new RangeError('render failed');
      }),
    ];
    await pressControl('tab', 'Tools');
    spies.forEach((spy) => spy.mockRestore());
    return services;
  }

  it('is reported', async () => {
    const { crashReporter } = await crashToolsTab();
    expect(crashReporter.recordError).toHaveBeenCalledWith(expect.any(RangeError));
  });

  it('offers a way back to Home', async () => {
    await crashToolsTab();
    await pressButton('Go to Home');
    expect(await screen.findByText('Next lesson')).toBeOnTheScreen();
  });
});
