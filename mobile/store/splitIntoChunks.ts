export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** A character takes up to 3 bytes in UTF-8, so a chunk stays below 1 MB. */
const MAX_CHUNK_LENGTH = 250_000;

/** Splits `items` so that the JSON of each chunk is below 1 MB. A larger item is its own chunk. */
export function splitByJsonLength<T>(items: readonly T[]): T[][] {
  const chunks: T[][] = [];
  let chunkLength = Infinity;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    if (chunkLength + itemLength > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1)?.push(item);
    chunkLength += itemLength;
  }
  return chunks;
}
