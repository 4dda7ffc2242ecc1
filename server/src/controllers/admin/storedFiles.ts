import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { storeFile } from '../../importers/staging/attachments';
import { selectStoredFileNames } from '../../models/dataStatus';
import type { AdminContext } from './context';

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
