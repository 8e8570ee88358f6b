import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import BootSplash from 'react-native-bootsplash';
import RNFS from 'react-native-fs';
import { App } from '../App';
import app from '../app.json';
import { flushUpdates } from '../test/renderApp';
import { createServices } from './createServices';

// Only packages with native code are mocked. Every service is the real one.
jest.mock('@notifee/react-native', () => ({
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
  getInitialNotification: async () => null,
  cancelNotification: async () => {},
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-fs', () => ({
  exists: async () => true,
  mkdir: async () => {},
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
jest.mock('../specs/NativeBilling', () => ({
  getPurchases: async () => [],
  onPurchasesChanged: () => ({ remove() {} }),
}));
jest.mock('../specs/NativeTextRecognition', () => ({
  recognizeText: async () => [],
}));

afterEach(() => jest.restoreAllMocks());

test('the App launches to Welcome on the real services', async () => {
  render(<App services={createServices()} />);
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(BootSplash.hide).toHaveBeenCalled();
});

test('text recognition deletes the photo through the file service', async () => {
  await createServices().receiptOcr.recognizeLines('/cache/photo.jpg');
  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/photo.jpg');
});

test.each([
  ['', `Putby/${app.version}`],
  ['help@example.org', `Putby/${app.version} (help@example.org)`],
])(
  'contactEmail "%s" gives the User-Agent %s',
  async (contactEmail, expected) => {
    jest.replaceProperty(app, 'contactEmail', contactEmail);
    const createClient = jest
      .spyOn(axios, 'create')
      .mockReturnValue({ get: async () => ({ status: 404 }) });
    await createServices().productLookup.lookUpProduct('5012345678900');
    expect(createClient.mock.lastCall[0]).toMatchObject({
      baseURL: 'https://world.openfoodfacts.org',
      headers: { 'User-Agent': expected },
    });
  },
);
