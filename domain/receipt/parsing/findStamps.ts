import { MAX_ROW_LENGTH } from './parseRow';

const DATE_PATTERN =
  /(?<![\d.,])(?:\d{1,4}([/.-])\d{1,2}\1\d{2,4}|\d{1,2} \p{L}{3,9} 20\d\d|\p{L}{3,9} \d{1,2}, 20\d\d)(?![\d.,]\d)/u;
const TIME_PATTERN = /(?<![\d:])\d{1,2}:\d\d/;
const MAX_STAMP_COUNT = 5;

/** Returns each printed date without separators, then a space and the time on its row, if any. */
export function findStamps(lines: readonly string[]): string[] {
  const stamps = new Set<string>();
  for (const line of lines) {
    const text = line.slice(0, MAX_ROW_LENGTH).toLowerCase();
    const date = DATE_PATTERN.exec(text)?.[0].replace(/[/., -]/g, '');
    const time = TIME_PATTERN.exec(text)?.[0].replace(':', '');
    if (date) stamps.add(time ? `${date} ${time}` : date);
  }
  return [...stamps].slice(0, MAX_STAMP_COUNT);
}
