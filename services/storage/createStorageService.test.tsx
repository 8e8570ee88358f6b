import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createStorageService } from './createStorageService';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));

it('stores entries in the database named putby', async () => {
  await createStorageService().setMany({ first: '1' });
  expect(await createAsyncStorage('putby').getItem('first')).toBe('1');
});

it('returns null for a removed key', async () => {
  const storage = createStorageService();
  await storage.setMany({ first: '1', second: '2' });
  await storage.removeMany(['first']);

  expect(await storage.getAllKeys()).toEqual(['second']);
  expect(await storage.getMany(['first', 'second'])).toEqual({
    first: null,
    second: '2',
  });
});

it('clears the backup exclusion after the database has opened, on iOS only', async () => {
  let resolveOpen;
  jest
    .spyOn(createAsyncStorage('putby'), 'getMany')
    .mockReturnValueOnce(new Promise(resolve => (resolveOpen = resolve)));
  RNFS.mkdir.mockClear();
  createStorageService();
  await jest.advanceTimersByTimeAsync(0);
  expect(RNFS.mkdir).not.toHaveBeenCalled();

  resolveOpen({});
  await jest.advanceTimersByTimeAsync(0);
  const expectedCall = [
    '/Library/Application Support/app.putby/async-storage/databases/putby',
    { NSURLIsExcludedFromBackupKey: false },
  ];
  expect(RNFS.mkdir.mock.calls).toEqual(
    Platform.OS === 'ios' ? [expectedCall] : [],
  );
});
