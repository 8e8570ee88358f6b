import type { CalendarDate } from '../common/dates';
import { multiplyDecimal, subtractToZero } from '../common/decimal';
import { ExtraAllocator } from '../reserve/ExtraAllocator';
import { countPacksNeeded, getReserveGoal, isBelowGoal } from '../reserve/goal';
import type { Household } from '../household/household';
import { hasPrice, type Item, sortByCategory } from '../items/item';
import { isPastDate } from '../stock/batches';
import { type Budget, getBudget } from './budget';
import { calculateBudgetUse } from './listTotals';
import {
  createLine,
  getLineKey,
  getLineQuantity,
  LINE_GROUPS,
  type LineGroup,
  reviseLine,
  type ShoppingLine,
} from './shoppingLine';

type BuildOptions = {
  /** Defaults to the budget of the list's week. */
  budget?: Budget;
  /** Without it, dates are not checked. */
  today?: CalendarDate;
};

/**
 * A due item is filled for its whole interval. An item that is not due and has
 * less than one week in the pantry is topped up to last until it is due.
 */
export function countRegularPacks(item: Item, weekIndex: number): number {
  const elapsedWeeks = weekIndex % item.buyEvery;
  if (elapsedWeeks > 0 && item.pantryQty >= item.weeklyUse) return 0;
  const needed = multiplyDecimal(item.weeklyUse, item.buyEvery - elapsedWeeks);
  return countPacksNeeded(item.pantryQty, needed, item.packSize);
}

/** The earliest dates leave first, so past-date stock in the reserve would be what is taken. */
export function canTakeFromReserve(
  line: ShoppingLine,
  item: Item,
  household: Household,
  today?: CalendarDate,
): boolean {
  if (line.group !== 'regular' || line.boughtPacks === 0) return false;
  const goal = getReserveGoal(item, household);
  const surplus = subtractToZero(item.reserveQty, goal);
  return (
    surplus >= getLineQuantity(line, item) &&
    !item.reserveBatches.some(batch => today && isPastDate(batch, item, today))
  );
}

function buildRegularLines(
  items: readonly Item[],
  household: Household,
  weekIndex: number,
  today?: CalendarDate,
): ShoppingLine[] {
  return items.flatMap(item => {
    const packs = countRegularPacks(item, weekIndex);
    if (packs === 0) return [];
    const line = createLine(item, 'regular', packs);
    return canTakeFromReserve(line, item, household, today)
      ? reviseLine(line, { source: 'reserve' })
      : line;
  });
}

function buildExtraLines(
  items: readonly Item[],
  household: Household,
  budget: Budget,
  keptLines: readonly ShoppingLine[],
): ShoppingLine[] {
  const allocator = new ExtraAllocator(items, household);
  const { usedBudget } = calculateBudgetUse(keptLines, budget);
  const isTargetUnlisted =
    allocator.getSavingsTarget() === budget.savingsTarget;
  const { packCounts } = allocator.allocateWeek(
    subtractToZero(budget.available, usedBudget),
    isTargetUnlisted ? budget.targetSavings : 0,
  );
  return [...packCounts].map(([{ item }, packCount]) =>
    createLine(item, 'extra', packCount),
  );
}

/** Orders lines by group, then by their item's category and name. */
export function sortLines(
  lines: readonly ShoppingLine[],
  items: readonly Item[],
): ShoppingLine[] {
  const lineItemIds = new Set(lines.map(line => line.itemId));
  const sortedItems = sortByCategory(
    items.filter(item => lineItemIds.has(item.id)),
  );
  return LINE_GROUPS.flatMap(group => {
    const linesByItemId = new Map<string, ShoppingLine>();
    for (const line of lines) {
      if (line.group === group) linesByItemId.set(line.itemId, line);
    }
    return sortedItems.flatMap(item => linesByItemId.get(item.id) ?? []);
  });
}

/**
 * `keptLines` are returned unchanged: each replaces its item's line in its
 * group, and the extra ones are paid for first. No line is built for
 * `removedLineKeys`.
 */
export function buildShoppingLines(
  items: readonly Item[],
  household: Household,
  weekIndex: number,
  keptLines: readonly ShoppingLine[] = [],
  removedLineKeys: readonly string[] = [],
  { budget = getBudget(items, household, weekIndex), today }: BuildOptions = {},
): ShoppingLine[] {
  const excludedLineKeys = new Set([
    ...keptLines.map(getLineKey),
    ...removedLineKeys,
  ]);
  const getUnlistedItems = (group: LineGroup) =>
    items.filter(
      item =>
        !item.archived &&
        !excludedLineKeys.has(getLineKey({ group, itemId: item.id })),
    );

  const regularLines = buildRegularLines(
    getUnlistedItems('regular'),
    household,
    weekIndex,
    today,
  );
  const extraLines = buildExtraLines(
    getUnlistedItems('extra'),
    household,
    budget,
    keptLines,
  );
  return sortLines([...keptLines, ...regularLines, ...extraLines], items);
}

/** Returns the items below their goal that Reserve extra and the forecast skip for lack of a price. */
export function findUnpricedItems(
  items: readonly Item[],
  household: Household,
): Item[] {
  return items.filter(
    item => !item.archived && !hasPrice(item) && isBelowGoal(item, household),
  );
}

/** Changes whenever an input of `buildShoppingLines` changes. */
export function getListInputVersion(
  items: readonly Item[],
  household: Household,
): string {
  const revisionSum = items.reduce((sum, item) => sum + item.revision, 0);
  const { targetMonths, weeklyExtraBudget, isLivingOnReserve } = household;
  const budget = isLivingOnReserve ? 'paused' : weeklyExtraBudget;
  return [items.length, revisionSum, targetMonths, budget].join('/');
}
