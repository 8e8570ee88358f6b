import { sumDecimals } from '../common/decimal';
import {
  findGoalChange,
  type GoalChange,
  type GoalSnapshot,
} from './goalSnapshot';
import {
  getCheckedLines,
  getPurchasedLines,
  sumLineCosts,
} from '../shopping/listTotals';
import {
  isFromReserve,
  type ShoppingLine,
  type ShoppingList,
} from '../shopping/shoppingLine';
import type { OneOffLine } from '../shopping/oneOffLine';
import type { WeekBudget } from '../shopping/weekBudget';
import {
  type ConsumptionEntry,
  type Discard,
  sumConsumption,
  type WeekClose,
} from './weekClose';

/** What one week recorded, oldest first. Either array may be empty. */
export type HistoryWeek = {
  weekIndex: number;
  lists: ShoppingList[];
  closes: WeekClose[];
};

export type WeekSummary = {
  /** Purchases off the list are not shops. */
  shopCount: number;
  purchases: ShoppingLine[];
  regularCost: number;
  extraCost: number;
  /** The "Take from reserve" lines. */
  transfers: ShoppingLine[];
  oneOffPurchases: OneOffLine[];
  offListPurchases: ShoppingLine[];
  offListCost: number;
  /** The extra budget that went to savings. */
  savedAmount: number;
  discards: Discard[];
  /** One entry for each item and unit, summed over the week's closes. */
  consumption: ConsumptionEntry[];
  shortfalls: ConsumptionEntry[];
  /** True when the week is closed and every close of it was without consumption. */
  wasAway: boolean;
  /** True when the usual shop was assumed. */
  wasAssumed: boolean;
  /** The food reserve after the last close or, without one, after the last shop. */
  progress: number | null;
};

/** Returns the weeks that have a list or a close, newest first. */
export function groupByWeek(
  lists: readonly ShoppingList[],
  closes: readonly WeekClose[],
): HistoryWeek[] {
  const weeksByIndex = new Map<number, HistoryWeek>();
  function getWeek(weekIndex: number): HistoryWeek {
    const week = weeksByIndex.get(weekIndex) ?? {
      weekIndex,
      lists: [],
      closes: [],
    };
    weeksByIndex.set(weekIndex, week);
    return week;
  }
  for (const list of lists) getWeek(list.weekIndex).lists.push(list);
  for (const close of closes) getWeek(close.weekIndex).closes.push(close);
  return [...weeksByIndex.values()].sort(
    (left, right) => right.weekIndex - left.weekIndex,
  );
}

/** `weekBudgets` holds what a week has saved until it is closed. */
export function summarizeWeek(
  { weekIndex, lists, closes }: HistoryWeek,
  weekBudgets: readonly WeekBudget[],
): WeekSummary {
  const shops = lists.filter(list => !list.isOffList);
  const purchases = shops.flatMap(getPurchasedLines);
  const offListPurchases = lists
    .filter(list => list.isOffList)
    .flatMap(getPurchasedLines);
  const { regularCost, extraCost } = sumLineCosts(purchases);
  const consumption = sumConsumption(closes);
  return {
    shopCount: shops.length,
    purchases,
    regularCost,
    extraCost,
    transfers: shops.flatMap(getCheckedLines).filter(isFromReserve),
    oneOffPurchases: shops.flatMap(list =>
      list.oneOffLines.filter(line => line.checked),
    ),
    offListPurchases,
    offListCost: sumLineCosts(offListPurchases).totalCost,
    savedAmount:
      closes.length > 0
        ? sumDecimals(closes.map(close => close.savedAmount))
        : (weekBudgets.find(week => week.weekIndex === weekIndex)?.saved ?? 0),
    discards: closes.flatMap(close => close.discards),
    consumption,
    shortfalls: consumption.filter(entry => entry.shortfall > 0),
    wasAway: closes.length > 0 && closes.every(close => close.wasAway),
    wasAssumed: closes.some(close => close.wasAssumed),
    progress:
      closes.at(-1)?.progress ?? lists.at(-1)?.outcome?.progressAfter ?? null,
  };
}

/** Returns the last close of each week, oldest first. */
export function getFinalCloses(closes: readonly WeekClose[]): WeekClose[] {
  return closes.filter(
    (close, index) => close.weekIndex !== closes[index + 1]?.weekIndex,
  );
}

/** Returns the change of goal since the previous close, by week index. `weeks` are newest first. */
export function findGoalChanges(
  weeks: readonly HistoryWeek[],
): Map<number, GoalChange> {
  const changesByWeekIndex = new Map<number, GoalChange>();
  let previousGoal: GoalSnapshot | null = null;
  for (const { weekIndex, closes } of [...weeks].reverse()) {
    const goal = closes.at(-1)?.goal;
    const change = findGoalChange(previousGoal, goal);
    if (change) changesByWeekIndex.set(weekIndex, change);
    previousGoal = goal ?? previousGoal;
  }
  return changesByWeekIndex;
}
