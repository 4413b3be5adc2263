import { z } from 'zod';

import { credentialsChanged, selectOwnerId, type AppThunk, type Credentials } from '@/store';

export const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ accountId: z.string(), token: z.string() }).nullable();

export function saveCredentials(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    dispatch(credentialsChanged(credentials));
  };
}

export function clearCredentials(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(credentialsChanged(null));
    await services.secureStorage.removeItem(CREDENTIALS_KEY);
  };
}

export function loadCredentials(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const value = await services.secureStorage.getItem(CREDENTIALS_KEY);
    const credentials = credentialsSchema.parse(JSON.parse(value ?? 'null'));
    if (credentials?.accountId === selectOwnerId(getState()))
      dispatch(credentialsChanged(credentials));
    // The iOS Keychain outlives an uninstall, and a reinstalled app must start signed out.
    else if (credentials) await dispatch(clearCredentials());
  };
}
