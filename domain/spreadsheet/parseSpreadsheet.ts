import { classifyRecord } from './parsing/classifyRecord';
import { detectDateOrder } from './cells/dateCells';
import { findFileError } from './fileErrors';
import type { SpreadsheetField } from './parsing/headings';
import { countUsedCells, detectLayout, type Layout } from './parsing/layout';
import { detectDecimalSeparator } from './cells/numberCells';
import { parseRow } from './parsing/parseRow';
import { readRecords, type CsvRecord } from './files/csv';
import { getCell, indexColumns, type SheetFormat } from './parsing/rowReader';
import type {
  FileErrorCode,
  IgnoredLine,
  ParsedSpreadsheet,
  SpreadsheetOptions,
  SpreadsheetQuestion,
  UnreadableRow,
} from './types';

const MAX_COLUMN_COUNT = 256;
const DATE_FIELDS = ['bestBefore', 'storedOn'] as const;
const NUMBER_FIELDS = [
  'quantity',
  'pantryQty',
  'reserveQty',
  'packSize',
  'packPrice',
  'weeklyUse',
  'shelfLifeMonths',
] as const;
const QUESTION_IDS = [
  ['ambiguous-date', 'dateOrder'],
  ['ambiguous-number', 'decimalSeparator'],
] as const;

function createEmptyResult(error: FileErrorCode | null): ParsedSpreadsheet {
  return {
    error,
    hasHeadingRow: false,
    columns: [],
    rows: [],
    unreadableRows: [],
    ignoredLines: [],
    notes: [],
    questions: [],
  };
}

function detectFormat(
  { columns, dataRecords }: Layout,
  options: SpreadsheetOptions,
): SheetFormat {
  const columnIndex = indexColumns(columns);

  /** Returns undefined when no cell settles the convention, or when cells disagree. */
  function detectConvention<Convention>(
    fields: readonly SpreadsheetField[],
    detectInCell: (cell: string) => Convention | undefined,
  ) {
    const cells = new Set(
      fields
        .filter(field => columnIndex.has(field))
        .flatMap(field =>
          dataRecords.map(record => getCell(record, columnIndex, field)),
        ),
    );
    const conventions = new Set([...cells].map(detectInCell));
    conventions.delete(undefined);
    return conventions.size === 1 ? [...conventions][0] : undefined;
  }

  return {
    columnIndex,
    dateOrder:
      options.dateOrder ?? detectConvention(DATE_FIELDS, detectDateOrder),
    decimalSeparator:
      options.decimalSeparator ??
      detectConvention(NUMBER_FIELDS, detectDecimalSeparator),
  };
}

function findStructureError(
  record: CsvRecord,
  columnCount: number,
): UnreadableRow | null {
  const { lineNumber, text, cells, hasQuoteError } = record;
  const source = { lineNumber, text, field: null };
  if (hasQuoteError) return { ...source, code: 'unclosed-quote', value: text };
  const value = cells.slice(columnCount).find(Boolean);
  return value ? { ...source, code: 'extra-cells', value } : null;
}

function findQuestions({
  unreadableRows,
  notes,
}: ParsedSpreadsheet): SpreadsheetQuestion[] {
  const issues = [...unreadableRows, ...notes];
  return QUESTION_IDS.flatMap(([code, id]) => {
    const issue = issues.find(candidate => candidate.code === code);
    return issue
      ? { id, lineNumber: issue.lineNumber, value: issue.value }
      : [];
  });
}

/**
 * Reads CSV or TSV text. Every non-empty record other than the heading row is
 * in exactly one of `rows`, `unreadableRows` and `ignoredLines`.
 */
export function parseSpreadsheet(
  text: string,
  options: SpreadsheetOptions = {},
): ParsedSpreadsheet {
  const fileError = findFileError(text);
  if (fileError) return createEmptyResult(fileError);
  const records = readRecords(text);
  if (records.length === 0) return createEmptyResult('empty');
  if (records.some(record => countUsedCells(record) > MAX_COLUMN_COUNT)) {
    return createEmptyResult('too-many-columns');
  }

  const layout = detectLayout(records, options);
  const format = detectFormat(layout, options);
  const result: ParsedSpreadsheet = {
    ...createEmptyResult(null),
    hasHeadingRow: layout.headingRecord !== undefined,
    columns: layout.columns,
  };
  const ignoreRecord = (record: CsvRecord, code: IgnoredLine['code']) =>
    result.ignoredLines.push({
      lineNumber: record.lineNumber,
      text: record.text,
      code,
    });

  for (const record of layout.titleRecords) ignoreRecord(record, 'title');
  for (const record of layout.dataRecords) {
    const ignoredCode = classifyRecord(record, layout, format.columnIndex);
    if (ignoredCode) {
      ignoreRecord(record, ignoredCode);
      continue;
    }
    const outcome =
      findStructureError(record, layout.columns.length) ??
      parseRow(record, format);
    if ('row' in outcome) {
      result.rows.push(outcome.row);
      result.notes.push(...outcome.notes);
    } else {
      result.unreadableRows.push(outcome);
    }
  }
  return { ...result, questions: findQuestions(result) };
}
