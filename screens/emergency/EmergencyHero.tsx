import { plural, t } from '@lingui/core/macro';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { HeroFigure } from '../../components/HeroFigure';
import { Text } from '../../components/Text';
import type { TotalSegment } from '../../domain/emergency/emergencyBreakdown';
import { formatLongDate } from '../../i18n/dates';
import { countPeople } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useAppSelector';
import { joinLabels } from '../../i18n/lists';
import {
  selectEmergencyDays,
  selectHousehold,
  selectToday,
} from '../../store/selectors/records';
import { formatEntryDays } from '../common/emergency/labels';
import { formatDays } from '../common/formatDays';
import {
  selectEmergencyBreakdown,
  selectNextExpiryDecrease,
} from '../../store/selectors/emergency';

function getSegmentClassName(segment: TotalSegment, index: number) {
  if (segment.isExpiringSoon) return 'bg-hero-accent';
  return index % 2 === 0 ? 'bg-hero-info-accent' : 'bg-on-hero';
}

function SegmentBar({ segments }: { segments: readonly TotalSegment[] }) {
  const totalDays = segments.reduce((total, { days }) => total + days, 0);
  const entries = segments
    .map(({ name, days }) =>
      joinLabels([name ?? t`Everything else`, formatEntryDays(days)]),
    )
    .join('; ');
  return (
    <View
      accessible
      role="img"
      aria-label={t`Made up of: ${entries}`}
      className="mb-3 mt-1.5 h-2.5 flex-row gap-[3px]"
    >
      {segments.map((segment, index) => (
        <View
          key={index}
          className={clsx(
            'w-2.5 rounded-full',
            getSegmentClassName(segment, index),
          )}
          style={{ flexGrow: (100 * segment.days) / totalDays }}
        />
      ))}
    </View>
  );
}

export function EmergencyHero() {
  const peopleCount = countPeople(useAppSelector(selectHousehold));
  const today = useAppSelector(selectToday);
  const totalText = formatDays(useAppSelector(selectEmergencyDays));
  const { segments } = useAppSelector(selectEmergencyBreakdown);
  const nextDecrease = useAppSelector(selectNextExpiryDecrease);

  function describeOutlook() {
    if (segments.length === 0) return t`Everything here has expired`;
    if (!nextDecrease) return t`Not due to drop`;
    return t`Drops to ${{ duration: formatDays(nextDecrease.days) }} on ${{ date: formatLongDate(nextDecrease.date, today) }}`;
  }

  return (
    <HeroCard tone="info">
      <Text variant="overline" color="heroInfoAccent">
        {plural(peopleCount, {
          one: `Feeds you for`,
          other: `Feeds your # people for`,
        })}
      </Text>
      <HeroFigure text={totalText} />
      {segments.length > 0 && <SegmentBar segments={segments} />}
      <Text variant="caption" color="heroInfoAccent">
        {describeOutlook()}
      </Text>
    </HeroCard>
  );
}
