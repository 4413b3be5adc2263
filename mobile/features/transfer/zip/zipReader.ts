// Reads entries through the central directory (PKWARE APPNOTE 4.3). fflate's `unzipSync` needs the
// whole archive in memory. Its streaming `Unzip` verifies no checksum and ends an entry at the next
// signature, which the bytes of a JPEG can contain.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { PickedArchive } from '@/services';

import { ArchiveError } from '../ArchiveError';

export type ZipSource = Pick<PickedArchive, 'byteCount' | 'readBytes'>;

export interface ZipEntry {
  path: string;
  isCompressed: boolean;
  checksum: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;

const LOCAL_HEADER_SIZE = 30;
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD_SIZE = 22;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_END_RECORD_SIZE = 56;
const MAX_COMMENT_SIZE = 0xffff;

const ZIP64_FIELD_ID = 1;
/** A 32-bit field with this value is stored in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTION_FLAG = 1;

/** Holds about 300,000 entries. */
const MAX_DIRECTORY_SIZE = 32 * 1024 * 1024;
const INFLATE_CHUNK_SIZE = 16 * 1024;

async function readRange(source: ZipSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.byteCount) {
    throw new ArchiveError('damaged', `Range exceeds the file: offset=${offset}, length=${length}`);
  }
  return source.readBytes(offset, length);
}

function readUint(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

async function locateDirectory(source: ZipSource): Promise<{ offset: number; size: number }> {
  const tailSize = Math.min(
    source.byteCount,
    ZIP64_LOCATOR_SIZE + END_RECORD_SIZE + MAX_COMMENT_SIZE,
  );
  const tail = await readRange(source, source.byteCount - tailSize, tailSize);
  let endOffset = tailSize - END_RECORD_SIZE;
  while (endOffset >= 0 && readUint(tail, endOffset, 4) !== END_RECORD_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) {
    const isTruncated = readUint(await source.readBytes(0, 4), 0, 4) === LOCAL_HEADER_SIGNATURE;
    throw new ArchiveError(isTruncated ? 'damaged' : 'not_an_export', 'End record not found');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR_SIZE;
  if (locatorOffset < 0 || readUint(tail, locatorOffset, 4) !== ZIP64_LOCATOR_SIGNATURE) {
    return { size: readUint(tail, endOffset + 12, 4), offset: readUint(tail, endOffset + 16, 4) };
  }
  const record = await readRange(
    source,
    readUint(tail, locatorOffset + 8, 8),
    ZIP64_END_RECORD_SIZE,
  );
  return { size: readUint(record, 40, 8), offset: readUint(record, 48, 8) };
}

function applyZip64Field(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  let offset = 0;
  while (offset < extraFields.length && readUint(extraFields, offset, 2) !== ZIP64_FIELD_ID) {
    offset += 4 + readUint(extraFields, offset + 2, 2);
  }
  const result = { ...entry };
  (['size', 'compressedSize', 'headerOffset'] as const)
    .filter((field) => entry[field] === ZIP64_MARKER)
    .forEach((field, index) => {
      result[field] = readUint(extraFields, offset + 4 + index * 8, 8);
    });
  return result;
}

export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  const { offset, size } = await locateDirectory(source);
  if (size > MAX_DIRECTORY_SIZE && size < source.byteCount) {
    throw new ArchiveError('too_large', `Central directory is too large: size=${size}`);
  }
  const entries: ZipEntry[] = [];
  let header = await readRange(source, offset, size);
  while (header.length > 0) {
    if (readUint(header, 0, 4) !== DIRECTORY_HEADER_SIGNATURE) {
      throw new ArchiveError('damaged', `Invalid directory header: index=${entries.length}`);
    }
    if (readUint(header, 8, 2) & ENCRYPTION_FLAG) {
      throw new ArchiveError('encrypted', `Entry is encrypted: index=${entries.length}`);
    }
    const pathEnd = DIRECTORY_HEADER_SIZE + readUint(header, 28, 2);
    const extraFieldsEnd = pathEnd + readUint(header, 30, 2);
    const entry = {
      // Windows PowerShell separates directories with backslashes.
      path: strFromU8(header.subarray(DIRECTORY_HEADER_SIZE, pathEnd), true).replaceAll('\\', '/'),
      isCompressed: readUint(header, 10, 2) !== 0,
      checksum: readUint(header, 16, 4),
      compressedSize: readUint(header, 20, 4),
      size: readUint(header, 24, 4),
      headerOffset: readUint(header, 42, 4),
    };
    entries.push(applyZip64Field(entry, header.subarray(pathEnd, extraFieldsEnd)));
    header = header.subarray(extraFieldsEnd + readUint(header, 32, 2));
  }
  return entries;
}

/** Stops at the first chunk that exceeds `size`, so a false size cannot exhaust memory. */
function inflateBytes(compressed: Uint8Array, size: number): Uint8Array {
  const output = new Uint8Array(size);
  let outputOffset = 0;
  const inflate = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_SIZE) {
      const end = start + INFLATE_CHUNK_SIZE;
      inflate.push(compressed.subarray(start, end), end >= compressed.length);
    }
  } catch {
    throw new ArchiveError('damaged', `Invalid deflate stream: outputOffset=${outputOffset}`);
  }
  return output;
}

/** fflate exposes its CRC-32 only through an entry stream. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** Returns the entry's content after verifying its checksum. */
export async function readZipEntry(source: ZipSource, entry: ZipEntry): Promise<Uint8Array> {
  const { headerOffset } = entry;
  const header = await readRange(source, headerOffset, LOCAL_HEADER_SIZE);
  const dataOffset =
    headerOffset + LOCAL_HEADER_SIZE + readUint(header, 26, 2) + readUint(header, 28, 2);
  const data = await readRange(source, dataOffset, entry.compressedSize);
  const content = entry.isCompressed ? inflateBytes(data, entry.size) : data;
  if (computeChecksum(content) !== entry.checksum) {
    throw new ArchiveError('damaged', `Checksum mismatch: headerOffset=${headerOffset}`);
  }
  return content;
}
