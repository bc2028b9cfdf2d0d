import { createReadStream } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { FileStore, PickedFile } from '../../src/services/FileStore';

/** A `FileStore` on the local disk. Its URIs are file paths. */
export class NodeFileStore implements FileStore {
  readonly exportDirectory: string;
  /** The file that the user picks. Null cancels the picker. */
  pickedPath: string | null = null;

  constructor(exportDirectory: string) {
    this.exportDirectory = exportDirectory;
  }

  async writeTextFile(fileName: string, text: string): Promise<string> {
    const path = await this.prepareExportPath(fileName);
    await writeFile(path, text);
    return path;
  }

  async moveFile(sourceUri: string, fileName: string): Promise<string> {
    const path = await this.prepareExportPath(fileName);
    await rename(sourceUri, path);
    return path;
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.pickedPath === null) return null;
    const { size } = await stat(this.pickedPath);
    return { uri: this.pickedPath, name: basename(this.pickedPath), sizeBytes: size };
  }

  readBytes(uri: string): Promise<Uint8Array> {
    return readFile(uri);
  }

  readFirstBytes(uri: string, byteCount: number): Promise<Uint8Array> {
    return buffer(createReadStream(uri, { end: byteCount - 1 }));
  }

  deleteAllFiles(): Promise<void> {
    return rm(this.exportDirectory, { recursive: true, force: true });
  }

  private async prepareExportPath(fileName: string): Promise<string> {
    await mkdir(this.exportDirectory, { recursive: true });
    return join(this.exportDirectory, fileName);
  }
}
