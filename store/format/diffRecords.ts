import { getFirstRecentIndex, type Log } from '../../domain/common/log';
import type { Records } from '../../domain/records';
import { createRange } from '../progress';
import {
  COLLECTION_NAMES,
  type CollectionName,
  LOG_NAMES,
  type LogName,
  type RecordEntry,
  SINGLE_NAMES,
} from './recordKinds';

const EMPTY_LOG = { count: 0, recent: [] };

/** `value` is undefined for a deleted record, and `previousValue` for a new one. */
export type RecordChange = RecordEntry & { previousValue?: unknown };

function diffCollection(
  kind: CollectionName,
  previous: readonly { id: string }[],
  next: readonly { id: string }[],
): RecordChange[] {
  if (previous === next) return [];
  // Most actions keep the order, so only records that differ at their index are matched by id.
  const unmatched = new Map(
    previous
      .filter((record, index) => record !== next[index])
      .map(record => [record.id, record]),
  );
  const changes: RecordChange[] = [];
  next.forEach((value, index) => {
    if (value === previous[index]) return;
    const previousValue = unmatched.get(value.id);
    if (previousValue !== value)
      changes.push({ kind, id: value.id, value, previousValue });
    unmatched.delete(value.id);
  });
  for (const id of unmatched.keys())
    changes.push({ kind, id, value: undefined });
  return changes;
}

function diffLog(
  kind: LogName,
  previous: Log<unknown>,
  next: Log<unknown>,
): RecordChange[] {
  if (previous === next) return [];
  const changes: RecordChange[] = [];
  next.recent.forEach((value, recentIndex) => {
    const id = getFirstRecentIndex(next) + recentIndex;
    const previousValue = previous.recent[id - getFirstRecentIndex(previous)];
    if (value !== previousValue)
      changes.push({ kind, id, value, previousValue });
  });
  for (const id of createRange(next.count, previous.count)) {
    changes.push({ kind, id, value: undefined });
  }
  return changes;
}

/** Returns the changes that turn `previous` into `next`. Records are immutable, so identity shows a change. */
export function diffRecords(
  previous: Records | null,
  next: Records,
): RecordChange[] {
  return [
    ...SINGLE_NAMES.filter(kind => previous?.[kind] !== next[kind]).map(
      kind => ({
        kind,
        value: next[kind],
        previousValue: previous?.[kind],
      }),
    ),
    ...COLLECTION_NAMES.flatMap(kind =>
      diffCollection(kind, previous?.[kind] ?? [], next[kind]),
    ),
    ...LOG_NAMES.flatMap(kind =>
      diffLog(kind, previous?.[kind] ?? EMPTY_LOG, next[kind]),
    ),
  ];
}
