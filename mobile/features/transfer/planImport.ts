import isEqual from 'fast-deep-equal';

import { clientCollection } from '@/features/people';
import { photoCollection } from '@/features/photos';
import { profileCollection } from '@/features/profile';
import {
  type BaseRecord,
  type Collection,
  type CollectionRegistry,
  findDescendants,
  formatReference,
  getField,
  getRecordPhotoPath,
  type RecordReference,
  type RootState,
  selectRecord,
} from '@/store';

import type { Archive } from './readArchive';

/** Which version of a record to keep when the phone's and the file's differ. */
export type ConflictPolicy = 'keepLocal' | 'useImported';

export interface RecordPlan {
  collection: Collection;
  imported: BaseRecord;
  local: BaseRecord | undefined;
  /** The record after the import. Any photo path that `local` lacks is still the file's. */
  result: BaseRecord;
}

export interface ImportPlan {
  records: RecordPlan[];
  /** Photos of clients who have no photo consent on this phone. */
  excludedPhotoCount: number;
}

/** Lists the fields of `local` that an import never changes. */
function listProtectedFields(collection: Collection, local: BaseRecord): string[] {
  if (collection.name === clientCollection.name) return ['photoConsentDate'];
  return getRecordPhotoPath(collection, local) === null
    ? []
    : Object.values(collection.photoFields ?? {});
}

/** Onboarding stores a nearly empty profile, which must not hide the imported answers. */
function listAnsweredFields(profile: BaseRecord): string[] {
  return Object.entries(profile)
    .filter(
      ([field, value]) =>
        value !== null && value !== '' && !(field === 'concerns' && isEqual(value, [])),
    )
    .map(([field]) => field);
}

function resolveConflict(
  collection: Collection,
  local: BaseRecord,
  imported: BaseRecord,
  policy: ConflictPolicy,
): BaseRecord {
  if (policy === 'keepLocal' && collection.name !== profileCollection.name) return local;
  const keptFields =
    policy === 'keepLocal' ? listAnsweredFields(local) : listProtectedFields(collection, local);
  return {
    ...imported,
    ...Object.fromEntries(keptFields.map((field) => [field, getField(local, field)])),
  };
}

function listPhotosWithoutConsent(state: RootState, archive: Archive): RecordReference[] {
  return [...(archive.records[photoCollection.name]?.values() ?? [])]
    .filter(
      (photo) =>
        selectRecord(state, clientCollection, String(getField(photo, 'clientId')))
          ?.photoConsentDate === null,
    )
    .map(({ id }) => ({ collection: photoCollection.name, id }));
}

/** Matches the records of `archive` to the phone's by id. */
export function planImport(
  state: RootState,
  collections: CollectionRegistry,
  archive: Archive,
  policy: ConflictPolicy,
): ImportPlan {
  const excludedPhotos = listPhotosWithoutConsent(state, archive);
  const excludedKeys = new Set(
    [...excludedPhotos, ...findDescendants(collections, archive.records, excludedPhotos)].map(
      formatReference,
    ),
  );

  const records: RecordPlan[] = [];
  for (const collection of collections.values()) {
    archive.records[collection.name]?.forEach((imported, id) => {
      if (excludedKeys.has(formatReference({ collection: collection.name, id }))) return;
      const local = selectRecord(state, collection, id);
      const result = local ? resolveConflict(collection, local, imported, policy) : imported;
      records.push({ collection, imported, local, result });
    });
  }
  return { records, excludedPhotoCount: excludedPhotos.length };
}
