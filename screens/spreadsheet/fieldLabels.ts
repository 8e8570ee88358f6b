import type { SpreadsheetField } from '../../domain/spreadsheet/parsing/headings';

export const FIELD_LABELS: Record<SpreadsheetField, string> = {
  name: 'Name',
  quantity: 'Quantity',
  unit: 'Unit',
  location: 'Location',
  pantryQty: 'Pantry quantity',
  reserveQty: 'Reserve quantity',
  bestBefore: 'Best before',
  storedOn: 'Date stored',
  category: 'Category',
  kind: 'Food or supply',
  packSize: 'Pack size',
  packUnit: 'Pack size unit',
  packPrice: 'Price per pack',
  weeklyUse: 'Weekly use',
  buyEvery: 'How often bought',
  keepsReserve: 'Keep a reserve',
  shelfLifeMonths: 'Shelf life',
  barcode: 'Barcode',
};
