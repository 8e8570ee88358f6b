import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { JarShelf } from '../../components/JarShelf';
import { TARGET_MONTHS } from '../../domain/household/household';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { formatCount } from '../../i18n/numbers';
import {
  selectCalorieSummary,
  selectCompletion,
} from '../../store/selectors/calories';
import { selectHousehold } from '../../store/selectors/records';
import {
  COMPLETION_HEADLINES,
  formatCalorieDays,
} from '../common/calories/calorieText';

/** The plan once every item is at its goal. It is complete only when the food would feed the household. */
export function FinishedPlan() {
  const navigation = useAppNavigation();
  const { targetMonths } = useAppSelector(selectHousehold);
  const summary = useFocusedSelector(selectCalorieSummary);
  const completion = useFocusedSelector(selectCompletion);
  const days = formatCalorieDays(summary.days, summary.hasUncountedStock);
  const targetDays = formatCount(summary.targetDays, 'day');
  const texts = {
    complete: `Your ${targetMonths}-month reserve is complete. Keep shopping each week and swapping old for new, so it stays fresh.`,
    suppliesOnly: 'No food has a goal yet. A few staples would start one.',
    limitedByShelfLife: `You hold as much as you can eat before its date. It would feed you for ${days}, and your goal is ${targetDays}.`,
    tooFewCalories: `They would feed you for ${days}, and your goal is ${targetDays}. A few staples would cover the rest.`,
  };

  return (
    <EmptyView
      illustration={<JarShelf />}
      title={COMPLETION_HEADLINES[completion]}
      text={texts[completion]}
    >
      {completion !== 'complete' && (
        <Button
          label="Close the gap"
          onPress={() => navigation.navigate('CloseGap')}
        />
      )}
      {completion === 'complete' && targetMonths !== TARGET_MONTHS.at(-1) && (
        <Button
          variant="secondary"
          label="Choose a longer goal"
          onPress={() => navigation.navigate('HouseholdEditor')}
        />
      )}
    </EmptyView>
  );
}
