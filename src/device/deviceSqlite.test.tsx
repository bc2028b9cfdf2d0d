import '../../test/expoMocks/mockExpoModules';
import { readFileSync, writeFileSync } from 'node:fs';
import {
  listSandboxFiles,
  readFileText,
  setUpSandbox,
  writeCacheFile,
} from '../../test/expoMocks/mockFileSystem';
import { deviceSqlite } from './deviceSqlite';

setUpSandbox();

test('imports a file to the path that SQLite attaches', async () => {
  await deviceSqlite.importSnapshot(writeCacheFile('DocumentPicker', 'a', 'pages'), 'restore');

  expect(readFileSync(deviceSqlite.getSnapshotPath('restore'), 'utf8')).toBe('pages');
});

test('moves the file that SQLite wrote to the export directory', async () => {
  writeFileSync(deviceSqlite.getSnapshotPath('backup'), 'pages');

  const uri = await deviceSqlite.exportSnapshot('backup', 'Backup 1.mileagebackup');

  expect(readFileText(uri)).toBe('pages');
  expect(listSandboxFiles()).toEqual(['Backup 1.mileagebackup']);
});

test.each([[['', '-journal']], [[]]])('deletes a snapshot with the files %j', async (suffixes) => {
  for (const suffix of suffixes) writeFileSync(deviceSqlite.getSnapshotPath('undo-a') + suffix, '');

  await deviceSqlite.deleteSnapshot('undo-a');

  expect(listSandboxFiles()).toEqual([]);
});
