import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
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
import { formatGoalChange } from '../common/weeks/goalChangeLabels';
import { type Bar, BAR_COUNT, WeekBars } from './WeekBars';

type GoalBar = Bar & { goal: GoalSnapshot | null };

/** Compares the last bar with the first that has the same goal. Returns null when they are equal. */
function describeChange(bars: GoalBar[]): { label: string; tone: Tone } | null {
  const percents = getComparablePoints(bars).flatMap(bar =>
    bar.progress === null ? [] : toPercent(bar.progress),
  );
  const change = (percents.at(-1) ?? 0) - (percents[0] ?? 0);
  if (change === 0) return null;
  const pointCount = Math.abs(change);
  return change > 0
    ? {
        label: plural(pointCount, { one: `+# point`, other: `+# points` }),
        tone: 'primary',
      }
    : {
        label: plural(pointCount, { one: `−# point`, other: `−# points` }),
        tone: 'neutral',
      };
}

const GOAL_CHANGE_CAPTIONS: Record<GoalChange, MessageDescriptor> = {
  target: msg`Your goal changed at the line, so the bars before it don’t compare.`,
  household: msg`Your household changed at the line, so the bars before it don’t compare.`,
  items: msg`Your foods changed at the line, so the bars before it don’t compare.`,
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
          title={t`History`}
          caption={t`What you bought and used`}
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
  const points = [...closeBars, { label: t`Now`, progress, goal }];
  const goalChanges = points.map((point, index) =>
    findGoalChange(points[index - 1]?.goal, point.goal),
  );
  const bars = points.map((point, index) => {
    const goalChange = goalChanges[index];
    return {
      ...point,
      mark: goalChange ? formatGoalChange(goalChange) : undefined,
    };
  });
  const change = describeChange(bars);
  const latestGoalChange = goalChanges.findLast(Boolean);

  return (
    <Card
      accessibilityHint={t`Opens your history`}
      onPress={openHistory}
      className="gap-2"
    >
      <View className="flex-row items-center gap-1.5">
        <SectionTitle
          title={plural(BAR_COUNT, {
            one: `Last # week`,
            other: `Last # weeks`,
          })}
          className="flex-1"
          trailing={change && <Badge {...change} />}
        />
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </View>
      <WeekBars bars={bars} />
      {latestGoalChange && (
        <Text variant="caption" color="textSecondary">
          {t(GOAL_CHANGE_CAPTIONS[latestGoalChange])}
        </Text>
      )}
      {closeBars.length === 0 && (
        <Text
          variant="caption"
          color="textSecondary"
        >{t`Each week you close adds a bar.`}</Text>
      )}
    </Card>
  );
}
