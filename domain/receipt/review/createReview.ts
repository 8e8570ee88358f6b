import type { CalendarDate } from '../../common/dates';
import type { Item } from '../../items/item';
import { indexItemsById, type Records } from '../../records';
import { RuleError } from '../../RuleError';
import { markOneOffRows } from '../counting/checkOneOffLines';
import { convertPacks, getCurrentReceipts } from '../counting/countedLines';
import {
  areComplementary,
  findEarlierScans,
} from '../counting/findEarlierScans';
import { LENIENT_RULES, pairLines } from '../counting/pairLines';
import { addsUp, type Receipt, type ReceiptLine } from '../receipt';
import { assignSurplusPacks } from './assignSurplusPacks';
import { measurePacks } from './measurePacks';
import type { ReviewLine } from './reviewLines';
import type { ScannedReceipt } from './scanReceipt';

export type Review = ScannedReceipt & {
  /** The earlier scans whose lines `lines` includes. Applying replaces them. */
  earlierScans: readonly Receipt[];
  /** The `getReviewBaseVersion` of the records that the review was made from. */
  baseVersion: string;
};

type ItemsById = ReadonlyMap<string, Item>;

/** Changes when a receipt is applied, because that gives it a new id, or when another list opens. */
export function getReviewBaseVersion({ openList, receipts }: Records): string {
  return [openList?.id, ...receipts.map(({ id }) => id)].join();
}

/** The rows that identify a receipt. Beside priced rows, the unpriced and unmatched ones are a store's headings. */
export function getProductLines(lines: readonly ReviewLine[]): ReviewLine[] {
  const products = lines.filter(
    line => line.section !== 'other' || line.isAccepted,
  );
  const hasPrices = products.some(line => line.price !== null);
  return products.filter(
    line => !hasPrices || line.price !== null || line.isAccepted,
  );
}

function restoreLine(line: ReceiptLine, itemsById: ItemsById): ReviewLine {
  const storedItem = itemsById.get(line.itemId ?? '');
  const item =
    line.isConfirmed || !storedItem?.archived ? storedItem : undefined;
  const isAccepted = !!item && line.packs !== null;
  const unacceptedSection = item ? 'uncertain' : 'untracked';
  const acceptedSection = line.isConfirmed ? 'confirmed' : 'matched';
  return {
    ...line,
    index: 0,
    section: isAccepted ? acceptedSection : unacceptedSection,
    itemId: item?.id ?? null,
    packs: item
      ? convertPacks(line.packs ?? measurePacks(line, item), item)
      : null,
    // The staple of a lapsed line may be archived by now.
    surplus:
      itemsById.get(line.surplus?.itemId ?? '')?.archived &&
      line.listId === null
        ? undefined
        : line.surplus,
    confidence: 1,
    isAccepted,
    source: 'earlierReview',
  };
}

/** The earlier review's choices stand. Only a scan that proves more by its total replaces unedited amounts. */
function mergeLines(
  scanned: ReviewLine,
  earlier: ReviewLine,
  isBetterScan: boolean,
  itemsById: ItemsById,
): ReviewLine {
  const item = itemsById.get(earlier.itemId ?? '');
  if (!item) return scanned;
  if (!isBetterScan || earlier.isConfirmed) return earlier;
  const { discount } = scanned;
  if (earlier.hasEditedPacks) return { ...earlier, discount };
  const { text, description, price, packCount } = scanned;
  const { weight, isCountPossibleSize } = scanned;
  return {
    ...earlier,
    ...{ text, description, price, packCount, weight, isCountPossibleSize },
    discount,
    packs: measurePacks(scanned, item),
  };
}

function withdrawLine(line: ReviewLine): ReviewLine {
  return line.isAccepted && !line.isConfirmed
    ? { ...line, section: 'uncertain', isAccepted: false }
    : line;
}

function rankScan({ sumCheck }: Pick<Receipt, 'sumCheck'>): number {
  return Number(sumCheck !== null) + Number(addsUp(sumCheck));
}

/** Numbers `lines`, and relates them to the staples and one-off lines of the open list. */
function completeLines(
  lines: readonly ReviewLine[],
  records: Records,
): ReviewLine[] {
  return assignSurplusPacks(
    markOneOffRows(lines, getProductLines(lines), records),
    records,
  ).map((line, index) => ({ ...line, index }));
}

/** Returns a review of `scan` that takes no account of earlier scans. */
export function createSeparateReview(
  scan: ScannedReceipt,
  records: Records,
): Review {
  return {
    ...scan,
    lines: completeLines(scan.lines, records),
    earlierScans: [],
    baseVersion: getReviewBaseVersion(records),
  };
}

/** Returns a review of `scan`, merged line by line with the earlier scans of the same receipt. */
export function createReview(
  scan: ScannedReceipt,
  records: Records,
  today: CalendarDate,
): Review {
  const products = getProductLines(scan.lines);
  const productScan = { ...scan, lines: products };
  const earlierScans = findEarlierScans(
    getCurrentReceipts(records),
    productScan,
    today,
  );
  const [earlierScan] = earlierScans;
  if (!earlierScan) return createSeparateReview(scan, records);

  const itemsById = indexItemsById(records.items);
  const earlierLines = earlierScans
    .flatMap(receipt => receipt.lines)
    .map(line => restoreLine(line, itemsById));
  const isComplement = areComplementary(productScan, earlierScan);
  const pairs = pairLines(
    products,
    isComplement ? [] : earlierLines,
    LENIENT_RULES,
  );
  const partners = new Map(
    products.map((line, index) => [line, earlierLines[pairs.get(index) ?? -1]]),
  );
  const pairedLines = new Set(partners.values());
  const isBetterScan = rankScan(scan) > rankScan(earlierScan);

  // A scan that adds up has every line, so one that only the other scan shows is a misreading.
  const isSurplus = (line: ReviewLine) =>
    addsUp(earlierScan.sumCheck) &&
    !addsUp(scan.sumCheck) &&
    partners.has(line);
  const scannedLines = scan.lines.map(line => {
    const partner = partners.get(line);
    if (partner) return mergeLines(line, partner, isBetterScan, itemsById);
    return isSurplus(line) ? withdrawLine(line) : line;
  });
  const unseenLines = earlierLines
    .filter(line => !pairedLines.has(line))
    .map(line =>
      isBetterScan && addsUp(scan.sumCheck) ? withdrawLine(line) : line,
    );

  const { sumCheck } = isBetterScan ? scan : earlierScan;
  return {
    stamps: [...new Set([...earlierScan.stamps, ...scan.stamps])],
    totals: [...new Set([...earlierScan.totals, ...scan.totals])],
    sumCheck:
      isComplement && sumCheck
        ? { ...sumCheck, unaccountedAmount: 0 }
        : sumCheck,
    lines: completeLines([...scannedLines, ...unseenLines], records),
    earlierScans,
    baseVersion: getReviewBaseVersion(records),
  };
}

/** Returns the review of an applied receipt, as it was applied. */
export function reopenReview(receiptId: string, records: Records): Review {
  const receipt = getCurrentReceipts(records).find(
    ({ id }) => id === receiptId,
  );
  if (!receipt) {
    throw new RuleError('notFound', `no receipt has id ${receiptId}`);
  }
  const itemsById = indexItemsById(records.items);
  const { stamps, totals, sumCheck } = receipt;
  return {
    stamps,
    totals,
    sumCheck,
    lines: completeLines(
      receipt.lines.map(line => restoreLine(line, itemsById)),
      records,
    ),
    earlierScans: [receipt],
    baseVersion: getReviewBaseVersion(records),
  };
}
