import { z } from 'zod';
import { removeFloatError } from '../common/decimal';
import {
  dateSchema,
  idSchema,
  quantitySchema,
  recordDateSchema,
} from '../common/fieldSchemas';

export const STOCK_AREAS = ['pantry', 'reserve'] as const;
export type StockArea = (typeof STOCK_AREAS)[number];

export type StockView = StockArea | 'combined';

export const batchSchema = z.object({
  quantity: quantitySchema.positive(),
  /** The day on which the household got this stock. No later action changes it. */
  storedOn: recordDateSchema,
  /** The date on the pack. When null, it is estimated from the item's shelf life. */
  bestBefore: dateSchema.nullable(),
  /** The id of an entry in `household.locations`. */
  locationId: idSchema.optional(),
});

export type Batch = z.infer<typeof batchSchema>;

/** Runs for every batch of every changed item. Without a JIT, an indexed loop with no calls is several times faster. */
export function sumBatches(batches: readonly Batch[]): number {
  let total = 0;
  for (let index = 0; index < batches.length; index++) {
    total += batches[index]?.quantity ?? 0;
  }
  return removeFloatError(total);
}

export function getOtherArea(area: StockArea): StockArea {
  return area === 'pantry' ? 'reserve' : 'pantry';
}
