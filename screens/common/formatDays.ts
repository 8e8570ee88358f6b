import { t } from '@lingui/core/macro';
import { floorRatio } from '../../domain/common/decimal';
import { formatTimeSpan } from '../../i18n/numbers';

/** Rounds down: "40 days", or "under 1 day" for part of a day. */
export function formatDays(days: number): string {
  const wholeDays = floorRatio(days);
  return wholeDays === 0 && days > 0
    ? t`under 1 day`
    : formatTimeSpan(wholeDays, 'day');
}
