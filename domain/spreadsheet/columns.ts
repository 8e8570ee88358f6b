/**
 * The table of columns. To import and export a new item field, add it to
 * `DETAIL_COLUMNS`; the compiler then asks for its label on the screen and its
 * heading in each file of `words/`.
 *
 * When two headings of a sheet match one field, the one listed first takes it.
 */

import { multiplyDecimal } from '../common/decimal';
import type { ItemInput } from '../items/item';
import type { Language } from '../language/vocabulary';
import {
  convertCalories,
  formatCalories,
  parseCaloriesCell,
} from './cells/calorieCells';
import {
  type CellContext,
  parseGoalCell,
  parsePackPriceCell,
  parsePackSizeCell,
  parseQuantityCell,
  parseShelfLifeCell,
} from './cells/detailCells';
import {
  formatCategory,
  parseBarcodeCell,
  parseBooleanCell,
  parseBuyIntervalCell,
  parseCategoryCell,
  parseKindCell,
  parseLongTermCell,
} from './cells/textCells';
import { formatCellText } from './cells/textMarker';
import type { CellResult, Conversion, OutputCell } from './types';
import { BUY_INTERVAL_WORD_KEYS } from './vocabulary';
import { DEFAULT_LANGUAGE, getWord } from './words/spreadsheetWords';

type Column = {
  /** Comma-separated headings that an import recognises. */
  keywords: readonly string[];
  /** The heading in an export. A column without one is only imported. */
  heading?: string;
};

type DetailColumn<Value> = Required<Column> & {
  /** Receives no blank cell. Returns undefined for a value that states nothing. */
  parse(cell: string, context: CellContext): CellResult<Value | undefined>;
  format(value: Value, language: Language): OutputCell;
  /** Merge: converts the value from the row's unit to the item's. */
  convert?(
    value: NonNullable<Value>,
    conversion: Conversion,
  ): Value | undefined;
  /** Merge: the value after the user clears an exported cell. Without it, the item keeps its own. */
  clearedValue?: Value;
};

/** The columns that identify a row's item and describe its stock. `parsing/parseRow.ts` reads them together. */
const ROW_COLUMNS = {
  name: {
    heading: 'Name',
    keywords: [
      'item name, product name, food name, name, food item, food items',
      'item, items, product, products, food, foods, ingredient, ingredients',
      'article, prodotto, nome, naam, item description, description',
    ],
  },
  variety: { keywords: ['variety, variant, flavour, flavor, subtype'] },
  quantity: {
    keywords: [
      'quantity on hand, qty on hand, amount on hand, on hand',
      'quantity in stock, qty in stock, in stock, current stock',
      'current quantity, current qty, current amount, stock amount',
      'quantity, quantities, qty, amount, amounts, amt, count, have, stock',
      'inventory, how many, quantità',
      'quantidade, aantal, total quantity, total qty, number',
      'number of containers, of containers',
    ],
  },
  pantryQty: {
    heading: 'Pantry',
    keywords: ['pantry, pantry quantity, pantry qty, in pantry, in use'],
  },
  reserveQty: {
    heading: 'Reserve',
    keywords: [
      'reserve, reserve quantity, reserve qty, in reserve, stockpile',
      'in storage, long term, long term storage',
    ],
  },
  unit: {
    heading: 'Unit',
    keywords: [
      'unit, units, uom, unit of measure, unit of measurement, measure',
      'quantity unit, unità, eenheid, container',
      'container type, packaging',
    ],
  },
  size: {
    keywords: [
      'package size, packet size, container size, unit size, can size, size',
      'tin size, jar size, bag size, bottle size, bucket size, box size',
      'size each, weight each, net weight, net wt, weight, wt',
    ],
  },
  packUnit: { keywords: ['pack unit, size unit, weight unit'] },
  servingCount: {
    keywords: [
      'servings per container, servings per can, servings per unit',
      'servings each, servings',
    ],
  },
  location: {
    heading: 'Location',
    keywords: [
      'location, storage location, stored in, where, where stored, place',
      'storage, default location, room, shelf',
    ],
  },
  bestBefore: {
    heading: 'Best before',
    keywords: [
      'best before, best before date, best before end, best by, best by date',
      'use by, use by date, expiry, expiry date, expiration, expiration date',
      'expires, expires on, exp date, exp, bb, bbd, bbe, next due date',
      'next best before date, due date, scadenza, tht',
    ],
  },
  storedOn: {
    keywords: [
      'stored on, date stored, purchase date, purchased date, date purchased',
      'purchased, date bought, bought, bought on, date added, batch date',
      'date packed, packed on',
    ],
  },
  totalCost: {
    keywords: [
      'total cost, total price, total paid, total spent, total value',
      'extended price, extended cost, stock value, value',
    ],
  },
} satisfies Record<string, Column>;

const formatBoolean = (value: boolean, language: Language) =>
  getWord(value ? 'yes' : 'no', language);
const formatNumberCell = (value: number | null) => value;
const convertRowQuantity = (value: number, { factor }: Conversion) =>
  multiplyDecimal(value, factor);
