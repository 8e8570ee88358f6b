/** The words that the import recognises in cells and sheet names. Each field's own headings are in `columns.ts`. */

import { createKeywordMap } from '../common/keywords';
import { CATEGORIES, type ItemKind } from '../items/categories';
import type { ItemInput } from '../items/item';
import type { StockArea } from '../stock/batch';
import type { CalorieBasis } from './types';

function createKeywordSet(lines: readonly string[]) {
  return createKeywordMap(lines.map(line => [true, line] as const));
}

export const CATEGORY_KEYWORDS = createKeywordMap<string>([
  ...[...CATEGORIES.food, ...CATEGORIES.supply].map(
    category => [category, category] as const,
  ),
  ['Grains', 'grain'],
  ['Pulses', 'legumes'],
  ['Canned', 'canned goods, canned food, canned foods, tinned, tinned food'],
  ['Canned', 'tins, cans'],
  ['Baking', 'baking supplies, baking goods'],
  ['Seasoning', 'seasonings'],
  ['Drinks', 'beverages'],
  ['Frozen', 'frozen food, frozen foods'],
  ['Paper goods', 'paper, paper products, paper supplies'],
  ['Cleaning', 'cleaning supplies, cleaning products, cleaners'],
  ['Personal care', 'toiletries, hygiene, personal hygiene'],
  ['Medicine', 'medicines, medical, medical supplies, medication, medications'],
  ['Baby', 'baby supplies'],
  ['Pet', 'pets, pet food, pet supplies'],
  ['Household', 'household supplies, household goods, household items'],
]);

export const KIND_KEYWORDS = createKeywordMap<ItemKind>([
  ['food', 'food, foods'],
  ['supply', 'supply, supplies, non-food, nonfood, non-foods, household'],
]);

/** Words that tell the kind of any category that contains them. The first match in this order decides. */
export const KIND_HINT_KEYWORDS = createKeywordMap<ItemKind>([
  ['supply', 'non-food, nonfood, non-foods, not food, non-edible, inedible'],
  ['supply', 'pet, pets, dog, cat, animal'],
  ['food', 'food, foods, baking, cooking, breakfast, snack, snacks'],
  ['supply', 'supply, supplies, household, cleaning, cleaners, laundry'],
  ['supply', 'paper, disposables, first aid, medical, medicine, medicines'],
  ['supply', 'medication, medications, pharmacy, vitamins, health, hygiene'],
  ['supply', 'toiletries, bathroom, personal care, beauty, dental, feminine'],
  ['supply', 'sanitation, soap, soaps, detergent, detergents, batteries'],
  ['supply', 'tools, hardware, equipment, gear, fuel, lighting, diapers'],
]);

/** Groups of goods that are not built-in categories and are not items either. */
export const GROUP_KEYWORDS = createKeywordSet([
  'fruits, vegetables, veggies, meats, protein, proteins, fats, sugars',
  'sweeteners, spices, condiments, staples, dry goods, dried goods, soups',
  'breakfast, breakfasts, lunch, lunches, dinner, dinners, meals, sides',
  'desserts, treats, comfort foods, freeze dried, dehydrated, food, foods',
  'supplies, non-food, nonfood, first aid, laundry, misc, miscellaneous',
]);

/** Rooms and furniture. A text that ends in one, before any number, names a location. */
export const LOCATION_KEYWORDS = createKeywordSet([
  'basement, cellar, garage, attic, loft, shed, closet, cupboard, cabinet',
  'shelf, shelves, room, bedroom, bathroom, kitchen, larder, hallway, stairs',
  'freezer, fridge, refrigerator, upstairs, downstairs, storeroom, cabin',
]);

export const FREEZER_KEYWORDS = createKeywordSet([
  'freezer, freezers, deep freeze, frozen',
]);

/** Values of a location cell that name an area of the app, not a location. */
export const AREA_KEYWORDS = createKeywordMap<StockArea>([
  ['pantry', 'pantry, in use'],
  ['reserve', 'reserve, stockpile, storage, food storage, deep pantry'],
]);

/** Locations that hold the food in use. */
export const PANTRY_LOCATION_KEYWORDS = createKeywordSet([
  'kitchen, cupboard, fridge, refrigerator, kitchen cupboard, kitchen pantry',
]);

