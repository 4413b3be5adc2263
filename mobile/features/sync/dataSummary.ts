import { formatCount } from '@/lib/text';
import { selectRecords, type AppThunk } from '@/store';

/** Names the owner's records of each labelled collection, such as "3 clients". */
export function listDataCounts(): AppThunk<string[]> {
  return (_dispatch, getState, { collections }) =>
    [...collections.values()].flatMap((collection) => {
      const { label } = collection;
      const recordCount = selectRecords(getState(), collection).length;
      return label && recordCount > 0 ? formatCount(recordCount, label.singular, label.plural) : [];
    });
}
