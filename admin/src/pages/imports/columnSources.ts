import type { FilePreview, ImportMapping } from '@coilside/domain/admin';
import { xor } from 'es-toolkit';

/** Where a column's text comes from: a header of the file, or one value for every row. */
export type ColumnSource = { header: string; constant?: never } | { constant: string; header?: never };
export type ColumnSources = Record<string, ColumnSource | undefined>;

export function isSourceComplete(source: ColumnSource | undefined): boolean {
  return Boolean(source?.header ?? source?.constant?.trim());
}

export function readColumnSources(
  { headers }: FilePreview,
  { constants = {} }: ImportMapping,
): ColumnSources {
  return Object.fromEntries([
    ...headers.flatMap(({ header, columnNames }) => columnNames.map((name) => [name, { header }])),
    ...Object.entries(constants).map(([name, constant]) => [name, { constant }]),
  ]);
}

/** It names only the headers that are not read by default, since a later file must have every header that is named. */
export function buildColumnMapping(
  { headers }: FilePreview,
  sources: ColumnSources,
): Pick<ImportMapping, 'columnMap' | 'constants'> {
  const entries = Object.entries(sources);
  return {
    columnMap: Object.fromEntries(
      headers.flatMap(({ header, defaultColumnNames }) => {
        const names = entries.filter(([, source]) => source?.header === header).map(([name]) => name);
        return xor(names, defaultColumnNames).length > 0 ? [[header, names.length > 0 ? names : '']] : [];
      }),
    ),
    constants: Object.fromEntries(
      entries.flatMap(([name, source]) => (source?.constant?.trim() ? [[name, source.constant]] : [])),
    ),
  };
}
