import { getPhotoKey } from '@/lib/photoFiles';
import {
  getField,
  getRecordPhotoPath,
  type CollectionRegistry,
  type RecordEntry,
  type RootState,
} from '@/store';

export interface PendingPhoto {
  entry: RecordEntry;
  path: string;
  fields: { uri: string; remoteKey: string };
}

/** The photos whose record does not hold their server key: new ones and replacements. */
export function listPendingPhotos(
  state: RootState,
  collections: CollectionRegistry,
): PendingPhoto[] {
  const photos: PendingPhoto[] = [];
  for (const collection of collections.values()) {
    if (!collection.photoFields || collection.isLocalOnly) continue;
    const fields = collection.photoFields;
    state.records.entries[collection.name]?.forEach((entry) => {
      const path = getRecordPhotoPath(collection, entry.data);
      if (
        entry.data &&
        path !== null &&
        getField(entry.data, fields.remoteKey) !== getPhotoKey(path)
      ) {
        photos.push({ entry, path, fields });
      }
    });
  }
  return photos;
}
