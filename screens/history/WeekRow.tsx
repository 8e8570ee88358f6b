import { plural, t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { formatMoney, formatPercent } from '../../i18n/numbers';
import type { GoalChange } from '../../domain/weeks/goalSnapshot';
import {
  type HistoryWeek,
  summarizeWeek,
  type WeekSummary,
} from '../../domain/weeks/history';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinCaptions, joinLabels } from '../../i18n/lists';
import { selectHousehold } from '../../store/selectors/records';
import type { Tone } from '../../theme/tones';
import { formatGoalChange } from '../common/weeks/goalChangeLabels';
import { useWeekRange } from './useWeekRange';

type BadgeProps = { label: string; tone: Tone };

function getCloseBadge(
  week: HistoryWeek,
  { wasAway, shortfalls }: WeekSummary,
): BadgeProps | null {
  if (week.closes.length === 0)
    return { label: t`Not closed`, tone: 'neutral' };
  if (wasAway)
    return {
      label: t({ message: 'Away', context: 'the household was not at home' }),
      tone: 'neutral',
    };
  const itemCount = shortfalls.length;
  if (itemCount === 0) return null;
  return {
    label: plural(itemCount, {
      one: `# item ran short`,
      other: `# items ran short`,
    }),
    tone: 'danger',
  };
}

function describeShops(summary: WeekSummary, currency: string): string | null {
  const { shopCount, extraCost, savedAmount, offListPurchases } = summary;
  if (summary.wasAssumed) return t`Shopped as usual`;
  if (shopCount === 0)
    return offListPurchases.length > 0 ? null : t`No shopping`;
  if (extraCost === 0 && savedAmount > 0) return null;
  const amount = formatMoney(extraCost, currency);
  return shopCount > 1
    ? plural(shopCount, {
        one: `${amount} extra in # trip`,
        other: `${amount} extra in # trips`,
      })
    : t`${amount} extra`;
}

function describeSpending(summary: WeekSummary, currency: string): string {
  const { offListPurchases, offListCost, savedAmount } = summary;
  const offListText =
    offListCost > 0
      ? t`${{ amount: formatMoney(offListCost, currency) }} off the list`
      : t`Bought off the list`;
  return joinCaptions([
    describeShops(summary, currency),
    offListPurchases.length > 0 && offListText,
    savedAmount > 0 &&
      t({
        message: `${{ amount: formatMoney(savedAmount, currency) }} saved`,
        context: 'money put aside',
      }),
  ]);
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
    ? { label: formatGoalChange(goalChange), tone: 'warning' }
    : null;
  const badges = [getCloseBadge(week, summary), goalBadge].filter(
    badge => badge !== null,
  );
  const caption = describeSpending(summary, currency);
  const percent = progress === null ? undefined : formatPercent(progress);

  return (
    <ListRow
      aria-label={joinLabels([
        title,
        caption,
        percent && t`${percent} of goal`,
        ...badges.map(badge => badge.label),
      ])}
      title={title}
      caption={caption}
      value={percent}
      valueColor="primary"
      valueCaption={
        percent && t({ message: 'of goal', comment: 'Under a percentage' })
      }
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
