import { hasPrice, type Item } from '../items/item';
import { MAX_PACK_COUNT } from '../limits';
import { getConversionFactor } from '../units/units';
import type { ReceiptRow } from './parseReceipt';

type WeighedRow = Pick<ReceiptRow, 'weight' | 'price'>;

function calculatePackRatio({ weight, price }: WeighedRow, item: Item): number {
  const factor = weight && getConversionFactor(weight.unit, item.unit);
  if (weight && factor) return (weight.amount * factor) / item.packSize;
  return price !== null && hasPrice(item) ? price / item.packPrice : 1;
}

/**
 * Returns the nearest whole number of packs, at least 1, for goods sold by
 * weight: from the weight when `item.unit` is a mass, otherwise from the price.
 */
export function estimatePackCount(row: WeighedRow, item: Item): number {
  const packCount = Math.round(calculatePackRatio(row, item));
  return Math.min(Math.max(packCount, 1), MAX_PACK_COUNT);
}
