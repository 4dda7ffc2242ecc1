import { randomUUID } from 'node:crypto';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import {
  ATTACHMENT_TYPES,
  type ImportConfirmation,
  type ImportJob,
  type ImportSettings,
  type ImportState,
  type ImportUploadQuery,
  UPLOAD_RULES,
} from '@coilside/domain/admin';
import { ApiError, createNotFoundError } from '../../../ApiError';
import type { DatabaseTransaction } from '../../../database/connection';
import { ImportError } from '../../../importers/errors';
import { detectTableFormat } from '../../../importers/tabular/openTable';
import {
  deleteImport,
  insertImport,
  lockImport,
  queueImport,
  type StoredImport,
  updateImport,
} from '../../../models/imports';
import type { AdminContext } from '../context';
import { loadMapping } from '../mappings';
import { receiveFile, type SaveBody } from '../uploads';
import { assertVersion } from '../versions';
import { getImport } from './read';
import { buildUploadPaths, getAttachmentName, removePath } from './uploadPaths';

const CONFLICT_MESSAGES: Record<ImportState, string> = {
  checking: 'The file is still being checked.',
  checked: 'The file has to pass its check first.',
  importing: 'The file is already being imported.',
  imported: 'The file is already imported.',
  refused: 'That import has ended.',
};

function createStateError(state: ImportState): ApiError {
  return new ApiError(409, 'invalid_import_state', CONFLICT_MESSAGES[state]);
}

/** Locks an import, and runs `change` if it is in one of `allowedStates`. */
function changeImport<Result>(
  { database }: AdminContext,
  importId: string,
  allowedStates: ImportState[],
  change: (transaction: DatabaseTransaction, job: StoredImport) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const job = await lockImport(transaction, importId);
    if (!job) throw createNotFoundError('Import', importId);
    if (!allowedStates.includes(job.state)) throw createStateError(job.state);
    return change(transaction, job);
  });
}

/** Stores an uploaded file, and queues its first dry run. */
export async function createImport(
  context: AdminContext,
  { kind, fileName, mappingName, ...options }: ImportUploadQuery,
  saveBody: SaveBody,
): Promise<ImportJob> {
  const mapping = mappingName ? await loadMapping(context, kind, mappingName, {}) : {};
  const uploadKey = randomUUID();
  const { directory, inputDirectory, filePath } = buildUploadPaths(context, uploadKey);
  await mkdir(inputDirectory, { recursive: true });
  try {
    await saveBody(filePath, UPLOAD_RULES.table.maxBytes);
    await detectTableFormat(filePath);
  } catch (error) {
    await removePath(directory);
    throw error instanceof ImportError ? new ApiError(415, error.code, error.reason) : error;
  }
  return context.database.transaction().execute(async (database) => {
    const importId = await insertImport(database, {
      kind,
      fileName,
      uploadKey,
      actor: context.actor,
      state: 'checking',
    });
    await queueImport(database, importId, { settings: { mapping, ...options } });
    return getImport({ ...context, database }, importId);
  });
}

/** Queues a dry run with `settings`, which replaces any that is in progress. */
export function checkImport(
  context: AdminContext,
  importId: string,
  settings: ImportSettings,
): Promise<void> {
  return changeImport(
    context,
    importId,
    ['checking', 'checked'],
    (transaction, { settings: { mapping } }) => {
      const hasSameHeaders =
        mapping.sheetName === settings.mapping.sheetName && mapping.encoding === settings.mapping.encoding;
      return queueImport(transaction, importId, {
        state: 'checking',
        settings,
        summary: null,
        refusal: null,
        ...(!hasSameHeaders && { preview: null }),
      });
    },
  );
}

/** Stores a file that a row names. The import then needs another dry run. */
export async function addAttachment(
  context: AdminContext,
  importId: string,
  path: string,
  saveBody: SaveBody,
): Promise<void> {
  const { kind, missingPaths } = await getImport(context, importId);
  const type = ATTACHMENT_TYPES[kind];
  if (!type || !missingPaths.includes(path)) {
    throw new ApiError(422, 'attachment_not_expected', `The import is not waiting for a file named ${path}.`);
  }
  await receiveFile(context, type, saveBody, (filePath) =>
    changeImport(context, importId, ['checked'], async (transaction, { uploadKey }) => {
      await rename(
        filePath,
        join(buildUploadPaths(context, uploadKey).inputDirectory, getAttachmentName(path)),
      );
      await updateImport(transaction, importId, { summary: null });
    }),
  );
}

export function confirmImport(
  context: AdminContext,
  importId: string,
  { version, mappingName = null }: ImportConfirmation,
): Promise<void> {
  return changeImport(context, importId, ['checked'], (transaction, job) => {
    assertVersion({ version: job.version }, version);
    if (!job.summary) throw createStateError(job.state);
    return queueImport(transaction, importId, { state: 'importing', actor: context.actor, mappingName });
  });
}

/** An import that is running is rolled back, since it can commit only together with a change to its row. */
export async function discardImport(context: AdminContext, importId: string): Promise<void> {
  const uploadKey = await changeImport(
    context,
    importId,
    ['checking', 'checked', 'importing'],
    async (transaction, job) => {
      await deleteImport(transaction, importId);
      return job.uploadKey;
    },
  );
  await removePath(buildUploadPaths(context, uploadKey).directory);
}
