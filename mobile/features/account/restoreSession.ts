import { isAxiosError } from 'axios';

import { formatAuthorization } from '@/features/sync';
import { ApiError } from '@/lib/api';
import {
  commitChanges,
  patchRecord,
  selectCredentials,
  selectStorageStatus,
  type AppThunk,
} from '@/store';

import { clearCredentials, loadCredentials } from './credentials';
import { ACCOUNT_RECORD_ID, accountDetails } from './session';

export function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

/** Ends the session after the 401 `error`. Erases no record. */
export function expireSession(error: ApiError): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { crashReporter } }) => {
    if (error.code === 'account_deleted') {
      const change = patchRecord(accountDetails, ACCOUNT_RECORD_ID, { isDeleted: true });
      await dispatch(commitChanges([change])).catch(crashReporter.recordError);
    }
    await dispatch(clearCredentials()).catch(crashReporter.recordError);
  };
}

function installInterceptors(): AppThunk {
  return (dispatch, getState, { api }) => {
    function getAuthorization(): string | null {
      const credentials = selectCredentials(getState());
      return credentials && formatAuthorization(credentials.token);
    }

    api.interceptors.request.use((config) => {
      const authorization = getAuthorization();
      if (authorization) config.headers.Authorization ??= authorization;
      return config;
    });

    api.interceptors.response.use(undefined, async (error: unknown) => {
      if (isUnauthorized(error) && isAxiosError(error.cause)) {
        const sentAuthorization = error.cause.config?.headers.Authorization;
        // A late response to an earlier session's request must not end the current one.
        if (sentAuthorization === getAuthorization()) await dispatch(expireSession(error));
      }
      throw error;
    });
  };
}

/** Loads the owner's token and adds it to requests from then on. Dispatch after `openStorage`. Never rejects. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectStorageStatus(getState()) !== 'ready') return;
    dispatch(installInterceptors());
    // An unreadable token leaves the session expired, with the records intact.
    await dispatch(loadCredentials()).catch(services.crashReporter.recordError);
  };
}
