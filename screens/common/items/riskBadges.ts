import {
  type CalendarDate,
  countDaysBetween,
} from '../../../domain/common/dates';
import type { BatchRisk } from '../../../domain/stock/risk';
import { formatNumber } from '../../../i18n/numbers';

const MAX_COUNTDOWN_DAYS = 7;

function describeDaysLeft(dayCount: number): string {
  if (dayCount === 0) return 'Use today';
  if (dayCount === 1) return 'Use by tomorrow';
  return `${formatNumber(dayCount)} days left`;
}

/** Counts down the last days to a date on a pack. An estimate is too rough for that. */
export function getRiskBadge(risk: BatchRisk, today: CalendarDate) {
  if (risk.status === 'pastDate') {
    return { label: 'Past its date', tone: 'danger' } as const;
  }
  const dayCount = countDaysBetween(today, risk.bestBefore);
  const hasCountdown =
    risk.batch.bestBefore !== null && dayCount <= MAX_COUNTDOWN_DAYS;
  const label = hasCountdown ? describeDaysLeft(dayCount) : 'Use soon';
  return { label, tone: 'warning' } as const;
}
