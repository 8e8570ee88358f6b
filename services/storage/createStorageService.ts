import {
  type AsyncStorage,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { StorageService } from './StorageService';

/** Android's backup rules name this database too. */
const DATABASE_NAME = 'putby';
const IOS_BUNDLE_ID = 'app.putby';

/** AsyncStorage excludes its directory from backups on the first request of each launch, so the flag is cleared after one. */
async function includeInIosBackups(storage: AsyncStorage): Promise<void> {
  await Promise.allSettled([storage.getMany([])]);
  await RNFS.mkdir(
    `${RNFS.LibraryDirectoryPath}/Application Support/${IOS_BUNDLE_ID}/async-storage/databases/${DATABASE_NAME}`,
    { NSURLIsExcludedFromBackupKey: false },
  );
}

/** A named database is SQLite on both platforms, which makes `setMany` a transaction. */
export function createStorageService(): StorageService {
  const storage = createAsyncStorage(DATABASE_NAME);
  if (Platform.OS === 'ios') {
    includeInIosBackups(storage).catch((error: unknown) => {
      console.warn('Clearing NSURLIsExcludedFromBackupKey failed', error);
    });
  }
  return storage;
}
