import { msg, t } from '@lingui/core/macro';
import type { MessageDescriptor } from '@lingui/core';
import type { ItemKind } from '../../domain/items/categories';
import type { StorageMode } from '../../domain/items/item';
import type { SpreadsheetField } from '../../domain/spreadsheet/columns';

const FIELD_LABELS: Record<SpreadsheetField, MessageDescriptor> = {
  name: msg`Name`,
  variety: msg({
    message: 'Variety',
    comment: 'A column heading: black or pinto, for beans',
  }),
  quantity: msg`Quantity`,
  pantryQty: msg`Pantry quantity`,
  reserveQty: msg`Reserve quantity`,
  unit: msg`Unit`,
  size: msg`Size`,
  packUnit: msg`Size unit`,
  servingCount: msg`Servings in each`,
  location: msg`Location`,
  bestBefore: msg`Best before`,
  storedOn: msg`Date stored`,
  totalCost: msg`Total cost`,
  category: msg`Category`,
  kind: msg`Food or supply`,
  packSize: msg`Pack size`,
  packPrice: msg`Price per pack`,
  weeklyUse: msg`Weekly use`,
  buyEvery: msg`How often bought`,
  keepsReserve: msg`Keep a reserve`,
  isLongTerm: msg`Long-term storage`,
  longTermGoal: msg`Long-term goal`,
  shelfLifeMonths: msg`Shelf life`,
  calorieLabel: msg`Calories`,
  barcode: msg`Barcode`,
  reference: msg`Putby reference`,
};

const KIND_LABELS: Record<ItemKind, MessageDescriptor> = {
  food: msg`Food`,
  supply: msg({
    message: 'Supply',
    comment: 'An item that is not food, such as soap',
  }),
};

const STORAGE_MODE_LABELS: Record<
  ItemKind,
  Record<StorageMode, MessageDescriptor>
> = {
  food: {
    fresh: msg`Fresh`,
    rotating: msg`Rotating`,
    longTerm: msg`Long-term`,
  },
  supply: {
    fresh: msg`No reserve`,
    rotating: msg`Rotating`,
    longTerm: msg`Long-term`,
  },
};

export function formatFieldLabel(field: SpreadsheetField): string {
  return t(FIELD_LABELS[field]);
}

export function formatKind(kind: ItemKind): string {
  return t(KIND_LABELS[kind]);
}

export function formatStorageMode(kind: ItemKind, mode: StorageMode): string {
  return t(STORAGE_MODE_LABELS[kind][mode]);
}
