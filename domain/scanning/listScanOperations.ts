import {
  divideDecimals,
  floorRatio,
  multiplyDecimal,
  subtractDecimals,
  subtractToZero,
  sumDecimals,
} from '../common/decimal';
import type { ScannedCode } from '../items/barcode';
import type { Item } from '../items/item';
import { findPackBySize, getUnitFactor } from '../items/packs';
import { getCurrentReceipts } from '../receipt/counting/countedLines';
import type { OperationContext, Records } from '../records';
import { setLines } from '../shopping/lineOperations';
import { getOpenList } from '../shopping/listOperations';
import { getScannedQuantity } from '../shopping/scannedPacks';
import {
  chooseGroup,
  createLine,
  getBoughtQuantity,
  getLineQuantity,
  isFromReserve,
  reviseLine,
  type ScannedPacks,
  type ShoppingLine,
  type ShoppingList,
} from '../shopping/shoppingLine';
import { sortLines } from '../shopping/shoppingList';
import { getScannedProduct } from './scannedProduct';

/** Returns the item's Regular line, then its Reserve extra line. */
export function getItemLines(list: ShoppingList | null, itemId: string) {
  return list?.lines.filter(line => line.itemId === itemId) ?? [];
}

function sumScannedPacks(scannedPacks: readonly ScannedPacks[], item: Item) {
  return sumDecimals(scannedPacks.map(each => getScannedQuantity(each, item)));
}

/** Returns the scanned packs that the line still holds, in the item's unit. Unchecking the line or lowering its count drops the latest. */
function getCurrentPacks(line: ShoppingLine, item: Item): ScannedPacks[] {
  let remainder = getBoughtQuantity(line, item);
  return (line.scannedPacks ?? []).flatMap(packs => {
    const packSize = getScannedQuantity({ ...packs, packCount: 1 }, item);
    const fittingCount = floorRatio(divideDecimals(remainder, packSize));
    const packCount = Math.min(packs.packCount, fittingCount);
    if (!(packSize > 0 && packCount > 0)) return [];
    remainder = subtractDecimals(
      remainder,
      multiplyDecimal(packSize, packCount),
    );
    return { ...packs, packCount, packSize, unit: item.unit };
  });
}

function getPlannedQuantity(line: ShoppingLine, item: Item): number {
  const lineQuantity = getLineQuantity(line, item);
  if (!line.checked) return lineQuantity;
  return Math.max(lineQuantity, multiplyDecimal(item.packSize, line.packs));
}

/** Returns the quantity that `lines` plan to buy and that is checked, in the item's unit. */
export function getListProgress(lines: readonly ShoppingLine[], item: Item) {
  return {
    planned: sumDecimals(lines.map(line => getPlannedQuantity(line, item))),
    checked: sumDecimals(lines.map(line => getBoughtQuantity(line, item))),
  };
}

/** Returns how many more packs of `packSize` complete the item's lines. */
export function countMissingPacks(
  lines: readonly ShoppingLine[],
  item: Item,
  packSize: number,
): number {
  const { planned, checked } = getListProgress(lines, item);
  return floorRatio(divideDecimals(subtractToZero(planned, checked), packSize));
}

function getPackPrice(line: ShoppingLine, item: Item, packSize: number) {
  const lineSize = multiplyDecimal(line.packSize, getUnitFactor(line, item));
  if (lineSize === packSize) return line.packPrice;
  return findPackBySize(item, packSize, item.unit)?.price ?? 0;
}

/** A line has one pack size, so packs of several sizes become one pack of their total size and price. */
function combinePacks(
  line: ShoppingLine,
  item: Item,
  scannedPacks: readonly ScannedPacks[],
): Pick<
  ShoppingLine,
  'boughtPacks' | 'hasMixedSizes' | 'packPrice' | 'packSize'
