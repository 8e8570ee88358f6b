import { getWeekStart } from '../weeks/calendar';
import type { CalendarDate } from '../common/dates';
import { subtractToZero } from '../common/decimal';
import { adjustBudget, type Budget, getBudget } from './budget';
import { calculateBudgetUse, getPurchasedLines } from './listTotals';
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
import { createWeekBudget } from './weekBudget';
import { getWeekStatus } from '../weeks/weekStatus';

export function getOpenList(records: Records): ShoppingList {
  if (!records.openList) throw new RuleError('notFound', 'openList is null');
  return records.openList;
}

export function patchOpenList(
  records: Records,
  changes: Partial<ShoppingList>,
): Records {
  return { ...records, openList: { ...getOpenList(records), ...changes } };
}

/** A list from an earlier week also spends the current week's budget, because it is filed where it is confirmed. */
export function getCurrentBudget(
  records: Records,
  today: CalendarDate,
): Budget {
  const { currentWeekIndex } = getWeekStatus(records, today);
  return getBudget(records.items, records.household, currentWeekIndex);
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
  { today }: OperationContext,
  list: Pick<
    ShoppingList,
    'id' | 'weekIndex' | 'oneOffLines' | 'removedLineKeys'
  >,
  keptLines: readonly ShoppingLine[],
): Records {
  const { items, household } = records;
  const { weekIndex, removedLineKeys } = list;
  const refreshedLines = keptLines.map(line =>
    refreshLine(line, getActiveItem(records, line.itemId)),
  );
  const budget = getCurrentBudget(records, today);
  const openList: ShoppingList = {
    ...list,
    weekStart: getWeekStart(household, weekIndex),
    status: 'open',
    budget: budget.available,
    savedBudget: household.savedBudget,
    lines: buildShoppingLines(
      items,
      household,
      weekIndex,
      refreshedLines,
      removedLineKeys,
      {
        budget,
        today,
      },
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
    oneOffLines: records.household.carriedOneOffLines,
  };
  const generated = buildOpenList(records, context, list, []);
  return list.oneOffLines.length === 0
    ? generated
    : patchHousehold(generated, { carriedOneOffLines: [] });
}

function isEditedByUser(line: ShoppingLine): boolean {
  return (
    line.checked || line.boughtPacks !== line.packs || line.source === 'manual'
  );
}

/** Rebuilds the open list around the lines that the user checked, edited, added or removed. */
export function updateList(
  records: Records,
  context: OperationContext,
): Records {
  const list = getOpenList(records);
  return buildOpenList(
    records,
    context,
    list,
    list.lines.filter(isEditedByUser),
  );
}

/** The one-off lines cannot be built again, so they carry to the next list. */
export function discardList(records: Records): Records {
  if (!records.openList) return records;
  const carriedOneOffLines = records.openList.oneOffLines.map(line => ({
    ...line,
    checked: false,
  }));
  return { ...patchHousehold(records, { carriedOneOffLines }), openList: null };
}

/** Returns the amount that `saveUp` sets aside: the week's unspent budget less the checked extras. */
export function getSaveUpAmount(list: ShoppingList, budget: Budget): number {
  const { usedBudget } = calculateBudgetUse(getPurchasedLines(list), budget);
  return subtractToZero(budget.unspent, usedBudget);
}

/** Moves the week's extra budget to `savedBudget`, and drops the unchecked extras that it paid for. */
export function saveUp(records: Records, context: OperationContext): Records {
  const list = getOpenList(records);
  const budget = getCurrentBudget(records, context.today);
  const saved = getSaveUpAmount(list, budget);
  const household = adjustBudget(records.household, saved, [
    createWeekBudget(budget.weekIndex, { saved }),
  ]);
  const keptLines = list.lines.filter(line =>
    line.group === 'extra' ? line.checked : isEditedByUser(line),
  );
  return buildOpenList({ ...records, household }, context, list, keptLines);
}

/** Stops charging earlier overspend to this and later weeks. An open list gets the budget that this frees. */
export function clearOverspend(
  records: Records,
  context: OperationContext,
): Records {
  const { weekIndex, overspend } = getCurrentBudget(records, context.today);
  const household = adjustBudget(records.household, 0, [
    createWeekBudget(weekIndex, { cleared: overspend }),
  ]);
  const cleared = { ...records, household };
  return cleared.openList ? updateList(cleared, context) : cleared;
}
