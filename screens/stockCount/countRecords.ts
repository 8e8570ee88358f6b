import type { Item } from '../../domain/items/item';
import {
  getQuantityAt,
  type LocationFilter,
} from '../../domain/stock/locations';
import {
  fromPackCount,
  type StockCount,
  toPackCount,
} from '../../domain/stock/stockCount';
import type { RecordEdits } from '../common/numberGrid/types';
import { COLUMNS, type CountColumn } from './columns';

/** One row of the count. Its quantities are in packs or in the item's unit, as the row shows them. */
export type CountRecord = {
  id: string;
  item: Item;
  isInPacks: boolean;
  pantryQty: number;
  reserveQty: number;
};

export type CountEdits = RecordEdits<CountColumn['name']> | undefined;

export function createCountRecord(
  item: Item,
  location: LocationFilter,
  isInPacks: boolean,
): CountRecord {
  const toCount = (quantity: number) =>
    isInPacks ? toPackCount(quantity, item.packSize) : quantity;
  return {
    id: item.id,
    item,
    isInPacks,
    pantryQty: toCount(getQuantityAt(item, 'pantry', location)),
    reserveQty: toCount(getQuantityAt(item, 'reserve', location)),
  };
}

/** Omits an unchanged cell, whose rounded pack count would alter the quantity. */
export function toStockCount(record: CountRecord, edits: CountEdits) {
  const count: StockCount = { id: record.id };
  for (const { name } of COLUMNS) {
    const value = edits?.[name]?.value;
    if (value === undefined || value === record[name]) continue;
    count[name] = record.isInPacks
      ? fromPackCount(value, record.item.packSize)
      : value;
  }
  return count;
}
