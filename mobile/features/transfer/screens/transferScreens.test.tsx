import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { buildPickedArchive } from '@/test/archives';
import { buildClient, buildPhoto } from '@/test/builders/people';
import type { FakeServices } from '@/test/fakeServices';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { createServicesWithPhotos } from '@/test/journal';
import { openScreen, readStoredRecords, renderApp, restartApp, setOnline } from '@/test/renderApp';
import { renderSignedInApp } from '@/test/signIn';

const photo = buildPhoto();
const records = { clients: [buildClient()], photos: [photo] };

async function startExport() {
  await openScreen('ExportData');
  await pressButton('Create export');
}

async function exportFile({ fileStorage, sharing }: FakeServices) {
  await startExport();
  await screen.findByText('Your export is ready');
  return fileStorage.readUri(sharing.shareFile.mock.lastCall[0].uri);
}

async function chooseFile({ archivePicker }: FakeServices, bytes: Uint8Array) {
  archivePicker.pickArchive.mockResolvedValue(buildPickedArchive(bytes));
  await openScreen('ImportData');
  await pressButton('Choose file');
}

async function renderWithPhotoOnlyOnServer() {
  const { services, account } = await renderSignedInApp({
    records,
    services: await createServicesWithPhotos([photo]),
  });
  await waitFor(() => expect(account.photos.size).toBe(1));
  await services.fileStorage.deleteFile(photo.uri);
  return services;
}

describe('Export data', () => {
  it('works without a profile', async () => {
    const services = await renderApp({ records: { profile: [] } });
    expect(Object.keys(unzipSync(await exportFile(services)))).toContain('manifest.json');
  });

  it('downloads a photo that is only on the server', async () => {
    const file = await exportFile(await renderWithPhotoOnlyOnServer());
    expect(strFromU8(unzipSync(file)[photo.uri]!)).toBe(`bytes of ${photo.id}`);
  });

  it('says that a photo is missing before it shares an incomplete file', async () => {
    const services = await renderWithPhotoOnlyOnServer();
    await setOnline(services, false);
    await startExport();

    expect(await screen.findByText('Your export is missing 1 photo')).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('reports a full phone', async () => {
    const { fileStorage } = await renderApp();
    jest.spyOn(fileStorage, 'createTemporaryFile').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await startExport();
    expect(await screen.findByText('The export wasn’t created')).toBeOnTheScreen();
  });

  it('deletes the shared file at the next launch', async () => {
    const services = await renderApp();
    await exportFile(services);
    await restartApp(services);
    await waitFor(() => expect(services.fileStorage.temporaryFiles.size).toBe(0));
  });
});

describe('Import data', () => {
  it('says why a file is refused', async () => {
    await chooseFile(await renderApp({ records: { profile: [] } }), strToU8('not a zip'));
    expect(await screen.findByText(/^This isn’t a Lamella export/)).toBeOnTheScreen();
  });

  it('offers no import when the phone has everything', async () => {
    const services = await renderApp({
      records,
      services: await createServicesWithPhotos([photo]),
    });
    await chooseFile(services, await exportFile(services));
    await screen.findByText('There is nothing new to import from this file.');
    expect(screen.queryByText('Import this file')).toBeNull();
  });

  describe('after a local edit', () => {
    beforeEach(async () => {
      const services = await renderApp({ records: { clients: [buildClient()] } });
      const file = await exportFile(services);
      await openScreen('ClientForm', { clientId: 'client-maya' });
      await typeText('Name', 'Maya Reyes');
      await pressButton('Save client');
      await screen.findByText('Your export is ready');
      await chooseFile(services, file);
    });

    async function importAndReadName() {
      await pressButton('Import this file');
      await screen.findByText('Your data was imported.');
      return (await readStoredRecords('clients'))[0].displayName;
    }

    it('keeps the edit by default', async () => {
      expect(await importAndReadName()).toBe('Maya Reyes');
    });

    it('replaces the edit when the user chooses the file’s version', async () => {
      await pressControl('radio', 'Use the file’s version');
      expect(await importAndReadName()).toBe('Maya R.');
    });
  });
});
