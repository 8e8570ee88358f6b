import { zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import writeXlsxFile, {
  type Cell,
} from 'write-excel-file/universal-single-thread';
import { cleanCell } from '../cells/cleanText';
import { isAmount } from '../cells/numberCells';
import type {
  OutputCell,
  ReadResult,
  SourceRecord,
  SourceSheet,
} from '../types';
import {
  type MergedRange,
  readSheetProperties,
  type SheetProperties,
} from './sheetProperties';
import { createReadResult } from './sourceSheets';
import { unpackWorkbook } from './unpackWorkbook';

/** The built-in format that keeps a cell as text when the user edits it. */
const TEXT_FORMAT = '@';
const DATE_FORMAT = 'yyyy-mm-dd';
const NAME_COLUMN_WIDTH = 32;
const MIN_COLUMN_WIDTH = 12;
/** Room for the filter button beside a heading, in characters. */
const HEADING_PADDING = 4;

/** A workbook's dates have no time zone, and both libraries map them to UTC. */
function toCellText(value: unknown): string {
  if (typeof value === 'string') return cleanCell(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#DATE!';
  return typeof value === 'number' || typeof value === 'boolean'
    ? String(value)
    : '';
}

/** Repeats a merged cell in each of its rows. An amount is not repeated, because it would be counted again. */
function fillMergedCells(rows: string[][], ranges: readonly MergedRange[]) {
  for (const { columnIndex, firstRowIndex, lastRowIndex } of ranges) {
    const text = rows[firstRowIndex]?.[columnIndex];
    if (!text || isAmount(text)) continue;
    for (let index = firstRowIndex + 1; index <= lastRowIndex; index += 1) {
      const cells = rows[index];
      if (cells?.[columnIndex] !== '') break;
      cells[columnIndex] = text;
    }
  }
}

function toSourceSheet(
  { sheet, data }: Sheet,
  properties: SheetProperties | undefined,
): SourceSheet {
  const sheetName = cleanCell(sheet);
  const rows = data.map(values => values.map(toCellText));
  const records: SourceRecord[] = [];
  rows.forEach((cells, index) => {
    const text = cells.filter(Boolean).join(', ');
    if (!text) return;
    const numberIndexes: number[] = [];
    data[index]?.forEach((value, columnIndex) => {
      if (typeof value === 'number') numberIndexes.push(columnIndex);
    });
    const lineNumber = index + 1;
    records.push({ sheetName, lineNumber, text, cells, numberIndexes });
  });
  fillMergedCells(rows, properties?.mergedRanges ?? []);
  return { name: sheetName, records, isHidden: properties?.isHidden };
}

/** Reads the values of an .xlsx file. A formula gives the result that was saved with it. */
export async function readWorkbook(bytes: Uint8Array): Promise<ReadResult> {
  try {
    const unpacked = unpackWorkbook(bytes);
    if ('error' in unpacked) return unpacked;
    // Uncompressed, because the reader inflates a part over 512 KB in a `Worker`, which React Native lacks.
    const sheets = await readXlsxFile(zipSync(unpacked.parts, { level: 0 }));
    const properties = readSheetProperties(unpacked.parts);
    return createReadResult(
      sheets.map(sheet => toSourceSheet(sheet, properties.get(sheet.sheet))),
    );
  } catch {
    return { error: 'invalid-workbook' };
  }
}

function toWorkbookCell(cell: OutputCell): Cell {
  if (cell === null || typeof cell === 'number') return cell;
  if (typeof cell === 'string') return { value: cell, format: TEXT_FORMAT };
  return 'date' in cell
    ? { value: new Date(`${cell.date}T00:00:00Z`), format: DATE_FORMAT }
    : { value: cell.text, format: TEXT_FORMAT };
}

/** Writes one sheet, with frozen headings and a filter on each column. */
export async function writeWorkbook(
  sheetName: string,
  headings: readonly string[],
  rows: readonly OutputCell[][],
): Promise<Uint8Array> {
  const data: Cell[][] = [
    headings.map(value => ({ value, fontWeight: 'bold' })),
    ...rows.map(row => row.map(toWorkbookCell)),
  ];
  const columns = headings.map((heading, index) => ({
    width: Math.max(
      index === 0 ? NAME_COLUMN_WIDTH : MIN_COLUMN_WIDTH,
      heading.length + HEADING_PADDING,
    ),
  }));
  // `toBlob` would pass an ArrayBuffer to React Native's Blob, which refuses one.
  const buffer = await writeXlsxFile(data, {
    sheet: sheetName,
    columns,
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: data.length, column: headings.length },
    },
  }).toArrayBuffer();
  return new Uint8Array(buffer);
}
