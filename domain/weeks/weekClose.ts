import { z } from 'zod';
import { addDecimals, subtractDecimals, sumDecimals } from '../common/decimal';
import {
  decimalSchema,
  idSchema,
  instantSchema,
  recordDateSchema,
  weekIndexSchema,
} from '../common/fieldSchemas';
import { goalSnapshotSchema } from './goalSnapshot';
import type { Item } from '../items/item';

/** Closes in a row that must fall short or draw on the reserve before a correction is offered. */
const CORRECTION_CLOSE_COUNT = 3;

const consumptionEntrySchema = z.object({
  itemId: idSchema,
  /** The item's unit at the time of the close. */
  unit: z.string(),
  fromPantry: decimalSchema,
  fromReserve: decimalSchema,
  shortfall: decimalSchema,
});

const discardSchema = consumptionEntrySchema
  .pick({ itemId: true, unit: true })
  .extend({ quantity: decimalSchema });

export const weekCloseSchema = z.object({
  id: idSchema,
  weekIndex: weekIndexSchema,
  weekStart: recordDateSchema,
  closedAt: instantSchema,
  /** True when the week was closed with no consumption. */
  wasAway: z.boolean(),
  /** True when the week had no recorded shop, and the usual one was assumed. */
  wasAssumed: z.boolean().default(false),
  /** True when the household lived on its reserve, which empties pantries on purpose. */
  wasRationed: z.boolean().default(false),
  /** The food reserve after this close, for the history chart. */
  progress: z.number().min(0).max(1).nullable(),
  everydayWeeks: z.number().nonnegative(),
  /** The goal that `progress` is measured against. Null in closes of format 1. */
  goal: goalSnapshotSchema.nullable().default(null),
  /** The part of the week's extra budget that went to savings. */
  savedAmount: decimalSchema.default(0),
  entries: z.array(consumptionEntrySchema),
  /** Fresh food that left the pantry because it was past its date. */
  discards: z.array(discardSchema).default([]),
});

export type ConsumptionEntry = z.infer<typeof consumptionEntrySchema>;
export type Discard = z.infer<typeof discardSchema>;
export type WeekClose = z.infer<typeof weekCloseSchema>;
export type Consumption = Omit<ConsumptionEntry, 'itemId' | 'unit'>;

/** Takes `quantity` from the pantry first, then from the reserve. The rest is the shortfall. */
export function calculateConsumption(
  item: Pick<Item, 'pantryQty' | 'reserveQty' | 'weeklyUse'>,
  quantity = item.weeklyUse,
): Consumption {
  const fromPantry = Math.min(item.pantryQty, quantity);
  const remainder = subtractDecimals(quantity, fromPantry);
  const fromReserve = Math.min(item.reserveQty, remainder);
  return {
    fromPantry,
    fromReserve,
    shortfall: subtractDecimals(remainder, fromReserve),
  };
}

/** Returns one entry for each item and unit. */
export function sumConsumption(
  closes: readonly Pick<WeekClose, 'entries'>[],
): ConsumptionEntry[] {
  const totalsByKey = new Map<string, ConsumptionEntry>();
  for (const entry of closes.flatMap(close => close.entries)) {
    const key = `${entry.itemId}:${entry.unit}`;
    const total = totalsByKey.get(key);
    totalsByKey.set(
      key,
      total
        ? {
            ...total,
            fromPantry: addDecimals(total.fromPantry, entry.fromPantry),
            fromReserve: addDecimals(total.fromReserve, entry.fromReserve),
            shortfall: addDecimals(total.shortfall, entry.shortfall),
          }
        : entry,
    );
  }
  return [...totalsByKey.values()];
}

export function isConsumedWeekly(item: Item): boolean {
  return !item.archived && item.weeklyUse > 0;
}

export function exceedsPantry(consumption: Consumption): boolean {
  return consumption.fromReserve > 0 || consumption.shortfall > 0;
}

/**
 * Returns the items whose pantry ran out in each of the latest three closes.
 * An item drops out once its weekly use or its pantry stock is corrected.
 */
export function findItemsToCorrect(
  items: readonly Item[],
  recentCloses: readonly WeekClose[],
): Item[] {
  const closes = recentCloses
    .filter(close => !close.wasAway && !close.wasAssumed && !close.wasRationed)
    .slice(-CORRECTION_CLOSE_COUNT);
  if (closes.length < CORRECTION_CLOSE_COUNT) return [];

  const weeklyUsesByClose = closes.map(
    close =>
      new Map(
        close.entries
          .filter(exceedsPantry)
          .map(entry => [
            entry.itemId,
            sumDecimals([entry.fromPantry, entry.fromReserve, entry.shortfall]),
          ]),
      ),
  );
  return items.filter(
    item =>
      !item.archived &&
      item.pantryQty < item.weeklyUse &&
      weeklyUsesByClose.every(uses => uses.get(item.id) === item.weeklyUse),
  );
}
