import type { ItemKind } from '../../domain/items/categories';
import type { StorageMode } from '../../domain/items/item';
import type { SpreadsheetField } from '../../domain/spreadsheet/columns';

export const FIELD_LABELS: Record<SpreadsheetField, string> = {
  name: 'Name',
  variety: 'Variety',
  quantity: 'Quantity',
  pantryQty: 'Pantry quantity',
  reserveQty: 'Reserve quantity',
  unit: 'Unit',
  size: 'Size',
  packUnit: 'Size unit',
  servingCount: 'Servings in each',
  location: 'Location',
  bestBefore: 'Best before',
  storedOn: 'Date stored',
  totalCost: 'Total cost',
  category: 'Category',
  kind: 'Food or supply',
  packSize: 'Pack size',
  packPrice: 'Price per pack',
  weeklyUse: 'Weekly use',
  buyEvery: 'How often bought',
  keepsReserve: 'Keep a reserve',
  isLongTerm: 'Long-term storage',
  longTermGoal: 'Long-term goal',
  shelfLifeMonths: 'Shelf life',
  calorieLabel: 'Calories',
  barcode: 'Barcode',
  reference: 'Putby reference',
};

export const KIND_LABELS: Record<ItemKind, string> = {
  food: 'Food',
  supply: 'Supply',
};

export const STORAGE_MODE_LABELS: Record<
  ItemKind,
  Record<StorageMode, string>
> = {
  food: { fresh: 'Fresh', rotating: 'Rotating', longTerm: 'Long-term' },
  supply: { fresh: 'No reserve', rotating: 'Rotating', longTerm: 'Long-term' },
};
