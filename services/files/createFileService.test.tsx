import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { isUtf8 } from 'node:buffer';
import { NativeModules, Platform } from 'react-native';
import Share from 'react-native-share';
import { createFileService } from './createFileService';

// Only the native half of react-native-fs is mocked, so its UTF-8 encoder runs.
jest.mock('react-native-fs', () => {
  const { NativeModules } = jest.requireActual('react-native');
  const files = new Map();
  const listPaths = path =>
    [...files.keys()].filter(key => `${key}/`.startsWith(`${path}/`));
  const decode = base64 => Buffer.from(base64, 'base64');
  NativeModules.RNFSManager = {
    files,
    RNFSCachesDirectoryPath: '/cache',
    addListener() {},
    removeListeners() {},
    mkdir: async () => {},
    exists: async path => listPaths(path).length > 0,
    unlink: async path => listPaths(path).forEach(key => files.delete(key)),
    stat: async path => ({ size: files.get(path).length }),
    readDir: async path =>
      listPaths(path).map(key => {
        const [name] = key.slice(path.length + 1).split('/');
        return { name, path: `${path}/${name}` };
      }),
    readFile: async path => files.get(path).toString('base64'),
    writeFile: async (path, base64) => files.set(path, decode(base64)),
    appendFile: jest.fn(async (path, base64) =>
      files.set(path, Buffer.concat([files.get(path), decode(base64)])),
    ),
  };
  return jest.requireActual('react-native-fs');
});
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const { files, appendFile } = NativeModules.RNFSManager;
const service = createFileService();

// Decodes as React Native's FileReader module does on each platform.
const fetchFile = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(async uri => {
    const bytes = files.get(decodeURIComponent(new URL(uri).pathname));
    const isRefused = Platform.OS === 'ios' && !isUtf8(bytes);
    return { text: async () => (isRefused ? undefined : bytes.toString()) };
  });

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  Share.open.mockResolvedValue({ success: true });
});

describe('picking a file', () => {
  const pickFile = () => service.pickTextFile({ kind: 'backup', maxBytes: 20 });

  /** iOS copies the picked file to a temporary directory; Android gives a content URI. */
  function stubPickedFile(bytes, size = bytes.length) {
    const isIos = Platform.OS === 'ios';
    if (isIos) files.set('/tmp/my food.csv', bytes);
    const uri = isIos ? 'file:///tmp/my%20food.csv' : 'content://documents/1';
    pick.mockResolvedValue([{ uri, name: 'my food.csv', size }]);
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      if (!isIos && bytes.length === 0) return [{ status: 'error' }];
      files.delete('/tmp/my food.csv');
      files.set(`/cache/a b/${fileName}`, bytes);
      return [
        { status: 'success', localUri: `file:///cache/a%20b/${fileName}` },
      ];
    });
  }

  it.each(['Crème 🌾', ''])('reads %j and deletes the copy', async text => {
    stubPickedFile(Buffer.from(text));
    expect(await pickFile()).toEqual({
      status: 'picked',
      name: 'my food.csv',
      text,
    });
    expect(files.size).toBe(0);
  });

  it.each([[[0x50, 0x4b, 0, 0xff]], [[]]])(
    'reads the bytes %j undecoded',
    async bytes => {
      stubPickedFile(Buffer.from(bytes));
      const result = await service.pickBinaryFile({
        kind: 'spreadsheet',
        maxBytes: 20,
      });
      expect([...result.bytes]).toEqual(bytes);
      expect(files.size).toBe(0);
    },
  );

  it('accepts a file of exactly maxBytes', async () => {
    stubPickedFile(Buffer.alloc(20, 'a'));
    expect((await pickFile()).status).toBe('picked');
  });

  it.each([21, null])(
    'refuses an oversized file unread when the picker reports size %s',
    async size => {
      stubPickedFile(Buffer.alloc(21, 'a'), size);
      expect(await pickFile()).toEqual({ status: 'tooLarge' });
      expect(fetchFile).not.toHaveBeenCalled();
      expect(files.size).toBe(0);
    },
  );

  it('reports text that the platform cannot decode as notUtf8', async () => {
    stubPickedFile(Buffer.from('Crème', 'latin1'));
    fetchFile.mockResolvedValueOnce({ text: async () => undefined });
    expect(await pickFile()).toEqual({ status: 'notUtf8' });
    expect(files.size).toBe(0);
  });

  it('reports text with replacement characters as notUtf8', async () => {
    stubPickedFile(Buffer.from('Crème', 'latin1'));
    fetchFile.mockResolvedValueOnce({ text: async () => 'Cr\uFFFDme' });
    expect(await pickFile()).toEqual({ status: 'notUtf8' });
  });

  it('reports a failed copy as unreadable', async () => {
    stubPickedFile(Buffer.from('Rice'));
    keepLocalCopy.mockResolvedValue([{ status: 'error' }]);
    expect(await pickFile()).toEqual({ status: 'unreadable' });
  });

  it('reports a failed read as unreadable', async () => {
    stubPickedFile(Buffer.from('Rice'));
    fetchFile.mockRejectedValueOnce(new Error('EACCES'));
    expect(await pickFile()).toEqual({ status: 'unreadable' });
  });

  it('reports a dismissed picker as cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickFile()).toEqual({ status: 'cancelled' });
  });
});

