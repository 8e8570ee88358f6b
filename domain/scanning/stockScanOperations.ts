import type { CalendarDate } from '../common/dates';
import { addDecimals, subtractDecimals } from '../common/decimal';
import type { ScannedCode } from '../items/barcode';
import type { Item, ItemInput } from '../items/item';
import type { NewItem } from '../items/itemOperations';
import { type OperationContext, type Records, replaceItems } from '../records';
import { RuleError } from '../RuleError';
import { STOCK_AREAS, type StockArea, sumBatches } from '../stock/batch';
import { splitBatches } from '../stock/batches';
import { BATCH_FIELDS, getBatches, setStock } from '../stock/stock';
import { addStock, consumeStock } from '../stock/stockOperations';
import { getScannedProduct, type ScannedProduct } from './scannedProduct';

/** Fresh food keeps no reserve, and long-term storage is all reserve. */
export function chooseArea(item: Item, preferredArea: StockArea): StockArea {
  if (item.isLongTerm) return 'reserve';
  return item.keepsReserve ? preferredArea : 'pantry';
}

export function addScannedPack(
  records: Records,
  context: OperationContext,
  { barcode, bestBefore }: ScannedCode,
  preferredArea: StockArea,
): Records {
  const { item, pack } = getScannedProduct(records.items, barcode);
  const area = chooseArea(item, preferredArea);
  return addStock(records, context, item.id, pack.size, area, { bestBefore });
}

/** Returns one pack, or all that is left when that is less. */
export function getUsableQuantity({ item, pack }: ScannedProduct): number {
  return Math.min(pack.size, addDecimals(item.pantryQty, item.reserveQty));
}

/** Uses `getUsableQuantity`. Stock with the scanned date leaves first, then the pantry. */
export function consumeScannedPack(
  records: Records,
  context: OperationContext,
  { barcode, bestBefore }: ScannedCode,
): Records {
  const product = getScannedProduct(records.items, barcode);
  let { item } = product;
  let remainder = getUsableQuantity(product);
  if (remainder === 0) {
    const message = `item ${item.id} has no stock`;
    throw new RuleError('insufficientStock', message, item.name);
  }
  for (const area of bestBefore ? STOCK_AREAS : []) {
    const batches = getBatches(item, area);
    const { taken, remaining } = splitBatches(
      batches.filter(batch => batch.bestBefore === bestBefore),
      remainder,
    );
    const others = batches.filter(batch => batch.bestBefore !== bestBefore);
    const stock = { [BATCH_FIELDS[area]]: [...others, ...remaining] };
    item = setStock(item, stock, context);
    remainder = subtractDecimals(remainder, sumBatches(taken));
  }
  const changed = replaceItems(records, [item]);
  return consumeStock(changed, context, item.id, remainder);
}

/** Returns `input` with its starting stock as batches that have `bestBefore`. */
export function addDatedBatches(
  input: ItemInput,
  storedOn: CalendarDate,
  bestBefore: CalendarDate,
): NewItem {
  return {
    ...input,
    pantryBatches: [{ quantity: input.pantryQty, storedOn, bestBefore }],
    reserveBatches: [{ quantity: input.reserveQty, storedOn, bestBefore }],
  };
}
