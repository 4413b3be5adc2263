import type { ApiSchemas } from '@/lib/api';
import {
  getEntry,
  getField,
  getRecordPhotoPath,
  mayExistOnServer,
  parseRecordData,
  type AppThunk,
} from '@/store';

/**
 * An import gives a photo a new path, which the server's record replaces. If the server has no file
 * for that record, this phone's may be the only one, so it is copied to the server's path first.
 */
export function copyImportedPhotos(
  changes: readonly ApiSchemas['PulledChange'][],
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { collections, services: { fileStorage } }) => {
    for (const change of changes) {
      const collection = collections.get(change.collection);
      if (!collection?.photoFields) continue;
      const entry = getEntry(getState().records.entries, change);
      const localPath = getRecordPhotoPath(collection, entry.data);
      if (localPath === null || mayExistOnServer(entry)) continue;

      const remote = parseRecordData(collection, change.id, change.data);
      if (!remote || getField(remote, collection.photoFields.remoteKey) !== null) continue;
      const remotePath = getRecordPhotoPath(collection, remote);
      if (remotePath !== null && (await fileStorage.getUri(localPath)))
        await fileStorage.writeFile(remotePath, await fileStorage.readBytes(localPath));
    }
  };
}
