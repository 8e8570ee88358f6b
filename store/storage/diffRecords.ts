import { getFirstRecentIndex, type Log } from '../../domain/common/log';
import type { Records } from '../../domain/records';
import type { LogName } from '../format/snapshot';
import {
  type CollectionName,
  createIndex,
  getLogKeys,
  getRecordKey,
  INDEX_KEY,
  SINGLE_RECORD_KEYS,
} from './layout';

/** Overwrites a deleted record, because a transaction cannot remove keys. */
const TOMBSTONE = null;

const EMPTY_LOG = { count: 0, recent: [] };

export type Change = [key: string, value: unknown];

function diffCollection(
  name: CollectionName,
  saved: readonly { id: string }[],
  next: readonly { id: string }[],
): Change[] {
  if (saved === next) return [];
  const unmatched = new Map(saved.map(record => [record.id, record]));
  const changes: Change[] = [];
  for (const record of next) {
    if (unmatched.get(record.id) !== record) {
      changes.push([getRecordKey(name, record.id), record]);
    }
    unmatched.delete(record.id);
  }
  for (const id of unmatched.keys()) {
    changes.push([getRecordKey(name, id), TOMBSTONE]);
  }
  return changes;
}

function diffLog(name: LogName, saved: Log<unknown>, next: Log<unknown>) {
  const changes: Change[] = [];
  next.recent.forEach((entry, recentIndex) => {
    const index = getFirstRecentIndex(next) + recentIndex;
    if (entry !== saved.recent[index - getFirstRecentIndex(saved)]) {
      changes.push([getRecordKey(name, index), entry]);
    }
  });
  for (const key of getLogKeys(name, next.count, saved.count)) {
    changes.push([key, TOMBSTONE]);
  }
  return changes;
}

function diffIndex(saved: Records | null, next: Records): Change[] {
  const index = createIndex(next);
  const isUnchanged =
    saved && JSON.stringify(createIndex(saved)) === JSON.stringify(index);
  return isUnchanged ? [] : [[INDEX_KEY, index]];
}

/** Returns the writes that turn `saved` into `next`. Records are immutable, so identity shows a change. */
export function diffRecords(saved: Records | null, next: Records): Change[] {
  return [
    ...SINGLE_RECORD_KEYS.filter(key => saved?.[key] !== next[key]).map(
      (key): Change => [key, next[key]],
    ),
    ...(['items', 'emergencyItems'] as const).flatMap(name =>
      diffCollection(name, saved?.[name] ?? [], next[name]),
    ),
    ...(['confirmedLists', 'weekCloses'] as const).flatMap(name =>
      diffLog(name, saved?.[name] ?? EMPTY_LOG, next[name]),
    ),
    ...diffIndex(saved, next),
  ];
}
