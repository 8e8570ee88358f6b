import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from './StorageService';

/** A named database is SQLite on both platforms, which makes `setMany` a transaction. */
export function createStorageService(): StorageService {
  return createAsyncStorage('putby');
}
