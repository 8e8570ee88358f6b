import { z } from 'zod';
import { addDecimals, roundDecimal } from '../common/decimal';
import { weekIndexSchema } from '../common/fieldSchemas';
import { MAX_STORED_AMOUNT } from '../limits';

const signedAmountSchema = z
  .number()
  .min(-MAX_STORED_AMOUNT)
  .max(MAX_STORED_AMOUNT)
  .overwrite(roundDecimal)
  .default(0);

/**
 * The use of one week's extra budget. A close removes it. Values are signed,
 * because undoing a shop of a closed week leaves a refund.
 */
export const weekBudgetSchema = z.object({
  weekIndex: weekIndexSchema,
  shopCount: z.int().default(0),
  /** Excludes what savings paid. */
  spent: signedAmountSchema,
  /** Moved to savings by "Save up". */
  saved: signedAmountSchema,
  /** Overspend of the closed weeks. */
  carried: signedAmountSchema,
  /** Overspend that the user cleared. */
  cleared: signedAmountSchema,
});

export type WeekBudget = z.infer<typeof weekBudgetSchema>;

/** An action's effect on the budget, as differences, so that actions can be undone in any order. Null when it had none. */
export const budgetChangeSchema = z
  .object({
    savedBudget: signedAmountSchema,
    weekBudgets: z.array(weekBudgetSchema).default([]),
  })
  .nullable()
  .default(null);

export type BudgetChange = z.infer<typeof budgetChangeSchema>;

const FIELDS = ['shopCount', 'spent', 'saved', 'carried', 'cleared'] as const;

export function createWeekBudget(
  weekIndex: number,
  values: Partial<WeekBudget> = {},
): WeekBudget {
  const zeros = { shopCount: 0, spent: 0, saved: 0, carried: 0, cleared: 0 };
  return { weekIndex, ...zeros, ...values };
}

/** Returns `base + sign × changes` for each week, in week order, without the weeks that sum to 0. */
export function addWeekBudgets(
  base: readonly WeekBudget[],
  changes: readonly WeekBudget[],
  sign: 1 | -1 = 1,
): WeekBudget[] {
  const weeksByIndex = new Map(base.map(week => [week.weekIndex, week]));
  for (const change of changes) {
    const { weekIndex } = change;
    const sum = createWeekBudget(weekIndex, weeksByIndex.get(weekIndex));
    for (const field of FIELDS) {
      sum[field] = addDecimals(sum[field], sign * change[field]);
    }
    weeksByIndex.set(weekIndex, sum);
  }
  return [...weeksByIndex.values()]
    .filter(week => FIELDS.some(field => week[field] !== 0))
    .sort((left, right) => left.weekIndex - right.weekIndex);
}
