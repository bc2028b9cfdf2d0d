import type { SharedFileType, Sharer } from '../../src/services/Sharer';

export class FakeSharer implements Sharer {
  readonly sharedFiles: { uri: string; fileType: SharedFileType }[] = [];

  shareFile(uri: string, fileType: SharedFileType): Promise<void> {
    this.sharedFiles.push({ uri, fileType });
    return Promise.resolve();
  }
}
