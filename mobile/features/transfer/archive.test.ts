import AsyncStorage from '@react-native-async-storage/async-storage';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { clientCollection } from '@/features/people';
import { photoCollection } from '@/features/photos';
import { profileCollection } from '@/features/profile';
import { collections } from '@/navigation/features';
import { type BaseRecord, type Collection, createStore, openStorage, selectRecords } from '@/store';
import { buildGuestStorage } from '@/store/storageFormat';
import { buildPickedArchive } from '@/test/archives';
import { buildPhotoSeries } from '@/test/builders/journal';
import { buildClient, buildProfile } from '@/test/builders/people';
import { createServicesWithPhotos } from '@/test/journal';
import { runWithFailingStorage } from '@/test/testStore';

import { exportArchive } from './exportArchive';
import { importArchive, previewImport } from './importArchive';
import type { ConflictPolicy } from './planImport';

const photos = buildPhotoSeries().map((photo) => ({ ...photo, remoteKey: photo.id }));
const firstPhoto = photos[0]!;
const client = buildClient({ notes: 'Zoë’s sister 🌿' });
const profile = buildProfile({ name: 'Dana Whitlock', sensitivities: ['fragrance'] });
const journal = { profile: [profile], clients: [client], photos };

/** Replaces the previous phone: AsyncStorage is shared. */
async function createPhone(
  records: Record<string, readonly BaseRecord[]> = {},
  storedPhotos = records.photos ? photos : [],
) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(buildGuestStorage(records));
  const services = await createServicesWithPhotos(storedPhotos);
  const { fileStorage } = services;
  const { dispatch, getState } = createStore({ services, collections });
  await dispatch(openStorage());
  const controller = new AbortController();
  const context = { signal: controller.signal, onProgress: jest.fn() };
  const previewFile = (bytes: Uint8Array) => dispatch(previewImport(buildPickedArchive(bytes)));
  return {
    fileStorage,
    controller,
    context,
    previewFile,
    listRecords: <T extends BaseRecord>(collection: Collection<T>) =>
      selectRecords(getState(), collection),
    exportFile: async () => fileStorage.readUri((await dispatch(exportArchive(context))).uri),
    importFile: async (bytes: Uint8Array, policy: ConflictPolicy = 'keepLocal') =>
      dispatch(importArchive((await previewFile(bytes)).archive, policy, context)),
  };
}

let exportedFile: Uint8Array;
beforeAll(async () => {
  exportedFile = await (await createPhone(journal)).exportFile();
});

/** Returns the export with entries replaced, or removed by `undefined`. */
function editExport(edits: Record<string, Uint8Array | undefined>) {
  const entries = Object.entries({ ...unzipSync(exportedFile), ...edits });
  return zipSync(
    Object.fromEntries(entries.flatMap(([path, bytes]) => (bytes ? [[path, bytes]] : []))),
    { level: 0 },
  );
}

const encodeJson = (value: unknown) => strToU8(JSON.stringify(value));
const readJsonEntry = (file: Uint8Array, path: string) =>
  JSON.parse(strFromU8(unzipSync(file)[path]!));
const editManifest = (fields: object) =>
  editExport({
    'manifest.json': encodeJson({ ...readJsonEntry(exportedFile, 'manifest.json'), ...fields }),
  });
const editClients = (clients: object[]) =>
  editExport({ 'records/clients.json': encodeJson(clients) });

describe('an export', () => {
  it('has a file for each synced collection and photo, the hours and a manifest', () => {
    const recordPaths = collections
      .filter(({ isLocalOnly }) => !isLocalOnly)
      .map(({ name }) => `records/${name}.json`);
    const expectedPaths = [
      ...recordPaths,
      'hours.csv',
      ...photos.map(({ uri }) => uri),
      'manifest.json',
    ];
    expect(Object.keys(unzipSync(exportedFile))).toEqual(expectedPaths);
  });

  it('lists a photo that it could not download', async () => {
    const phone = await createPhone(journal, photos.slice(1));
    expect(readJsonEntry(await phone.exportFile(), 'manifest.json').missingPhotos).toEqual([
      firstPhoto.uri,
    ]);
  });

  it('reports progress for each photo', async () => {
    const phone = await createPhone(journal);
    await phone.exportFile();
    expect(phone.context.onProgress.mock.calls.flat()).toEqual(
      [0, 1, 2].map((completedCount) => ({ completedCount, totalCount: 3 })),
    );
  });

  it('leaves no partial file when it is cancelled', async () => {
    const phone = await createPhone(journal);
    phone.controller.abort();
    await expect(phone.exportFile()).rejects.toThrow('aborted');
    expect(phone.fileStorage.temporaryFiles.size).toBe(0);
  });
});

