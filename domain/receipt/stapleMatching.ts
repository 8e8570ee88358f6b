/** A receipt names only the food, so a long-term staple competes with the everyday item of the same food. */

import { STAPLE_SUGGESTIONS } from '../catalog/staples';
import { multiplyDecimal } from '../common/decimal';
import { getConversionFactor } from '../units/units';
import type { MatchableItem } from './itemIndex';
import type { ReceiptRow } from './parseReceipt';
import { parseNameSize } from './parsing/parseNameSize';
import { isSameSize } from './review/measurePacks';

const STAPLE_PREFIX = 'Long-term ';

/** Separates the catalogue's staples from the other items, and names each staple by its food alone. */
export function partitionStaples(items: readonly MatchableItem[]) {
  const staples: MatchableItem[] = [];
  const otherItems: MatchableItem[] = [];
  for (const item of items) {
    const entry = STAPLE_SUGGESTIONS.find(({ key }) => key === item.catalogKey);
    if (!entry) otherItems.push(item);
    else staples.push({ ...item, name: entry.name.replace(STAPLE_PREFIX, '') });
  }
  return { staples, otherItems };
}

/** True when `row` prints the size or the price of the item's usual pack. */
export function hasUsualPack(
  row: ReceiptRow,
  { unit = '', packSize = 0, packPrice = 0 }: MatchableItem,
): boolean {
  const { measure } = parseNameSize(row.description);
  const factor = measure && getConversionFactor(measure.unit, unit);
  return (
    (!!factor && isSameSize(measure.amount * factor, packSize)) ||
    hasPackPrice(row, packPrice)
  );
}

export function hasPackPrice(row: ReceiptRow, packPrice: number): boolean {
  return (
    packPrice > 0 &&
    row.price === multiplyDecimal(packPrice, row.packCount ?? 0)
  );
}
