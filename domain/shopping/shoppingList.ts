import { multiplyDecimal, subtractToZero } from '../common/decimal';
import { ExtraAllocator } from '../reserve/ExtraAllocator';
import { countPacksNeeded, isBelowGoal } from '../reserve/goal';
import { getRemainingBudget, type Household } from '../household/household';
import { hasPrice, type Item, sortByCategory } from '../items/item';
import { sumLineCosts } from './listTotals';
import {
  createLine,
  getLineKey,
  LINE_GROUPS,
  type LineGroup,
  type ShoppingLine,
} from './shoppingLine';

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

function buildRegularLines(items: readonly Item[], weekIndex: number) {
  const lines: ShoppingLine[] = [];
  for (const item of items) {
    const packs = countRegularPacks(item, weekIndex);
    if (packs > 0) lines.push(createLine(item, 'regular', packs));
  }
  return lines;
}

function buildExtraLines(
  items: readonly Item[],
  household: Household,
  budget: number,
  savedBudget: number,
): ShoppingLine[] {
  const allocator = new ExtraAllocator(items, household);
  const week = allocator.allocateWeek(budget, savedBudget);
  const lines: ShoppingLine[] = [];
  week.packCounts.forEach((packCount, candidate) => {
    const line = createLine(candidate.item, 'extra', packCount);
    const isPaidFromSavings = candidate === week.savingsPack;
    lines.push(isPaidFromSavings ? { ...line, source: 'savings' } : line);
  });
  return lines;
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
 * Builds the week's lines. `keptLines` are returned unchanged: each stands in
 * for its item in its group, and the extra ones are paid for first. No line
 * is built for a key in `removedLineKeys`.
 */
export function buildShoppingLines(
  items: readonly Item[],
  household: Household,
  weekIndex: number,
  keptLines: readonly ShoppingLine[] = [],
  removedLineKeys: readonly string[] = [],
): ShoppingLine[] {
  const settledKeys = new Set([
    ...keptLines.map(getLineKey),
    ...removedLineKeys,
  ]);
  const getUnlistedItems = (group: LineGroup) =>
    items.filter(
      item =>
        !item.archived &&
        !settledKeys.has(getLineKey({ group, itemId: item.id })),
    );
  const keptCosts = sumLineCosts(keptLines, household.savedBudget);
  const isSavingsPackKept = keptLines.some(line => line.source === 'savings');

  const regularLines = buildRegularLines(
    getUnlistedItems('regular'),
    weekIndex,
  );
  const extraLines = buildExtraLines(
    getUnlistedItems('extra'),
    household,
    subtractToZero(
      getRemainingBudget(household, weekIndex),
      keptCosts.usedBudget,
    ),
    isSavingsPackKept ? 0 : household.savedBudget,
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
  const { targetMonths, weeklyExtraBudget } = household;
  return [items.length, revisionSum, targetMonths, weeklyExtraBudget].join('/');
}
