/**
 * - `download`: the file did not arrive complete.
 * - `full`: the device has no space for it.
 * - `unavailable`: the storage refused the write for another reason.
 */
export type FileStorageErrorKind = 'download' | 'full' | 'unavailable';

export class FileStorageError extends Error {
  override readonly name = 'FileStorageError';
  readonly kind: FileStorageErrorKind;

  constructor(kind: FileStorageErrorKind, message: string, cause?: unknown) {
    super(message, { cause });
    this.kind = kind;
  }
}
