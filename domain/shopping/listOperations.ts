import { getWeekStart } from '../weeks/calendar';
import { addDecimals, subtractToZero } from '../common/decimal';
import { getRemainingBudget, getSpentBudget } from '../household/household';
import { sumLineCosts } from './listTotals';
import {
  getActiveItem,
  type OperationContext,
  patchHousehold,
  type Records,
} from '../records';
import { RuleError } from '../RuleError';
import {
  refreshLine,
  type ShoppingLine,
  type ShoppingList,
} from './shoppingLine';
import { buildShoppingLines, getListInputVersion } from './shoppingList';
import { getWeekStatus } from '../weeks/weekStatus';

export function getOpenList(records: Records): ShoppingList {
  if (!records.openList) throw new RuleError('notFound', 'openList is null');
  return records.openList;
}

/** True when an item, the target or the budget has changed since the lines were built. */
export function isListOutdated({ openList, items, household }: Records) {
  return (
    openList !== null &&
    openList.inputVersion !== getListInputVersion(items, household)
  );
}

function buildOpenList(
  records: Records,
  list: Pick<ShoppingList, 'id' | 'weekIndex' | 'removedLineKeys'>,
  keptLines: readonly ShoppingLine[],
): Records {
  const { items, household } = records;
  const { weekIndex, removedLineKeys } = list;
  const refreshedLines = keptLines.map(line =>
    refreshLine(line, getActiveItem(records, line.itemId)),
  );
  const openList: ShoppingList = {
    ...list,
    weekStart: getWeekStart(household, weekIndex),
    status: 'open',
    budget: getRemainingBudget(household, weekIndex),
    savedBudget: household.savedBudget,
    lines: buildShoppingLines(
      items,
      household,
      weekIndex,
      refreshedLines,
      removedLineKeys,
    ),
    inputVersion: getListInputVersion(items, household),
    outcome: null,
    confirmedOn: null,
    isOffList: false,
    earlierShopWeekIndexes: [],
    earlierPurchases: [],
    isPutAway: false,
  };
  return { ...records, openList };
}

export function generateList(
  records: Records,
  context: OperationContext,
): Records {
  if (records.openList) {
    const message = `list ${records.openList.id} is still open`;
    throw new RuleError('listAlreadyOpen', message);
  }
  const list = {
    id: context.createId(),
    weekIndex: getWeekStatus(records, context.today).currentWeekIndex,
    removedLineKeys: [],
  };
  return buildOpenList(records, list, []);
}

function isEditedByUser(line: ShoppingLine): boolean {
  return (
    line.checked || line.boughtPacks !== line.packs || line.source === 'manual'
  );
}

/** Rebuilds the open list around the lines that the user ticked, edited, added or removed. */
export function updateList(records: Records): Records {
  const list = getOpenList(records);
  return buildOpenList(records, list, list.lines.filter(isEditedByUser));
}

export function discardList(records: Records): Records {
  return { ...records, openList: null };
}

export function addExtraSpending(
  records: Records,
  weekIndex: number,
  amount: number,
): Records {
  const spentBudget = getSpentBudget(records.household, weekIndex);
  const extraSpending = { weekIndex, amount: addDecimals(spentBudget, amount) };
  return patchHousehold(records, { extraSpending });
}

/** Returns the amount that `saveUp` sets aside: the week's budget less the ticked extras. */
export function getSaveUpAmount({ household, openList }: Records): number {
  if (!openList) return 0;
  const checkedLines = openList.lines.filter(line => line.checked);
  return subtractToZero(
    getRemainingBudget(household, openList.weekIndex),
    sumLineCosts(checkedLines, household.savedBudget).usedBudget,
  );
}

/** Moves the week's extra budget to `savedBudget`, and drops the unticked extras that it paid for. */
export function saveUp(records: Records): Records {
  const list = getOpenList(records);
  const amount = getSaveUpAmount(records);
  const savedBudget = addDecimals(records.household.savedBudget, amount);
  const saved = patchHousehold(
    addExtraSpending(records, list.weekIndex, amount),
    { savedBudget },
  );
  const keptLines = list.lines.filter(line =>
    line.group === 'extra' ? line.checked : isEditedByUser(line),
  );
  // Undoing the previous confirm would restore an older savedBudget and lose this amount.
  return buildOpenList({ ...saved, confirmUndo: null }, list, keptLines);
}
