import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildClient, buildPhoto } from '@/test/builders/people';
import type { FakeAccount } from '@/test/FakeAccount';
import { buildErrorResponse, UNREACHABLE, type FakeResponse } from '@/test/FakeServer';
import { createFakeServices } from '@/test/fakeServices';
import { FakeWebSocket } from '@/test/FakeWebSocket';
import { pressButton, pressControl } from '@/test/interactions';
import { openScreen, readStoredRecords, setOnline } from '@/test/renderApp';
import { renderSignedInApp } from '@/test/signIn';

const BACKOFF_TIMEOUT = { timeout: 10_000 };

function getSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

describe('live updates', () => {
  test('the token is sent in a message and not in the URL', async () => {
    const { backend } = await renderSignedInApp();
    await act(() => getSocket().acceptConnection());
    expect(getSocket()).toMatchObject({
      url: 'ws://lamella.test/events',
      sentMessages: [{ type: 'authenticate', token: [...backend.sessions.keys()][0] }],
    });
  });

  test('records_changed brings another phone’s record', async () => {
    const { account } = await renderSignedInApp();
    account.setRecord('clients', buildClient().id, buildClient());
    await act(() =>
      getSocket().receiveMessage({ type: 'records_changed', version: account.version }),
    );
    await waitFor(async () => expect(await readStoredRecords('clients')).toEqual([buildClient()]));
  });

  test.each([
    ['content_changed', 'GET /content'],
    ['entitlement_changed', 'GET /entitlement'],
  ])('%s repeats %s', async (type, route) => {
    const { server } = (await renderSignedInApp()).services;
    server.requests.length = 0;
    await act(() => getSocket().receiveMessage({ type }));
    await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  });

  test('after a disconnect the app reconnects and catches up', async () => {
    const { account } = await renderSignedInApp();
    await act(() => getSocket().close(1012));
    await waitFor(() => expect(getSocket().isClosed).toBe(false), BACKOFF_TIMEOUT);
    account.setRecord('clients', buildClient().id, buildClient());
    await act(() => getSocket().receiveMessage({ type: 'authenticated' }));
    await waitFor(async () => expect(await readStoredRecords('clients')).toEqual([buildClient()]));
  });

  test('the socket is closed in the background and open in the foreground', async () => {
    await renderSignedInApp();
    await act(() => focusManager.setFocused(false));
    expect(getSocket().isClosed).toBe(true);
    await act(() => focusManager.setFocused(true));
    expect(getSocket().isClosed).toBe(false);
  });

  test('close code 4401 returns to sign-in', async () => {
    const { backend } = await renderSignedInApp();
    backend.sessions.clear();
    await act(() => getSocket().close(4401));
    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });
});

describe('a client changed on another phone', () => {
  const client = buildClient({ contraindications: null });

  async function receiveClient(account: FakeAccount, fields: Partial<typeof client>) {
    account.setRecord('clients', client.id, { ...client, ...fields });
    await act(() => getSocket().receiveMessage({ type: 'records_changed' }));
    await waitFor(async () => expect(await readStoredRecords('clients')).toMatchObject([fields]));
  }

  test.each([
    ['ClientForm', { clientId: client.id }, 'Save client'],
    ['SkinProfile', { personId: client.id }, 'Save changes'],
  ])('keeps a contraindication that arrives while %s is open', async (route, params, saveLabel) => {
    const { account } = await renderSignedInApp({ records: { clients: [client] } });
    await openScreen(route, params);
    await pressControl('checkbox', 'Aspirin allergy');
    await receiveClient(account, { contraindications: ['pregnant_or_nursing'] });
    await pressButton(saveLabel);
    await waitFor(async () =>
      expect(await readStoredRecords('clients')).toMatchObject([
        { contraindications: ['pregnant_or_nursing', 'aspirin_allergy'] },
      ]),
    );
  });

  test('loses this phone’s photos when their consent is withdrawn', async () => {
    const photos = [buildPhoto({ clientId: client.id })];
    const { account } = await renderSignedInApp({ records: { clients: [client], photos } });
    await receiveClient(account, { photoConsentDate: null });
    await waitFor(async () => expect(await readStoredRecords('photos')).toEqual([]));
  });
});

describe('Backup screen', () => {
  async function openWithFailedUpload(response: FakeResponse) {
    const photo = buildPhoto({ clientId: 'me' });
    const services = createFakeServices();
    const app = await renderSignedInApp({ records: { photos: [photo] }, services });
    services.server.setHandler('PUT /photos/*', response);
    await services.fileStorage.writeFile(photo.uri, 'photo');
    await openScreen('Backup');
    await pressButton('Back up now');
    return app;
  }

  test('a waiting photo is listed, and uploads when the network returns', async () => {
    const { account, backend, services } = await openWithFailedUpload(UNREACHABLE);
    await setOnline(services, false);
    await screen.findByText('1 photo waiting');

    backend.connectPhone(services);
    await setOnline(services, true);
    await screen.findByText('Backed up', {}, BACKOFF_TIMEOUT);
    expect(account.photos.size).toBe(1);
  });

  test('a refused photo shows the reason, and "Back up now" sends it again', async () => {
    const { account, backend, services } = await openWithFailedUpload(
      buildErrorResponse(422, 'invalid_photo', 'That file isn’t a photo.'),
    );
    await screen.findByText('That file isn’t a photo.');

    backend.connectPhone(services);
    await pressButton('Back up now');
    await waitFor(() => expect(account.photos.size).toBe(1));
  });
});
