import { t } from '@lingui/core/macro';
import { createSelector } from 'reselect';
import { createSection } from '../../../domain/common/sections';
import type { Item } from '../../../domain/items/item';
import { toPercent } from '../../../domain/reserve/rounding';
import { getPendingPurchases } from '../../../domain/shopping/pendingPurchases';
import {
  type ItemQuantity,
  planPutAway,
} from '../../../domain/shopping/putAwayOperations';
import type { Swap } from '../../../domain/stock/swaps';
import { getLocale } from '../../../i18n/locale';
import {
  selectLatestConfirmedList,
  selectRecords,
  selectReserveSummary,
  selectToday,
} from '../../../store/selectors/records';
import { createHeading, type HeadingRow } from '../../common/headingRow';

export type PutAwayRow = { key: string } & (
  | HeadingRow
  | { type: 'pastDate'; item: Item; batchIndex: number }
  | { type: 'swap'; swap: Swap }
  | ({ type: 'purchase'; isForReserve: boolean } & ItemQuantity)
);

function createPurchaseRows(purchases: ItemQuantity[], isForReserve: boolean) {
  return purchases.map((purchase): PutAwayRow => ({
    type: 'purchase',
    key: `${isForReserve ? 'reserve' : 'pantry'}/${purchase.item.id}`,
    isForReserve,
    ...purchase,
  }));
}

/** Null when no confirmed list is waiting to be put away. */
export const selectPutAwayContent = createSelector(
  [
    selectRecords,
    selectLatestConfirmedList,
    selectReserveSummary,
    selectToday,
    getLocale,
  ],
  (records, list, { progress }, today) => {
    if (!list?.outcome || list.isPutAway) return null;
    const plan = planPutAway(records, today);
    const rows = [
      ...createSection(
        createHeading(
          t`Past its date`,
          t`These are still in your reserve. Check them before you use them.`,
        ),
        plan.pastDateBatches.map(({ item, batchIndex }): PutAwayRow => ({
          type: 'pastDate',
          key: `pastDate/${item.id}/${batchIndex}`,
          item,
          batchIndex,
        })),
      ),
      ...createSection(
        createHeading(
          t`Swap old for new`,
          t`New packs go to the back of the reserve. The oldest come forward, so they’re eaten in time.`,
        ),
        plan.swaps.map((swap): PutAwayRow => ({
          type: 'swap',
          key: swap.item.id,
          swap,
        })),
      ),
      ...createSection(
        createHeading(t`Add to the reserve`),
        createPurchaseRows(plan.toReserve, true),
      ),
      ...createSection(
        createHeading(t`Straight to the pantry`),
        createPurchaseRows(plan.toPantry, false),
      ),
    ];
    // `outcome` covers only the latest list, so the extras of earlier lists do not count here.
    const hasExtras = getPendingPurchases({
      ...list,
      earlierPurchases: [],
    }).some(purchase => purchase.group === 'extra');
    const hasEarlierShop = list.earlierPurchases.length > 0;
    // A catch-up or a discard since the shop makes its figures out of date.
    const isOutcomeCurrent =
      toPercent(progress ?? 0) === toPercent(list.outcome.progressAfter ?? 0) &&
      (hasExtras || plan.toReserve.length === 0);
    const outcome = isOutcomeCurrent ? list.outcome : null;
    return { outcome, hasExtras, hasEarlierShop, rows };
  },
);
