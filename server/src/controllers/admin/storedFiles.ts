import { existsSync } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { type StoredFile, type StoredFileType, UPLOAD_RULES } from '@coilside/domain/admin';
import { ApiError } from '../../ApiError';
import { tryLockImports } from '../../database/importLock';
import { hashFile, storeFile } from '../../importers/staging/attachments';
import { selectStoredFileNames } from '../../models/dataStatus';
import { FILES_PATH } from '../../models/files';
import type { AdminContext } from './context';
import { createFileTypeError, getUploadDirectory, receiveFile, type SaveBody } from './uploads';

/** Every email carries the logo, and the app loads it on a weak signal. This is three times the size that they show. */
const MAX_LOGO_SIZE = { width: 600, height: 168 };

async function convertToLogo(filePath: string): Promise<void> {
  // The command line also loads this module, and should not wait for the image library.
  const { default: sharp } = await import('sharp');
  const logo = sharp(await readFile(filePath), { autoOrient: true }).resize({
    ...MAX_LOGO_SIZE,
    fit: 'inside',
    withoutEnlargement: true,
  });
  const bytes = await logo
    .png()
    .toBuffer()
    .catch(() => {
      throw createFileTypeError('logo');
    });
  await writeFile(filePath, bytes);
}

/** Describes an uploaded file. Rejects with 422 unless `fileName` is stored, and is of `type`. */
export async function getStoredFile(
  { settings }: AdminContext,
  type: StoredFileType,
  fileName: string,
): Promise<StoredFile> {
  const { extensions, description } = UPLOAD_RULES[type];
  const file = await stat(join(settings.FILES_DIRECTORY, fileName)).catch(() => undefined);
  if (!file || !extensions.includes(extname(fileName).slice(1))) {
    throw new ApiError(422, 'unknown_file', `The file is not on the server. Upload ${description} again.`);
  }
  return { fileName, url: `${FILES_PATH}/${fileName}`, sizeKb: Math.ceil(file.size / 1024) };
}

/** Also writes an empty marker of the same name to the upload directory, for `deleteUnusedUpload`. */
export function uploadStoredFile(
  context: AdminContext,
  type: StoredFileType,
  saveBody: SaveBody,
): Promise<StoredFile> {
  return receiveFile(context, type, saveBody, async (realPath, extension) => {
    if (type === 'logo') await convertToLogo(realPath);
    const fileName = `${await hashFile(realPath)}.${type === 'logo' ? 'png' : extension}`;
    await writeFile(join(getUploadDirectory(context), fileName), '');
    await storeFile({ realPath, fileName }, context.settings.FILES_DIRECTORY);
    return getStoredFile(context, type, fileName);
  });
}

/** Deletes the marker of the upload `fileName`, and the file too unless a record refers to it. */
export function deleteUnusedUpload(context: Omit<AdminContext, 'actor'>, fileName: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    // An uncommitted import may refer to a file of the same content.
    if (!(await tryLockImports(transaction))) return;
    if (!(await selectStoredFileNames(transaction)).includes(fileName))
      await rm(join(context.settings.FILES_DIRECTORY, fileName), { force: true });
    await rm(join(getUploadDirectory(context), fileName), { force: true });
  });
}

/** Returns the names of the documents and images that the database refers to and FILES_DIRECTORY lacks. */
export async function listMissingFiles({ database, settings }: AdminContext): Promise<string[]> {
  const fileNames = await selectStoredFileNames(database);
  return fileNames.filter((fileName) => !existsSync(join(settings.FILES_DIRECTORY, fileName)));
}

/** Copies each missing file from the first of `sourceDirectories` that has it. Returns the number copied. */
export async function recoverMissingFiles(
  context: AdminContext,
  sourceDirectories: string[],
): Promise<number> {
  let copiedCount = 0;
  for (const fileName of await listMissingFiles(context)) {
    const realPath = sourceDirectories.map((directory) => join(directory, fileName)).find(existsSync);
    if (!realPath) continue;
    await storeFile({ realPath, fileName }, context.settings.FILES_DIRECTORY);
    copiedCount += 1;
  }
  return copiedCount;
}
