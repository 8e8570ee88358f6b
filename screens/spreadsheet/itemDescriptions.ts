import type { CalendarDate } from '../../domain/common/dates';
import { formatShortDate } from '../../i18n/dates';
import { formatCount, formatMoney, formatWithUnit } from '../../i18n/numbers';
import { hasPrice, type ItemInput } from '../../domain/items/item';
import { BUY_INTERVAL_LABELS } from '../../domain/spreadsheet/exportSpreadsheet';
import type { ImportPlan } from '../../domain/spreadsheet/planning/planImport';
import { DETAIL_FIELDS } from '../../domain/spreadsheet/planning/mergeRows';
import type { ImportedItem } from '../../domain/spreadsheet/types';
import { compareStrings } from '../../domain/common/text';
import { FIELD_LABELS } from './fieldLabels';

const UPDATED_FIELDS = ['pantryQty', 'reserveQty', ...DETAIL_FIELDS] as const;

function formatField(
  item: ItemInput,
  field: (typeof UPDATED_FIELDS)[number],
  currency: string,
): string {
  switch (field) {
    case 'pantryQty':
    case 'reserveQty':
    case 'packSize':
    case 'weeklyUse':
      return formatWithUnit(item[field], item.unit);
    case 'packPrice':
      return hasPrice(item) ? formatMoney(item.packPrice, currency) : 'none';
    case 'buyEvery':
      return BUY_INTERVAL_LABELS[item.buyEvery];
    case 'keepsReserve':
      return item.keepsReserve ? 'yes' : 'no';
    case 'shelfLifeMonths':
      return item.shelfLifeMonths
        ? formatCount(item.shelfLifeMonths, 'month')
        : 'none';
    default:
      return item[field] ?? 'none';
  }
}

function formatEarliestDate(
  item: ImportedItem,
  today: CalendarDate,
): string | undefined {
  const [date] = item.reserveBatches
    .flatMap(batch => batch.bestBefore ?? [])
    .sort(compareStrings);
  return date && formatShortDate(date, today);
}

function describeDateChange(
  item: ImportedItem,
  updatedItem: ImportedItem,
  today: CalendarDate,
): string[] {
  const before = formatEarliestDate(item, today) ?? 'none';
  const after = formatEarliestDate(updatedItem, today) ?? 'none';
  if (before !== after) return [`Best before: ${before} → ${after}`];
  const hasOnlyNewDates =
    item.reserveBatches !== updatedItem.reserveBatches &&
    item.reserveQty === updatedItem.reserveQty;
  return hasOnlyNewDates ? ['Some reserve dates change'] : [];
}

/** Returns one line for each property that the import changes. */
export function describeChanges(
  { item, changes }: ImportPlan['updates'][number],
  currency: string,
  today: CalendarDate,
): string[] {
  const updatedItem = { ...item, ...changes };
  const fieldChanges = UPDATED_FIELDS.filter(
    field => item[field] !== updatedItem[field],
  ).map(field => {
    const before = formatField(item, field, currency);
    const after = formatField(updatedItem, field, currency);
    return `${FIELD_LABELS[field]}: ${before} → ${after}`;
  });
  return [...fieldChanges, ...describeDateChange(item, updatedItem, today)];
}

export function describeStockLocation(item: ItemInput): string {
  if (item.pantryQty === 0) return item.reserveQty > 0 ? 'reserve' : 'no stock';
  return item.reserveQty > 0 ? 'in total' : 'pantry';
}

export function describeNewItem(
  item: ImportedItem,
  currency: string,
  today: CalendarDate,
): string {
  const { pantryQty, reserveQty, weeklyUse, unit } = item;
  const earliestDate = formatEarliestDate(item, today);
  return [
    item.category,
    pantryQty > 0 &&
      reserveQty > 0 &&
      `${formatWithUnit(reserveQty, unit)} in reserve`,
    earliestDate && `best before ${earliestDate}`,
    weeklyUse > 0 && `${formatWithUnit(weeklyUse, unit)} a week`,
    hasPrice(item) && formatMoney(item.packPrice, currency),
  ]
    .filter(Boolean)
    .join(' · ');
}
