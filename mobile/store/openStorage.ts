import AsyncStorage from '@react-native-async-storage/async-storage';

import { rollBackInterruptedWrite } from './atomicWrite';
import type { AppThunk } from './createStore';
import {
  appearanceChanged,
  appearanceSchema,
  storageStatusChanged,
  type Appearance,
} from './deviceSlice';
import { loadOwner } from './loadOwner';
import { migrateStorage } from './migrations';
import { ownerLoaded } from './recordsReducer';
import { deleteReleasedPhotos } from './releasedPhotos';
import {
  APPEARANCE_KEY,
  GUEST_OWNER_ID,
  OWNER_KEY,
  STORAGE_VERSION,
  VERSION_KEY,
} from './storageFormat';

/** Loads the active owner's records. Never rejects: the outcome is `selectStorageStatus`. */
export function openStorage(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { collections, runExclusive, services }) =>
    runExclusive(async () => {
      dispatch(storageStatusChanged('loading'));
      try {
        await rollBackInterruptedWrite();
        dispatch(
          appearanceChanged(appearanceSchema.parse(await AsyncStorage.getItem(APPEARANCE_KEY))),
        );
        const storedVersion = Number(await AsyncStorage.getItem(VERSION_KEY));
        if (storedVersion > STORAGE_VERSION) {
          dispatch(storageStatusChanged('unsupported_version'));
          return;
        }
        await migrateStorage(storedVersion);
        const ownerId = (await AsyncStorage.getItem(OWNER_KEY)) ?? GUEST_OWNER_ID;
        dispatch(ownerLoaded(await loadOwner(collections, ownerId)));
        await dispatch(deleteReleasedPhotos());
        dispatch(storageStatusChanged('ready'));
      } catch (error) {
        services.crashReporter.recordError(error);
        dispatch(storageStatusChanged('failed'));
      }
    });
}

export function saveAppearance(appearance: Appearance): AppThunk<Promise<void>> {
  return (dispatch, _getState, { runExclusive }) =>
    runExclusive(async () => {
      await AsyncStorage.setItem(APPEARANCE_KEY, appearance);
      dispatch(appearanceChanged(appearance));
    });
}
