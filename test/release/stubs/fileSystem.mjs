import { posix } from 'node:path';
import { NativeError } from '../host/NativeError.mjs';
import { EVENT_EMITTER_METHODS } from './eventEmitter.mjs';

export const CACHES_DIRECTORY = '/app/caches';
export const LIBRARY_DIRECTORY = '/app/Library';
export const TEMPORARY_DIRECTORY = '/app/tmp';

const FILE_TYPE = 0;
const DIRECTORY_TYPE = 1;

export const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const convertPathToUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** react-native-fs, and the app's sandbox that the other stubs share. */
export class FileSystemStub {
  /** Maps each absolute path to a Buffer. */
  files = new Map();
  /** The iOS directories on which `NSURLIsExcludedFromBackupKey` is set. */
  backupExclusions = new Set();
  #directories = new Set([CACHES_DIRECTORY, TEMPORARY_DIRECTORY]);

  readFile(path) {
    this.#requirePath(path);
    return this.files.get(path);
  }

  /** Creates the parent directories too. */
  writeFile(path, content) {
    this.#createDirectory(posix.dirname(path));
    this.files.set(path, Buffer.from(content));
  }

  install(runtime) {
    const writeChunks = (path, ...chunks) => {
      this.#requirePath(posix.dirname(path));
      this.files.set(path, Buffer.concat(chunks));
    };
    runtime.registerModule('RNFSManager', {
      ...EVENT_EMITTER_METHODS,
      RNFSCachesDirectoryPath: CACHES_DIRECTORY,
      RNFSLibraryDirectoryPath: LIBRARY_DIRECTORY,
      RNFSTemporaryDirectoryPath: TEMPORARY_DIRECTORY,
      RNFSFileTypeRegular: FILE_TYPE,
      RNFSFileTypeDirectory: DIRECTORY_TYPE,
      exists: async path => this.#listPaths().includes(path),
      stat: async path => this.#getStatus(path),
      mkdir: async (path, { NSURLIsExcludedFromBackupKey: isExcluded }) => {
        this.#createDirectory(path);
        if (isExcluded === true) this.backupExclusions.add(path);
        if (isExcluded === false) this.backupExclusions.delete(path);
      },
      readDir: async directory => {
        this.#requirePath(directory);
        return this.#listPaths()
          .filter(path => posix.dirname(path) === directory)
          .map(path => this.#getStatus(path));
      },
      readFile: async path => this.readFile(path).toString('base64'),
      writeFile: async (path, base64) =>
        writeChunks(path, Buffer.from(base64, 'base64')),
      appendFile: async (path, base64) =>
        writeChunks(
          path,
          this.files.get(path) ?? Buffer.alloc(0),
          Buffer.from(base64, 'base64'),
        ),
      unlink: async path => this.#deleteRecursively(path),
    });
  }

  #listPaths() {
    return [...this.#directories, ...this.files.keys()];
  }

  #requirePath(path) {
    if (this.#listPaths().includes(path)) return;
    throw new NativeError('ENOENT', `no such file or directory, '${path}'`);
  }

  #getStatus(path) {
    return {
      path,
      name: posix.basename(path),
      size: this.readFile(path)?.length ?? 0,
      type: this.files.has(path) ? FILE_TYPE : DIRECTORY_TYPE,
    };
  }

  #createDirectory(path) {
    if (path === '/') return;
    this.#createDirectory(posix.dirname(path));
    this.#directories.add(path);
  }

  #deleteRecursively(rootPath) {
    this.#requirePath(rootPath);
    for (const path of this.#listPaths()) {
      if (!`${path}/`.startsWith(`${rootPath}/`)) continue;
      this.files.delete(path);
      this.#directories.delete(path);
    }
  }
}
