import type { AccessRecord } from '../domain/access/access';
import type { CalendarDate } from '../domain/common/dates';
import type { Records } from '../domain/records';
import type { RuleErrorCode } from '../domain/RuleError';
import type { DamageReport } from './damageReport';
import type { Preferences } from './preferences';

export type LoadFailure = {
  cause: 'newerVersion' | 'readFailed';
  /** The technical message. */
  detail: string;
};

export type ActionFailure = {
  code:
    RuleErrorCode | 'invalidInput' | 'outOfRange' | 'readFailed' | 'saveFailed';
  itemName?: string;
};

export type AppState = {
  isLoaded: boolean;
  /** While set, the recovery screen is shown and storage is left as it is. */
  loadFailure: LoadFailure | null;
  /** Null until the household is set up. */
  records: Records | null;
  access: AccessRecord;
  preferences: Preferences;
  damageReport: DamageReport;
  today: CalendarDate;
  /** The latest refused or failed action. Each failure is a new object. */
  failure: ActionFailure | null;
};
