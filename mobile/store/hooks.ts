import { useDispatch, useSelector, useStore } from 'react-redux';

import type { BaseRecord, Collection } from './collection';
import type { AppDispatch, AppStore, RootState } from './createStore';
import { selectRecord, selectRecords } from './selectors';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** In no particular order. Returns the same array until a record of the collection changes. */
export function useRecords<T extends BaseRecord>(collection: Collection<T>): readonly T[] {
  return useAppSelector((state) => selectRecords(state, collection));
}

export function useRecord<T extends BaseRecord>(
  collection: Collection<T>,
  id: string | undefined,
): T | undefined {
  return useAppSelector((state) => selectRecord(state, collection, id));
}
