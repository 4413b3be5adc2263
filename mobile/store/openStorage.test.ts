import AsyncStorage from '@react-native-async-storage/async-storage';

import { clients, jordan, launchStore, maya, runWithFailingStorage } from '@/test/testStore';

import {
  commitChanges,
  putRecord,
  saveAppearance,
  selectAppearance,
  selectQuarantinedCount,
  selectRecords,
  selectStorageStatus,
  switchOwner,
} from '.';
import { buildGuestStorage, STORAGE_VERSION, VERSION_KEY } from './storageFormat';

async function storeCorruptRecord(value: string) {
  await AsyncStorage.multiSet([
    ...buildGuestStorage({ clients: [jordan] }),
    ['record:guest:clients:maya', value],
  ]);
}

async function readAllValues() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);
}

test.each([
  ['truncated JSON', '{"data":{"id":"ma'],
  ['a missing field', '{"data":{"id":"maya"},"version":0,"pending":null}'],
])('a record with %s is quarantined and the rest opens', async (_description, value) => {
  await storeCorruptRecord(value);
  const state = (await launchStore()).getState();
  expect(selectRecords(state, clients)).toEqual([jordan]);
  expect(selectQuarantinedCount(state)).toBe(1);
});

test('a new record with the same id does not overwrite a quarantined one', async () => {
  await storeCorruptRecord('corrupt value');
  await (await launchStore()).dispatch(commitChanges([putRecord(clients, maya)]));
  expect(await readAllValues()).toContain('corrupt value');
});

test('a full phone opens its records, also with a corrupt one', async () => {
  await storeCorruptRecord('corrupt value');
  const { getState } = await runWithFailingStorage(0, launchStore);
  expect(selectRecords(getState(), clients)).toEqual([jordan]);
});

test('storage from a newer app version is neither opened nor changed', async () => {
  await AsyncStorage.setItem(VERSION_KEY, String(STORAGE_VERSION + 1));
  const { dispatch, getState } = await launchStore();
  expect(selectStorageStatus(getState())).toBe('unsupported_version');
  await expect(dispatch(commitChanges([putRecord(clients, maya)]))).rejects.toThrow(
    'Storage is not open',
  );
  expect(await readAllValues()).toEqual([String(STORAGE_VERSION + 1)]);
});

test('a read error is a failure, not an empty app', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('I/O error'));
  expect(selectStorageStatus((await launchStore()).getState())).toBe('failed');
});

test('the appearance outlives a change of owner', async () => {
  const { dispatch } = await launchStore();
  await dispatch(saveAppearance('dark'));
  await dispatch(switchOwner('account-a'));
  expect(selectAppearance((await launchStore()).getState())).toBe('dark');
});
