import { useMemo } from 'react';
import type { CalendarDate } from '../../domain/common/dates';
import { findBudgetForWeekCount } from '../../domain/reserve/forecast';
import { countShopsUntil } from '../../domain/weeks/shopDates';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectItems,
  selectToday,
  selectWeekStatus,
} from '../../store/selectors/records';
import { selectForecastHousehold } from '../../store/selectors/shopping';
import { SlicedTask } from '../common/forecast/SlicedTask';
import { useTaskResult } from '../common/forecast/useTaskResult';

export type RequiredBudget = {
  /** Null when no budget meets the date, and undefined without a date or a first result. */
  result: number | null | undefined;
  isPending: boolean;
};

/** Searches for the weekly budget that reaches the goal by `date`. */
export function useRequiredBudget(date: CalendarDate | null): RequiredBudget {
  const items = useAppSelector(selectItems);
  const household = useAppSelector(selectForecastHousehold);
  const today = useAppSelector(selectToday);
  const week = useAppSelector(selectWeekStatus);
  const task = useMemo(() => {
    if (date === null) return null;
    const shopCount = countShopsUntil(household, week, today, date);
    return new SlicedTask(findBudgetForWeekCount(items, household, shopCount));
  }, [date, household, items, today, week]);
  return useTaskResult(task);
}
