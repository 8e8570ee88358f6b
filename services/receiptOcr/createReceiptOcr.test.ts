import { launchImageLibrary } from 'react-native-image-picker';
import NativeTextRecognition from '../../specs/NativeTextRecognition';
import { createReceiptOcr } from './createReceiptOcr';

jest.mock('../../specs/NativeTextRecognition', () => ({
  __esModule: true,
  default: { recognizeText: jest.fn() },
}));

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const PHOTO_PATH = '/cache/receipt.jpg';
const recognizeText = jest.mocked(NativeTextRecognition.recognizeText);
const deleteFile = jest.fn();
const recognizePhoto = () =>
  createReceiptOcr(deleteFile).recognizeLines(PHOTO_PATH);

const createFragment = (text, x) => ({
  text,
  corners: [
    { x, y: 0 },
    { x: x + 60, y: 0 },
    { x: x + 60, y: 20 },
    { x, y: 20 },
  ],
});

beforeEach(() => {
  jest.resetAllMocks();
  deleteFile.mockResolvedValue(undefined);
  recognizeText.mockResolvedValue([
    createFragment('1.99', 300),
    createFragment('OATS', 0),
  ]);
});

test('rebuilds rows from the recognised fragments', async () => {
  await expect(recognizePhoto()).resolves.toEqual(['OATS 1.99']);
  expect(recognizeText).toHaveBeenCalledWith(PHOTO_PATH);
});

test('deletes the photo only after recognition', async () => {
  const result = recognizePhoto();
  expect(deleteFile).not.toHaveBeenCalled();
  await result;
  expect(deleteFile).toHaveBeenCalledWith(PHOTO_PATH);
});

test('deletes the photo when recognition fails', async () => {
  recognizeText.mockRejectedValue(new Error('unreadable image'));
  await expect(recognizePhoto()).rejects.toThrow('unreadable image');
  expect(deleteFile).toHaveBeenCalledWith(PHOTO_PATH);
});

test('returns the rows and logs a warning when deletion fails', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  deleteFile.mockRejectedValue(new Error('EACCES'));
  await expect(recognizePhoto()).resolves.toEqual(['OATS 1.99']);
  expect(warn).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});

describe('pickPhotos', () => {
  function pickPhotos(response) {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);
    return createReceiptOcr(deleteFile).pickPhotos(3);
  }

  test('returns the paths of the copies', async () => {
    const assets = [{ uri: 'file:///tmp/my%20order.png' }];
    await expect(pickPhotos({ assets })).resolves.toEqual([
      '/tmp/my order.png',
    ]);
  });

  test('returns none when the user cancels', async () => {
    await expect(pickPhotos({ didCancel: true })).resolves.toEqual([]);
  });

  test('rejects with the error code', async () => {
    await expect(pickPhotos({ errorCode: 'others' })).rejects.toThrow('others');
  });
});
