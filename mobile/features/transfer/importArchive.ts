import isEqual from 'fast-deep-equal';

import { createId } from '@/lib/ids';
import { getPhotoPath } from '@/lib/photoFiles';
import { formatRecordCounts } from '@/lib/recordCounts';
import type { FileStorage } from '@/services';
import {
  type AppThunk,
  type CollectionRegistry,
  commitChanges,
  deleteUnreferencedPhotos,
  getField,
  getRecordPhotoPath,
  putRecord,
  type RecordChange,
  selectOwnerId,
} from '@/store';

import { type ConflictPolicy, planImport, type RecordPlan } from './planImport';
import { type Archive, readArchive } from './readArchive';
import { processItems, type TransferContext } from './transferTask';
import { readZipEntry, type ZipEntry, type ZipSource } from './zip/zipReader';

export interface ImportPreview {
  archive: Archive;
  /** Names the records that the phone lacks, such as "3 clients". */
  additions: string[];
  /** Names the records that the two conflict policies would leave different. */
  conflicts: string[];
  /** Files for photo records that the phone has, but cannot show. */
  restoredPhotoCount: number;
  excludedPhotoCount: number;
}

interface PhotoCopy {
  record: RecordPlan;
  entry: ZipEntry;
  path: string;
}

/**
 * A new photo gets a new path: another owner on this phone may use the one in the file, and the
 * server never reuses a deleted key. A photo that an incomplete export left out keeps its path.
 */
async function listPhotoCopies(
  fileStorage: FileStorage,
  archive: Archive,
  records: readonly RecordPlan[],
): Promise<PhotoCopy[]> {
  const copies: PhotoCopy[] = [];
  for (const record of records) {
    const { collection, imported, local } = record;
    const entry = archive.photoEntries.get(getRecordPhotoPath(collection, imported) ?? '');
    if (!entry || !collection.photoFields) continue;
    const localPath = local && getRecordPhotoPath(collection, local);
    if (!localPath) {
      copies.push({ record, entry, path: getPhotoPath(createId()) });
    } else if (
      getField(local, collection.photoFields.remoteKey) === null &&
      !(await fileStorage.getUri(localPath))
    ) {
      copies.push({ record, entry, path: localPath });
    }
  }
  return copies.filter(
    ({ record }) => getRecordPhotoPath(record.collection, record.result) !== null,
  );
}

function isChanged({ local, result }: RecordPlan): boolean {
  return !isEqual(local, result);
}

function buildChange(
  { collection, local, result }: RecordPlan,
  copiedPath: string | undefined,
): RecordChange {
  const { photoFields } = collection;
  const hasNewPhoto =
    getRecordPhotoPath(collection, result) !== getRecordPhotoPath(collection, local ?? null);
  if (!photoFields || !hasNewPhoto) return putRecord(collection, result);
  return putRecord(collection, {
    ...result,
    [photoFields.uri]: copiedPath ?? getPhotoPath(createId()),
    [photoFields.remoteKey]: null,
  });
}

function describeRecords(
  collections: CollectionRegistry,
  records: readonly RecordPlan[],
): string[] {
  const counts = formatRecordCounts(
    collections,
    records.map(({ collection }) => ({ collection: collection.name })),
  );
  const hasUnlabelledRecords = records.some(({ collection }) => !collection.label);
  return hasUnlabelledRecords ? [...counts, 'Your profile, settings or progress'] : counts;
}

/** Validates a picked file and compares it with the phone's records. Changes nothing. */
export function previewImport(source: ZipSource): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, getState, { collections, services }) => {
    const archive = await readArchive(source, collections);
    const { records, excludedPhotoCount } = planImport(
      getState(),
      collections,
      archive,
      'keepLocal',
    );
    const alternatives = planImport(getState(), collections, archive, 'useImported').records;
    const copies = await listPhotoCopies(
      services.fileStorage,
      archive,
      records.filter(({ local }) => local),
    );
    return {
      archive,
      additions: describeRecords(collections, records.filter(isChanged)),
      conflicts: describeRecords(
        collections,
        records.filter(({ result }, index) => !isEqual(result, alternatives[index]?.result)),
      ),
      restoredPhotoCount: copies.length,
      excludedPhotoCount,
    };
  };
}

/** Copies the photos one at a time, then stores all records in one write. A failure stores none. */
export function importArchive(
  archive: Archive,
  policy: ConflictPolicy,
  context: TransferContext,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { collections, services: { fileStorage } }) => {
    const ownerId = selectOwnerId(getState());
    const planRecords = (): RecordPlan[] =>
      planImport(getState(), collections, archive, policy).records;
    const initialPlan = planRecords();
    const pendingRecords = new Set(initialPlan.filter(isChanged).map(({ imported }) => imported));
    const copies = await listPhotoCopies(fileStorage, archive, initialPlan);
    try {
      await processItems(copies, context, async ({ entry, path }) =>
        fileStorage.writeFile(path, await readZipEntry(archive.source, entry)),
      );
      const copiedPaths = new Map(copies.map(({ record, path }) => [record.imported, path]));
      // Planned again, because sync can change records while the photos are copied.
      const changes = planRecords()
        .filter((record) => isChanged(record) && pendingRecords.has(record.imported))
        .map((record) => buildChange(record, copiedPaths.get(record.imported)));
      await dispatch(commitChanges(changes, ownerId));
    } finally {
      const newCopies = copies.filter(
        ({ record, path }) => path !== getRecordPhotoPath(record.collection, record.result),
      );
      await dispatch(deleteUnreferencedPhotos(newCopies.map(({ path }) => path)));
    }
  };
}
