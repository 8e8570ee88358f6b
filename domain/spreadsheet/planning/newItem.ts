import type { Suggestion } from '../../catalog/suggestions';
import { createBlankItem } from '../../items/itemEditing';
import { refreshSizedLabel } from '../../nutrition/sizedLabel';
import { sumBatches } from '../../stock/batch';
import { normalizeBatches } from '../../stock/batches';
import {
  convertQuantity,
  COUNTED_UNITS,
  getConversionFactor,
  isMeasuredUnit,
} from '../../units/units';
import { findLabelKind } from '../cells/labels';
import type { ImportedItem, SpreadsheetRow } from '../types';
import { getSizedFactor, type SizedUnit } from '../unitSizes';
import { PRESERVING_UNITS } from '../vocabulary';
import { findCatalogEntry, isDatedAhead, selectCategory } from './catalogEntry';
import { applyCountedStock, getDestination } from './countedStock';
import { applyItemRules, noteAssumedPackSize } from './itemRules';
import { calculateUnitCost, mergeRows } from './mergeRows';
import { overrideDetails } from './overrides';
import type { PlanContext } from './PlanContext';
import { estimateContainerLabel } from './sizedEstimate';
import type { ItemOverride } from './types';

const US_UNITS = ['oz', 'lb', 'fl oz', 'gal'];
/** No shop's pack is dated this far ahead, so the food was sealed for storage. */
const MIN_LONG_TERM_MONTH_COUNT = 120;

/** A pack of 1 g would put hundreds of packs on the shopping list. */
const DEFAULT_PACK_SIZES = new Map([
  ['g', 500],
  ['ml', 500],
  ['oz', 16],
  ['fl oz', 16],
]);

/**
 * Prefers the unit that the most rows convert to. Cans stay cans, because the
 * unit tells cooked food from dry. Other containers of a stated size are
 * measured, which keeps that size as the pack.
 */
function selectUnit(
  rows: readonly SpreadsheetRow[],
  entry?: Suggestion,
): SizedUnit {
  const stated = rows.flatMap(({ unit, unitSize }) =>
    unit ? { unit, unitSize } : [],
  );
  const isCounted = (unit: string) =>
    PRESERVING_UNITS.includes(unit) || unit === entry?.unit;
  const candidates = [
    stated.find(({ unit, unitSize }) => unitSize && isCounted(unit)),
    stated.find(({ unit }) => isMeasuredUnit(unit)),
    stated.flatMap(({ unitSize }) =>
      unitSize ? { unit: unitSize.unit } : [],
    )[0],
    stated.find(({ unit }) => COUNTED_UNITS.includes(unit)),
    stated[0],
  ].filter(candidate => candidate !== undefined);
  const countConvertible = (target: SizedUnit) =>
    stated.filter(source => getSizedFactor(source, target) !== null).length;
  const [best] = candidates.sort(
    (left, right) => countConvertible(right) - countConvertible(left),
  );
  const catalogUnit = entry?.unit ?? 'piece';
  return best ?? { unit: isMeasuredUnit(catalogUnit) ? 'pack' : catalogUnit };
}

function findCatalogPackSize(entry: Suggestion, unit: string) {
  return US_UNITS.includes(unit)
    ? convertQuantity(entry.usPackSize, entry.usUnit, unit)
    : convertQuantity(entry.packSize, entry.unit, unit);
}

/**
 * Returns undefined when every row is rejected. The sheet's values take
 * precedence over the catalogue's. Price and weekly use come only from the sheet.
 */
export function planNewItem(
  name: string,
  rows: readonly SpreadsheetRow[],
  override: ItemOverride,
  context: PlanContext,
): ImportedItem | undefined {
  const [firstRow] = rows;
  if (!firstRow) return undefined;
  const { today, destination } = context.settings;
  const match = findCatalogEntry(firstRow, rows, today);
  const target = selectUnit(rows, match);
  const merged = mergeRows(rows, target, context);
  if (merged.rows.length === 0) return undefined;

  context.unitCosts.set(name, calculateUnitCost(merged.rows));
  const { unit } = target;
  const details = overrideDetails(merged.details, override);
  const kind =
    details.kind ??
    findLabelKind(details.category ?? '') ??
    match?.kind ??
    firstRow.sectionKind ??
    'food';
  const entry = match?.kind === kind ? match : undefined;
  // The sheet's price does not describe the catalogue's pack.
  const catalogPackSize =
    entry && !details.packPrice ? findCatalogPackSize(entry, unit) : null;
  const isSealed = (row: SpreadsheetRow) =>
    row.isStoredLongTerm ||
    entry?.isLongTerm ||
    (destination === 'reserve' &&
      isDatedAhead(row, today, MIN_LONG_TERM_MONTH_COUNT));
  const isLongTerm =
    details.isLongTerm ??
    (!details.weeklyUse &&
      rows.every(row => isSealed(row) && !row.stock.pantry));
  const blankItem = createBlankItem(kind, 'metric');
  const input = {
    ...blankItem,
    name,
    unit,
    category: selectCategory(firstRow, kind, entry) ?? blankItem.category,
    packSize: catalogPackSize || (DEFAULT_PACK_SIZES.get(unit) ?? 1),
    buyEvery: entry?.buyEvery ?? 1,
    keepsReserve: entry?.keepsReserve ?? true,
    // A shop's pack and a sealed bucket have different shelf lives.
    shelfLifeMonths:
      entry?.isLongTerm === isLongTerm ? entry.shelfLifeMonths : null,
    catalogKey:
      entry && getConversionFactor(entry.unit, unit) ? entry.key : null,
    otherPacks: merged.otherPacks.filter(
      pack => pack.barcode !== details.barcode || !pack.barcode,
    ),
    ...details,
    isLongTerm,
  };
  // An exported estimate may be for another name or category.
  input.calorieLabel &&= refreshSizedLabel(input.calorieLabel, input);
  const sizedLabel =
    kind === 'food' && estimateContainerLabel(input, rows, target);
  if (sizedLabel) input.calorieLabel ??= sizedLabel;
  const item = applyItemRules(input, details, firstRow, context.issues);
  const { pantry, reserve } = applyCountedStock(
    merged.rows,
    { pantry: [], reserve: [] },
    getDestination(item.keepsReserve, context),
    context,
  );
  noteAssumedPackSize(item, details, firstRow, context.issues);
  return {
    ...item,
    goalCorrections: rows.find(row => row.goalCorrections)?.goalCorrections,
    pantryQty: sumBatches(pantry),
    reserveQty: sumBatches(reserve),
    pantryBatches: normalizeBatches(pantry, item),
    reserveBatches: normalizeBatches(reserve, item),
  };
}
