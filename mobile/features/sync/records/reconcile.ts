import isEqual from 'fast-deep-equal';

import {
  mergeRecords,
  type BaseRecord,
  type Collection,
  type PendingChange,
  type RecordEntry,
} from '@/store';

export interface RemoteRecord {
  version: number;
  data: BaseRecord | null;
}

export function acceptRemote(entry: RecordEntry, { version, data }: RemoteRecord): RecordEntry {
  // An equal record keeps its identity, so that no screen renders again.
  return { ...entry, version, data: isEqual(data, entry.data) ? entry.data : data, pending: null };
}

/** Keeps the entry's data as a change on top of `remote`, or as confirmed if the two are equal. */
export function rebaseEntry(entry: RecordEntry, { version, data }: RemoteRecord): RecordEntry {
  return { ...entry, version, pending: isEqual(data, entry.data) ? null : { base: data } };
}

/** True if the server's tombstone cannot be a deletion of this phone's current record. */
function supersedesTombstone({ base, sent }: PendingChange): boolean {
  return sent === null || (base === null && sent === undefined);
}

/** Combines a local entry with a newer version from the server. */
export function reconcileEntry(
  collection: Collection,
  entry: RecordEntry,
  remote: RemoteRecord,
): RecordEntry {
  const { data, pending } = entry;
  if (pending === null) return acceptRemote(entry, remote);
  if (remote.data === null) {
    return supersedesTombstone(pending) ? rebaseEntry(entry, remote) : acceptRemote(entry, remote);
  }
  if (isEqual(remote.data, pending.sent)) return rebaseEntry(entry, remote);
  // A deletion keeps its old version, from which the server tells an edit from a recreation.
  if (data === null) return entry;
  return rebaseEntry(
    { ...entry, data: mergeRecords(collection, pending, data, remote.data) },
    remote,
  );
}
