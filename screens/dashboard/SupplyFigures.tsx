import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StatCard, StatRow } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { floorRatio, roundDecimal } from '../../domain/common/decimal';
import { roundDuration } from '../../domain/reserve/rounding';
import { formatNumber, formatTimeSpan } from '../../i18n/numbers';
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
import { joinLabels } from '../../i18n/lists';
import { useIsNarrow } from './useIsNarrow';

type TimeUnit = 'day' | 'week' | 'month';

/** Returns the word that stands beside a large figure of `count`. */
function formatTimeUnit(count: number, unit: TimeUnit): string {
  switch (unit) {
    case 'day':
      return plural(count, { one: `day`, other: `days` });
    case 'week':
      return plural(count, { one: `week`, other: `weeks` });
    case 'month':
      return plural(count, { one: `month`, other: `months` });
  }
}

/** Part of a week or a day is not rounded to nothing. */
function getFigureProps(count: number, exactCount: number, unit: TimeUnit) {
  return count === 0 && exactCount > 0
    ? {
        value: t({
          message: 'under 1',
          comment: 'A large figure, followed by “day” or “week”',
        }),
        unit: formatTimeUnit(1, unit),
      }
    : { value: formatNumber(count), unit: formatTimeUnit(count, unit) };
}

/** Months are rounded to the nearest half, so their weeks are rounded to the nearest too. */
function formatNearestWeeks(exactWeekCount: number): string {
  const weekCount = Math.round(exactWeekCount);
  return Number.isInteger(roundDecimal(exactWeekCount))
    ? formatTimeSpan(weekCount, 'week')
    : plural(weekCount, { one: `about # week`, other: `about # weeks` });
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
      aria-label={joinLabels([t`Total supply`, `${value} ${unit}`, caption])}
      padded={false}
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-3 py-2"
    >
      <View>
        <Text variant="smallStrong">{t`Total supply`}</Text>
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

  const total = getDurationProps(
    totalWeeks,
    t({
      message: 'both together',
      comment: 'Under the sum of everyday and emergency food',
    }),
  );

  return (
    <View className="gap-2">
      <StatRow>
        <StatCard
          label={t`Everyday food`}
          labelColor="primary"
          {...getDurationProps(
            everydayWeeks,
            t({
              message: 'in rotation',
              comment: 'Under the weeks of everyday food',
            }),
          )}
          onPress={() => navigation.navigate('Tabs', { screen: 'Food' })}
        />
        <StatCard
          label={t`Emergency`}
          labelColor="info"
          {...getFigureProps(wholeDays, emergencyDays, 'day')}
          caption={plural(peopleCount, {
            one: `for # person`,
            other: `for # people`,
          })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Emergency' })}
        />
        {!isNarrow && <StatCard label={t`Total supply`} {...total} />}
      </StatRow>
      {isNarrow && <TotalRow {...total} />}
      <Text
        variant="small"
        color="textSecondary"
        className="px-1"
      >{t`Everyday food counts rotating foods, at their usual rate.`}</Text>
    </View>
  );
}
