import '../../test/expoMocks/mockExpoModules';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import {
  listSandboxFiles,
  readFileText,
  setUpSandbox,
  writeCacheFile,
} from '../../test/expoMocks/mockFileSystem';
import { deviceFileStore } from './deviceFileStore';

setUpSandbox();

/** iOS copies the file to `tmp` before the module receives it. Android passes a content URI. */
function mockPickedFile(name, text) {
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const systemUri = Platform.OS === 'ios' ? writeCacheFile('../tmp', name, text) : 'content://1';
    const uri = copyToCacheDirectory ? writeCacheFile('DocumentPicker', name, text) : systemUri;
    return { canceled: false, assets: [{ uri, name }] };
  });
}

test('writing a file name again replaces the file', async () => {
  await deviceFileStore.writeTextFile('Log 2026.csv', 'first');

  const uri = await deviceFileStore.writeTextFile('Log 2026.csv', 'José');

  expect(readFileText(uri)).toBe('José');
});

test('moves a printed file over an earlier export', async () => {
  await deviceFileStore.writeTextFile('Log 2026.pdf', 'first');
  const printedUri = writeCacheFile('Print', 'a.pdf', 'second');

  const uri = await deviceFileStore.moveFile(printedUri, 'Log 2026.pdf');

  expect(readFileText(uri)).toBe('second');
  expect(listSandboxFiles()).toEqual(['Log 2026.pdf']);
});

test('measures a picked file whose provider gives no size', async () => {
  mockPickedFile('Trips.csv', '12345');

  const { uri, ...file } = await deviceFileStore.pickFile();

  expect(file).toEqual({ name: 'Trips.csv', sizeBytes: 5 });
  expect(readFileText(uri)).toBe('12345');
});

test('keeps a copy of the last picked file only', async () => {
  for (const name of ['First.csv', 'Second.csv']) {
    mockPickedFile(name, 'Sample Buyer');
    await deviceFileStore.pickFile();
  }

  expect(listSandboxFiles()).toHaveLength(1);
});

test('deletes every copy of a picked file', async () => {
  mockPickedFile('Trips.csv', 'Sample Buyer');
  await deviceFileStore.pickFile();

  await deviceFileStore.deleteAllFiles();

  expect(listSandboxFiles()).toEqual([]);
});

test('resolves to null if the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFileStore.pickFile()).toBeNull();
});

test('reads the first bytes of a file', async () => {
  const uri = writeCacheFile('DocumentPicker', 'a.csv', 'ABC');

  expect([...(await deviceFileStore.readFirstBytes(uri, 2))]).toEqual([65, 66]);
});

test.each(['Exports', 'Print', 'DocumentPicker'])('deletes the files in %s', async (directory) => {
  writeCacheFile(directory, 'a', 'Sample Buyer');

  await deviceFileStore.deleteAllFiles();

  expect(listSandboxFiles()).toEqual([]);
});
