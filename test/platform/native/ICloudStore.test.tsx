import { TurboModuleRegistry } from 'react-native';

const nativeModule = {
  isCloudAvailable: jest.fn(),
  listFiles: jest.fn(),
  statFile: jest.fn(),
  triggerSync: jest.fn(),
  readFile: jest.fn(),
  createFile: jest.fn(),
  appendToFile: jest.fn(),
};

// The library itself runs; only its native module is replaced, before the library asks for it.
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation(name => (name === 'CloudStorageCloudKit' ? nativeModule : null));
const { ICloudStore } = require('@platform/native/ICloudStore');

beforeEach(() => {
  Object.values(nativeModule).forEach(method => method.mockReset());
  nativeModule.isCloudAvailable.mockResolvedValue(true);
  nativeModule.statFile.mockResolvedValue({ size: 120, mtimeMs: 5000, birthtimeMs: 0 });
});

test('lists downloaded files with a revision, and requests the others', async () => {
  nativeModule.listFiles.mockResolvedValue(['log-a.jsonl', '.log-b.jsonl.icloud']);

  const files = await new ICloudStore().listFiles();

  expect(files).toEqual([
    { name: 'log-a.jsonl', revision: '120:5000' },
    { name: 'log-b.jsonl', revision: null },
  ]);
  expect(nativeModule.triggerSync).toHaveBeenCalledWith('.log-b.jsonl.icloud', 'app_data');
});

test('lists a file that has not been uploaded yet', async () => {
  nativeModule.listFiles.mockResolvedValue(['log-a.jsonl']);
  nativeModule.triggerSync.mockRejectedValue({ code: 'ERR_FILE_NOT_DOWNLOADABLE' });

  expect(await new ICloudStore().listFiles()).toHaveLength(1);
});

test('lists a file that iOS evicts during the listing as not downloaded', async () => {
  nativeModule.listFiles.mockResolvedValue(['log-a.jsonl']);
  nativeModule.statFile.mockRejectedValue({ code: 'ERR_FILE_NOT_FOUND' });

  expect(await new ICloudStore().listFiles()).toEqual([{ name: 'log-a.jsonl', revision: null }]);
});

test('does not replace an evicted file with the appended text', async () => {
  nativeModule.statFile.mockRejectedValue({ code: 'ERR_FILE_NOT_FOUND' });

  const append = new ICloudStore().appendFile('log-a.jsonl', 'text');

  await expect(append).rejects.toMatchObject({ code: 'failed' });
  expect(nativeModule.appendToFile).not.toHaveBeenCalled();
});

test('writes outside the Documents directory that the Files app shows', async () => {
  await new ICloudStore().writeFile('log-a.jsonl', 'text');

  expect(nativeModule.createFile).toHaveBeenCalledWith('log-a.jsonl', 'text', 'app_data', true);
});

test('rejects as signedOut without an iCloud account', async () => {
  nativeModule.isCloudAvailable.mockResolvedValue(false);

  await expect(new ICloudStore().listFiles()).rejects.toMatchObject({ code: 'signedOut' });
});

test.each([
  ['ERR_DIRECTORY_NOT_FOUND', 'signedOut'],
  ['ERR_WRITE_ERROR', 'full'],
  ['ERR_READ_ERROR', 'failed'],
])('reports %s as %s', async (nativeCode, code) => {
  nativeModule.appendToFile.mockRejectedValue({ code: nativeCode, message: 'Native failure' });

  await expect(new ICloudStore().appendFile('log-a.jsonl', 'text')).rejects.toMatchObject({ code });
});
