import { screen, waitFor } from '@testing-library/react-native';

import { getThumbnailPath } from '@/lib/photoFiles';
import { buildPhotoSeries } from '@/test/builders/journal';
import { buildClient } from '@/test/builders/people';
import { createFakeServices } from '@/test/fakeServices';
import { openScreen, setOnline } from '@/test/renderApp';
import { renderSignedInApp } from '@/test/signIn';

import { importJournalPhoto } from './importPhoto';

describe('importJournalPhoto', () => {
  async function importPhoto(takenAt: string | null) {
    const services = createFakeServices();
    const { fileStorage, imageEditor } = services;
    imageEditor.resizeImage.mockImplementation(async (_uri, maxSide) => ({
      uri: fileStorage.addTemporaryFile(`encoded at ${maxSide}`),
      width: maxSide,
      height: maxSide,
    }));
    const uri = fileStorage.addTemporaryFile('original with a location');
    return { fileStorage, photo: await importJournalPhoto(services, { uri, takenAt }, 'me') };
  }

  it('stores only newly encoded copies', async () => {
    const { fileStorage, photo } = await importPhoto(null);
    expect(await fileStorage.readText(photo.uri)).toBe('encoded at 2048');
    expect(await fileStorage.readText(getThumbnailPath(photo.uri))).toBe('encoded at 320');
  });

  it('does not keep a date in the future', async () => {
    const { photo } = await importPhoto('2999-01-01T00:00:00.000Z');
    expect(Date.parse(photo.takenAt)).toBeLessThanOrEqual(Date.now());
  });
});

describe('photos that are only on the server', () => {
  const photos = buildPhotoSeries().map((photo) => ({ ...photo, remoteKey: photo.id }));
  const expectedPaths = photos.flatMap(({ uri }) => [uri, getThumbnailPath(uri)]).sort();

  async function openJournalOffline() {
    const { services, account } = await renderSignedInApp({
      records: { clients: [buildClient()], photos },
    });
    for (const { id } of photos) account.photos.set(id, Uint8Array.of(1));
    await setOnline(services, false);
    await openScreen('Client', { personId: 'client-maya' });
    await screen.findAllByText('Not downloaded yet');
    return services;
  }

  it('are marked while offline', async () => {
    await openJournalOffline();
    expect(await screen.findAllByLabelText('Photo, not downloaded yet')).toHaveLength(3);
  });

  it('download once each when the network returns', async () => {
    const services = await openJournalOffline();
    const countRequests = () => services.server.getRequests('GET /photos/*').length;
    const offlineRequestCount = countRequests();
    await setOnline(services, true);

    await waitFor(async () =>
      expect((await services.fileStorage.listFiles('photos')).sort()).toEqual(expectedPaths),
    );
    expect(countRequests() - offlineRequestCount).toBe(3);
  });

  it('are requested again after a server error', async () => {
    const services = await openJournalOffline();
    services.server.setHandler('GET /photos*', { status: 503 });
    await setOnline(services, true);
    services.server.setHandler('GET /photos*', { data: Uint8Array.of(1).buffer });
    await waitFor(() => expect(screen.queryAllByText('Not downloaded yet')).toEqual([]));
  });
});
