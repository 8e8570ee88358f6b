import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { NumberStepper } from '../../components/NumberStepper';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToast } from '../../components/toast/useToast';
import { getBudgetLimit } from '../../domain/household/currency';
import type { CalendarDate } from '../../domain/common/dates';
import type { Forecast } from '../../domain/reserve/forecast';
import { formatBudget, getCurrencyAffix } from '../../i18n/numbers';
import { getBudgetStep } from '../../domain/reserve/plan';
import { useActions } from '../../hooks/useActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useMoneyInputFormat } from '../../hooks/useMoneyInputFormat';
import { selectHousehold } from '../../store/selectors/records';
import { BudgetCard } from './BudgetCard';
import { GoalDateFields } from './GoalDateFields';
import { Milestones } from './Milestones';
import { PlanHero } from './PlanHero';
import { PlannedDaysRow } from './PlannedDaysRow';
import { PlanLayout } from './PlanLayout';
import { useForecast } from '../common/forecast/useForecast';
import { useRequiredBudget } from './useRequiredBudget';

const getModes = () =>
  [
    { value: 'budget', label: t`Try a budget` },
    { value: 'date', label: t`Pick a date` },
  ] as const;

/** The plan while priced items are below their goal. `current` is the forecast for the household's budget. */
export function BudgetPlanner({ current }: { current: Forecast }) {
  const { updateHousehold } = useActions();
  const formatMoneyInput = useMoneyInputFormat();
  const { showSuccess } = useToast();
  const { currency, weeklyExtraBudget } = useAppSelector(selectHousehold);
  const [mode, setMode] = useState<'budget' | 'date'>('budget');
  const [enteredBudget, setEnteredBudget] = useState(weeklyExtraBudget);
  const [goalDate, setGoalDate] = useState<CalendarDate | null>(null);

  const requiredBudget = useRequiredBudget(mode === 'date' ? goalDate : null);
  const trialBudget =
    mode === 'date'
      ? (requiredBudget.result ?? weeklyExtraBudget)
      : enteredBudget;
  const trial = useForecast(trialBudget) ?? current;
  const amount = formatBudget(trialBudget, currency);

  const [adoptBudget, isSaving] = useBusyAction(async () => {
    if (!(await updateHousehold({ weeklyExtraBudget: trialBudget }))) return;
    setEnteredBudget(trialBudget);
    showSuccess(t`Your extra budget is now ${amount} a week`);
  });

  return (
    <PlanLayout
      footer={
        trialBudget === weeklyExtraBudget ? undefined : (
          <Button
            label={t`Use ${amount} a week`}
            busy={isSaving || requiredBudget.isPending}
            onPress={adoptBudget}
          />
        )
      }
    >
      <PlanHero trial={trial} current={current} />
      <SegmentedControl
        label={t`Plan by`}
        options={getModes()}
        value={mode}
        onChange={setMode}
      />
      {mode === 'budget' ? (
        <BudgetCard remainingCost={current.remainingCost}>
          <NumberStepper
            label={t`Extra each week`}
            formatDecimal={formatMoneyInput}
            {...getCurrencyAffix(currency)}
            value={enteredBudget}
            onChange={setEnteredBudget}
            step={getBudgetStep(current)}
            max={getBudgetLimit(currency)}
          />
        </BudgetCard>
      ) : (
        <GoalDateFields
          current={current}
          date={goalDate}
          onChange={setGoalDate}
          requiredBudget={requiredBudget}
        />
      )}
      <Milestones forecast={trial} />
      <PlannedDaysRow />
    </PlanLayout>
  );
}
