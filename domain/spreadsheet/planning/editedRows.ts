/** Reduces the rows of an export to what the user edited. */

import type { Item } from '../../items/item';
import { QuantityEntries } from '../../items/QuantityEntries';
import { STOCK_AREAS } from '../../stock/batch';
import { DETAIL_FIELDS, getDetailColumn, isSameDetail } from '../columns';
import type { ItemDetails, SpreadsheetRow } from '../types';

/** True for a row whose cells are all as exported. */
export function isUnedited({ origin }: SpreadsheetRow): boolean {
  return origin !== undefined && !origin.isEdited;
}

/** Returns `row` with only its edited details, and the exported unit when it has no unit cell. */
export function selectEdits(row: SpreadsheetRow): SpreadsheetRow {
  if (!row.origin) return row;
  const { exported, clearedFields } = row.origin;
  const details: ItemDetails = {};
  for (const field of DETAIL_FIELDS) {
    const value = clearedFields.includes(field)
      ? getDetailColumn(field).clearedValue
      : row.details[field];
    if (!isSameDetail(field, value, exported.details[field])) {
      Object.assign(details, { [field]: value });
    }
  }
  return { ...row, unit: row.unit ?? exported.unit, details };
}

export function findEditedName(rows: readonly SpreadsheetRow[]) {
  return rows.find(
    ({ name, origin }) => origin && name !== origin.exported.name,
  )?.name;
}

/** Returns the item's new unit, which every exported row must state. Other rows in another unit are converted. */
export function findEditedUnit(rows: readonly SpreadsheetRow[]) {
  const exportedRows = rows.filter(row => row.origin);
  const unit = exportedRows[0]?.unit;
  const isEdited = exportedRows.every(
    row => row.unit === unit && unit !== row.origin?.exported.unit,
  );
  return isEdited ? unit : undefined;
}

/** The item editor's guard: true when `unit` rounds a quantity of `item` too much, and neither `details` nor `rows` restate it. */
export function hasRoundingLoss(
  item: Item,
  unit: string,
  details: ItemDetails,
  rows: readonly SpreadsheetRow[],
): boolean {
  const countedFields = STOCK_AREAS.filter(area =>
    rows.some(row => row.stock[area] !== row.origin?.exported.stock[area]),
  ).map(area => `${area}Qty`);
  const restatedFields = [...Object.keys(details), ...countedFields];
  const { packSize = item.packSize } = details;
  return new QuantityEntries(item, item)
    .restateQuantities({ unit, packSize })
    .roundedFields.some(field => !restatedFields.includes(field));
}
