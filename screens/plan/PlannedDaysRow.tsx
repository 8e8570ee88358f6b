import { t } from '@lingui/core/macro';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';
import { selectCalorieSummary } from '../../store/selectors/calories';
import { formatDays } from '../common/formatDays';

/** Renders nothing while the plan holds less than a day of calories. */
export function PlannedDaysRow() {
  const navigation = useAppNavigation();
  const { plannedDays, targetDays, uncountedItems } =
    useFocusedSelector(selectCalorieSummary);
  if (plannedDays < 1) return null;
  const duration = formatDays(plannedDays);
  const title =
    uncountedItems.length > 0
      ? t`Once complete, it would feed you for at least ${duration}`
      : t`Once complete, it would feed you for about ${duration}`;
  const caption = t`Your goal is ${{ duration: formatDays(targetDays) }}`;
  return (
    <RowGroup>
      <ListRow
        aria-label={joinLabels([title, caption])}
        title={title}
        caption={caption}
        chevron
        onPress={() => navigation.navigate('Calories')}
      />
    </RowGroup>
  );
}
