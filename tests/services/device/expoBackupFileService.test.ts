import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createExpoBackupFileService } from '../../../src/services/backup/expoBackupFileService';

/** Maps a URI to a file's content, or to null for a directory. */
const mockEntries = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockEntries.keys()) if (uri.startsWith(this.uri)) mockEntries.delete(uri);
    }
  }
  class File extends Entry {
    write(content) {
      const parentUri = this.uri.replace(/\/[^/]+$/, '');
      if (!mockEntries.has(parentUri)) throw new Error(`${parentUri} does not exist`);
      mockEntries.set(this.uri, content);
    }
    async bytes() {
      return mockEntries.get(this.uri);
    }
  }
  class MockDirectory extends Entry {
    static pickDirectoryAsync = jest.fn();
    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      mockEntries.set(this.uri, null);
    }
    createFile(name) {
      return new File(this, name);
    }
  }
  return { File, Directory: MockDirectory, Paths: { cache: 'cache' } };
});

const service = createExpoBackupFileService();
const isAndroid = Platform.OS === 'android';

beforeEach(() => mockEntries.clear());

test('the shared file still exists when the sheet closes', async () => {
  await service.shareFile('goals.json', '{}');
  expect(mockEntries.get(shareAsync.mock.lastCall[0])).toBe('{}');
});

test('the second export of a day overwrites the first', async () => {
  await service.shareFile('goals.json', 'first');
  await service.shareFile('goals.json', 'second');
  expect(mockEntries.get(shareAsync.mock.lastCall[0])).toBe('second');
});

test('the picker accepts any type, and copies on iOS only', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await service.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: !isAndroid });
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await service.pickFile()).toBeNull();
});

test('a picked file without a size can be read', async () => {
  mockEntries.set('content://backup', Uint8Array.of(1));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'content://backup', size: null }],
  });
  expect(await (await service.pickFile()).readBytes()).toEqual(Uint8Array.of(1));
});

test('clearing the cache removes exports and picker copies', async () => {
  await service.shareFile('goals.json', '{}');
  mockEntries.set('cache/DocumentPicker', null).set('cache/DocumentPicker/copy.json', '{}');
  service.clearCachedFiles();
  expect([...mockEntries.keys()]).toEqual([]);
});

test('an empty cache can be cleared', () => {
  expect(() => service.clearCachedFiles()).not.toThrow();
});

test('saving to a directory exists on Android only', () => {
  expect(service.saveToDirectory !== null).toBe(isAndroid);
});

if (isAndroid) {
  describe('saving to a directory', () => {
    test('writes the file there', async () => {
      mockEntries.set('content://tree', null);
      Directory.pickDirectoryAsync.mockResolvedValue(new Directory('content://tree'));
      await service.saveToDirectory('goals.json', '{}');
      expect(mockEntries.get('content://tree/goals.json')).toBe('{}');
    });

    test('gives false when the picker is cancelled', async () => {
      Directory.pickDirectoryAsync.mockRejectedValue(
        Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' }),
      );
      expect(await service.saveToDirectory('goals.json', '{}')).toBe(false);
    });

    test('rejects on any other error', async () => {
      Directory.pickDirectoryAsync.mockRejectedValue(new Error('read-only'));
      await expect(service.saveToDirectory('goals.json', '{}')).rejects.toThrow('read-only');
    });
  });
}
