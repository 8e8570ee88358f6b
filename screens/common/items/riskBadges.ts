import { plural, t } from '@lingui/core/macro';
import {
  type CalendarDate,
  countDaysBetween,
} from '../../../domain/common/dates';
import type { BatchRisk } from '../../../domain/stock/risk';

const MAX_COUNTDOWN_DAYS = 7;

function describeDaysLeft(dayCount: number): string {
  if (dayCount === 0) return t`Use today`;
  if (dayCount === 1) return t`Use by tomorrow`;
  return plural(dayCount, { one: '# day left', other: '# days left' });
}

/** Counts down the last days to a date on a pack. An estimate is too rough for that. */
export function getRiskBadge(risk: BatchRisk, today: CalendarDate) {
  if (risk.status === 'pastDate') {
    return { label: t`Past its date`, tone: 'danger' } as const;
  }
  const dayCount = countDaysBetween(today, risk.bestBefore);
  const hasCountdown =
    risk.batch.bestBefore !== null && dayCount <= MAX_COUNTDOWN_DAYS;
  const label = hasCountdown ? describeDaysLeft(dayCount) : t`Use soon`;
  return { label, tone: 'warning' } as const;
}
