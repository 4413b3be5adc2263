import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { credentialsChanged } from './credentialsSlice';

export type SyncTaskName = 'records' | 'photos';

export interface SyncTaskState {
  isRunning: boolean;
  /** Why the last run stopped early. */
  errorMessage: string | null;
  /** One message for each item that the server refused. */
  rejectionMessages: readonly string[];
}

interface SyncRequest {
  /** The server's version. A phone that already has it makes no request. */
  version?: number;
  isFromUser?: boolean;
}

export interface SyncState {
  /** The latest request for an immediate pass. Each request is a new object. */
  request: SyncRequest;
  receivedRecordCount: number;
  /** True once this launch has received all of the account's records. */
  hasPulled: boolean;
  /** Pending photos whose file is not on this phone, so that only another phone can upload them. */
  missingPhotoPaths: string[];
  tasks: Record<SyncTaskName, SyncTaskState>;
}

const idleTask: SyncTaskState = { isRunning: false, errorMessage: null, rejectionMessages: [] };
const initialState: SyncState = {
  request: {},
  receivedRecordCount: 0,
  hasPulled: false,
  missingPhotoPaths: [],
  tasks: { records: idleTask, photos: idleTask },
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested(state, action: PayloadAction<SyncRequest>): void {
      state.request = { ...action.payload };
    },
    recordsReceived(state, action: PayloadAction<number>): void {
      state.receivedRecordCount += action.payload;
    },
    pullCompleted(state): void {
      state.hasPulled = true;
    },
    missingPhotosFound(state, action: PayloadAction<string[]>): void {
      state.missingPhotoPaths = action.payload;
    },
    syncTaskChanged(
      state,
      action: PayloadAction<{ name: SyncTaskName } & Partial<SyncTaskState>>,
    ): void {
      const { name, ...fields } = action.payload;
      Object.assign(state.tasks[name], fields);
    },
  },
  extraReducers: (builder) => builder.addCase(credentialsChanged, () => initialState),
});

export const {
  syncRequested,
  pullCompleted,
  recordsReceived,
  missingPhotosFound,
  syncTaskChanged,
} = syncSlice.actions;
