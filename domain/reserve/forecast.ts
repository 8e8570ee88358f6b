import { getBudgetLimit } from '../household/currency';
import {
  fromHundredths,
  multiplyDecimal,
  subtractToZero,
  sumDecimals,
} from '../common/decimal';
import { ExtraAllocator, type PackCounts } from './ExtraAllocator';
import { countPacksToGoal, getReserveGoal } from './goal';
import type { Household } from '../household/household';
import { hasPrice, type Item } from '../items/item';
import {
  getReserveGroup,
  getSumDivisor,
  type ReserveGroup,
  type ReserveSummary,
  summarizeSums,
  sumReserve,
} from './reserve';
import {
  calculateBudget,
  chargeBudget,
  projectNextShop,
  settleBudget,
} from '../shopping/budget';
import { findUnpricedItems } from '../shopping/shoppingList';
import { runToCompletion, type Task } from '../common/task';

const MAX_FORECAST_WEEK_COUNT = 520;
/** A forecast has a date only when the priced items alone bring progress this far. */
const MIN_DATED_PROGRESS = 0.5;
const PREFERRED_GROUPS = ['food', 'longTerm'] as const;

export type ForecastStatus =
  | 'onTrack'
  | 'goalReached'
  | 'noGoal'
  /** Items without a price make up all that is left to buy, or too much of the goal for a date to mean anything. */
  | 'noPrices'
  | 'noBudget'
  | 'beyondLimit';

export type Forecast = {
  status: ForecastStatus;
  weeklyExtraBudget: number;
  /** The weekly shops left until every priced item is at its goal, or null when unknown. */
  weekCount: number | null;
  unpricedItemCount: number;
  remainingCost: number;
  /** The first of food, long-term storage and supplies that has a goal. */
  projectedKind: ReserveGroup;
  /** The reserve of `projectedKind` now, at index 0, and after each weekly shop. */
  projection: ReserveSummary[];
};

/** Returns the shops until every priced item is at its goal, or null beyond `maxWeekCount`. */
function* simulateShops(
  items: readonly Item[],
  household: Household,
  maxWeekCount: number,
  onShop?: (packCounts: PackCounts) => void,
): Task<number | null> {
  const allocator = new ExtraAllocator(items, household);
  const firstShop = projectNextShop(household);
  let projected = firstShop.household;
  let weekCount = 0;
  for (; !allocator.isFinished(); weekCount++) {
    if (weekCount === maxWeekCount) return null;
    yield;
    const weekIndex = firstShop.weekIndex + weekCount;
    const budget = calculateBudget(
      projected,
      weekIndex,
      allocator.getSavingsTarget(),
    );
    const { packCounts, savingsPack, unspentBudget } = allocator.allocateWeek(
      budget.available,
      budget.targetSavings,
    );
    const use = {
      usedBudget: subtractToZero(budget.available, unspentBudget),
      usedSavings: savingsPack?.item.packPrice ?? 0,
    };
    const charged = chargeBudget(projected, budget, use, 1);
    projected = settleBudget(charged, weekIndex).household;
    onShop?.(packCounts);
  }
  return weekCount;
}

function* projectShops(
  items: readonly Item[],
  household: Household,
  group: ReserveGroup,
) {
  const sums = sumReserve(items, household, group);
  yield;
  const projection = [summarizeSums(sums)];

  const recordShop = (packCounts: PackCounts) => {
    packCounts.forEach((packCount, { item, packSize, reserve, goal }) => {
      if (getReserveGroup(item) !== group) return;
      const added = packCount * packSize;
      const divisor = getSumDivisor(item);
      const excess = Math.max(0, reserve - goal);
      sums.stock += fromHundredths(added) / divisor;
      sums.reserveTowardGoal += fromHundredths(added - excess) / divisor;
    });
    projection.push(summarizeSums(sums));
  };

  const weekCount = yield* simulateShops(
    items,
    household,
    MAX_FORECAST_WEEK_COUNT,
    recordShop,
  );
  return { weekCount, projection };
}

