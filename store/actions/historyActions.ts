import type { CalendarDate } from '../../domain/common/dates';
import type { Log } from '../../domain/common/log';
import { undoClose } from '../../domain/weeks/closeOperations';
import { confirmLateList } from '../../domain/shopping/confirmOperations';
import type { ShoppingList } from '../../domain/shopping/shoppingLine';
import {
  undoConfirm,
  undoPurchase,
} from '../../domain/shopping/undoOperations';
import { type Operation, RECENT_CLOSE_COUNT } from '../../domain/records';
import { type LogEntry, type LogName } from '../format/recordKinds';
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

  /** Reads the lists back to the one before the newest that satisfies `isTarget`. */
  async function readRecentLists(isTarget: (list: ShoppingList) => boolean) {
    const { count } = core.getSavedRecords().confirmedLists;
    const recent: ShoppingList[] = [];
    for (let index = count - 1; index >= 0; index--) {
      const isComplete = !!recent[0] && isTarget(recent[0]);
      recent.unshift(
        ...(await core.repository.readLogEntries(
          'confirmedLists',
          index,
          index + 1,
        )),
      );
      if (isComplete) break;
    }
    return { count, recent };
  }

  const readListsToLatestShop = () => readRecentLists(list => !list.isOffList);

  async function readPriorCloses() {
    const count = core.getSavedRecords().closeUndo?.priorCloseCount ?? 0;
    const recent = await core.repository.readLogEntries(
      'weekCloses',
      count - RECENT_CLOSE_COUNT,
      count,
    );
    return { count, recent };
  }

  /** Runs an operation that changes log entries which are not in memory, after reading them. */
  async function runWithLog<Entry, Arguments extends unknown[]>(
    operation: Operation<[Log<Entry>, ...Arguments]>,
    readLog: () => Promise<Log<Entry>>,
    ...args: Arguments
  ): Promise<boolean> {
    if (!core.checkWriteAccess()) return false;
    let log: Log<Entry>;
    try {
      log = await core.readWithRepair(readLog);
    } catch {
      return core.reportFailure({ code: 'readFailed' });
    }
    return core.runOperation(operation, log, ...args);
  }

  return {
    readConfirmedLists,
    readWeekCloses,
    confirmLateList: (listId: string, boughtOn: CalendarDate) =>
      runWithLog(confirmLateList, readListsToLatestShop, listId, boughtOn),
    undoConfirm: () => runWithLog(undoConfirm, readListsToLatestShop),
    undoPurchase: () =>
      runWithLog(undoPurchase, () => readRecentLists(list => list.isOffList)),
    undoClose: () => runWithLog(undoClose, readPriorCloses),
  };
}
