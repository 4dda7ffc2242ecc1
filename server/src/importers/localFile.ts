import { statSync } from 'node:fs';
import { dirname } from 'node:path';
import { attempt } from 'es-toolkit';
import type { ImportOptions } from './types';

/** Returns the inputs that a file has where it was exported. An uploaded copy has lost both its time and its directory. */
export function describeLocalFile(
  filePath: string,
): Pick<ImportOptions, 'filePath' | 'fileModifiedAt' | 'attachmentDirectory'> {
  const [, file] = attempt(() => statSync(filePath));
  return { filePath, fileModifiedAt: file?.mtime, attachmentDirectory: dirname(filePath) };
}