describe('exportFile with the share method', () => {
  const shareChunks = (chunks, fileName = 'backup.json') =>
    service.exportFile(
      { fileName, mimeType: 'application/json', chunks },
      'share',
    );

  it('appends each chunk to a cache file and shares that file', async () => {
    async function* generateChunks() {
      yield '["Crème",';
      yield '"🌾"]';
    }
    expect(await shareChunks(generateChunks(), 'my #1.json')).toBe('shared');

    const directory = `/cache/exports/${Date.now()}`;
    expect(files.get(`${directory}/my #1.json`).toString()).toBe(
      '["Crème","🌾"]',
    );
    expect(appendFile).toHaveBeenCalledTimes(2);
    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${directory}/my%20%231.json`,
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('resolves dismissed when the share sheet is closed', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await shareChunks(['{}'])).toBe('dismissed');
  });

  it('shares and keeps nothing when a write fails', async () => {
    appendFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(shareChunks(['{}'])).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
    expect(files.size).toBe(0);
  });

  it('deletes earlier exports only after a day', async () => {
    const thirteenHoursMs = 13 * 60 * 60 * 1000;
    for (const text of ['first', 'second', 'third']) {
      await shareChunks([text]);
      jest.advanceTimersByTime(thirteenHoursMs);
    }
    expect([...files.values()].map(String)).toEqual(['second', 'third']);
  });
});

describe('exportFile with the save method', () => {
  const saveChunks = chunks =>
    service.exportFile(
      { fileName: 'items.xlsx', mimeType: 'application/zip', chunks },
      'save',
    );

  it('saves binary chunks unchanged and deletes its copy', async () => {
    let savedBytes;
    saveDocuments.mockImplementation(async ({ sourceUris: [uri] }) => {
      savedBytes = [...files.get(new URL(uri).pathname)];
      return [{ error: null }];
    });
    const chunks = [Uint8Array.of(0x50, 0), Uint8Array.of(0xff)];
    expect(await saveChunks(chunks)).toBe('saved');
    expect(savedBytes).toEqual([0x50, 0, 0xff]);
    expect(files.size).toBe(0);
  });

  it('resolves dismissed when the dialog is cancelled', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await saveChunks(['{}'])).toBe('dismissed');
  });

  it('rejects when the destination was not written', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream found' }]);
    await expect(saveChunks(['{}'])).rejects.toThrow('No output stream found');
  });
});

it('shares plain text as a message', async () => {
  expect(await service.shareText('Rice')).toBe('shared');
  expect(Share.open).toHaveBeenCalledWith({
    message: 'Rice',
    failOnCancel: false,
  });
});

it('deletes a file, and resolves when it is already absent', async () => {
  files.set('/cache/photo.jpg', Buffer.from('jpeg'));
  await service.deleteFile('/cache/photo.jpg');
  expect(files.size).toBe(0);
  await expect(service.deleteFile('/cache/photo.jpg')).resolves.toBeUndefined();
});
