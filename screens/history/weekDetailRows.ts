import { addDecimals, multiplyDecimal } from '../../domain/common/decimal';
import { formatMoney, formatWithUnit } from '../../i18n/numbers';
import type { WeekSummary } from '../../domain/weeks/history';
import {
  getNormalizedName,
  hasPrice,
  type Item,
} from '../../domain/items/item';
import {
  getLineCost,
  type LineGroup,
} from '../../domain/shopping/shoppingLine';
import { compareStrings } from '../../domain/common/text';
import type { ConsumptionEntry } from '../../domain/weeks/weekClose';
import type { ColorToken } from '../../theme/colors';

export type Detail = {
  itemId: string;
  title: string;
  value: string;
  caption?: string;
  valueColor?: ColorToken;
};

export type WeekDetailRow = { key: string } & (
  { type: 'heading'; title: string } | { type: 'detail'; detail: Detail }
);

function createSection(title: string, details: Detail[]): WeekDetailRow[] {
  if (details.length === 0) return [];
  const sortedDetails = details.sort((left, right) =>
    compareStrings(
      getNormalizedName(left.title),
      getNormalizedName(right.title),
    ),
  );
  return [
    { type: 'heading', key: title, title },
    ...sortedDetails.map((detail, index): WeekDetailRow => ({
      type: 'detail',
      key: `${title}/${index}`,
      detail,
    })),
  ];
}

/** `itemsById` includes archived items, so a deleted item keeps its name. */
export function buildWeekDetailRows(
  { purchases, consumption, shortfalls }: WeekSummary,
  itemsById: ReadonlyMap<string, Item>,
  currency: string,
): WeekDetailRow[] {
  const getName = ({ itemId }: ConsumptionEntry) =>
    itemsById.get(itemId)?.name ?? 'Deleted item';

  const describeShortfall = (entry: ConsumptionEntry): Detail => ({
    itemId: entry.itemId,
    title: getName(entry),
    value: `${formatWithUnit(entry.shortfall, entry.unit)} short`,
    valueColor: 'danger',
  });
  const describePurchases = (group: LineGroup): Detail[] =>
    purchases
      .filter(line => line.group === group)
      .map(line => ({
        itemId: line.itemId,
        title: line.name,
        caption: formatWithUnit(
          multiplyDecimal(line.packSize, line.boughtPacks),
          line.unit,
        ),
        value: hasPrice(line)
          ? formatMoney(getLineCost(line), currency)
          : 'No price',
      }));
  const describeUse = (entry: ConsumptionEntry): Detail[] => {
    const { fromPantry, fromReserve, unit } = entry;
    const quantity = addDecimals(fromPantry, fromReserve);
    if (quantity === 0) return [];
    const caption =
      fromReserve > 0
        ? `${formatWithUnit(fromReserve, unit)} from the reserve`
        : undefined;
    return [
      {
        itemId: entry.itemId,
        title: getName(entry),
        caption,
        value: formatWithUnit(quantity, unit),
      },
    ];
  };

  return [
    ...createSection('Ran short', shortfalls.map(describeShortfall)),
    ...createSection('Bought for the reserve', describePurchases('extra')),
    ...createSection('Bought for the pantry', describePurchases('regular')),
    ...createSection('Used', consumption.flatMap(describeUse)),
  ];
}
