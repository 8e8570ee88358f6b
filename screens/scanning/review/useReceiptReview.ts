import { useCallback, useMemo, useState } from 'react';
import type { ReviewedReceipt } from '../../../domain/receipt/receiptOperations';
import {
  countPacks,
  findRepeatedItemIds,
} from '../../../domain/receipt/countedPacks';
import { matchReceiptLines } from '../../../domain/receipt/matchReceiptLines';
import { createReceiptSignature } from '../../../domain/receipt/receiptSignature';
import {
  assignItem,
  collectCorrections,
  createReviewLine,
  findPriceChange,
  type PriceChange,
  type ReviewLine,
  sumAcceptedLines,
} from '../../../domain/receipt/reviewLines';
import { indexItemsById, type Records } from '../../../domain/records';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectRecords } from '../../../store/selectors/records';

function analyzeReceipt(rawLines: readonly string[], records: Records) {
  const { items, receiptCorrections, openList } = records;
  const signature = createReceiptSignature(rawLines);
  return {
    signature,
    itemsById: indexItemsById(items),
    initialLines: matchReceiptLines(rawLines, items, receiptCorrections).map(
      createReviewLine,
    ),
    repeatedItemIds: findRepeatedItemIds(records, signature),
    countedPacks: openList && countPacks(openList),
  };
}

/** Holds the user's edits to a receipt. It reads the records once, so applying does not change the rows on screen. */
export function useReceiptReview(rawLines: readonly string[]) {
  const records = useAppSelector(selectRecords);
  const [analysis] = useState(() => analyzeReceipt(rawLines, records));
  const { signature, itemsById, initialLines, repeatedItemIds } = analysis;
  const [lines, setLines] = useState(initialLines);
  const [isSeparate, setIsSeparate] = useState(false);
  // An acceptance holds for one amount, so it lapses when an edit changes the pack price.
  const [acceptedPrices, setAcceptedPrices] = useState<
    ReadonlyMap<string, number | null>
  >(new Map());

  const purchases = useMemo(
    () => sumAcceptedLines(lines, itemsById),
    [lines, itemsById],
  );
  const priceChanges = purchases.flatMap(
    purchase => findPriceChange(purchase, itemsById.get(purchase.itemId)) ?? [],
  );
  const isPriceAccepted = ({ item, price }: PriceChange) =>
    acceptedPrices.get(item.id) === price;

  const updateLine = useCallback(
    (index: number, changes: Partial<ReviewLine>) =>
      setLines(previousLines =>
        previousLines.map(line =>
          line.index === index ? { ...line, ...changes } : line,
        ),
      ),
    [],
  );

  function setPricesAccepted(changes: PriceChange[], isAccepted: boolean) {
    const prices = new Map(acceptedPrices);
    for (const { item, price } of changes) {
      prices.set(item.id, isAccepted ? price : null);
    }
    setAcceptedPrices(prices);
  }

  function createReviewedReceipt(): ReviewedReceipt {
    const prices = new Map(
      priceChanges
        .filter(isPriceAccepted)
        .map(({ item, price }) => [item.id, price]),
    );
    const corrections = collectCorrections(lines);
    return { signature, purchases, prices, corrections, isSeparate };
  }

  return {
    lines,
    itemsById,
    purchases,
    priceChanges,
    countedPacks: analysis.countedPacks,
    acceptedLineCount: lines.filter(line => line.isAccepted).length,
    hasAssignments: lines.some(line => line.source === 'user'),
    resemblesEarlierReceipt: repeatedItemIds.size > 0,
    isSeparate,
    setIsSeparate,
    isAlreadyCounted: (itemId: string) =>
      !isSeparate && repeatedItemIds.has(itemId),
    isPriceAccepted,
    setPricesAccepted,
    updateLine,
    assignLine: (line: ReviewLine, itemId: string | null) =>
      setLines(assignItem(lines, line, itemId)),
    createReviewedReceipt,
  };
}

export type ReceiptReview = ReturnType<typeof useReceiptReview>;
