import { toHundredths } from '../domain/common/decimal';
import { getReserveGoal } from '../domain/reserve/goal';

/**
 * The reserve-extra rule with no optimisation: scan every item for each pack.
 * Tests and benchmarks compare the list builder with it. Returns packs by item id.
 */
export function runLiteralExtraLoop(items, household) {
  const candidates = items
    .filter(item => !item.archived && item.packPrice > 0)
    .map(item => ({
      item,
      price: toHundredths(item.packPrice),
      goal: toHundredths(getReserveGoal(item, household)),
      reserve: toHundredths(item.reserveQty),
    }));
  const isBetter = (left, right) =>
    (left.reserve / left.goal - right.reserve / right.goal ||
      left.price - right.price ||
      left.item.name.localeCompare(right.item.name)) < 0;

  const packsByItemId = {};
  let remaining = toHundredths(household.weeklyExtraBudget);
  for (;;) {
    let best = null;
    for (const candidate of candidates) {
      const isEligible =
        candidate.reserve < candidate.goal && candidate.price <= remaining;
      if (isEligible && (!best || isBetter(candidate, best))) best = candidate;
    }
    if (!best) return packsByItemId;
    packsByItemId[best.item.id] = (packsByItemId[best.item.id] ?? 0) + 1;
    best.reserve += toHundredths(best.item.packSize);
    remaining -= best.price;
  }
}
