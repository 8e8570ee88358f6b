import { msg, plural, t } from '@lingui/core/macro';
import { hasPrice } from '../domain/items/item';
import {
  type Aisle,
  filterAisles,
  getAisleLines,
  type ShopLayout,
} from '../domain/shopping/aisles';
import {
  calculateListTotals,
  type ListTotals,
  sumLineCosts,
} from '../domain/shopping/listTotals';
import type { OneOffLine } from '../domain/shopping/oneOffLine';
import {
  hasSamePack,
  isFromReserve,
  type LineGroup,
  type ShoppingLine,
  type ShoppingList,
} from '../domain/shopping/shoppingLine';
import { isMeasuredUnit } from '../domain/units/units';
import { joinCaptions } from './lists';
import { formatLongDate } from './dates';
import { formatCategory } from './labels';
import { formatMoney, formatNumber, formatWithUnit } from './numbers';

type Pack = Pick<ShoppingLine, 'packSize' | 'unit'>;

export type ListSection = LineGroup | 'oneOff';

const SECTION_TITLES = {
  regular: msg({
    message: 'Regular',
    context: 'list section of usual purchases',
  }),
  extra: msg`Reserve extra`,
  oneOff: msg`One-offs`,
  reserve: msg`Take from reserve`,
};

export function getSectionTitle(section: ListSection | 'reserve'): string {
  return t(SECTION_TITLES[section]);
}

function isSingleUnit({ packSize, unit }: Pack): boolean {
  return packSize === 1 && !isMeasuredUnit(unit);
}

/** "2 L pack", "Pack of 12 pieces", "1 loaf". */
export function formatPack(pack: Pack): string {
  const quantity = formatWithUnit(pack.packSize, pack.unit);
  if (isSingleUnit(pack)) return quantity;
  return isMeasuredUnit(pack.unit)
    ? t`${quantity} pack`
    : t`Pack of ${quantity}`;
}

/** "4 × 2 L", "2 × 12 pieces", "3 loaves". One pack reads as in `formatPack`. */
export function formatBoughtPacks(line: ShoppingLine): string {
  const { boughtPacks, packSize, unit } = line;
  if (line.hasMixedSizes) {
    return t`${{ quantity: formatWithUnit(packSize, unit) }} in mixed sizes`;
  }
  if (boughtPacks === 1) return formatPack(line);
  return isSingleUnit(line)
    ? formatWithUnit(boughtPacks, unit)
    : `${formatNumber(boughtPacks)} × ${formatWithUnit(packSize, unit)}`;
}

/** The packs of one item's lines: "5 × 1 kg", or "2 × 1 kg + 5 kg pack" for two sizes. */
export function formatItemPacks(lines: readonly ShoppingLine[]): string {
  const [line, otherLine] = lines;
  const isMixed = lines.some(each => each.hasMixedSizes);
  if (!line || !otherLine || isMixed || !hasSamePack(line, otherLine)) {
    return lines.map(formatBoughtPacks).join(' + ');
  }
  const boughtPacks = line.boughtPacks + otherLine.boughtPacks;
  return formatBoughtPacks({ ...line, boughtPacks });
}

/** As `formatItemPacks`, with one pack as its bare size, for a narrow column: "500 g". */
export function formatShortItemPacks(lines: readonly ShoppingLine[]): string {
  const [line, otherLine] = lines;
  return line?.boughtPacks === 1 && !otherLine
    ? formatWithUnit(line.packSize, line.unit)
    : formatItemPacks(lines);
}

/** Says how many of an item's packs are extras. Undefined when none are. */
export function formatExtraShare(lines: readonly ShoppingLine[]) {
  const packCount = lines.find(line => line.group === 'extra')?.boughtPacks;
  if (!packCount) return undefined;
  return lines.length === 1
    ? t`For the reserve`
    : plural(packCount, {
        one: `# for the reserve`,
        other: `# for the reserve`,
      });
}

function formatItemCost(lines: readonly ShoppingLine[], currency: string) {
  if (lines.every(isFromReserve)) return getSectionTitle('reserve');
  return lines.every(hasPrice)
    ? formatMoney(sumLineCosts(lines).totalCost, currency)
    : t`No price`;
}

