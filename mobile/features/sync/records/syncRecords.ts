import { formatReference, type AppThunk, type RecordEntry } from '@/store';

import type { SyncContext } from '../syncContext';
import { deleteDisallowedRecords } from './disallowedRecords';
import { listOutgoingEntries } from './outgoingChanges';
import { pullRecords } from './pullRecords';
import { OUTDATED_APP_MESSAGE, pushRecords, type Rejections } from './pushRecords';

const MAX_ROUND_COUNT = 10;

/** Pulls and pushes until nothing is left to send. Returns a message for each refused record. */
export function syncRecords(context: SyncContext): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { collections }) => {
    const rejections: Rejections = new Map();
    const listRemainingEntries = (): RecordEntry[] =>
      listOutgoingEntries(getState(), collections).filter(
        (entry) => !rejections.has(formatReference(entry)),
      );

    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      await dispatch(pullRecords(context));
      await dispatch(pushRecords(context, listRemainingEntries(), rejections));
      await dispatch(deleteDisallowedRecords(context));
      if (listRemainingEntries().length === 0) {
        return [
          ...rejections.values(),
          ...(context.hasUnreadableRecords ? [OUTDATED_APP_MESSAGE] : []),
        ];
      }
    }
    throw new Error(`Sync did not converge: roundCount=${MAX_ROUND_COUNT}`);
  };
}
