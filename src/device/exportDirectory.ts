import { Directory, File, Paths } from 'expo-file-system';

/** In the cache, which neither platform includes in a cloud backup. */
export const EXPORT_DIRECTORY_NAME = 'Exports';

/** Creates the export directory, which the system can delete at any time, and returns a file in it. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Moves `source` over `fileName` in the export directory, and resolves to its new URI. */
export async function moveToExportDirectory(source: File, fileName: string): Promise<string> {
  const destination = prepareExportFile(fileName);
  await source.move(destination, { overwrite: true });
  return destination.uri;
}
