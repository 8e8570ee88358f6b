import {
  RECENT_CLOSE_COUNT,
  RECENT_LIST_COUNT,
  type Records,
} from '../../domain/records';
import { parseData } from '../format/DataError';
import type { RawSnapshot } from '../format/migrations';
import {
  HISTORY_BATCH_SIZE,
  type LogName,
  parseSnapshot,
} from '../format/snapshot';
import { type ProgressListener, scaleProgress } from '../progress';
import type { Generation } from './Generation';
import {
  type CollectionName,
  getLogKeys,
  getRecordKey,
  INDEX_KEY,
  indexSchema,
  SINGLE_RECORD_KEYS,
} from './layout';

type HistoryLimits = Record<LogName, number>;

const RECENT_HISTORY = {
  confirmedLists: RECENT_LIST_COUNT,
  weekCloses: RECENT_CLOSE_COUNT,
};
const COMPLETE_HISTORY = { confirmedLists: Infinity, weekCloses: Infinity };

async function readSnapshot(
  generation: Generation,
  limits: HistoryLimits,
  onProgress?: ProgressListener,
) {
  const [rawIndex, ...singleValues] = await generation.readValues([
    INDEX_KEY,
    ...SINGLE_RECORD_KEYS,
  ]);
  const index = parseData(indexSchema, rawIndex, INDEX_KEY);
  const readCollection = (name: CollectionName) =>
    generation.readValues(index[name].map(id => getRecordKey(name, id)));
  const readLog = (name: LogName, onLogProgress?: ProgressListener) => {
    const startIndex = Math.max(0, index[name] - limits[name]);
    const keys = getLogKeys(name, startIndex, index[name]);
    return generation.readValues(keys, HISTORY_BATCH_SIZE, onLogProgress);
  };

  const snapshot: RawSnapshot = {
    ...Object.fromEntries(
      SINGLE_RECORD_KEYS.map((key, keyIndex) => [key, singleValues[keyIndex]]),
    ),
    items: await readCollection('items'),
    emergencyItems: await readCollection('emergencyItems'),
    confirmedLists: await readLog(
      'confirmedLists',
      scaleProgress(onProgress, 0, 0.5),
    ),
    weekCloses: await readLog('weekCloses', scaleProgress(onProgress, 0.5, 1)),
  };
  return { index, snapshot };
}

/** Reads what launch needs. The cost does not depend on the length of the history. */
export async function readCurrentRecords(
  generation: Generation,
): Promise<Records> {
  const { index, snapshot } = await readSnapshot(generation, RECENT_HISTORY);
  const records = await parseSnapshot(snapshot);
  return {
    ...records,
    confirmedLists: { ...records.confirmedLists, count: index.confirmedLists },
    weekCloses: { ...records.weekCloses, count: index.weekCloses },
  };
}

/** Reads every record, unvalidated, for a migration or an export. */
export async function readCompleteSnapshot(
  generation: Generation,
  onProgress?: ProgressListener,
): Promise<RawSnapshot> {
  const { snapshot } = await readSnapshot(
    generation,
    COMPLETE_HISTORY,
    onProgress,
  );
  return snapshot;
}
