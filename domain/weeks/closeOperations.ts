import { getWeekStart } from './calendar';
import { type CloseOptions, planClose } from './closePlan';
import { appendToLog, type Log } from '../common/log';
import { captureGoal } from './goalSnapshot';
import {
  type OperationContext,
  RECENT_CLOSE_COUNT,
  type Records,
} from '../records';
import { RuleError } from '../RuleError';
import {
  captureBudgetChange,
  revertBudgetChange,
  settleWeekBudget,
} from '../shopping/budgetOperations';
import { isListEmpty } from '../shopping/shoppingLine';
import { diffStock, reverseStock } from '../stock/stockDelta';
import type { WeekClose } from './weekClose';
import { getWeekStatus } from './weekStatus';

export type CloseRequest = CloseOptions & {
  /** `weekCloses.count` when the preview was shown. Any other count closes nothing, so a second tap is harmless. */
  expectedCloseCount: number;
};

/** Records the result of `planClose`, and settles the budget of each week at its first close. An empty open list is discarded. */
export function closeWeeks(
  records: Records,
  context: OperationContext,
  request: CloseRequest,
): Records {
  const { household, openList, weekCloses } = records;
  if (request.expectedCloseCount !== weekCloses.count) return records;
  const { isCalendarWeekClosed } = getWeekStatus(records, context.today);
  const { items, weeks, pastDateFoods } = planClose(records, context, request);
  const goal = captureGoal(items, household);
  const discards = pastDateFoods
    .filter(food => !food.isKept)
    .map(({ item: { id, unit }, quantity }) => ({
      itemId: id,
      unit,
      quantity,
    }));

  let closed: Records = { ...records, items };
  const closes: WeekClose[] = [];
  for (const week of weeks) {
    const { method, ...figures } = week;
    const settlement = isCalendarWeekClosed
      ? { records: closed, savedAmount: 0 }
      : settleWeekBudget(closed, week.weekIndex);
    closed = settlement.records;
    closes.push({
      ...figures,
      id: context.createId(),
      weekStart: getWeekStart(household, week.weekIndex),
      closedAt: context.instant,
      wasAway: method === 'away',
      wasAssumed: method === 'usual',
      wasRationed: household.isLivingOnReserve,
      goal,
      savedAmount: settlement.savedAmount,
      discards: week === weeks.at(-1) ? discards : [],
    });
  }

  return {
    ...closed,
    openList: openList && isListEmpty(openList) ? null : openList,
    weekCloses: appendToLog(weekCloses, closes, RECENT_CLOSE_COUNT),
    importUndo: [],
    closeUndo: {
      priorCloseCount: weekCloses.count,
      stockDeltas: diffStock(records.items, items),
      budgetChange: captureBudgetChange(household, closed.household),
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
  const reversed = reverseStock(records, context, closeUndo.stockDeltas);
  const reopened = { ...reversed, weekCloses: priorCloses, closeUndo: null };
  return revertBudgetChange(reopened, closeUndo.budgetChange, context.today);
}
