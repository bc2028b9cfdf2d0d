import type { FileStore, PickedFile } from '../../src/services/FileStore';

function showFilePicker(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    for (const eventName of ['change', 'cancel']) {
      input.addEventListener(eventName, () => {
        resolve(input.files?.item(0) ?? null);
      });
    }
    input.click();
  });
}

/** A `FileStore` in memory. */
export class BrowserFileStore implements FileStore {
  private readonly filesByUri = new Map<string, File>();

  writeTextFile(fileName: string, text: string): Promise<string> {
    return Promise.resolve(this.addFile(new File([text], fileName)));
  }

  moveFile(sourceUri: string, fileName: string): Promise<string> {
    const file = new File([this.getFile(sourceUri)], fileName);
    this.filesByUri.delete(sourceUri);
    return Promise.resolve(this.addFile(file));
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = await showFilePicker();
    return file && { uri: this.addFile(file), name: file.name, sizeBytes: file.size };
  }

  readBytes(uri: string): Promise<Uint8Array> {
    return this.readFirstBytes(uri, this.getFile(uri).size);
  }

  async readFirstBytes(uri: string, byteCount: number): Promise<Uint8Array> {
    return new Uint8Array(await this.getFile(uri).slice(0, byteCount).arrayBuffer());
  }

  deleteAllFiles(): Promise<void> {
    this.filesByUri.clear();
    return Promise.resolve();
  }

  /** Returns the URI of `file`, which replaces any file of the same name. */
  addFile(file: File): string {
    const uri = `memory:/${file.name}`;
    this.filesByUri.set(uri, file);
    return uri;
  }

  getFile(uri: string): File {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`no file has the URI ${uri}`);
    return file;
  }
}
