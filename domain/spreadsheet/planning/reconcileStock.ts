import type { CalendarDate } from '../../common/dates';
import { subtractDecimals } from '../../common/decimal';
import type { Item } from '../../items/item';
import { type Batch, STOCK_AREAS, type StockArea } from '../../stock/batch';
import { createBatch, setLocation } from '../../stock/batches';

export type AreaBatches = Record<StockArea, Batch[]>;

/** Stock that a row counts. An undefined fact is not stated, and null states that there is none. */
export type CountedStock = {
  area: StockArea;
  quantity: number;
  bestBefore?: CalendarDate | null;
  locationId?: string | null;
  storedOn?: CalendarDate;
};

type HeldStock = Batch & { area: StockArea };
type Matcher = (counted: CountedStock, held: HeldStock) => boolean;

const FACTS = ['bestBefore', 'locationId', 'storedOn'] as const;

function countStatedFacts(counted: CountedStock): number {
  return FACTS.filter(fact => counted[fact] !== undefined).length;
}

const hasStatedFacts: Matcher = (counted, held) =>
  FACTS.every(
    fact =>
      counted[fact] === undefined || counted[fact] === (held[fact] ?? null),
  );

const hasNoOtherDate: Matcher = (counted, held) =>
  !counted.bestBefore || [null, counted.bestBefore].includes(held.bestBefore);

/** From the closest match to the loosest. */
const MATCHERS: readonly Matcher[] = [
  (counted, held) =>
    counted.area === held.area &&
    countStatedFacts(counted) > 0 &&
    hasStatedFacts(counted, held),
  (counted, held) =>
    counted.area === held.area && hasNoOtherDate(counted, held),
  (counted, held) => counted.area === held.area,
  hasNoOtherDate,
];

function applyFacts(counted: CountedStock, batch: Batch, quantity: number) {
  const {
    bestBefore = batch.bestBefore,
    storedOn = batch.storedOn,
    locationId = batch.locationId ?? null,
  } = counted;
  return setLocation({ quantity, storedOn, bestBefore }, locationId);
}

export function getAreaBatches(item: Item): AreaBatches {
  return { pantry: item.pantryBatches, reserve: item.reserveBatches };
}

/**
 * Replaces the batches that `isRecounted` selects by `countedStock`. Stock that
 * both hold keeps each fact that the sheet does not state, above all its stored
 * day. When the sheet has less, the batches that leave first shrink.
 */
export function reconcileStock(
  countedStock: readonly CountedStock[],
  batches: AreaBatches,
  isRecounted: (batch: Batch, area: StockArea) => boolean,
  today: CalendarDate,
): AreaBatches {
  const result: AreaBatches = { pantry: [], reserve: [] };
  const unmatchedHeld = new Set<HeldStock>();
  for (const area of STOCK_AREAS) {
    for (const batch of [...batches[area]].reverse()) {
      if (isRecounted(batch, area)) unmatchedHeld.add({ ...batch, area });
      else result[area].push(batch);
    }
  }
  const unmatchedCounts = countedStock
    .map(counted => ({ ...counted }))
    .sort((left, right) => countStatedFacts(right) - countStatedFacts(left));

  for (const isMatch of MATCHERS) {
    for (const counted of unmatchedCounts) {
      for (const held of unmatchedHeld) {
        if (counted.quantity === 0) break;
        if (!isMatch(counted, held)) continue;
        const quantity = Math.min(counted.quantity, held.quantity);
        result[counted.area].push(applyFacts(counted, held, quantity));
        counted.quantity = subtractDecimals(counted.quantity, quantity);
        held.quantity = subtractDecimals(held.quantity, quantity);
        if (held.quantity === 0) unmatchedHeld.delete(held);
      }
    }
  }
  for (const counted of unmatchedCounts) {
    const { area, quantity } = counted;
    if (quantity === 0) continue;
    result[area].push(
      applyFacts(counted, createBatch(quantity, today), quantity),
    );
  }
  return result;
}
