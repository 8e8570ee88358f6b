import {
  MAX_SPREADSHEET_COLUMN_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
} from '../../limits';
import type { ReadResult, SourceRecord, SourceSheet } from '../types';

/** Returns the number of cells up to the last one that has a value. */
export function countUsedCells({ cells }: SourceRecord): number {
  let cellCount = cells.length;
  while (cells[cellCount - 1] === '') cellCount -= 1;
  return cellCount;
}

/** Returns the most frequent cell count, preferring the larger on a tie, and its frequency. */
export function findModalCellCount(records: readonly SourceRecord[]) {
  const frequencies = new Map<number, number>();
  for (const { cells } of records) {
    frequencies.set(cells.length, (frequencies.get(cells.length) ?? 0) + 1);
  }
  const [cellCount = 0, frequency = 0] =
    [...frequencies].sort(
      (left, right) => right[1] - left[1] || right[0] - left[0],
    )[0] ?? [];
  return { cellCount, frequency };
}

/** Drops the empty sheets, and refuses a file that is empty or past a limit. */
export function createReadResult(allSheets: SourceSheet[]): ReadResult {
  const sheets = allSheets.filter(({ records }) => records.length > 0);
  const records = sheets.flatMap(sheet => sheet.records);
  if (records.length === 0) return { error: 'empty' };
  if (records.length > MAX_SPREADSHEET_ROW_COUNT) {
    return { error: 'too-many-rows' };
  }
  const isTooWide = records.some(
    record => countUsedCells(record) > MAX_SPREADSHEET_COLUMN_COUNT,
  );
  return isTooWide ? { error: 'too-many-columns' } : { sheets };
}
