import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
} from '../common/dates';
import {
  addDecimals,
  multiplyDecimal,
  subtractDecimals,
  subtractToZero,
  sumDecimals,
} from '../common/decimal';
import type { Item } from '../items/item';
import { isMeasuredUnit } from '../units/units';
import { type Batch, STOCK_AREAS, type StockArea } from './batch';
import { getBestBefore } from './batches';
import { getBatches } from './stock';

/** An item without a weekly use has no eating rate, so its stock is at risk this many days before its date. */
const UNUSED_STOCK_WARNING_DAYS = 60;

export type RiskStatus = 'pastDate' | 'atRisk';

export type BatchRisk = {
  area: StockArea;
  batch: Batch;
  status: RiskStatus;
  /** The part of the batch that has this status. */
  quantity: number;
  /** The date on the pack, or else the estimate. */
  bestBefore: CalendarDate;
};

export type StockRisk = {
  /** In date, but not eaten before its date at the item's weekly use. */
  atRiskQuantity: number;
  pastDateQuantity: number;
  /** The earliest best-before date among that stock. */
  bestBefore: CalendarDate;
};

/** The estimate for fresh food raises no warning: it would be on nearly every day. */
function getWarningDate(batch: Batch, item: Item): CalendarDate | null {
  return item.keepsReserve ? getBestBefore(batch, item) : batch.bestBefore;
}

/** A week that ended before the item was added takes nothing from it. */
function skipWeeksBeforeItem({ addedOn }: Item, weekStart: CalendarDate) {
  if (addedOn === null || addedOn <= weekStart) return weekStart;
  const dayCount = countDaysBetween(weekStart, addedOn);
  return addCalendarDays(weekStart, dayCount - (dayCount % DAYS_PER_WEEK));
}

/** Returns what is left of `batch` after `dayCount` days of eating, of which earlier batches supply `eatenQuantity`. */
function calculateLeftover(
  item: Item,
  batch: Batch,
  dayCount: number,
  eatenQuantity: number,
): number {
  const totalUse = multiplyDecimal(item.weeklyUse, dayCount / DAYS_PER_WEEK);
  const edibleQuantity = subtractToZero(totalUse, eatenQuantity);
  const leftover = subtractToZero(batch.quantity, edibleQuantity);
  return isMeasuredUnit(item.unit)
    ? leftover
    : Math.min(batch.quantity, Math.ceil(leftover));
}

/**
 * Returns the batches that are past their date or will not be eaten by it, in
 * eating order: the pantry, then the reserve. `eatingStartsOn` is the first day
 * whose use has not been taken from the stock.
 */
export function findBatchRisks(
  item: Item,
  today: CalendarDate,
  eatingStartsOn: CalendarDate = today,
): BatchRisk[] {
  const risks: BatchRisk[] = [];
  const startDate = skipWeeksBeforeItem(item, eatingStartsOn);
  let eatenQuantity = 0;
  for (const area of STOCK_AREAS) {
    for (const batch of getBatches(item, area)) {
      const bestBefore = getWarningDate(batch, item);
      const isExempt =
        bestBefore === null ||
        (item.weeklyUse === 0 &&
          countDaysBetween(today, bestBefore) > UNUSED_STOCK_WARNING_DAYS);
      if (isExempt) {
        eatenQuantity = addDecimals(eatenQuantity, batch.quantity);
        continue;
      }
      const dayCount = countDaysBetween(startDate, bestBefore);
      const leftover = calculateLeftover(item, batch, dayCount, eatenQuantity);
      const eatenFromBatch = subtractDecimals(batch.quantity, leftover);
      eatenQuantity = addDecimals(eatenQuantity, eatenFromBatch);
      if (bestBefore < today) {
        const { quantity } = batch;
        risks.push({ area, batch, status: 'pastDate', quantity, bestBefore });
      } else if (leftover > 0) {
        const quantity = leftover;
        risks.push({ area, batch, status: 'atRisk', quantity, bestBefore });
      }
    }
  }
  return risks;
}

export function sumRisks(risks: readonly BatchRisk[], status: RiskStatus) {
  return sumDecimals(
    risks.filter(risk => risk.status === status).map(risk => risk.quantity),
  );
}

export function findEarliestRisk(risks: readonly BatchRisk[]) {
  return risks.reduce<BatchRisk | undefined>(
    (earliest, risk) =>
      earliest && earliest.bestBefore <= risk.bestBefore ? earliest : risk,
    undefined,
  );
}

/** Totals `findBatchRisks`. Returns null when no stock is past its date or at risk. */
export function assessStockRisk(
  item: Item,
  today: CalendarDate,
  eatingStartsOn: CalendarDate = today,
): StockRisk | null {
  const risks = findBatchRisks(item, today, eatingStartsOn);
  const earliestRisk = findEarliestRisk(risks);
  if (!earliestRisk) return null;
  return {
    atRiskQuantity: sumRisks(risks, 'atRisk'),
    pastDateQuantity: sumRisks(risks, 'pastDate'),
    bestBefore: earliestRisk.bestBefore,
  };
}
