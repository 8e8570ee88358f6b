import { isBelowGoal } from '../reserve/goal';
import {
  hasPrice,
  type Item,
  itemInputSchema,
  reviseItem,
} from '../items/item';
import {
  getActiveItem,
  indexItemsById,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { findPackBySize } from '../items/packs';
import { findLine, type LineKeys, patchLines } from './lineOperations';
import { refreshLine, type ShoppingLine } from './shoppingLine';
import { getListInputVersion } from './shoppingList';
import { isListOutdated, patchOpenList, updateList } from './listOperations';

const boughtPackSchema = itemInputSchema.pick({
  packSize: true,
  packPrice: true,
});

/** Stores items whose prices alone have changed, and refreshes their lines. No line is added, removed or moved. */
function replaceRepricedItems(records: Records, items: Item[]): Records {
  const repriced = replaceItems(records, items);
  const { openList } = records;
  if (!openList) return repriced;

  const itemsById = indexItemsById(items);
  const lines = openList.lines.map(line => {
    const item = itemsById.get(line.itemId);
    return item ? refreshLine(line, item) : line;
  });
  const inputVersion = isListOutdated(records)
    ? openList.inputVersion
    : getListInputVersion(repriced.items, repriced.household);
  return patchOpenList(repriced, { lines, inputVersion });
}

/** Sets the prices of the items' usual packs. */
export function correctPrices(
  records: Records,
  context: OperationContext,
  pricesByItemId: ReadonlyMap<string, number>,
): Records {
  const repricedItems = [...pricesByItemId].map(([itemId, price]) => {
    const packPrice = itemInputSchema.shape.packPrice.parse(price);
    const item = getActiveItem(records, itemId);
    return reviseItem(item, { packPrice }, context.instant);
  });
  return replaceRepricedItems(records, repricedItems);
}

/** Corrects one price. The first price of an item below its goal also updates the open list, which skipped it. */
export function setItemPrice(
  records: Records,
  context: OperationContext,
  itemId: string,
  packPrice: number,
): Records {
  const item = getActiveItem(records, itemId);
  const wasSkipped = !hasPrice(item) && isBelowGoal(item, records.household);
  const prices = new Map([[itemId, packPrice]]);
  const repriced = correctPrices(records, context, prices);
  return wasSkipped && repriced.openList
    ? updateList(repriced, context)
    : repriced;
}

/**
 * Sets the size, in the first line's unit, and the price of the packs that were
 * bought. The item's pack of that size, if it has one, takes the price too.
 */
export function setLinePack(
  records: Records,
  context: OperationContext,
  lineKeys: LineKeys,
  boughtPack: Pick<ShoppingLine, 'packSize' | 'packPrice'>,
): Records {
  const { packSize, packPrice } = boughtPackSchema.parse(boughtPack);
  const [firstKey = ''] = [lineKeys].flat();
  const line = findLine(records, firstKey);
  const { itemId, unit } = line;
  const changed = patchLines(records, lineKeys, {
    unit,
    packSize,
    packPrice,
    ...(packSize !== line.packSize && { source: 'manual' }),
  });

  const item = getActiveItem(records, itemId);
  const pack = findPackBySize(item, packSize, unit);
  if (!pack || pack.price === packPrice) return changed;
  if (pack.size === item.packSize) {
    return setItemPrice(changed, context, itemId, packPrice);
  }
  const otherPacks = item.otherPacks.map(other =>
    other === pack ? { ...pack, price: packPrice } : other,
  );
  return replaceRepricedItems(changed, [
    reviseItem(item, { otherPacks }, context.instant),
  ]);
}
