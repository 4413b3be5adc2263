import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { updateTables, type EntryTables, type RecordTables } from './recordTables';
import { GUEST_OWNER_ID, isEmptyEntry, type RecordEntry } from './storageFormat';

export interface RecordsState {
  ownerId: string;
  quarantinedCount: number;
  /** What screens read. Separate from `entries`, so that sync bookkeeping renders nothing. */
  data: RecordTables;
  /** The same records with their sync state, and tombstones. */
  entries: EntryTables;
}

export interface LoadedOwner {
  ownerId: string;
  quarantinedCount: number;
  entries: readonly RecordEntry[];
}

export const ownerLoaded = createAction<LoadedOwner>('records/ownerLoaded');
export const entriesWritten = createAction<readonly RecordEntry[]>('records/entriesWritten');

const initialState: RecordsState = {
  ownerId: GUEST_OWNER_ID,
  quarantinedCount: 0,
  data: {},
  entries: {},
};

function applyEntries(state: RecordsState, entries: readonly RecordEntry[]): RecordsState {
  return {
    ...state,
    data: updateTables(state.data, entries, (entry) => entry.data),
    entries: updateTables(state.entries, entries, (entry) => (isEmptyEntry(entry) ? null : entry)),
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
