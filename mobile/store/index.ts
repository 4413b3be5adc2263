export { countDescendants } from './cascade';
export { deleteRecord, patchRecord, putRecord, type RecordChange } from './changes';
export {
  defineCollection,
  getPhotoPath,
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
