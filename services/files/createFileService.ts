import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import { MILLISECONDS_PER_DAY } from '../../domain/common/dates';
import type {
  FileService,
  PickFileOptions,
  PickFileResult,
  ShareResult,
  TextFile,
} from './FileService';

const IOS_FILE_TYPES = {
  backup: [types.json, types.plainText],
  spreadsheet: ['public.delimited-values-text', types.plainText],
};

/** The share provider on Android exposes only the cache directory. */
const EXPORTS_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
/** The receiving app may read an export long after the share sheet closes. */
const EXPORT_RETENTION_MS = MILLISECONDS_PER_DAY;
const IMPORT_FILE_NAME = 'import.txt';

function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function deleteFile(path: string): Promise<void> {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

/** A failure is ignored: the system eventually clears its cache and temporary directories. */
async function discardTemporaryFile(path: string): Promise<void> {
  await Promise.allSettled([deleteFile(path)]);
}

/** For invalid UTF-8, iOS resolves undefined and Android substitutes U+FFFD. Binary data and UTF-16 contain NUL. */
function isIntactText(
  text: string | undefined,
  byteCount: number,
): text is string {
  if (typeof text !== 'string' || text.includes('\0')) return false;
  // A file can contain U+FFFD itself; a substitution changes the byte count.
  return !text.includes('\ufffd') || new Blob([text]).size === byteCount;
}

async function readLocalCopy(
  fileUri: string,
  name: string,
  maxBytes: number,
): Promise<PickFileResult> {
  const { size } = await RNFS.stat(toPath(fileUri));
  if (size > maxBytes) return { status: 'tooLarge' };
  // fetch decodes natively. RNFS.readFile decodes in JavaScript, too slowly for a large backup.
  const response = await fetch(fileUri);
  const text = await response.text();
  return isIntactText(text, size)
    ? { status: 'picked', name, text }
    : { status: 'notUtf8' };
}

async function pickAndReadFile({
  kind,
  maxBytes,
}: PickFileOptions): Promise<PickFileResult> {
  // Android providers disagree on the MIME types of JSON and CSV, so any file can be picked there.
  const [file] = await pick({
    type: Platform.OS === 'ios' ? IOS_FILE_TYPES[kind] : types.allFiles,
  });
  const name = file.name ?? IMPORT_FILE_NAME;
  if (file.size !== null && file.size > maxBytes) {
    // On iOS the picker's default import mode has already made a copy.
    if (Platform.OS === 'ios') await discardTemporaryFile(toPath(file.uri));
    return { status: 'tooLarge' };
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: IMPORT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports the copy of an empty file as an error.
    return file.size === 0
      ? { status: 'picked', name, text: '' }
      : { status: 'unreadable' };
  }

  try {
    return await readLocalCopy(copy.localUri, name, maxBytes);
  } finally {
    // keepLocalCopy creates a directory for each call.
    await discardTemporaryFile(toPath(copy.localUri).replace(/\/[^/]+$/, ''));
  }
}

function classifyPickError(error: unknown): PickFileResult {
  const isCancelled =
    isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
  return { status: isCancelled ? 'cancelled' : 'unreadable' };
}

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'dismissed';
}

/** Each export has its own directory, named by its creation time in milliseconds. */
async function deleteExpiredExports(): Promise<void> {
  const entries = await RNFS.readDir(EXPORTS_DIRECTORY);
  await Promise.all(
    entries
      .filter(({ name }) => Date.now() - Number(name) > EXPORT_RETENTION_MS)
      .map(({ path }) => discardTemporaryFile(path)),
  );
}

async function shareTextFile({
  fileName,
  mimeType,
  chunks,
}: TextFile): Promise<ShareResult> {
  const directory = `${EXPORTS_DIRECTORY}/${Date.now()}`;
  await RNFS.mkdir(directory);
  await deleteExpiredExports();

  const path = `${directory}/${fileName}`;
  try {
    await RNFS.writeFile(path, '', 'utf8');
    for await (const chunk of chunks) {
      await RNFS.appendFile(path, chunk, 'utf8');
    }
  } catch (error) {
    await discardTemporaryFile(directory);
    throw error;
  }

  const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
  return openShareSheet({ url, type: mimeType });
}

export function createFileService(): FileService {
  return {
    pickTextFile: options => pickAndReadFile(options).catch(classifyPickError),
    shareTextFile,
    shareText: message => openShareSheet({ message }),
    deleteFile,
  };
}
