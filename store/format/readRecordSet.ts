/** Reads a complete set of records, from storage or a backup file, in bounded memory. */

import type { Log } from '../../domain/common/log';
import type { Records } from '../../domain/records';
import {
  createRange,
  forEachBatch,
  type ProgressListener,
  scaleProgress,
} from '../progress';
import {
  createSnapshot,
  type DecodeOptions,
  migrateRecords,
  parseRecordText,
  validateRecords,
} from './decodeRecords';
import {
  LOG_NAMES,
  type LogName,
  RECORD_KINDS,
  type RecordEntry,
} from './recordKinds';

export const HISTORY_BATCH_SIZE = 20;

/** A log with more characters of JSON is not kept in memory. Ten years at 200 items fit. */
const MAX_RETAINED_LOG_LENGTH = 12_000_000;

/** Records that are not yet migrated or validated. */
export type RecordSource = {
  /** Every record outside the logs. */
  currentRecords: readonly RecordEntry[];
  getLogCount(name: LogName): number;
  /** Resolves the JSON of each entry, or null for a missing one. */
  readLogTexts(name: LogName, indexes: number[]): Promise<(string | null)[]>;
};

export type RecordSet = {
  records: Records;
  /** Present when a log is too long for its `recent` to hold every entry. Visits each entry of those logs. */
  streamHistory?: (
    visit: (entries: RecordEntry[]) => Promise<void>,
    onProgress?: ProgressListener,
  ) => Promise<void>;
};

const ignoreInvalid = () => undefined;
const isLogEntry = ({ kind }: RecordEntry) =>
  RECORD_KINDS[kind].layout === 'log';

export function parseLogTexts(
  kind: LogName,
  indexes: readonly number[],
  texts: readonly (string | null)[],
): RecordEntry[] {
  return indexes.map((id, index) => ({
    kind,
    id,
    value: parseRecordText(texts[index]),
  }));
}

/** Builds `Records` from validated records and a function that returns each log. */
export function assembleRecords(
  currentRecords: readonly RecordEntry[],
  getLog: (name: LogName) => Log<unknown> | undefined,
): Records {
  const logs = Object.fromEntries(LOG_NAMES.map(name => [name, getLog(name)]));
  return { ...createSnapshot(currentRecords), ...logs } as Records;
}

/** A migration sees the current records with the newest batch of each log. */
async function decodeCurrentRecords(
  source: RecordSource,
  options: DecodeOptions,
) {
  const newestEntries: RecordEntry[] = [];
  for (const name of LOG_NAMES) {
    const count = source.getLogCount(name);
    const indexes = createRange(count - HISTORY_BATCH_SIZE, count);
    const texts = await source.readLogTexts(name, indexes);
    newestEntries.push(...parseLogTexts(name, indexes, texts));
  }
  const invalidRecords = new Set<RecordEntry>();
  const migrated = migrateRecords(
    [...source.currentRecords, ...newestEntries],
    {
      ...options,
      onInvalid(record, error) {
        invalidRecords.add(record);
        if (!isLogEntry(record)) options.onInvalid(record, error);
      },
    },
  );
  return {
    migratableRecords: source.currentRecords.filter(
      record => !invalidRecords.has(record),
    ),
    validRecords: validateRecords(
      migrated.filter(record => !isLogEntry(record)),
      options.onInvalid,
    ),
  };
}

export async function readRecordSet(
  source: RecordSource,
  options: DecodeOptions,
  onProgress?: ProgressListener,
): Promise<RecordSet> {
  const { migratableRecords, validRecords } = await decodeCurrentRecords(
    source,
    options,
  );

  /** Passes the valid entries of each log in batches, numbered without gaps, with the length of their text. */
  async function visitLogs(
    names: readonly LogName[],
    onInvalid: DecodeOptions['onInvalid'],
    visit: (
      name: LogName,
      entries: RecordEntry[],
      textLength: number,
    ) => Promise<void> | void,
    onVisitProgress?: ProgressListener,
  ) {
    for (const [nameIndex, name] of names.entries()) {
      let validCount = 0;
      const visitBatch = async (indexes: number[]) => {
        const texts = await source.readLogTexts(name, indexes);
        const migrated = migrateRecords(
          [...migratableRecords, ...parseLogTexts(name, indexes, texts)],
          { ...options, onInvalid },
        );
        const entries = validateRecords(
          migrated.filter(record => record.kind === name),
          onInvalid,
        ).map(entry => ({ ...entry, id: validCount++ }));
        const textLength = texts.reduce(
          (sum, text) => sum + (text?.length ?? 0),
          0,
        );
        await visit(name, entries, textLength);
      };
      await forEachBatch(
        createRange(0, source.getLogCount(name)),
        HISTORY_BATCH_SIZE,
        visitBatch,
        scaleProgress(
          onVisitProgress,
          nameIndex / names.length,
          (nameIndex + 1) / names.length,
        ),
      );
    }
  }

  const logs = new Map<LogName, Log<unknown> & { textLength: number }>();
  const getLog = (name: LogName) =>
    logs.get(name) ?? { count: 0, recent: [], textLength: 0 };
  function collectEntries(
    name: LogName,
    entries: RecordEntry[],
    batchLength: number,
  ) {
    const log = getLog(name);
    const textLength = log.textLength + batchLength;
    const recent = [...log.recent, ...entries.map(entry => entry.value)];
    logs.set(name, {
      count: log.count + entries.length,
      recent:
        textLength > MAX_RETAINED_LOG_LENGTH
          ? recent.slice(-RECORD_KINDS[name].recentCount)
          : recent,
      textLength,
    });
  }
  await visitLogs(LOG_NAMES, options.onInvalid, collectEntries, onProgress);

  const records = assembleRecords(validRecords, name => {
    const { count, recent } = getLog(name);
    return { count, recent };
  });
  const partialLogNames = LOG_NAMES.filter(
    name => records[name].recent.length < records[name].count,
  );
  if (partialLogNames.length === 0) return { records };
  return {
    records,
    streamHistory: (visit, onStreamProgress) =>
      visitLogs(
        partialLogNames,
        ignoreInvalid,
        (_, entries) => visit(entries),
        onStreamProgress,
      ),
  };
}
