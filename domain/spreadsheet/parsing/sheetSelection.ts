import {
  findContainedKeyword,
  findLabelKind,
  isGroupLabel,
  isLocationLabel,
  removeOrdinal,
  toKeyword,
} from '../cells/labels';
import { parseLocationCell } from '../cells/textCells';
import { STOCK_FIELDS } from '../columns';
import type { SourceSheet, SpreadsheetColumn } from '../types';
import {
  GENERIC_SHEET_KEYWORDS,
  NON_STOCK_SHEET_KEYWORDS,
} from '../vocabulary';
import { detectLayout } from './layout';
import { splitTables } from './splitTables';

export type SheetChoice = {
  source: SourceSheet;
  isIncluded: boolean;
  usesNameAsLocation: boolean;
};

export function hasNameAndStock(columns: readonly SpreadsheetColumn[]) {
  return (
    columns.some(({ field }) => field === 'name') &&
    STOCK_FIELDS.some(field => columns.some(column => column.field === field))
  );
}

function isStockSheet({ name = '', records }: SourceSheet): boolean {
  if (findContainedKeyword(name, NON_STOCK_SHEET_KEYWORDS)) return false;
  const { headingRecord, columns } = detectLayout(records, {});
  return headingRecord !== undefined && hasNameAndStock(columns);
}

/** Among several sheets, any name that is neither generic nor a group of goods is a location. */
function isLocationName(name: string, isOneOfSeveral: boolean): boolean {
  if (GENERIC_SHEET_KEYWORDS.has(removeOrdinal(toKeyword(name)))) return false;
  if (isLocationLabel(name)) return true;
  const location = parseLocationCell(name);
  if ('error' in location) return false;
  if (location.value.isLongTerm) return true;
  return isOneOfSeveral && !isGroupLabel(name) && !findLabelKind(name);
}

/** Proposes, for each table, whether to import it and whether its sheet's name is its location. */
export function proposeSheetChoices(
  fileSheets: readonly SourceSheet[],
): SheetChoice[] {
  const sheets = fileSheets.flatMap(splitTables);
  const visibleSheets = sheets.filter(sheet => !sheet.isHidden);
  const stockSheets =
    visibleSheets.length > 1 ? visibleSheets.filter(isStockSheet) : [];
  const includedSheets =
    stockSheets.length > 0 ? stockSheets : visibleSheets.slice(0, 1);
  const nameCount = new Set(includedSheets.map(({ name }) => name)).size;
  return sheets.map(sheet => ({
    source: sheet,
    isIncluded: includedSheets.includes(sheet),
    usesNameAsLocation:
      sheet.name !== undefined && isLocationName(sheet.name, nameCount > 1),
  }));
}
