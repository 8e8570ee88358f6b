import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { floorRatio } from '../../domain/common/decimal';
import type { CalorieSummary } from '../../domain/nutrition/calorieDays';
import type { StaplePlan } from '../../domain/nutrition/staplePlan';
import { formatNumber, formatTimeSpan } from '../../i18n/numbers';
import { DaysBar } from '../common/calories/DaysBar';

type GapHeroProps = { summary: CalorieSummary; plan: StaplePlan };

export function GapHero({ summary, plan }: GapHeroProps) {
  const { plannedDays, targetDays, uncountedItems } = summary;
  const foodCount = uncountedItems.length;
  const daysBefore = formatNumber(floorRatio(plannedDays));
  const daysAfter = formatTimeSpan(floorRatio(plan.days), 'day');
  return (
    <HeroCard className="gap-3">
      <View className="gap-0.5">
        <Text
          variant="overline"
          color="heroAccent"
        >{t`Your finished plan`}</Text>
        <Text
          variant="figureLarge"
          color="onHero"
          aria-label={t`${daysAfter}, up from ${daysBefore}`}
        >
          {daysBefore} → {daysAfter}
        </Text>
      </View>
      <DaysBar
        days={plannedDays}
        plannedDays={plan.days}
        targetDays={targetDays}
      />
      <Text
        variant="caption"
        color="onHeroMuted"
      >{t`These staples keep for years when sealed and cool. Your weekly extra buys them a little at a time.`}</Text>
      {foodCount > 0 && (
        <Text variant="caption" color="onHeroMuted">
          {plural(foodCount, {
            one: `Leaves out # food whose calories aren’t known yet.`,
            other: `Leaves out # foods whose calories aren’t known yet.`,
          })}
        </Text>
      )}
    </HeroCard>
  );
}
