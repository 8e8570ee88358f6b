import { z } from 'zod';
import {
  amountSchema,
  weekIndexSchema,
} from '../../domain/common/fieldSchemas';
import { captureBudgetChange } from '../../domain/shopping/budgetOperations';
import { createWeekBudget } from '../../domain/shopping/weekBudget';

/** The budget fields of a household, and their values before a confirm. */
export const budgetSchema = z.looseObject({
  savedBudget: amountSchema.default(0),
  extraSpending: z
    .object({ weekIndex: weekIndexSchema, amount: amountSchema })
    .nullable()
    .default(null),
});

export const version1HouseholdSchema = budgetSchema.extend({
  weeklyExtraBudget: amountSchema,
  needsSetup: z.boolean().default(false),
});

export const listSchema = z.looseObject({
  lines: z.array(z.looseObject({ source: z.string().optional() })),
});

type Budget = z.infer<typeof budgetSchema>;
type Household = z.infer<typeof version1HouseholdSchema>;

/** Version 1 carries no overspend, so a week's spending is limited to its budget. */
function createWeekBudgets({ extraSpending }: Budget, household: Household) {
  if (!extraSpending) return [];
  const spent = Math.min(extraSpending.amount, household.weeklyExtraBudget);
  return [createWeekBudget(extraSpending.weekIndex, { spent, shopCount: 1 })];
}

export function migrateHousehold(household: Household) {
  return { ...household, weekBudgets: createWeekBudgets(household, household) };
}

/** Version 1 allows no undo after another change of the budget, so `household` holds the confirm's result. */
export function migrateBudgetChange(prior: Budget, household: Household) {
  // The placeholder of a damaged household holds none of the confirm's effect.
  if (household.needsSetup) return null;
  const weekBudgets = createWeekBudgets(prior, household).filter(
    week => week.weekIndex === household.extraSpending?.weekIndex,
  );
  return captureBudgetChange(
    { savedBudget: prior.savedBudget, weekBudgets },
    migrateHousehold(household),
  );
}

/** Version 1 marks the line that savings pay for. Version 2 derives it from the savings target. */
export function migrateList(list: z.infer<typeof listSchema>) {
  const lines = list.lines.map(({ source, ...line }) =>
    source === 'manual' ? { ...line, source } : line,
  );
  return { ...list, lines };
}
