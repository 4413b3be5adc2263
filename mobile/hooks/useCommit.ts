import { useCallback } from 'react';

import { useToast } from '@/components/ui';
import { useServices } from '@/services';
import {
  commitChanges,
  type RecordChange,
  selectOwnerId,
  useAppDispatch,
  useAppSelector,
} from '@/store';

export const SAVE_FAILED_MESSAGE = 'That wasn’t saved. Free up some space and try again.';

/**
 * Returns a function that stores all of `changes` or none. On failure it tells the user and
 * resolves to false, so that the caller keeps its form open.
 */
export function useCommit(): (...changes: RecordChange[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const ownerId = useAppSelector(selectOwnerId);
  const { crashReporter } = useServices();
  const showToast = useToast();

  return useCallback(
    async (...changes) => {
      try {
        await dispatch(commitChanges(changes, ownerId));
        return true;
      } catch (error) {
        crashReporter.recordError(error);
        showToast({ message: SAVE_FAILED_MESSAGE, tone: 'danger' });
        return false;
      }
    },
    [crashReporter, dispatch, ownerId, showToast],
  );
}
