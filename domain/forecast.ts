import { getWeekIndex, getWeekStart } from './calendar';
import { getBudgetLimit } from './currency';
import type { CalendarDate } from './dates';
import { fromHundredths, multiplyDecimal, sumDecimals } from './decimal';
import { type Candidate, ExtraAllocator } from './ExtraAllocator';
import { countPacksToGoal, getReserveGoal } from './goal';
import { getSpentBudget, type Household } from './household';
import { hasPrice, type Item } from './item';
import {
  getSumDivisor,
  type ReserveSummary,
  summarizeSums,
  sumReserve,
} from './reserve';
import { carrySavedBudget } from './savings';
import { findUnpricedItems } from './shoppingList';

export const MAX_FORECAST_WEEK_COUNT = 520;

export type ForecastStatus =
  | 'onTrack'
  | 'goalReached'
  | 'noGoal'
  /** Every item that is still below its goal lacks a price. */
  | 'noPrices'
  | 'noBudget'
  | 'beyondLimit';

export type Forecast = {
  status: ForecastStatus;
  /** The weekly shops left until every priced item is at its goal, or null when unknown. */
  weekCount: number | null;
  unpricedItemCount: number;
  remainingCost: number;
  /** The food reserve now, at index 0, and after each weekly shop. */
  projection: ReserveSummary[];
};

/** Returns the shops until every priced item is at its goal, or null beyond `maxWeekCount`. */
function simulateShops(
  items: readonly Item[],
  household: Household,
  maxWeekCount: number,
  onShop?: (packs: Candidate[]) => void,
): number | null {
  const allocator = new ExtraAllocator(items, household);
  let { savedBudget } = household;
  let weekCount = 0;
  for (; !allocator.isFinished(); weekCount++) {
    if (weekCount === maxWeekCount) return null;
    const { packs, savingsPack, unspentBudget } = allocator.allocateWeek(
      household.weeklyExtraBudget,
      savedBudget,
    );
    savedBudget = carrySavedBudget({
      savedBudget,
      spentSavings: savingsPack?.item.packPrice ?? 0,
      unspentBudget,
      target: allocator.getSavingsTarget(),
    });
    onShop?.(savingsPack ? [...packs, savingsPack] : packs);
  }
  return weekCount;
}

function projectShops(items: readonly Item[], household: Household) {
  const sums = sumReserve(items, household, 'food');
  const projection = [summarizeSums(sums)];

  const recordShop = (packs: Candidate[]) => {
    const addedByCandidate = new Map<Candidate, number>();
    for (const pack of packs) {
      if (pack.item.kind !== 'food') continue;
      addedByCandidate.set(
        pack,
        (addedByCandidate.get(pack) ?? 0) + pack.packSize,
      );
    }
    addedByCandidate.forEach((added, { item, reserve, goal }) => {
      const divisor = getSumDivisor(item);
      const excess = Math.max(0, reserve - goal);
      sums.stock += fromHundredths(added) / divisor;
      sums.reserveTowardGoal += fromHundredths(added - excess) / divisor;
    });
    projection.push(summarizeSums(sums));
  };

  const weekCount = simulateShops(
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
export function forecastGoal(
  items: readonly Item[],
  household: Household,
): Forecast {
  const goalItems = items.filter(
    item => !item.archived && getReserveGoal(item, household) > 0,
  );
  const { weekCount, projection } = projectShops(items, household);
  const unpricedItemCount = findUnpricedItems(goalItems, household).length;
  const remainingCost = calculateRemainingCost(goalItems, household);
  const createForecast = (
    status: ForecastStatus,
    weekCount: number | null,
  ) => ({
    status,
    weekCount,
    unpricedItemCount,
    remainingCost,
    projection,
  });

  if (goalItems.length === 0) return createForecast('noGoal', null);
  if (weekCount === null) {
    const hasBudget = household.weeklyExtraBudget > 0;
    return createForecast(hasBudget ? 'beyondLimit' : 'noBudget', null);
  }
  if (weekCount > 0) return createForecast('onTrack', weekCount);
  if (unpricedItemCount === 0) return createForecast('goalReached', 0);
  return createForecast('noPrices', goalItems.some(hasPrice) ? 0 : null);
}

/**
 * Returns a whole weekly budget that reaches the goal within `weekCount` shops
 * while one unit less does not, or null when the currency's limit does not.
 */
export function findBudgetForWeekCount(
  items: readonly Item[],
  household: Household,
  weekCount: number,
): number | null {
  if (weekCount < 1) return null;
  const isEnough = (weeklyExtraBudget: number) =>
    simulateShops(items, { ...household, weeklyExtraBudget }, weekCount) !==
    null;
  const budgetLimit = getBudgetLimit(household.currency);
  const unfundedCost =
    calculateRemainingCost(items, household) - household.savedBudget;

  // The answer is usually just above the average weekly cost, so search upward from there.
  let insufficient = Math.max(0, Math.ceil(unfundedCost / weekCount) - 1);
  let sufficient = Math.min(insufficient + 1, budgetLimit);
  for (let step = 2; !isEnough(sufficient); step *= 2) {
    if (sufficient === budgetLimit) return null;
    insufficient = sufficient;
    sufficient = Math.min(sufficient + step, budgetLimit);
  }
  while (sufficient - insufficient > 1) {
    const middle = Math.floor((insufficient + sufficient) / 2);
    if (isEnough(middle)) sufficient = middle;
    else insufficient = middle;
  }
  return sufficient;
}

/** The next shop with a whole budget is this week's, unless some of it is already spent. */
function getNextShopWeekIndex(household: Household, today: CalendarDate) {
  const weekIndex = getWeekIndex(household, today);
  return getSpentBudget(household, weekIndex) > 0 ? weekIndex + 1 : weekIndex;
}

/** Returns the date of shop number `shopNumber`, counted from 1: the start of its week, or today. */
export function getShopDate(
  household: Household,
  today: CalendarDate,
  shopNumber: number,
): CalendarDate {
  const weekIndex = getNextShopWeekIndex(household, today) + shopNumber - 1;
  const weekStart = getWeekStart(household, weekIndex);
  return weekStart > today ? weekStart : today;
}

/** Returns the number of shops whose `getShopDate` is on or before `date`. */
export function countShopsUntil(
  household: Household,
  today: CalendarDate,
  date: CalendarDate,
): number {
  if (date < today) return 0;
  const nextShopWeekIndex = getNextShopWeekIndex(household, today);
  return getWeekIndex(household, date) - nextShopWeekIndex + 1;
}
