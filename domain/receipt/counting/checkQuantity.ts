import {
  divideDecimals,
  multiplyDecimal,
  subtractDecimals,
} from '../../common/decimal';
import type { Item } from '../../items/item';
import {
  chooseGroup,
  createLine,
  getLineQuantity,
  isFromReserve,
  reviseLine,
  type ShoppingLine,
} from '../../shopping/shoppingLine';
import { estimatePackPrice } from '../review/measurePacks';

/** A pack size on a receipt, with the price paid for one pack when it is legible. */
export type BoughtSize = { size: number; price: number | null };

function setPacks(
  line: ShoppingLine,
  item: Item,
  boughtPacks: number,
  { size, price }: BoughtSize,
): ShoppingLine {
  // A receipt shows that the packs were bought, not taken from the reserve.
  const checkedLine = reviseLine(line, {
    checked: true,
    boughtPacks,
    ...(isFromReserve(line) && { source: 'manual' }),
  });
  if (line.unit === item.unit && line.packSize === size) return checkedLine;
  const isUsualPack = size === item.packSize;
  const packPrice =
    (isUsualPack ? null : price) ?? estimatePackPrice(size, item);
  return reviseLine(checkedLine, {
    unit: item.unit,
    packSize: size,
    packPrice,
  });
}

/** Checks `quantity` as whole packs of the first of `sizes` that divides it, or else as one pack. 0 restores the planned line. */
function setQuantity(
  line: ShoppingLine,
  item: Item,
  quantity: number,
  sizes: readonly BoughtSize[],
): ShoppingLine {
  if (quantity === 0) {
    return line.checked && !isFromReserve(line)
      ? { ...line, ...createLine(item, line.group, line.packs) }
      : line;
  }
  const wholeSize = findWholeSize(quantity, sizes);
  return wholeSize
    ? setPacks(line, item, divideDecimals(quantity, wholeSize.size), wholeSize)
    : setPacks(line, item, 1, { size: quantity, price: null });
}

function findWholeSize(quantity: number, sizes: readonly BoughtSize[]) {
  return sizes.find(({ size }) =>
    Number.isInteger(divideDecimals(quantity, size)),
  );
}

/** Returns the part of `quantity` that the Regular line takes: its planned amount in whole packs, at least one. */
function getRegularQuantity(
  regular: ShoppingLine,
  item: Item,
  quantity: number,
  sizes: readonly BoughtSize[],
): number {
  const plannedQuantity = Math.max(
    multiplyDecimal(item.packSize, regular.packs),
    getLineQuantity(regular, item),
  );
  const size = (findWholeSize(quantity, sizes) ?? sizes[0])?.size ?? quantity;
  const packCount = Math.max(1, Math.round(plannedQuantity / size));
  return Math.min(quantity, multiplyDecimal(size, packCount));
}

/**
 * Returns the lines of `item` with `quantity` checked in all. Regular fills
 * first, and the last line takes any surplus. An item without lines gains one.
 */
export function checkQuantity(
  itemLines: readonly ShoppingLine[],
  item: Item,
  quantity: number,
  boughtSizes: readonly BoughtSize[],
): ShoppingLine[] {
  const sizes = [...boughtSizes, { size: item.packSize, price: null }];
  const regular = itemLines.find(line => line.group === 'regular');
  const extra = itemLines.find(line => line.group === 'extra');
  if (regular && extra) {
    const regularQuantity = getRegularQuantity(regular, item, quantity, sizes);
    const extraQuantity = subtractDecimals(quantity, regularQuantity);
    return [
      setQuantity(regular, item, regularQuantity, sizes),
      setQuantity(extra, item, extraQuantity, sizes),
    ];
  }
  const line = regular ?? extra;
  if (line) return [setQuantity(line, item, quantity, sizes)];
  const group = chooseGroup(item, 'regular');
  const packCount = Math.max(1, Math.round(quantity / item.packSize));
  const addedLine: ShoppingLine = {
    ...createLine(item, group, packCount),
    source: 'manual',
  };
  return [setQuantity(addedLine, item, quantity, sizes)];
}
