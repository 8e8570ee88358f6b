/** Indexes the words in `words/` for the parsers. */

import { DAYS_PER_WEEK, WEEKS_PER_MONTH } from '../common/dates';
import { createKeywordMap } from '../common/keywords';
import { CATEGORIES, type ItemKind } from '../items/categories';
import { BUY_INTERVALS } from '../items/item';
import type { StockArea } from '../stock/batch';
import type { CalorieBasis } from './types';
import {
  ALL_WORDS,
  createWordMap,
  createWordSet,
} from './words/spreadsheetWords';

/** The ids and English synonyms of the built-in categories. Their labels are in `domain/language`. */
export const CATEGORY_KEYWORDS = createKeywordMap<string>([
  ...[...CATEGORIES.food, ...CATEGORIES.supply].map(
    category => [category, category] as const,
  ),
  ['Grains', 'grain'],
  ['Pulses', 'legumes'],
  ['Canned', 'canned goods, canned food, canned foods, tinned, tinned food'],
  ['Canned', 'tins, cans, home canned, home canning'],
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

export const KIND_KEYWORDS = createWordMap<ItemKind>([
  ['food', 'food'],
  ['supply', 'supply'],
]);

/** The first match in this order decides. */
export const KIND_HINT_KEYWORDS = createWordMap<ItemKind>([
  ['supply', 'nonFoodHint'],
  ['food', 'foodHint'],
  ['supply', 'supplyHint'],
]);

export const AREA_KEYWORDS = createWordMap<StockArea>([
  ['pantry', 'pantryArea'],
  ['reserve', 'reserveArea'],
]);

export const BOOLEAN_KEYWORDS = createWordMap<boolean>([
  [true, 'yes'],
  [false, 'no'],
]);

export const BUY_INTERVAL_WORD_KEYS = {
  1: 'weekly',
  2: 'fortnightly',
  4: 'monthly',
} as const;

export const BUY_INTERVAL_KEYWORDS = createWordMap(
  BUY_INTERVALS.map(
    weekCount => [weekCount, BUY_INTERVAL_WORD_KEYS[weekCount]] as const,
  ),
);

export const CALORIE_BASIS_KEYWORDS = createWordMap<CalorieBasis>([
  ['unit', 'perUnit'],
  ['container', 'perContainer'],
  ['pack', 'perPack'],
  ['serving', 'perServing'],
  ['total', 'total'],
]);

export const MONTHS_BY_PERIOD = createWordMap<number>([
  [1 / (WEEKS_PER_MONTH * DAYS_PER_WEEK), 'days'],
  [1 / WEEKS_PER_MONTH, 'weeks'],
  [1, 'months'],
  [12, 'years'],
]);

/** From a month's name to its number, 1 to 12. */
export const MONTH_KEYWORDS = createKeywordMap(
  ALL_WORDS.flatMap(({ monthNames }) =>
    monthNames.map((names, index) => [index + 1, names] as const),
  ),
);

export const GROUP_KEYWORDS = createWordSet('group');
export const LOCATION_KEYWORDS = createWordSet('location');
export const FREEZER_KEYWORDS = createWordSet('freezer');
export const PANTRY_LOCATION_KEYWORDS = createWordSet('pantryLocation');
export const LONG_TERM_KEYWORDS = createWordSet('longTerm');
export const ROTATING_KEYWORDS = createWordSet('rotating');
export const NO_LIMIT_KEYWORDS = createWordSet('noLimit');
export const DATE_FILLER_KEYWORDS = createWordSet('dateFiller');
export const ENERGY_UNIT_KEYWORDS = createWordSet('energyUnit');
export const COUNT_HEADING_KEYWORDS = createWordSet('countHeading');
export const AMOUNT_HEADING_KEYWORDS = createWordSet('amountHeading');
export const WEIGHT_HEADING_KEYWORDS = createWordSet('weightHeading');
export const TYPE_HEADING_KEYWORDS = createWordSet('typeHeading');
export const NET_WEIGHT_KEYWORDS = createWordSet('netWeight');
export const LOOSE_KEYWORDS = createWordSet('loose');
export const HELD_STOCK_KEYWORDS = createWordSet('heldStock');
export const TOTAL_KEYWORDS = createWordSet('total');
export const TOTAL_SUBJECT_KEYWORDS = createWordSet('totalSubject');
export const GENERIC_SHEET_KEYWORDS = createWordSet('genericSheet');
export const NON_STOCK_SHEET_KEYWORDS = createWordSet('nonStockSheet');

/** Units whose bare size, as in `12 cans, 15.5`, is their content and not a count. */
export const CONTAINER_UNITS: readonly string[] = [
  ...['bag', 'bottle', 'box', 'bucket', 'can', '#10 can', 'carton', 'case'],
  ...['jar', 'jug', 'pack', 'pail', 'pouch', 'sack', 'tub', 'tube'],
];

/** Containers that may hold several counted units, as in `Cans per case`. */
export const MULTIPACK_UNITS: readonly string[] = [
  'box',
  'carton',
  'case',
  'pack',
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

/** The categories that tell cooked or frozen food from dry or fresh. */
export const PRESERVED_CATEGORIES = ['Canned', 'Frozen'];

/** The words that start the catalogue's English name for a preserved form of a fresh food. */
export const PRESERVED_PREFIXES = { canned: 'canned', frozen: 'frozen' };
