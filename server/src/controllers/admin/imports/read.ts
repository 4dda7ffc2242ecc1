import { open } from 'node:fs/promises';
import type { List } from '@coilside/domain';
import type { ImportHeader, ImportHistoryQuery, ImportJob, ImportKindDetails } from '@coilside/domain/admin';
import { omit } from 'es-toolkit';
import { createNotFoundError } from '../../../ApiError';
import { BinaryContent } from '../../../BinaryContent';
import { IMPORT_KINDS, IMPORTERS, KIND_DETAILS } from '../../../importers/kinds';
import { STORE_COLUMN } from '../../../importers/kinds/sharedColumns';
import type { Column } from '../../../importers/types';
import {
  findImport,
  selectFilledTables,
  selectImportHeaders,
  selectStoreCodes,
  type StoredImport,
} from '../../../models/imports';
import { createPage } from '../../pagination';
import type { AdminContext } from '../context';
import { buildUploadPaths } from './uploadPaths';

function getRequirement({ optional, requiredForNewRows }: Column): 'required' | 'new_rows' | 'optional' {
  if (requiredForNewRows) return 'new_rows';
  return optional ? 'optional' : 'required';
}

export async function listImportKinds({ database }: AdminContext): Promise<List<ImportKindDetails>> {
  const filledTables = await selectFilledTables(
    database,
    IMPORT_KINDS.map((kind) => KIND_DETAILS[kind].table),
  );
  const storeChoices = (await selectStoreCodes(database)).map(({ code, name }) => ({
    value: code,
    label: `${name} (${code})`,
  }));
  return {
    items: IMPORT_KINDS.map((kind) => {
      const { columns, references = [] } = IMPORTERS[kind];
      const { table, options = [] } = KIND_DETAILS[kind];
      return {
        kind,
        columns: Object.entries(columns).map(([name, column]) => ({
          name,
          requirement: getRequirement(column),
          choices: column.field === STORE_COLUMN.field ? storeChoices : undefined,
        })),
        options,
        missingKinds: references.filter((reference) => !filledTables.includes(reference)),
        hasRows: filledTables.includes(table),
      };
    }),
  };
}

export async function listImports(
  { database }: AdminContext,
  query: ImportHistoryQuery,
): Promise<List<ImportHeader>> {
  return createPage(await selectImportHeaders(database, query), query.limit);
}

async function loadImport({ database }: AdminContext, importId: string): Promise<StoredImport> {
  const job = await findImport(database, importId);
  if (!job) throw createNotFoundError('Import', importId);
  return job;
}

export async function getImport(context: AdminContext, importId: string): Promise<ImportJob> {
  return omit(await loadImport(context, importId), ['uploadKey', 'mappingName']);
}

export async function getSkippedRows(context: AdminContext, importId: string): Promise<BinaryContent> {
  const { kind, uploadKey } = await loadImport(context, importId);
  const file = await open(buildUploadPaths(context, uploadKey).skippedFilePath).catch(() => {
    throw createNotFoundError('The report of skipped rows of import', importId);
  });
  return new BinaryContent('text/csv', file.createReadStream(), `skipped-${kind}.csv`);
}
