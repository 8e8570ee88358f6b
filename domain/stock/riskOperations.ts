import type { CalendarDate } from '../common/dates';
import {
  addDecimals,
  subtractDecimals,
  subtractToZero,
  sumDecimals,
} from '../common/decimal';
import { amountSchema } from '../common/fieldSchemas';
import type { Item } from '../items/item';
import {
  getActiveItem,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { RuleError } from '../RuleError';
import { getWeekStart } from '../weeks/calendar';
import { getWeekStatus } from '../weeks/weekStatus';
import { type StockArea, sumBatches } from './batch';
import {
  type BatchRisk,
  findBatchRisks,
  type RiskStatus,
  sumRisks,
} from './risk';
import { getBatches, setStock, transferStock } from './stock';

/** Returns the start of the oldest unclosed week: the first day whose use is still in the stock. */
export function getEatingStart(
  records: Pick<Records, 'household' | 'weekCloses' | 'confirmedLists'>,
  today: CalendarDate,
): CalendarDate {
  const { oldestUnclosedWeekIndex } = getWeekStatus(records, today);
  return getWeekStart(records.household, oldestUnclosedWeekIndex);
}

/** Returns how much to take from each batch: first the parts at risk, then the rest of those batches. */
export function planRiskRemoval(risks: readonly BatchRisk[], quantity: number) {
  let riskRemainder = Math.min(
    quantity,
    sumDecimals(risks.map(risk => risk.quantity)),
  );
  let surplus = subtractDecimals(quantity, riskRemainder);
  return risks.map(risk => {
    const riskPart = Math.min(risk.quantity, riskRemainder);
    const safeQuantity = subtractDecimals(risk.batch.quantity, risk.quantity);
    const safePart = Math.min(safeQuantity, surplus);
    riskRemainder = subtractDecimals(riskRemainder, riskPart);
    surplus = subtractDecimals(surplus, safePart);
    return { ...risk, quantity: addDecimals(riskPart, safePart) };
  });
}

/** Takes used or discarded stock from the batches with `status`, wherever they are, so that their warning clears. */
export function removeRiskStock(
  records: Records,
  context: OperationContext,
  itemId: string,
  status: RiskStatus,
  quantity: number,
): Records {
  const item = getActiveItem(records, itemId);
  const removedQuantity = amountSchema.parse(quantity);
  const eatingStartsOn = getEatingStart(records, context.today);
  const risks = findBatchRisks(item, context.today, eatingStartsOn).filter(
    risk => risk.status === status,
  );
  if (removedQuantity > sumBatches(risks.map(risk => risk.batch))) {
    const message = `${status} batches of item ${itemId} hold less than ${quantity}`;
    throw new RuleError('insufficientStock', message, item.name);
  }
  const removals = planRiskRemoval(risks, removedQuantity);
  const reduceBatches = (area: StockArea) =>
    getBatches(item, area).map(batch => {
      const removal = removals.find(
        other => other.area === area && other.batch === batch,
      );
      const remaining = subtractDecimals(
        batch.quantity,
        removal?.quantity ?? 0,
      );
      return { ...batch, quantity: remaining };
    });
  const stock = {
    pantryBatches: reduceBatches('pantry'),
    reserveBatches: reduceBatches('reserve'),
  };
  return replaceItems(records, [setStock(item, stock, context)]);
}

/**
 * Returns how much of the reserve to move to the pantry so that more is eaten
 * in time, or 0 when a move would not help. It is 0 too while the reserve has
 * past-date stock, which a move would take first.
 */
export function calculateBringForwardQuantity(
  item: Item,
  today: CalendarDate,
  eatingStartsOn: CalendarDate,
): number {
  const risks = findBatchRisks(item, today, eatingStartsOn);
  const reserveRisks = risks.filter(risk => risk.area === 'reserve');
  const lastRisk = reserveRisks.at(-1);
  if (!lastRisk || sumRisks(reserveRisks, 'pastDate') > 0) return 0;

  function assessMove(quantity: number): number {
    const now = { today, instant: item.updatedAt };
    const movedItem = transferStock(item, quantity, 'pantry', now);
    return sumRisks(findBatchRisks(movedItem, today, eatingStartsOn), 'atRisk');
  }
  const batchCount = item.reserveBatches.indexOf(lastRisk.batch) + 1;
  const fullQuantity = sumBatches(item.reserveBatches.slice(0, batchCount));
  const lowestRisk = assessMove(fullQuantity);
  if (lowestRisk >= sumRisks(risks, 'atRisk')) return 0;
  // What stays at risk in any case need not move.
  const edibleQuantity = subtractToZero(fullQuantity, lowestRisk);
  return assessMove(edibleQuantity) <= lowestRisk
    ? edibleQuantity
    : fullQuantity;
}
