import {
  divideDecimals,
  multiplyDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal';
import { groupBy } from '../../common/sections';
import type { Item } from '../../items/item';
import {
  chooseGroup,
  createLine,
  getBoughtQuantity,
  getLineQuantity,
  isFromReserve,
  reviseLine,
  type ShoppingLine,
} from '../../shopping/shoppingLine';
import { estimatePackPrice } from '../review/measurePacks';

/** `count` packs of one size, with the price paid for one when it is known. */
export type BoughtSize = { count: number; size: number; price: number | null };

function setPacks(
  line: ShoppingLine,
  item: Item,
  boughtPacks: number,
  { size, price }: Omit<BoughtSize, 'count'>,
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

/** Returns the price of `quantity` at the mean price of `sizes`. */
function estimateMixedPrice(
  quantity: number,
  sizes: readonly BoughtSize[],
  item: Item,
): number {
  const sumBy = (getValue: (bought: BoughtSize) => number) =>
    sumDecimals(
      sizes.map(bought => multiplyDecimal(getValue(bought), bought.count)),
    );
  const cost = sumBy(
    ({ size, price }) => price ?? estimatePackPrice(size, item),
  );
  return multiplyDecimal(cost, quantity / sumBy(({ size }) => size));
}

/** Checks `quantity` as whole packs of one of `sizes`, or else as one pack of mixed sizes. 0 restores the planned line. */
function setQuantity(
  line: ShoppingLine,
  item: Item,
  quantity: number,
  sizes: readonly BoughtSize[],
): ShoppingLine {
  if (quantity === 0) {
    return line.checked && !isFromReserve(line)
      ? reviseLine(line, createLine(item, line.group, line.packs))
      : line;
  }
  const wholeSize = findWholeSize(quantity, sizes);
  if (wholeSize) {
    return setPacks(
      line,
      item,
      divideDecimals(quantity, wholeSize.size),
      wholeSize,
    );
  }
  const price = estimateMixedPrice(quantity, sizes, item);
  const onePack = setPacks(line, item, 1, { size: quantity, price });
  return sizes.length > 1
    ? reviseLine(onePack, { packPrice: price, hasMixedSizes: true })
    : onePack;
}

/** 18 + 18 + 12 divides by 12, but is not 4 packs of 12. */
function findWholeSize(quantity: number, sizes: readonly BoughtSize[]) {
  return sizes.find(({ count, size }) => {
    const packCount = divideDecimals(quantity, size);
    return (
      Number.isInteger(packCount) && (sizes.length === 1 || packCount <= count)
    );
  });
}

/** Returns one entry for each size on the receipt or already checked. The usual pack is the default. */
function listSizes(
  itemLines: readonly ShoppingLine[],
  item: Item,
  boughtSizes: readonly BoughtSize[],
): BoughtSize[] {
  const checkedSizes = itemLines
    .filter(line => getBoughtQuantity(line, item) > 0)
    .filter(line => !line.hasMixedSizes || boughtSizes.length > 0)
    .map(line => ({
      count: line.boughtPacks,
      size: getLineQuantity({ ...line, boughtPacks: 1 }, item),
      price: line.packPrice,
    }));
  const sizes = [...boughtSizes, ...checkedSizes];
  if (sizes.length === 0)
    return [{ count: 1, size: item.packSize, price: null }];
  return [...groupBy(sizes, ({ size }) => size)].map(([size, equalSizes]) => ({
    count: sumDecimals(equalSizes.map(({ count }) => count)),
    size,
    price: equalSizes[0]?.price ?? null,
  }));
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
  const sizes = listSizes(itemLines, item, boughtSizes);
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
