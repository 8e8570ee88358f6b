import { z } from 'zod';
import { multiplyDecimal } from '../common/decimal';
import {
  countSchema,
  decimalSchema,
  idSchema,
  recordDateSchema,
  weekIndexSchema,
} from '../common/fieldSchemas';
import type { Item } from '../items/item';
import { findPackBySize, getUnitFactor } from '../items/packs';

export const LINE_GROUPS = ['regular', 'extra'] as const;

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
  /** Set when the user added the line, or when it is paid from `savedBudget`. */
  source: z.enum(['manual', 'savings']).optional(),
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
  /** The part of the week's extra budget that this list may spend. */
  budget: decimalSchema,
  /** The household's `savedBudget` when the list was built. */
  savedBudget: decimalSchema,
  lines: z.array(shoppingLineSchema),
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
  /** The latest weeks with a shop before this list, whose lists are not in memory. */
  earlierShopWeekIndexes: z.array(weekIndexSchema).default([]),
  /** Purchases of earlier lists that wait to be put away with this one. */
  earlierPurchases: z.array(pendingPurchaseSchema).default([]),
  isPutAway: z.boolean(),
});

export type ShoppingLine = z.infer<typeof shoppingLineSchema>;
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

/** Takes the name from `item`, and the price of its pack of the line's size. The line's quantity never changes. */
export function refreshLine(line: ShoppingLine, item: Item): ShoppingLine {
  const pack = findPackBySize(item, line.packSize, line.unit);
  const packPrice = pack?.price ?? line.packPrice;
  const cost = multiplyDecimal(packPrice, line.packs);
  return { ...line, name: item.name, packPrice, cost };
}

export function getLineCost(line: ShoppingLine): number {
  return multiplyDecimal(line.packPrice, line.boughtPacks);
}

/** Returns the quantity of `boughtPacks` in the item's current unit. */
export function getLineQuantity(line: ShoppingLine, item: Item): number {
  const factor = getUnitFactor(line, item);
  return multiplyDecimal(line.packSize, line.boughtPacks * factor);
}

/** Returns the quantity that confirming adds: 0 for an unticked line. */
export function getBoughtQuantity(line: ShoppingLine, item: Item): number {
  return line.checked ? getLineQuantity(line, item) : 0;
}
