import { basename } from 'node:path';
import { describeImportCounts, IMPORT_KIND_LABELS, type ImportProgress } from '@coilside/domain/admin';
import { pick } from 'es-toolkit';
import type { Database } from '../../../database/connection';
import { ImportError, type ImportRefusal } from '../../../importers/errors';
import { importFile } from '../../../importers/importFile';
import type { ImportKind } from '../../../importers/kinds';
import { previewFile } from '../../../importers/previewFile';
import type { ImportOptions, ImportSummary } from '../../../importers/types';
import { insertAuditEntry } from '../../../models/auditEntries';
import { upsertMapping } from '../../../models/importMappings';
import {
  type ImportChanges,
  insertImport,
  type StoredImport,
  updateActiveImport,
} from '../../../models/imports';
import type { CommandContext } from '../context';
import { describeSavedMapping } from '../mappings';
import { buildUploadPaths, getAttachmentName } from './uploadPaths';

interface ImportRequest extends ImportOptions {
  kind: ImportKind;
  /** Saves the mapping under this name along with the rows. */
  mappingName?: string | null;
}

const MAPPING_FIELDS = ['columnMap', 'constants', 'sheetName', 'encoding', 'decimalMark'] as const;
const COUNT_FIELDS = [
  'addedCount',
  'changedCount',
  'unchangedCount',
  'removedCount',
  'duplicateCount',
  'skippedCount',
] as const;

function convertToRefusal(error: ImportError): ImportRefusal {
  return pick(error, ['code', 'reason', 'problems', 'names']);
}

/** Imports a file. Its mapping, its audit entry and the history entry that `recordResult` writes commit with it. */
function runImport(
  { pool, actor }: CommandContext,
  { mappingName: name, ...request }: ImportRequest,
  fileName: string,
  recordResult: (transaction: Database, result: ImportChanges & { state: 'imported' }) => Promise<unknown>,
): Promise<ImportSummary> {
  const { kind } = request;
  return importFile({
    ...request,
    pool,
    async beforeCommit(transaction, summary) {
      // A schedule that imports an unchanged file every few minutes would bury the other entries.
      if (actor || summary.addedCount + summary.changedCount + summary.removedCount > 0) {
        const subject = `${IMPORT_KIND_LABELS[kind].toLowerCase()} from ${fileName}`;
        await insertAuditEntry(
          transaction,
          actor,
          `Imported ${subject}: ${describeImportCounts(kind, summary)}`,
        );
      }
      if (name) {
        await upsertMapping(transaction, { kind, name, mapping: pick(request, MAPPING_FIELDS) });
        await insertAuditEntry(transaction, actor, `Saved ${describeSavedMapping(kind, name)}`);
      }
      const counts = { ...pick(summary, COUNT_FIELDS), refusalCount: summary.refusals.length };
      await recordResult(transaction, { state: 'imported', summary, counts });
    },
  });
}

/** Imports a file on the server's own disk, and adds it to the history unless it is a dry run. */
export async function importLocalFile(
  context: CommandContext,
  request: ImportRequest,
): Promise<ImportSummary> {
  const entry = { kind: request.kind, fileName: basename(request.filePath), actor: context.actor };
  try {
    return await runImport(context, request, entry.fileName, (transaction, result) =>
      insertImport(transaction, { ...entry, ...result }),
    );
  } catch (error) {
    if (error instanceof ImportError && !request.dryRun) {
      await insertImport(context.database, { ...entry, state: 'refused', refusal: convertToRefusal(error) });
    }
    throw error;
  }
}

/** Runs the dry run or the import that `job.state` calls for, and stores the result unless `job` is outdated by then. */
export async function processUpload(
  context: CommandContext,
  job: StoredImport,
  onProgress: (progress: ImportProgress) => void,
): Promise<void> {
  const { database } = context;
  const { mapping, asOf, ...flags } = job.settings;
  const { filePath, inputDirectory, skippedFilePath } = buildUploadPaths(context, job.uploadKey);
  const dryRun = job.state === 'checking';
  const missingPaths = new Set<string>();
  const storeCheck = (changes: ImportChanges): Promise<boolean> =>
    updateActiveImport(database, job, {
      ...changes,
      state: 'checked',
      missingPaths: [...missingPaths].sort(),
    });
  const request: ImportRequest = {
    ...mapping,
    ...flags,
    kind: job.kind,
    mappingName: job.mappingName,
    filePath,
    skippedFilePath,
    dryRun,
    // The manager agreed to skip rows only if the dry run showed some.
    skipInvalid: dryRun || Boolean(job.summary?.skippedCount),
    asOf: asOf ? new Date(asOf) : undefined,
    filesDirectory: context.settings.FILES_DIRECTORY,
    attachmentDirectory: inputDirectory,
    getAttachmentName,
    onMissingAttachment: (path) => missingPaths.add(path),
    reportsCells: true,
    onProgress,
  };
  try {
    if (dryRun)
      await updateActiveImport(database, job, { preview: await previewFile(job.kind, filePath, mapping) });
    const summary = await runImport(context, request, job.fileName, async (transaction, result) => {
      if (await updateActiveImport(transaction, job, result)) return;
      throw new Error(`Import ${job.id} was discarded, or finished by another process`);
    });
    if (dryRun) await storeCheck({ summary });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    await storeCheck({ summary: null, refusal: convertToRefusal(error) });
  }
}
