import { CATEGORIES, DEFAULT_CATEGORY, type ItemKind } from './categories';
import { divideDecimals, roundDecimal } from '../common/decimal';
import type { ItemInput, StorageMode } from './item';
import { getConversionFactor, type UnitSystem } from '../units/units';
import { scaleQuantity } from './unitChange';

export type Measurement = { quantity: number; unit: string };

const MAX_PACK_WEEKS_ERROR = 0.1;
const WHOLE_WEEKS_TOLERANCE = 0.02;
const DEFAULT_FOOD_UNITS = { metric: 'kg', us: 'lb' };

export function createBlankItem(
  kind: ItemKind,
  unitSystem: UnitSystem,
): ItemInput {
  return {
    kind,
    name: '',
    category: DEFAULT_CATEGORY,
    unit: kind === 'food' ? DEFAULT_FOOD_UNITS[unitSystem] : 'pack',
    packSize: 1,
    packPrice: 0,
    weeklyUse: 0,
    buyEvery: 1,
    pantryQty: 0,
    reserveQty: 0,
    barcode: null,
    keepsReserve: true,
    shelfLifeMonths: null,
    otherPacks: [],
    isLongTerm: false,
    longTermGoal: null,
    catalogKey: null,
  };
}

/** The inverse of `getStorageMode`. */
export function toStorageFields(mode: StorageMode) {
  return { keepsReserve: mode !== 'fresh', isLongTerm: mode === 'longTerm' };
}

/** Returns the fields of `input` that differ from `item`. With a new unit, every quantity differs. */
export function getItemChanges(
  item: ItemInput,
  input: ItemInput,
): Partial<ItemInput> {
  if (input.unit !== item.unit) return input;
  return Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(item[field as keyof ItemInput]),
    ),
  );
}

/** A built-in category of the other kind becomes the default. Any other category is kept. */
export function getCategoryForKind(category: string, kind: ItemKind): string {
  const otherCategories: readonly string[] =
    CATEGORIES[kind === 'food' ? 'supply' : 'food'];
  return otherCategories.includes(category) ? DEFAULT_CATEGORY : category;
}

/**
 * Converts a weekly use to the weeks that one pack lasts, or those weeks to the
 * weekly use: each is `packSize` divided by the other. A `rate` of 0 gives 0.
 */
export function invertPackRate(packSize: number, rate: number): number {
  return rate === 0 ? 0 : roundDecimal(divideDecimals(packSize, rate));
}

/** Returns the weeks that one pack lasts, as a whole number where that gives the same weekly use: 3, not 3.03. */
export function getPackWeeks(packSize: number, weeklyUse: number): number {
  const weekCount = invertPackRate(packSize, weeklyUse);
  const wholeCount = Math.round(weekCount);
  const isWhole =
    Math.abs(wholeCount - weekCount) <= weekCount * WHOLE_WEEKS_TOLERANCE &&
    invertPackRate(packSize, wholeCount) === weeklyUse;
  return isWhole ? wholeCount : weekCount;
}

/** True when `weeklyUse`, at two decimals, makes a pack last over 10% more or less than `packWeeks`. */
export function isPackRateTooCoarse({
  packSize,
  weeklyUse,
  packWeeks,
}: Record<'packSize' | 'weeklyUse' | 'packWeeks', number>): boolean {
  if (packSize === 0 || packWeeks === 0) return false;
  const error = Math.abs(invertPackRate(packSize, weeklyUse) - packWeeks);
  return error > packWeeks * MAX_PACK_WEEKS_ERROR;
}

/** Returns the quantity in `toUnit`, or null when no conversion exists. A positive quantity never becomes 0. */
export function convertMeasurement(
  { quantity, unit }: Measurement,
  toUnit: string,
): number | null {
  if (quantity === 0) return 0;
  const factor = getConversionFactor(unit, toUnit);
  return factor === null ? null : scaleQuantity(quantity, factor);
}
