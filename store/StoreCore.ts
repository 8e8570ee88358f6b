import { nanoid } from 'nanoid/non-secure';
import { ZodError } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  INITIAL_ACCESS_RECORD,
  isReadOnly,
  recordTime,
} from '../domain/access/access';
import { createTimestamp, toCalendarDate } from '../domain/common/dates';
import { recordDateSchema } from '../domain/common/fieldSchemas';
import type { Operation, OperationContext, Records } from '../domain/records';
import { RuleError } from '../domain/RuleError';
import { correctCalendar } from '../domain/weeks/clockCorrection';
import type { Clock } from '../services/clock/Clock';
import type { ActionFailure, AppState } from './AppState';
import { EMPTY_DAMAGE_REPORT } from './damageReport';
import { isCorruptDataError } from './format/DataError';
import { validateChanges } from './format/validateChanges';
import { DEFAULT_PREFERENCES } from './preferences';
import type { Repository } from './storage/Repository';
import { TaskQueue } from './storage/TaskQueue';

const RECORD_ID_LENGTH = 12;

/** The path that every change takes: the read-only guard, the domain operation, validation, then one write. */
export class StoreCore {
  readonly state: StoreApi<AppState>;
  readonly repository: Repository;
  readonly queue = new TaskQueue();
  readonly clock: Clock;
  private savedRecords: Records | null = null;
  /** Incremented when memory is reset to storage, which voids the writes still queued. */
  private epoch = 0;

  constructor(repository: Repository, clock: Clock) {
    this.repository = repository;
    this.clock = clock;
    this.state = createStore<AppState>(() => ({
      isLoaded: false,
      loadFailure: null,
      records: null,
      access: INITIAL_ACCESS_RECORD,
      preferences: DEFAULT_PREFERENCES,
      damageReport: EMPTY_DAMAGE_REPORT,
      today: toCalendarDate(clock.getNow()),
      failure: null,
    }));
  }

  createContext(): OperationContext {
    return {
      ...createTimestamp(this.clock.getNow()),
      createId: () => nanoid(RECORD_ID_LENGTH),
    };
  }

  /** Updates today's date and the latest time seen, and corrects the calendar when the clock has gone back. */
  refreshTime(): void {
    const now = this.clock.getNow();
    this.state.setState(({ access }) => ({
      today: toCalendarDate(now),
      access: recordTime(access, now),
    }));
    const { records } = this.state.getState();
    if (!records) return;
    const corrected = correctCalendar(records, createTimestamp(now));
    if (corrected !== records) void this.applyOperation(() => corrected);
  }

  reportFailure(failure: ActionFailure): false {
    this.state.setState({ failure });
    return false;
  }

  /** Reports a refusal or an invalid value, and rethrows any other error, because it is a defect. */
  reportError(error: unknown): false {
    if (error instanceof RuleError) {
      return this.reportFailure({ code: error.code, itemName: error.itemName });
    }
    if (isCorruptDataError(error))
      return this.reportFailure({ code: 'outOfRange' });
    if (!(error instanceof ZodError)) throw error;
    const isDateValid = recordDateSchema.safeParse(
      this.createContext().today,
    ).success;
    return this.reportFailure({
      code: isDateValid ? 'invalidInput' : 'outOfRange',
    });
  }

  /** The read-only guard. A refusal is reported, which opens the Paywall. */
  checkWriteAccess(): boolean {
    this.refreshTime();
    const { access } = this.state.getState();
    return isReadOnly(access) ? this.reportFailure({ code: 'readOnly' }) : true;
  }

  /** Makes `records`, which storage holds, the records in memory. */
  resetRecords(records: Records | null, changes: Partial<AppState> = {}): void {
    this.epoch += 1;
    this.savedRecords = records;
    this.state.setState({ ...changes, records });
  }

  /** Returns the records that storage holds. Within a queued task, no write is under way. */
  getSavedRecords(): Records {
    if (!this.savedRecords)
      throw new Error('savedRecords is null before setup');
    return this.savedRecords;
  }

  /** Runs within a queued task. When storage cannot be read, memory returns to the latest known write. */
  async reloadAfterFailedWrite(): Promise<false> {
    try {
      await this.adoptStoredRecords(
        await this.repository.open(this.clock.getNow()),
      );
    } catch {
      this.resetRecords(this.savedRecords);
    }
    return this.reportFailure({ code: 'saveFailed' });
  }

  /** Queues `read`. When it meets a damaged record, that is set aside and `read` runs again. */
  readWithRepair<Result>(read: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueue(async () => {
      try {
        return await read();
      } catch (error) {
        if (!isCorruptDataError(error)) throw error;
      }
      await this.adoptStoredRecords(
        await this.repository.rebuild(this.clock.getNow()),
      );
      return read();
    });
  }

  /** Applies `operation` to memory at once. Resolves true when it is saved, or false after reporting why not. */
  async runOperation<Arguments extends unknown[]>(
    operation: Operation<Arguments>,
    ...args: Arguments
  ): Promise<boolean> {
    return this.checkWriteAccess() && this.applyOperation(operation, ...args);
  }

  /** Like `runOperation`, without the read-only guard. */
  async applyOperation<Arguments extends unknown[]>(
    operation: Operation<Arguments>,
    ...args: Arguments
  ): Promise<boolean> {
    const { records } = this.state.getState();
    if (!records) return this.reportFailure({ code: 'notFound' });

    let nextRecords: Records;
    try {
      nextRecords = operation(records, this.createContext(), ...args);
      validateChanges(records, nextRecords);
    } catch (error) {
      return this.reportError(error);
    }
    return this.commitRecords(nextRecords);
  }

  private async adoptStoredRecords(records: Records | null): Promise<void> {
    const { damageReport } = await this.repository.readDeviceRecords();
    this.resetRecords(records, { damageReport, loadFailure: null });
  }

  private commitRecords(records: Records): Promise<boolean> {
    const { epoch } = this;
    this.state.setState({ records });
    return this.queue.enqueue(async () => {
      if (epoch !== this.epoch)
        return this.reportFailure({ code: 'saveFailed' });
      try {
        await this.repository.saveChanges(this.getSavedRecords(), records);
      } catch {
        return this.reloadAfterFailedWrite();
      }
      this.savedRecords = records;
      return true;
    });
  }
}
