import { FileError } from './file-error';

export const MAX_IMPORT_MEGABYTES = 50;
/** Higher than the import limit: a backup of a full list also holds IDs and stamps. */
export const MAX_BACKUP_MEGABYTES = 200;
export const BYTE_ORDER_MARK = '\uFEFF';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertFileSize(byteCount: number, maxMegabytes: number): void {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FileError('fileTooLarge', `file is larger than the limit of ${maxMegabytes} MB`, {
      limit: maxMegabytes,
    });
  }
}

export function createNotUtf8Error(): FileError {
  return new FileError('notUtf8', 'file encoding is not UTF-8; save the file as UTF-8 text');
}

/** Keeps a byte-order mark. Throws `FileError` when `bytes` is not valid UTF-8. */
export function decodeFileText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    throw createNotUtf8Error();
  }
}
