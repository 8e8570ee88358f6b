/** Splits a sheet that holds several tables, side by side or one below the other, so that each has its own columns. */

import type { SourceRecord, SourceSheet } from '../types';
import { STOCK_FIELDS } from '../columns';
import { fillBlankCells } from './fillBlankCells';
import { matchHeading } from './headings';
import { findHeadingIndex } from './layout';
import { unpivotStock } from './unpivotStock';

function isNameHeading(cell: string): boolean {
  return matchHeading(cell)?.field === 'name';
}

function hasTableHeadings(cells: readonly string[]): boolean {
  const fields = cells.map(cell => matchHeading(cell)?.field);
  return (
    fields.includes('name') &&
    STOCK_FIELDS.some(field => fields.includes(field))
  );
}

/** Returns the index at which each table starts. A further table repeats the name heading, or follows an empty column. */
function findStartColumnIndexes(headings: readonly string[]): number[] {
  const nameIndex = headings.findIndex(isNameHeading);
  const leadingCount = nameIndex - headings.findIndex(Boolean);
  const startIndexes = [0];
  let priorIndex = nameIndex;
  headings.forEach((heading, index) => {
    if (index <= nameIndex || !isNameHeading(heading)) return;
    const gapIndex = headings.lastIndexOf('', index);
    const hasGap = gapIndex > priorIndex;
    if (!hasGap && heading !== headings[nameIndex]) return;
    const startIndex = hasGap
      ? gapIndex + 1
      : Math.max(priorIndex + 1, index - leadingCount);
    if (
      hasTableHeadings(headings.slice(startIndexes.at(-1), startIndex)) &&
      hasTableHeadings(headings.slice(startIndex))
    ) {
      startIndexes.push(startIndex);
      priorIndex = index;
    }
  });
  return startIndexes;
}

function sliceColumns(
  record: SourceRecord,
  startIndex: number,
  endIndex?: number,
): SourceRecord[] {
  const cells = record.cells.slice(startIndex, endIndex);
  const text = cells.filter(Boolean).join(', ');
  const numberIndexes = record.numberIndexes?.map(index => index - startIndex);
  return text ? [{ ...record, cells, text, numberIndexes }] : [];
}

function splitAdjacentTables(records: SourceRecord[]): SourceRecord[][] {
  const headings = records[findHeadingIndex(records)]?.cells ?? [];
  const startIndexes = findStartColumnIndexes(headings);
  if (startIndexes.length === 1) return [records];
  return startIndexes.map((startIndex, index) =>
    records.flatMap(record =>
      sliceColumns(record, startIndex, startIndexes[index + 1]),
    ),
  );
}

function listValues(record: SourceRecord | undefined): string[] {
  return record?.cells.filter(Boolean) ?? [];
}

/** A heading row with other columns than `headingRecord` starts a table. It shares a heading with it, and has no number. */
function startsTable(record: SourceRecord, headingRecord: SourceRecord) {
  if (record.cells.some(cell => /^\d/.test(cell))) return false;
  const toText = ({ cells }: SourceRecord) =>
    cells.join('\n').trimEnd().toLowerCase();
  return (
    listValues(record).some(cell => headingRecord.cells.includes(cell)) &&
    toText(record) !== toText(headingRecord) &&
    matchHeading(listValues(record)[0] ?? '') !== null &&
    hasTableHeadings(record.cells)
  );
}

function splitStackedTables(records: SourceRecord[]): SourceRecord[][] {
  const startIndexes = [0];
  let headingRecord: SourceRecord | undefined;
  let headingIndex = 0;
  const lastSearchIndex = findHeadingIndex(records);
  records.forEach((record, index) => {
    const isHeading = headingRecord
      ? startsTable(record, headingRecord)
      : index <= lastSearchIndex && hasTableHeadings(record.cells);
    if (!isHeading) return;
    // Two heading rows in succession belong to one table.
    if (headingRecord && index > headingIndex + 1) {
      const hasTitle = listValues(records[index - 1]).length === 1;
      startIndexes.push(hasTitle ? index - 1 : index);
    }
    headingRecord = record;
    headingIndex = index;
  });
  return startIndexes.map((startIndex, index) =>
    records.slice(startIndex, startIndexes[index + 1]),
  );
}

export function splitTables(sheet: SourceSheet): SourceSheet[] {
  const tables = splitAdjacentTables(sheet.records).flatMap(splitStackedTables);
  return tables.map((records, index) => ({
    ...sheet,
    records: fillBlankCells(unpivotStock(records)),
    tableNumber: tables.length > 1 ? index + 1 : undefined,
  }));
}
