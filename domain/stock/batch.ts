import { z } from 'zod';
import { fromHundredths } from '../common/decimal';
import {
  amountSchema,
  dateSchema,
  idSchema,
  recordDateSchema,
} from '../common/fieldSchemas';

export const STOCK_AREAS = ['pantry', 'reserve'] as const;
export type StockArea = (typeof STOCK_AREAS)[number];

export type StockView = StockArea | 'combined';

export const batchSchema = z.object({
  quantity: amountSchema.positive(),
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
  let hundredths = 0;
  for (let index = 0; index < batches.length; index++) {
    hundredths += (batches[index]?.quantity ?? 0) * 100;
  }
  return fromHundredths(Math.round(hundredths));
}

export function getOtherArea(area: StockArea): StockArea {
  return area === 'pantry' ? 'reserve' : 'pantry';
}
