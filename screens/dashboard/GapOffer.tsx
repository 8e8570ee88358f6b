import { plural, t } from '@lingui/core/macro';
import Wheat from 'lucide-react-native/icons/wheat';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { floorRatio } from '../../domain/common/decimal';
import {
  type CalorieSummary,
  hasCalorieGap,
} from '../../domain/nutrition/calorieDays';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { joinLabels } from '../../i18n/lists';
import { formatNumber } from '../../i18n/numbers';
import { selectCalorieSummary } from '../../store/selectors/calories';
import {
  selectReserveSummary,
  selectWeekCloses,
} from '../../store/selectors/records';

function describeGap(summary: CalorieSummary, isStocked: boolean): string {
  const { targetDays } = summary;
  const plannedDayCount = floorRatio(summary.plannedDays);
  if (isStocked || plannedDayCount === 0) {
    return plural(targetDays, {
      one: `A few staples would take you to # day.`,
      other: `A few staples would take you to # days.`,
    });
  }
  const plannedDays = formatNumber(plannedDayCount);
  return summary.uncountedItems.length > 0
    ? plural(targetDays, {
        one: `Once complete, your plan covers at least ${plannedDays} of # day. A few staples would cover the rest.`,
        other: `Once complete, your plan covers at least ${plannedDays} of # days. A few staples would cover the rest.`,
      })
    : plural(targetDays, {
        one: `Once complete, your plan covers about ${plannedDays} of # day. A few staples would cover the rest.`,
        other: `Once complete, your plan covers about ${plannedDays} of # days. A few staples would cover the rest.`,
      });
}

/** Offers the staples until the first week is closed, while nothing is planned, and once the listed foods are stocked. */
export function GapOffer() {
  const navigation = useAppNavigation();
  const summary = useFocusedSelector(selectCalorieSummary);
  const { progress } = useFocusedSelector(selectReserveSummary);
  const isStocked = progress === 1;
  const isPlanEmpty = progress === null && summary.plannedDays === 0;
  const isFirstWeek = useAppSelector(selectWeekCloses).count === 0;
  if (!hasCalorieGap(summary) || !(isFirstWeek || isPlanEmpty || isStocked))
    return null;

  const caption = describeGap(summary, isStocked);
  return (
    <RowGroup>
      <ListRow
        aria-label={joinLabels([t`Close the gap`, caption])}
        title={t`Close the gap`}
        caption={caption}
        leading={<IconTile icon={Wheat} tone="primary" />}
        chevron
        onPress={() => navigation.navigate('CloseGap')}
      />
    </RowGroup>
  );
}
