import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import { MILLISECONDS_PER_DAY } from '../../domain/common/dates';
import type {
  ExportMethod,
  ExportResult,
  FileService,
  OutputFile,
  PickBinaryFileResult,
  PickFileOptions,
  PickFileResult,
  ShareResult,
} from './FileService';

const IOS_FILE_TYPES = {
  backup: [types.json, types.plainText],
  spreadsheet: ['public.delimited-values-text', types.plainText, types.xlsx],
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

/** `fileUri` is null for an empty file that has no local copy. */
type PickedFile = { name: string; fileUri: string | null };

async function readText({
  name,
  fileUri,
}: PickedFile): Promise<PickFileResult> {
  // fetch decodes natively. RNFS.readFile decodes in JavaScript, too slowly for a large backup.
  const text = fileUri ? await (await fetch(fileUri)).text() : '';
  // For invalid UTF-8, iOS resolves undefined and Android substitutes U+FFFD.
  return typeof text === 'string' && !text.includes('\uFFFD')
    ? { status: 'picked', name, text }
    : { status: 'notUtf8' };
}

async function readBytes({
  name,
  fileUri,
}: PickedFile): Promise<PickBinaryFileResult> {
  const base64 = fileUri ? await RNFS.readFile(toPath(fileUri), 'base64') : '';
  return { status: 'picked', name, bytes: toByteArray(base64) };
}

async function pickAndReadFile<Result>(
  { kind, maxBytes }: PickFileOptions,
  readFile: (file: PickedFile) => Promise<Result>,
): Promise<Result | { status: 'tooLarge' | 'unreadable' }> {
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
      ? readFile({ name, fileUri: null })
      : { status: 'unreadable' };
  }

  const path = toPath(copy.localUri);
  try {
    const { size } = await RNFS.stat(path);
    if (size > maxBytes) return { status: 'tooLarge' };
    return await readFile({ name, fileUri: copy.localUri });
  } finally {
    // keepLocalCopy creates a directory for each call.
    await discardTemporaryFile(path.replace(/\/[^/]+$/, ''));
  }
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

function classifyPickError(error: unknown) {
  return isCancellation(error)
    ? ({ status: 'cancelled' } as const)
    : ({ status: 'unreadable' } as const);
}

async function openSaveDialog(
  fileUri: string,
  { fileName, mimeType }: OutputFile,
): Promise<ExportResult> {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [fileUri],
      fileName,
      mimeType,
      copy: true,
    });
    // Android resolves with `error` when it could not open or fill the destination.
    if (error) throw new Error(`Saving ${fileName} failed: ${error}`);
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) return 'dismissed';
    throw error;
  }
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

async function writeChunks(path: string, chunks: OutputFile['chunks']) {
  await RNFS.writeFile(path, '', 'utf8');
  for await (const chunk of chunks) {
    await (typeof chunk === 'string'
      ? RNFS.appendFile(path, chunk, 'utf8')
      : RNFS.appendFile(path, fromByteArray(chunk), 'base64'));
  }
}

async function exportFile(
  file: OutputFile,
  method: ExportMethod,
): Promise<ExportResult> {
  const directory = `${EXPORTS_DIRECTORY}/${Date.now()}`;
  await RNFS.mkdir(directory);
  await deleteExpiredExports();

  const path = `${directory}/${file.fileName}`;
  try {
    await writeChunks(path, file.chunks);
  } catch (error) {
    await discardTemporaryFile(directory);
    throw error;
  }

  const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
  return method === 'share'
    ? openShareSheet({ url, type: file.mimeType })
    : openSaveDialog(url, file).finally(() => discardTemporaryFile(directory));
}

export function createFileService(): FileService {
  return {
    pickTextFile: options =>
      pickAndReadFile(options, readText).catch(classifyPickError),
    pickBinaryFile: options =>
      pickAndReadFile(options, readBytes).catch(classifyPickError),
    exportFile,
    shareText: message => openShareSheet({ message }),
    deleteFile,
  };
}
