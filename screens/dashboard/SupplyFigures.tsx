import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StatCard, StatRow } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { floorRatio, roundDecimal } from '../../domain/common/decimal';
import { roundDuration } from '../../domain/reserve/rounding';
import { formatCount, formatNumber, inflectNoun } from '../../i18n/numbers';
import { countPeople } from '../../domain/household/household';
import { calculateTotalSupplyWeeks } from '../../domain/reserve/reserve';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectEmergencyDays,
  selectHousehold,
  selectReserveSummary,
} from '../../store/selectors/records';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsNarrow } from './useIsNarrow';

const TOTAL_LABEL = 'Total supply';

/** Part of a week or a day is not rounded to nothing. */
function getFigureProps(count: number, exactCount: number, noun: string) {
  return count === 0 && exactCount > 0
    ? { value: 'under 1', unit: noun }
    : { value: formatNumber(count), unit: inflectNoun(count, noun) };
}

/** Months are rounded to the nearest half, so their weeks are rounded to the nearest too. */
function formatNearestWeeks(weekCount: number): string {
  const nearestWeeks = formatCount(Math.round(weekCount), 'week');
  return Number.isInteger(roundDecimal(weekCount))
    ? nearestWeeks
    : `about ${nearestWeeks}`;
}

/** A duration in months has its weeks beneath. One in weeks has `weekCaption` there. */
function getDurationProps(weekCount: number, weekCaption: string) {
  const { count, noun } = roundDuration(weekCount);
  return {
    ...getFigureProps(count, weekCount, noun),
    caption: noun === 'month' ? formatNearestWeeks(weekCount) : weekCaption,
  };
}

/** The total as a full-width row, for a window too narrow for three cards. */
function TotalRow({
  value,
  unit,
  caption,
}: ReturnType<typeof getDurationProps>) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${TOTAL_LABEL}, ${value} ${unit}, ${caption}`}
      padded={false}
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-3 py-2"
    >
      <View>
        <Text variant="smallStrong">{TOTAL_LABEL}</Text>
        <Text variant="small" color="textSecondary">
          {caption}
        </Text>
      </View>
      <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="figure">{value}</Text>
        <Text variant="smallStrong">{unit}</Text>
      </View>
    </Card>
  );
}

export function SupplyFigures() {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const peopleCount = countPeople(useAppSelector(selectHousehold));
  const { everydayWeeks } = useFocusedSelector(selectReserveSummary);
  const emergencyDays = useAppSelector(selectEmergencyDays);
  const wholeDays = floorRatio(emergencyDays);
  const totalWeeks = calculateTotalSupplyWeeks(everydayWeeks, emergencyDays);

  const total = getDurationProps(totalWeeks, 'both together');

  return (
    <View className="gap-2">
      <StatRow>
        <StatCard
          label="Everyday food"
          labelColor="primary"
          {...getDurationProps(everydayWeeks, 'in rotation')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Food' })}
        />
        <StatCard
          label="Emergency"
          labelColor="info"
          {...getFigureProps(wholeDays, emergencyDays, 'day')}
          caption={`for ${formatCount(peopleCount, 'person')}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Emergency' })}
        />
        {!isNarrow && <StatCard label={TOTAL_LABEL} {...total} />}
      </StatRow>
      {isNarrow && <TotalRow {...total} />}
      <Text variant="small" color="textSecondary" className="px-1">
        Everyday food counts rotating foods, at their usual rate.
      </Text>
    </View>
  );
}
