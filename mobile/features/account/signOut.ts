import { createRequestConfig } from '@/features/sync';
import {
  GUEST_OWNER_ID,
  selectCredentials,
  switchOwner,
  type AppThunk,
  type Credentials,
} from '@/store';

import { clearCredentials } from './credentials';

/** Does not wait for the server. If it is unreachable, the discarded token expires unused. */
export function revokeSession(credentials: Credentials): AppThunk {
  return (_dispatch, _getState, { api }) => {
    api.delete('/auth/session', createRequestConfig(credentials)).catch(() => undefined);
  };
}

/** Removes what the previous owner left outside the record store. */
export function clearSessionData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { crashReporter, fileStorage, reminders } }) => {
    const tasks = [
      dispatch(clearCredentials()),
      reminders.cancelAllReminders(),
      fileStorage.clearTemporaryFiles(),
    ];
    await Promise.all(tasks.map((task) => task.catch(crashReporter.recordError)));
  };
}

/** Hides the account's records. They stay in storage, with any unsent changes, for its next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const credentials = selectCredentials(getState());
    await dispatch(switchOwner(GUEST_OWNER_ID));
    if (credentials) dispatch(revokeSession(credentials));
    await dispatch(clearSessionData());
  };
}
