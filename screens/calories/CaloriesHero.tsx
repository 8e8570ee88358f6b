import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { floorRatio } from '../../domain/common/decimal';
import { countPeople } from '../../domain/household/household';
import type { CalorieSummary } from '../../domain/nutrition/calorieDays';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatCount } from '../../i18n/numbers';
import { selectHousehold } from '../../store/selectors/records';
import { DaysBar } from '../common/calories/DaysBar';

const formatWholeDays = (days: number) => formatCount(floorRatio(days), 'day');

function LegendRow(props: { label: string; days: number; markClass: string }) {
  const value = formatWholeDays(props.days);
  return (
    <View
      accessible
      role="group"
      aria-label={`${props.label}, ${value}`}
      className="flex-row items-center gap-2"
    >
      <View className={`h-2.5 w-2.5 rounded-full ${props.markClass}`} />
      <Text variant="caption" color="onHeroMuted" className="flex-1">
        {props.label}
      </Text>
      <Text variant="labelStrong" color="onHero">
        {value}
      </Text>
    </View>
  );
}

export function CaloriesHero({ summary }: { summary: CalorieSummary }) {
  const household = useAppSelector(selectHousehold);
  const { days, plannedDays, targetDays, hasUncountedStock } = summary;
  const people = formatCount(countPeople(household), 'person');
  return (
    <HeroCard className="gap-3">
      <View>
        <Text variant="overline" color="heroAccent">
          {hasUncountedStock
            ? `Feeds ${people} for at least`
            : `Feeds ${people} for about`}
        </Text>
        <Text
          variant={days < 1000 ? 'figureHero' : 'figureLarge'}
          color="onHero"
        >
          {formatWholeDays(days)}
        </Text>
      </View>
      <DaysBar {...summary} />
      <View className="gap-1.5">
        {floorRatio(plannedDays) > floorRatio(days) && (
          <LegendRow
            label="When your plan is complete"
            days={plannedDays}
            markClass="bg-on-hero-muted/50"
          />
        )}
        <LegendRow
          label={`Your ${household.targetMonths}-month goal`}
          days={targetDays}
          markClass="bg-hero-track"
        />
      </View>
    </HeroCard>
  );
}
