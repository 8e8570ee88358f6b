import { t } from '@lingui/core/macro';
import type { Item } from '../../../domain/items/item';

export const getBuyIntervalLabels = (): Record<Item['buyEvery'], string> => ({
  1: t`Weekly`,
  2: t`Every 2 weeks`,
  4: t`Monthly`,
});
