// A write that drops photos also stores their paths until the files are gone, so that the next
// launch finishes a deletion that a kill interrupted.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { deletePhotoFiles } from '@/lib/photoFiles';

import type { AppThunk } from './createStore';
import { collectPhotoPaths } from './photoReferences';
import type { StorageWrite } from './storageFormat';

const KEY_PREFIX = 'releasedPhotos:';

export function isReleasedPhotosKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function serializeReleasedPhotos(ownerId: string, paths: readonly string[]): StorageWrite {
  return [KEY_PREFIX + ownerId, paths.join('\n')];
}

export function deleteUnreferencedPhotos(paths: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { collections, services }) => {
    const referencedPaths = collectPhotoPaths(collections, getState().records.data);
    for (const path of paths.filter((candidate) => !referencedPaths.has(candidate))) {
      await deletePhotoFiles(services.fileStorage, path).catch(services.crashReporter.recordError);
    }
  };
}

/** Never rejects: the records are already stored, so the write must not be reported as failed. */
export function deleteReleasedPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const key = KEY_PREFIX + getState().records.ownerId;
    try {
      const pathLines = await AsyncStorage.getItem(key);
      if (pathLines === null) return;
      await dispatch(deleteUnreferencedPhotos(pathLines.split('\n')));
      await AsyncStorage.removeItem(key);
    } catch (error) {
      services.crashReporter.recordError(error);
    }
  };
}
