import { z } from 'zod';
import { subtractToZero } from '../common/decimal';
import {
  amountSchema,
  countSchema,
  idSchema,
  recordDateSchema,
} from '../common/fieldSchemas';

/** How long a second scan of a receipt is recognised. */
export const RECEIPT_RETENTION_DAYS = 56;
export const MAX_RECEIPT_LINE_COUNT = 2000;

/** What a line bought: `count` packs of `size` in `unit`. */
const packsSchema = z.object({
  count: countSchema.min(1),
  size: amountSchema.positive(),
  unit: z.string(),
  /** The item's usual pack size at the time, which converts `size` after a change of unit. */
  usualSize: amountSchema.positive(),
});

const receiptLineSchema = z.object({
  /** The printed row, without product codes. */
  text: z.string(),
  /** The normalised name. */
  description: z.string(),
  /** Before `discount`, so that two scans of the row agree. */
  price: amountSchema.nullable(),
  /** What the discount rows below it take off `price`. */
  discount: amountSchema.optional(),
  /** The printed count. Null for goods sold by weight. */
  packCount: countSchema.nullable(),
  weight: z.object({ amount: z.number(), unit: z.string() }).optional(),
  isCountPossibleSize: z.boolean().optional(),
  itemId: idSchema.nullable(),
  /** Null for a line that the user did not accept. */
  packs: packsSchema.nullable(),
  /** The packs beyond `keptCount` belong to a long-term staple. `itemId` is null once its line is unchecked. */
  surplus: z
    .object({ itemId: idSchema.nullable(), keptCount: countSchema })
    .optional(),
  /** The user set `packs`, so a later scan leaves them. */
  hasEditedPacks: z.boolean(),
  /** The list on which `packs` were checked. */
  listId: idSchema.nullable(),
  /** That list is confirmed, so `packs` are in stock. */
  isConfirmed: z.boolean(),
});

/** An applied receipt. It holds its product rows only, so no card or loyalty number. */
export const receiptSchema = z.object({
  id: idSchema,
  scannedOn: recordDateSchema,
  /** The printed dates and times, as `findStamps` returns them. */
  stamps: z.array(z.string()),
  /** Every printed subtotal and total. */
  totals: z.array(amountSchema),
  /** Null without a total. `unaccountedAmount` is `total` minus the rows. */
  sumCheck: z
    .object({ total: amountSchema, unaccountedAmount: z.number() })
    .nullable(),
  lines: z.array(receiptLineSchema),
  /** The items whose list line this receipt added. */
  addedItemIds: z.array(idSchema),
});

export type Packs = z.infer<typeof packsSchema>;
export type ReceiptLine = z.infer<typeof receiptLineSchema>;
export type Receipt = z.infer<typeof receiptSchema>;

/** The fields that come from the paper alone. */
export type PrintedLine = Pick<
  ReceiptLine,
  | 'text'
  | 'description'
  | 'price'
  | 'discount'
  | 'packCount'
  | 'weight'
  | 'isCountPossibleSize'
>;
export type ReceiptHeader = Pick<Receipt, 'stamps' | 'totals' | 'sumCheck'>;

export function addsUp(sumCheck: Receipt['sumCheck']): boolean {
  return sumCheck?.unaccountedAmount === 0;
}

export function getPricePaid({ price, discount = 0 }: PrintedLine) {
  return price && subtractToZero(price, discount);
}
