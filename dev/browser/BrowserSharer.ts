import type { SharedFileType, Sharer } from '../../src/services/Sharer';
import type { BrowserFileStore } from './BrowserFileStore';

function downloadFile(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** Opens a PDF's HTML in a tab, for the browser to print, and downloads any other file. */
export class BrowserSharer implements Sharer {
  private readonly files: BrowserFileStore;

  constructor(files: BrowserFileStore) {
    this.files = files;
  }

  shareFile(uri: string, fileType: SharedFileType): Promise<void> {
    const file = this.files.getFile(uri);
    if (fileType === 'pdf') {
      const url = URL.createObjectURL(new Blob([file], { type: 'text/html;charset=utf-8' }));
      const isPopupBlocked = open(url) === null;
      if (isPopupBlocked) downloadFile(url, `${file.name}.html`);
    } else {
      downloadFile(URL.createObjectURL(file), file.name);
    }
    return Promise.resolve();
  }
}