describe('an import on a new phone', () => {
  it('restores the records', async () => {
    const phone = await createPhone();
    await phone.importFile(exportedFile);
    expect([
      ...phone.listRecords(profileCollection),
      ...phone.listRecords(clientCollection),
    ]).toEqual([profile, client]);
  });

  it('restores each photo under a new path, with no server key', async () => {
    const phone = await createPhone();
    await phone.importFile(exportedFile);
    const photo = phone.listRecords(photoCollection)[0]!;
    expect(photo).toEqual({
      ...firstPhoto,
      uri: expect.not.stringContaining(firstPhoto.uri),
      remoteKey: null,
    });
    expect(await phone.fileStorage.readText(photo.uri)).toBe(`bytes of ${photo.id}`);
  });

  it.each(['keepLocal', 'useImported'] as const)(
    'changes nothing the second time, with %s',
    async (policy) => {
      const phone = await createPhone();
      await phone.importFile(exportedFile);
      const expectedPhotos = phone.listRecords(photoCollection);
      await phone.importFile(exportedFile, policy);
      expect(phone.listRecords(photoCollection)).toEqual(expectedPhotos);
      expect(await phone.fileStorage.listFiles('photos')).toHaveLength(3);
    },
  );

  it.each(['/', '\\'])(
    'accepts an export that was zipped again in a directory, with %s',
    async (separator) => {
      const entries = Object.entries(unzipSync(exportedFile)).flatMap(([path, bytes]) => [
        [`Zoë’s export/${path}`.replaceAll('/', separator), bytes],
        [`__MACOSX/Zoë’s export/._${path}`, strToU8('resource fork')],
      ]);
      const phone = await createPhone();
      await phone.importFile(zipSync(Object.fromEntries(entries)));
      expect(await phone.fileStorage.listFiles('photos')).toHaveLength(3);
    },
  );

  it('accepts JSON that an editor saved with a byte order mark', async () => {
    const phone = await createPhone();
    await phone.importFile(
      editExport({ 'records/clients.json': strToU8(`\uFEFF${JSON.stringify([client])}\r\n`) }),
    );
    expect(phone.listRecords(clientCollection)).toEqual([client]);
  });

  it('adds the photo that an earlier, incomplete export left out', async () => {
    const incompleteFile = await (await createPhone(journal, photos.slice(1))).exportFile();
    const phone = await createPhone();
    await phone.importFile(incompleteFile);
    await phone.importFile(exportedFile);
    expect(await phone.fileStorage.readText(phone.listRecords(photoCollection)[0]!.uri)).toBe(
      `bytes of ${firstPhoto.id}`,
    );
  });
});

describe('an import over local work', () => {
  const editedClient = { ...client, notes: 'Written after the export' };

  it('names what it adds and what differs', async () => {
    const phone = await createPhone({ profile: [profile], clients: [editedClient] });
    expect(await phone.previewFile(exportedFile)).toMatchObject({
      additions: ['3 photos'],
      conflicts: ['1 client'],
    });
  });

  it.each([
    ['keepLocal', editedClient],
    ['useImported', client],
  ] as const)('resolves a difference by %s', async (policy, expectedClient) => {
    const phone = await createPhone({ clients: [editedClient] });
    await phone.importFile(exportedFile, policy);
    expect(phone.listRecords(clientCollection)).toEqual([expectedClient]);
  });

  it('fills only the unanswered fields of the profile', async () => {
    const phone = await createPhone({ profile: [buildProfile({ state: 'OH' })] });
    await phone.importFile(exportedFile);
    expect(phone.listRecords(profileCollection)).toEqual([{ ...profile, state: 'OH' }]);
  });

  it('offers a file whose only news is in the profile', async () => {
    const phone = await createPhone({ ...journal, profile: [buildProfile()] });
    expect((await phone.previewFile(exportedFile)).additions).toHaveLength(1);
  });

  it.each(['keepLocal', 'useImported'] as const)(
    'does not undo a withdrawal of consent, with %s',
    async (policy) => {
      const phone = await createPhone({ clients: [buildClient({ photoConsentDate: null })] });
      await phone.importFile(exportedFile, policy);
      expect(phone.listRecords(clientCollection)).toMatchObject([{ photoConsentDate: null }]);
      expect(phone.listRecords(photoCollection)).toEqual([]);
    },
  );
});

describe('a failed import', () => {
  function corruptLastPhoto() {
    return exportedFile.with(Buffer.from(exportedFile).lastIndexOf('bytes of'), 0);
  }

  it.each([
    ['an empty file', 'not_an_export', () => new Uint8Array()],
    [
      'a text file',
      'not_an_export',
      () => strToU8('Date,Title,Hours\n2026-11-12,Peel workshop,1.5'),
    ],
    [
      'another zip',
      'not_an_export',
      () => zipSync({ 'manifest.json': encodeJson({ name: 'Other' }) }),
    ],
    ['a truncated file', 'damaged', () => exportedFile.slice(0, -40)],
    ['a corrupt photo', 'damaged', corruptLastPhoto],
    ['a removed photo', 'damaged', () => editExport({ [firstPhoto.uri]: undefined })],
    ['a removed collection', 'damaged', () => editExport({ 'records/clients.json': undefined })],
    ['invalid JSON', 'damaged', () => editExport({ 'records/clients.json': strToU8('[{') })],
    ['an invalid record', 'damaged', () => editClients([{ ...client, skinType: 'other' }])],
    ['a newer version', 'newer_version', () => editManifest({ version: 2 })],
    [
      'an unknown collection',
      'newer_version',
      () => editManifest({ recordCounts: { appointments: 1 } }),
    ],
    [
      'a device setting',
      'newer_version',
      () => editManifest({ recordCounts: { backupSettings: 1 } }),
    ],
    [
      'an oversized photo',
      'too_large',
      () => editExport({ [firstPhoto.uri]: new Uint8Array(15 * 1024 * 1024 + 1) }),
    ],
    [
      'an oversized record',
      'too_large',
      () => editClients([{ ...client, notes: 'a'.repeat(200_000) }]),
    ],
  ])('rejects %s as %s and changes nothing', async (_description, code, buildFile) => {
    const phone = await createPhone();
    await expect(phone.importFile(buildFile())).rejects.toMatchObject({ code });
    expect(collections.flatMap(phone.listRecords)).toEqual([]);
    expect(phone.fileStorage.files.size).toBe(0);
  });

  it('removes the copied photos when the records cannot be stored', async () => {
    const phone = await createPhone();
    await expect(runWithFailingStorage(0, () => phone.importFile(exportedFile))).rejects.toThrow(
      'Storage write failed',
    );
    expect(phone.fileStorage.files.size).toBe(0);
  });
});
