import { useCallback, useMemo, useState } from 'react';
import { checkOneOffLines } from '../../../domain/receipt/counting/checkOneOffLines';
import {
  hasNewDiscounts,
  meetsManualCheck,
  planChecks,
} from '../../../domain/receipt/counting/planChecks';
import {
  createReview,
  createSeparateReview,
  reopenReview,
} from '../../../domain/receipt/review/createReview';
import {
  assignItem,
  getAcceptedLines,
  listPriceChanges,
  type PriceChange,
  type ReviewLine,
} from '../../../domain/receipt/review/reviewLines';
import { scanReceipt } from '../../../domain/receipt/review/scanReceipt';
import { indexItemsById, type Records } from '../../../domain/records';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { getLocale } from '../../../i18n/locale';
import type { ScreenProps } from '../../../navigation/routes';
import { selectRecords, selectToday } from '../../../store/selectors/records';

type ReviewSource = ScreenProps<'ReceiptMatches'>['route']['params'];

/** `separateReview` is present when a new scan resembles an earlier one. */
function createReviews(source: ReviewSource, records: Records, today: string) {
  if ('receiptId' in source) {
    return { records, review: reopenReview(source.receiptId, records) };
  }
  const scan = scanReceipt(source.lines, records, getLocale().language);
  const review = createReview(scan, records, today);
  return review.earlierScans.length > 0
    ? { records, review, separateReview: createSeparateReview(scan, records) }
    : { records, review };
}

/** Holds the user's edits to a receipt. It reads the records once, so applying does not change the rows on screen. */
export function useReceiptReview(source: ReviewSource) {
  const currentRecords = useAppSelector(selectRecords);
  const today = useAppSelector(selectToday);
  const [initial] = useState(() =>
    createReviews(source, currentRecords, today),
  );
  const { records, separateReview } = initial;
  const itemsById = indexItemsById(records.items);
  // Each reading keeps its own edits, so that switching between them loses none.
  const [reviews, setReviews] = useState({
    shown: initial.review,
    hidden: separateReview,
  });
  const review = reviews.shown;
  const { lines } = review;
  // An acceptance holds for one amount, so it lapses when an edit changes the pack price.
  const [acceptedPrices, setAcceptedPrices] = useState<
    ReadonlyMap<string, number | null>
  >(new Map());

  const priceChanges = useMemo(
    () => listPriceChanges(lines, itemsById),
    [lines, itemsById],
  );
  const checkChanges = useMemo(
    () => planChecks(records, review),
    [records, review],
  );
  const isPriceAccepted = ({ item, price }: PriceChange) =>
    acceptedPrices.get(item.id) === price;

  const updateLines = useCallback(
    (update: (previousLines: readonly ReviewLine[]) => ReviewLine[]) =>
      setReviews(({ shown, hidden }) => ({
        shown: { ...shown, lines: update(shown.lines) },
        hidden,
      })),
    [],
  );
  const updateLine = useCallback(
    (index: number, changes: Partial<ReviewLine>) =>
      updateLines(previousLines =>
        previousLines.map(line =>
          line.index === index ? { ...line, ...changes } : line,
        ),
      ),
    [updateLines],
  );

  function setPricesAccepted(changes: PriceChange[], isAccepted: boolean) {
    const prices = new Map(acceptedPrices);
    for (const { item, price } of changes) {
      prices.set(item.id, isAccepted ? price : null);
    }
    setAcceptedPrices(prices);
  }

  const prices = new Map(
    priceChanges
      .filter(isPriceAccepted)
      .map(({ item, price }) => [item.id, price]),
  );
  const hasAssignments = lines.some(line => line.source === 'user');
  const hasListChanges =
    checkOneOffLines(records, lines) !== records || hasNewDiscounts(review);
  return {
    review,
    lines,
    itemsById,
    priceChanges,
    prices,
    checkChanges,
    manualChanges: checkChanges.filter(meetsManualCheck),
    acceptedLineCount: getAcceptedLines(lines).length,
    hasChanges:
      checkChanges.length > 0 ||
      hasAssignments ||
      prices.size > 0 ||
      hasListChanges,
    resemblesEarlierReceipt: separateReview !== undefined,
    isSeparate:
      separateReview !== undefined && review.earlierScans.length === 0,
    toggleSeparate: () =>
      setReviews(({ shown, hidden = shown }) => ({
        shown: hidden,
        hidden: shown,
      })),
    isPriceAccepted,
    setPricesAccepted,
    updateLine,
    assignLine: (line: ReviewLine, itemId: string | null) =>
      updateLines(previousLines =>
        assignItem(previousLines, line, itemsById.get(itemId ?? '') ?? null),
      ),
  };
}

export type ReceiptReview = ReturnType<typeof useReceiptReview>;