export function formatLineCost(line: ShoppingLine, currency: string): string {
  return formatItemCost([line], currency);
}

export function formatOneOffPrice({ price }: OneOffLine, currency: string) {
  return price > 0 ? formatMoney(price, currency) : t`No price`;
}

/** "Total $35.49", or "Total at least $35.49" when a line has no price. "No total" when none has. */
export function formatTotal(totals: ListTotals, currency: string): string {
  const amount = formatMoney(totals.totalCost, currency);
  if (totals.unpricedLineCount === 0) return t`Total ${amount}`;
  return totals.totalCost > 0 ? t`Total at least ${amount}` : t`No total`;
}

/** Returns null when every line has a price. */
export function formatUnpricedCount({ unpricedLineCount }: ListTotals) {
  return unpricedLineCount > 0
    ? plural(unpricedLineCount, {
        one: `# price missing`,
        other: `# prices missing`,
      })
    : null;
}

const formatMark = (isChecked: boolean) =>
  isChecked ? ('[x]' as const) : '[ ]';
const hasPacks = (line: ShoppingLine) => line.boughtPacks > 0;

function formatItemText(lines: readonly ShoppingLine[], currency: string) {
  const mark = formatMark(lines.every(line => line.checked));
  return `${mark} ${lines[0]?.name} · ${formatItemPacks(lines)} · ${formatItemCost(lines, currency)}`;
}

function formatOneOffText(line: OneOffLine, currency: string): string {
  return `${formatMark(line.checked)} ${line.name} · ${formatOneOffPrice(line, currency)}`;
}

/** Joins the list's title, the sections that have lines, and its total. */
function joinSections(
  list: ShoppingList,
  sections: readonly { title: string; lineTexts: string[] }[],
  currency: string,
): string {
  const totals = calculateListTotals(list);
  return [
    t`Shopping list · week of ${{ date: formatLongDate(list.weekStart) }}`,
    ...sections
      .filter(({ lineTexts }) => lineTexts.length > 0)
      .map(({ title, lineTexts }) => [title, ...lineTexts].join('\n')),
    joinCaptions([formatTotal(totals, currency), formatUnpricedCount(totals)]),
  ].join('\n\n');
}

/** Returns an open list as plain text in its groups, without lines of 0 packs. */
export function formatListText(
  list: ShoppingList,
  aisles: readonly Aisle[],
  currency: string,
): string {
  const totals = calculateListTotals(list);
  const lines = getAisleLines(aisles).filter(hasPacks);
  const createGroup = (group: LineGroup) => ({
    title: `${getSectionTitle(group)} · ${formatMoney(totals[`${group}Cost`], currency)}`,
    lineTexts: lines
      .filter(line => line.group === group)
      .map(line => formatItemText([line], currency)),
  });
  const oneOffSection = {
    title: getSectionTitle('oneOff'),
    lineTexts: list.oneOffLines.map(line => formatOneOffText(line, currency)),
  };
  return joinSections(
    list,
    [createGroup('regular'), oneOffSection, createGroup('extra')],
    currency,
  );
}

/** Returns an open list as plain text in the layout of "In the store", without lines of 0 packs. */
export function formatShopText(
  list: ShoppingList,
  { aisles, oneOffLines, reserveLines }: ShopLayout,
  currency: string,
): string {
  const sections = [
    ...filterAisles(aisles, hasPacks).map(({ category, lineGroups }) => ({
      title: formatCategory(category),
      lineTexts: lineGroups.map(lines => formatItemText(lines, currency)),
    })),
    {
      title: getSectionTitle('oneOff'),
      lineTexts: oneOffLines.map(line => formatOneOffText(line, currency)),
    },
    {
      title: getSectionTitle('reserve'),
      lineTexts: reserveLines
        .filter(hasPacks)
        .map(
          line =>
            `${formatMark(line.checked)} ${line.name} · ${formatBoughtPacks(line)}`,
        ),
    },
  ];
  return joinSections(list, sections, currency);
}
