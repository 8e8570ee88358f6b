import { addDecimals, subtractDecimals } from '../common/decimal';
import type { ScannedCode } from '../items/barcode';
import type { Item } from '../items/item';
import { type OperationContext, type Records, replaceItems } from '../records';
import { RuleError } from '../RuleError';
import { STOCK_AREAS, type StockArea, sumBatches } from '../stock/batch';
import { splitBatches } from '../stock/batches';
import { BATCH_FIELDS, getBatches, setStock } from '../stock/stock';
import { addStock, consumeStock } from '../stock/stockOperations';
import { getScannedProduct } from './scannedProduct';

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

/** Uses one pack, or all that is left when that is less. Stock with the scanned date leaves first, then the pantry. */
export function consumeScannedPack(
  records: Records,
  context: OperationContext,
  { barcode, bestBefore }: ScannedCode,
): Records {
  const product = getScannedProduct(records.items, barcode);
  let { item } = product;
  const stockQuantity = addDecimals(item.pantryQty, item.reserveQty);
  if (stockQuantity === 0) {
    const message = `item ${item.id} has no stock`;
    throw new RuleError('insufficientStock', message, item.name);
  }
  let remainder = Math.min(product.pack.size, stockQuantity);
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
