import Wheat from 'lucide-react-native/icons/wheat';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { floorRatio } from '../../domain/common/decimal';
import { hasCalorieGap } from '../../domain/nutrition/calorieDays';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { formatCount, formatNumber } from '../../i18n/numbers';
import { selectCalorieSummary } from '../../store/selectors/calories';
import {
  selectReserveSummary,
  selectWeekCloses,
} from '../../store/selectors/records';

/** Offers the staples until the first week is closed, and again once the listed foods are stocked. */
export function GapOffer() {
  const navigation = useAppNavigation();
  const summary = useFocusedSelector(selectCalorieSummary);
  const isStocked = useFocusedSelector(selectReserveSummary).progress === 1;
  const isFirstWeek = useAppSelector(selectWeekCloses).count === 0;
  if (!hasCalorieGap(summary) || !(isFirstWeek || isStocked)) return null;

  const caption = isStocked
    ? `A few staples would take you to ${formatCount(summary.targetDays, 'day')}.`
    : `Once complete, your plan covers about ${formatNumber(floorRatio(summary.plannedDays))} of ${formatNumber(summary.targetDays)} days. A few staples would cover the rest.`;
  return (
    <RowGroup>
      <ListRow
        aria-label={`Close the gap, ${caption}`}
        title="Close the gap"
        caption={caption}
        leading={<IconTile icon={Wheat} tone="primary" />}
        chevron
        onPress={() => navigation.navigate('CloseGap')}
      />
    </RowGroup>
  );
}
