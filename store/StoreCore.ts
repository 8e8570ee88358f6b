import { nanoid } from 'nanoid/non-secure';
import { ZodError } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  INITIAL_ACCESS_RECORD,
  isReadOnly,
  recordTime,
} from '../domain/access/access';
import { createTimestamp, toCalendarDate } from '../domain/common/dates';
import type { Operation, OperationContext, Records } from '../domain/records';
import { RuleError } from '../domain/RuleError';
import { correctCalendar } from '../domain/weeks/clockCorrection';
import type { Clock } from '../services/clock/Clock';
import type { ActionFailure, AppState } from './AppState';
import { DEFAULT_PREFERENCES } from './preferences';
import type { Repository } from './storage/Repository';
import { TaskQueue } from './storage/TaskQueue';

const RECORD_ID_LENGTH = 12;

/** The path that every change takes: the read-only guard, the domain operation, then one write. */
export class StoreCore {
  readonly state: StoreApi<AppState>;
  readonly repository: Repository;
  readonly queue = new TaskQueue();
  private readonly clock: Clock;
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
    if (corrected !== records) void this.commitRecords(corrected);
  }

  reportFailure(failure: ActionFailure): false {
    this.state.setState({ failure });
    return false;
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

  /** Applies `operation` to memory at once. Resolves true when it is saved, or false after reporting why not. */
  async runOperation<Arguments extends unknown[]>(
    operation: Operation<Arguments>,
    ...args: Arguments
  ): Promise<boolean> {
    if (!this.checkWriteAccess()) return false;
    const { records } = this.state.getState();
    if (!records) return this.reportFailure({ code: 'notFound' });

    let nextRecords: Records;
    try {
      nextRecords = operation(records, this.createContext(), ...args);
    } catch (error) {
      return this.reportFailure(toActionFailure(error));
    }
    return this.commitRecords(nextRecords);
  }

  private commitRecords(records: Records): Promise<boolean> {
    const { epoch } = this;
    this.state.setState({ records });
    return this.queue.enqueue(async () => {
      if (epoch !== this.epoch) return false;
      try {
        await this.repository.saveChanges(this.savedRecords, records);
      } catch {
        this.resetRecords(this.savedRecords);
        return this.reportFailure({ code: 'saveFailed' });
      }
      this.savedRecords = records;
      return true;
    });
  }
}

/** Rethrows an error that is neither a refusal nor invalid input, because it is a defect. */
function toActionFailure(error: unknown): ActionFailure {
  if (error instanceof RuleError) {
    return { code: error.code, itemName: error.itemName };
  }
  if (error instanceof ZodError) return { code: 'invalidInput' };
  throw error;
}
