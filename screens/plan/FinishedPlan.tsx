import { plural, t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { TARGET_MONTHS } from '../../domain/household/household';
import type { CalorieSummary } from '../../domain/nutrition/calorieDays';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import {
  selectCalorieSummary,
  selectCompletion,
} from '../../store/selectors/calories';
import { selectHousehold } from '../../store/selectors/records';
import { COMPLETION_HEADLINES } from '../common/calories/calorieText';
import { formatDays } from '../common/formatDays';

function describeStock(summary: CalorieSummary): string {
  const duration = formatDays(summary.days);
  const goalDuration = formatDays(summary.targetDays);
  if (summary.days < 1) {
    return t`Your counted food would not feed you for a day, and your goal is ${goalDuration}.`;
  }
  return summary.hasUncountedStock
    ? t`Your food would feed you for at least ${duration}, and your goal is ${goalDuration}.`
    : t`Your food would feed you for about ${duration}, and your goal is ${goalDuration}.`;
}

/** The plan once every item is at its goal. It is complete only when the food would feed the household. */
export function FinishedPlan() {
  const navigation = useAppNavigation();
  const { targetMonths } = useAppSelector(selectHousehold);
  const summary = useFocusedSelector(selectCalorieSummary);
  const completion = useFocusedSelector(selectCompletion);
  const stockText = describeStock(summary);
  const sentences = {
    complete: [
      plural(targetMonths, {
        one: `Your #-month reserve is complete. Keep shopping each week and swapping old for new, so it stays fresh.`,
        other: `Your #-month reserve is complete. Keep shopping each week and swapping old for new, so it stays fresh.`,
      }),
    ],
    suppliesOnly: [t`No food has a goal yet. A few staples would start one.`],
    limitedByShelfLife: [
      t`You hold as much as you can eat before its date.`,
      stockText,
    ],
    tooFewCalories: [stockText, t`A few staples would cover the rest.`],
  };

  return (
    <EmptyView
      illustration={<JarShelf />}
      title={t(COMPLETION_HEADLINES[completion])}
      text={sentences[completion].join(' ')}
    >
      {completion !== 'complete' && (
        <Button
          label={t`Close the gap`}
          onPress={() => navigation.navigate('CloseGap')}
        />
      )}
      {completion === 'complete' && targetMonths !== TARGET_MONTHS.at(-1) && (
        <Button
          variant="secondary"
          label={t`Choose a longer goal`}
          onPress={() => navigation.navigate('HouseholdEditor')}
        />
      )}
    </EmptyView>
  );
}
