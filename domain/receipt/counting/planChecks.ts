import {
  addDecimals,
  subtractDecimals,
  subtractToZero,
  sumDecimals,
} from '../../common/decimal';
import type { Records } from '../../records';
import type { ReceiptLine } from '../receipt';
import type { Review } from '../review/createReview';
import { getAcceptedLines } from '../review/reviewLines';
import {
  getCurrentReceipts,
  isOnOpenList,
  sumCheckedQuantities,
  sumReceiptQuantities,
} from './countedLines';

/** How a review changes one item on the open list. Quantities are in the item's unit. */
export type CheckChange = {
  itemId: string;
  checkedQuantity: number;
  /** The part of `checkedQuantity` that no receipt explains. */
  manualQuantity: number;
  /** What the review counts, minus what its earlier scans counted. */
  difference: number;
};

/** Returns a change for each item of which the review counts more or less than its earlier scans did. */
export function planChecks(
  records: Records,
  { lines, earlierScans }: Pick<Review, 'lines' | 'earlierScans'>,
): CheckChange[] {
  const sumOpenLines = (receipts: Review['earlierScans']) =>
    sumReceiptQuantities(
      records,
      receipts.flatMap(receipt => receipt.lines).filter(isOnOpenList),
    );
  const checked = sumCheckedQuantities(records);
  const explained = sumOpenLines(getCurrentReceipts(records));
  const before = sumOpenLines(earlierScans);
  const after = sumReceiptQuantities(records, getAcceptedLines(lines));
  return [...new Set([...after.keys(), ...before.keys()])]
    .map(itemId => {
      const checkedQuantity = checked.get(itemId) ?? 0;
      return {
        itemId,
        checkedQuantity,
        manualQuantity: subtractToZero(
          checkedQuantity,
          explained.get(itemId) ?? 0,
        ),
        difference: subtractDecimals(
          after.get(itemId) ?? 0,
          before.get(itemId) ?? 0,
        ),
      };
    })
    .filter(change => change.difference !== 0);
}

/** True when only the user knows whether the receipt shows the packs that they checked, or further ones. */
export function meetsManualCheck(change: CheckChange): boolean {
  return change.difference > 0 && change.manualQuantity > 0;
}

export function getCheckedQuantityAfter(
  change: CheckChange,
  addsToManualChecks: boolean,
): number {
  const isReplaced = meetsManualCheck(change) && !addsToManualChecks;
  const keptQuantity = isReplaced
    ? subtractDecimals(change.checkedQuantity, change.manualQuantity)
    : change.checkedQuantity;
  return Math.max(0, addDecimals(keptQuantity, change.difference));
}

/** True when the review's discounts differ from those that its earlier scans applied. */
export function hasNewDiscounts({ lines, earlierScans }: Review): boolean {
  const sumDiscounts = (countedLines: readonly ReceiptLine[]) =>
    sumDecimals(countedLines.map(line => line.discount ?? 0));
  const earlierLines = earlierScans.flatMap(receipt => receipt.lines);
  return (
    sumDiscounts(getAcceptedLines(lines)) !==
    sumDiscounts(earlierLines.filter(isOnOpenList))
  );
}
