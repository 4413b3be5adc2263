import { writeAtomically } from './atomicWrite';
import { findDescendants } from './cascade';
import {
  formatReference,
  type BaseRecord,
  type Collection,
  type CollectionRegistry,
} from './collection';
import type { AppThunk } from './createStore';
import { getEntryPhotoPath, photoDeletions } from './photoReferences';
import { addQuarantineCopies } from './quarantine';
import { entriesWritten, recordsReducer, type RecordsState } from './recordsReducer';
import { getEntry } from './recordTables';
import { deleteReleasedPhotos, serializeReleasedPhotos } from './releasedPhotos';
import { GUEST_OWNER_ID, serializeEntry, type RecordEntry } from './storageFormat';

export function mayExistOnServer(entry: RecordEntry): boolean {
  return entry.version > 0 || entry.pending?.sent !== undefined;
}

/** Returns `entry` after a local edit, or after a local deletion if `data` is `null`. */
export function editEntry(entry: RecordEntry, data: BaseRecord | null): RecordEntry {
  if (data === null && !mayExistOnServer(entry)) return { ...entry, data, pending: null };
  return { ...entry, data, pending: entry.pending ?? { base: entry.data } };
}

/** Returns the entry that stores `record`, for a caller of `writeEntries` or `switchOwner`. */
export function planPut<T extends BaseRecord>(
  state: RecordsState,
  collection: Collection<T>,
  record: NoInfer<T>,
): RecordEntry {
  return editEntry(getEntry(state.entries, { collection: collection.name, id: record.id }), record);
}

function addCascadedDeletions(
  collections: CollectionRegistry,
  state: RecordsState,
  entries: readonly RecordEntry[],
): readonly RecordEntry[] {
  const deletions = entries.filter(
    (entry) => entry.data === null && getEntry(state.entries, entry).data !== null,
  );
  if (deletions.length === 0) return entries;
  const nextState = recordsReducer(state, entriesWritten(entries));
  const cascaded = findDescendants(collections, nextState.data, deletions).map((descendant) =>
    editEntry(getEntry(nextState.entries, descendant), null),
  );
  return [
    ...new Map([...entries, ...cascaded].map((entry) => [formatReference(entry), entry])).values(),
  ];
}

/**
 * The single write path for records. `planEntries` runs after every earlier write, on the current
 * state. Its entries and the deletions they cascade to go to storage first, then to Redux.
 * Rejects if `ownerId` is an account that is no longer active. A guest's write follows the guest's
 * data into the account that it joined.
 */
export function writeEntries(
  ownerId: string,
  planEntries: (state: RecordsState) => readonly RecordEntry[],
): AppThunk<Promise<void>> {
  return (dispatch, getState, { collections, runExclusive }) =>
    runExclusive(async () => {
      const { records: state, device } = getState();
      if (device.storageStatus !== 'ready')
        throw new Error(`Storage is not open: status=${device.storageStatus}`);
      if (ownerId !== state.ownerId && ownerId !== GUEST_OWNER_ID)
        throw new Error('Write cancelled: ownerId is not the active owner');

      const entries = [...addCascadedDeletions(collections, state, planEntries(state))];
      if (entries.length === 0) return;

      const releasedPaths: string[] = [];
      for (const entry of [...entries]) {
        const previous = getEntry(state.entries, entry);
        const path = getEntryPhotoPath(collections, previous);
        if (path === null || path === getEntryPhotoPath(collections, entry)) continue;
        releasedPaths.push(path);
        if (mayExistOnServer(previous)) entries.push(planPut(state, photoDeletions, { id: path }));
      }

      const writes = entries.map((entry) => serializeEntry(state.ownerId, entry));
      const hasReleasedPhotos = releasedPaths.length > 0;
      if (hasReleasedPhotos) writes.push(serializeReleasedPhotos(state.ownerId, releasedPaths));
      await writeAtomically(await addQuarantineCopies(writes, state.unreadableKeys));
      dispatch(entriesWritten(entries));
      if (hasReleasedPhotos) await dispatch(deleteReleasedPhotos());
    });
}
