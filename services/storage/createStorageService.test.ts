import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorageService } from './createStorageService';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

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
