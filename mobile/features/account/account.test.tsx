import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { buildClient, buildPhoto, buildProfile } from '@/test/builders/people';
import {
  buildErrorResponse,
  UNAUTHORIZED,
  UNREACHABLE,
  type FakeResponse,
} from '@/test/FakeServer';
import { createFakeServices } from '@/test/fakeServices';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen, readStoredRecords, restartApp, setOnline } from '@/test/renderApp';
import { renderConnectedApp, renderSignedInApp, submitSignIn, TEST_EMAIL } from '@/test/signIn';

const client = buildClient();
const records = { clients: [client] };
const WELCOME_TEXT = 'How will you use Lamella?';

function waitForRoute(name: string) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
}

async function signOut() {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  await pressButton('Sign out now');
  await screen.findByText(WELCOME_TEXT);
}

async function signIn(email?: string) {
  await openScreen('SignIn');
  await submitSignIn(email);
}

async function deleteAllData() {
  await openScreen('DeleteData');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

describe('sign-in', () => {
  async function requestCode(email: string, response?: FakeResponse) {
    const { server } = (await renderConnectedApp()).services;
    if (response) server.setHandler('POST /auth/code', response);
    await openScreen('SignIn');
    await typeText('Email address', email);
    await pressButton('Send code');
    return server;
  }

  test('letter case and spaces in the address do not matter', async () => {
    const server = await requestCode(' Ana@Example.COM ');
    await screen.findByText('Check your email');
    expect(server.getRequests('POST /auth/code')).toMatchObject([{ body: { email: TEST_EMAIL } }]);
  });

  test('a malformed address is explained and not sent', async () => {
    const server = await requestCode('ana@example,com');
    await screen.findByText('Enter an address like name@example.com.');
    expect(server.getRequests('POST /auth/code')).toEqual([]);
  });

  test('a mail failure shows the server’s message and keeps the address', async () => {
    await requestCode(TEST_EMAIL, buildErrorResponse(503, 'mail_unavailable', 'Mail is down.'));
    await screen.findByText('Mail is down.');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_EMAIL);
  });

  test('at a send limit, an earlier code can still be entered', async () => {
    await requestCode(TEST_EMAIL, buildErrorResponse(429, 'too_many_codes', 'Wait a minute.'));
    expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  });

  test('a wrong code shows the server’s message', async () => {
    await requestCode(TEST_EMAIL);
    await typeText('Six-digit code', '000000');
    expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
  });

  test('it returns to the same instance of the screen that opened it', async () => {
    await renderConnectedApp();
    await openScreen('DeleteData');
    const expectedKey = navigationRef.getCurrentRoute()?.key;
    await signIn();
    await pressButton('Keep on this phone');
    expect(navigationRef.getCurrentRoute()?.key).toBe(expectedKey);
  });

  test('a new phone restores the stored profile and uploads nothing', async () => {
    const { account, services } = await renderConnectedApp({ records: { profile: [] } });
    const profile = buildProfile({ state: 'FL' });
    account.setRecord('profile', 'me', profile);
    await signIn();
    await waitForRoute('Home');
    expect(await readStoredRecords('profile')).toEqual([profile]);
    expect(services.server.getRequests('POST /sync')).toEqual([]);
  });

  test('a reinstalled app discards the token that the Keychain kept', async () => {
    const { services } = await renderSignedInApp();
    await AsyncStorage.clear();
    await restartApp(services);
    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('guest data', () => {
  test('is named, and uploads only once the user agrees', async () => {
    const { account, services } = await renderConnectedApp({ records });
    await signIn();
    await screen.findByText('1 client');
    await waitFor(() => expect(services.server.getRequests('GET /sync')).not.toEqual([]));
    expect(account.version).toBe(0);

    await pressButton('Back up my data');
    await waitFor(() => expect(account.listRecords('clients')).toEqual([client]));
  });

  test('kept on the phone, it can be backed up later from Profile', async () => {
    const { account, services } = await renderConnectedApp({ records });
    await signIn();
    await pressButton('Keep on this phone');
    await restartApp(services);
    await pressControl('tab', 'Profile');
    await pressButton('Backup is off');
    await pressButton('Turn on backup');
    expect(account.version).toBe(0);

    await pressButton('Back up my data');
    await waitFor(() => expect(account.listRecords('clients')).toEqual([client]));
  });

  test('does not overwrite the account’s profile', async () => {
    const { account } = await renderConnectedApp({ records });
    const profile = buildProfile({ state: 'FL', name: 'Ana' });
    account.setRecord('profile', 'me', profile);
    await signIn();
    await pressButton('Back up my data');
    await waitFor(() => expect(account.listRecords('clients')).toEqual([client]));
    expect(account.listRecords('profile')).toEqual([profile]);
  });
});

describe('sign-out', () => {
  test('revokes the session and stops reminders', async () => {
    const { backend, services } = await renderSignedInApp();
    await signOut();
    await waitFor(() => expect(backend.sessions.size).toBe(0));
    expect(services.secureStorage.items.size).toBe(0);
    expect(services.reminders.cancelAllReminders).toHaveBeenCalled();
  });

  async function signOutWithUnsentClient() {
    const app = await renderConnectedApp({ records });
    await signIn();
    await pressButton('Keep on this phone');
    await signOut();
    return app;
  }

  test('keeps data that has no backup for the next sign-in', async () => {
    await signOutWithUnsentClient();
    await signIn();
    await screen.findByText('1 client');
    expect(await readStoredRecords('clients')).toEqual([client]);
  });

  test('a second account sees and uploads none of the first one’s data', async () => {
    const { backend } = await signOutWithUnsentClient();
    await signIn('ben@example.com');
    await waitForRoute('Welcome');
    expect(await readStoredRecords('clients')).toEqual([]);
    expect(backend.getAccount('ben@example.com').version).toBe(0);
  });
});

describe('401', () => {
  test('in mid-sync it returns to sign-in, and the backup finishes afterward', async () => {
    const { account, backend, services } = await renderConnectedApp({ records });
    services.server.setHandler('POST /sync', UNAUTHORIZED);
    await signIn();
    await pressButton('Back up my data');
    await screen.findByText(/Your session has ended/);

    backend.connectPhone(services);
    await submitSignIn();
    await waitFor(() => expect(account.listRecords('clients')).toEqual([client]));
  });

  test('to an earlier session’s token leaves the current session signed in', async () => {
    const { services } = await renderSignedInApp();
    const request = services.api.get('/sync', { headers: { Authorization: 'Bearer earlier' } });
    await act(() => expect(request).rejects.toMatchObject({ status: 401 }));
    expect(services.secureStorage.items.size).toBe(1);
  });
});

describe('delete all data', () => {
  test('erases the account, records, photos, token and reminders', async () => {
    const photo = buildPhoto();
    const services = createFakeServices();
    await services.fileStorage.writeFile(photo.uri, 'photo');
    const { account } = await renderSignedInApp({
      records: { ...records, photos: [photo] },
      services,
    });
    await deleteAllData();
    await screen.findByText('Your data was deleted.');

    expect(account.isDeleted).toBe(true);
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^record:/));
    expect(await services.fileStorage.listFiles('photos')).toEqual([]);
    expect(services.secureStorage.items.size).toBe(0);
    expect(services.reminders.cancelAllReminders).toHaveBeenCalled();
  });

  test('says so and erases nothing when the server is unreachable', async () => {
    const { services } = await renderSignedInApp({ records });
    services.server.setHandler('DELETE /account', UNREACHABLE);
    await deleteAllData();
    await screen.findByText(/nothing on this phone was deleted/);
    expect(await readStoredRecords('clients')).toEqual([client]);
  });

  test('needs no connection for a guest', async () => {
    const { services } = await renderConnectedApp({ records });
    await setOnline(services, false);
    await deleteAllData();
    await screen.findByText(WELCOME_TEXT);
    await waitForRoute('Welcome');
    expect(await readStoredRecords('clients')).toEqual([]);
  });
});

describe('account deleted on another phone', () => {
  test('the copy stays until the user erases it', async () => {
    const { account, services } = await renderSignedInApp({ records });
    account.isDeleted = true;
    await restartApp(services);
    await pressButton('Erase this copy');
    expect(await readStoredRecords('clients')).toEqual([client]);

    await pressButton('Erase everything');
    await screen.findByText(WELCOME_TEXT);
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(account.id));
  });

  test('a new account under the same address receives none of the copy', async () => {
    const { account, backend } = await renderSignedInApp({ records });
    await signOut();
    account.isDeleted = true;
    await signIn();
    await screen.findByText('This account was deleted');
    expect(backend.getAccount(TEST_EMAIL).version).toBe(0);
  });
});
