import { parseDecimal } from '../../domain/common/decimal';
import { getStorageMode, type ItemInput } from '../../domain/items/item';
import { getPackWeeks, toStorageFields } from '../../domain/items/itemEditing';
import { toMonthCount, toShelfLife } from '../../domain/items/shelfLife';
import type { FieldFormats } from '../common/packs/useFieldFormats';
import type { ItemFormValues } from './itemFormSchema';

export const DEFAULT_SHELF_LIFE_UNITS = {
  fresh: 'day',
  rotating: 'month',
  longTerm: 'year',
} as const;

export function toFormValues(
  item: ItemInput,
  { formatQuantity, formatPrice }: FieldFormats,
): ItemFormValues {
  const storageMode = getStorageMode(item);
  const shelfLife =
    item.shelfLifeMonths === null
      ? { count: 0, unit: DEFAULT_SHELF_LIFE_UNITS[storageMode] }
      : toShelfLife(item.shelfLifeMonths);
  return {
    kind: item.kind,
    name: item.name,
    category: item.category,
    unit: item.unit,
    packSize: formatQuantity(item.packSize),
    packPrice: formatPrice(item.packPrice),
    weeklyUse: formatQuantity(item.weeklyUse),
    packWeeks: formatQuantity(getPackWeeks(item.packSize, item.weeklyUse)),
    buyEvery: item.buyEvery,
    pantryQty: formatQuantity(item.pantryQty),
    reserveQty: formatQuantity(item.reserveQty),
    storageMode,
    longTermGoal: formatQuantity(item.longTermGoal ?? 0),
    shelfLife: formatQuantity(shelfLife.count),
    shelfLifeUnit: shelfLife.unit,
    barcode: item.barcode ?? '',
    otherPacks: item.otherPacks,
    catalogKey: item.catalogKey,
    calorieLabel: item.calorieLabel,
  };
}

/** Reads a form that may be incomplete, for the live summary. Invalid text counts as not entered. */
export function toDraftItem(values: ItemFormValues): ItemInput {
  const count = parseDecimal(values.shelfLife) ?? 0;
  return {
    ...values,
    ...toStorageFields(values.storageMode),
    packSize: parseDecimal(values.packSize) || 1,
    packPrice: parseDecimal(values.packPrice) ?? 0,
    weeklyUse: parseDecimal(values.weeklyUse) ?? 0,
    pantryQty: parseDecimal(values.pantryQty) ?? 0,
    reserveQty: parseDecimal(values.reserveQty) ?? 0,
    longTermGoal: parseDecimal(values.longTermGoal) || null,
    shelfLifeMonths:
      toMonthCount({ count, unit: values.shelfLifeUnit }) || null,
  };
}
