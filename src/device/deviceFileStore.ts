import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileStore } from '../services/FileStore';
import { EXPORT_DIRECTORY_NAME, moveToExportDirectory, prepareExportFile } from './exportDirectory';

/** The last two are the cache directories of expo-print and expo-document-picker. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** One name for every picked file, so that each copy replaces the previous one. */
const PICKED_FILE_NAME = 'picked';

export const deviceFileStore: FileStore = {
  async writeTextFile(fileName, text) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    await file.write(text);
    return file.uri;
  },

  moveFile: (sourceUri, fileName) => moveToExportDirectory(new File(sourceUri), fileName),

  async pickFile() {
    const { assets } = await getDocumentAsync({
      // File providers disagree on the type of a CSV file, and a backup has none.
      type: '*/*',
      // iOS always copies the file to its `tmp` directory, and would leave that copy behind.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const uri = await moveToExportDirectory(new File(asset.uri), PICKED_FILE_NAME);
    // `asset.size` is optional, so the size is read from the copy.
    return { uri, name: asset.name, sizeBytes: new File(uri).size };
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
