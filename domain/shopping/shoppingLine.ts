import { z } from 'zod';
import { multiplyDecimal, subtractToZero } from '../common/decimal';
import {
  countSchema,
  dateSchema,
  decimalSchema,
  idSchema,
  recordDateSchema,
  weekIndexSchema,
} from '../common/fieldSchemas';
import type { Item } from '../items/item';
import { findPackBySize, getUnitFactor } from '../items/packs';
import { actionEffectSchema } from '../stock/actionEffect';
import { oneOffLineSchema } from './oneOffLine';

export const LINE_GROUPS = ['regular', 'extra'] as const;

/** `packCount` equal packs. They keep their own unit, because the line's can change. */
const scannedPacksSchema = z.object({
  packCount: countSchema,
  packSize: decimalSchema.positive(),
  unit: z.string(),
  bestBefore: dateSchema.nullable(),
});

const shoppingLineSchema = z.object({
  itemId: idSchema,
  group: z.enum(LINE_GROUPS),
  packs: countSchema,
  /** The cost of `packs`. `getLineCost` gives the cost of `boughtPacks`. */
  cost: decimalSchema,
  boughtPacks: countSchema,
  checked: z.boolean(),
  name: z.string(),
  /** The line's quantity is `boughtPacks` × `packSize` in `unit`, whatever its item becomes. */
  unit: z.string(),
  packSize: decimalSchema,
  packPrice: decimalSchema,
  /** What receipts took off the cost of `boughtPacks`. */
  discount: decimalSchema.optional(),
  /** `manual` when the user added the line or chose its pack. `reserve` when its packs are taken from the reserve, at no cost. */
  source: z.enum(['manual', 'reserve']).optional(),
  /** The line's one pack stands for packs of several sizes, with their total size and price. */
  hasMixedSizes: z.literal(true).optional(),
  /** The date on the packs that were bought. */
  bestBefore: dateSchema.optional(),
  /** In scan order. They date the line's quantity and never add to it. */
  scannedPacks: z.array(scannedPacksSchema).optional(),
  /** Where the packs go. Undefined is the item's default, and null is no location. */
  locationId: idSchema.nullable().optional(),
});

const pendingPurchaseSchema = shoppingLineSchema
  .pick({
    itemId: true,
    group: true,
    unit: true,
    packSize: true,
    boughtPacks: true,
  })
  .extend({ boughtOn: recordDateSchema });

export const shoppingListSchema = z.object({
  id: idSchema,
  weekIndex: weekIndexSchema,
  weekStart: recordDateSchema,
  status: z.enum(['open', 'confirmed']),
  /** The extra budget that was available when the lines were built. */
  budget: decimalSchema,
  /** The household's `savedBudget` when the lines were built. */
  savedBudget: decimalSchema,
  lines: z.array(shoppingLineSchema),
  /** A confirmed list keeps only the checked ones. */
  oneOffLines: z.array(oneOffLineSchema).default([]),
  /** The `getLineKey` of each line that the user removed, which an update must not bring back. */
  removedLineKeys: z.array(z.string()).default([]),
  /** The `getListInputVersion` that the lines were built from. */
  inputVersion: z.string(),
  /** What confirming added to the food reserve. Null while the list is open. */
  outcome: z
    .object({
      progressBefore: z.number().nullable(),
      progressAfter: z.number().nullable(),
      addedReserveDays: z.number(),
    })
    .nullable(),
  /** The date of the shop. Null while the list is open. */
  confirmedOn: recordDateSchema.nullable().default(null),
  /** True for a purchase off the list, which is not the week's shop. */
  isOffList: z.boolean().default(false),
  /** What a purchase off the list changed. A shop's effect is in `confirmUndo`. */
  purchaseEffect: actionEffectSchema.optional(),
  /** The latest weeks with a shop before this list, whose lists are not in memory. */
  earlierShopWeekIndexes: z.array(weekIndexSchema).default([]),
  /** Purchases of earlier lists that wait to be put away with this one. */
  earlierPurchases: z.array(pendingPurchaseSchema).default([]),
  isPutAway: z.boolean(),
});

