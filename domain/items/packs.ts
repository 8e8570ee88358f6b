import { convertQuantity, getConversionFactor } from '../units/units';
import { getProductCode } from './barcode';
import type { ItemInput, Pack } from './item';

export type { Pack };

type PackFields = Pick<
  ItemInput,
  'barcode' | 'otherPacks' | 'packPrice' | 'packSize' | 'unit'
>;

/** An item's unit and usual pack size at some earlier time. */
export type UnitBasis = Pick<ItemInput, 'packSize' | 'unit'>;

/** Returns every pack of the item, the usual one first. */
export function getPacks(item: PackFields): Pack[] {
  const { packSize: size, barcode, packPrice: price } = item;
  return [{ size, barcode, price }, ...item.otherPacks];
}

export function getBarcodes(item: PackFields): string[] {
  return getPacks(item).flatMap(pack => pack.barcode ?? []);
}

/** `barcode` must be normalised. A scale label matches whatever its price. */
export function findPackByBarcode(item: PackFields, barcode: string) {
  const productCode = getProductCode(barcode);
  return getPacks(item).find(
    pack => pack.barcode && getProductCode(pack.barcode) === productCode,
  );
}

/** Returns the first pack that holds `size` in `unit`, which may differ from the item's unit. */
export function findPackBySize(item: PackFields, size: number, unit: string) {
  const convertedSize = convertQuantity(size, unit, item.unit);
  return getPacks(item).find(pack => pack.size === convertedSize);
}

/**
 * Returns how many `target.unit` make one `source.unit`. Between units with no
 * conversion, such as cans and grams, one usual pack equals one usual pack.
 */
export function getUnitFactor(source: UnitBasis, target: UnitBasis): number {
  return (
    getConversionFactor(source.unit, target.unit) ??
    target.packSize / source.packSize
  );
}
