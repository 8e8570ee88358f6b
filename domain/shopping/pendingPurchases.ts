import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
} from '../common/dates';
import { getPurchasedLines } from './listTotals';
import type { PendingPurchase, ShoppingList } from './shoppingLine';

/** The longest buying interval. An older purchase has been used up, so it is not carried to the next list. */
const MAX_PENDING_DAY_COUNT = 28;

/** Returns the purchases that wait to be put away, those of earlier lists first. */
export function getPendingPurchases(
  list: ShoppingList | null,
): PendingPurchase[] {
  if (!list?.confirmedOn || list.isPutAway) return [];
  const boughtOn = list.confirmedOn;
  const lines = list.isOffList ? [] : getPurchasedLines(list);
  return [
    ...list.earlierPurchases,
    ...lines.map(({ itemId, group, unit, packSize, boughtPacks }) => ({
      itemId,
      group,
      unit,
      packSize,
      boughtPacks,
      boughtOn,
    })),
  ];
}

/**
 * True when `list`, recorded `today`, leaves nothing to put away. A shop that is
 * recorded a week or more after its date is assumed to be on the shelves. A
 * purchase off the list says nothing about the earlier shops that it carries.
 */
export function isAlreadyPutAway(
  list: ShoppingList,
  today: CalendarDate,
): boolean {
  const purchases = getPendingPurchases(list);
  if (purchases.length === 0) return true;
  if (list.isOffList || !list.confirmedOn) return false;
  return [list.confirmedOn, ...purchases.map(({ boughtOn }) => boughtOn)].every(
    date => countDaysBetween(date, today) >= DAYS_PER_WEEK,
  );
}

/** Returns the pending purchases of `previousList` that a list confirmed `today` takes over. */
export function getCarriedPurchases(
  previousList: ShoppingList | null,
  today: CalendarDate,
): PendingPurchase[] {
  return getPendingPurchases(previousList).filter(
    ({ boughtOn }) =>
      countDaysBetween(boughtOn, today) <= MAX_PENDING_DAY_COUNT,
  );
}
