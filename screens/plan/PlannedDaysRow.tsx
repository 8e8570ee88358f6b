import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { formatCount } from '../../i18n/numbers';
import { selectCalorieSummary } from '../../store/selectors/calories';
import { formatCalorieDays } from '../common/calories/calorieText';

/** Renders nothing while the plan holds less than a day of calories. */
export function PlannedDaysRow() {
  const navigation = useAppNavigation();
  const { plannedDays, targetDays, uncountedItems } =
    useFocusedSelector(selectCalorieSummary);
  if (plannedDays < 1) return null;
  const title = `It would then feed you for ${formatCalorieDays(plannedDays, uncountedItems.length > 0)}`;
  const caption = `Your goal is ${formatCount(targetDays, 'day')}`;
  return (
    <RowGroup>
      <ListRow
        aria-label={`${title}, ${caption}`}
        title={title}
        caption={caption}
        chevron
        onPress={() => navigation.navigate('Calories')}
      />
    </RowGroup>
  );
}
