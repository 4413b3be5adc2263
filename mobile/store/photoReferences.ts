import { z } from 'zod';

import { defineCollection, getRecordPhotoPath, type CollectionRegistry } from './collection';
import type { RecordTables } from './recordTables';
import type { RecordEntry } from './storageFormat';

/** Photos to delete from the server. The `id` is the photo's relative path. */
export const photoDeletions = defineCollection({
  name: 'photoDeletions',
  schema: z.object({ id: z.string() }),
  isLocalOnly: true,
});

export function getEntryPhotoPath(
  collections: CollectionRegistry,
  entry: RecordEntry,
): string | null {
  const collection = collections.get(entry.collection);
  return collection ? getRecordPhotoPath(collection, entry.data) : null;
}

export function collectPhotoPaths(
  collections: CollectionRegistry,
  tables: RecordTables,
): Set<string> {
  const paths = new Set<string>();
  for (const collection of collections.values()) {
    if (!collection.photoFields) continue;
    tables[collection.name]?.forEach((record) => {
      const path = getRecordPhotoPath(collection, record);
      if (path !== null) paths.add(path);
    });
  }
  return paths;
}
