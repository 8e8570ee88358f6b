import {
  findContainedKeyword,
  findLabelKind,
  isGroupLabel,
  isLocationLabel,
  removeOrdinal,
  toKeyword,
} from '../cells/labels';
import { parseLocationCell } from '../cells/textCells';
import type { SpreadsheetField } from '../columns';
import type { SourceSheet, SpreadsheetColumn } from '../types';
import {
  GENERIC_SHEET_KEYWORDS,
  NON_STOCK_SHEET_KEYWORDS,
} from '../vocabulary';
import { detectLayout } from './layout';

export type SheetChoice = {
  source: SourceSheet;
  isIncluded: boolean;
  usesNameAsLocation: boolean;
};

const STOCK_FIELDS: readonly (SpreadsheetField | null)[] = [
  'quantity',
  'pantryQty',
  'reserveQty',
];

export function hasNameAndStock(columns: readonly SpreadsheetColumn[]) {
  return (
    columns.some(({ field }) => field === 'name') &&
    columns.some(({ field }) => STOCK_FIELDS.includes(field))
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

/** Proposes, for each sheet, whether to import it and whether its name is its location. */
export function proposeSheetChoices(
  sheets: readonly SourceSheet[],
): SheetChoice[] {
  const stockSheets = sheets.length > 1 ? sheets.filter(isStockSheet) : [];
  const includedSheets =
    stockSheets.length > 0 ? stockSheets : sheets.slice(0, 1);
  return sheets.map(sheet => ({
    source: sheet,
    isIncluded: includedSheets.includes(sheet),
    usesNameAsLocation:
      sheet.name !== undefined &&
      isLocationName(sheet.name, includedSheets.length > 1),
  }));
}
