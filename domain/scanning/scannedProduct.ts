import type { Item, Pack } from '../items/item';
import { findItemByBarcode } from '../items/itemOperations';
import { findPackByBarcode } from '../items/packs';
import { RuleError } from '../RuleError';

export type ScannedProduct = { item: Item; pack: Pack };

export function getScannedProduct(
  items: readonly Item[],
  barcode: string,
): ScannedProduct {
  const item = findItemByBarcode(items, barcode);
  const pack = item && findPackByBarcode(item, barcode);
  if (pack) return { item, pack };
  throw new RuleError('notFound', `no active item has barcode ${barcode}`);
}
