import { isAmount } from '../cells/numberCells';
import { detectFields, matchesMajority } from './columnMapping';
import { countHeadingFields, matchHeading } from './headings';
import { isBlankCell } from '../cells/blankCells';
import { countUsedCells, findModalCellCount } from '../files/sourceSheets';
import type {
  SourceRecord,
  SpreadsheetColumn,
  SpreadsheetOptions,
} from '../types';

export type Layout = {
  titleRecords: SourceRecord[];
  headingRecord: SourceRecord | undefined;
  dataRecords: SourceRecord[];
  columns: SpreadsheetColumn[];
};

const HEADING_SEARCH_COUNT = 30;
const INFERENCE_SAMPLE_COUNT = 50;
const PREVIEW_SAMPLE_COUNT = 3;

/** A year may be a heading, but any other number marks a data row. */
function hasAmount({ cells }: SourceRecord): boolean {
  return cells.some(cell => isAmount(cell) && !/^20\d\d$/.test(cell));
}

/** Returns -1 when the sheet has no heading row. */
export function findHeadingIndex(records: readonly SourceRecord[]): number {
  const candidates = records.slice(0, HEADING_SEARCH_COUNT);
  const widths = candidates.map(({ cells }) => cells.filter(Boolean).length);
  const minimumWidth = Math.min(2, Math.max(...widths));
  const firstIndex = widths.findIndex(width => width >= minimumWidth);

  const scores = candidates.map((record, index) => {
    const hasName = record.cells.some(
      cell => matchHeading(cell)?.field === 'name',
    );
    if (!hasName || hasAmount(record)) return 0;
    const fieldCount = countHeadingFields(record.cells);
    return fieldCount > 1 || index === firstIndex ? fieldCount : 0;
  });
  const bestScore = Math.max(...scores);
  if (bestScore > 0) return scores.indexOf(bestScore);

  // No known name heading: accept a row of text above a column of numbers.
  const [firstRecord, ...nextRecords] = candidates.slice(firstIndex);
  const isUnknownHeading =
    firstRecord !== undefined &&
    firstRecord.cells.every(cell => !isAmount(cell)) &&
    firstRecord.cells.some(
      (cell, index) =>
        !isBlankCell(cell) &&
        matchesMajority(getColumnValues(nextRecords, index), isAmount),
    );
  return isUnknownHeading ? firstIndex : -1;
}

export function getColumnValues(
  records: readonly SourceRecord[],
  columnIndex: number,
) {
  const values: string[] = [];
  for (const { cells } of records) {
    const cell = cells[columnIndex] ?? '';
    if (!isBlankCell(cell)) values.push(cell);
    if (values.length === INFERENCE_SAMPLE_COUNT) break;
  }
  return values;
}

/** Without headings, a title is a leading single value with no delimiter or with an empty line after it. */
function countTitleRecords(
  records: readonly SourceRecord[],
  cellCount: number,
) {
  if (cellCount === 1) return 0;
  return records.findIndex(({ cells, lineNumber }, index) => {
    const nextLineNumber = records[index + 1]?.lineNumber ?? 0;
    const isSeparated = cells.length === 1 || nextLineNumber > lineNumber + 1;
    return !isSeparated || cells.filter(Boolean).length > 1;
  });
}

/** Finds the heading row and assigns a field to each column. */
export function detectLayout(
  records: readonly SourceRecord[],
  { hasHeadingRow, columnFields }: SpreadsheetOptions,
): Layout {
  const headingIndex =
    hasHeadingRow === false
      ? -1
      : Math.max(findHeadingIndex(records), hasHeadingRow ? 0 : -1);
  const headingRecord = records[headingIndex];
  const headings = headingRecord?.cells ?? [];
  const cellCount = headings.length || findModalCellCount(records).cellCount;
  const tableIndex = headingRecord
    ? headingIndex
    : countTitleRecords(records, cellCount);
  const dataRecords = records.slice(tableIndex + (headingRecord ? 1 : 0));
  const usedCellCount = records.reduce(
    (maximum, record) => Math.max(maximum, countUsedCells(record)),
    0,
  );
  const columnValues = Array.from(
    { length: Math.min(cellCount, usedCellCount) },
    (_, index) => getColumnValues(dataRecords, index),
  );
  const fields =
    columnFields ??
    detectFields(headings, columnValues).map(
      (field, index) => headingRecord?.generatedFields?.[index] ?? field,
    );
  return {
    titleRecords: records.slice(0, tableIndex),
    headingRecord,
    dataRecords,
    columns: columnValues.map((values, index) => {
      const field = fields[index] ?? null;
      return {
        heading: headings[index] || null,
        generatedField: headingRecord?.generatedFields?.[index],
        samples: values.slice(0, PREVIEW_SAMPLE_COUNT),
        field: fields.indexOf(field) === index ? field : null,
      };
    }),
  };
}
