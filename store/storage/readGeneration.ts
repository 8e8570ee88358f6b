/** Reads a generation of the latest version. An invalid record is a `DataError`; see `salvageStorage`. */

import { removeDanglingReferences } from '../../domain/backup/repairRecords';
import type { Log } from '../../domain/common/log';
import type { Records } from '../../domain/records';
import { DataError } from '../format/DataError';
import {
  parseRecordText,
  throwInvalid,
  validateRecords,
} from '../format/decodeRecords';
import {
  assembleRecords,
  parseLogTexts,
  type RecordSource,
} from '../format/readRecordSet';
import {
  COLLECTION_NAMES,
  existsInVersion,
  LOG_NAMES,
  type LogEntry,
  type LogName,
  RECORD_KINDS,
  type RecordEntry,
  SINGLE_NAMES,
} from '../format/recordKinds';
import { createRange } from '../progress';
import type { Generation } from './Generation';
import {
  getRecordKey,
  INDEX_KEY,
  parseIndex,
  type RecordIndex,
} from './layout';

const hasId = (value: unknown, id: unknown) =>
  typeof value === 'object' &&
  value !== null &&
  'id' in value &&
  value.id === id;

export function readLogTexts(
  generation: Generation,
  kind: LogName,
  indexes: readonly number[],
) {
  return generation.readTexts(indexes.map(id => getRecordKey({ kind, id })));
}

/** Reads the records that `index` lists. A record under the key of another id is unreadable. */
export async function createGenerationSource(
  generation: Generation,
  index: RecordIndex,
  version: number,
): Promise<RecordSource> {
  const references: Omit<RecordEntry, 'value'>[] = [
    ...SINGLE_NAMES.filter(kind => existsInVersion(kind, version)).map(
      kind => ({ kind }),
    ),
    ...COLLECTION_NAMES.flatMap(kind =>
      [...new Set(index[kind])].map(id => ({ kind, id })),
    ),
  ];
  const texts = await generation.readTexts(references.map(getRecordKey));
  return {
    currentRecords: references.map(({ kind, id }, textIndex) => {
      const value = parseRecordText(texts[textIndex]);
      return {
        kind,
        id,
        value: id === undefined || hasId(value, id) ? value : undefined,
      };
    }),
    getLogCount: name => index[name] ?? 0,
    readLogTexts: (name, indexes) => readLogTexts(generation, name, indexes),
  };
}

export function parseLogEntries<Name extends LogName>(
  name: Name,
  indexes: readonly number[],
  texts: readonly (string | null)[],
): LogEntry<Name>[] {
  return validateRecords(parseLogTexts(name, indexes, texts), throwInvalid).map(
    entry => entry.value as LogEntry<Name>,
  );
}

async function readLogEntries<Name extends LogName>(
  generation: Generation,
  name: Name,
  startIndex: number,
  endIndex: number,
): Promise<LogEntry<Name>[]> {
  const indexes = createRange(startIndex, endIndex);
  return parseLogEntries(
    name,
    indexes,
    await readLogTexts(generation, name, indexes),
  );
}

/** Reads what launch needs. The cost does not depend on the length of the history. */
export async function readCurrentRecords(
  generation: Generation,
  version: number,
): Promise<Records> {
  const [indexText] = await generation.readTexts([INDEX_KEY]);
  const index = parseIndex(parseRecordText(indexText), version);
  if (index?.schemaVersion !== version) {
    throw new DataError(
      'corrupt',
      `${INDEX_KEY}: not an index of version ${version}`,
    );
  }
  const source = await createGenerationSource(generation, index, version);
  const currentRecords = validateRecords(source.currentRecords, throwInvalid);

  const logs = new Map<LogName, Log<unknown>>();
  for (const name of LOG_NAMES) {
    const count = source.getLogCount(name);
    const startIndex = count - RECORD_KINDS[name].recentCount;
    logs.set(name, {
      count,
      recent: await readLogEntries(generation, name, startIndex, count),
    });
  }
  return removeDanglingReferences(
    assembleRecords(currentRecords, name => logs.get(name)),
  );
}
