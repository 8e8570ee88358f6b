import { distance } from 'fastest-levenshtein';
import { toHundredths } from '../common/decimal';
import { MAX_ROW_LENGTH, parseRow } from './parsing/parseRow';
import { normalizeReceiptText } from './tokenizeText';

export type Line = {
  rawLine: string;
  text: string;
  amount: number | null;
  /** What the line adds to the receipt's total. */
  purchaseHundredths: number;
};

/** A partial alignment of the two photos, as a linked list from its last line. */
type Alignment = { score: number; line?: Line; previous?: Alignment };

const PURCHASE_KINDS = ['product', 'detail', 'charge'];
/** More than one legible photo holds. */
export const MAX_OVERLAP_LINE_COUNT = 120;
const MIN_SAME_LINE_SIMILARITY = 0.75;
const SAME_LINE_SCORE = 2;
/** The same name with another price is a misread only between lines that agree. */
const OTHER_PRICE_SCORE = -0.5;

export function toLine(rawLine: string): Line {
  const text = normalizeReceiptText(rawLine.slice(0, MAX_ROW_LENGTH)).replace(
    /\s/g,
    '',
  );
  const { kind, amount } = parseRow(rawLine);
  const isSummed = PURCHASE_KINDS.includes(kind) || (amount ?? 0) < 0;
  const purchaseHundredths = isSummed ? toHundredths(amount ?? 0) : 0;
  return { rawLine, text, amount, purchaseHundredths };
}

function scoreLinePair(first: Line, second: Line): number {
  // Rules out most pairs before the edit distance is calculated.
  if (first.amount !== second.amount && first.text[0] !== second.text[0])
    return -Infinity;
  const shortLength = Math.min(first.text.length, second.text.length);
  const longLength = Math.max(first.text.length, second.text.length);
  const hasBothAmounts = first.amount !== null && second.amount !== null;
  // The edge of a photo can cut off a row's price.
  const length =
    hasBothAmounts || first.amount === second.amount ? longLength : shortLength;
  const editCount = distance(
    first.text.slice(0, length),
    second.text.slice(0, length),
  );
  if (editCount > length * (1 - MIN_SAME_LINE_SIMILARITY)) return -Infinity;
  if (hasBothAmounts && first.amount !== second.amount)
    return OTHER_PRICE_SCORE;
  // Inexact text alone is no evidence of overlap: "RED APPLES 1.99", "RED GRAPES 1.99".
  return editCount <= 1 ? SAME_LINE_SCORE : 0;
}

/** Extends `previous` with a line that only one photo shows. A row cut by the photo's edge rarely has a price. */
function skipLine(previous: Alignment, line: Line): Alignment {
  const penalty = line.amount === null ? 0.75 : SAME_LINE_SCORE;
  return { score: previous.score - penalty, line, previous };
}

function pairLines(previous: Alignment, first: Line, second: Line): Alignment {
  const line = first.amount === null && second.amount !== null ? second : first;
  return {
    score: previous.score + scoreLinePair(first, second),
    line,
    previous,
  };
}

function selectBest(first: Alignment, second: Alignment): Alignment {
  return second.score > first.score ? second : first;
}

function listLines(alignment: Alignment): Line[] {
  const lines: Line[] = [];
  for (
    let node: Alignment | undefined = alignment;
    node;
    node = node.previous
  ) {
    if (node.line) lines.push(node.line);
  }
  return lines.reverse();
}

/** Overlap alignment: the start of `earlier` and the end of either photo are free of penalties. */
function alignOverlap(
  earlier: readonly Line[],
  later: readonly Line[],
): Line[] {
  let prefix: Alignment = { score: 0 };
  // `cells[count]` aligns the lines of `earlier` so far with `count` lines of `later`.
  let cells = [prefix];
  for (const line of later) cells.push(skipLine(cells.at(-1) ?? prefix, line));

  let best = { alignment: prefix, remainingLines: [...earlier, ...later] };
  earlier.forEach((earlierLine, earlierIndex) => {
    prefix = { score: 0, line: earlierLine, previous: prefix };
    let cell = prefix;
    const nextCells = [cell];
    later.forEach((laterLine, index) => {
      const [diagonal = prefix, above = prefix] = [
        cells[index],
        cells[index + 1],
      ];
      cell = selectBest(
        pairLines(diagonal, earlierLine, laterLine),
        selectBest(skipLine(above, earlierLine), skipLine(cell, laterLine)),
      );
      nextCells.push(cell);
      const isAtEnd =
        earlierIndex === earlier.length - 1 || index === later.length - 1;
      // A photo inside the earlier ones must agree on more than one line.
      const minScore =
        earlierIndex === earlier.length - 1 ? 0 : SAME_LINE_SCORE;
      if (isAtEnd && cell.score > Math.max(minScore, best.alignment.score)) {
        best = {
          alignment: cell,
          remainingLines: [
            ...earlier.slice(earlierIndex + 1),
            ...later.slice(index + 1),
          ],
        };
      }
    });
    cells = nextCells;
  });
  return [...listLines(best.alignment), ...best.remainingLines];
}

/** Aligns only the lines near the join, so the time is linear in the receipt's length. */
export function appendPhoto(
  earlier: readonly Line[],
  later: readonly Line[],
): Line[] {
  return [
    ...earlier.slice(0, -MAX_OVERLAP_LINE_COUNT),
    ...alignOverlap(
      earlier.slice(-MAX_OVERLAP_LINE_COUNT),
      later.slice(0, MAX_OVERLAP_LINE_COUNT),
    ),
    ...later.slice(MAX_OVERLAP_LINE_COUNT),
  ];
}
