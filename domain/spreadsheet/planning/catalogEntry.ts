/** What the catalogue and the sheet's labels say about a new item. */

import { findSuggestion, type Suggestion } from '../../catalog/suggestions';
import { addCalendarMonths, type CalendarDate } from '../../common/dates';
import { normalizeText } from '../../common/text';
import type { ItemKind } from '../../items/categories';
import { parsePackaging } from '../../nutrition/parsePackaging';
import { isBuiltInCategoryOf, isFreezer } from '../cells/labels';
import type { SpreadsheetRow } from '../types';
import {
  KEEPING_UNITS,
  PRESERVED_CATEGORIES,
  PRESERVED_PREFIXES,
  PRESERVING_UNITS,
} from '../vocabulary';

const BULK_UNITS = ['kg', 'lb', 'bag', ...KEEPING_UNITS];
/** A best-before date this far ahead shows that a food is not fresh. */
const MIN_PRESERVED_MONTH_COUNT = 6;

export function isDatedAhead(
  { bestBefore }: SpreadsheetRow,
  today: CalendarDate,
  monthCount: number,
): boolean {
  return !!bestBefore && bestBefore >= addCalendarMonths(today, monthCount);
}

/** Returns the category that a freezer or else the row's section implies. */
function findImpliedCategory(row: SpreadsheetRow): string | undefined {
  return isFreezer(row.location ?? '') ? 'Frozen' : row.sectionCategory;
}

/** Returns how the sheet says that the stock is preserved, if it does. */
function findPreservation(
  rows: readonly SpreadsheetRow[],
  today: CalendarDate,
) {
  const getCategory = (row: SpreadsheetRow) =>
    row.details.category ?? findImpliedCategory(row);
  const isCanned = (row: SpreadsheetRow) =>
    PRESERVING_UNITS.includes(row.unit ?? '') || getCategory(row) === 'Canned';
  const isFrozen = (row: SpreadsheetRow) =>
    isFreezer(row.location ?? '') || getCategory(row) === 'Frozen';
  const isKeeping = (row: SpreadsheetRow) =>
    row.isStoredLongTerm ||
    !!row.details.isLongTerm ||
    !!row.stock.reserve ||
    KEEPING_UNITS.includes(row.unit ?? '') ||
    isDatedAhead(row, today, MIN_PRESERVED_MONTH_COUNT);
  if (rows.some(isCanned)) return 'canned';
  if (rows.some(isFrozen)) return 'frozen';
  return rows.some(isKeeping) ? 'other' : undefined;
}

function isBulkUnit(unit = ''): boolean {
  const { container } = parsePackaging(normalizeText(unit));
  return BULK_UNITS.includes(container ?? unit);
}

/** For a fresh entry such as Tomatoes, or cans of a frozen one, preserved stock takes the canned or frozen entry, or none of its shelf life. */
export function findCatalogEntry(
  firstRow: SpreadsheetRow,
  rows: readonly SpreadsheetRow[],
  today: CalendarDate,
): Suggestion | undefined {
  const { name, variety } = firstRow;
  const entry =
    (variety ? findSuggestion(`${variety} ${name}`) : undefined) ??
    findSuggestion(name);
  // 25 lb of pinto beans are dry, not the catalogue's cans.
  if (entry?.unit === 'can' && rows.some(row => isBulkUnit(row.unit))) {
    return undefined;
  }
  if (!entry || (entry.keepsReserve && entry.category !== 'Frozen'))
    return entry;
  const preservation = findPreservation(rows, today);
  if (entry.keepsReserve && preservation !== 'canned') return entry;
  const isUsualContainer =
    preservation === 'canned' && firstRow.unit === entry.unit;
  if (!preservation || isUsualContainer) return entry;
  if (preservation === 'other') return undefined;
  return (
    findSuggestion(`${PRESERVED_PREFIXES[preservation]} ${name}`) ??
    findSuggestion(`${PRESERVED_PREFIXES[preservation]} ${entry.name}`) ??
    (preservation === 'frozen'
      ? { ...entry, keepsReserve: true, shelfLifeMonths: null }
      : undefined)
  );
}

/** A section of canned or frozen food takes precedence over the catalogue, because it tells cooked beans from dry. */
export function selectCategory(
  row: SpreadsheetRow,
  kind: ItemKind,
  entry?: Suggestion,
): string | undefined {
  const category = findImpliedCategory(row);
  if (!category || !isBuiltInCategoryOf(category, kind)) return entry?.category;
  const isPreservedSection =
    category === row.sectionCategory && PRESERVED_CATEGORIES.includes(category);
  return isPreservedSection ? category : (entry?.category ?? category);
}
