import { hasPrice } from '../domain/items/item';
import {
  calculateListTotals,
  type ListTotals,
} from '../domain/shopping/listTotals';
import {
  getLineCost,
  LINE_GROUPS,
  type LineGroup,
  type ShoppingLine,
  type ShoppingList,
} from '../domain/shopping/shoppingLine';
import { isMeasuredUnit } from '../domain/units/units';
import { formatLongDate } from './dates';
import {
  formatCount,
  formatMoney,
  formatNumber,
  formatWithUnit,
} from './numbers';

type Pack = Pick<ShoppingLine, 'packSize' | 'unit'>;

export const GROUP_TITLES: Record<LineGroup, string> = {
  regular: 'Regular',
  extra: 'Reserve extra',
};

function isSingleUnit({ packSize, unit }: Pack): boolean {
  return packSize === 1 && !isMeasuredUnit(unit);
}

/** "2 L pack", "Pack of 12 pieces", "1 loaf". */
export function formatPack(pack: Pack): string {
  const quantity = formatWithUnit(pack.packSize, pack.unit);
  if (isSingleUnit(pack)) return quantity;
  return isMeasuredUnit(pack.unit) ? `${quantity} pack` : `Pack of ${quantity}`;
}

/** "4 × 2 L", "2 × 12 pieces", "3 loaves". One pack reads as in `formatPack`. */
export function formatBoughtPacks(line: ShoppingLine): string {
  const { boughtPacks, packSize, unit } = line;
  if (boughtPacks === 1) return formatPack(line);
  return isSingleUnit(line)
    ? formatWithUnit(boughtPacks, unit)
    : `${formatNumber(boughtPacks)} × ${formatWithUnit(packSize, unit)}`;
}

export function formatLineCost(line: ShoppingLine, currency: string): string {
  return hasPrice(line) ? formatMoney(getLineCost(line), currency) : 'No price';
}

/** "Total $35.49", or "Total at least $35.49" when a line has no price. */
export function formatTotal(totals: ListTotals, currency: string): string {
  const label = totals.unpricedLineCount > 0 ? 'Total at least' : 'Total';
  return `${label} ${formatMoney(totals.totalCost, currency)}`;
}

/** Returns null when every line has a price. */
export function formatUnpricedCount({ unpricedLineCount }: ListTotals) {
  return unpricedLineCount > 0
    ? `${formatCount(unpricedLineCount, 'price')} missing`
    : null;
}

function formatLineText(line: ShoppingLine, currency: string): string {
  const mark = line.checked ? '[x]' : '[ ]';
  return `${mark} ${line.name} · ${formatBoughtPacks(line)} · ${formatLineCost(line, currency)}`;
}

/** Returns an open list as plain text, without empty groups or lines of 0 packs. */
export function formatListText(list: ShoppingList, currency: string): string {
  const totals = calculateListTotals(list);
  const groupBlocks = LINE_GROUPS.flatMap(group => {
    const lineTexts = list.lines
      .filter(line => line.group === group && line.boughtPacks > 0)
      .map(line => formatLineText(line, currency));
    if (lineTexts.length === 0) return [];
    const cost = formatMoney(totals[`${group}Cost`], currency);
    return [`${GROUP_TITLES[group]} · ${cost}`, ...lineTexts].join('\n');
  });
  return [
    `Shopping list · week of ${formatLongDate(list.weekStart)}`,
    ...groupBlocks,
    [formatTotal(totals, currency), formatUnpricedCount(totals)]
      .filter(Boolean)
      .join(' · '),
  ].join('\n\n');
}
