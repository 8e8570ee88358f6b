import { parseTypedBarcode } from '../../items/barcode';
import { CATEGORIES, type ItemKind } from '../../items/categories';
import type { ItemInput } from '../../items/item';
import {
  MAX_BARCODE_LENGTH,
  MAX_CATEGORY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
} from '../../limits';
import type { StockLocation } from '../../stock/stock';
import { createKeywordMap, normalizeKeyword } from '../../common/keywords';
import { getMarkedText, unescapeText } from './textMarker';
import type { CellResult } from '../types';
import { toUnitIdentifier } from '../../units/unitNames';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** Excel saves a long number as `5.01E+12`, and reloads that as `5010000000000`. */
const TRUNCATED_BARCODE_PATTERN = /^\d([.,]\d+)?e\+?\d+$|^\d{1,6}0{7,}$/i;

const CATEGORIES_BY_KEYWORD = createKeywordMap<string>([
  ...[...CATEGORIES.food, ...CATEGORIES.supply].map(
    category => [category, category] as const,
  ),
  ['Grains', 'grain'],
  ['Pulses', 'legumes'],
  ['Canned', 'canned goods, canned food, tinned, tinned food, tins, cans'],
  ['Seasoning', 'seasonings'],
  ['Drinks', 'beverages'],
]);

function parseText(text: string, maxLength: number): CellResult<string> {
  if (text.includes(REPLACEMENT_CHARACTER)) return { error: 'not-utf-8' };
  if (text.length > maxLength) return { error: 'too-long' };
  return text === '' ? { error: 'unknown-value' } : { value: text };
}

export function findBuiltInCategory(text: string): string | undefined {
  return CATEGORIES_BY_KEYWORD.get(normalizeKeyword(text));
}

export function parseNameCell(cell: string): CellResult<string> {
  return parseText(unescapeText(cell).trim(), MAX_NAME_LENGTH);
}

export function parseUnitCell(cell: string): CellResult<string> {
  if (cell.length > 2 * MAX_UNIT_LENGTH) return { error: 'too-long' };
  const unit = getMarkedText(cell) ?? toUnitIdentifier(cell);
  return parseText(unit.trim(), MAX_UNIT_LENGTH);
}

export function parseCategoryCell(cell: string): CellResult<string> {
  const category =
    getMarkedText(cell) ??
    findBuiltInCategory(cell) ??
    cell.charAt(0).toUpperCase() + cell.slice(1);
  return parseText(category.trim(), MAX_CATEGORY_LENGTH);
}

/** Restores the leading zeros that a spreadsheet drops from a number. */
function padBarcode(digits: string): string {
  if (digits.length < 7) return digits;
  return digits.padStart(digits.length > 8 ? 12 : 8, '0');
}

export function parseBarcodeCell(cell: string): CellResult<string> {
  const markedText = getMarkedText(cell)?.trim();
  if (markedText !== undefined) {
    // An exported 8-digit code is already canonical, and must not be expanded as UPC-E.
    const barcode = markedText.length > 8 && parseTypedBarcode(markedText);
    return parseText(barcode || markedText, MAX_BARCODE_LENGTH);
  }
  if (TRUNCATED_BARCODE_PATTERN.test(cell)) {
    return { error: 'truncated-barcode' };
  }
  const digits = cell.normalize('NFKC').replace(/^="|"$|[.,]0$|[\s-]/g, '');
  const barcode = parseTypedBarcode(padBarcode(digits));
  return barcode ? { value: barcode } : { error: 'unknown-value' };
}

function createKeywordParser<Value>(entries: [Value, string][]) {
  const values = createKeywordMap(entries);
  return (cell: string): CellResult<Value> => {
    const value = values.get(normalizeKeyword(cell.replace(/[.,]0+$/, '')));
    return value === undefined ? { error: 'unknown-value' } : { value };
  };
}

export const parseKindCell = createKeywordParser<ItemKind>([
  ['food', 'food, foods'],
  ['supply', 'supply, supplies, non-food, nonfood, household'],
]);

export const parseLocationCell = createKeywordParser<StockArea>([
  ['pantry', 'pantry, kitchen, cupboard, fridge, refrigerator, in use'],
  ['reserve', 'reserve, stockpile, storage, food storage, long term'],
  ['reserve', 'long term storage, deep pantry'],
]);

export const parseBooleanCell = createKeywordParser<boolean>([
  [true, 'yes, y, true, 1, x, ✓, ✔'],
  [false, 'no, n, false, 0'],
]);

export const parseBuyIntervalCell = createKeywordParser<ItemInput['buyEvery']>([
  [1, '1, weekly, week, 1 week, every week, once a week'],
  [2, '2, fortnightly, fortnight, biweekly, bi-weekly, 2 weeks'],
  [2, 'every 2 weeks, every two weeks, every other week'],
  [4, '4, monthly, month, 1 month, every month, once a month'],
  [4, '4 weeks, every 4 weeks'],
]);
