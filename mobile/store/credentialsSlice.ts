import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  accountId: string;
  token: string;
}

export interface CredentialsState {
  current: Credentials | null;
  /** True while the account is being deleted, which stops sync without ending the session. */
  isSuspended: boolean;
}

const initialState: CredentialsState = { current: null, isSuspended: false };

export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState,
  reducers: {
    credentialsChanged(state, action: PayloadAction<Credentials | null>): void {
      state.current = action.payload;
    },
    suspensionChanged(state, action: PayloadAction<boolean>): void {
      state.isSuspended = action.payload;
    },
  },
});

export const { credentialsChanged, suspensionChanged } = credentialsSlice.actions;
