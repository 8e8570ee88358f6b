import type { Log } from '../../domain/common/log';
import { undoClose } from '../../domain/weeks/closeOperations';
import { undoConfirm } from '../../domain/shopping/confirmOperations';
import {
  type Operation,
  RECENT_CLOSE_COUNT,
  RECENT_LIST_COUNT,
  type Records,
} from '../../domain/records';
import type { ShoppingList } from '../../domain/shopping/shoppingLine';
import type { WeekClose } from '../../domain/weeks/weekClose';
import { LOG_SCHEMAS } from '../format/snapshot';
import type { StoreCore } from '../StoreCore';

/** Resolves the entries in `[startIndex, endIndex)`, oldest first. Rejects when one cannot be read. */
type LogReader<Entry> = (
  startIndex: number,
  endIndex: number,
) => Promise<Entry[]>;

export function createHistoryActions(core: StoreCore) {
  const { queue, repository } = core;

  const readConfirmedLists: LogReader<ShoppingList> = (...range) =>
    queue.enqueue(() =>
      repository.readLogEntries(
        'confirmedLists',
        LOG_SCHEMAS.confirmedLists,
        ...range,
      ),
    );
  const readWeekCloses: LogReader<WeekClose> = (...range) =>
    queue.enqueue(() =>
      repository.readLogEntries('weekCloses', LOG_SCHEMAS.weekCloses, ...range),
    );

  /** Undoing shortens a log, so the entries that become its newest are read first. */
  async function runUndo<Entry>(undo: {
    operation: Operation<[Log<Entry>]>;
    getPriorCount(records: Records): number;
    readEntries: LogReader<Entry>;
    recentCount: number;
  }): Promise<boolean> {
    if (!core.checkWriteAccess()) return false;
    const { records } = core.state.getState();
    const count = records ? undo.getPriorCount(records) : 0;
    let recent: Entry[];
    try {
      recent = await undo.readEntries(count - undo.recentCount, count);
    } catch {
      return core.reportFailure({ code: 'readFailed' });
    }
    return core.runOperation(undo.operation, { count, recent });
  }

  return {
    readConfirmedLists,
    readWeekCloses,
    undoConfirm: () =>
      runUndo({
        operation: undoConfirm,
        getPriorCount: records => records.confirmedLists.count - 1,
        readEntries: readConfirmedLists,
        recentCount: RECENT_LIST_COUNT,
      }),
    undoClose: () =>
      runUndo({
        operation: undoClose,
        getPriorCount: records => records.closeUndo?.priorCloseCount ?? 0,
        readEntries: readWeekCloses,
        recentCount: RECENT_CLOSE_COUNT,
      }),
  };
}
