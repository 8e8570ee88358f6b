import { findLabelKind } from './cells/labels';
import { readCsv } from './files/csv';
import { createRecordClassifier } from './parsing/classifyRecord';
import { detectLayout } from './parsing/layout';
import { parseRow } from './parsing/parseRow';
import { detectFormat } from './parsing/sheetFormat';
import type {
  FileErrorCode,
  IgnoredLine,
  ParsedRows,
  ParsedSpreadsheet,
  SourceRecord,
  SourceSheet,
  SpreadsheetOptions,
  SpreadsheetQuestion,
} from './types';

const QUESTION_IDS = [
  ['ambiguous-date', 'dateOrder'],
  ['ambiguous-number', 'decimalSeparator'],
  ['ambiguous-calories', 'calorieBasis'],
] as const;

function createEmptyResult(error: FileErrorCode | null): ParsedSpreadsheet {
  return { error, hasHeadingRow: false, columns: [], ...combineSheets([]) };
}

function findQuestions({
  unreadableRows,
  notes,
}: Omit<ParsedRows, 'questions'>): SpreadsheetQuestion[] {
  const issues = [...unreadableRows, ...notes];
  return QUESTION_IDS.flatMap(([code, id]) => {
    const issue = issues.find(candidate => candidate.code === code);
    if (!issue) return [];
    const { lineNumber, sheetName, value } = issue;
    return { id, lineNumber, sheetName, value };
  });
}

/** Joins the rows of several sheets, asking each question once. */
export function combineSheets(sheets: readonly ParsedRows[]): ParsedRows {
  const combined = {
    rows: sheets.flatMap(sheet => sheet.rows),
    unreadableRows: sheets.flatMap(sheet => sheet.unreadableRows),
    ignoredLines: sheets.flatMap(sheet => sheet.ignoredLines),
    notes: sheets.flatMap(sheet => sheet.notes),
  };
  return { ...combined, questions: findQuestions(combined) };
}

/**
 * Returns a parser that takes the sheet's `dataRecords` in order, in as many
 * calls as the caller needs to keep the screen responsive.
 */
export function createSheetParser(
  { name, records }: SourceSheet,
  options: SpreadsheetOptions,
) {
  const layout = detectLayout(records, options);
  const format = {
    ...detectFormat(layout, options),
    defaultLocation: options.usesNameAsLocation ? name : undefined,
  };
  const classifyRecord = createRecordClassifier(layout, format.columnIndex);
  const result: ParsedSpreadsheet = {
    ...createEmptyResult(null),
    hasHeadingRow: layout.headingRecord !== undefined,
    columns: layout.columns,
  };
  const sheetKind = findLabelKind(name ?? '');
  let sectionKind = sheetKind;

  function ignoreRecord(record: SourceRecord, code: IgnoredLine['code']) {
    const { lineNumber, sheetName, text } = record;
    result.ignoredLines.push({ lineNumber, sheetName, text, code });
    if (code === 'section') {
      sectionKind =
        findLabelKind(record.cells.find(Boolean) ?? '') ?? sheetKind;
    }
  }

  function parseRecord(record: SourceRecord) {
    const ignoredCode = classifyRecord(record);
    if (ignoredCode) return ignoreRecord(record, ignoredCode);
    const outcome = parseRow(record, format, layout.columns.length);
    if ('row' in outcome) {
      outcome.row.sectionKind = sectionKind;
      result.rows.push(outcome.row);
      result.notes.push(...outcome.notes);
    } else {
      result.unreadableRows.push(outcome);
    }
  }

  for (const record of layout.titleRecords) ignoreRecord(record, 'title');
  return {
    dataRecords: layout.dataRecords,
    parseRecord,
    getResult: () => ({ ...result, questions: findQuestions(result) }),
  };
}

/** Every record other than the heading row ends in exactly one of `rows`, `unreadableRows` and `ignoredLines`. */
export function parseSheet(
  sheet: SourceSheet,
  options: SpreadsheetOptions = {},
): ParsedSpreadsheet {
  const parser = createSheetParser(sheet, options);
  parser.dataRecords.forEach(parser.parseRecord);
  return parser.getResult();
}

/** Reads CSV or TSV text. */
export function parseSpreadsheet(
  text: string,
  options: SpreadsheetOptions = {},
): ParsedSpreadsheet {
  const result = readCsv(text);
  if ('error' in result) return createEmptyResult(result.error);
  const [sheet = { records: [] }] = result.sheets;
  return parseSheet(sheet, options);
}
