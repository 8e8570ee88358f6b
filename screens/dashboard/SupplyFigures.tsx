import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StatCard, StatRow } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { floorRatio } from '../../domain/common/decimal';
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

/** A duration in months has its weeks beneath. One in weeks has `weekCaption` there. */
function getDurationProps(weekCount: number, weekCaption: string) {
  const { count, noun } = roundDuration(weekCount);
  return {
    value: formatNumber(count),
    unit: inflectNoun(count, noun),
    caption:
      noun === 'month'
        ? formatCount(floorRatio(weekCount), 'week')
        : weekCaption,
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

  const total = getDurationProps(totalWeeks, 'all your food');

  return (
    <View className="gap-2">
      <StatRow>
        <StatCard
          label="Everyday food"
          labelColor="primary"
          {...getDurationProps(everydayWeeks, 'on hand')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Food' })}
        />
        <StatCard
          label="Emergency"
          labelColor="info"
          value={formatNumber(wholeDays)}
          unit={inflectNoun(wholeDays, 'day')}
          caption={`for ${formatCount(peopleCount, 'person')}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Emergency' })}
        />
        {!isNarrow && <StatCard label={TOTAL_LABEL} {...total} />}
      </StatRow>
      {isNarrow && <TotalRow {...total} />}
    </View>
  );
}