export const LONG_TERM_KEYWORDS = createKeywordSet([
  'long term, longterm, long term storage, long term food storage, lts',
]);

export const BOOLEAN_KEYWORDS = createKeywordMap<boolean>([
  [true, 'yes, y, true, 1, x, ✓, ✔'],
  [false, 'no, n, false, 0'],
]);

export const ROTATING_KEYWORDS = createKeywordSet([
  'rotating, rotation, short term, everyday, fresh',
]);

export const BUY_INTERVAL_KEYWORDS = createKeywordMap<ItemInput['buyEvery']>([
  [1, '1, weekly, week, 1 week, every week, once a week'],
  [2, '2, fortnightly, fortnight, biweekly, bi-weekly, 2 weeks'],
  [2, 'every 2 weeks, every two weeks, every other week'],
  [4, '4, monthly, month, 1 month, every month, once a month'],
  [4, '4 weeks, every 4 weeks'],
]);

export const NO_LIMIT_KEYWORDS = createKeywordSet([
  'none, never, indefinite, indefinitely, unlimited',
]);

export const ENERGY_UNIT_KEYWORDS = createKeywordSet([
  'kcal, kcals, cal, cals, calorie, calories',
]);

export const CALORIE_BASIS_KEYWORDS = createKeywordMap<CalorieBasis>([
  ['unit', 'unit'],
  ['container', 'container, each, item'],
  ['pack', 'pack, package'],
  ['serving', 'serving, serve, srv, portion'],
  ['total', 'total'],
]);

/** Headings whose meaning depends on the other columns, or on their values. */
export const COUNT_HEADING_KEYWORDS = createKeywordSet([
  'count, qty, quantity',
]);
export const AMOUNT_HEADING_KEYWORDS = createKeywordSet(['amount, amt']);
export const WEIGHT_HEADING_KEYWORDS = createKeywordSet(['weight']);
export const EACH_KEYWORDS = createKeywordSet(['each, net']);
export const TYPE_HEADING_KEYWORDS = createKeywordSet(['type, kind']);

/** Endings of a heading that mark the stock held, as opposed to a goal: `Amount I have`. */
export const HELD_STOCK_KEYWORDS = createKeywordSet([
  'i have, we have, have, on hand, in stock, stored',
]);

export const PERIOD_KEYWORDS = createKeywordSet([
  'day, days, week, weeks, month, months, year, years',
]);

export const TOTAL_KEYWORDS = createKeywordSet([
  'total, totals, grand total, subtotal, subtotals, sub total',
  'sum, summe, gesamt, totale',
]);

/** What a total row may say that it sums, as in `Total value`. */
export const TOTAL_SUBJECT_KEYWORDS = createKeywordSet([
  'items, value, cost, weight, quantity, stock, calories, cans, pounds, lbs',
]);

/** Sheet names that say nothing about where the stock is. A trailing number is ignored. */
export const GENERIC_SHEET_KEYWORDS = createKeywordSet([
  'sheet, table, tabelle, feuil, feuille, hoja, foglio, blad, data, export',
  'inventory, items, list, master, master list, main, all, stock',
  'food storage, food inventory',
]);

/** Words in the name of a sheet whose rows are not stock. */
export const NON_STOCK_SHEET_KEYWORDS = createKeywordSet([
  'shopping, to buy, wish list, wishlist, summary, totals, goals, used, log',
  'recipes, menu, calculator, archive, old, template, instructions',
]);

/** Units whose bare size, as in `12 cans, 15.5`, is their content and not a count. */
export const CONTAINER_UNITS: readonly string[] = [
  ...['bag', 'bottle', 'box', 'bucket', 'can', '#10 can', 'carton', 'case'],
  ...['jar', 'jug', 'pack', 'pail', 'pouch', 'sack', 'tub', 'tube'],
];

/** Containers whose food keeps, and is cooked or wet, whatever its name. */
export const PRESERVING_UNITS: readonly string[] = ['can', 'jar'];

/** Containers of dry food that is packed to keep. */
export const KEEPING_UNITS: readonly string[] = [
  '#10 can',
  'bucket',
  'pail',
  'pouch',
];

/** The words that start the catalogue's name for a preserved form of a fresh food. */
export const PRESERVED_PREFIXES = { canned: 'canned', frozen: 'frozen' };
