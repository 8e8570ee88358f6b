import { NativeError } from '../host/NativeError.mjs';

/** @react-native-async-storage/async-storage: one SQLite database, in which each call is a transaction. */
export class AsyncStorageStub {
  entries = new Map();
  /** While true, every write rejects and changes nothing. */
  isDiskFull = false;

  install(runtime) {
    runtime.registerModule('RNAsyncStorage', {
      getKeys: async () => [...this.entries.keys()],
      getValues: async (_databaseName, keys) =>
        keys.map(key => ({ key, value: this.entries.get(key) ?? null })),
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

  #requireDiskSpace() {
    if (!this.isDiskFull) return;
    throw new NativeError('AsyncStorageError', 'database or disk is full', {
      type: 'SqliteException',
    });
  }
}
