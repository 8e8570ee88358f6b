import { WEEKS_PER_MONTH } from '../common/dates';
import type { Forecast } from './forecast';
import { roundDuration, toPercent } from './rounding';
import type { Household } from '../household/household';

const MILESTONE_MONTH_COUNTS = { 3: [1, 2], 6: [1, 3, 4], 12: [1, 3, 6, 9] };
const WEEKS_PER_YEAR = 52;

type Milestone = {
  monthCount: number;
  /** The shop that reaches it, counted from 1, or 0 when it is already reached. */
  shopNumber: number;
};

/** Rounds as the Dashboard does, so that a milestone agrees with the figure shown there. */
function toDisplayedMonths(weekCount: number): number {
  const { count, noun } = roundDuration(weekCount);
  return noun === 'month' ? count : weekCount / WEEKS_PER_MONTH;
}

/** Returns the months of everyday food before the target that the projection reaches. */
export function findMilestones(
  { projectedKind, projection }: Forecast,
  { targetMonths }: Household,
): Milestone[] {
  if (projectedKind !== 'food') return [];
  return MILESTONE_MONTH_COUNTS[targetMonths]
    .map(monthCount => ({
      monthCount,
      shopNumber: projection.findIndex(
        point => toDisplayedMonths(point.everydayWeeks) >= monthCount,
      ),
    }))
    .filter(milestone => milestone.shopNumber >= 0);
}

/** Returns the shop that completes the food reserve when supplies take longer, and otherwise null. */
export function findFoodGoalShopNumber({
  projectedKind,
  projection,
}: Forecast): number | null {
  if (projectedKind !== 'food') return null;
  const shopNumber = projection.findIndex(
    point => toPercent(point.progress ?? 0) === 100,
  );
  return shopNumber >= 0 && shopNumber < projection.length - 1
    ? shopNumber
    : null;
}

/**
 * Returns the largest of 1, 5, 10, 50, 100 and so on that is at most a quarter of
 * the budget. A budget of 0 is replaced by one that would finish in a year.
 */
export function getBudgetStep({
  weeklyExtraBudget,
  remainingCost,
}: Pick<Forecast, 'weeklyExtraBudget' | 'remainingCost'>): number {
  const budget = weeklyExtraBudget || remainingCost / WEEKS_PER_YEAR;
  const maxStep = Math.max(1, budget / 4);
  const powerOfTen = 10 ** Math.floor(Math.log10(maxStep));
  return maxStep >= 5 * powerOfTen ? 5 * powerOfTen : powerOfTen;
}
