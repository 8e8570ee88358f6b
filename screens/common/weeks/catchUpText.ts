import { formatCount } from '../../../i18n/numbers';

export function describeOverdueWeeks(weekCount: number): string {
  return weekCount === 1
    ? 'Last week isn’t closed yet'
    : `${formatCount(weekCount, 'week')} aren’t closed yet`;
}
