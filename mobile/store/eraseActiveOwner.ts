import AsyncStorage from '@react-native-async-storage/async-storage';

import { PHOTO_DIRECTORY } from '@/lib/photoFiles';

import { isJournalKey, rollBackInterruptedWrite } from './atomicWrite';
import type { AppThunk } from './createStore';
import { loadOwner } from './loadOwner';
import { findOrphanPaths } from './orphanPhotos';
import { ownerLoaded } from './recordsReducer';
import { getKeyOwnerId, GUEST_OWNER_ID, OWNER_KEY } from './storageFormat';

/**
 * Erases the active owner's records and every photo file that no other owner uses, then makes the
 * guest the active owner. Records go last, so an interrupted erase does not look finished.
 */
export function eraseActiveOwner(): AppThunk<Promise<void>> {
  return (dispatch, getState, { collections, runExclusive, services }) =>
    runExclusive(async () => {
      const { ownerId } = getState().records;
      const isErased = (key: string): boolean =>
        getKeyOwnerId(key) === ownerId || isJournalKey(key);
      await rollBackInterruptedWrite();
      const keys = await AsyncStorage.getAllKeys();
      const retainedKeys = keys.filter((key) => !isErased(key));
      const filePaths = await services.fileStorage.listFiles(PHOTO_DIRECTORY);
      for (const path of await findOrphanPaths(filePaths, retainedKeys)) {
        await services.fileStorage.deleteFile(path);
      }
      // Not journaled: erasing must work on a full phone, and must leave no copy.
      await AsyncStorage.multiRemove([...keys.filter(isErased), OWNER_KEY]);
      dispatch(ownerLoaded(await loadOwner(collections, GUEST_OWNER_ID)));
    });
}
