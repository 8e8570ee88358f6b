import Papa from 'papaparse';
import { exportSpreadsheet } from '../domain/spreadsheet/exportSpreadsheet';
import { readSpreadsheetFile } from '../domain/spreadsheet/files/readSpreadsheetFile';
import {
  combineSheets,
  parseSheet,
  parseSpreadsheet,
} from '../domain/spreadsheet/parseSpreadsheet';
import { proposeSheetChoices } from '../domain/spreadsheet/parsing/sheetSelection';
import { reviewImport } from '../domain/spreadsheet/planning/reviewImport';
import { TODAY } from './factories';

/** Reviews CSV text against `items`, with the review screen's default settings. */
export function reviewCsv(text, items = [], settings = {}) {
  return reviewImport(parseSpreadsheet(text), items, {
    destination: 'reserve',
    today: TODAY,
    ...settings,
  });
}

/** Parses the sheets of a workbook that the review screen would start with. */
export async function parseWorkbook(bytes) {
  const { sheets } = await readSpreadsheetFile('items.xlsx', bytes);
  return combineSheets(
    proposeSheetChoices(sheets)
      .filter(({ isIncluded }) => isIncluded)
      .map(({ source, usesNameAsLocation }) =>
        parseSheet(source, { usesNameAsLocation }),
      ),
  );
}

export function reviewForSession(
  { records, store },
  parsedRows,
  settings = {},
) {
  return reviewImport(parsedRows, records.items, {
    destination: 'reserve',
    today: store.getState().today,
    locations: records.household.locations,
    ...settings,
  });
}

/** Imports CSV text into the session, and returns its review. */
export async function importCsv(session, text, settings = {}) {
  const review = reviewForSession(session, parseSpreadsheet(text), settings);
  expect(await session.actions.importSpreadsheet(review)).toBe(true);
  return review;
}

/** Returns the session's export as objects by heading, for a test to edit. */
export function exportRows({ records }) {
  const { text } = exportSpreadsheet(
    records.items,
    '.',
    records.household.locations,
  );
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

export function importRows(session, rows) {
  return importCsv(session, Papa.unparse(rows));
}
