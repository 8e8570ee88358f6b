import {
  multiplyDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal';
import { groupBy } from '../../common/sections';
import type { Records } from '../../records';
import { setLines } from '../../shopping/lineOperations';
import { getPurchasedLines } from '../../shopping/listTotals';
import type { ShoppingLine } from '../../shopping/shoppingLine';
import { getCurrentReceipts, isOnOpenList } from './countedLines';
import { splitSurplus } from './splitSurplus';

const getShelfCost = (line: ShoppingLine) =>
  multiplyDecimal(line.packPrice, line.boughtPacks);

/** Divides `discount` in proportion to cost. The last line takes the rounding error. */
function divideDiscount(discount: number, lines: readonly ShoppingLine[]) {
  let remainingDiscount = discount;
  return lines.map((line, index) => {
    const remainingCost = sumDecimals(lines.slice(index).map(getShelfCost));
    const share = remainingCost > 0 ? getShelfCost(line) / remainingCost : 0;
    const lineDiscount = multiplyDecimal(remainingDiscount, share);
    remainingDiscount = subtractDecimals(remainingDiscount, lineDiscount);
    return [line, lineDiscount] as const;
  });
}

/** Sets the discount of each checked line from all the receipts of the open list. Items keep their prices. */
export function applyDiscounts(records: Records): Records {
  const { openList } = records;
  if (!openList) return records;
  const receiptLinesByItemId = groupBy(
    getCurrentReceipts(records)
      .flatMap(receipt => receipt.lines)
      .filter(isOnOpenList)
      .flatMap(splitSurplus),
    line => line.itemId,
  );
  const discounts = new Map(
    [...groupBy(getPurchasedLines(openList), line => line.itemId)].flatMap(
      ([itemId, lines]) => {
        const receiptLines = receiptLinesByItemId.get(itemId) ?? [];
        const amounts = receiptLines.map(line => line.discount ?? 0);
        return divideDiscount(sumDecimals(amounts), lines);
      },
    ),
  );
  const lines = openList.lines.map(line => {
    const discount = discounts.get(line) ?? 0;
    return discount === (line.discount ?? 0) ? line : { ...line, discount };
  });
  return setLines(records, lines);
}
