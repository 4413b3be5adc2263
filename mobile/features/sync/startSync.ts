import { ApiError } from '@/lib/api';
import { getTimestamp } from '@/lib/dates';
import {
  commitChanges,
  putRecord,
  syncTaskChanged,
  type AppStore,
  type AppThunk,
  type Credentials,
  type RootState,
  type SyncTaskName,
} from '@/store';

import { selectCheckpoint, syncCheckpoints } from './collections';
import { countPendingWork, hasPendingWork } from './pendingWork';
import { syncPhotos } from './photos/syncPhotos';
import { syncRecords } from './records/syncRecords';
import { createRetryLoop } from './retryLoop';
import { createSyncContext } from './syncContext';

const EDIT_DELAY_MS = 1_000;
const LOCAL_FAILURE_MESSAGE =
  'This phone couldn’t save what it received. Free up some space and try again.';

function saveBackupTimeIfComplete(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (hasPendingWork(dispatch(countPendingWork()))) return;
    const checkpoint = { ...selectCheckpoint(getState()), lastBackupAt: getTimestamp() };
    await dispatch(commitChanges([putRecord(syncCheckpoints, checkpoint)], accountId));
  };
}

/** Runs `task` and publishes its outcome. Resolves to false if it should be retried. */
function runSyncTask(
  name: SyncTaskName,
  signal: AbortSignal,
  task: () => Promise<string[]>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(syncTaskChanged({ name, isRunning: true }));
    try {
      const rejectionMessages = await task();
      if (!signal.aborted)
        dispatch(
          syncTaskChanged({ name, isRunning: false, errorMessage: null, rejectionMessages }),
        );
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      if (!(error instanceof ApiError)) services.crashReporter.recordError(error);
      const errorMessage = error instanceof ApiError ? error.message : LOCAL_FAILURE_MESSAGE;
      dispatch(syncTaskChanged({ name, isRunning: false, errorMessage }));
      return false;
    }
  };
}

function hasNewEdits(previous: RootState): AppThunk<boolean> {
  return (dispatch, getState, { collections }) =>
    [...collections.values()].some(
      ({ name, isLocalOnly }) =>
        !isLocalOnly && getState().records.data[name] !== previous.records.data[name],
    ) && hasPendingWork(dispatch(countPendingWork()));
}

/** Syncs now, after each edit and on `syncRequested`. Returns the function that cancels it. */
export function startSync(
  { dispatch, getState, subscribe }: AppStore,
  credentials: Credentials,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const context = createSyncContext(credentials, signal);

  async function runPhotoPass(): Promise<string[]> {
    const rejectionMessages = await dispatch(syncPhotos(context));
    await dispatch(saveBackupTimeIfComplete(context.accountId));
    return rejectionMessages;
  }

  async function runRecordPass(): Promise<string[]> {
    const rejectionMessages = await dispatch(syncRecords(context));
    schedulePhotoPass();
    return rejectionMessages;
  }

  // Separate loops, so that a long upload delays no record.
  const schedulePhotoPass = createRetryLoop(
    () => dispatch(runSyncTask('photos', signal, runPhotoPass)),
    signal,
  );
  const scheduleRecordPass = createRetryLoop(
    () => dispatch(runSyncTask('records', signal, runRecordPass)),
    signal,
  );

  let state = getState();
  const unsubscribe = subscribe(() => {
    const previous = state;
    state = getState();
    if (state.sync.request !== previous.sync.request) {
      const { version = Infinity, isFromUser } = state.sync.request;
      if (isFromUser) context.uploadRefusals.clear();
      if (version > (context.cursor ?? 0)) scheduleRecordPass();
    } else if (dispatch(hasNewEdits(previous))) {
      scheduleRecordPass(EDIT_DELAY_MS);
    }
  });
  scheduleRecordPass();

  return () => {
    unsubscribe();
    controller.abort();
  };
}
