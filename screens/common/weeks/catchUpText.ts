import { formatCount } from '../../../i18n/numbers';

export const AWAY_LABEL = 'We were away';

export function describeOverdueWeeks(weekCount: number): string {
  return weekCount === 1
    ? 'Last week isn’t closed yet'
    : `${formatCount(weekCount, 'week')} aren’t closed yet`;
}

export function formatCloseLabel(weekCount: number): string {
  return `Close ${formatCount(weekCount, 'week')}`;
}
