import type { Log } from '../../domain/common/log';
import { undoClose } from '../../domain/weeks/closeOperations';
import { undoConfirm } from '../../domain/shopping/confirmOperations';
import type { Operation, Records } from '../../domain/records';
import {
  type LogEntry,
  type LogName,
  RECORD_KINDS,
} from '../format/recordKinds';
import type { StoreCore } from '../StoreCore';

/** Resolves the entries in `[startIndex, endIndex)`, oldest first. Rejects when storage cannot be read. */
type LogReader<Entry> = (
  startIndex: number,
  endIndex: number,
) => Promise<Entry[]>;

export function createHistoryActions(core: StoreCore) {
  /** Setting a damaged entry aside shortens its log, so the range is limited to the stored entries. */
  function createLogReader<Name extends LogName>(
    name: Name,
  ): LogReader<LogEntry<Name>> {
    return (startIndex, endIndex) =>
      core.readWithRepair(() => {
        const { count } = core.getSavedRecords()[name];
        return core.repository.readLogEntries(
          name,
          startIndex,
          Math.min(endIndex, count),
        );
      });
  }

  const readConfirmedLists = createLogReader('confirmedLists');
  const readWeekCloses = createLogReader('weekCloses');

  /** Undoing shortens a log, so the entries that become its newest are read first. */
  async function runUndo<Name extends LogName>(undo: {
    name: Name;
    operation: Operation<[Log<LogEntry<Name>>]>;
    getPriorCount(records: Records): number;
  }): Promise<boolean> {
    if (!core.checkWriteAccess()) return false;
    let priorLog: Log<LogEntry<Name>>;
    try {
      priorLog = await core.readWithRepair(async () => {
        const count = Math.max(0, undo.getPriorCount(core.getSavedRecords()));
        const { recentCount } = RECORD_KINDS[undo.name as LogName];
        const recent = await core.repository.readLogEntries(
          undo.name,
          count - recentCount,
          count,
        );
        return { count, recent };
      });
    } catch {
      return core.reportFailure({ code: 'readFailed' });
    }
    return core.runOperation(undo.operation, priorLog);
  }

  return {
    readConfirmedLists,
    readWeekCloses,
    undoConfirm: () =>
      runUndo({
        name: 'confirmedLists',
        operation: undoConfirm,
        getPriorCount: records => records.confirmedLists.count - 1,
      }),
    undoClose: () =>
      runUndo({
        name: 'weekCloses',
        operation: undoClose,
        getPriorCount: records => records.closeUndo?.priorCloseCount ?? 0,
      }),
  };
}
