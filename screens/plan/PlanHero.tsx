import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Forecast } from '../../domain/reserve/forecast';
import { formatLongMonth } from '../../i18n/dates';
import { formatBudget, formatCount, formatDuration } from '../../i18n/numbers';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/records';
import { ProjectionChart } from './ProjectionChart';
import { useShopDate } from '../common/forecast/useShopDate';

type PlanHeroProps = { trial: Forecast; current: Forecast };

function describeTrial({ trial, current }: PlanHeroProps, currency: string) {
  if (trial.weekCount === null) return 'Try a bigger weekly budget below';
  if (
    trial.weeklyExtraBudget === current.weeklyExtraBudget ||
    current.weekCount === null
  ) {
    return `${formatCount(trial.weekCount, 'weekly shop')} to go`;
  }
  const currentPlan = `your ${formatBudget(current.weeklyExtraBudget, currency)} plan`;
  const savedWeekCount = current.weekCount - trial.weekCount;
  if (savedWeekCount === 0) return `The same week as ${currentPlan}`;
  const direction = savedWeekCount > 0 ? 'sooner' : 'later';
  return `${formatDuration(Math.abs(savedWeekCount))} ${direction} than ${currentPlan}`;
}

export function PlanHero({ trial, current }: PlanHeroProps) {
  const currency = useAppSelector(selectCurrency);
  const getShopDate = useShopDate();
  const undatedHeadline =
    trial.status === 'noBudget' ? 'No date yet' : 'Over ten years';
  const headline =
    trial.weekCount === null
      ? undatedHeadline
      : formatLongMonth(getShopDate(trial.weekCount));
  useAnnouncement(headline);

  return (
    <HeroCard className="gap-0.5">
      <Text variant="overline" color="heroAccent">
        At {formatBudget(trial.weeklyExtraBudget, currency)} extra a week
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
