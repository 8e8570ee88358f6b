import { isBlankCell } from '../cells/blankCells';
import { isGroupLabel, isLocationLabel, toKeyword } from '../cells/labels';
import type { IgnoredLine, SourceRecord } from '../types';
import { TOTAL_KEYWORDS, TOTAL_SUBJECT_KEYWORDS } from '../vocabulary';
import type { Layout } from './layout';
import { type ColumnIndex, getCell } from './rowReader';
import { findSectionHeadings, findSoleValue } from './sectionHeadings';

/** A row that has one of these is an item, even when its name is "Total". */
const ITEM_ONLY_FIELDS = ['kind', 'barcode', 'bestBefore'] as const;

/** Returns the words after `Total` in `Total beans`, or before it in `Beans total`. */
function findTotalSubject(keyword: string) {
  for (const word of TOTAL_KEYWORDS.keys()) {
    if (keyword.startsWith(`${word} `)) {
      return { subject: keyword.slice(word.length + 1), isLeading: true };
    }
    if (keyword.endsWith(` ${word}`)) {
      return { subject: keyword.slice(0, -word.length - 1), isLeading: false };
    }
  }
  return undefined;
}

/** Returns a function that identifies the records that belong to the sheet's structure and are not items. */
export function createRecordClassifier(
  { headingRecord, dataRecords }: Layout,
  columnIndex: ColumnIndex,
) {
  const columnIndexes = [...columnIndex.values()].map(({ index }) => index);
  const sectionHeadings = findSectionHeadings(dataRecords, columnIndex);
  let sheetLabels: { whole: Set<string>; words: Set<string> } | undefined;

  /** Indexes the names and categories that a total may sum, on first use. */
  function getSheetLabels() {
    if (sheetLabels) return sheetLabels;
    const labels = dataRecords
      .flatMap(record => [
        getCell(record, columnIndex, 'name'),
        getCell(record, columnIndex, 'category'),
        getCell(record, columnIndex, 'location'),
      ])
      .map(toKeyword)
      .filter(label => !findTotalSubject(label));
    const words = new Set(labels.flatMap(label => label.split(' ')));
    sheetLabels = { whole: new Set(labels), words };
    return sheetLabels;
  }

  /** True for `Total`, `Grains total` and `Total beans` below beans, but not for `Colgate Total`. */
  function isTotalLabel(label: string): boolean {
    const keyword = toKeyword(label);
    if (TOTAL_KEYWORDS.has(keyword)) return true;
    const match = findTotalSubject(keyword);
    if (!match) return false;
    const { subject, isLeading } = match;
    const { whole, words } = getSheetLabels();
    return (
      TOTAL_SUBJECT_KEYWORDS.has(subject) ||
      isGroupLabel(subject) ||
      whole.has(subject) ||
      (isLeading && words.has(subject))
    );
  }

  function isRepeatedHeading(record: SourceRecord, valueCount: number) {
    return (
      headingRecord !== undefined &&
      valueCount >= Math.min(2, columnIndex.size) &&
      columnIndexes.every(
        index =>
          record.cells[index]?.toLowerCase() ===
          headingRecord.cells[index]?.toLowerCase(),
      )
    );
  }

  function isSection(record: SourceRecord): boolean {
    const label = findSoleValue(record, columnIndex);
    return (
      label !== undefined &&
      columnIndex.size > 1 &&
      (label.endsWith(':') ||
        sectionHeadings.has(record) ||
        isGroupLabel(label) ||
        isLocationLabel(label) ||
        label === getCell(record, columnIndex, 'category') ||
        label === getCell(record, columnIndex, 'location'))
    );
  }

  return (record: SourceRecord): IgnoredLine['code'] | null => {
    const values = record.cells.filter(cell => !isBlankCell(cell));
    const label = values[0];
    if (label === undefined) return 'section';
    if (isRepeatedHeading(record, values.length)) return 'repeated-heading';
    if (getCell(record, columnIndex, 'reference')) return null;

    const name = getCell(record, columnIndex, 'name');
    const isTotal =
      isTotalLabel(name || label) &&
      ITEM_ONLY_FIELDS.every(field =>
        ['', label].includes(getCell(record, columnIndex, field)),
      );
    if (isTotal) return 'total';

    return isSection(record) ? 'section' : null;
  };
}
