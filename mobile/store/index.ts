export { findDescendants } from './cascade';
export { deleteRecord, patchRecord, putRecord, type RecordChange } from './changes';
export {
  defineCollection,
  getRecordPhotoPath,
  type BaseRecord,
  type Collection,
  type RecordReference,
} from './collection';
export { commitChanges } from './commitChanges';
export {
  createStore,
  type AppDispatch,
  type AppStore,
  type AppThunk,
  type RootState,
} from './createStore';
export {
  selectAppearance,
  selectStorageStatus,
  type Appearance,
  type StorageStatus,
} from './deviceSlice';
export { useAppDispatch, useAppSelector, useAppStore, useRecord, useRecords } from './hooks';
export { openStorage, saveAppearance } from './openStorage';
export { selectOwnerId, selectQuarantinedCount, selectRecord, selectRecords } from './selectors';
export { GUEST_OWNER_ID } from './storageFormat';

// For the account and sync features.
export { formatReference, getField, type CollectionRegistry } from './collection';
export { credentialsChanged, suspensionChanged, type Credentials } from './credentialsSlice';
export { sweepOrphanPhotos } from './orphanPhotos';
export { deleteUnreferencedPhotos } from './releasedPhotos';
export { eraseActiveOwner } from './eraseActiveOwner';
export { mergeRecords, mergeTexts } from './mergeRecords';
export { readRecordOfEachOwner, switchOwner } from './owners';
export { collectPhotoPaths, getEntryPhotoPath, photoDeletions } from './photoReferences';
export type { RecordsState } from './recordsReducer';
export { getEntry, listEntries } from './recordTables';
export { selectCredentials } from './selectors';
export { splitByJsonLength, splitIntoChunks } from './splitIntoChunks';
export { parseRecordData, type PendingChange, type RecordEntry } from './storageFormat';
export {
  missingPhotosFound,
  pullCompleted,
  recordsReceived,
  syncRequested,
  syncTaskChanged,
  type SyncState,
  type SyncTaskName,
} from './syncSlice';
export { editEntry, mayExistOnServer, planPut, writeEntries } from './writeEntries';
