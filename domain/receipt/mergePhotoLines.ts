import { toHundredths } from '../common/decimal';
import {
  appendPhoto,
  type Line,
  MAX_OVERLAP_LINE_COUNT,
  toLine,
} from './alignPhotos';
import { readReceipt } from './parseReceipt';
import { addsUp } from './receipt';

/** Bounds the combinations of overlaps that are tried. */
const MAX_CHOICE_COUNT = 2000;

function sumPurchaseAmounts(lines: readonly Line[]): number {
  return lines.reduce((sum, line) => sum + line.purchaseHundredths, 0);
}

/** Returns each line count for which the end of `earlier` and the start of `later` have the same amounts. */
function listOverlapCounts(earlier: readonly Line[], later: readonly Line[]) {
  const maxCount = Math.min(
    earlier.length,
    later.length,
    MAX_OVERLAP_LINE_COUNT,
  );
  return Array.from({ length: maxCount + 1 }, (_, count) => count).filter(
    count =>
      later
        .slice(0, count)
        .every(
          (line, index) => line.amount === earlier.at(index - count)?.amount,
        ),
  );
}

/**
 * Equal lines fit at several overlaps. Returns the overlap of each join, by
 * photo index, that changes the sum of the aligned lines by `hundredths`.
 * Null keeps the alignment.
 */
function findOverlapCounts(photos: readonly Line[][], hundredths: number) {
  let choicesByChange = new Map<number, (number | null)[]>([[0, []]]);
  let lines: Line[] = [];
  for (const photo of photos) {
    const alignedLines = appendPhoto(lines, photo);
    const addedSum =
      sumPurchaseAmounts(alignedLines) - sumPurchaseAmounts(lines);
    const nextChoices = new Map<number, (number | null)[]>();
    for (const count of [null, ...listOverlapCounts(lines, photo)]) {
      const change =
        count === null ? 0 : sumPurchaseAmounts(photo.slice(count)) - addedSum;
      for (const [earlierChange, choices] of choicesByChange) {
        const key = earlierChange + change;
        if (!nextChoices.has(key) && nextChoices.size < MAX_CHOICE_COUNT) {
          nextChoices.set(key, [...choices, count]);
        }
      }
    }
    choicesByChange = nextChoices;
    lines = alignedLines;
  }
  return choicesByChange.get(hundredths);
}

function joinPhotos(
  photos: readonly Line[][],
  overlapCounts: readonly (number | null)[] = [],
): string[] {
  return photos
    .reduce<Line[]>((lines, photo, index) => {
      const count = overlapCounts[index] ?? null;
      return count === null
        ? appendPhoto(lines, photo)
        : [...lines, ...photo.slice(count)];
    }, [])
    .map(line => line.rawLine);
}

/**
 * Joins the lines of photos taken top to bottom along one receipt. Lines that
 * the end of one photo shares with the start of the next are kept once. The
 * total decides between overlaps that fit equally.
 */
export function mergePhotoLines(
  rawPhotos: readonly (readonly string[])[],
): string[] {
  const photos = rawPhotos.map(lines => lines.map(toLine));
  const lines = joinPhotos(photos);
  const sumCheck = photos.length > 1 ? readReceipt(lines).sumCheck : null;
  if (!sumCheck || addsUp(sumCheck)) return lines;
  const overlapCounts = findOverlapCounts(
    photos,
    toHundredths(sumCheck.unaccountedAmount),
  );
  const rejoinedLines = overlapCounts && joinPhotos(photos, overlapCounts);
  return rejoinedLines && addsUp(readReceipt(rejoinedLines).sumCheck)
    ? rejoinedLines
    : lines;
}
