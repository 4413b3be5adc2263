export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

export interface TransferContext {
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

/** Handles `items` one at a time and reports progress. Rejects once `signal` is aborted. */
export async function processItems<Item>(
  items: readonly Item[],
  { signal, onProgress }: TransferContext,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    onProgress({ completedCount: index, totalCount: items.length });
    await processItem(item);
    if (signal.aborted) throw new Error(`Transfer aborted: index=${index}`);
  }
}
