import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  clients,
  createPhoto,
  launchStore,
  maya,
  photos,
  runWithFailingStorage,
} from '@/test/testStore';

import {
  commitChanges,
  eraseActiveOwner,
  GUEST_OWNER_ID,
  putRecord,
  selectRecords,
  switchOwner,
} from '.';

function moveGuestData(ownerId: string) {
  return switchOwner(ownerId, (_account, guestEntries) => guestEntries, { movesGuestData: true });
}

test('a write that one account began does not reach the next', async () => {
  const { dispatch, getState } = await launchStore();
  await dispatch(switchOwner('account-a'));
  void dispatch(switchOwner('account-b'));
  await expect(dispatch(commitChanges([putRecord(clients, maya)]))).rejects.toThrow(
    'not the active owner',
  );
  expect(selectRecords(getState(), clients)).toEqual([]);
});

test('a write that the guest began is stored in the account that the guest joined', async () => {
  const { dispatch } = await launchStore();
  await dispatch(moveGuestData('account-a'));
  await dispatch(commitChanges([putRecord(clients, maya)], GUEST_OWNER_ID));
  expect(selectRecords((await launchStore()).getState(), clients)).toEqual([maya]);
});

test.each([1, 2, 3, 4, 5, 6])(
  'killed after %i keys of a sign-in, the app still shows the guest’s records',
  async (keyCount) => {
    const { dispatch } = await launchStore();
    await dispatch(commitChanges([putRecord(clients, maya)]));
    await expect(
      runWithFailingStorage(keyCount, () => dispatch(moveGuestData('account-a'))),
    ).rejects.toThrow();
    expect(selectRecords((await launchStore()).getState(), clients)).toEqual([maya]);
  },
);

test('a guest’s quarantined record moves to the account too', async () => {
  await AsyncStorage.setItem('record:guest:clients:maya', 'corrupt value');
  await (await launchStore()).dispatch(moveGuestData('account-a'));
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(':guest:'));
  expect(await AsyncStorage.getAllKeys()).toContainEqual(
    expect.stringContaining('quarantine:account-a:clients:maya'),
  );
});

test('erasing removes the owner’s keys and files, and keeps another account’s', async () => {
  const { dispatch, services } = await launchStore();
  for (const ownerId of ['account-a', 'account-b']) {
    await dispatch(switchOwner(ownerId));
    await dispatch(
      commitChanges([putRecord(photos, await createPhoto(services, `photo-of-${ownerId}`))]),
    );
  }
  await createPhoto(services, 'file-without-record');

  await dispatch(eraseActiveOwner());

  expect(await AsyncStorage.getAllKeys()).toEqual([
    'storageVersion',
    'record:account-a:photos:photo-of-account-a',
  ]);
  expect([...services.fileStorage.files.keys()]).toEqual(['photos/photo-of-account-a.jpg']);
});
