import { getWeekStart } from './calendar';
import { appendToLog, type Log } from '../common/log';
import type { Item } from '../items/item';
import {
  type OperationContext,
  RECENT_CLOSE_COUNT,
  type Records,
} from '../records';
import { calculateReserveSummary } from '../reserve/reserve';
import { RuleError } from '../RuleError';
import { changeStock } from '../stock/stock';
import { diffStock, reverseStock } from '../stock/stockDelta';
import {
  calculateConsumption,
  type ConsumptionEntry,
  isConsumedWeekly,
  type WeekClose,
} from './weekClose';
import { getWeekStatus } from './weekStatus';

export type CloseRequest = {
  /** `weekCloses.count` when the preview was shown. Any other count closes nothing, so a second tap is harmless. */
  expectedCloseCount: number;
  /** Consecutive weeks from the oldest unclosed one. Weeks after the current one are never closed. */
  weekCount?: number;
  /** Closes the weeks with no consumption. */
  wasAway?: boolean;
};

function consumeWeek(items: readonly Item[], context: OperationContext) {
  const entries: ConsumptionEntry[] = [];
  const remainingItems = items.map(item => {
    if (!isConsumedWeekly(item)) return item;
    const { fromPantry, fromReserve, shortfall } = calculateConsumption(item);
    const { id: itemId, unit } = item;
    entries.push({ itemId, unit, fromPantry, fromReserve, shortfall });
    if (fromPantry === 0 && fromReserve === 0) return item;
    const change = { pantry: -fromPantry, reserve: -fromReserve };
    return changeStock(item, change, context);
  });
  return { items: remainingItems, entries };
}

export function closeWeeks(
  records: Records,
  context: OperationContext,
  { expectedCloseCount, weekCount = 1, wasAway = false }: CloseRequest,
): Records {
  const { household, weekCloses } = records;
  if (expectedCloseCount !== weekCloses.count) return records;
  const { closingWeekIndex, overdueWeekCount } = getWeekStatus(
    records,
    context.today,
  );
  const lastWeekIndex =
    closingWeekIndex + Math.min(weekCount - 1, overdueWeekCount);

  let { items } = records;
  const closes: WeekClose[] = [];
  for (
    let weekIndex = closingWeekIndex;
    weekIndex <= lastWeekIndex;
    weekIndex++
  ) {
    const week = wasAway ? { items, entries: [] } : consumeWeek(items, context);
    items = week.items;
    closes.push({
      id: context.createId(),
      weekIndex,
      weekStart: getWeekStart(household, weekIndex),
      closedAt: context.instant,
      wasAway,
      ...calculateReserveSummary(items, household),
      entries: week.entries,
    });
  }

  return {
    ...records,
    items,
    weekCloses: appendToLog(weekCloses, closes, RECENT_CLOSE_COUNT),
    closeUndo: {
      priorCloseCount: weekCloses.count,
      stockDeltas: diffStock(records.items, items),
    },
  };
}

/** Undoes every week that the latest `closeWeeks` closed. `priorCloses` is the log without them. */
export function undoClose(
  records: Records,
  context: OperationContext,
  priorCloses: Log<WeekClose>,
): Records {
  const { closeUndo } = records;
  if (closeUndo?.priorCloseCount !== priorCloses.count) {
    const message = `closeUndo does not restore ${priorCloses.count} closes`;
    throw new RuleError('notFound', message);
  }
  return {
    ...reverseStock(records, context, closeUndo.stockDeltas),
    weekCloses: priorCloses,
    closeUndo: null,
  };
}
