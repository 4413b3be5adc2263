import { getPhotoKey } from '@/lib/photoFiles';
import {
  collectPhotoPaths,
  commitChanges,
  deleteRecord,
  editEntry,
  getEntry,
  getEntryPhotoPath,
  photoDeletions,
  selectRecords,
  writeEntries,
  type AppThunk,
} from '@/store';

import { selectIsBackupEnabled } from '../collections';
import { isRefusal } from '../isRefusal';
import type { SyncContext } from '../syncContext';
import { listPendingPhotos, type PendingPhoto } from './pendingPhotos';

/** After this many failed uploads in one pass, the cause is the connection or the server. */
const MAX_FAILURE_COUNT = 3;

function deleteRemotePhotos(context: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, collections }) => {
    for (const { id: path } of selectRecords(getState(), photoDeletions)) {
      if (!collectPhotoPaths(collections, getState().records.data).has(path)) {
        await api
          .delete(`/photos/${getPhotoKey(path)}`, context.requestConfig)
          .catch((error: unknown) => {
            // A key that the server refuses was never stored.
            if (!isRefusal(error)) throw error;
          });
      }
      await dispatch(commitChanges([deleteRecord(photoDeletions, path)], context.accountId));
    }
  };
}

function uploadPhoto(
  context: SyncContext,
  { entry, path, remoteKeyField }: PendingPhoto,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, collections, services: { fileStorage } }) => {
    const uri = await fileStorage.getUri(path);
    // Without a file here, the photo was deleted or is another phone's to upload.
    if (uri === null) return;
    const key = getPhotoKey(path);
    await api.put(`/photos/${key}`, await fileStorage.createPhotoForm(uri), context.requestConfig);
    await dispatch(
      writeEntries(context.accountId, (state) => {
        const current = getEntry(state.entries, entry);
        // A photo deleted or replaced during its upload is in `photoDeletions` by now.
        if (!current.data || getEntryPhotoPath(collections, current) !== path) return [];
        return [editEntry(current, { ...current.data, [remoteKeyField]: key })];
      }),
    );
  };
}

/**
 * Deletes removed photos from the server, then uploads pending ones, one request at a time so that
 * no deletion overtakes an upload. Returns a message for each refused photo.
 */
export function syncPhotos(context: SyncContext): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { collections }) => {
    await dispatch(deleteRemotePhotos(context));

    const { uploadFailureCounts, uploadRefusals } = context;
    const getFailureCount = (photo: PendingPhoto): number =>
      uploadFailureCounts.get(photo.path) ?? 0;
    // A photo follows its record, so that the server holds no file without one.
    const photos = listPendingPhotos(getState(), collections)
      .filter((photo) => photo.entry.version > 0)
      .sort((first, second) => getFailureCount(first) - getFailureCount(second));

    const errors: unknown[] = [];
    for (const photo of photos.filter(({ path }) => !uploadRefusals.has(path))) {
      if (errors.length === MAX_FAILURE_COUNT || !selectIsBackupEnabled(getState())) break;
      try {
        await dispatch(uploadPhoto(context, photo));
      } catch (error) {
        uploadFailureCounts.set(photo.path, getFailureCount(photo) + 1);
        if (isRefusal(error)) uploadRefusals.set(photo.path, error.message);
        else errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
    return photos.flatMap(({ path }) => uploadRefusals.get(path) ?? []);
  };
}
