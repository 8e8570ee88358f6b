import { t } from '@lingui/core/macro';
import { addDecimals, multiplyDecimal } from '../../domain/common/decimal';
import { formatWithUnit } from '../../i18n/numbers';
import {
  formatLineCost,
  formatOneOffPrice,
  getSectionTitle,
} from '../../i18n/shoppingList';
import type { WeekSummary } from '../../domain/weeks/history';
import { getNormalizedName, type Item } from '../../domain/items/item';
import {
  type LineGroup,
  type ShoppingLine,
} from '../../domain/shopping/shoppingLine';
import type { OneOffLine } from '../../domain/shopping/oneOffLine';
import { createSection } from '../../domain/common/sections';
import { compareStrings } from '../../domain/common/text';
import type { ConsumptionEntry, Discard } from '../../domain/weeks/weekClose';
import type { ColorToken } from '../../theme/colors';
import { createHeading, type HeadingRow } from '../common/headingRow';

export type Detail = {
  /** Absent for a one-off line. */
  itemId?: string;
  title: string;
  value: string;
  caption?: string;
  valueColor?: ColorToken;
};

export type WeekDetailRow = { key: string } & (
  HeadingRow | { type: 'detail'; detail: Detail }
);

function formatLineQuantity({ packSize, boughtPacks, unit }: ShoppingLine) {
  return formatWithUnit(multiplyDecimal(packSize, boughtPacks), unit);
}

function createDetailSection(title: string, details: Detail[]) {
  const sortedDetails = details.sort((left, right) =>
    compareStrings(
      getNormalizedName(left.title),
      getNormalizedName(right.title),
    ),
  );
  return createSection<WeekDetailRow>(
    createHeading(title),
    sortedDetails.map((detail, index): WeekDetailRow => ({
      type: 'detail',
      key: `${title}/${index}`,
      detail,
    })),
  );
}

/** `itemsById` includes archived items, so a deleted item keeps its name. */
export function buildWeekDetailRows(
  {
    purchases,
    transfers,
    oneOffPurchases,
    offListPurchases,
    consumption,
    shortfalls,
    discards,
  }: WeekSummary,
  itemsById: ReadonlyMap<string, Item>,
  currency: string,
): WeekDetailRow[] {
  const getName = ({ itemId }: { itemId: string }) =>
    itemsById.get(itemId)?.name ?? t`Deleted item`;

  const describeShortfall = (entry: ConsumptionEntry): Detail => ({
    itemId: entry.itemId,
    title: getName(entry),
    value: t`${{ quantity: formatWithUnit(entry.shortfall, entry.unit) }} short`,
    valueColor: 'danger',
  });
  const describeTransfer = (line: ShoppingLine): Detail => ({
    itemId: line.itemId,
    title: line.name,
    value: formatLineQuantity(line),
  });
  const describePurchase = (line: ShoppingLine): Detail => ({
    itemId: line.itemId,
    title: line.name,
    caption: formatLineQuantity(line),
    value: formatLineCost(line, currency),
  });
  const describeOneOff = (line: OneOffLine): Detail => ({
    title: line.name,
    value: formatOneOffPrice(line, currency),
  });
  const describePurchases = (group: LineGroup) =>
    purchases.filter(line => line.group === group).map(describePurchase);
  const describeDiscard = (discard: Discard): Detail => ({
    itemId: discard.itemId,
    title: getName(discard),
    value: formatWithUnit(discard.quantity, discard.unit),
  });
  const describeUse = (entry: ConsumptionEntry): Detail[] => {
    const { fromPantry, fromReserve, unit } = entry;
    const quantity = addDecimals(fromPantry, fromReserve);
    if (quantity === 0) return [];
    const caption =
      fromReserve > 0
        ? t`${{ quantity: formatWithUnit(fromReserve, unit) }} from the reserve`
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
    ...createDetailSection(t`Ran short`, shortfalls.map(describeShortfall)),
    ...createDetailSection(
      t`Bought for the reserve`,
      describePurchases('extra'),
    ),
    ...createDetailSection(
      t`Bought off the list`,
      offListPurchases.map(describePurchase),
    ),
    ...createDetailSection(
      t`Bought for the pantry`,
      describePurchases('regular'),
    ),
    ...createDetailSection(
      getSectionTitle('oneOff'),
      oneOffPurchases.map(describeOneOff),
    ),
    ...createDetailSection(
      t`Taken from the reserve`,
      transfers.map(describeTransfer),
    ),
    ...createDetailSection(t`Past its date`, discards.map(describeDiscard)),
    ...createDetailSection(
      t({ message: 'Used', context: 'consumed in the week' }),
      consumption.flatMap(describeUse),
    ),
  ];
}