const convertPositiveRowQuantity = (value: number, { factor }: Conversion) =>
  multiplyDecimal(value, factor) || undefined;

/** The columns that each hold one field of an item. */
const DETAIL_COLUMNS = {
  category: {
    heading: 'Category',
    keywords: [
      'category, product group, food group, group, section, aisle',
      'food type, type',
    ],
    parse: parseCategoryCell,
    format: formatCategory,
  },
  kind: {
    heading: 'Kind',
    keywords: ['kind, food or supply'],
    parse: parseKindCell,
    format: (kind, language) => getWord(kind, language),
  },
  packSize: {
    heading: 'Pack size',
    keywords: ['pack size, per pack, per case, case size'],
    parse: parsePackSizeCell,
    format: formatNumberCell,
    convert: convertPositiveRowQuantity,
  },
  packPrice: {
    heading: 'Price per pack',
    keywords: [
      'price per pack, pack price, price per case, case price, cost per case',
      'price per box, price, unit price, price each',
      'price per unit, last price, average price, unit cost, cost each',
      'cost per unit, cost, prezzo',
    ],
    parse: parsePackPriceCell,
    format: price => price || null,
    clearedValue: 0,
  },
  weeklyUse: {
    heading: 'Weekly use',
    keywords: [
      'weekly use, weekly usage, use per week, used per week, usage per week',
      'weekly consumption, per week, weekly',
    ],
    parse: parseQuantityCell,
    format: formatNumberCell,
    convert: convertRowQuantity,
    clearedValue: 0,
  },
  buyEvery: {
    heading: 'Buy frequency',
    keywords: [
      'buy frequency, buy every, purchase frequency, frequency, how often',
    ],
    parse: parseBuyIntervalCell,
    format: (weekCount, language) =>
      getWord(BUY_INTERVAL_WORD_KEYS[weekCount], language),
  },
  keepsReserve: {
    heading: 'Keeps reserve',
    keywords: ['keeps reserve, keep reserve, keep a reserve'],
    parse: parseBooleanCell,
    format: formatBoolean,
  },
  isLongTerm: {
    heading: 'Kept long term',
    keywords: ['kept long term, kept as, storage type, storage term, term'],
    parse: parseLongTermCell,
    format: formatBoolean,
    clearedValue: false,
  },
  longTermGoal: {
    heading: 'Long-term goal',
    keywords: ['long term goal, goal, goal quantity, target, target quantity'],
    parse: parseGoalCell,
    format: formatNumberCell,
    convert: convertPositiveRowQuantity,
    clearedValue: null,
  },
  shelfLifeMonths: {
    heading: 'Shelf life (months)',
    keywords: ['shelf life, shelflife, keeps for'],
    parse: parseShelfLifeCell,
    // For a blank cell, the catalogue would supply a new item's shelf life.
    format: (monthCount, language) =>
      monthCount ?? getWord('noLimit', language),
    clearedValue: null,
  },
  calorieLabel: {
    heading: 'Calories',
    keywords: ['calories, kcal, kcals, cal, cals, energy'],
    parse: parseCaloriesCell,
    format: formatCalories,
    convert: convertCalories,
    clearedValue: null,
  },
  barcode: {
    heading: 'Barcode',
    keywords: ['barcode, barcodes, bar code, ean, ean13, upc, upc code, gtin'],
    parse: parseBarcodeCell,
    format: text => (text === null ? null : { text, isExact: true }),
    clearedValue: null,
  },
} satisfies { [Field in keyof ItemInput]?: DetailColumn<ItemInput[Field]> };

/** In the order of an export. */
const COLUMNS = {
  ...ROW_COLUMNS,
  ...DETAIL_COLUMNS,
  reference: {
    heading: 'Putby reference (don’t edit)',
    keywords: ['putby reference'],
  },
};

export type DetailField = keyof typeof DETAIL_COLUMNS;
export type SpreadsheetField = keyof typeof COLUMNS;

export const DETAIL_FIELDS = Object.keys(DETAIL_COLUMNS) as DetailField[];
export const SPREADSHEET_FIELDS = Object.keys(COLUMNS) as SpreadsheetField[];

export const STOCK_FIELDS = ['quantity', 'pantryQty', 'reserveQty'] as const;

export function getColumn(field: SpreadsheetField): Column {
  return COLUMNS[field];
}

export function getDetailColumn(
  field: DetailField,
): DetailColumn<ItemInput[DetailField]> {
  return DETAIL_COLUMNS[field];
}

type DetailValue = ItemInput[DetailField] | undefined;

/** Two values are the same when an export writes the same cell for them. Undefined is a blank cell. */
export function isSameDetail(
  field: DetailField,
  left: DetailValue,
  right: DetailValue,
): boolean {
  if (left === right) return true;
  const column = getDetailColumn(field);
  const toText = (value: DetailValue) =>
    value === undefined
      ? ''
      : formatCellText(column.format(value, DEFAULT_LANGUAGE));
  return toText(left) === toText(right);
}
