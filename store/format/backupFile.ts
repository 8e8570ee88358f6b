import { z } from 'zod';
import { instantSchema } from '../../domain/common/fieldSchemas';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import type { Records } from '../../domain/records';
import type { ProgressListener } from '../progress';
import { DataError, parseData } from './DataError';
import {
  assertKnownVersion,
  getLatestVersion,
  migrateSnapshot,
  MIGRATIONS,
} from './migrations';
import { HISTORY_BATCH_SIZE, parseSnapshot } from './snapshot';

const BACKUP_FORMAT = 'putby-backup';
const RAW_EXPORT_FORMAT = 'putby-raw-data';
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

const formatSchema = z.object({ format: z.string() });
const versionSchema = z.object({ version: z.int().positive() });
const backupSchema = z.object({
  exportedAt: instantSchema,
  records: z.record(z.string(), z.unknown()),
});

/** `records` holds the complete history. */
export type Backup = { exportedAt: string; records: Records };

/** Escapes non-ASCII characters, so that length equals size in bytes and no re-encoding can damage a name. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    NON_ASCII_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function* serializeArrayItems(values: readonly unknown[]) {
  for (let index = 0; index < values.length; index += HISTORY_BATCH_SIZE) {
    const batch = values.slice(index, index + HISTORY_BATCH_SIZE);
    yield `${index > 0 ? ',' : ''}\n${batch.map(toAsciiJson).join(',\n')}`;
  }
}

function* serializeParts({ exportedAt, records }: Backup) {
  const { confirmedLists, weekCloses, ...currentRecords } = records;
  const header = { format: BACKUP_FORMAT, version: getLatestVersion() };
  const head = toAsciiJson({ ...header, exportedAt, records: currentRecords });
  // Reopen the two innermost objects, to append the history to `records`.
  yield `${head.slice(0, -'}}'.length)},\n"confirmedLists":[`;
  yield* serializeArrayItems(confirmedLists.recent);
  yield '],\n"weekCloses":[';
  yield* serializeArrayItems(weekCloses.recent);
  yield ']}}\n';
}

/** Yields the file's text in parts. Throws instead of completing a file that import would refuse. */
export function* serializeBackup(
  backup: Backup,
  onProgress?: ProgressListener,
  maxBytes = MAX_BACKUP_BYTES,
): Generator<string> {
  const { confirmedLists, weekCloses } = backup.records;
  const historyLength = confirmedLists.count + weekCloses.count;
  const partCount = historyLength / HISTORY_BATCH_SIZE + 3;
  let writtenPartCount = 0;
  let byteCount = 0;
  for (const part of serializeParts(backup)) {
    byteCount += part.length;
    if (byteCount > maxBytes) {
      throw new DataError('tooLarge', `backup size exceeds ${maxBytes} bytes`);
    }
    yield part;
    onProgress?.(Math.min(1, ++writtenPartCount / partCount));
  }
}

/** Yields every stored key and value as it is, for data that cannot be read. */
export function* serializeRawExport(
  entries: readonly [string, string | null][],
) {
  yield `{"format":"${RAW_EXPORT_FORMAT}","entries":[`;
  yield* serializeArrayItems(entries);
  yield ']}\n';
}

function parseBackupJson(text: string): unknown {
  try {
    // trim also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    const code = text.includes(`"${BACKUP_FORMAT}"`)
      ? 'truncated'
      : 'notBackup';
    throw new DataError(code, `backup is not valid JSON: ${String(error)}`);
  }
}

/** A file from which closes were removed by hand still imports, with nothing to undo. */
function dropUnmatchedCloseUndo(records: Records): Records {
  const { closeUndo, weekCloses } = records;
  return closeUndo && closeUndo.priorCloseCount >= weekCloses.count
    ? { ...records, closeUndo: null }
    : records;
}

/** Validates a whole backup file and migrates it. Throws a `DataError` that names the cause. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
  migrations = MIGRATIONS,
): Promise<Backup> {
  const json = parseBackupJson(text);
  const format = formatSchema.safeParse(json).data?.format;
  if (format !== BACKUP_FORMAT) {
    const code = format === RAW_EXPORT_FORMAT ? 'rawExport' : 'notBackup';
    throw new DataError(code, `format is ${format}, expected ${BACKUP_FORMAT}`);
  }
  const { version } = parseData(versionSchema, json, 'backup');
  assertKnownVersion(version, migrations);
  const { exportedAt, records } = parseData(backupSchema, json, 'backup');
  const snapshot = migrateSnapshot(records, version, migrations);
  return {
    exportedAt,
    records: dropUnmatchedCloseUndo(await parseSnapshot(snapshot, onProgress)),
  };
}