> {
  const quantity = sumScannedPacks(scannedPacks, item);
  const packSize = scannedPacks[0]?.packSize ?? quantity;
  if (scannedPacks.every(packs => packs.packSize === packSize)) {
    const boughtPacks = divideDecimals(quantity, packSize);
    const packPrice = getPackPrice(line, item, packSize);
    return { boughtPacks, packSize, packPrice };
  }
  const costs = scannedPacks.map(packs =>
    multiplyDecimal(getPackPrice(line, item, packs.packSize), packs.packCount),
  );
  return {
    boughtPacks: 1,
    packSize: quantity,
    packPrice: sumDecimals(costs),
    hasMixedSizes: true,
  };
}

function appendPack(scannedPacks: ScannedPacks[], pack: ScannedPacks) {
  const last = scannedPacks.at(-1);
  return last?.packSize === pack.packSize && last.bestBefore === pack.bestBefore
    ? [...scannedPacks.slice(0, -1), { ...last, packCount: last.packCount + 1 }]
    : [...scannedPacks, pack];
}

/** Scans first account for the quantity that was checked by hand or by a receipt, so that no pack counts twice. */
function addPackToLine(line: ShoppingLine, item: Item, pack: ScannedPacks) {
  const scannedPacks = appendPack(getCurrentPacks(line, item), pack);
  if (sumScannedPacks(scannedPacks, item) <= getBoughtQuantity(line, item)) {
    return { ...line, scannedPacks };
  }
  const bought = combinePacks(line, item, scannedPacks);
  const isUserChoice = isFromReserve(line) || bought.packSize !== item.packSize;
  const isFirstScan = !line.checked && !line.scannedPacks;
  return reviseLine(line, {
    ...bought,
    // A count that the user edited before the first scan becomes the plan.
    ...(isFirstScan && { packs: line.boughtPacks }),
    unit: item.unit,
    checked: true,
    scannedPacks,
    ...(isUserChoice && { source: 'manual' }),
  });
}

/** The first line with unscanned packs takes `pack`, and the last line takes any surplus. */
function addPackToLines(lines: ShoppingLine[], item: Item, pack: ScannedPacks) {
  const targetLine =
    lines.find(
      line =>
        sumScannedPacks(getCurrentPacks(line, item), item) <
        getPlannedQuantity(line, item),
    ) ?? lines.at(-1);
  return lines.map(line =>
    line === targetLine ? addPackToLine(line, item, pack) : line,
  );
}

/** Replaces the item's lines on the open list. With the lines from before a scan, it undoes that scan. */
export function restoreItemLines(
  records: Records,
  _context: OperationContext,
  itemId: string,
  itemLines: readonly ShoppingLine[],
): Records {
  const { lines } = getOpenList(records);
  const replacedLines = lines.flatMap(line =>
    line.itemId === itemId
      ? itemLines.filter(({ group }) => group === line.group)
      : line,
  );
  const addedLines = itemLines.filter(line => !replacedLines.includes(line));
  return setLines(
    records,
    addedLines.length === 0
      ? replacedLines
      : sortLines([...replacedLines, ...addedLines], records.items),
  );
}

/** Checks `packCount` packs of the scanned size and date on the open list. An item without a line gains one. */
export function checkScannedPacks(
  records: Records,
  context: OperationContext,
  { barcode, bestBefore }: ScannedCode,
  packCount = 1,
): Records {
  const { item, pack } = getScannedProduct(records.items, barcode);
  let lines = getItemLines(getOpenList(records), item.id);
  if (lines.length === 0) {
    const group = chooseGroup(item, 'regular');
    lines = [{ ...createLine(item, group, 1), source: 'manual' }];
  }
  const scannedPack = {
    packCount: 1,
    packSize: pack.size,
    unit: item.unit,
    bestBefore,
  };
  for (let packIndex = 0; packIndex < packCount; packIndex++) {
    lines = addPackToLines(lines, item, scannedPack);
  }
  // A receipt whose line was unchecked must not claim these packs as its own.
  const receipts = getCurrentReceipts(records);
  return restoreItemLines({ ...records, receipts }, context, item.id, lines);
}
