/** Receives the completed share of a long task, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Maps a step's progress onto the range `start` to `end` of a longer task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener | undefined {
  return (
    onProgress && (progress => onProgress(start + progress * (end - start)))
  );
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Processes `values` one batch at a time. With `onProgress`, the screen can draw between batches. */
export async function forEachBatch<Value>(
  values: readonly Value[],
  batchSize: number,
  processBatch: (batch: Value[], startIndex: number) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let index = 0; index < values.length; index += batchSize) {
    if (index > 0 && onProgress) await yieldToEventLoop();
    const batch = values.slice(index, index + batchSize);
    await processBatch(batch, index);
    onProgress?.((index + batch.length) / values.length);
  }
}

export async function mapInBatches<Value, Result>(
  values: readonly Value[],
  batchSize: number,
  mapBatch: (
    batch: Value[],
    startIndex: number,
  ) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  const collectBatch = async (batch: Value[], startIndex: number) => {
    results.push(...(await mapBatch(batch, startIndex)));
  };
  await forEachBatch(values, batchSize, collectBatch);
  return results;
}

/** Returns the non-negative integers in `[startIndex, endIndex)`. */
export function createRange(startIndex: number, endIndex: number): number[] {
  const firstIndex = Math.max(0, startIndex);
  return Array.from(
    { length: endIndex - firstIndex },
    (_, offset) => firstIndex + offset,
  );
}
