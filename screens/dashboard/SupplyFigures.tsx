import { View } from 'react-native';
import { StatCard, StatRow } from '../../components/StatCard';
import { floorRatio } from '../../domain/decimal';
import {
  formatCount,
  formatNumber,
  inflectNoun,
  toDisplayDuration,
} from '../../domain/format/numbers';
import { countPeople } from '../../domain/household';
import { calculateTotalSupplyWeeks } from '../../domain/reserve';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectEmergencyDays,
  selectHousehold,
  selectReserveSummary,
} from '../../store/selectors';
import { useIsNarrow } from './useIsNarrow';

/** A duration in months has its weeks beneath. One in weeks has `weekCaption` there. */
function getDurationProps(weekCount: number, weekCaption: string) {
  const { count, noun } = toDisplayDuration(weekCount);
  return {
    value: formatNumber(count),
    unit: inflectNoun(count, noun),
    caption:
      noun === 'month'
        ? formatCount(floorRatio(weekCount), 'week')
        : weekCaption,
  };
}

export function SupplyFigures() {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const peopleCount = countPeople(useAppSelector(selectHousehold));
  const { everydayWeeks } = useAppSelector(selectReserveSummary);
  const emergencyDays = useAppSelector(selectEmergencyDays);
  const wholeDays = floorRatio(emergencyDays);
  const totalWeeks = calculateTotalSupplyWeeks(everydayWeeks, emergencyDays);

  const totalCard = (
    <StatCard
      label="Total supply"
      {...getDurationProps(totalWeeks, 'all your food')}
    />
  );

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
        {!isNarrow && totalCard}
      </StatRow>
      {isNarrow && <StatRow>{totalCard}</StatRow>}
    </View>
  );
}
