import type { ApiSchemas } from '@/lib/api';
import {
  getEntry,
  parseRecordData,
  planPut,
  pullCompleted,
  recordsReceived,
  writeEntries,
  type AppThunk,
  type RecordEntry,
  type RootState,
} from '@/store';

import { selectCheckpoint, syncCheckpoints } from '../collections';
import { copyImportedPhotos } from '../photos/copyImportedPhotos';
import type { SyncContext } from '../syncContext';
import { reconcileEntry } from './reconcile';

type SyncPage = ApiSchemas['PullResponse'];

const PAGE_SIZE = 2_000;

/** Starts over after a record was quarantined, which restores it from the server. */
function selectInitialCursor(state: RootState): number {
  const { cursor, quarantinedCount } = selectCheckpoint(state);
  return quarantinedCount === state.records.quarantinedCount ? cursor : 0;
}

function storePage(context: SyncContext, page: SyncPage): AppThunk<Promise<void>> {
  return (dispatch, getState, { collections }) =>
    dispatch(
      writeEntries(context.accountId, (state) => {
        const entries: RecordEntry[] = [];
        for (const change of page.changes) {
          const entry = getEntry(state.entries, change);
          if (change.version <= entry.version) continue;
          const collection = collections.get(change.collection);
          const data = collection && parseRecordData(collection, change.id, change.data);
          if (!collection || collection.isLocalOnly || data === undefined)
            context.hasUnreadableRecords = true;
          else entries.push(reconcileEntry(collection, entry, { version: change.version, data }));
        }
        if (context.hasUnreadableRecords) return entries;
        const checkpoint = {
          ...selectCheckpoint(getState()),
          cursor: page.cursor,
          quarantinedCount: state.quarantinedCount,
        };
        return [...entries, planPut(state, syncCheckpoints, checkpoint)];
      }),
    );
}

/** Fetches pages until they hold `minimumCount` changes or none is left, and joins them. */
function fetchPages(
  context: SyncContext,
  cursor: number,
  minimumCount: number,
): AppThunk<Promise<SyncPage>> {
  return async (dispatch, _getState, { api }) => {
    let joined: SyncPage = { changes: [], cursor, hasMore: true };
    do {
      const { data: page } = await api.get<SyncPage>('/sync', {
        ...context.requestConfig,
        params: { cursor: joined.cursor, limit: PAGE_SIZE },
      });
      dispatch(recordsReceived(page.changes.filter((change) => change.data).length));
      joined = { ...page, changes: joined.changes.concat(page.changes) };
    } while (joined.hasMore && joined.changes.length < minimumCount);
    return joined;
  };
}

/**
 * Stores the server's changes, atomically with their cursor. The stored cursor stops before a
 * record from a newer app version, so that the first launch after an update receives it.
 */
export function pullRecords(context: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let cursor = context.cursor ?? selectInitialCursor(getState());
    let storedCount = 0;
    let page: SyncPage;
    do {
      // Each write copies its tables, so writes double in size to keep a restore linear.
      page = await dispatch(fetchPages(context, cursor, storedCount));
      await dispatch(copyImportedPhotos(page.changes));
      if (page.changes.length > 0) await dispatch(storePage(context, page));
      storedCount += page.changes.length;
      cursor = context.cursor = page.cursor;
    } while (page.hasMore);
    dispatch(pullCompleted());
  };
}
