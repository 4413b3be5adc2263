import { useAppDispatch, useAppSelector, type AppThunk } from '@/store';

/** Returns the result of a read-only thunk, and renders again when any record or its sync state changes. */
export function useRecordQuery<Result>(query: AppThunk<Result>): Result {
  useAppSelector((state) => state.records);
  return useAppDispatch()(query);
}
