import { MAX_BACKUP_BYTES } from '../../domain/limits';
import type { Records } from '../../domain/records';
import type { DamagedRecord } from '../damageReport';
import {
  createRange,
  forEachBatch,
  type ProgressListener,
  scaleProgress,
} from '../progress';
import { DataError } from './DataError';
import {
  parseRecordText,
  throwInvalid,
  validateRecords,
} from './decodeRecords';
import { getLatestVersion } from './migrations';
import { HISTORY_BATCH_SIZE, type RecordSource } from './readRecordSet';
import {
  COLLECTION_NAMES,
  LOG_NAMES,
  type LogName,
  SINGLE_NAMES,
} from './recordKinds';

export const BACKUP_FORMAT = 'putby-backup';
export const RAW_EXPORT_FORMAT = 'putby-raw-data';

const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;
const MEASURING_SHARE = 0.2;

export type BackupContent = Pick<RecordSource, 'readLogTexts'> & {
  exportedAt: string;
  omittedRecords: readonly DamagedRecord[];
  /** Of each log, only the count is used. */
  records: Records;
};

type LogText = { kind: LogName; id: number; text: string };

/** Escapes non-ASCII characters, so that length equals size in bytes and no re-encoding can damage a name. */
function escapeNonAscii(json: string): string {
  return json.replace(
    NON_ASCII_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const toAsciiJson = (value: unknown) => escapeNonAscii(JSON.stringify(value));

/** Leaves the document and `records` open, for the logs to follow. */
function serializeHead({
  exportedAt,
  omittedRecords,
  records,
}: BackupContent): string {
  return toAsciiJson({
    format: BACKUP_FORMAT,
    version: getLatestVersion(),
    exportedAt,
    ...(omittedRecords.length > 0 && { omittedRecords }),
    records: Object.fromEntries(
      [...SINGLE_NAMES, ...COLLECTION_NAMES].map(name => [name, records[name]]),
    ),
  }).slice(0, -'}}'.length);
}

/** Concatenation, unlike `join`, lets the engine refer to the texts instead of copying them. */
function concatenateElements(
  texts: readonly string[],
  isFirst: boolean,
): string {
  return texts.reduce(
    (part, text, index) =>
      `${part}${isFirst && index === 0 ? '' : ','}\n${text}`,
    '',
  );
}

/**
 * Resolves the file's text in parts. The stored history is measured before any
 * of it is parsed, so a `tooLarge` error is quick. A damaged entry is `corrupt`.
 */
export async function serializeBackup(
  content: BackupContent,
  onProgress?: ProgressListener,
  maxBytes = MAX_BACKUP_BYTES,
): Promise<string[]> {
  const parts: string[] = [];
  let byteCount = 0;
  function addPart(part: string) {
    byteCount += part.length;
    if (byteCount > maxBytes) {
      throw new DataError('tooLarge', `backup size exceeds ${maxBytes} bytes`);
    }
    parts.push(part);
  }

  const logTexts: LogText[] = [];
  addPart(serializeHead(content));
  for (const name of LOG_NAMES) {
    addPart(`,\n"${name}":[`);
    await forEachBatch(
      createRange(0, content.records[name].count),
      HISTORY_BATCH_SIZE,
      async (indexes, startIndex) => {
        const storedTexts = await content.readLogTexts(name, indexes);
        const texts = storedTexts.map(text => escapeNonAscii(text ?? ''));
        addPart(concatenateElements(texts, startIndex === 0));
        texts.forEach((text, offset) =>
          logTexts.push({ kind: name, id: startIndex + offset, text }),
        );
      },
    );
    addPart(']');
  }
  addPart('}}\n');

  await forEachBatch(
    logTexts,
    HISTORY_BATCH_SIZE,
    batch => {
      const entries = batch.map(({ kind, id, text }) => ({
        kind,
        id,
        value: parseRecordText(text),
      }));
      validateRecords(entries, throwInvalid);
    },
    scaleProgress(onProgress, MEASURING_SHARE, 1),
  );
  return parts;
}

/** Yields every stored key and value as it is, damaged or not. */
export function* serializeRawExport(
  entries: readonly [string, string | null][],
  exportedAt: string,
) {
  yield `{"format":"${RAW_EXPORT_FORMAT}","exportedAt":"${exportedAt}","entries":[`;
  for (let index = 0; index < entries.length; index += HISTORY_BATCH_SIZE) {
    const batch = entries.slice(index, index + HISTORY_BATCH_SIZE);
    yield concatenateElements(batch.map(toAsciiJson), index === 0);
  }
  yield ']}\n';
}
