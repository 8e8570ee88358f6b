import {
  calculateForecast,
  type Forecast,
} from '../../../domain/reserve/forecast';
import type { Household } from '../../../domain/household/household';
import type { Item } from '../../../domain/items/item';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectItems } from '../../../store/selectors/records';
import { selectForecastHousehold } from '../../../store/selectors/shopping';
import { SlicedTask } from './SlicedTask';
import { useTaskResult } from './useTaskResult';

/** The inner key holds the household fields that a forecast depends on. */
const tasksByItems = new WeakMap<
  readonly Item[],
  Map<string, SlicedTask<Forecast>>
>();

function getForecastTask(items: readonly Item[], household: Household) {
  const { targetMonths, weeklyExtraBudget, savedBudget, weekBudgets } =
    household;
  const key = JSON.stringify([
    targetMonths,
    weeklyExtraBudget,
    savedBudget,
    weekBudgets,
  ]);
  const tasks =
    tasksByItems.get(items) ?? new Map<string, SlicedTask<Forecast>>();
  const task =
    tasks.get(key) ?? new SlicedTask(calculateForecast(items, household));
  tasksByItems.set(items, tasks.set(key, task));
  return task;
}

/**
 * Returns the forecast for `trialBudget`, or for the household's own budget. It is
 * calculated after paint and shared between screens. Until then the previous
 * forecast is returned, or undefined when there is none.
 */
export function useForecast(trialBudget?: number): Forecast | undefined {
  const items = useAppSelector(selectItems);
  const household = useAppSelector(selectForecastHousehold);
  const weeklyExtraBudget = trialBudget ?? household.weeklyExtraBudget;
  const task = getForecastTask(items, { ...household, weeklyExtraBudget });
  return useTaskResult(task).result;
}
