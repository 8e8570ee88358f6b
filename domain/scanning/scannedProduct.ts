import type { Item, Pack } from '../items/item';
import { findItemByBarcode } from '../items/itemOperations';
import { findPackByBarcode } from '../items/packs';
import { RuleError } from '../RuleError';

export type ScannedProduct = { item: Item; pack: Pack };

export function findScannedProduct(
  items: readonly Item[],
  barcode: string,
): ScannedProduct | undefined {
  const item = findItemByBarcode(items, barcode);
  const pack = item && findPackByBarcode(item, barcode);
  return pack && { item, pack };
}

export function getScannedProduct(items: readonly Item[], barcode: string) {
  const product = findScannedProduct(items, barcode);
  if (product) return product;
  throw new RuleError('notFound', `no active item has barcode ${barcode}`);
}