export type ShoppingLine = z.infer<typeof shoppingLineSchema>;
export type ScannedPacks = z.infer<typeof scannedPacksSchema>;
export type ShoppingList = z.infer<typeof shoppingListSchema>;
export type PendingPurchase = z.infer<typeof pendingPurchaseSchema>;
export type LineGroup = ShoppingLine['group'];

/** A list has at most one line for each item in each group. */
export function getLineKey(line: Pick<ShoppingLine, 'group' | 'itemId'>) {
  return `${line.group}:${line.itemId}`;
}

/** Fresh food has no reserve to add to, and long-term storage is never on the regular list. */
export function canJoinGroup(item: Item, group: LineGroup): boolean {
  return group === 'extra' ? item.keepsReserve : !item.isLongTerm;
}

/** Returns `preferredGroup`, or the other group when `item` cannot join it. */
export function chooseGroup(item: Item, preferredGroup: LineGroup): LineGroup {
  if (canJoinGroup(item, preferredGroup)) return preferredGroup;
  return preferredGroup === 'extra' ? 'regular' : 'extra';
}

export function createLine(
  item: Item,
  group: LineGroup,
  packs: number,
): ShoppingLine {
  return {
    itemId: item.id,
    group,
    packs,
    cost: multiplyDecimal(item.packPrice, packs),
    boughtPacks: packs,
    checked: false,
    name: item.name,
    unit: item.unit,
    packSize: item.packSize,
    packPrice: item.packPrice,
  };
}

export function isFromReserve(line: ShoppingLine): boolean {
  return line.source === 'reserve';
}

export function hasSamePack(left: ShoppingLine, right: ShoppingLine): boolean {
  return left.packSize === right.packSize && left.unit === right.unit;
}

/** Returns `line` with `changes`, and the `cost` that follows from them. A new pack size or count ends `hasMixedSizes` and `discount`. */
export function reviseLine(
  line: ShoppingLine,
  changes: Partial<ShoppingLine>,
): ShoppingLine {
  const revised = { ...line, ...changes };
  const isRepacked =
    revised.packSize !== line.packSize ||
    revised.boughtPacks !== line.boughtPacks;
  if (isRepacked && !changes.hasMixedSizes) delete revised.hasMixedSizes;
  if (isRepacked || !revised.checked) delete revised.discount;
  const cost = getLineCost({
    ...revised,
    boughtPacks: revised.packs,
    discount: 0,
  });
  return { ...revised, cost };
}

/** Takes the name from `item`, and the price of its pack of the line's size. The line's quantity never changes. */
export function refreshLine(line: ShoppingLine, item: Item): ShoppingLine {
  const pack = findPackBySize(item, line.packSize, line.unit);
  const packPrice = pack && !line.hasMixedSizes ? pack.price : line.packPrice;
  return reviseLine(line, { name: item.name, packPrice });
}

export function getLineCost(line: ShoppingLine): number {
  if (isFromReserve(line)) return 0;
  const shelfCost = multiplyDecimal(line.packPrice, line.boughtPacks);
  return subtractToZero(shelfCost, line.discount ?? 0);
}

/** Returns the quantity of `boughtPacks` in the item's current unit. */
export function getLineQuantity(line: ShoppingLine, item: Item): number {
  const factor = getUnitFactor(line, item);
  return multiplyDecimal(line.packSize, line.boughtPacks * factor);
}

/** Returns the quantity that confirming buys: 0 for an unchecked line or one from the reserve. */
export function getBoughtQuantity(line: ShoppingLine, item: Item): number {
  return line.checked && !isFromReserve(line) ? getLineQuantity(line, item) : 0;
}

export function isListEmpty({ lines, oneOffLines }: ShoppingList): boolean {
  return lines.length === 0 && oneOffLines.length === 0;
}
