import { addDecimals } from '../common/decimal';
import { getPurchasedLines, sumLineCosts } from '../shopping/listTotals';
import type { ShoppingLine, ShoppingList } from '../shopping/shoppingLine';
import type { ConsumptionEntry, WeekClose } from './weekClose';

/** What one week recorded, oldest first. Either array may be empty. */
export type HistoryWeek = {
  weekIndex: number;
  lists: ShoppingList[];
  closes: WeekClose[];
};

export type WeekSummary = {
  purchases: ShoppingLine[];
  regularCost: number;
  extraCost: number;
  /** One entry for each item and unit, summed over the week's closes. */
  consumption: ConsumptionEntry[];
  shortfalls: ConsumptionEntry[];
  /** True when the week is closed and every close of it was without consumption. */
  wasAway: boolean;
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

function sumConsumption(closes: readonly WeekClose[]): ConsumptionEntry[] {
  const totalsByKey = new Map<string, ConsumptionEntry>();
  for (const entry of closes.flatMap(close => close.entries)) {
    const key = `${entry.itemId}:${entry.unit}`;
    const total = totalsByKey.get(key);
    totalsByKey.set(
      key,
      total
        ? {
            ...total,
            fromPantry: addDecimals(total.fromPantry, entry.fromPantry),
            fromReserve: addDecimals(total.fromReserve, entry.fromReserve),
            shortfall: addDecimals(total.shortfall, entry.shortfall),
          }
        : entry,
    );
  }
  return [...totalsByKey.values()];
}

export function summarizeWeek({ lists, closes }: HistoryWeek): WeekSummary {
  const purchases = lists.flatMap(getPurchasedLines);
  const { regularCost, extraCost } = sumLineCosts(purchases, 0);
  const consumption = sumConsumption(closes);
  return {
    purchases,
    regularCost,
    extraCost,
    consumption,
    shortfalls: consumption.filter(entry => entry.shortfall > 0),
    wasAway: closes.length > 0 && closes.every(close => close.wasAway),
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
