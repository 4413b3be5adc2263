import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { getEntry, updateTables, type EntryTables, type RecordTables } from './recordTables';
import { GUEST_OWNER_ID, isEmptyEntry, parseRecordKey, type RecordEntry } from './storageFormat';

interface Owner {
  ownerId: string;
  /** The record keys whose values failed to parse. */
  unreadableKeys: readonly string[];
  /** Those values, and the copies of ones that were replaced. */
  quarantinedCount: number;
}

export interface RecordsState extends Owner {
  /** What screens read. Separate from `entries`, so that sync bookkeeping renders nothing. */
  data: RecordTables;
  /** The same records with their sync state, and tombstones. */
  entries: EntryTables;
}

export interface LoadedOwner extends Owner {
  entries: readonly RecordEntry[];
}

export const ownerLoaded = createAction<LoadedOwner>('records/ownerLoaded');
export const entriesWritten = createAction<readonly RecordEntry[]>('records/entriesWritten');

const initialState: RecordsState = {
  ownerId: GUEST_OWNER_ID,
  unreadableKeys: [],
  quarantinedCount: 0,
  data: {},
  entries: {},
};

function applyEntries(state: RecordsState, entries: readonly RecordEntry[]): RecordsState {
  const entryTables = updateTables(state.entries, entries, (entry) =>
    isEmptyEntry(entry) ? null : entry,
  );
  return {
    ...state,
    unreadableKeys: state.unreadableKeys.filter((key) =>
      isEmptyEntry(getEntry(entryTables, parseRecordKey(state.ownerId, key))),
    ),
    data: updateTables(state.data, entries, (entry) => entry.data),
    entries: entryTables,
  };
}

/** Not a `createSlice` reducer, because Immer would traverse and freeze every record on load. */
export function recordsReducer(
  state: RecordsState = initialState,
  action: UnknownAction,
): RecordsState {
  if (ownerLoaded.match(action)) {
    const { entries, ...owner } = action.payload;
    return applyEntries({ ...initialState, ...owner }, entries);
  }
  return entriesWritten.match(action) ? applyEntries(state, action.payload) : state;
}
