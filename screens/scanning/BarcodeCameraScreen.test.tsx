import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import {
  fillField,
  flushUpdates,
  openTab,
  press,
  renderApp,
} from '../../test/renderApp';

async function openScanner(cameraFields = {}) {
  const app = await renderApp({
    items: [{ barcode: '0042563008123' }],
    configure: ({ camera }) => {
      Object.assign(camera, cameraFields);
      jest.spyOn(camera, 'requestPermission');
    },
  });
  await openTab('Food');
  await press('Add food');
  await press(/^Scan barcode/);
  return { ...app, ...app.services };
}

/** Holds the next lookup, and returns the function that ends it. */
function deferLookup(productLookup) {
  let resolveLookup;
  jest
    .spyOn(productLookup, 'lookUpProduct')
    .mockReturnValue(new Promise(resolve => (resolveLookup = resolve)));
  return async () => {
    resolveLookup({ status: 'notFound' });
    await flushUpdates();
  };
}

describe('scanning', () => {
  test('a found product prefills the editor', async () => {
    const { camera } = await openScanner();
    await press('Simulate scan');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rolled oats');
    expect(camera.activeView).toBeUndefined();
  });

  test('a failed lookup prefills only the barcode', async () => {
    const { productLookup } = await openScanner();
    productLookup.status = 'offline';
    await press('Simulate scan');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(
      '5012345678900',
    );
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(productLookup.callCount).toBe(1);
  });

  test('repeated frames cause one lookup', async () => {
    const { camera, productLookup } = await openScanner();
    const { onScan } = camera.activeView;
    await act(async () => {
      for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
        onScan(camera.defaultScan);
        await jest.advanceTimersByTimeAsync(16);
      }
    });
    await flushUpdates();
    expect(productLookup.callCount).toBe(1);
  });

  test('a known barcode in another format opens its item without a lookup', async () => {
    const { productLookup } = await openScanner({
      defaultScan: { code: '042563008123', format: 'upc-a' },
    });
    await press('Simulate scan');
    expect(screen.getByRole('heading', { name: 'Rice' })).toBeOnTheScreen();
    expect(productLookup.callCount).toBe(0);
  });

  test('the camera pauses while the lookup is shown', async () => {
    const { camera, productLookup } = await openScanner();
    deferLookup(productLookup);
    await press('Simulate scan');
    expect(
      screen.getByRole('progressbar', { name: 'Looking it up…' }),
    ).toBeOnTheScreen();
    expect(camera.activeView).toBeUndefined();
  });

  test('a partly typed barcode is kept unless it is discarded', async () => {
    await openScanner();
    await press('Type the barcode');
    await fillField('Barcode number', '501234');
    fireEvent(screen.getByLabelText('Barcode number'), 'requestClose');
    await flushUpdates();
    await press('Keep editing');
    expect(screen.getByLabelText('Barcode number')).toHaveDisplayValue(
      '501234',
    );
  });

  test('closing during the lookup opens no editor afterwards', async () => {
    const { productLookup } = await openScanner();
    const finishLookup = deferLookup(productLookup);
    await press('Simulate scan');
    await press('Close');
    await finishLookup();
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.getByRole('button', { name: 'Add food' })).toBeOnTheScreen();
  });
});

describe('typing', () => {
  test('a wrong check digit shows an error and keeps the text', async () => {
    const { productLookup } = await openScanner();
    await press('Type the barcode');
    await fillField('Barcode number', '5012345678901');
    await press('Look up');
    expect(screen.getByText(/isn’t a barcode/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode number')).toHaveDisplayValue(
      '5012345678901',
    );
    expect(productLookup.callCount).toBe(0);
  });

  test('works without camera permission', async () => {
    await openScanner({ permissionStatus: 'denied' });
    await press('Type the barcode');
    await fillField('Barcode number', '5 012345 678900');
    await press('Look up');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rolled oats');
  });
});

describe('the camera', () => {
  test('has a light status bar only while it is shown', async () => {
    await openScanner();
    const getBarStyle = () =>
      screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
    expect(getBarStyle()).toBe('light-content');
    await press('Close');
    expect(getBarStyle()).toBe('dark-content');
  });

  test('has a flashlight', async () => {
    const { camera } = await openScanner();
    await press('Turn flashlight on');
    expect(camera.activeView.isTorchOn).toBe(true);
    await press('Turn flashlight off');
    expect(camera.activeView.isTorchOn).toBe(false);
  });

  test('stops in the background and resumes', async () => {
    const { camera, setAppState } = await openScanner();
    await setAppState('background');
    expect(camera.activeView).toBeUndefined();
    await setAppState('active');
    expect(camera.activeView).toBeDefined();
  });

  test('starts after the first permission prompt', async () => {
    const { camera } = await openScanner({ permissionStatus: 'notDetermined' });
    expect(camera.activeView).toBeDefined();
  });

  test('prompts once when a refusal leaves the status undetermined, as on Android', async () => {
    const { camera, setAppState } = await openScanner({
      getPermissionStatus: () => 'notDetermined',
      permissionStatus: 'denied',
    });
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByText('Putby needs the camera')).toBeOnTheScreen();
    expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ permissionStatus: 'denied' }, 'Putby needs the camera'],
    [{ permissionStatus: 'restricted' }, 'The camera is restricted'],
    [{ isBackCameraPresent: false }, 'No camera found'],
    [
      {
        hasBackCamera: () =>
          Promise.reject(new Error('Simulated device failure')),
      },
      'The camera stopped working',
    ],
  ])('%j is explained, with a link to settings', async (fields, title) => {
    const { camera, links } = await openScanner(fields);
    await press('Open settings');
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(links.settingsOpenCount).toBe(1);
    expect(camera.mountedViews.size).toBe(0);
  });

  test('starts on return from settings with permission', async () => {
    const { camera, setAppState } = await openScanner({
      permissionStatus: 'denied',
    });
    await setAppState('background');
    camera.permissionStatus = 'granted';
    await setAppState('active');
    expect(camera.activeView).toBeDefined();
  });

  test('can be restarted after an error', async () => {
    const { camera } = await openScanner();
    act(() => camera.simulateError());
    expect(camera.activeView).toBeUndefined();
    await press('Try again');
    expect(camera.activeView).toBeDefined();
  });
});
