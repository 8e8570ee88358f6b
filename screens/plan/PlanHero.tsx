import { plural, t } from '@lingui/core/macro';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Forecast } from '../../domain/reserve/forecast';
import { formatLongMonth } from '../../i18n/dates';
import { formatBudget, formatDuration } from '../../i18n/numbers';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import { ProjectionChart } from './ProjectionChart';
import { useShopDate } from '../common/forecast/useShopDate';

type PlanHeroProps = { trial: Forecast; current: Forecast };

function describeTrial({ trial, current }: PlanHeroProps, currency: string) {
  if (trial.weekCount === null) return t`Try a bigger weekly budget below`;
  if (
    trial.weeklyExtraBudget === current.weeklyExtraBudget ||
    current.weekCount === null
  ) {
    const shopCount = trial.weekCount;
    return plural(shopCount, {
      one: `# weekly trip to go`,
      other: `# weekly trips to go`,
    });
  }
  const amount = formatBudget(current.weeklyExtraBudget, currency);
  const savedWeekCount = current.weekCount - trial.weekCount;
  if (savedWeekCount === 0) return t`The same week as your ${amount} plan`;
  const duration = formatDuration(Math.abs(savedWeekCount));
  return savedWeekCount > 0
    ? t`${duration} sooner than your ${amount} plan`
    : t`${duration} later than your ${amount} plan`;
}

export function PlanHero({ trial, current }: PlanHeroProps) {
  const currency = useAppSelector(selectCurrency);
  const getShopDate = useShopDate();
  const undatedHeadline =
    trial.status === 'noBudget' ? t`No date yet` : t`Over ten years`;
  const headline =
    trial.weekCount === null
      ? undatedHeadline
      : formatLongMonth(getShopDate(trial.weekCount));
  useAnnouncement(headline);

  return (
    <HeroCard className="gap-0.5">
      <Text variant="overline" color="heroAccent">
        {t`At ${{ amount: formatBudget(trial.weeklyExtraBudget, currency) }} extra a week`}
      </Text>
      <Text variant="headline" color="onHero">
        {headline}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {describeTrial({ trial, current }, currency)}
      </Text>
      <ProjectionChart trial={trial} current={current} />
    </HeroCard>
  );
}
