import { multiplyDecimal, subtractDecimals } from '../common/decimal';
import type { Item } from '../items/item';
import { getUnitFactor } from '../items/packs';
import type { Batch } from '../stock/batch';
import {
  getLineQuantity,
  type ScannedPacks,
  type ShoppingLine,
} from './shoppingLine';

/** Returns the quantity of `packs` in the item's current unit. */
export function getScannedQuantity(packs: ScannedPacks, item: Item): number {
  const factor = getUnitFactor(packs, item);
  return multiplyDecimal(packs.packSize, packs.packCount * factor);
}

/**
 * Divides the line's quantity among its scanned dates, in scan order. The
 * unscanned remainder has the line's own date, if the user set one.
 */
export function splitLineByDate(
  line: ShoppingLine,
  item: Item,
): Pick<Batch, 'bestBefore' | 'quantity'>[] {
  const { scannedPacks = [] } = line;
  let remainder = getLineQuantity(line, item);
  const scannedParts = scannedPacks.map(packs => {
    const quantity = Math.min(remainder, getScannedQuantity(packs, item));
    remainder = subtractDecimals(remainder, quantity);
    return {
      quantity,
      bestBefore: packs.bestBefore ?? line.bestBefore ?? null,
    };
  });
  const bestBefore = line.bestBefore ?? null;
  return [...scannedParts, { quantity: remainder, bestBefore }].filter(
    part => part.quantity > 0,
  );
}

/** A corrected pack size also applies to the packs that were scanned, in proportion. */
export function resizeScannedPacks(
  line: ShoppingLine,
  { packSize = line.packSize, unit = line.unit }: Partial<ShoppingLine>,
): ShoppingLine {
  if (!line.scannedPacks || packSize === line.packSize) return line;
  const ratio =
    packSize / (line.packSize * getUnitFactor(line, { packSize, unit }));
  const scannedPacks = line.scannedPacks
    .map(packs => ({
      ...packs,
      packSize: multiplyDecimal(packs.packSize, ratio),
    }))
    .filter(packs => packs.packSize > 0);
  return { ...line, scannedPacks };
}
