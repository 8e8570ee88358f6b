import type { CalendarDate, Timestamp } from '../common/dates';
import { multiplyDecimal } from '../common/decimal';
import type { Item } from '../items/item';
import type { Records } from '../records';
import { getLatestShop } from '../shopping/latestShop';
import { getCheckedLines } from '../shopping/listTotals';
import {
  getLineQuantity,
  isFromReserve,
  type ShoppingLine,
} from '../shopping/shoppingLine';
import { countRegularPacks } from '../shopping/shoppingList';
import { type Batch, type StockArea, sumBatches } from '../stock/batch';
import { createBatch, splitBatches } from '../stock/batches';
import { addBatch, getBatches, getQuantityIn, setStock } from '../stock/stock';
import { calculateConsumption, type ConsumptionEntry } from './weekClose';
import { getWeekUse } from './weekUse';

export type Week = {
  weekIndex: number;
  start: CalendarDate;
  end: CalendarDate;
};

/** A date after today comes from a wrong clock, and says nothing about the order of events. */
export function isAfterWeek(
  date: CalendarDate,
  week: Week,
  now: Timestamp,
): boolean {
  return date > week.end && date <= now.today;
}

/** Splits the batches in `area` into those that the household had by the end of `week`, and the later ones. */
function splitAtWeekEnd(
  item: Item,
  area: StockArea,
  week: Week,
  now: Timestamp,
) {
  const batches = getBatches(item, area);
  if (week.end >= now.today) {
    return {
      held: batches,
      heldQuantity: getQuantityIn(item, area),
      later: [],
    };
  }
  const isLater = (batch: Batch) => isAfterWeek(batch.storedOn, week, now);
  const held = batches.filter(batch => !isLater(batch));
  return {
    held,
    heldQuantity: sumBatches(held),
    later: batches.filter(isLater),
  };
}

function isAddedAfterWeek(item: Item, week: Week, now: Timestamp): boolean {
  return !!item.addedOn && isAfterWeek(item.addedOn, week, now);
}

/** Returns `item` with only the stock held by the end of `week`, or null when it was added later. */
function getHeldItem(item: Item, week: Week, now: Timestamp): Item | null {
  if (isAddedAfterWeek(item, week, now)) return null;
  const pantry = splitAtWeekEnd(item, 'pantry', week, now);
  const reserve = splitAtWeekEnd(item, 'reserve', week, now);
  if (pantry.later.length + reserve.later.length === 0) return item;
  const batches = { pantryBatches: pantry.held, reserveBatches: reserve.held };
  return setStock(item, batches, now);
}

/** A ration is planned from stock, so it must not include food that arrived after `week`. */
function getUseOfWeek(records: Records, week: Week, now: Timestamp) {
  if (!records.household.isLivingOnReserve) return getWeekUse(records);
  const items = records.items.flatMap(
    item => getHeldItem(item, week, now) ?? [],
  );
  return getWeekUse({ ...records, items });
}

function addAssumedPurchase(item: Item, week: Week, now: Timestamp): Item {
  const { heldQuantity } = splitAtWeekEnd(item, 'pantry', week, now);
  const packCount = countRegularPacks(
    { ...item, pantryQty: heldQuantity },
    week.weekIndex,
  );
  if (packCount === 0) return item;
  const quantity = multiplyDecimal(item.packSize, packCount);
  return addBatch(item, 'pantry', createBatch(quantity, week.start), now);
}

function consumeItem(item: Item, quantity: number, week: Week, now: Timestamp) {
  const pantry = splitAtWeekEnd(item, 'pantry', week, now);
  const reserve = splitAtWeekEnd(item, 'reserve', week, now);
  const consumption = calculateConsumption(
    {
      weeklyUse: item.weeklyUse,
      pantryQty: pantry.heldQuantity,
      reserveQty: reserve.heldQuantity,
    },
    quantity,
  );
  const takeQuantity = ({ held, later }: typeof pantry, taken: number) =>
    taken === 0 ? undefined : splitBatches(held, taken).remaining.concat(later);
  const pantryBatches = takeQuantity(pantry, consumption.fromPantry);
  const reserveBatches = takeQuantity(reserve, consumption.fromReserve);
  return {
    item:
      pantryBatches || reserveBatches
        ? setStock(item, { pantryBatches, reserveBatches }, now)
        : item,
    entry: { itemId: item.id, unit: item.unit, ...consumption },
  };
}

/** Returns the "Take from reserve" lines of a shop after `week`, by item id. That stock keeps its old dates. */
function findLaterTransfers(records: Records, week: Week) {
  const list = getLatestShop(records);
  const lines =
    list && list.weekIndex > week.weekIndex ? getCheckedLines(list) : [];
  return new Map<string, ShoppingLine>(
    lines.filter(isFromReserve).map(line => [line.itemId, line]),
  );
}

/** Runs `update` on the item without the first `quantity` of its pantry, then puts that back. */
function updateWithoutQuantity(
  item: Item,
  quantity: number,
  now: Timestamp,
  update: (item: Item) => Item,
): Item {
  const { taken, remaining } = splitBatches(item.pantryBatches, quantity);
  const updated = update(setStock(item, { pantryBatches: remaining }, now));
  const pantryBatches = [...updated.pantryBatches, ...taken];
  return setStock(updated, { pantryBatches }, now);
}

/** Takes one week's use from the stock held by its end. With `assumesShop`, its regular list is bought first and nothing is recorded. */
export function consumeWeek(
  records: Records,
  now: Timestamp,
  week: Week,
  options: { assumesShop: boolean; unusedItemIds?: ReadonlySet<string> },
) {
  const quantitiesByItemId = getUseOfWeek(records, week, now);
  const transfersByItemId = findLaterTransfers(records, week);
  const entries: ConsumptionEntry[] = [];

  function consumeUse(item: Item): Item {
    const quantity = quantitiesByItemId.get(item.id) ?? 0;
    if (options.assumesShop) {
      const stockedItem = addAssumedPurchase(item, week, now);
      return consumeItem(stockedItem, quantity, week, now).item;
    }
    const consumed = consumeItem(item, quantity, week, now);
    entries.push(consumed.entry);
    return consumed.item;
  }

  const items = records.items.map(item => {
    const isUsed =
      quantitiesByItemId.has(item.id) && !options.unusedItemIds?.has(item.id);
    if (!isUsed || isAddedAfterWeek(item, week, now)) return item;
    const transfer = transfersByItemId.get(item.id);
    if (!transfer) return consumeUse(item);
    const quantity = getLineQuantity(transfer, item);
    return updateWithoutQuantity(item, quantity, now, consumeUse);
  });
  return { items, entries };
}
