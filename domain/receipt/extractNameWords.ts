import type { ReceiptRow } from './parseReceipt';
import { extractWordsAndInitials } from './tokenizeText';

/** A product code, with the letters that are printed or misread in it. */
const PRODUCT_CODE_PATTERN = /(?<![a-z\d])[a-z]{0,3}\d{5}\S*/g;
/** A tax flag between the name and the price has no vowel: "R", "GMRJ". */
const LAST_CONSONANTS_PATTERN = / ([b-df-hj-np-tv-xz]{1,4}) *$/;
const MIN_FLAG_ROW_COUNT = 2;
/** The first letter of a truncated word, unless it is a common flag. */
const FINAL_INITIAL_PATTERN = /[a-z]{3} ([b-df-hj-np-tv-z])(?<![fhjnrtx])$/;
/** No till truncates a name to fewer characters. */
const MIN_TRUNCATED_LENGTH = 14;

/** Returns the tokens that end the names of several different products on one receipt. */
export function findTaxFlags(rows: readonly ReceiptRow[]): Set<string> {
  const names = new Set(
    rows.filter(row => row.isProduct).map(row => row.description.trim()),
  );
  const rowCounts = new Map<string, number>();
  for (const name of names) {
    const flag = LAST_CONSONANTS_PATTERN.exec(name)?.[1];
    if (flag) rowCounts.set(flag, (rowCounts.get(flag) ?? 0) + 1);
  }
  const isFlag = (token: string) =>
    // A longer token may be an abbreviation ("BRD"), so it needs more rows.
    (rowCounts.get(token) ?? 0) >=
    Math.max(MIN_FLAG_ROW_COUNT, token.length > 2 ? names.size / 4 + 1 : 0);
  return new Set([...rowCounts.keys()].filter(isFlag));
}

/** Returns the words of a product's name, without its code and flag. A truncated name keeps its last letter: "CREAMY PEANUT B". */
export function extractNameWords(
  description: string,
  taxFlags: ReadonlySet<string>,
): string[] {
  const name = description
    .replace(PRODUCT_CODE_PATTERN, ' ')
    .replace(LAST_CONSONANTS_PATTERN, (text, token: string) =>
      taxFlags.has(token) ? '' : text,
    )
    .trim();
  const words = extractWordsAndInitials(name);
  const initial = FINAL_INITIAL_PATTERN.exec(name)?.[1];
  return initial && name.length >= MIN_TRUNCATED_LENGTH
    ? [...words, initial]
    : words;
}
