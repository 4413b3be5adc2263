import { formatRecordCounts } from '@/lib/recordCounts';
import { listEntries, type AppThunk } from '@/store';

/** Names the owner's records of each labelled collection, such as "3 clients". */
export function listDataCounts(): AppThunk<string[]> {
  return (_dispatch, getState, { collections }) => {
    const records = listEntries(getState().records.entries).filter((entry) => entry.data !== null);
    return formatRecordCounts(collections, records);
  };
}
