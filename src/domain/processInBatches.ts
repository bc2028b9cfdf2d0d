const BATCH_SIZE = 500;

/** Receives the completed fraction of long work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Passes `items` to `processBatch` in slices, and yields to the UI between them. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch, startIndex);
    onProgress?.((startIndex + batch.length) / items.length);
  }
}
