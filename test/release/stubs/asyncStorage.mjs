import { NativeError } from '../host/NativeError.mjs';
import { LIBRARY_DIRECTORY } from './fileSystem.mjs';

const IOS_DATABASES_DIRECTORY = `${LIBRARY_DIRECTORY}/Application Support/app.putby/async-storage/databases`;

/** @react-native-async-storage/async-storage: one SQLite database, in which each call is a transaction. */
export class AsyncStorageStub {
  entries = new Map();
  /** While true, every write rejects and changes nothing. */
  isDiskFull = false;
  #isOpen = false;
  #device;

  constructor(device) {
    this.#device = device;
  }

  install(runtime) {
    this.#isOpen = false;
    runtime.registerModule('RNAsyncStorage', {
      getKeys: async () => [...this.entries.keys()],
      getValues: async (databaseName, keys) => {
        this.#openDatabase(databaseName);
        return keys.map(key => ({ key, value: this.entries.get(key) ?? null }));
      },
      setValues: async (_databaseName, entries) => {
        this.#requireDiskSpace();
        entries.forEach(({ key, value }) => this.entries.set(key, value));
        return entries;
      },
      removeValues: async (_databaseName, keys) => {
        this.#requireDiskSpace();
        keys.forEach(key => this.entries.delete(key));
      },
    });
  }

  /** On iOS, the first request of each process excludes the database from backups. The app's is a read. */
  #openDatabase(databaseName) {
    if (this.#isOpen || !this.#device.isIos) return;
    this.#isOpen = true;
    this.#device.fileSystem.backupExclusions.add(
      `${IOS_DATABASES_DIRECTORY}/${databaseName}`,
    );
  }

  #requireDiskSpace() {
    if (!this.isDiskFull) return;
    throw new NativeError('AsyncStorageError', 'database or disk is full', {
      type: 'SqliteException',
    });
  }
}
