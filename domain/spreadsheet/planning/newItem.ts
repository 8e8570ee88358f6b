import {
  CATEGORIES,
  DEFAULT_CATEGORY,
  ITEM_KINDS,
  type ItemKind,
} from '../../items/categories';
import type { CalendarDate } from '../../common/dates';
import { findSuggestion, type Suggestion } from '../../catalog/suggestions';
import {
  convertQuantity,
  COUNTED_UNITS,
  isMeasuredUnit,
} from '../../units/units';
import type { RowGroup } from './groupRows';
import type { MergedRows } from './mergeRows';
import { planBatches } from './planBatches';
import type { ImportedItem } from '../types';

const US_UNITS = ['oz', 'lb', 'fl oz', 'gal'];
const PRESERVING_UNITS = ['can', 'jar'];

/** A pack of 1 g would put hundreds of packs on the shopping list. */
const DEFAULT_PACK_SIZES = new Map([
  ['g', 500],
  ['ml', 500],
  ['oz', 16],
  ['fl oz', 16],
]);

/** Prefers a built-in unit to one such as `tbsp`, so that the main stock is not the rejected row. */
export function selectUnit({ name, item, rows }: RowGroup): string {
  const units = rows.flatMap(row => row.unit ?? []);
  const statedUnit =
    item?.unit ??
    units.find(unit => isMeasuredUnit(unit) || COUNTED_UNITS.includes(unit)) ??
    units[0];
  if (statedUnit) return statedUnit;
  const catalogUnit = findSuggestion(name)?.unit ?? 'piece';
  return isMeasuredUnit(catalogUnit) ? 'pack' : catalogUnit;
}

function findCategoryKind(category = DEFAULT_CATEGORY): ItemKind | undefined {
  if (category === DEFAULT_CATEGORY) return undefined;
  return ITEM_KINDS.find(kind =>
    CATEGORIES[kind].some(name => name === category),
  );
}

/** Rejects a fresh catalogue entry for preserved stock, such as Carrots for 6 cans of carrots. */
function findCatalogEntry(name: string, unit: string): Suggestion | undefined {
  const suggestion = findSuggestion(name);
  const isPreserved = PRESERVING_UNITS.includes(unit);
  const isMismatch =
    isPreserved &&
    suggestion?.keepsReserve === false &&
    suggestion.unit !== unit;
  return isMismatch ? undefined : suggestion;
}

function findCatalogPackSize(suggestion: Suggestion, unit: string) {
  return US_UNITS.includes(unit)
    ? convertQuantity(suggestion.usPackSize, suggestion.usUnit, unit)
    : convertQuantity(suggestion.packSize, suggestion.unit, unit);
}

/** The sheet's values take precedence over the catalogue's. Price and weekly use come only from the sheet. */
export function createNewItem(
  name: string,
  unit: string,
  { stock, batches, details }: MergedRows,
  today: CalendarDate,
): ImportedItem {
  const match = findCatalogEntry(name, unit);
  const kind =
    details.kind ?? findCategoryKind(details.category) ?? match?.kind ?? 'food';
  const suggestion = match?.kind === kind ? match : undefined;
  // The sheet's price does not describe the catalogue's pack.
  const catalogPackSize =
    suggestion && details.packPrice === undefined
      ? findCatalogPackSize(suggestion, unit)
      : null;
  return {
    kind,
    name,
    category: suggestion?.category ?? DEFAULT_CATEGORY,
    unit,
    packSize: catalogPackSize || (DEFAULT_PACK_SIZES.get(unit) ?? 1),
    packPrice: 0,
    weeklyUse: 0,
    buyEvery: suggestion?.buyEvery ?? 1,
    pantryQty: stock.pantry ?? 0,
    reserveQty: stock.reserve ?? 0,
    barcode: null,
    keepsReserve: suggestion?.keepsReserve ?? true,
    shelfLifeMonths: suggestion?.shelfLifeMonths ?? null,
    otherPacks: [],
    isLongTerm: false,
    longTermGoal: null,
    catalogKey: suggestion?.key ?? null,
    ...details,
    reserveBatches: planBatches(batches, [], today),
  };
}
