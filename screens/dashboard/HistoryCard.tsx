import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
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
import { getFinalCloses } from '../../domain/weeks/history';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectReserveSummary,
  selectWeekCloses,
} from '../../store/selectors/records';
import type { Tone } from '../../theme/tones';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { type Bar, BAR_COUNT, WeekBars } from './WeekBars';

/** Compares the first bar with the last. Returns null when they are equal. */
function describeChange(bars: Bar[]): { label: string; tone: Tone } | null {
  const percents = bars.flatMap(bar =>
    bar.progress === null ? [] : toPercent(bar.progress),
  );
  const pointCount = (percents.at(-1) ?? 0) - (percents[0] ?? 0);
  if (pointCount === 0) return null;
  const points = formatCount(Math.abs(pointCount), 'point');
  return pointCount > 0
    ? { label: `+${points}`, tone: 'primary' }
    : { label: `−${points}`, tone: 'neutral' };
}

/** The chart of recent closes. Without a food goal there is nothing to chart, so it only opens History. */
export function HistoryCard() {
  const navigation = useAppNavigation();
  const { progress } = useFocusedSelector(selectReserveSummary);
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
    }));
  const bars = [...closeBars, { label: 'Now', progress }];
  const change = describeChange(bars);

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
      {closeBars.length === 0 && (
        <Text variant="caption" color="textSecondary">
          Each week you close adds a bar.
        </Text>
      )}
    </Card>
  );
}
