import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatShortDate } from '../../domain/format/dates';
import {
  formatCount,
  formatPercent,
  toPercent,
} from '../../domain/format/numbers';
import { getFinalCloses } from '../../domain/history';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectReserveSummary, selectWeekCloses } from '../../store/selectors';
import { type Bar, BAR_COUNT, WeekBars } from './WeekBars';

function ChangeBadge({ from, to }: { from: number; to: number }) {
  const pointCount = toPercent(to) - toPercent(from);
  if (pointCount === 0) return null;
  const points = formatCount(Math.abs(pointCount), 'point');
  return pointCount > 0 ? (
    <Badge label={`+${points}`} />
  ) : (
    <Badge label={`−${points}`} tone="neutral" />
  );
}

export function HistoryCard() {
  const navigation = useAppNavigation();
  const { progress } = useAppSelector(selectReserveSummary);
  const { recent } = useAppSelector(selectWeekCloses);
  const closes = getFinalCloses(recent).slice(1 - BAR_COUNT);
  const firstProgress = closes[0]?.progress ?? null;
  const bars: Bar[] = [
    ...closes.map(close => ({
      label: formatShortDate(close.weekStart),
      progress: close.progress,
    })),
    { label: 'Now', progress },
  ];

  const hasChart = progress !== null;
  const chartText = bars
    .map(bar => `${bar.label} ${formatPercent(bar.progress)}`)
    .join(', ');
  const hint = hasChart
    ? closes.length === 0 && 'Each week you close adds a bar.'
    : 'What you bought and used, week by week.';

  return (
    <Card
      aria-label={
        hasChart ? `History, last ${BAR_COUNT} weeks: ${chartText}` : 'History'
      }
      onPress={() => navigation.navigate('History')}
      className="gap-2"
    >
      <View className="flex-row items-center gap-1.5">
        <SectionTitle
          title={hasChart ? `Last ${BAR_COUNT} weeks` : 'History'}
          className="flex-1"
          trailing={
            hasChart &&
            firstProgress !== null && (
              <ChangeBadge from={firstProgress} to={progress} />
            )
          }
        />
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </View>
      {hasChart && <WeekBars bars={bars} />}
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Card>
  );
}
