// The offsets are those of the 100-byte header in SQLite's file format.
import { FORMAT_VERSION } from '../database/formatVersion';
import { MAX_BACKUP_BYTES } from '../domain/limits';
import type { FileStore, PickedFile } from '../services/FileStore';
import { BACKUP_APPLICATION_ID } from './backupFormat';
import { InvalidBackupError } from './InvalidBackupError';

const HEADER_BYTES = 100;
const SQLITE_SIGNATURE = 'SQLite format 3\0';
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;
const USER_VERSION_OFFSET = 60;
const APPLICATION_ID_OFFSET = 68;

/** Rejects with an `InvalidBackupError` for each fault that the size and header of `file` show. */
export async function validateHeader(fileStore: FileStore, file: PickedFile): Promise<void> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new InvalidBackupError('oversized');

  const bytes = await fileStore.readFirstBytes(file.uri, HEADER_BYTES);
  const signature = String.fromCharCode(...bytes.subarray(0, SQLITE_SIGNATURE.length));
  if (!SQLITE_SIGNATURE.startsWith(signature)) throw new InvalidBackupError('foreign');
  if (bytes.length < HEADER_BYTES) throw new InvalidBackupError('truncated');

  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (header.getUint32(APPLICATION_ID_OFFSET) !== BACKUP_APPLICATION_ID) {
    throw new InvalidBackupError('foreign');
  }
  if (header.getUint32(USER_VERSION_OFFSET) > FORMAT_VERSION) {
    throw new InvalidBackupError('newerVersion');
  }
  if (file.sizeBytes < header.getUint16(PAGE_SIZE_OFFSET) * header.getUint32(PAGE_COUNT_OFFSET)) {
    throw new InvalidBackupError('truncated');
  }
}
