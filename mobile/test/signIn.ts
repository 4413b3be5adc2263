import { screen, waitFor } from '@testing-library/react-native';

import { FakeBackend, SIGN_IN_CODE } from './FakeBackend';
import { createFakeServices } from './fakeServices';
import { pressButton, typeText } from './interactions';
import { openScreen, renderApp } from './renderApp';

export const TEST_EMAIL = 'ana@example.com';

/** Fills in the open sign-in screen. */
export async function submitSignIn(email = TEST_EMAIL) {
  await typeText('Email address', email);
  await pressButton('Send code');
  await typeText('Six-digit code', SIGN_IN_CODE);
}

/** Launches the app as a guest, on a server that has accounts. */
export async function renderConnectedApp({
  records,
  services = createFakeServices(),
}: Parameters<typeof renderApp>[0] = {}) {
  const backend = new FakeBackend();
  backend.connectPhone(services);
  await renderApp({ records, services });
  return { services, backend, account: backend.getAccount(TEST_EMAIL) };
}

/** Launches the app, signs in and turns backup on. */
export async function renderSignedInApp(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderConnectedApp(options);
  await openScreen('SignIn');
  await submitSignIn();
  await pressButton('Back up my data');
  await waitFor(() => expect(app.account.listRecords('profile')).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText('What will upload')).toBeNull());
  return app;
}
