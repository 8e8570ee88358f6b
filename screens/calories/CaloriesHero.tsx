import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigure } from '../../components/HeroFigure';
import { Text } from '../../components/Text';
import { floorRatio } from '../../domain/common/decimal';
import { countPeople } from '../../domain/household/household';
import type { CalorieSummary } from '../../domain/nutrition/calorieDays';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinLabels } from '../../i18n/lists';
import { selectHousehold } from '../../store/selectors/records';
import { DaysBar } from '../common/calories/DaysBar';
import { formatDays } from '../common/formatDays';

function getOverline(
  { days, hasUncountedStock }: CalorieSummary,
  peopleCount: number,
): string {
  if (days < 1) {
    return plural(peopleCount, {
      one: `Counted food feeds you for`,
      other: `Counted food feeds # people for`,
    });
  }
  return hasUncountedStock
    ? plural(peopleCount, {
        one: `Feeds you for at least`,
        other: `Feeds # people for at least`,
      })
    : plural(peopleCount, {
        one: `Feeds you for about`,
        other: `Feeds # people for about`,
      });
}

function LegendRow(props: { label: string; days: number; markClass: string }) {
  const value = formatDays(props.days);
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels([props.label, value])}
      className="flex-row items-center gap-2"
    >
      <View className={`h-2.5 w-2.5 rounded-full ${props.markClass}`} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption" color="onHeroMuted" className="shrink">
          {props.label}
        </Text>
        <Text variant="labelStrong" color="onHero">
          {value}
        </Text>
      </View>
    </View>
  );
}

export function CaloriesHero({ summary }: { summary: CalorieSummary }) {
  const household = useAppSelector(selectHousehold);
  const { days, plannedDays, targetDays } = summary;
  const { targetMonths } = household;
  return (
    <HeroCard className="gap-3">
      <View>
        <Text variant="overline" color="heroAccent">
          {getOverline(summary, countPeople(household))}
        </Text>
        <HeroFigure text={formatDays(days)} />
      </View>
      <DaysBar {...summary} />
      <View className="gap-1.5">
        {floorRatio(plannedDays) > floorRatio(days) && (
          <LegendRow
            label={t`When your plan is complete`}
            days={plannedDays}
            markClass="bg-on-hero-muted/50"
          />
        )}
        <LegendRow
          label={plural(targetMonths, {
            one: `Your #-month goal`,
            other: `Your #-month goal`,
          })}
          days={targetDays}
          markClass="bg-hero-track"
        />
      </View>
    </HeroCard>
  );
}
