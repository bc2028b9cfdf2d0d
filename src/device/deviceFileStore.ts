import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../services/FileStore';
import { EXPORT_DIRECTORY_NAME, moveToExportDirectory, prepareExportFile } from './exportDirectory';

/** The last two are the cache directories of expo-print and expo-document-picker. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

export const deviceFileStore: FileStore = {
  async writeTextFile(fileName, text) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    await file.write(text);
    return file.uri;
  },

  moveFile: (sourceUri, fileName) => moveToExportDirectory(new File(sourceUri), fileName),

  async pickFile() {
    // No type filter: file providers disagree on the type of a CSV file, and a backup has none.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    // `asset.size` is optional, so the size is read from the copy.
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null;
  },

  readBytes: (uri) => new File(uri).bytes(),

  async readFirstBytes(uri, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return await handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  deleteAllFiles() {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
    return Promise.resolve();
  },
};
