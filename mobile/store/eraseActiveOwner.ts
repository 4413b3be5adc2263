import AsyncStorage from '@react-native-async-storage/async-storage';

import { getPhotoKey, PHOTO_DIRECTORY } from '@/lib/photoFiles';
import type { FileStorage } from '@/services';

import { isJournalKey, rollBackInterruptedWrite } from './atomicWrite';
import type { AppThunk } from './createStore';
import { loadOwner } from './loadOwner';
import { ownerLoaded } from './recordsReducer';
import { getKeyOwnerId, GUEST_OWNER_ID, OWNER_KEY } from './storageFormat';

const PHOTO_PATH_PATTERN = new RegExp(`${PHOTO_DIRECTORY}/[\\w-]+\\.jpg`, 'g');

/** Searches the stored text, so that a quarantined record keeps its photo too. */
async function deletePhotosNotIn(
  retainedKeys: readonly string[],
  fileStorage: FileStorage,
): Promise<void> {
  const retainedPaths = (await AsyncStorage.multiGet(retainedKeys)).flatMap(
    ([, value]) => value?.match(PHOTO_PATH_PATTERN) ?? [],
  );
  const retainedPhotoKeys = new Set(retainedPaths.map(getPhotoKey));
  for (const path of await fileStorage.listFiles(PHOTO_DIRECTORY)) {
    if (!retainedPhotoKeys.has(getPhotoKey(path))) await fileStorage.deleteFile(path);
  }
}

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
      await deletePhotosNotIn(
        keys.filter((key) => !isErased(key)),
        services.fileStorage,
      );
      // Not journaled: erasing must work on a full phone, and must leave no copy.
      await AsyncStorage.multiRemove([...keys.filter(isErased), OWNER_KEY]);
      dispatch(ownerLoaded(await loadOwner(collections, GUEST_OWNER_ID)));
    });
}
