import { getBudgetLimit, HIGH_BUDGET_LIMIT } from './currency';
import { WEEKS_PER_MONTH } from '../common/dates';
import { multiplyDecimal } from '../common/decimal';

const DEFAULT_WEEKLY_BUDGET = 20;

/** Returns null for high-denomination currencies, whose values differ too much for one default. */
export function getDefaultBudget(currency: string): number | null {
  return getBudgetLimit(currency) === HIGH_BUDGET_LIMIT
    ? null
    : DEFAULT_WEEKLY_BUDGET;
}

/** Rounds to a whole amount. */
export function estimateMonthlyBudget(weeklyBudget: number): number {
  return Math.round(multiplyDecimal(weeklyBudget, WEEKS_PER_MONTH));
}

export function clampBudget(weeklyBudget: number, currency: string): number {
  return Math.min(weeklyBudget, getBudgetLimit(currency));
}
