import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { nativeFileStore } from '@platform/native/nativeFileStore';

import { files } from './support/fileSystemMock';

jest.mock('react-native-fs', () => require('./support/fileSystemMock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../../node_modules/@react-native-documents/picker/src/errors'),
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const SOURCE_URI = 'content://downloads/7';
const LATIN_1_BYTES = [0x4a, 0xf6, 0x72, 0x67];

beforeEach(() => {
  files.clear();
  files.set('/app data/Caches/1/import', Buffer.from(LATIN_1_BYTES));
  jest.mocked(pick).mockResolvedValue([{ uri: SOURCE_URI, name: 'log.adi' }] as never);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: SOURCE_URI, localUri: 'file:///app%20data/Caches/1/import' },
    ]);
});

describe('pickFile', () => {
  test('reads bytes that are not UTF-8 from a local copy', async () => {
    const file = await nativeFileStore.pickFile();

    expect(file).toMatchObject({ name: 'log.adi', sizeBytes: 4 });
    expect(await file?.readBytes(1, 100)).toEqual(Uint8Array.of(0xf6, 0x72, 0x67));
  });

  test('keeps only the latest copy in the cache', async () => {
    await nativeFileStore.pickFile();
    files.set('/app data/Caches/2/import', Buffer.from('second'));
    jest.mocked(keepLocalCopy).mockResolvedValue([
      {
        status: 'success',
        sourceUri: SOURCE_URI,
        localUri: 'file:///app%20data/Caches/2/import',
      },
    ]);

    await nativeFileStore.pickFile();

    expect([...files.values()].map(String)).toEqual(['second']);
  });

  test('reads no bytes at the end of the file', async () => {
    const file = await nativeFileStore.pickFile();

    expect(await file?.readBytes(4, 100)).toHaveLength(0);
  });

  test('resolves with null when the picker is dismissed', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeFileStore.pickFile()).toBeNull();
  });

  test('rejects with the reason that the copy failed', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri: SOURCE_URI, copyError: 'No space left' }]);

    await expect(nativeFileStore.pickFile()).rejects.toThrow('No space left');
  });
});

describe('createFile', () => {
  test('replaces an earlier export with the appended UTF-8 text', async () => {
    files.set('/app data/Caches/log.adi', Buffer.from('earlier export'));

    const file = await nativeFileStore.createFile('log.adi', 'text/plain');
    await file.append('Jörg ');
    await file.append('📻');

    expect(files.get('/app data/Caches/log.adi')?.toString()).toBe('Jörg 📻');
  });

  test.each([true, false])('resolves with %s from the share sheet', async success => {
    jest.mocked(Share.open).mockResolvedValue({ success, message: '' });
    const file = await nativeFileStore.createFile('log.adi', 'text/plain');

    expect(await file.share()).toBe(success);
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///app%20data/Caches/log.adi',
      type: 'text/plain',
      failOnCancel: false,
    });
  });
});
