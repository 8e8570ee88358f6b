import type { CalendarDate } from '../../common/dates';
import { addDecimals, subtractDecimals } from '../../common/decimal';
import type { ReserveBatch } from '../../items/item';

export type SheetBatch = {
  quantity: number;
  bestBefore?: CalendarDate | null;
  storedOn?: CalendarDate;
};

const UNDATED_KEY = 'undated';

function getBatchKey({ bestBefore, storedOn }: SheetBatch): string {
  return bestBefore ?? (storedOn ? `stored ${storedOn}` : UNDATED_KEY);
}

/**
 * Returns batches that sum to `sheetBatches`. Stock in `existingBatches` that
 * the sheet accounts for keeps its dates, so that a repeated import does not
 * make old stock look new. When the sheet has less, the first batches shrink.
 */
export function planBatches(
  sheetBatches: readonly SheetBatch[],
  existingBatches: readonly Batch[],
  today: CalendarDate,
): Batch[] {
  const unmatchedByKey = new Map<string, Batch>();
  for (const batch of sheetBatches) {
    const key = getBatchKey(batch);
    const previous = unmatchedByKey.get(key);
    unmatchedByKey.set(key, {
      quantity: addDecimals(previous?.quantity ?? 0, batch.quantity),
      storedOn: previous?.storedOn ?? batch.storedOn ?? today,
      bestBefore: batch.bestBefore ?? null,
    });
  }

  function matchQuantity(key: string, maximum: number): number {
    const unmatched = unmatchedByKey.get(key);
    if (!unmatched) return 0;
    const quantity = Math.min(unmatched.quantity, maximum);
    unmatched.quantity = subtractDecimals(unmatched.quantity, quantity);
    return quantity;
  }

  // Dated rows are matched first; undated rows account for any batch that remains.
  const keptBatches = [...existingBatches]
    .reverse()
    .map(batch => ({
      batch,
      datedQuantity: matchQuantity(getBatchKey(batch), batch.quantity),
    }))
    .map(({ batch, datedQuantity }) => {
      const remainder = subtractDecimals(batch.quantity, datedQuantity);
      const undatedQuantity = matchQuantity(UNDATED_KEY, remainder);
      return {
        ...batch,
        quantity: addDecimals(datedQuantity, undatedQuantity),
      };
    })
    .reverse();
  return [...keptBatches, ...unmatchedByKey.values()].filter(
    batch => batch.quantity > 0,
  );
}
