import { readdir, stat } from 'node:fs/promises';
import {
  IMPORT_HISTORY_RETENTION_DAYS,
  storedFileNameSchema,
  UNCONFIRMED_IMPORT_RETENTION_HOURS,
} from '@coilside/domain/admin';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { ServerContext } from '../context';
import { buildUploadPaths, removePath } from '../controllers/admin/imports/uploadPaths';
import { deleteUnusedUpload } from '../controllers/admin/storedFiles';
import { getUploadDirectory } from '../controllers/admin/uploads';
import { deleteImportsBefore, selectUploadStates } from '../models/imports';

/** Deletes abandoned uploads and old history, with their files and any that a killed process left behind. */
export async function deleteExpiredImports(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const uploadCutoff = subHours(clock.getTime(), UNCONFIRMED_IMPORT_RETENTION_HOURS);
  await deleteImportsBefore(database, ['checked'], uploadCutoff);
  await deleteImportsBefore(
    database,
    ['imported', 'refused'],
    subDays(clock.getTime(), IMPORT_HISTORY_RETENTION_DAYS),
  );

  // The directory exists only after the first upload.
  const uploadKeys = await readdir(getUploadDirectory(context)).catch(() => []);
  const states = await selectUploadStates(database);
  for (const uploadKey of uploadKeys) {
    const { directory, inputDirectory } = buildUploadPaths(context, uploadKey);
    if (states.get(uploadKey) === 'imported') await removePath(inputDirectory);
    if (states.has(uploadKey)) continue;
    // A recent entry without an import is an upload in progress, or belongs to an open form.
    const entry = await stat(directory).catch(() => undefined);
    if (!entry || entry.mtime >= uploadCutoff) continue;
    if (storedFileNameSchema.safeParse(uploadKey).success) await deleteUnusedUpload(context, uploadKey);
    else await removePath(directory);
  }
}
