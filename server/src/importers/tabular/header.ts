import type { ImportMapping } from '@coilside/domain/admin';
import { intersection, uniq } from 'es-toolkit';
import { ImportError, quoteValue } from '../errors';
import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT } from '../limits';
import { normalizeKeyword } from '../parsers/keywords';
import type { BoundColumn, Importer, NamedColumn } from '../types';

export interface HeaderMatcher {
  /** Returns the columns that the cells below `header`, one of `headers`, fill. */
  listColumnNames(header: string, headers: string[]): string[];
  /** Counts the importer's columns that `headers` name. */
  countMatches(headers: string[]): number;
  hasRequiredColumn(headers: string[]): boolean;
  listMissingColumns(headers: string[]): string[];
  /** Whether a file with `headers` has the columns that new rows need, so that it does more than update. */
  canAddRows(headers: string[]): boolean;
  /** Locates every column. Throws when one is repeated, or a required one is missing. */
  bindColumns(headers: string[]): { columns: BoundColumn[]; ignoredColumns: string[] };
}

/** Gives `part_no`, `Part No.`, `Part #` and `PartNumber` the same key. */
function normalizeHeader(header: string): string {
  return normalizeKeyword(header.slice(0, MAX_CELL_LENGTH).replace('#', 'no')).replace(/number(s?)$/, 'no$1');
}

function getColumnKey(column: NamedColumn): string {
  return column.name.toLowerCase();
}

export function createHeaderMatcher(
  importer: Importer,
  { columnMap = {}, constants = {} }: ImportMapping,
): HeaderMatcher {
  const fixedColumns = Object.entries(importer.columns).map(([name, column]) => ({ ...column, name }));
  const columnsByHeader = new Map(fixedColumns.map((column) => [normalizeHeader(column.name), column]));
  const findColumn = (name: string): NamedColumn | undefined =>
    importer.createExtraColumn?.(name) ?? columnsByHeader.get(normalizeHeader(name));

  function getColumn(name: string): NamedColumn {
    const column = findColumn(name);
    if (column) return column;
    throw new ImportError(
      'column_unknown',
      `There is no column ${quoteValue(name)}. The columns are ${Object.keys(importer.columns).join(', ')}.`,
    );
  }

  const mappedHeaders = Object.entries(columnMap).map(([header, names]) => ({
    header,
    key: normalizeHeader(header),
    columns: uniq([names].flat().filter(Boolean)).map(getColumn),
  }));
  const constantColumns = new Map<string, NamedColumn & Pick<BoundColumn, 'constant' | 'cellIndex'>>(
    Object.entries(constants).map(([name, constant]) => {
      const column = getColumn(name);
      return [getColumnKey(column), { ...column, constant, cellIndex: -1 }];
    }),
  );

  /** A mapped header also matches other spellings, unless `headers` has it exactly: "Disc %" must not match "Disc $". */
  function findMappedColumns(header: string, headers: string[]): NamedColumn[] | undefined {
    const key = normalizeHeader(header);
    const entries = mappedHeaders.filter((entry) => entry.key === key);
    const isForOtherHeader = (entry: { header: string }): boolean =>
      entry.header !== header && headers.includes(entry.header);
    return entries.findLast((entry) => !isForOtherHeader(entry))?.columns;
  }

  /** A constant replaces the file's own column. */
  function listColumns(header: string, headers: string[]): NamedColumn[] {
    const columns = findMappedColumns(header, headers) ?? [findColumn(header) ?? []].flat();
    return columns.filter((column) => !constantColumns.has(getColumnKey(column)));
  }

  const listColumnNames = (header: string, headers: string[]): string[] =>
    listColumns(header, headers).map((column) => column.name);
  const listMatchedNames = (headers: string[]): string[] =>
    headers.flatMap((header) => listColumnNames(header, headers));
  const listPresentNames = (headers: string[]): string[] => [
    ...constantColumns.keys(),
    ...listMatchedNames(headers),
  ];
  const listRequiredNames = (forNewRows: boolean): string[] =>
    fixedColumns
      .filter((column) => !column.optional || (forNewRows && column.requiredForNewRows))
      .map((column) => column.name);

  function listMissingColumns(headers: string[]): string[] {
    const presentNames = listPresentNames(headers);
    const hasNothingToUpdate = presentNames.every((name) => name in importer.key);
    return listRequiredNames(hasNothingToUpdate).filter((name) => !presentNames.includes(name));
  }

  function assertHeadersComplete(headers: string[]): void {
    if (headers.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) {
      throw new ImportError('limit_exceeded', `The header exceeds the limit of ${MAX_COLUMN_COUNT} columns.`);
    }
    const actualHeaders = `The header has ${headers.filter(Boolean).map(quoteValue).join(', ')}.`;
    const headerKeys = headers.map(normalizeHeader);
    const unusedHeader = Object.keys(columnMap).find(
      (header) => !headerKeys.includes(normalizeHeader(header)),
    );
    if (unusedHeader !== undefined) {
      throw new ImportError(
        'header_not_found',
        `The mapped header ${quoteValue(unusedHeader)} is not in the file. ${actualHeaders}`,
      );
    }
    const missingNames = listMissingColumns(headers);
    if (missingNames.length > 0) {
      const reason = `Required columns are missing: ${missingNames.join(', ')}. ${actualHeaders}`;
      throw new ImportError('columns_missing', reason, [], missingNames);
    }
  }

  return {
    listColumnNames,
    countMatches: (headers) => new Set(listMatchedNames(headers)).size,
    hasRequiredColumn: (headers) =>
      intersection(listMatchedNames(headers), listRequiredNames(true)).length > 0,
    listMissingColumns,
    canAddRows: (headers) =>
      listRequiredNames(true).every((name) => listPresentNames(headers).includes(name)),
    bindColumns(headers) {
      assertHeadersComplete(headers);
      const presentColumns = new Map(constantColumns);
      headers.forEach((header, cellIndex) => {
        for (const column of listColumns(header, headers)) {
          if (presentColumns.has(getColumnKey(column))) {
            throw new ImportError(
              'column_repeated',
              `The header names the column ${column.name} twice. Remove or rename one of the two.`,
            );
          }
          presentColumns.set(getColumnKey(column), { ...column, cellIndex });
        }
      });
      const extraColumns = [...presentColumns.values()].filter(({ name }) => !(name in importer.columns));
      return {
        columns: [
          ...fixedColumns.map((column) => ({
            ...(presentColumns.get(column.name) ?? { ...column, cellIndex: -1 }),
            field: column.field ?? column.name,
          })),
          ...extraColumns.map((column, index) => ({ ...column, field: `extra_${index}` })),
        ],
        ignoredColumns: headers.filter(
          (header) => header !== '' && listColumns(header, headers).length === 0,
        ),
      };
    },
  };
}
