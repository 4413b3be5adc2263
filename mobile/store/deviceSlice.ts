import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type Appearance = z.infer<typeof appearanceSchema>;
export type StorageStatus = 'loading' | 'ready' | 'failed' | 'unsupported_version';

export interface DeviceState {
  storageStatus: StorageStatus;
  appearance: Appearance;
}

const initialState: DeviceState = { storageStatus: 'loading', appearance: 'system' };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    storageStatusChanged(state, action: PayloadAction<StorageStatus>): void {
      state.storageStatus = action.payload;
    },
    appearanceChanged(state, action: PayloadAction<Appearance>): void {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectStorageStatus: (state): StorageStatus => state.storageStatus,
    selectAppearance: (state): Appearance => state.appearance,
  },
});

export const { storageStatusChanged, appearanceChanged } = deviceSlice.actions;
export const { selectStorageStatus, selectAppearance } = deviceSlice.selectors;
