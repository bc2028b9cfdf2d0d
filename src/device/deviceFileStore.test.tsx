import '../../test/expoMocks/mockExpoModules';
import { getDocumentAsync } from 'expo-document-picker';
import {
  listSandboxFiles,
  readFileText,
  setUpSandbox,
  writeCacheFile,
} from '../../test/expoMocks/mockFileSystem';
import { deviceFileStore } from './deviceFileStore';

setUpSandbox();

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
  const uri = writeCacheFile('DocumentPicker', 'a.csv', '12345');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Trips.csv' }] });

  expect(await deviceFileStore.pickFile()).toEqual({ uri, name: 'Trips.csv', sizeBytes: 5 });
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