function calculateRemainingCost(items: readonly Item[], household: Household) {
  return sumDecimals(
    items
      .filter(item => !item.archived)
      .map(item =>
        multiplyDecimal(item.packPrice, countPacksToGoal(item, household)),
      ),
  );
}

/** Forecasts a household that shops every week, buys the whole list and never taps "Save up". */
export function* calculateForecast(
  items: readonly Item[],
  household: Household,
): Task<Forecast> {
  const { weeklyExtraBudget } = household;
  const goalItems = items.filter(
    item => !item.archived && getReserveGoal(item, household) > 0,
  );
  const unpricedItemCount = findUnpricedItems(goalItems, household).length;
  yield;
  const remainingCost = calculateRemainingCost(goalItems, household);
  yield;
  const projectedKind: ReserveGroup =
    PREFERRED_GROUPS.find(group =>
      goalItems.some(item => getReserveGroup(item) === group),
    ) ?? 'supply';
  const { weekCount, projection } = yield* projectShops(
    items,
    household,
    projectedKind,
  );
  const createForecast = (
    status: ForecastStatus,
    weekCount: number | null,
  ) => ({
    status,
    weeklyExtraBudget,
    weekCount,
    unpricedItemCount,
    remainingCost,
    projectedKind,
    projection,
  });

  if (goalItems.length === 0) return createForecast('noGoal', null);
  if (weekCount === null) {
    const hasBudget = weeklyExtraBudget > 0;
    return createForecast(hasBudget ? 'beyondLimit' : 'noBudget', null);
  }
  const finalProgress = projection.at(-1)?.progress ?? 1;
  if (weekCount > 0 && finalProgress < MIN_DATED_PROGRESS) {
    return createForecast('noPrices', null);
  }
  if (weekCount > 0) return createForecast('onTrack', weekCount);
  if (unpricedItemCount === 0) return createForecast('goalReached', 0);
  return createForecast('noPrices', goalItems.some(hasPrice) ? 0 : null);
}

export function forecastGoal(
  items: readonly Item[],
  household: Household,
): Forecast {
  return runToCompletion(calculateForecast(items, household));
}

/** Returns the power of ten, 1 or more, that leaves `amount` three significant digits. */
function getRoundingUnit(amount: number): number {
  return 10 ** Math.max(0, String(Math.floor(amount)).length - 3);
}

/**
 * Returns a round weekly budget that reaches the goal within `weekCount` shops
 * while one rounding unit less does not, or null when the currency's limit does not.
 */
export function* findBudgetForWeekCount(
  items: readonly Item[],
  household: Household,
  weekCount: number,
): Task<number | null> {
  if (weekCount < 1) return null;
  const maxWeekCount = Math.min(weekCount, MAX_FORECAST_WEEK_COUNT);
  const unfundedCost = subtractToZero(
    calculateRemainingCost(items, household),
    projectNextShop(household).household.savedBudget,
  );
  const averageCost = unfundedCost / maxWeekCount;
  const budgetLimit = getBudgetLimit(household.currency);
  if (averageCost > budgetLimit) return null;

  const unit = getRoundingUnit(averageCost);
  const maxUnitCount = budgetLimit / unit;
  function* isEnough(unitCount: number): Task<boolean> {
    yield;
    const trial = { ...household, weeklyExtraBudget: unitCount * unit };
    return (yield* simulateShops(items, trial, maxWeekCount)) !== null;
  }

  // The answer is usually just above `averageCost`, so search upward from there, counting in units.
  let insufficient = Math.max(0, Math.ceil(averageCost / unit) - 1);
  let sufficient = insufficient + 1;
  for (let step = 2; !(yield* isEnough(sufficient)); step *= 2) {
    if (sufficient === maxUnitCount) return null;
    insufficient = sufficient;
    sufficient = Math.min(sufficient + step, maxUnitCount);
  }
  while (sufficient - insufficient > 1) {
    const middle = Math.floor((insufficient + sufficient) / 2);
    if (yield* isEnough(middle)) sufficient = middle;
    else insufficient = middle;
  }
  return sufficient * unit;
}
