import { distance } from 'fastest-levenshtein';
import { groupBy } from '../../common/sections';
import { getCorrectionKey } from '../correctionKey';
import type { ReceiptLine } from '../receipt';

export type PairableLine = Pick<
  ReceiptLine,
  'description' | 'price' | 'itemId'
>;

type Entry = { line: PairableLine; index: number; key: string };

/** Lines pair when `getGroup` gives both the same value other than null, and `accepts` them. */
type Rule = {
  getGroup(entry: Entry): string | number | null;
  accepts?(left: Entry, right: Entry): boolean;
};

const MAX_NAME_EDIT_RATIO = 0.25;
/** Both scans list their lines in the same order, so a partner is among the first unpaired ones. This keeps the time linear. */
const MAX_CANDIDATE_COUNT = 8;

function hasSimilarName(left: Entry, right: Entry): boolean {
  const length = Math.max(left.key.length, right.key.length);
  return distance(left.key, right.key) <= length * MAX_NAME_EDIT_RATIO;
}

/** Evidence that two scans show one receipt: the same price and a similar name. */
export const STRICT_RULES: readonly Rule[] = [
  { getGroup: ({ key, line }) => `${key} ${line.price}` },
  { getGroup: ({ line }) => line.price ?? '', accepts: hasSimilarName },
];

/** For scans of one receipt, in which the name or the price may be misread. */
export const LENIENT_RULES: readonly Rule[] = [
  ...STRICT_RULES,
  { getGroup: ({ key }) => key },
  { getGroup: ({ line }) => line.itemId },
  {
    getGroup: ({ line }) => line.price,
    // Lines that name two different items are two lines, whatever they cost.
    accepts: (left, right) =>
      left.line.itemId === null || right.line.itemId === null,
  },
];

function toEntries(lines: readonly PairableLine[]): Entry[] {
  return lines.map((line, index) => ({
    line,
    index,
    key: getCorrectionKey(line),
  }));
}

/** Maps indexes of `lines` to indexes of `earlierLines`. No line has two partners. */
export function pairLines(
  lines: readonly PairableLine[],
  earlierLines: readonly PairableLine[],
  rules: readonly Rule[],
): Map<number, number> {
  const pairs = new Map<number, number>();
  const entries = toEntries(lines);
  const unpairedEntries = new Set(toEntries(earlierLines).reverse());
  for (const { getGroup, accepts = () => true } of rules) {
    // Each group is in reverse order, so that taking its first line is cheap.
    const groups = groupBy(unpairedEntries, getGroup);
    groups.delete(null);
    for (const entry of entries) {
      const group = !pairs.has(entry.index) && groups.get(getGroup(entry));
      if (!group) continue;
      const partner = group
        .slice(-MAX_CANDIDATE_COUNT)
        .reverse()
        .find(candidate => accepts(entry, candidate));
      if (!partner) continue;
      group.splice(group.lastIndexOf(partner), 1);
      unpairedEntries.delete(partner);
      pairs.set(entry.index, partner.index);
    }
  }
  return pairs;
}
