import { Mutex } from 'async-mutex';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import type { SharedFileType, Sharer } from '../services/Sharer';

const ANDROID_MIME_TYPES: Record<SharedFileType, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  backup: 'application/octet-stream',
};

/** iOS appends a type's extension to a file name that lacks it. `public.data` has no extension. */
const IOS_TYPE_IDENTIFIERS: Record<SharedFileType, string> = {
  pdf: 'com.adobe.pdf',
  csv: 'public.comma-separated-values-text',
  backup: 'public.data',
};

export class DeviceSharer implements Sharer {
  private readonly mutex = new Mutex();

  shareFile(uri: string, fileType: SharedFileType): Promise<void> {
    if (Platform.OS === 'ios') {
      return Sharing.shareAsync(uri, { UTI: IOS_TYPE_IDENTIFIERS[fileType] });
    }
    // Android rejects a share while another one is open.
    return this.mutex.runExclusive(() =>
      Sharing.shareAsync(uri, { mimeType: ANDROID_MIME_TYPES[fileType] }),
    );
  }
}
