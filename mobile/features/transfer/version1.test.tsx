// The fixtures are what version 1 wrote. When a test here fails, migrate the data; never edit a record.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { collections } from '@/navigation/features';
import {
  createStore,
  getRecordPhotoPath,
  openStorage,
  photoDeletions,
  selectQuarantinedCount,
  selectRecords,
} from '@/store';
import { buildPickedArchive } from '@/test/archives';
import { createFakeServices } from '@/test/fakeServices';
import { renderApp } from '@/test/renderApp';

import { importArchive, previewImport } from './importArchive';

const readFixture = (fileName: string) =>
  new Uint8Array(readFileSync(path.join(__dirname, '../../test/fixtures/version-1', fileName)));

const storedPairs = Object.entries<string>(JSON.parse(strFromU8(readFixture('storage.json'))));
const exportedFile = readFixture('export.zip');

async function openStore() {
  const services = createFakeServices();
  const store = createStore({ services, collections });
  await store.dispatch(openStorage());
  return { ...store, services };
}

describe('stored data of version 1', () => {
  beforeEach(() => AsyncStorage.multiSet(storedPairs));

  it('opens with nothing quarantined', async () => {
    expect(selectQuarantinedCount((await openStore()).getState())).toBe(0);
  });

  it.each([...collections, photoDeletions])('keeps every field of $name', async (collection) => {
    const expectedRecords = storedPairs
      .filter(([key]) => key.includes(`:${collection.name}:`))
      .flatMap(([, value]) => JSON.parse(value).data ?? []);
    expect(expectedRecords).not.toHaveLength(0);
    expect(selectRecords((await openStore()).getState(), collection)).toMatchObject(
      expectedRecords,
    );
  });

  it('launches the app', async () => {
    await renderApp();
    expect(await screen.findByText('Maya', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('an export of version 1', () => {
  async function importFixture() {
    const store = await openStore();
    const { archive } = await store.dispatch(previewImport(buildPickedArchive(exportedFile)));
    const context = { signal: new AbortController().signal, onProgress: jest.fn() };
    await store.dispatch(importArchive(archive, 'keepLocal', context));
    return store;
  }

  it.each(collections.filter(({ isLocalOnly }) => !isLocalOnly))(
    'imports every field of $name',
    async (collection) => {
      const photoFields = Object.values(collection.photoFields ?? {});
      const json = strFromU8(unzipSync(exportedFile)[`records/${collection.name}.json`]!);
      const expectedRecords = JSON.parse(json, (key, value) =>
        photoFields.includes(key) ? undefined : value,
      );
      expect(expectedRecords).not.toHaveLength(0);
      expect(selectRecords((await importFixture()).getState(), collection)).toMatchObject(
        expectedRecords,
      );
    },
  );

  it.each(collections.filter(({ photoFields }) => photoFields))(
    'imports the photo of $name',
    async (collection) => {
      const { getState, services } = await importFixture();
      const photoPath = getRecordPhotoPath(collection, selectRecords(getState(), collection)[0]!);
      expect(await services.fileStorage.readBytes(photoPath!)).toEqual(readFixture('photo.jpg'));
    },
  );
});
