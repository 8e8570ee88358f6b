import type { CalendarDate } from '../common/dates';
import type { Item } from '../items/item';
import { assessStockRisk } from './rotation';

export type BatchStatus = 'inDate' | 'atRisk' | 'pastDate';

/** Batches leave in order, so the risk in one is what it adds to the risk in those before it. */
export function getBatchStatus(
  item: Item,
  batchIndex: number,
  today: CalendarDate,
): BatchStatus {
  const assessFirstBatches = (batchCount: number) =>
    assessStockRisk(
      { ...item, reserveBatches: item.reserveBatches.slice(0, batchCount) },
      today,
    ) ?? { atRiskQuantity: 0, pastDateQuantity: 0 };

  const before = assessFirstBatches(batchIndex);
  const after = assessFirstBatches(batchIndex + 1);
  if (after.pastDateQuantity > before.pastDateQuantity) return 'pastDate';
  return after.atRiskQuantity > before.atRiskQuantity ? 'atRisk' : 'inDate';
}
