import type { CalendarDate } from '../../common/dates';
import { addDecimals } from '../../common/decimal';
import { sumBatches, type Item, type ReserveBatch } from '../../items/item';
import type { StockLocation } from '../../stock/stock';
import { isMeasuredUnit } from '../../units/units';
import { groupRows } from './groupRows';
import { DETAIL_FIELDS, mergeRows, type MergedRows } from './mergeRows';
import { createNewItem, selectUnit } from './newItem';
import { planBatches } from './planBatches';
import type {
  ImportedItem,
  RowNote,
  SpreadsheetRow,
  UnreadableRow,
} from '../types';

export type ImportSettings = {
  /** Receives each quantity for which the sheet states no location. */
  destination: StockArea;
  today: CalendarDate;
  /** Whether a quantity replaces an existing item's stock (the default) or is added to it. */
  mode?: 'replace' | 'add';
};

export type ImportPlan = {
  newItems: ImportedItem[];
  /** `changes` holds only the properties that differ from `item`. */
  updates: { item: Item; changes: Partial<ImportedItem> }[];
  unchangedItems: Item[];
  rejectedRows: UnreadableRow[];
  notes: RowNote[];
};

function hasEqualBatches(left: Batch[], right: Batch[]) {
  return (
    left.length === right.length &&
    left.every(
      (batch, index) =>
        batch.quantity === right[index]?.quantity &&
        batch.storedOn === right[index].storedOn &&
        batch.bestBefore === right[index].bestBefore,
    )
  );
}

function findChanges(
  item: Item,
  { stock, batches, details }: MergedRows,
  { today, mode }: ImportSettings,
): Partial<ImportedItem> {
  const changes: Partial<ImportedItem> = { ...details };
  for (const field of DETAIL_FIELDS) {
    if (changes[field] === item[field]) delete changes[field];
  }
  if (stock.pantry !== undefined) {
    const baseQuantity = mode === 'add' ? item.pantryQty : 0;
    const pantryQty = addDecimals(baseQuantity, stock.pantry);
    if (pantryQty !== item.pantryQty) changes.pantryQty = pantryQty;
  }
  if (stock.reserve !== undefined) {
    const reserveBatches =
      mode === 'add'
        ? [...item.reserveBatches, ...planBatches(batches, [], today)]
        : planBatches(batches, item.reserveBatches, today);
    if (!hasEqualBatches(reserveBatches, item.reserveBatches)) {
      changes.reserveQty = sumBatches(reserveBatches);
      changes.reserveBatches = reserveBatches;
    }
  }
  return changes;
}

export function compareByLineNumber(
  left: { lineNumber: number },
  right: { lineNumber: number },
) {
  return left.lineNumber - right.lineNumber;
}

/** Returns what importing `rows` would save. A blank cell never changes an existing item. */
export function planImport(
  rows: readonly SpreadsheetRow[],
  items: readonly Item[],
  settings: ImportSettings,
): ImportPlan {
  const { groups, rejectedRows } = groupRows(rows, items);
  const plan: ImportPlan = {
    newItems: [],
    updates: [],
    unchangedItems: [],
    rejectedRows,
    notes: [],
  };

  for (const group of groups) {
    const { name, item } = group;
    const unit = selectUnit(group);
    const merged = mergeRows(group.rows, unit, settings.destination);
    for (const row of merged.rejectedRows) plan.rejectedRows.push(row);
    for (const note of merged.notes) plan.notes.push(note);
    const [lineNumber] = merged.lineNumbers;
    if (lineNumber === undefined) continue;

    const target = item ?? createNewItem(name, unit, merged, settings.today);
    if (item) {
      const changes = findChanges(item, merged, settings);
      if (Object.keys(changes).length > 0) plan.updates.push({ item, changes });
      else plan.unchangedItems.push(item);
    } else {
      plan.newItems.push(target);
    }

    const { packPrice, packSize } = merged.details;
    const isOneUnitPerPack =
      target.packSize === 1 && unit !== 'piece' && !isMeasuredUnit(unit);
    if (packPrice && !packSize && !isOneUnitPerPack) {
      const value = `${target.packSize} ${unit}`;
      const code = 'pack-size-assumed';
      plan.notes.push({ lineNumber, name, code, field: 'packSize', value });
    }
  }
  plan.rejectedRows.sort(compareByLineNumber);
  plan.notes.sort(compareByLineNumber);
  return plan;
}
