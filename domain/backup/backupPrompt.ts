import {
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../common/dates';
import type { Household } from '../household/household';

const BACKUP_PROMPT_DAY_COUNT = 60;

/** True once 60 days have passed since both the setup and the last export. */
export function isBackupOverdue(
  household: Household,
  lastExportAt: string | null,
  today: CalendarDate,
): boolean {
  const isOld = (instant: string) =>
    countDaysBetween(toCalendarDate(new Date(instant)), today) >=
    BACKUP_PROMPT_DAY_COUNT;
  return (
    isOld(household.createdAt) && (lastExportAt === null || isOld(lastExportAt))
  );
}
