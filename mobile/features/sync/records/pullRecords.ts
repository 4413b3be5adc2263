import type { ApiSchemas } from '@/lib/api';
import {
  getEntry,
  pageReceived,
  parseRecordData,
  planPut,
  writeEntries,
  type AppThunk,
  type RecordEntry,
  type RootState,
} from '@/store';

import { selectCheckpoint, syncCheckpoints } from '../collections';
import type { SyncContext } from '../syncContext';
import { reconcileEntry } from './reconcile';

type SyncPage = ApiSchemas['PullResponse'];

/** Each stored page copies its tables, so larger pages keep a restore close to linear. */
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

/**
 * Stores the server's changes, each page atomically with its cursor. The stored cursor stops before
 * a record from a newer app version, so that the first launch after an update receives it.
 */
export function pullRecords(context: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    let hasMore = true;
    while (hasMore) {
      const cursor: number = context.cursor ?? selectInitialCursor(getState());
      const { data: page } = await api.get<SyncPage>('/sync', {
        ...context.requestConfig,
        params: { cursor, limit: PAGE_SIZE },
      });
      if (page.changes.length > 0) await dispatch(storePage(context, page));
      context.cursor = page.cursor;
      hasMore = page.hasMore;
      dispatch(
        pageReceived({ recordCount: page.changes.filter((change) => change.data).length, hasMore }),
      );
    }
  };
}
