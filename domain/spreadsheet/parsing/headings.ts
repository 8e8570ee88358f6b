import { createKeywordMap, normalizeKeyword } from '../../common/keywords';
import { findKnownUnit } from '../../units/unitNames';

export const SPREADSHEET_FIELDS = [
  'name',
  'quantity',
  'unit',
  'location',
  'pantryQty',
  'reserveQty',
  'bestBefore',
  'storedOn',
  'category',
  'kind',
  'packSize',
  'packUnit',
  'packPrice',
  'weeklyUse',
  'buyEvery',
  'keepsReserve',
  'shelfLifeMonths',
  'barcode',
] as const;

export type SpreadsheetField = (typeof SPREADSHEET_FIELDS)[number];

/** When two columns match one field, the heading that is listed first takes it. */
const FIELDS_BY_HEADING = createKeywordMap<SpreadsheetField>([
  ['name', 'item name, product name, food name, name, food item, food items'],
  ['name', 'item, items, product, products, food, foods, ingredient'],
  ['name', 'ingredients, article, artikel, produkt, produit, producto'],
  ['name', 'prodotto, nom, nome, nombre, naam, item description, description'],
  ['quantity', 'quantity on hand, qty on hand, amount on hand, on hand'],
  ['quantity', 'quantity in stock, qty in stock, in stock, current stock'],
  ['quantity', 'current quantity, current qty, current amount, stock amount'],
  ['quantity', 'quantity, quantities, qty, amount, amounts, amt, count, have'],
  ['quantity', 'stock, inventory, how many, menge, anzahl, bestand, quantité'],
  ['quantity', 'quantità, cantidad, quantidade, aantal, total quantity'],
  ['quantity', 'total qty, number, number of containers, of containers'],
  ['unit', 'unit, units, uom, unit of measure, unit of measurement, measure'],
  ['unit', 'quantity unit, einheit, unité, unità, unidad, eenheid, container'],
  ['location', 'location, storage location, stored in, where, place, storage'],
  ['location', 'default location, lagerort, standort, emplacement, ubicación'],
  ['pantryQty', 'pantry, pantry quantity, pantry qty, in pantry, in use'],
  ['reserveQty', 'reserve, reserve quantity, reserve qty, in reserve'],
  ['reserveQty', 'stockpile, in storage, long term, long term storage'],
  ['bestBefore', 'best before, best before date, best before end, best by'],
  ['bestBefore', 'best by date, use by, use by date, expiry, expiry date'],
  ['bestBefore', 'expiration, expiration date, expires, expires on, exp date'],
  ['bestBefore', 'exp, bb, bbd, bbe, next due date, next best before date'],
  ['bestBefore', 'due date, mhd, ablaufdatum, scadenza, caducidad, dlc, tht'],
  ['storedOn', 'stored on, date stored, purchase date, purchased date'],
  ['storedOn', 'date purchased, purchased, date bought, bought, bought on'],
  ['storedOn', 'date added, batch date, date packed, packed on'],
  ['category', 'category, product group, food group, group, section, aisle'],
  ['category', 'kategorie, categoria, categorie, food type, type'],
  ['kind', 'kind, food or supply'],
  ['packSize', 'pack size, package size, packet size, container size'],
  ['packSize', 'unit size, can size, per pack, size, net weight, weight'],
  ['packUnit', 'pack unit, size unit, weight unit'],
  ['packPrice', 'price per pack, pack price, price, unit price, price each'],
  ['packPrice', 'price per unit, last price, average price, unit cost'],
  ['packPrice', 'cost each, cost per unit, cost, preis, prix, prezzo, precio'],
  ['weeklyUse', 'weekly use, weekly usage, use per week, used per week'],
  ['weeklyUse', 'usage per week, weekly consumption, per week, weekly'],
  ['buyEvery', 'buy frequency, buy every, purchase frequency, frequency'],
  ['buyEvery', 'how often'],
  ['keepsReserve', 'keeps reserve, keep reserve, keep a reserve'],
  ['shelfLifeMonths', 'shelf life, shelflife, keeps for'],
  ['barcode', 'barcode, barcodes, bar code, ean, ean13, upc, upc code, gtin'],
]);

const HEADING_RANKS = new Map(
  [...FIELDS_BY_HEADING.keys()].map((heading, index) => [heading, index]),
);

const MAX_HEADING_LENGTH = 60;
/** Marks the stock that is held, as opposed to a goal: `Amount I have`, `Pounds on hand`. */
const HELD_STOCK_PATTERN = / (i have|we have|have|on hand|in stock|stored)$/;
const TOTAL_PATTERN = /^total( |$)/;
const PERIOD_PATTERN = /^(day|week|month|year)s?$/;

export type HeadingMatch = {
  field: SpreadsheetField;
  /** Lower is a better match. */
  rank: number;
  /** The unit or period that the heading states, as in `Quantity (kg)`. */
  unit?: string;
};

function findHeading(keyword: string, unit?: string): HeadingMatch | null {
  const field = FIELDS_BY_HEADING.get(keyword);
  const rank = HEADING_RANKS.get(keyword);
  return field && rank !== undefined ? { field, rank, unit } : null;
}

function findHeadingUnit(text: string): string | undefined {
  const keyword = normalizeKeyword(text).replace(/^in /, '');
  if (PERIOD_PATTERN.test(keyword)) return keyword;
  return findKnownUnit(text) ?? findKnownUnit(keyword);
}

export function isTotalHeading(heading: string): boolean {
  return TOTAL_PATTERN.test(normalizeKeyword(heading));
}

/** Matches `Amount I have` and `Total lbs`. A total takes the field only when no other column does. */
function matchQualifiedQuantity(keyword: string): HeadingMatch | null {
  const isTotal = TOTAL_PATTERN.test(keyword);
  const subject = keyword.replace(
    isTotal ? TOTAL_PATTERN : HELD_STOCK_PATTERN,
    '',
  );
  if (subject === keyword) return null;
  const unit = findKnownUnit(subject);
  const isQuantity =
    subject === '' || unit || FIELDS_BY_HEADING.get(subject) === 'quantity';
  const rank = HEADING_RANKS.size + Number(isTotal);
  return isQuantity ? { field: 'quantity', rank, unit } : null;
}

export function matchHeading(heading: string): HeadingMatch | null {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return null;
  const keyword = normalizeKeyword(heading.replace(/\p{Sc}/gu, ''));
  const match = findHeading(keyword) ?? matchQualifiedQuantity(keyword);
  if (match) return match;

  const [, label, qualifier] = /^(.+?)[([](.*)[)\]]$/.exec(heading) ?? [];
  if (label && qualifier !== undefined) {
    return findHeading(normalizeKeyword(label), findHeadingUnit(qualifier));
  }

  const [, prefix = '', lastWord = keyword] =
    /^(.+?)(?: in)? (\S+)$/.exec(keyword) ?? [];
  const unit = findHeadingUnit(lastWord);
  if (!unit) return null;
  const isUnitHeading = /^((number|no|qty) )?(of)?$/.test(prefix);
  return isUnitHeading && !PERIOD_PATTERN.test(unit)
    ? { field: 'quantity', rank: HEADING_RANKS.size, unit }
    : findHeading(prefix, unit);
}

/** Returns how many different fields the `cells` name. */
export function countHeadingFields(cells: readonly string[]): number {
  return new Set(cells.flatMap(cell => matchHeading(cell)?.field ?? [])).size;
}
