import type { Item } from '../../../domain/items/item';

export const BUY_INTERVAL_LABELS: Record<Item['buyEvery'], string> = {
  1: 'Weekly',
  2: 'Every 2 weeks',
  4: 'Monthly',
};
