import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { AdminContext } from '../context';
import { getUploadDirectory } from '../uploads';

interface UploadPaths {
  directory: string;
  /** Holds the file and its attachments, until they are imported. */
  inputDirectory: string;
  filePath: string;
  /** It stays for as long as the import is in the history. */
  skippedFilePath: string;
}

export function buildUploadPaths(context: Pick<AdminContext, 'settings'>, uploadKey: string): UploadPaths {
  const directory = join(getUploadDirectory(context), uploadKey);
  const inputDirectory = join(directory, 'input');
  return {
    directory,
    inputDirectory,
    filePath: join(inputDirectory, 'table'),
    skippedFilePath: join(directory, 'skipped.csv'),
  };
}

/** An attachment is stored under a hash, so that no text of a user's becomes part of a path. */
export function getAttachmentName(path: string): string {
  return hash('sha256', path);
}

export function removePath(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 3 });
}
