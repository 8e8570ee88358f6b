import type { StorageService } from '../../services/storage/StorageService';

type StorageMethod = keyof StorageService;

export class FakeStorage implements StorageService {
  entries: Map<string, string>;
  /** The method of every call so far, failed calls included. */
  calls: StorageMethod[] = [];
  /** A call for which this returns true rejects and changes nothing. `callIndex` is its index in `calls`. */
  shouldFail: (method: StorageMethod, callIndex: number) => boolean = () =>
    false;

  constructor(entries: Iterable<[string, string]> = []) {
    this.entries = new Map(entries);
  }

  async getMany(keys: string[]) {
    this.recordCall('getMany');
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    this.recordCall('setMany');
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
    }
  }

  async removeMany(keys: string[]) {
    this.recordCall('removeMany');
    for (const key of keys) this.entries.delete(key);
  }

  async getAllKeys() {
    this.recordCall('getAllKeys');
    return [...this.entries.keys()];
  }

  private recordCall(method: StorageMethod) {
    const callIndex = this.calls.push(method) - 1;
    if (this.shouldFail(method, callIndex)) {
      throw new Error(`Simulated ${method} failure at call ${callIndex}`);
    }
  }
}
