import type { Item } from '../../../domain/items/item';
import { type BatchRisk, findBatchRisks } from '../../../domain/stock/risk';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectEatingStart } from '../../../store/selectors/expiring';
import { selectToday } from '../../../store/selectors/records';

export function useBatchRisks(item: Item): BatchRisk[] {
  const today = useAppSelector(selectToday);
  const eatingStartsOn = useAppSelector(selectEatingStart);
  return findBatchRisks(item, today, eatingStartsOn);
}
