import { groupBy } from '../common/sections';
import { getActiveItem, type OperationContext, type Records } from '../records';
import { RuleError } from '../RuleError';
import { setLines } from '../shopping/lineOperations';
import { getOpenList } from '../shopping/listOperations';
import { correctPrices } from '../shopping/priceOperations';
import { getLineKey } from '../shopping/shoppingLine';
import { sortLines } from '../shopping/shoppingList';
import { applyDiscounts } from './counting/applyDiscounts';
import { checkOneOffLines } from './counting/checkOneOffLines';
import { checkQuantity } from './counting/checkQuantity';
import {
  convertPacks,
  getCurrentReceipts,
  isOnOpenList,
} from './counting/countedLines';
import { isRetained } from './counting/findEarlierScans';
import { getCheckedQuantityAfter, planChecks } from './counting/planChecks';
import { splitSurplus } from './counting/splitSurplus';
import type { ReceiptCorrections } from './matchReceiptLines';
import { type ReceiptLine, receiptSchema } from './receipt';
import {
  getProductLines,
  getReviewBaseVersion,
  type Review,
} from './review/createReview';
import {
  collectCorrections,
  getAcceptedLines,
  getPackPrice,
  type ReviewLine,
} from './review/reviewLines';

export const MAX_CORRECTION_COUNT = 2000;

export type ReviewChoices = {
  /** The accepted pack prices, by item id. */
  prices?: ReadonlyMap<string, number>;
  /** The receipt is from another shop than the packs that were checked by hand, so it adds to them. */
  addsToManualChecks?: boolean;
};

/** Returns `records` with the review's changes checked on the open list, and the items whose line the receipt has added. */
function checkPurchases(
  records: Records,
  review: Review,
  addsToManualChecks: boolean,
) {
  const addedItemIds = new Set(
    review.earlierScans.flatMap(receipt => receipt.addedItemIds),
  );
  const changes = planChecks(records, review);
  if (changes.length === 0) return { records, addedItemIds };

  const list = getOpenList(records);
  const listLinesByItemId = groupBy(list.lines, line => line.itemId);
  const boughtLinesByItemId = groupBy(
    getAcceptedLines(review.lines).flatMap(splitSurplus),
    line => line.itemId,
  );
  const linesByKey = new Map(list.lines.map(line => [getLineKey(line), line]));
  for (const change of changes) {
    const item = getActiveItem(records, change.itemId);
    const quantity = getCheckedQuantityAfter(change, addsToManualChecks);
    // Checks that agree with the receipt keep the user's split between the groups.
    if (quantity === change.checkedQuantity) continue;
    const itemLines = listLinesByItemId.get(item.id) ?? [];
    if (itemLines.length === 0) addedItemIds.add(item.id);
    const sizes = (boughtLinesByItemId.get(item.id) ?? []).flatMap(line =>
      line.packs
        ? { ...convertPacks(line.packs, item), price: getPackPrice(line) }
        : [],
    );
    const isWithdrawn = quantity === 0 && addedItemIds.delete(item.id);
    for (const line of checkQuantity(itemLines, item, quantity, sizes)) {
      if (isWithdrawn && line.source === 'manual') {
        linesByKey.delete(getLineKey(line));
      } else linesByKey.set(getLineKey(line), line);
    }
  }
  const lines = sortLines([...linesByKey.values()], records.items);
  return { records: setLines(records, lines), addedItemIds };
}

function toReceiptLine(line: ReviewLine, records: Records): ReceiptLine {
  if (line.isConfirmed) return line;
  return line.isAccepted
    ? { ...line, listId: getOpenList(records).id }
    : { ...line, packs: null, surplus: undefined, listId: null };
}

/** Keys are in order of last use, so the limit evicts the least recently used. */
function rememberCorrections(
  records: Records,
  corrections: ReceiptCorrections,
): Records {
  const newEntries = Object.entries(corrections);
  if (newEntries.length === 0) return records;
  const newKeys = new Set(Object.keys(corrections));
  const entries = Object.entries(records.receiptCorrections)
    .filter(([key]) => !newKeys.has(key))
    .concat(newEntries)
    .slice(-MAX_CORRECTION_COUNT);
  return { ...records, receiptCorrections: Object.fromEntries(entries) };
}

/** Checks the review's lines on the open list, less what earlier scans of the receipt counted, and stores the receipt in their place. */
export function applyReceipt(
  records: Records,
  context: OperationContext,
  review: Review,
  { prices = new Map(), addsToManualChecks = false }: ReviewChoices = {},
): Records {
  if (review.baseVersion !== getReviewBaseVersion(records)) {
    throw new RuleError('notFound', 'review.baseVersion is out of date');
  }
  const checked = checkPurchases(
    correctPrices(records, context, prices),
    review,
    addsToManualChecks,
  );
  const receipt = receiptSchema.parse({
    ...review,
    id: context.createId(),
    scannedOn: context.today,
    lines: getProductLines(review.lines).map(line =>
      toReceiptLine(line, records),
    ),
    addedItemIds: [...checked.addedItemIds],
  });
  const replacedIds = new Set(review.earlierScans.map(({ id }) => id));
  const receipts = [
    ...getCurrentReceipts(records).filter(
      other =>
        !replacedIds.has(other.id) &&
        (isRetained(other, context.today) || other.lines.some(isOnOpenList)),
    ),
    ...(receipt.lines.some(line => line.listId !== null) ? [receipt] : []),
  ];
  return rememberCorrections(
    applyDiscounts({
      ...checkOneOffLines(checked.records, review.lines),
      receipts,
    }),
    collectCorrections(review.lines),
  );
}
