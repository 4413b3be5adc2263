import type { PickedArchive } from '@/services';

export function buildPickedArchive(
  bytes: Uint8Array,
  uri = 'file:///cache/picked.zip',
): PickedArchive {
  return {
    uri,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
