import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createSelector } from 'reselect';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatShortDate } from '../../i18n/dates';
import { toPercent } from '../../domain/reserve/rounding';
import { formatCount } from '../../i18n/numbers';
import {
  captureGoal,
  findGoalChange,
  getComparablePoints,
  type GoalChange,
  type GoalSnapshot,
} from '../../domain/weeks/goalSnapshot';
import { getFinalCloses } from '../../domain/weeks/history';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectHousehold,
  selectItems,
  selectReserveSummary,
  selectWeekCloses,
} from '../../store/selectors/records';
import type { Tone } from '../../theme/tones';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { GOAL_CHANGE_LABELS } from '../common/weeks/goalChangeLabels';
import { type Bar, BAR_COUNT, WeekBars } from './WeekBars';

type GoalBar = Bar & { goal: GoalSnapshot | null };

/** Compares the last bar with the first that has the same goal. Returns null when they are equal. */
function describeChange(bars: GoalBar[]): { label: string; tone: Tone } | null {
  const percents = getComparablePoints(bars).flatMap(bar =>
    bar.progress === null ? [] : toPercent(bar.progress),
  );
  const pointCount = (percents.at(-1) ?? 0) - (percents[0] ?? 0);
  if (pointCount === 0) return null;
  const points = formatCount(Math.abs(pointCount), 'point');
  return pointCount > 0
    ? { label: `+${points}`, tone: 'primary' }
    : { label: `−${points}`, tone: 'neutral' };
}

const GOAL_CHANGE_CAPTIONS: Record<GoalChange, string> = {
  target: 'Your goal changed at the line, so the bars before it don’t compare.',
  household:
    'Your household changed at the line, so the bars before it don’t compare.',
  items: 'Your foods changed at the line, so the bars before it don’t compare.',
};

const selectGoal = createSelector([selectItems, selectHousehold], captureGoal);

/** The chart of recent closes. Without a food goal there is nothing to chart, so it only opens History. */
export function HistoryCard() {
  const navigation = useAppNavigation();
  const { progress } = useFocusedSelector(selectReserveSummary);
  const goal = useFocusedSelector(selectGoal);
  const { recent } = useAppSelector(selectWeekCloses);
  const openHistory = () => navigation.navigate('History');

  if (progress === null) {
    return (
      <RowGroup>
        <ListRow
          title="History"
          caption="What you bought and used"
          leading={<IconTile icon={CalendarDays} tone="neutral" />}
          chevron
          onPress={openHistory}
        />
      </RowGroup>
    );
  }

  const closeBars = getFinalCloses(recent)
    .slice(1 - BAR_COUNT)
    .map(close => ({
      label: formatShortDate(close.weekStart),
      progress: close.progress,
      goal: close.goal,
    }));
  const points = [...closeBars, { label: 'Now', progress, goal }];
  const goalChanges = points.map((point, index) =>
    findGoalChange(points[index - 1]?.goal, point.goal),
  );
  const bars = points.map((point, index) => {
    const goalChange = goalChanges[index];
    return {
      ...point,
      mark: goalChange ? GOAL_CHANGE_LABELS[goalChange] : undefined,
    };
  });
  const change = describeChange(bars);
  const latestGoalChange = goalChanges.findLast(Boolean);

  return (
    <Card
      accessibilityHint="Opens your history"
      onPress={openHistory}
      className="gap-2"
    >
      <View className="flex-row items-center gap-1.5">
        <SectionTitle
          title={`Last ${BAR_COUNT} weeks`}
          className="flex-1"
          trailing={change && <Badge {...change} />}
        />
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </View>
      <WeekBars bars={bars} />
      {latestGoalChange && (
        <Text variant="caption" color="textSecondary">
          {GOAL_CHANGE_CAPTIONS[latestGoalChange]}
        </Text>
      )}
      {closeBars.length === 0 && (
        <Text variant="caption" color="textSecondary">
          Each week you close adds a bar.
        </Text>
      )}
    </Card>
  );
}
