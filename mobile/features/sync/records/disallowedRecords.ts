import {
  editEntry,
  getEntry,
  listEntries,
  writeEntries,
  type AppThunk,
  type CollectionRegistry,
  type RecordEntry,
  type RecordsState,
} from '@/store';

import type { SyncContext } from '../syncContext';

/** Returns the parent of `entry` if the server's version of it fails `isAllowedByParent`. */
export function findDisallowingParent(
  collections: CollectionRegistry,
  state: RecordsState,
  entry: RecordEntry,
): RecordEntry | null {
  const collection = collections.get(entry.collection);
  if (!collection?.isAllowedByParent || !entry.data) return null;
  const reference = collection.getParent?.(entry.data);
  if (!reference) return null;
  const parent = getEntry(state.entries, reference);
  const serverData = parent.pending ? parent.pending.base : parent.data;
  return serverData && !collection.isAllowedByParent(serverData) ? parent : null;
}

/** Deletes the records that one phone added while another disallowed them. Needs a complete pull. */
export function deleteDisallowedRecords(context: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { collections }) => {
    // An unreadable record may be a later version of a parent.
    if (context.hasUnreadableRecords) return;
    await dispatch(
      writeEntries(context.accountId, (state) =>
        listEntries(state.entries)
          // A pending change to the parent may allow the record.
          .filter((entry) => findDisallowingParent(collections, state, entry)?.pending === null)
          .map((entry) => editEntry(entry, null)),
      ),
    );
  };
}
