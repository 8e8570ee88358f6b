import { t } from '@lingui/core/macro';
import type { CalendarDate } from '../../domain/common/dates';
import { compareStrings } from '../../domain/common/text';
import type { StorageLocation } from '../../domain/household/household';
import {
  getStorageMode,
  hasPrice,
  type ItemInput,
} from '../../domain/items/item';
import {
  DETAIL_FIELDS,
  type DetailField,
} from '../../domain/spreadsheet/columns';
import type { ImportedItem } from '../../domain/spreadsheet/types';
import type { Item } from '../../domain/items/item';
import { formatShortDate } from '../../i18n/dates';
import { formatCategory, inflectUnit } from '../../i18n/labels';
import { joinCaptions, joinLabels } from '../../i18n/lists';
import {
  formatMoney,
  formatNumber,
  formatShelfLife,
  formatWithUnit,
} from '../../i18n/numbers';
import { formatFieldLabel, formatKind, formatStorageMode } from './fieldLabels';

export type DescriptionContext = {
  currency: string;
  today: CalendarDate;
  locations: readonly StorageLocation[];
};

type DescribedField =
  | DetailField
  | ('name' | 'unit' | 'pantryQty' | 'reserveQty' | 'location' | 'bestBefore');

const DESCRIBED_FIELDS: readonly DescribedField[] = [
  ...(['name', 'unit', 'pantryQty', 'reserveQty'] as const),
  ...(['location', 'bestBefore', ...DETAIL_FIELDS] as const),
];

function listBatches(item: ImportedItem) {
  return [...item.pantryBatches, ...item.reserveBatches];
}

export function listLocationNames(
  item: ImportedItem,
  locations: readonly StorageLocation[],
): string[] {
  const ids = new Set(listBatches(item).map(batch => batch.locationId));
  return locations.filter(({ id }) => ids.has(id)).map(({ name }) => name);
}

function formatEarliestDate(item: ImportedItem, today: CalendarDate) {
  const [date] = listBatches(item)
    .flatMap(batch => batch.bestBefore ?? [])
    .sort(compareStrings);
  return date && formatShortDate(date, today);
}

function formatCalories({ calorieLabel }: ImportedItem): string | null {
  if (!calorieLabel) return null;
  const calories = formatNumber(calorieLabel.kcal);
  const quantity = formatWithUnit(calorieLabel.quantity, calorieLabel.unit);
  return t`${calories} kcal per ${quantity}`;
}

function formatBuyInterval(weekCount: ItemInput['buyEvery']): string {
  return { 1: t`Weekly`, 2: t`Every 2 weeks`, 4: t`Monthly` }[weekCount];
}

/** Returns null for a field without a value. */
function formatField(
  item: ImportedItem,
  field: DescribedField,
  { currency, today, locations }: DescriptionContext,
): string | null {
  switch (field) {
    case 'name':
    case 'barcode':
      return item[field];
    case 'unit':
      return inflectUnit(1, item.unit);
    case 'location':
      return joinLabels(listLocationNames(item, locations)) || null;
    case 'bestBefore':
      return formatEarliestDate(item, today) ?? null;
    case 'category':
      return formatCategory(item.category);
    case 'kind':
      return formatKind(item.kind);
    case 'pantryQty':
    case 'reserveQty':
    case 'packSize':
    case 'weeklyUse':
    case 'longTermGoal':
      return item[field] === null
        ? null
        : formatWithUnit(item[field], item.unit);
    case 'packPrice':
      return hasPrice(item) ? formatMoney(item.packPrice, currency) : null;
    case 'buyEvery':
      return formatBuyInterval(item.buyEvery);
    case 'keepsReserve':
    case 'isLongTerm':
      return item[field] ? t`Yes` : t`No`;
    case 'shelfLifeMonths':
      return item[field] === null ? null : formatShelfLife(item[field]);
    case 'calorieLabel':
      return formatCalories(item);
  }
}

/** Returns one line for each property that differs between `item` and `updatedItem`. */
export function describeChanges(
  item: Item,
  updatedItem: ImportedItem,
  context: DescriptionContext,
): string[] {
  const noValue = t({ message: 'none', context: 'a field without a value' });
  const lines = DESCRIBED_FIELDS.flatMap(field => {
    const before = formatField(item, field, context) ?? noValue;
    const after = formatField(updatedItem, field, context) ?? noValue;
    return before === after
      ? []
      : t`${{ fieldLabel: formatFieldLabel(field) }}: ${before} → ${after}`;
  });
  return lines.length > 0 ? lines : [t`Some dates or locations change`];
}

export function describeStockArea(item: ItemInput): string {
  if (item.pantryQty === 0)
    return item.reserveQty > 0
      ? t({ message: 'reserve', context: 'below a quantity' })
      : t`no stock`;
  return item.reserveQty > 0
    ? t`in total`
    : t({ message: 'pantry', context: 'below a quantity' });
}

/** `summary` says what the item is, and `figures` gives its pack and other numbers. */
export function describeNewItem(
  item: ImportedItem,
  { currency, today, locations }: DescriptionContext,
) {
  const { kind, pantryQty, reserveQty, weeklyUse, packSize, unit } = item;
  const earliestDate = formatEarliestDate(item, today);
  const summary = joinCaptions([
    formatKind(kind),
    formatStorageMode(kind, getStorageMode(item)),
    ...listLocationNames(item, locations),
  ]);
  const figures = joinCaptions([
    t`Pack of ${{ size: formatWithUnit(packSize, unit) }}`,
    hasPrice(item) && formatMoney(item.packPrice, currency),
    weeklyUse > 0 && t`${{ quantity: formatWithUnit(weeklyUse, unit) }} a week`,
    pantryQty > 0 &&
      reserveQty > 0 &&
      t`${{ quantity: formatWithUnit(reserveQty, unit) }} in reserve`,
    formatCalories(item),
    earliestDate && t`best before ${{ date: earliestDate }}`,
  ]);
  return { summary, figures };
}
