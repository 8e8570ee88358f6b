import type { Item } from '../../items/item';
import { findPackByBarcode } from '../../items/packs';
import { convertItem } from '../../items/unitChange';
import { type Batch, STOCK_AREAS, sumBatches } from '../../stock/batch';
import { hasSameFacts, normalizeBatches } from '../../stock/batches';
import { DETAIL_FIELDS, isSameDetail } from '../columns';
import type { ImportedItem, ItemDetails, SpreadsheetRow } from '../types';
import { applyCountedStock, getDestination } from './countedStock';
import {
  findEditedName,
  findEditedUnit,
  hasRoundingLoss,
  isUnedited,
  selectEdits,
} from './editedRows';
import { applyEditedStock } from './editedStock';
import { applyItemRules, noteAssumedPackSize } from './itemRules';
import { getMatchKey } from './matchKey';
import { calculateUnitCost, type MergedRows, mergeRows } from './mergeRows';
import { overrideDetails } from './overrides';
import type { PlanContext } from './PlanContext';
import { type AreaBatches, getAreaBatches } from './reconcileStock';
import type { ItemOverride } from './types';

type Changes = Partial<ImportedItem>;

function hasEqualBatches(left: readonly Batch[], right: readonly Batch[]) {
  return (
    left.length === right.length &&
    left.every((batch, index) => {
      const other = right[index];
      return batch.quantity === other?.quantity && hasSameFacts(batch, other);
    })
  );
}

function findStockChanges(item: Item, batches: AreaBatches): Changes {
  const heldBatches = getAreaBatches(item);
  const changes: Changes = {};
  for (const area of STOCK_AREAS) {
    const next = normalizeBatches(batches[area], item);
    if (hasEqualBatches(next, normalizeBatches(heldBatches[area], item)))
      continue;
    changes[`${area}Batches`] = next;
    changes[`${area}Qty`] = sumBatches(next);
  }
  return changes;
}

/** True when a blank, unreadable or rejected row may hold stock that the other rows do not count. */
function isCountIncomplete(
  rows: readonly SpreadsheetRow[],
  merged: MergedRows,
  context: PlanContext,
): boolean {
  return (
    merged.rows.length < rows.length ||
    rows.some(
      row =>
        context.unreadableNames.has(getMatchKey(row.name)) ||
        (row.hasBlankQuantity && !row.origin && rows.length > 1),
    )
  );
}

/** A row about another of the item's packs, or with a size and no price, says nothing about the usual pack. */
function omitOtherPack(details: ItemDetails, item: Item, row: SpreadsheetRow) {
  const { packSize, packPrice, barcode, ...otherDetails } = details;
  if (barcode && barcode !== item.barcode && findPackByBarcode(item, barcode)) {
    return otherDetails;
  }
  const isDerivedSize = packSize && !row.details.packSize && !packPrice;
  return isDerivedSize ? { ...details, packSize: item.packSize } : details;
}

/** Returns what `sheetRows` change about `item`, or undefined when every row is rejected. */
export function planItemChanges(
  item: Item,
  sheetRows: readonly SpreadsheetRow[],
  override: ItemOverride,
  context: PlanContext,
): Changes | undefined {
  if (sheetRows.every(isUnedited)) return {};
  const { issues } = context;
  const rows = sheetRows.map(selectEdits);
  const isExport = rows.some(row => row.origin);
  const editedUnit = findEditedUnit(rows);
  const unit = editedUnit ?? item.unit;
  const unitSize = rows.find(
    row => row.unit === unit && row.unitSize,
  )?.unitSize;
  const merged = mergeRows(rows, { unit, unitSize }, context);
  const firstRow = merged.rows[0]?.row;
  if (!firstRow) return undefined;

  const details = overrideDetails(
    omitOtherPack(merged.details, item, firstRow),
    override,
  );
  if (editedUnit && hasRoundingLoss(item, editedUnit, details, rows)) {
    for (const row of rows) {
      issues.rejectRow(row, {
        code: 'unit-too-large',
        field: 'unit',
        value: unit,
      });
    }
    return undefined;
  }
  const converted = convertItem(item, { ...details, unit });
  const updated = applyItemRules(
    { ...converted, ...details },
    details,
    firstRow,
    issues,
  );
  if (updated.packPrice !== item.packPrice && !isExport) {
    noteAssumedPackSize(updated, details, firstRow, issues);
  }

  const changes: Changes = {};
  const name = findEditedName(rows) ?? item.name;
  context.unitCosts.set(name, calculateUnitCost(merged.rows));
  if (name !== item.name) changes.name = name;
  if (unit !== item.unit) changes.unit = unit;
  for (const field of DETAIL_FIELDS) {
    if (
      !isSameDetail(field, updated[field], item[field]) ||
      !isSameDetail(field, updated[field], converted[field])
    ) {
      Object.assign(changes, { [field]: updated[field] });
    }
  }

  const heldBatches = getAreaBatches(converted);
  const destination = getDestination(updated.keepsReserve, context);
  const batches = isExport
    ? applyEditedStock(merged.rows, heldBatches, !!editedUnit, context)
    : applyCountedStock(merged.rows, heldBatches, destination, context);
  const lowersStock = STOCK_AREAS.some(
    area => sumBatches(batches[area]) < sumBatches(heldBatches[area]),
  );
  if (lowersStock && isCountIncomplete(rows, merged, context)) {
    const value = String(firstRow.quantity);
    issues.addNote(firstRow, {
      code: 'incomplete-count',
      field: 'quantity',
      value,
    });
    return changes;
  }
  return { ...changes, ...findStockChanges(converted, batches) };
}
