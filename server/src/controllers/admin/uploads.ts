import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type StoredFileType, UPLOAD_RULES } from '@coilside/domain/admin';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../../ApiError';
import type { AdminContext } from './context';

/** Streams a request's body to `filePath`, and rejects when it is empty or exceeds `maxBytes`. */
export type SaveBody = (filePath: string, maxBytes: number) => Promise<void>;

/** It is inside FILES_DIRECTORY, which all server processes share, and it is never served. */
export function getUploadDirectory({ settings }: Pick<AdminContext, 'settings'>): string {
  return join(settings.FILES_DIRECTORY, 'uploads');
}

export function createFileTypeError(type: StoredFileType): ApiError {
  return new ApiError(
    415,
    'file_type_unsupported',
    `The file is not ${UPLOAD_RULES[type].description}, or it is damaged.`,
  );
}

/** Receives a file, checks its size and content, and passes it to `keepFile`. What that leaves behind is deleted. */
export async function receiveFile<Result>(
  context: AdminContext,
  type: StoredFileType,
  saveBody: SaveBody,
  keepFile: (filePath: string, extension: string) => Promise<Result>,
): Promise<Result> {
  const { extensions, maxBytes } = UPLOAD_RULES[type];
  const filePath = join(getUploadDirectory(context), randomUUID());
  await mkdir(getUploadDirectory(context), { recursive: true });
  try {
    await saveBody(filePath, maxBytes);
    const { ext: extension = '' } = (await fileTypeFromFile(filePath)) ?? {};
    if (!extensions.includes(extension)) throw createFileTypeError(type);
    return await keepFile(filePath, extension);
  } finally {
    await rm(filePath, { force: true });
  }
}
