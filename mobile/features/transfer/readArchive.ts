import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { sumValues } from '@/lib/numbers';
import {
  type BaseRecord,
  type Collection,
  type CollectionRegistry,
  collectPhotoPaths,
} from '@/store';

import { ArchiveError } from './ArchiveError';
import {
  FORMAT_VERSION,
  getRecordsPath,
  type Manifest,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
} from './archiveFormat';
import { listZipEntries, readZipEntry, type ZipEntry, type ZipSource } from './zip/zipReader';

const MEGABYTE = 1024 * 1024;
const MAX_JSON_SIZE = 64 * MEGABYTE;
/** The server's limit. */
const MAX_PHOTO_SIZE = 15 * MEGABYTE;
/** Android cannot read a stored value above about 2 MB, and a character takes up to 3 bytes. */
const MAX_RECORD_LENGTH = 200_000;

/** An export whose records are valid. Its photos are verified as they are read. */
export interface Archive {
  source: ZipSource;
  manifest: Manifest;
  /** By collection name, then by record id. */
  records: Record<string, ReadonlyMap<string, BaseRecord>>;
  /** By the path that records refer to. */
  photoEntries: ReadonlyMap<string, ZipEntry>;
}

function assertTotalSize(entries: readonly ZipEntry[], maxSize: number): void {
  const size = sumValues(entries.map((entry) => Math.max(entry.size, entry.compressedSize)));
  if (size > maxSize) {
    throw new ArchiveError('too_large', `Entries are too large: size=${size}, maxSize=${maxSize}`);
  }
}

async function readJson(source: ZipSource, entry: ZipEntry): Promise<unknown> {
  const bytes = await readZipEntry(source, entry);
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new ArchiveError('damaged', `Invalid JSON: headerOffset=${entry.headerOffset}`);
  }
}

/** Indexes entries by their path from the manifest's directory, which zipping an export again adds. */
function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const manifests = entries.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  const [manifest] = manifests;
  if (!manifest || manifests.length > 1) {
    throw new ArchiveError('not_an_export', `Expected 1 manifest, received ${manifests.length}`);
  }
  const rootDirectory = manifest.path.slice(0, -MANIFEST_PATH.length);
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(rootDirectory))
      .map((entry) => [entry.path.slice(rootDirectory.length), entry]),
  );
}

function parseManifest(json: unknown): Manifest {
  const header = manifestHeaderSchema.safeParse(json).data;
  if (!header) throw new ArchiveError('not_an_export', 'Manifest has no valid format and version');
  if (header.version > FORMAT_VERSION) {
    throw new ArchiveError(
      'newer_version',
      `Unsupported export version: expected <= ${FORMAT_VERSION}, received ${header.version}`,
    );
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new ArchiveError('damaged', 'Manifest fails its schema');
  return manifest;
}

function parseRecords(
  collection: Collection,
  json: unknown,
  expectedCount: number,
): Map<string, BaseRecord> {
  const records = z.array(collection.schema).safeParse(json).data ?? [];
  const recordsById = new Map(records.map((record) => [record.id, record]));
  if (records.length !== expectedCount || recordsById.size !== expectedCount) {
    throw new ArchiveError(
      'damaged',
      `Invalid records: collection=${collection.name}, expectedCount=${expectedCount}`,
    );
  }
  if (records.some((record) => JSON.stringify(record).length > MAX_RECORD_LENGTH)) {
    throw new ArchiveError('too_large', `Record is too long: collection=${collection.name}`);
  }
  return recordsById;
}

/** Reads and validates an export without changing anything. Rejects with an `ArchiveError`. */
export async function readArchive(
  source: ZipSource,
  collections: CollectionRegistry,
): Promise<Archive> {
  const entriesByPath = indexEntries(await listZipEntries(source));
  function getZipEntry(path: string, maxSize: number): ZipEntry {
    const entry = entriesByPath.get(path);
    if (!entry) throw new ArchiveError('damaged', `Entry is missing: path=${path}`);
    assertTotalSize([entry], maxSize);
    return entry;
  }

  const manifest = parseManifest(await readJson(source, getZipEntry(MANIFEST_PATH, MAX_JSON_SIZE)));
  const recordFiles = Object.entries(manifest.recordCounts)
    .filter(([, recordCount]) => recordCount > 0)
    .map(([name, recordCount]) => {
      const collection = collections.get(name);
      if (!collection || collection.isLocalOnly) {
        throw new ArchiveError('newer_version', `Unsupported collection: name=${name}`);
      }
      return { collection, recordCount, entry: getZipEntry(getRecordsPath(name), MAX_JSON_SIZE) };
    });
  assertTotalSize(
    recordFiles.map(({ entry }) => entry),
    MAX_JSON_SIZE,
  );

  const records: Archive['records'] = {};
  for (const { collection, recordCount, entry } of recordFiles) {
    records[collection.name] = parseRecords(collection, await readJson(source, entry), recordCount);
  }

  const photoPaths = collectPhotoPaths(collections, records);
  manifest.missingPhotos.forEach((path) => photoPaths.delete(path));
  const photoEntries = new Map(
    [...photoPaths].map((path) => [path, getZipEntry(path, MAX_PHOTO_SIZE)]),
  );
  return { source, manifest, records, photoEntries };
}
