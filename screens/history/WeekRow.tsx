import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { formatCount, formatMoney, formatPercent } from '../../i18n/numbers';
import {
  type HistoryWeek,
  summarizeWeek,
  type WeekSummary,
} from '../../domain/weeks/history';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import type { Tone } from '../../theme/tones';
import { useWeekRange } from './useWeekRange';

function getBadgeProps(
  week: HistoryWeek,
  { wasAway, shortfalls }: WeekSummary,
): { label: string; tone: Tone } | null {
  if (week.closes.length === 0) return { label: 'Not closed', tone: 'neutral' };
  if (wasAway) return { label: 'Away', tone: 'neutral' };
  if (shortfalls.length === 0) return null;
  return {
    label: `${formatCount(shortfalls.length, 'item')} ran short`,
    tone: 'danger',
  };
}

export const WeekRow = memo(function WeekRow({ week }: { week: HistoryWeek }) {
  const navigation = useAppNavigation();
  const currency = useAppSelector(selectCurrency);
  const { weekIndex, lists } = week;
  const title = useWeekRange(weekIndex);
  const summary = summarizeWeek(week);
  const { extraCost, progress } = summary;
  const badgeProps = getBadgeProps(week, summary);
  const shopCountText =
    lists.length > 1 ? ` in ${formatCount(lists.length, 'shop')}` : '';
  const caption =
    lists.length === 0
      ? 'No shop'
      : `${formatMoney(extraCost, currency)} extra${shopCountText}`;
  const percent = progress === null ? undefined : formatPercent(progress);

  return (
    <ListRow
      aria-label={[
        title,
        caption,
        percent && `${percent} of goal`,
        badgeProps?.label,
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
      {badgeProps && (
        <View className="items-start pt-0.5">
          <Badge {...badgeProps} />
        </View>
      )}
    </ListRow>
  );
});
