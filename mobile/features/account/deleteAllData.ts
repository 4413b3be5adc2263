import { createRequestConfig } from '@/features/sync';
import { ApiError } from '@/lib/api';
import {
  eraseActiveOwner,
  selectCredentials,
  suspensionChanged,
  type AppThunk,
  type Credentials,
} from '@/store';

import { expireSession, isUnauthorized } from './restoreSession';
import { selectSession } from './session';
import { clearSessionData } from './signOut';

function deleteServerAccount(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await api.delete('/account', createRequestConfig(credentials));
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      // An earlier attempt succeeded and its response was lost.
      if (error.code === 'account_deleted') return;
      await dispatch(expireSession(error));
      throw error;
    }
  };
}

/**
 * Deletes the signed-in account, if any, then erases the owner's data from this phone. Rejects and
 * erases nothing unless the server confirms.
 */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const credentials = selectCredentials(getState());
    const hasServerAccount = ['signed_in', 'expired'].includes(selectSession(getState()).status);
    if (hasServerAccount && !credentials) {
      throw new ApiError('Sign in again to delete your account.', 'unauthenticated', 401);
    }
    dispatch(suspensionChanged(true));
    try {
      if (credentials) await dispatch(deleteServerAccount(credentials));
      await dispatch(eraseActiveOwner());
      await dispatch(clearSessionData());
    } finally {
      dispatch(suspensionChanged(false));
    }
  };
}
