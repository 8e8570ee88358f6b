import { z } from 'zod';
import { getCategoryRank, ITEM_KINDS } from './categories';
import { toCalendarDate } from '../common/dates';
import {
  amountSchema,
  countSchema,
  decimalSchema,
  idSchema,
  nameSchema,
  recordDateSchema,
  recordInstantSchema,
} from '../common/fieldSchemas';
import { TARGET_MONTHS } from '../household/household';
import {
  MAX_BARCODE_LENGTH,
  MAX_CATEGORY_LENGTH,
  MAX_OTHER_PACK_COUNT,
  MAX_PRICE,
  MAX_SHELF_LIFE_MONTHS,
  MAX_UNIT_LENGTH,
} from '../limits';
import { calorieLabelSchema } from '../nutrition/calorieLabel';
import { memoizeByString } from '../common/memoize';
import { compareStrings, normalizeText } from '../common/text';
import { type Batch, batchSchema, sumBatches } from '../stock/batch';

export const BUY_INTERVALS = [1, 2, 4] as const;

const packSizeSchema = amountSchema.positive();
/** 0 means that the price is unknown. */
const priceSchema = decimalSchema.max(MAX_PRICE);
const barcodeSchema = z.string().min(1).max(MAX_BARCODE_LENGTH).nullable();

/** `size` is in the item's unit. */
const packSchema = z.object({
  size: packSizeSchema,
  barcode: barcodeSchema.default(null),
  price: priceSchema.default(0),
});

/**
 * Offsets the rounding of a unit change: at `targetMonths`, `goal` replaces a
 * goal of exactly `calculatedGoal`. An edit that alters the goal therefore voids it.
 */
export const goalCorrectionSchema = z.object({
  targetMonths: z.literal(TARGET_MONTHS),
  calculatedGoal: decimalSchema,
  goal: decimalSchema,
});

/** The fields that the user enters. */
export const itemInputSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  name: nameSchema,
  category: z.string().trim().min(1).max(MAX_CATEGORY_LENGTH),
  unit: z.string().trim().min(1).max(MAX_UNIT_LENGTH),
  /** With `packPrice` and `barcode`, the usual pack, which lists plan with. */
  packSize: packSizeSchema,
  packPrice: priceSchema,
  weeklyUse: amountSchema,
  buyEvery: z.literal(BUY_INTERVALS),
  pantryQty: amountSchema,
  reserveQty: amountSchema,
  barcode: barcodeSchema,
  keepsReserve: z.boolean().default(true),
  shelfLifeMonths: decimalSchema
    .positive()
    .max(MAX_SHELF_LIFE_MONTHS)
    .nullable()
    .default(null),
  otherPacks: z.array(packSchema).max(MAX_OTHER_PACK_COUNT).default([]),
  /** Read it with `getStorageMode`. */
  isLongTerm: z.boolean().default(false),
  /** The goal of a long-term item, in its unit. */
  longTermGoal: amountSchema.positive().nullable().default(null),
  /** The key of the catalogue entry that the item was made from. */
  catalogKey: idSchema.nullable().default(null),
  /** Without one, a food's calories are estimated. */
  calorieLabel: calorieLabelSchema.nullish(),
});

const itemFieldsSchema = itemInputSchema.extend({
  id: idSchema,
  archived: z.boolean(),
  /** Weeks that ended before this date do not consume the item. Null in items of format 1. */
  addedOn: recordDateSchema.nullable().default(null),
  updatedAt: recordInstantSchema,
  /** Incremented by every change, so that the open list can detect one. */
  revision: countSchema.default(0),
  pantryBatches: z.array(batchSchema).default([]),
  reserveBatches: z.array(batchSchema).default([]),
  /** Where reserve stock was last put, and where the next goes. */
  lastLocationId: idSchema.nullable().default(null),
  /** Set by a unit change. Read the goal with `getReserveGoal`. */
  goalCorrections: z.array(goalCorrectionSchema).default([]),
});

export type Pack = z.infer<typeof packSchema>;
export type GoalCorrection = z.infer<typeof goalCorrectionSchema>;
export type ItemInput = z.infer<typeof itemInputSchema>;
export type Item = z.infer<typeof itemFieldsSchema>;
export type StorageMode = 'fresh' | 'rotating' | 'longTerm';

export function getStorageMode(
  item: Pick<ItemInput, 'isLongTerm' | 'keepsReserve'>,
): StorageMode {
  if (item.isLongTerm) return 'longTerm';
  return item.keepsReserve ? 'rotating' : 'fresh';
}

/** A quantity without batches becomes one batch, stored on the day of the item's last change. */
function addDefaultBatches(item: Item): Item {
  function completeBatches(batches: Batch[], quantity: number): Batch[] {
    if (quantity === 0 || batches.length > 0) return batches;
    const storedOn = toCalendarDate(new Date(item.updatedAt));
    return [{ quantity, storedOn, bestBefore: null }];
  }
  return {
    ...item,
    pantryBatches: completeBatches(item.pantryBatches, item.pantryQty),
    reserveBatches: completeBatches(item.reserveBatches, item.reserveQty),
  };
}

/** Having no weekly use keeps a long-term item off the regular list, and out of closes and the food sums. */
function applyLongTermRules(item: Item): Item {
  return item.isLongTerm ? { ...item, weeklyUse: 0, keepsReserve: true } : item;
}

export const itemSchema = itemFieldsSchema
  .transform(item => applyLongTermRules(addDefaultBatches(item)))
  .refine(item => sumBatches(item.pantryBatches) === item.pantryQty, {
    path: ['pantryBatches'],
    error: 'pantryBatches quantities must sum to pantryQty',
  })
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

export const getNormalizedName = memoizeByString(normalizeText);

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
