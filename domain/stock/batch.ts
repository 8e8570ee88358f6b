import { z } from 'zod';
import { fromHundredths, toHundredths } from '../common/decimal';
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

export function sumBatches(batches: readonly Batch[]): number {
  let total = 0;
  for (const batch of batches) total += toHundredths(batch.quantity);
  return fromHundredths(total);
}

export function getOtherArea(area: StockArea): StockArea {
  return area === 'pantry' ? 'reserve' : 'pantry';
}
