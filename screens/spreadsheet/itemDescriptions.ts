import type { CalendarDate } from '../../domain/common/dates';
import { compareStrings } from '../../domain/common/text';
import type { StorageLocation } from '../../domain/household/household';
import {
  getStorageMode,
  hasPrice,
  type ItemInput,
} from '../../domain/items/item';
import { formatCalories } from '../../domain/spreadsheet/cells/calorieCells';
import { formatCellText } from '../../domain/spreadsheet/cells/textMarker';
import {
  DETAIL_FIELDS,
  type DetailField,
  getDetailColumn,
} from '../../domain/spreadsheet/columns';
import type { ImportedItem } from '../../domain/spreadsheet/types';
import type { Item } from '../../domain/items/item';
import { formatShortDate } from '../../i18n/dates';
import { formatCategory, inflectUnit } from '../../i18n/labels';
import { formatCount, formatMoney, formatWithUnit } from '../../i18n/numbers';
import { FIELD_LABELS, KIND_LABELS, STORAGE_MODE_LABELS } from './fieldLabels';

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
const NONE = 'none';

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

/** A field with no case here is shown as the export writes it. */
function formatField(
  item: ImportedItem,
  field: DescribedField,
  { currency, today, locations }: DescriptionContext,
): string {
  switch (field) {
    case 'name':
    case 'barcode':
      return item[field] ?? NONE;
    case 'unit':
      return inflectUnit(1, item.unit);
    case 'location':
      return listLocationNames(item, locations).join(', ') || NONE;
    case 'bestBefore':
      return formatEarliestDate(item, today) ?? NONE;
    case 'category':
      return formatCategory(item.category);
    case 'pantryQty':
    case 'reserveQty':
    case 'packSize':
    case 'weeklyUse':
    case 'longTermGoal':
      return item[field] === null
        ? NONE
        : formatWithUnit(item[field], item.unit);
    case 'packPrice':
      return hasPrice(item) ? formatMoney(item.packPrice, currency) : NONE;
    case 'shelfLifeMonths':
      return item.shelfLifeMonths
        ? formatCount(item.shelfLifeMonths, 'month')
        : NONE;
    default:
      return formatCellText(getDetailColumn(field).format(item[field])) || NONE;
  }
}

/** Returns one line for each property that differs between `item` and `updatedItem`. */
export function describeChanges(
  item: Item,
  updatedItem: ImportedItem,
  context: DescriptionContext,
): string[] {
  const lines = DESCRIBED_FIELDS.flatMap(field => {
    const before = formatField(item, field, context);
    const after = formatField(updatedItem, field, context);
    return before === after
      ? []
      : `${FIELD_LABELS[field]}: ${before} → ${after}`;
  });
  return lines.length > 0 ? lines : ['Some dates or locations change'];
}

export function describeStockArea(item: ItemInput): string {
  if (item.pantryQty === 0) return item.reserveQty > 0 ? 'reserve' : 'no stock';
  return item.reserveQty > 0 ? 'in total' : 'pantry';
}

/** `summary` says what the item is, and `figures` gives its pack and other numbers. */
export function describeNewItem(
  item: ImportedItem,
  { currency, today, locations }: DescriptionContext,
) {
  const { kind, pantryQty, reserveQty, weeklyUse, packSize, unit } = item;
  const earliestDate = formatEarliestDate(item, today);
  const lines = [
    [
      KIND_LABELS[kind],
      STORAGE_MODE_LABELS[kind][getStorageMode(item)],
      ...listLocationNames(item, locations),
    ],
    [
      `Pack of ${formatWithUnit(packSize, unit)}`,
      hasPrice(item) && formatMoney(item.packPrice, currency),
      weeklyUse > 0 && `${formatWithUnit(weeklyUse, unit)} a week`,
      pantryQty > 0 &&
        reserveQty > 0 &&
        `${formatWithUnit(reserveQty, unit)} in reserve`,
      formatCellText(formatCalories(item.calorieLabel)),
      earliestDate && `best before ${earliestDate}`,
    ],
  ];
  const [summary, figures] = lines.map(parts =>
    parts.filter(Boolean).join(' · '),
  );
  return { summary, figures };
}
