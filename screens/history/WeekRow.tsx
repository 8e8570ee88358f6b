import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { formatCount, formatMoney, formatPercent } from '../../i18n/numbers';
import type { GoalChange } from '../../domain/weeks/goalSnapshot';
import {
  type HistoryWeek,
  summarizeWeek,
  type WeekSummary,
} from '../../domain/weeks/history';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHousehold } from '../../store/selectors/records';
import type { Tone } from '../../theme/tones';
import { GOAL_CHANGE_LABELS } from '../common/weeks/goalChangeLabels';
import { useWeekRange } from './useWeekRange';

type BadgeProps = { label: string; tone: Tone };

function getCloseBadge(
  week: HistoryWeek,
  { wasAway, shortfalls }: WeekSummary,
): BadgeProps | null {
  if (week.closes.length === 0) return { label: 'Not closed', tone: 'neutral' };
  if (wasAway) return { label: 'Away', tone: 'neutral' };
  if (shortfalls.length === 0) return null;
  return {
    label: `${formatCount(shortfalls.length, 'item')} ran short`,
    tone: 'danger',
  };
}

function describeShops(summary: WeekSummary, currency: string): string | null {
  const { shopCount, extraCost, savedAmount, offListPurchases } = summary;
  if (summary.wasAssumed) return 'Shopped as usual';
  if (shopCount === 0) return offListPurchases.length > 0 ? null : 'No shop';
  if (extraCost === 0 && savedAmount > 0) return null;
  const cost = formatMoney(extraCost, currency);
  return shopCount > 1
    ? `${cost} extra in ${formatCount(shopCount, 'shop')}`
    : `${cost} extra`;
}

function describeSpending(summary: WeekSummary, currency: string): string {
  const { offListPurchases, offListCost, savedAmount } = summary;
  const offListText =
    offListCost > 0
      ? `${formatMoney(offListCost, currency)} off the list`
      : 'Bought off the list';
  return [
    describeShops(summary, currency),
    offListPurchases.length > 0 && offListText,
    savedAmount > 0 && `${formatMoney(savedAmount, currency)} saved`,
  ]
    .filter(Boolean)
    .join(' · ');
}

type WeekRowProps = { week: HistoryWeek; goalChange: GoalChange | undefined };

export const WeekRow = memo(function WeekRow({
  week,
  goalChange,
}: WeekRowProps) {
  const navigation = useAppNavigation();
  const { currency, weekBudgets } = useAppSelector(selectHousehold);
  const { weekIndex } = week;
  const title = useWeekRange(weekIndex);
  const summary = summarizeWeek(week, weekBudgets);
  const { progress } = summary;
  const goalBadge: BadgeProps | null = goalChange
    ? { label: GOAL_CHANGE_LABELS[goalChange], tone: 'warning' }
    : null;
  const badges = [getCloseBadge(week, summary), goalBadge].filter(
    badge => badge !== null,
  );
  const caption = describeSpending(summary, currency);
  const percent = progress === null ? undefined : formatPercent(progress);

  return (
    <ListRow
      aria-label={[
        title,
        caption,
        percent && `${percent} of goal`,
        ...badges.map(badge => badge.label),
      ]
        .filter(Boolean)
        .join(', ')}
      title={title}
      caption={caption}
      value={percent}
      valueColor="primary"
      valueCaption={percent && 'of goal'}
      chevron
      onPress={() => navigation.navigate('HistoryWeek', { weekIndex })}
    >
      {progress !== null && <ProgressBar progress={progress} />}
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </ListRow>
  );
});
