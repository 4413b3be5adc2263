import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Services } from '@/services';

import type { Collection, CollectionRegistry } from './collection';
import { credentialsSlice, type CredentialsState } from './credentialsSlice';
import { deviceSlice, type DeviceState } from './deviceSlice';
import { createMutex, type RunExclusive } from './mutex';
import { photoDeletions } from './photoReferences';
import { recordsReducer, type RecordsState } from './recordsReducer';
import { syncSlice, type SyncState } from './syncSlice';

export interface RootState {
  device: DeviceState;
  records: RecordsState;
  credentials: CredentialsState;
  sync: SyncState;
}

export interface ThunkDependencies {
  services: Services;
  api: AxiosInstance;
  collections: CollectionRegistry;
  /** Serializes access to AsyncStorage. */
  runExclusive: RunExclusive;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

interface StoreOptions {
  services: Services;
  collections: readonly Collection[];
}

export function createStore({ services, collections }: StoreOptions): AppStore {
  const extraArgument: ThunkDependencies = {
    services,
    api: services.api,
    collections: new Map(
      [...collections, photoDeletions].map((collection) => [collection.name, collection]),
    ),
    runExclusive: createMutex(),
  };
  return configureStore({
    reducer: {
      device: deviceSlice.reducer,
      records: recordsReducer,
      credentials: credentialsSlice.reducer,
      sync: syncSlice.reducer,
    },
    // Both checks would traverse every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
