import { parseDateCell } from './dateCells';
import {
  countHeadingFields,
  matchHeading,
  type HeadingMatch,
  type SpreadsheetField,
} from './headings';
import { isBlankCell } from './keywords';
import { parseAmountCell, parsePriceCell } from './numberCells';
import { findModalCellCount, type CsvRecord } from './records';
import {
  parseBarcodeCell,
  parseKindCell,
  parseLocationCell,
} from './textCells';
import type { SpreadsheetColumn, SpreadsheetOptions } from './types';
import { findKnownUnit } from './unitNames';

export type Layout = {
  titleRecords: CsvRecord[];
  headingRecord: CsvRecord | undefined;
  dataRecords: CsvRecord[];
  columns: SpreadsheetColumn[];
};

type Fields = (SpreadsheetField | null)[];
type CellPredicate = (cell: string) => boolean;

const HEADING_SEARCH_COUNT = 30;
const INFERENCE_SAMPLE_COUNT = 50;
const PREVIEW_SAMPLE_COUNT = 3;

const isAmount: CellPredicate = cell => 'value' in parseAmountCell(cell, '.');
const isKind: CellPredicate = cell => 'value' in parseKindCell(cell);
const isText: CellPredicate = cell => /\p{L}/u.test(cell) && !isAmount(cell);
const isDate: CellPredicate = cell =>
  !isAmount(cell) && 'value' in parseDateCell(cell, 'day-first');
const isPrice: CellPredicate = cell =>
  /\p{Sc}/u.test(cell) && 'value' in parsePriceCell(cell, '.');

/** From the most distinctive kind of value to the least. */
const VALUE_PREDICATES: readonly [SpreadsheetField, CellPredicate][] = [
  ['barcode', cell => 'value' in parseBarcodeCell(cell)],
  ['bestBefore', isDate],
  ['packPrice', isPrice],
  ['unit', cell => findKnownUnit(cell) !== undefined],
  ['location', cell => 'value' in parseLocationCell(cell)],
  ['name', isText],
  ['quantity', isAmount],
];

function matchesMajority(cells: readonly string[], predicate: CellPredicate) {
  return cells.filter(predicate).length * 2 > cells.length;
}

function hasOnlyText({ cells }: CsvRecord): boolean {
  return cells.filter(Boolean).every(isText);
}

/** Returns -1 when the sheet has no heading row. */
function findHeadingIndex(records: readonly CsvRecord[]): number {
  const candidates = records.slice(0, HEADING_SEARCH_COUNT);
  const widths = candidates.map(({ cells }) => cells.filter(Boolean).length);
  const minimumWidth = Math.min(2, Math.max(...widths));
  const firstIndex = widths.findIndex(width => width >= minimumWidth);

  const scores = candidates.map((record, index) => {
    const fieldCount = countHeadingFields(record.cells);
    if (hasOnlyText(record)) {
      return fieldCount > 1 || index === firstIndex ? fieldCount : 0;
    }
    // `Stock,2,cans` is a data row, although two of its cells are also headings.
    const hasName = record.cells.some(
      cell => matchHeading(cell)?.field === 'name',
    );
    return hasName && fieldCount > 1 ? fieldCount : 0;
  });
  const bestScore = Math.max(...scores);
  if (bestScore > 0) return scores.indexOf(bestScore);

  // Headings in another language: a row of text above a column of numbers.
  const [firstRecord, ...nextRecords] = candidates.slice(firstIndex);
  const isUnknownHeading =
    firstRecord !== undefined &&
    hasOnlyText(firstRecord) &&
    firstRecord.cells.some(
      (cell, index) =>
        cell !== '' &&
        matchesMajority(getColumnValues(nextRecords, index), isAmount),
    );
  return isUnknownHeading ? firstIndex : -1;
}

function getColumnValues(records: readonly CsvRecord[], columnIndex: number) {
  const values: string[] = [];
  for (const { cells } of records) {
    const cell = cells[columnIndex] ?? '';
    if (!isBlankCell(cell)) values.push(cell);
    if (values.length === INFERENCE_SAMPLE_COUNT) break;
  }
  return values;
}

/** Resolves the headings that mean different things in different sheets. */
function refineMatch(match: HeadingMatch, values: string[]): HeadingMatch {
  const { field } = match;
  if ((field === 'kind' || field === 'category') && values.length > 0) {
    if (field === 'kind' && !values.some(isKind)) {
      return { ...match, field: 'category' };
    }
    if (values.every(cell => /^(food|suppl(y|ies)|non.?food)$/i.test(cell))) {
      return { field: 'kind', rank: Number.MAX_SAFE_INTEGER };
    }
  }
  if (
    field === 'reserveQty' &&
    matchesMajority(values, cell => /^(y|yes|n|no|true|false|x)$/i.test(cell))
  ) {
    return { ...match, field: 'keepsReserve' };
  }
  if (field === 'unit' && matchesMajority(values, isAmount)) {
    return { field: 'quantity', rank: Number.MAX_SAFE_INTEGER };
  }
  return match;
}

