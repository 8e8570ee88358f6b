import { z } from 'zod';
import { getCategoryRank, ITEM_KINDS } from './categories';
import { toCalendarDate } from '../common/dates';
import { sumDecimals } from '../common/decimal';
import {
  amountSchema,
  countSchema,
  dateSchema,
  decimalSchema,
  idSchema,
  nameSchema,
  recordDateSchema,
  recordInstantSchema,
} from '../common/fieldSchemas';
import {
  MAX_BARCODE_LENGTH,
  MAX_CATEGORY_LENGTH,
  MAX_PRICE,
  MAX_SHELF_LIFE_MONTHS,
  MAX_UNIT_LENGTH,
} from '../limits';
import { memoizeByValue } from '../common/memoize';
import { compareStrings, normalizeText } from '../common/text';

export const BUY_INTERVALS = [1, 2, 4] as const;

export const reserveBatchSchema = z.object({
  quantity: amountSchema.positive(),
  storedOn: recordDateSchema,
  /** The date on the pack. When null, it is estimated from the item's shelf life. */
  bestBefore: dateSchema.nullable(),
});

/** The fields that the user enters. */
export const itemInputSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  name: nameSchema,
  category: z.string().trim().min(1).max(MAX_CATEGORY_LENGTH),
  unit: z.string().trim().min(1).max(MAX_UNIT_LENGTH),
  packSize: amountSchema.positive(),
  /** 0 means that the price is unknown. */
  packPrice: decimalSchema.max(MAX_PRICE),
  weeklyUse: amountSchema,
  buyEvery: z.literal(BUY_INTERVALS),
  pantryQty: amountSchema,
  reserveQty: amountSchema,
  barcode: z.string().min(1).max(MAX_BARCODE_LENGTH).nullable(),
  keepsReserve: z.boolean().default(true),
  shelfLifeMonths: decimalSchema
    .positive()
    .max(MAX_SHELF_LIFE_MONTHS)
    .nullable()
    .default(null),
});

const itemFieldsSchema = itemInputSchema.extend({
  id: idSchema,
  archived: z.boolean(),
  updatedAt: recordInstantSchema,
  /** Incremented by every change, so that undo and the open list can detect one. */
  revision: countSchema.default(0),
  reserveBatches: z.array(reserveBatchSchema).default([]),
});

export type ReserveBatch = z.infer<typeof reserveBatchSchema>;
export type ItemInput = z.infer<typeof itemInputSchema>;
export type Item = z.infer<typeof itemFieldsSchema>;

function addDefaultBatch(item: Item): Item {
  if (item.reserveQty === 0 || item.reserveBatches.length > 0) return item;
  const storedOn = toCalendarDate(new Date(item.updatedAt));
  const batch = { quantity: item.reserveQty, storedOn, bestBefore: null };
  return { ...item, reserveBatches: [batch] };
}

export function sumBatches(batches: readonly ReserveBatch[]): number {
  return sumDecimals(batches.map(batch => batch.quantity));
}

export const itemSchema = itemFieldsSchema
  .transform(addDefaultBatch)
  .refine(item => sumBatches(item.reserveBatches) === item.reserveQty, {
    path: ['reserveBatches'],
    error: 'reserveBatches quantities must sum to reserveQty',
  });

/** Returns a copy of `item` with `changes`, recorded as a new revision. */
export function reviseItem(
  item: Item,
  changes: Partial<Item>,
  updatedAt: string,
): Item {
  return { ...item, ...changes, updatedAt, revision: item.revision + 1 };
}

export function hasPrice(priced: { packPrice: number }): boolean {
  return priced.packPrice > 0;
}

export const getNormalizedName = memoizeByValue(normalizeText);

export function compareByName(left: Item, right: Item): number {
  return compareStrings(
    getNormalizedName(left.name),
    getNormalizedName(right.name),
  );
}

/** Orders by category, then name. Each key is built once, not once for each comparison. */
export function sortByCategory(items: readonly Item[]): Item[] {
  return items
    .map(item => ({
      item,
      rank: getCategoryRank(item.category),
      key: `${item.category}\0${getNormalizedName(item.name)}`,
    }))
    .sort(
      (left, right) =>
        left.rank - right.rank || compareStrings(left.key, right.key),
    )
    .map(({ item }) => item);
}
