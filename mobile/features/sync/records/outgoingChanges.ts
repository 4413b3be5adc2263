import type { ApiSchemas } from '@/lib/api';
import { getPhotoKey } from '@/lib/photoFiles';
import {
  getEntry,
  getEntryPhotoPath,
  listEntries,
  type CollectionRegistry,
  type RecordEntry,
  type RecordReference,
  type RootState,
} from '@/store';

import { selectIsBackupEnabled } from '../collections';
import { findDisallowingParent } from './disallowedRecords';

export function getParent(
  collections: CollectionRegistry,
  entry: RecordEntry,
): RecordReference | null {
  return (entry.data && collections.get(entry.collection)?.getParent?.(entry.data)) ?? null;
}

export function listPendingEntries(
  state: RootState,
  collections: CollectionRegistry,
): RecordEntry[] {
  return listEntries(state.records.entries).filter(
    (entry) => entry.pending !== null && !collections.get(entry.collection)?.isLocalOnly,
  );
}

/**
 * The entries to send: parents before their children, deletions last. With backup off only
 * deletions are sent, since they hold no content.
 */
export function listOutgoingEntries(
  state: RootState,
  collections: CollectionRegistry,
): RecordEntry[] {
  const pendingEntries = listPendingEntries(state, collections);
  const deletions = pendingEntries.filter((entry) => entry.data === null);
  if (!selectIsBackupEnabled(state)) return deletions;

  function getDepth(entry: RecordEntry): number {
    const parent = getParent(collections, entry);
    return parent ? 1 + getDepth(getEntry(state.records.entries, parent)) : 0;
  }
  // Another phone would delete a record that reached the server before the change that allows it.
  const writes = pendingEntries.filter(
    (entry) => entry.data !== null && !findDisallowingParent(collections, state.records, entry),
  );
  return [...writes.sort((first, second) => getDepth(first) - getDepth(second)), ...deletions];
}

export function buildOutgoingChange(
  collections: CollectionRegistry,
  entry: RecordEntry,
): ApiSchemas['PushedChange'] {
  const photoPath = getEntryPhotoPath(collections, entry);
  return {
    collection: entry.collection,
    id: entry.id,
    baseVersion: entry.version,
    data: entry.data && { ...entry.data },
    parent: getParent(collections, entry),
    photoKey: photoPath === null ? null : getPhotoKey(photoPath),
  };
}