function mapHeadings(headings: readonly string[], columnValues: string[][]) {
  const fields: Fields = columnValues.map(() => null);
  const matches = columnValues.flatMap((values, index) => {
    const match = matchHeading(headings[index] ?? '');
    return match ? { ...refineMatch(match, values), index } : [];
  });
  matches.sort((left, right) => left.rank - right.rank);
  for (const { field, index } of matches) {
    if (!fields.includes(field)) fields[index] = field;
  }

  const quantityIndex = fields.indexOf('quantity');
  const sizeIndex = fields.indexOf('packSize');
  const hasPantry = fields.includes('pantryQty');
  const hasReserve = fields.includes('reserveQty');
  if (quantityIndex >= 0 && hasPantry && hasReserve) {
    // Beside both of its parts, the quantity column is their total.
    fields[quantityIndex] = null;
  } else if (sizeIndex >= 0 && !hasPantry && !hasReserve) {
    if (quantityIndex < 0 && /weight/i.test(headings[sizeIndex] ?? '')) {
      fields[sizeIndex] = 'quantity';
    } else if (
      fields[sizeIndex + 1] === 'unit' &&
      !fields.includes('packUnit')
    ) {
      // In `Qty, Size, Unit`, the unit belongs to the size.
      fields[sizeIndex + 1] = 'packUnit';
    }
  }
  return fields;
}

/** Returns true for 1, 2, 3 and so on. */
function isRowNumberColumn(values: readonly string[]): boolean {
  return values.every((value, index) => Number(value) === index + 1);
}

function inferFields(columnValues: string[][]): Fields {
  const fields: Fields = columnValues.map(() => null);
  for (const [field, predicate] of VALUE_PREDICATES) {
    const index = columnValues.findIndex(
      (values, columnIndex) =>
        fields[columnIndex] === null &&
        matchesMajority(values, predicate) &&
        !(columnIndex === 0 && columnValues[2] && isRowNumberColumn(values)),
    );
    if (index >= 0) fields[index] = field;
  }
  return fields;
}

function detectFields(headings: readonly string[], columnValues: string[][]) {
  const fields = mapHeadings(headings, columnValues);
  if (fields.includes('name')) return fields;
  const inferredFields = inferFields(columnValues);
  if (fields.every(field => field === null)) return inferredFields;
  const nameIndex = inferredFields.indexOf('name');
  if (fields[nameIndex] === null) fields[nameIndex] = 'name';
  return fields;
}

/** Returns the number of cells up to the last one that has a value. */
export function countUsedCells({ cells }: CsvRecord): number {
  let cellCount = cells.length;
  while (cells[cellCount - 1] === '') cellCount -= 1;
  return cellCount;
}

/** Finds the heading row and assigns a field to each column. */
export function detectLayout(
  records: readonly CsvRecord[],
  { hasHeadingRow, columnFields }: SpreadsheetOptions,
): Layout {
  const headingIndex =
    hasHeadingRow === false
      ? -1
      : Math.max(findHeadingIndex(records), hasHeadingRow ? 0 : -1);
  const headingRecord = records[headingIndex];
  const headings = headingRecord?.cells ?? [];
  const cellCount = headings.length || findModalCellCount(records).cellCount;
  // Without headings, the table starts at the first record that has a delimiter.
  const tableIndex = headingRecord
    ? headingIndex
    : records.findIndex(({ cells }) => cells.length >= Math.min(2, cellCount));
  const dataRecords = records.slice(tableIndex + (headingRecord ? 1 : 0));
  const usedCellCount = records.reduce(
    (maximum, record) => Math.max(maximum, countUsedCells(record)),
    0,
  );
  const columnValues = Array.from(
    { length: Math.min(cellCount, usedCellCount) },
    (_, index) => getColumnValues(dataRecords, index),
  );
  const fields = columnFields ?? detectFields(headings, columnValues);
  return {
    titleRecords: records.slice(0, tableIndex),
    headingRecord,
    dataRecords,
    columns: columnValues.map((values, index) => {
      const field = fields[index] ?? null;
      return {
        heading: headings[index] || null,
        samples: values.slice(0, PREVIEW_SAMPLE_COUNT),
        field: fields.indexOf(field) === index ? field : null,
      };
    }),
  };
}
