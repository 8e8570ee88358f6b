import { distance } from 'fastest-levenshtein';
import { type CalendarDate, countDaysBetween } from '../../common/dates';
import { sumDecimals } from '../../common/decimal';
import {
  addsUp,
  type Receipt,
  RECEIPT_RETENTION_DAYS,
  type ReceiptHeader,
} from '../receipt';
import {
  LENIENT_RULES,
  type PairableLine,
  pairLines,
  STRICT_RULES,
} from './pairLines';

export type Scan = ReceiptHeader & { lines: readonly PairableLine[] };

const MIN_EQUAL_LINE_SHARE = 0.8;
/** Enough beside a total that agrees. */
const MIN_SUPPORTING_LINE_SHARE = 0.5;

export function isRetained(receipt: Receipt, today: CalendarDate): boolean {
  return countDaysBetween(receipt.scannedOn, today) <= RECEIPT_RETENTION_DAYS;
}

/** True when the printed dates differ by more than a misread digit. */
function hasOtherStamp(left: Scan, right: Scan): boolean {
  // A part of a receipt may show only some other date, such as the end of an offer.
  const areWhole = left.totals.length > 0 && right.totals.length > 0;
  const [leftStamps = [], rightStamps = []] = [left, right].map(scan =>
    scan.stamps.filter(stamp => areWhole || stamp.includes(' ')),
  );
  const distances = leftStamps.flatMap(stamp =>
    rightStamps.map(other => {
      const length = Math.min(stamp.length, other.length);
      return distance(stamp.slice(0, length), other.slice(0, length));
    }),
  );
  return distances.length > 0 && Math.min(...distances) > 1;
}

/** Returns how many digits differ between the closest totals. Infinity without any. */
function measureTotalDistance(left: Scan, right: Scan): number {
  return Math.min(
    ...left.totals.flatMap(total =>
      right.totals.map(other => distance(total.toFixed(2), other.toFixed(2))),
    ),
  );
}

/** True when `part` holds exactly what `rest` lacks of its total, so they share no line however alike they are. */
function completesSum(part: Scan, rest: Scan): boolean {
  const partSum = sumDecimals(part.lines.map(line => line.price ?? 0));
  return (
    part.totals.length === 0 &&
    partSum > 0 &&
    rest.sumCheck?.unaccountedAmount === partSum
  );
}

export function areComplementary(left: Scan, right: Scan): boolean {
  return completesSum(left, right) || completesSum(right, left);
}

/** Doubt counts as the same receipt, because the other error records stock that does not exist. */
function isSameReceipt(scan: Scan, earlier: Scan, isSameDay: boolean): boolean {
  if (hasOtherStamp(scan, earlier)) return false;
  const totalDistance = measureTotalDistance(scan, earlier);
  const [isComplete, wasComplete] = [scan, earlier].map(({ sumCheck }) =>
    addsUp(sumCheck),
  );
  if (isComplete && wasComplete && totalDistance > 0) return false;

  const isTotalAlike = totalDistance <= 1;
  const pairCount = pairLines(
    scan.lines,
    earlier.lines,
    totalDistance === 0 ? LENIENT_RULES : STRICT_RULES,
  ).size;
  const isMostlyPaired = ({ lines }: Scan, minShare = MIN_EQUAL_LINE_SHARE) =>
    pairCount > 0 && pairCount >= lines.length * minShare;
  const scans = [scan, earlier];
  if (isTotalAlike) {
    return scans.some(part => isMostlyPaired(part, MIN_SUPPORTING_LINE_SHARE));
  }
  const parts = scans.filter(({ totals }) => totals.length === 0);
  if (parts.length === 0) return scans.every(whole => isMostlyPaired(whole));
  // Two parts of one receipt share only the lines where they meet.
  const areParts = isSameDay && !isComplete && !wasComplete;
  return (
    parts.some(part => isMostlyPaired(part)) ||
    (areParts && (pairCount > 0 || areComplementary(scan, earlier)))
  );
}

/**
 * Returns the earlier scans of the receipt in `scan`: the newest one with a
 * total, and every part without one that holds further lines of it.
 */
export function findEarlierScans(
  receipts: readonly Receipt[],
  scan: Scan,
  today: CalendarDate,
): Receipt[] {
  const candidates = receipts
    .filter(
      receipt =>
        isRetained(receipt, today) &&
        isSameReceipt(scan, receipt, receipt.scannedOn === today),
    )
    .sort(
      (left, right) =>
        Number(right.totals.length > 0) - Number(left.totals.length > 0) ||
        countDaysBetween(left.scannedOn, right.scannedOn),
    );
  const scans: Receipt[] = [];
  let pairCount = 0;
  for (const candidate of candidates) {
    const lines = [...scans, candidate].flatMap(receipt => receipt.lines);
    const nextPairCount = pairLines(scan.lines, lines, STRICT_RULES).size;
    const isFurtherPart =
      candidate.totals.length === 0 && nextPairCount > pairCount;
    if (scans.length > 0 && !isFurtherPart) continue;
    scans.push(candidate);
    pairCount = nextPairCount;
  }
  return scans;
}
