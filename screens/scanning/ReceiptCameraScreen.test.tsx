import { act, screen } from '@testing-library/react-native';
import { fillField, openTab, press, renderApp } from '../../test/renderApp';
import { MAX_PHOTO_COUNT } from './useReceiptPhotos';

async function openScanner(configure) {
  const { services } = await renderApp({
    items: [{}, { name: 'Oats' }, { name: 'Pasta' }],
    prepare: session => session.actions.generateList(),
    configure,
  });
  await openTab('Shopping');
  await press('Scan receipt');
  function takePhoto(...lines) {
    services.receiptOcr.lines = lines;
    return press('Take photo');
  }
  return { ...services, takePhoto };
}

const queryLine = name => screen.queryByRole('checkbox', { name });

test('says that receipts are read on the phone', async () => {
  await openScanner();
  expect(screen.getByText(/read on your phone/)).toBeOnTheScreen();
});

test('lines that two photos share are reviewed once', async () => {
  const { camera, takePhoto } = await openScanner();
  await takePhoto('RICE 2.00', 'OATS 1.50');
  expect(screen.getByText(/overlapping a few lines/)).toBeOnTheScreen();
  await takePhoto('OATS 1.50', 'PASTA 1.10');
  await press('Done');
  expect(screen.getByText('3 of 3 lines matched')).toBeOnTheScreen();
  expect(camera.activeView).toBeUndefined();
});

test('the shutter is disabled during recognition', async () => {
  const { receiptOcr, takePhoto } = await openScanner();
  receiptOcr.recognizeLines = () => new Promise(() => undefined);
  await takePhoto();
  expect(
    screen.getByRole('progressbar', { name: 'Reading your receipt…' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('a retake replaces its photo, also after a failed attempt', async () => {
  const { takePhoto } = await openScanner();
  await takePhoto('RICE 2.00');
  await takePhoto('OATS 1.50');
  await press(/^Photo 1/);
  await press('Retake');
  await takePhoto();
  await takePhoto('PASTA 1.10');
  await press('Done');
  expect(queryLine('RICE 2.00')).toBeNull();
  expect(screen.getByText('2 of 2 lines matched')).toBeOnTheScreen();
});

test('a removed photo is not reviewed', async () => {
  const { takePhoto } = await openScanner();
  await takePhoto('RICE 2.00');
  await takePhoto('OATS 1.50');
  await press(/^Photo 1/);
  await press('Remove');
  await press('Done');
  expect(queryLine('RICE 2.00')).toBeNull();
  expect(queryLine('OATS 1.50')).toBeChecked();
});

test('the shutter is disabled at the photo limit', async () => {
  const { takePhoto } = await openScanner();
  for (let index = 0; index < MAX_PHOTO_COUNT; index++)
    await takePhoto('RICE 2.00');
  expect(screen.getByText('That’s the limit of 10 photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test.each([
  ['No text found', () => undefined],
  ['The photo wasn’t taken', ({ camera }) => (camera.shouldFailPhoto = true)],
  [
    'That photo couldn’t be read',
    ({ receiptOcr }) => (receiptOcr.failure = new Error('Simulated failure')),
  ],
])('"%s" keeps the earlier photos', async (title, injectFailure) => {
  const scanner = await openScanner();
  await scanner.takePhoto('RICE 2.00');
  injectFailure(scanner);
  await scanner.takePhoto();
  expect(screen.getByRole('alert', { name: title })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(1);
});

test('photos can still be reviewed after a camera error', async () => {
  const { camera, takePhoto } = await openScanner();
  await takePhoto('RICE 2.00');
  act(() => camera.simulateError());
  await press('Use the photos so far');
  expect(queryLine('RICE 2.00')).toBeChecked();
});

test('closing with photos asks first', async () => {
  const { takePhoto } = await openScanner();
  await takePhoto('RICE 2.00');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

test('without permission, the list can be checked by hand', async () => {
  await openScanner(({ camera }) => (camera.permissionStatus = 'denied'));
  await press('Check off the list by hand');
  expect(
    screen.getByRole('button', { name: 'Scan receipt' }),
  ).toBeOnTheScreen();
});

test('chosen photos join the scan', async () => {
  const { receiptOcr } = await openScanner();
  receiptOcr.pickedPhotoCount = 2;
  await press('Photos');
  expect(screen.getByText('Photo 2 read')).toBeOnTheScreen();
});

test('a pasted order is reviewed, and empty text is refused', async () => {
  await openScanner();
  await press('Paste');
  await press('Read order');
  expect(screen.getByText(/Paste the text of your order/)).toBeOnTheScreen();
  await fillField(
    'Order text',
    'Basmati rice\r\n\r\nQty\u00a02\u200b\r\n$4.00\r\nTotal\t$4.00',
  );
  await press('Read order');
  expect(screen.getByText('Rice × 2')).toBeOnTheScreen();
  expect(screen.getByText('Adds up')).toBeOnTheScreen();
});
