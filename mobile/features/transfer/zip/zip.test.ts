import fc from 'fast-check';
import { strFromU8, strToU8, Zip, type ZipInputFile, ZipPassThrough, zipSync } from 'fflate';

import { buildPickedArchive } from '@/test/archives';

import { ArchiveError } from '../ArchiveError';
import { listZipEntries, readZipEntry, type ZipSource } from './zipReader';
import { createZipWriter } from './zipWriter';

function writeZip(text: string, bytes: Uint8Array) {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter((chunk) => chunks.push(chunk));
  zip.addText('notes.json', text);
  zip.addBytes('photo.jpg', bytes);
  zip.endArchive();
  return new Uint8Array(Buffer.concat(chunks));
}

async function readContents(bytes: Uint8Array) {
  const source = buildPickedArchive(bytes);
  const entries = await listZipEntries(source);
  return Promise.all(entries.map(async (entry) => [...(await readZipEntry(source, entry))]));
}

/** A source whose bytes are `chunks`, which may repeat one buffer, without joining them. */
function createChunkedSource(chunks: Uint8Array[]): ZipSource {
  let byteCount = 0;
  const offsets = chunks.map((chunk) => (byteCount += chunk.length) - chunk.length);
  return {
    byteCount,
    readBytes: async (offset, length) =>
      Buffer.concat(
        chunks.map((chunk, index) =>
          chunk.subarray(
            Math.max(0, offset - offsets[index]!),
            Math.max(0, offset + length - offsets[index]!),
          ),
        ),
      ),
  };
}

describe('the zip reader', () => {
  it('returns what the writer stored', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.uint8Array(), async (text, bytes) => {
        expect(await readContents(writeZip(text, bytes))).toEqual([[...strToU8(text)], [...bytes]]);
      }),
    );
  });

  it('reads a photo that contains zip signatures', async () => {
    const photo = strToU8('a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06 e');
    expect((await readContents(writeZip('', photo)))[1]).toEqual([...photo]);
  });

  it('never returns altered content after a byte is corrupted', async () => {
    const original = writeZip('Calmer along the jaw', strToU8('photo bytes'));
    const expectedContents = await readContents(original);
    for (const index of original.keys()) {
      const result = await readContents(original.with(index, original[index]! ^ 0x55)).catch(
        (error) => error,
      );
      if (!(result instanceof ArchiveError))
        expect(expectedContents).toEqual(expect.arrayContaining(result));
    }
  });

  it('rejects an entry that inflates beyond its stated size', async () => {
    const source = buildPickedArchive(zipSync({ 'large.json': new Uint8Array(100_000) }));
    const [entry] = await listZipEntries(source);
    await expect(readZipEntry(source, { ...entry!, size: 10 })).rejects.toMatchObject({
      code: 'damaged',
    });
  });

  it('reports an encrypted entry', async () => {
    const bytes = zipSync({ 'a.json': strToU8('[]') });
    const flagsOffset = Buffer.from(bytes).indexOf('PK\x01\x02') + 8;
    await expect(readContents(bytes.with(flagsOffset, 1))).rejects.toMatchObject({
      code: 'encrypted',
    });
  });

  it('reads an entry that starts beyond 4 GB', async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    const zeros = new Uint8Array(16 * 1024 * 1024);
    for (let index = 0; index < 260; index += 1) {
      const filler: ZipInputFile = {
        filename: `${index}.jpg`,
        size: zeros.length,
        crc: 0,
        compression: 0,
      };
      zip.add(filler);
      filler.ondata!(null, zeros, true);
    }
    const lastFile = new ZipPassThrough('last.txt');
    zip.add(lastFile);
    lastFile.push(strToU8('last entry'), true);
    zip.end();

    const source = createChunkedSource(chunks);
    const lastEntry = (await listZipEntries(source)).at(-1)!;
    expect(lastEntry.headerOffset).toBeGreaterThan(2 ** 32);
    expect(strFromU8(await readZipEntry(source, lastEntry), true)).toBe('last entry');
  });
});

describe('the zip writer', () => {
  it('throws when a chunk cannot be written', () => {
    const zip = createZipWriter(() => {
      throw new Error('No space left on device');
    });
    expect(() => zip.addText('notes.json', '[]')).toThrow('No space left on device');
  });
});
