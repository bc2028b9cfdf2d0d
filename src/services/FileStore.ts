export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** The app's temporary files: exports, backups being shared, and copies of picked files. */
export interface FileStore {
  /** Writes `text` as UTF-8 to `fileName` in the export directory, and resolves to its URI. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  /** Moves `sourceUri` to `fileName` in the export directory, and resolves to its new URI. */
  moveFile(sourceUri: string, fileName: string): Promise<string>;
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Reads the first `byteCount` bytes, or all of a shorter file, without loading the rest. */
  readFirstBytes(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Deletes every exported, printed and picked file. */
  deleteAllFiles(): Promise<void>;
}
