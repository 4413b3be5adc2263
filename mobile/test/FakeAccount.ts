interface Reference {
  collection: string;
  id: string;
}

interface StoredRecord extends Reference {
  version: number;
  deletionVersion: number;
  data: object | null;
  parent: Reference | null;
  photoKey: string | null;
}

export interface PushedChange extends Omit<StoredRecord, 'version' | 'deletionVersion'> {
  baseVersion: number;
}

const formatKey = ({ collection, id }: Reference) => `${collection}:${id}`;

/** One account's records and photos, under the server's conflict rules. */
export class FakeAccount {
  readonly id = crypto.randomUUID();
  readonly photos = new Map<string, Uint8Array>();
  readonly deletedPhotoKeys = new Set<string>();
  readonly rejectedIds = new Set<string>();
  isDeleted = false;
  private readonly records = new Map<string, StoredRecord>();
  /** Every version of every record. The index is the version minus 1. */
  private readonly history: StoredRecord[] = [];

  get version() {
    return this.history.length;
  }

  listRecords(collection: string) {
    return [...this.records.values()].flatMap(
      (record) => (record.collection === collection && record.data) || [],
    );
  }

  /** Stores or deletes a record as another phone would. */
  setRecord(collection: string, id: string, data: object | null) {
    this.storeRecord({ collection, id, data, parent: null, photoKey: null });
  }

  deletePhoto(key: string) {
    this.photos.delete(key);
    this.deletedPhotoKeys.add(key);
  }

  pullChanges({ cursor, limit }: { cursor: number; limit: number }) {
    const nextCursor = Math.min(cursor + limit, this.version);
    const changes = this.history
      .slice(cursor, nextCursor)
      .filter((record) => this.records.get(formatKey(record)) === record)
      .map(({ collection, id, version, data }) => ({ collection, id, version, data }));
    return { changes, cursor: nextCursor, hasMore: nextCursor < this.version };
  }

  pushChanges(changes: PushedChange[]) {
    const results = changes.map((change) => {
      const { collection, id } = change;
      if (this.rejectedIds.has(id)) {
        return {
          collection,
          id,
          status: 'rejected',
          version: 0,
          data: null,
          message: 'This record is too large.',
        };
      }
      const status = this.applyChange(change);
      const { version, data } = this.records.get(formatKey(change))!;
      return {
        collection,
        id,
        status,
        version,
        data: status === 'conflict' ? data : null,
        message: null,
      };
    });
    return { results };
  }

  private applyChange(change: PushedChange) {
    const record = this.records.get(formatKey(change));
    const minimumVersion = change.data ? record?.version : record?.deletionVersion;
    if (record && change.baseVersion < minimumVersion!) {
      return JSON.stringify(record.data) === JSON.stringify(change.data) ? 'stored' : 'conflict';
    }
    const hasDeletedParent =
      change.parent && this.records.get(formatKey(change.parent))?.data === null;
    this.storeRecord(hasDeletedParent ? { ...change, data: null } : change);
    return hasDeletedParent ? 'conflict' : 'stored';
  }

  private storeRecord(change: Omit<PushedChange, 'baseVersion'>) {
    const key = formatKey(change);
    const previous = this.records.get(key);
    const version = this.version + 1;
    const record = {
      ...change,
      version,
      deletionVersion: change.data ? (previous?.deletionVersion ?? 0) : version,
    };
    this.records.set(key, record);
    this.history.push(record);
    if (change.data) return;

    if (previous?.photoKey) this.deletePhoto(previous.photoKey);
    for (const child of this.records.values()) {
      if (child.data && child.parent && formatKey(child.parent) === key)
        this.storeRecord({ ...child, data: null });
    }
  }
}
