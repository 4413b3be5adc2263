import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  analyses,
  clients,
  createPhoto,
  jordan,
  launchStore,
  maya,
  photos,
  runWithFailingStorage,
} from '@/test/testStore';

import {
  commitChanges,
  deleteRecord,
  patchRecord,
  putRecord,
  selectRecord,
  selectRecords,
} from '.';

async function launchWithJournal() {
  const store = await launchStore();
  await store.dispatch(
    commitChanges([
      putRecord(clients, maya),
      putRecord(clients, jordan),
      putRecord(photos, await createPhoto(store.services, 'maya-1')),
      putRecord(photos, await createPhoto(store.services, 'jordan-1', jordan.id)),
      putRecord(analyses, { id: 'analysis', photoId: 'maya-1' }),
    ]),
  );
  return store;
}

test('a committed record is there after a restart', async () => {
  await launchWithJournal();
  expect(selectRecord((await launchStore()).getState(), clients, maya.id)).toEqual(maya);
});

test('an edit writes only its own key', async () => {
  const { dispatch } = await launchWithJournal();
  jest.mocked(AsyncStorage.multiSet).mockClear();
  await dispatch(commitChanges([patchRecord(clients, maya.id, { notes: 'Dry cheeks' })]));
  expect(jest.mocked(AsyncStorage.multiSet).mock.calls).toEqual([
    [[['record:guest:clients:maya', expect.any(String)]]],
  ]);
});

test('concurrent patches of one record both apply', async () => {
  const { dispatch, getState } = await launchWithJournal();
  await Promise.all([
    dispatch(commitChanges([patchRecord(clients, maya.id, { name: 'Maya R.' })])),
    dispatch(commitChanges([patchRecord(clients, maya.id, { notes: 'Dry cheeks' })])),
  ]);
  expect(selectRecord(getState(), clients, maya.id)).toMatchObject({
    name: 'Maya R.',
    notes: 'Dry cheeks',
  });
});

test('a patch with initialFields keeps changes that were stored since', async () => {
  const { dispatch, getState } = await launchWithJournal();
  await dispatch(
    commitChanges([patchRecord(clients, maya.id, { concerns: ['redness'], notes: 'Mask' })]),
  );
  await dispatch(
    commitChanges([patchRecord(clients, maya.id, { concerns: ['dryness'], notes: 'Peel' }, maya)]),
  );
  expect(selectRecord(getState(), clients, maya.id)).toMatchObject({
    concerns: ['redness', 'dryness'],
    notes: 'Mask\nPeel',
  });
});

test('a list keeps its identity when another collection changes', async () => {
  const { dispatch, getState } = await launchWithJournal();
  const previousPhotos = selectRecords(getState(), photos);
  await dispatch(commitChanges([patchRecord(clients, maya.id, { name: 'Maya R.' })]));
  expect(selectRecords(getState(), photos)).toBe(previousPhotos);
});

test('one invalid record rejects the whole commit', async () => {
  const { dispatch, getState } = await launchStore();
  const commit = dispatch(
    commitChanges([putRecord(clients, jordan), putRecord(clients, { ...maya, name: '' })]),
  );
  await expect(commit).rejects.toThrow('Invalid record: collection=clients, fields=name');
  expect(selectRecords(getState(), clients)).toEqual([]);
});

test('a patch does not recreate a deleted record', async () => {
  const { dispatch } = await launchStore();
  await expect(dispatch(commitChanges([patchRecord(clients, maya.id, maya)]))).rejects.toThrow(
    'does not exist',
  );
});

describe('deletion', () => {
  test('removes the descendants and their files, and nothing else', async () => {
    const { dispatch, services } = await launchWithJournal();
    await dispatch(commitChanges([deleteRecord(clients, maya.id)]));
    expect(await AsyncStorage.getAllKeys()).toEqual([
      'storageVersion',
      'record:guest:clients:jordan',
      'record:guest:photos:jordan-1',
    ]);
    expect([...services.fileStorage.files.keys()]).toEqual(['photos/jordan-1.jpg']);
  });

  test('keeps a file that another record refers to', async () => {
    const { dispatch, services } = await launchWithJournal();
    await dispatch(
      commitChanges([
        patchRecord(photos, 'jordan-1', { uri: 'photos/maya-1.jpg' }),
        deleteRecord(clients, maya.id),
      ]),
    );
    expect([...services.fileStorage.files.keys()]).toEqual(['photos/maya-1.jpg']);
  });
});

describe('faults', () => {
  const changes = [
    deleteRecord(clients, maya.id),
    patchRecord(clients, jordan.id, { name: 'Jordan T.' }),
  ];

  test('on a full phone a commit rejects and changes no record or file', async () => {
    const { dispatch, getState, services } = await launchWithJournal();
    const previousState = getState();
    await expect(
      runWithFailingStorage(0, () => dispatch(commitChanges(changes))),
    ).rejects.toThrow();
    expect(getState()).toBe(previousState);
    expect(services.fileStorage.files.size).toBe(2);
  });

  test('a write that failed halfway is rolled back before the next one', async () => {
    const { dispatch, getState } = await launchWithJournal();
    await expect(
      runWithFailingStorage(4, () => dispatch(commitChanges(changes))),
    ).rejects.toThrow();
    await dispatch(commitChanges([patchRecord(clients, maya.id, { notes: 'Saved later' })]));
    expect((await launchStore()).getState().records.data).toEqual(getState().records.data);
  });

  test('the journal of large records stays below the 2 MB that Android can read', async () => {
    const { dispatch } = await launchStore();
    const putClients = (notes: string) =>
      Array.from({ length: 50 }, (_, index) =>
        putRecord(clients, { ...maya, id: `${index}`, notes }),
      );
    await dispatch(commitChanges(putClients('a'.repeat(45_000))));
    jest.mocked(AsyncStorage.multiSet).mockClear();
    await dispatch(commitChanges(putClients('')));
    const byteCounts = jest
      .mocked(AsyncStorage.multiSet)
      .mock.calls.flatMap(([pairs]) => pairs.map(([, value]) => Buffer.byteLength(value)));
    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  });

  // Two journal keys, four record keys, then the journal's removal.
  test.each([1, 2, 3, 4, 5, 6, 7])(
    'killed after %i keys, a write is stored whole or not at all',
    async (keyCount) => {
      const { dispatch } = await launchWithJournal();
      await expect(
        runWithFailingStorage(keyCount, () => dispatch(commitChanges(changes))),
      ).rejects.toThrow();

      const state = (await launchStore()).getState();
      const names = selectRecords(state, clients)
        .map((client) => client.name)
        .sort();
      const counts = [selectRecords(state, photos).length, selectRecords(state, analyses).length];
      expect([
        { names: ['Jordan', 'Maya'], counts: [2, 1] },
        { names: ['Jordan T.'], counts: [1, 0] },
      ]).toContainEqual({ names, counts });
    },
  );
});
