import { parseTypedBarcode } from '../../items/barcode';
import type { Category } from '../../items/categories';
import {
  getVocabulary,
  type Language,
  LANGUAGES,
} from '../../language/vocabulary';
import {
  MAX_BARCODE_LENGTH,
  MAX_CATEGORY_LENGTH,
  MAX_LOCATION_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
} from '../../limits';
import type { StockArea } from '../../stock/batch';
import type { CellResult, OutputCell } from '../types';
import {
  AREA_KEYWORDS,
  BOOLEAN_KEYWORDS,
  BUY_INTERVAL_KEYWORDS,
  KIND_KEYWORDS,
  LONG_TERM_KEYWORDS,
  PANTRY_LOCATION_KEYWORDS,
  ROTATING_KEYWORDS,
} from '../vocabulary';
import { isBlankCell } from './blankCells';
import type { CellFormat } from './detailCells';
import { findBuiltInCategory, toKeyword } from './labels';
import { escapeText, getMarkedText, unescapeText } from './textMarker';
import { getUnitLabel, parseUnitText } from './unitText';

export type LocationCell = {
  /** The user's own name for the location. */
  name?: string;
  area?: StockArea;
  isLongTerm?: boolean;
};

const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;
const REPLACEMENT_CHARACTER = '\uFFFD';
/** Excel saves a long number as `5.01E+12`, and reloads that as `5010000000000`. */
const TRUNCATED_BARCODE_PATTERN = /^\d([.,]\d+)?e\+?\d+$|^\d{1,6}0{7,}$/i;

function parseText(text: string, maxLength: number): CellResult<string> {
  if (text.includes(REPLACEMENT_CHARACTER)) return { error: 'damaged-text' };
  if (FORMULA_ERROR_PATTERN.test(text)) return { error: 'unknown-value' };
  if (text.length > maxLength) return { error: 'too-long' };
  return text === '' ? { error: 'unknown-value' } : { value: text };
}

export function parseNameCell(cell: string): CellResult<string> {
  return parseText(unescapeText(cell).trim(), MAX_NAME_LENGTH);
}

export function parseUnitCell(
  cell: string,
  { unitLanguages }: CellFormat = {},
): CellResult<string> {
  if (cell.length > 2 * MAX_UNIT_LENGTH) return { error: 'too-long' };
  const unit = getMarkedText(cell) ?? parseUnitText(cell, unitLanguages);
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

function createKeywordParser<Value>(keywords: ReadonlyMap<string, Value>) {
  return (cell: string): CellResult<Value> => {
    const value = keywords.get(toKeyword(cell.replace(/[.,]0+$/, '')));
    return value === undefined ? { error: 'unknown-value' } : { value };
  };
}

export const parseKindCell = createKeywordParser(KIND_KEYWORDS);
export const parseBooleanCell = createKeywordParser(BOOLEAN_KEYWORDS);
export const parseBuyIntervalCell = createKeywordParser(BUY_INTERVAL_KEYWORDS);

export function parseLongTermCell(cell: string): CellResult<boolean> {
  const keyword = toKeyword(cell);
  if (LONG_TERM_KEYWORDS.has(keyword)) return { value: true };
  if (ROTATING_KEYWORDS.has(keyword)) return { value: false };
  return parseBooleanCell(cell);
}

export function parseLocationCell(cell: string): CellResult<LocationCell> {
  const markedText = getMarkedText(cell);
  const keyword = markedText === undefined ? toKeyword(cell) : '';
  if (LONG_TERM_KEYWORDS.has(keyword)) {
    return { value: { area: 'reserve', isLongTerm: true } };
  }
  const area = AREA_KEYWORDS.get(keyword);
  if (area) return { value: { area } };

  const name = parseText(markedText?.trim() ?? cell, MAX_LOCATION_NAME_LENGTH);
  if ('error' in name) return name;
  const isInPantry = PANTRY_LOCATION_KEYWORDS.has(keyword);
  return {
    value: { name: name.value, area: isInPantry ? 'pantry' : undefined },
  };
}

/** Writes `label` for `value`, or `value` as exact text when a spreadsheet would evaluate `label` or `parseCell` would not give `value`. */
function formatLabel(
  value: string,
  parseCell: (cell: string) => CellResult<string | undefined>,
  label = value,
): OutputCell {
  const result = parseCell(label);
  const isStable =
    'value' in result &&
    result.value === value &&
    escapeText(label) === label &&
    !isBlankCell(label);
  return isStable ? label : { text: value, isExact: true };
}

/** Marks an own unit as exact text when any language has it as a label, because the importing phone's language is unknown. */
export function formatUnit(unit: string, language: Language): OutputCell {
  return formatLabel(
    unit,
    cell => parseUnitCell(cell, { unitLanguages: LANGUAGES }),
    getUnitLabel(unit, language),
  );
}

export function formatCategory(
  category: string,
  language: Language,
): OutputCell {
  const { categories } = getVocabulary(language);
  const label = Object.hasOwn(categories, category)
    ? categories[category as Category]
    : category;
  return formatLabel(category, parseCategoryCell, label);
}

export function formatLocation(name: string): OutputCell {
  return formatLabel(name, cell => {
    const result = parseLocationCell(cell);
    return 'value' in result ? { value: result.value.name } : result;
  });
}
