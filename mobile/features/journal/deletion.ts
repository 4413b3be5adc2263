import { clientCollection } from '@/features/people';
import { photoCollection } from '@/features/photos';
import { formatRecordCounts } from '@/lib/recordCounts';
import {
  type AppThunk,
  deleteRecord,
  findDescendants,
  patchRecord,
  type RecordChange,
  type RecordReference,
  type RootState,
  selectRecords,
} from '@/store';

import { listPersonPhotos } from './timeline';

function planPhotoDeletions(state: RootState, clientId: string): RecordChange[] {
  return listPersonPhotos(selectRecords(state, photoCollection), clientId).map((photo) =>
    deleteRecord(photoCollection, photo.id),
  );
}

/** Returns the changes that clear a client's consent and delete their photos and analyses. */
export function planConsentWithdrawal(clientId: string): AppThunk<RecordChange[]> {
  return (_dispatch, getState) => [
    patchRecord(clientCollection, clientId, { photoConsentDate: null }),
    ...planPhotoDeletions(getState(), clientId),
  ];
}

/** Names the records that are deleted together with `roots`, such as "2 analyses". */
export function describeDescendants(roots: readonly RecordReference[]): AppThunk<string[]> {
  return (_dispatch, getState, { collections }) =>
    formatRecordCounts(collections, findDescendants(collections, getState().records.data, roots));
}

/** Names the records that `planConsentWithdrawal` deletes. */
export function describeConsentWithdrawal(clientId: string): AppThunk<string[]> {
  return (dispatch, getState, { collections }) => {
    const deletions = planPhotoDeletions(getState(), clientId);
    return [
      ...formatRecordCounts(collections, deletions),
      ...dispatch(describeDescendants(deletions)),
    ];
  };
}
