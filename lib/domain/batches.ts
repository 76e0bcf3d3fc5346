const DEFAULT_BATCH_SIZE = 1000;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Processes `items` in batches, and yields to the event loop between them so the UI can draw. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Result | Promise<Result>,
  onProgress?: ProgressListener,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    results.push(await processBatch(items.slice(index, index + batchSize)));
    onProgress?.(Math.min(1, (index + batchSize) / items.length));
  }
  return results;
}
