import { isBlankCell } from './cells/blankCells';
import { findLabelKind, isGroupLabel, isLocationLabel } from './cells/labels';
import { readCsv } from './files/csv';
import { createRecordClassifier } from './parsing/classifyRecord';
import { detectLayout } from './parsing/layout';
import { parseRow } from './parsing/parseRow';
import { findSoleValue } from './parsing/sectionHeadings';
import { createSectionTracker } from './parsing/sectionTracker';
import { detectFormat } from './parsing/sheetFormat';
import { splitTables } from './parsing/splitTables';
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

export const QUESTION_IDS = [
  ['ambiguous-date', 'dateOrder'],
  ['ambiguous-number', 'decimalSeparator'],
  ['ambiguous-calories', 'calorieBasis'],
  ['ambiguous-weight', 'weightBasis'],
] as const;

const MAX_SECTION_TITLE_WORD_COUNT = 3;

function createEmptyResult(error: FileErrorCode | null): ParsedSpreadsheet {
  return { error, hasHeadingRow: false, columns: [], ...combineSheets([]) };
}

/** True for `Cleaning` and `Chest freezer`, but not for `What we keep in the basement`. */
function isSectionTitle(title: string): boolean {
  return (
    title.split(' ').length <= MAX_SECTION_TITLE_WORD_COUNT &&
    (isGroupLabel(title) || isLocationLabel(title))
  );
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
  const format = detectFormat(layout, options);
  const classifyRecord = createRecordClassifier(layout, format.columnIndex);
  const result: ParsedSpreadsheet = {
    ...createEmptyResult(null),
    hasHeadingRow: layout.headingRecord !== undefined,
    columns: layout.columns,
  };
  const sections = createSectionTracker({
    kind: findLabelKind(name ?? ''),
    location: options.usesNameAsLocation ? name : undefined,
  });

  function ignoreRecord(record: SourceRecord, code: IgnoredLine['code']) {
    const { lineNumber, sheetName, text } = record;
    result.ignoredLines.push({ lineNumber, sheetName, text, code });
    const label =
      code === 'section'
        ? findSoleValue(record, format.columnIndex)
        : record.cells.find(cell => !isBlankCell(cell));
    if (!label) return;
    if (code === 'section' || (code === 'title' && isSectionTitle(label))) {
      sections.addLabel(label);
    }
  }

  function parseRecord(record: SourceRecord) {
    const ignoredCode = classifyRecord(record);
    if (ignoredCode) return ignoreRecord(record, ignoredCode);
    const section = sections.addRow();
    const outcome = parseRow(
      record,
      {
        ...format,
        defaultLocation: section.location,
        sectionLabel: section.label,
        rowAmounts: record.rowAmounts,
      },
      layout.columns.length,
    );
    if ('row' in outcome) {
      outcome.row.sectionKind = section.kind;
      outcome.row.sectionCategory = section.category;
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

/** Reads CSV or TSV text. `columns` describes its first table. */
export function parseSpreadsheet(
  text: string,
  options: SpreadsheetOptions = {},
): ParsedSpreadsheet {
  const result = readCsv(text);
  if ('error' in result) return createEmptyResult(result.error);
  const tables = result.sheets
    .flatMap(splitTables)
    .map(table => parseSheet(table, options));
  return { ...createEmptyResult(null), ...tables[0], ...combineSheets(tables) };
}
