import { z } from 'zod';
import { countSchema } from '../common/fieldSchemas';
import { countPeople, type Household } from '../household/household';
import type { Item } from '../items/item';
import { sumReserve } from '../reserve/reserve';

/** A smaller change of the summed goals moves the progress by less than one point. */
const QUANTITY_TOLERANCE = 0.01;

/** The goal that a progress figure was measured against. */
export const goalSnapshotSchema = z.object({
  targetMonths: countSchema,
  peopleCount: countSchema,
  /** The sum of the food goals. */
  quantity: z.number().nonnegative(),
});

export type GoalSnapshot = z.infer<typeof goalSnapshotSchema>;

/** `items` means that foods were added or deleted, or their weekly use changed. */
export type GoalChange = 'target' | 'household' | 'items';

export function captureGoal(
  items: readonly Item[],
  household: Household,
): GoalSnapshot {
  return {
    targetMonths: household.targetMonths,
    peopleCount: countPeople(household),
    quantity: sumReserve(items, household, 'food').goal,
  };
}

/** Returns null when the goals are the same, or when either is unknown. */
export function findGoalChange(
  earlier: GoalSnapshot | null | undefined,
  later: GoalSnapshot | null | undefined,
): GoalChange | null {
  if (!earlier || !later) return null;
  if (earlier.targetMonths !== later.targetMonths) return 'target';
  if (earlier.peopleCount !== later.peopleCount) return 'household';
  const difference = Math.abs(later.quantity - earlier.quantity);
  return difference > QUANTITY_TOLERANCE * earlier.quantity ? 'items' : null;
}

/** Returns the latest run of `points` that is known to share the goal of the last one. */
export function getComparablePoints<
  Point extends { goal: GoalSnapshot | null },
>(points: readonly Point[]): Point[] {
  const latestGoal = points.at(-1)?.goal;
  const changeIndex = points.findLastIndex(
    ({ goal }) => !goal || findGoalChange(goal, latestGoal) !== null,
  );
  return points.slice(changeIndex + 1);
}
