import {
  compareBatches,
  createBatch,
  setLocation,
  splitBatches,
} from './batches';
import type { CalendarDate, Timestamp } from '../common/dates';
import type { Item } from '../items/item';
import { type Batch, sumBatches } from './batch';
import { getBoughtQuantity, type ShoppingList } from '../shopping/shoppingLine';
import { setStock } from './stock';

/** New packs go to the reserve, and the same quantity of the oldest comes to the pantry. */
export type Swap = {
  item: Item;
  quantity: number;
  oldestBatch: Batch;
  boughtOn: CalendarDate;
};

/** Proposes a swap for each regular purchase on `list` that has reserve stock from before that shop. */
export function proposeSwaps(
  list: ShoppingList,
  itemsById: ReadonlyMap<string, Item>,
  today: CalendarDate,
): Swap[] {
  const boughtOn = list.confirmedOn ?? today;
  const newBatch = createBatch(0, boughtOn);
  return list.lines.flatMap(line => {
    const item = itemsById.get(line.itemId);
    if (!item || item.archived || line.group !== 'regular') return [];
    const olderBatches = item.reserveBatches.filter(
      batch => compareBatches(batch, newBatch, item) < 0,
    );
    const [oldestBatch] = olderBatches;
    const quantity = Math.min(
      getBoughtQuantity(line, item),
      sumBatches(
        item.pantryBatches.filter(batch => batch.storedOn === boughtOn),
      ),
      sumBatches(olderBatches),
    );
    return oldestBatch && quantity > 0
      ? [{ item, quantity, oldestBatch, boughtOn }]
      : [];
  });
}

/** The two quantities exchange areas and locations, and keep their dates. */
export function applySwap(
  { item, quantity, oldestBatch, boughtOn }: Swap,
  now: Timestamp,
): Item {
  const isBought = (batch: Batch) => batch.storedOn === boughtOn;
  const bought = splitBatches(item.pantryBatches.filter(isBought), quantity);
  const oldest = splitBatches(item.reserveBatches, quantity);
  const reserveLocationId = oldestBatch.locationId ?? null;
  const pantryLocationId = bought.taken[0]?.locationId ?? null;
  const pantryBatches = [
    ...item.pantryBatches.filter(batch => !isBought(batch)),
    ...bought.remaining,
    ...oldest.taken.map(batch => setLocation(batch, pantryLocationId)),
  ];
  const reserveBatches = [
    ...oldest.remaining,
    ...bought.taken.map(batch => setLocation(batch, reserveLocationId)),
  ];
  return setStock(item, { pantryBatches, reserveBatches }, now);
}
