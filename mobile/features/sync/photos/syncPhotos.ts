import { ApiError } from '@/lib/api';
import { createId } from '@/lib/ids';
import { getPhotoKey, getPhotoPath } from '@/lib/photoFiles';
import {
  collectPhotoPaths,
  commitChanges,
  deleteRecord,
  deleteUnreferencedPhotos,
  editEntry,
  getEntry,
  getEntryPhotoPath,
  missingPhotosFound,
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

function patchPhotoRecord(
  context: SyncContext,
  { entry, path }: PendingPhoto,
  fields: object,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { collections }) =>
    dispatch(
      writeEntries(context.accountId, (state) => {
        const current = getEntry(state.entries, entry);
        // A photo deleted or replaced during its upload is in `photoDeletions` by now.
        if (!current.data || getEntryPhotoPath(collections, current) !== path) return [];
        return [editEntry(current, { ...current.data, ...fields })];
      }),
    );
}

/** The server never reuses a deleted key, so a photo that still has a record needs a new one. */
function assignNewKey(context: SyncContext, photo: PendingPhoto): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileStorage } }) => {
    const newPath = getPhotoPath(createId());
    await fileStorage.writeFile(newPath, await fileStorage.readBytes(photo.path));
    await dispatch(patchPhotoRecord(context, photo, { [photo.fields.uri]: newPath })).finally(() =>
      dispatch(deleteUnreferencedPhotos([newPath])),
    );
  };
}

function uploadPhoto(
  context: SyncContext,
  photo: PendingPhoto,
  uri: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services: { fileStorage } }) => {
    const key = getPhotoKey(photo.path);
    try {
      await api.put(
        `/photos/${key}`,
        await fileStorage.createPhotoForm(uri),
        context.requestConfig,
      );
    } catch (error) {
      if (error instanceof ApiError && error.code === 'photo_deleted')
        return dispatch(assignNewKey(context, photo));
      throw error;
    }
    await dispatch(patchPhotoRecord(context, photo, { [photo.fields.remoteKey]: key }));
  };
}

/**
 * Deletes removed photos from the server, then uploads pending ones, one request at a time so that
 * no deletion overtakes an upload. Returns a message for each refused photo.
 */
export function syncPhotos(context: SyncContext): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { collections, services: { fileStorage } }) => {
    await dispatch(deleteRemotePhotos(context));

    const { uploadFailureCounts, uploadRefusals } = context;
    const getFailureCount = (photo: PendingPhoto): number =>
      uploadFailureCounts.get(photo.path) ?? 0;
    // A photo follows its record, so that the server holds no file without one.
    const photos = listPendingPhotos(getState(), collections)
      .filter((photo) => photo.entry.version > 0)
      .sort((first, second) => getFailureCount(first) - getFailureCount(second));

    const errors: unknown[] = [];
    const missingPaths: string[] = [];
    for (const photo of photos.filter(({ path }) => !uploadRefusals.has(path))) {
      if (errors.length === MAX_FAILURE_COUNT || !selectIsBackupEnabled(getState())) break;
      try {
        const uri = await fileStorage.getUri(photo.path);
        if (uri === null) missingPaths.push(photo.path);
        else await dispatch(uploadPhoto(context, photo, uri));
      } catch (error) {
        uploadFailureCounts.set(photo.path, getFailureCount(photo) + 1);
        if (isRefusal(error)) uploadRefusals.set(photo.path, error.message);
        else errors.push(error);
      }
    }
    dispatch(missingPhotosFound(missingPaths));
    if (errors.length > 0) throw errors[0];
    return photos.flatMap(({ path }) => uploadRefusals.get(path) ?? []);
  };
}
