import { ImportError, quoteValue } from '../errors';
import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT } from '../limits';
import { normalizeKeyword } from '../parsers/keywords';
import type { BoundColumn, Importer } from '../types';

export interface HeaderMatcher {
  /** Counts the importer's columns that `headers` name. */
  countMatches(headers: string[]): number;
  listMissingColumns(headers: string[]): string[];
  /** Locates every column. Throws when one is repeated, or a required one is missing. */
  bindColumns(headers: string[]): { columns: BoundColumn[]; ignoredColumns: string[] };
}

/** Gives `part_no`, `Part No.`, `Part #` and `PartNumber` the same key. */
function normalizeHeader(header: string): string {
  return normalizeKeyword(header.slice(0, MAX_CELL_LENGTH).replace('#', 'no')).replace(/number(s?)$/, 'no$1');
}

export function createHeaderMatcher(
  importer: Importer,
  columnMap: Record<string, string> = {},
): HeaderMatcher {
  const columnEntries = Object.entries(importer.columns);
  const columnNames = new Map(columnEntries.map(([name]) => [normalizeHeader(name), name]));
  const mappedHeaders = new Map(Object.entries(columnMap).map(([from, to]) => [normalizeHeader(from), to]));
  for (const target of mappedHeaders.values()) {
    if (!target || columnNames.has(normalizeHeader(target)) || importer.createExtraColumn?.(target, 0))
      continue;
    const expectedNames = [...columnNames.values()].join(', ');
    throw new ImportError(
      `--map must name one of the columns ${expectedNames}; received ${quoteValue(target)}.`,
    );
  }

  const mapHeader = (header: string): string => mappedHeaders.get(normalizeHeader(header)) ?? header;
  const listColumnNames = (headers: string[]): (string | undefined)[] =>
    headers.map((header) => columnNames.get(normalizeHeader(mapHeader(header))));

  function listMissingColumns(headers: string[]): string[] {
    const names = listColumnNames(headers);
    return columnEntries.flatMap(([name, column]) => (column.optional || names.includes(name) ? [] : name));
  }

  function assertHeadersComplete(headers: string[]): void {
    if (headers.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) {
      throw new ImportError(`The header exceeds the limit of ${MAX_COLUMN_COUNT} columns.`);
    }
    const actualHeaders = `The header has ${headers.filter(Boolean).map(quoteValue).join(', ')}.`;
    const missingNames = listMissingColumns(headers);
    const headerKeys = headers.map(normalizeHeader);
    const unusedHeader = Object.keys(columnMap).find(
      (header) => !headerKeys.includes(normalizeHeader(header)),
    );
    if (unusedHeader !== undefined) {
      throw new ImportError(
        `--map names ${quoteValue(unusedHeader)}, which is not in the file. ${actualHeaders}`,
      );
    }
    if (missingNames.length > 0) {
      throw new ImportError(
        `Required columns are missing: ${missingNames.join(', ')}. ${actualHeaders} ` +
          `Rename a header with --map "Your header=${missingNames[0]}".`,
      );
    }
  }

  return {
    countMatches: (headers) => new Set(listColumnNames(headers).filter(Boolean)).size,
    listMissingColumns,
    bindColumns(headers) {
      assertHeadersComplete(headers);
      const names = listColumnNames(headers);
      const columns: BoundColumn[] = columnEntries.map(([name, column]) => ({
        ...column,
        name,
        field: column.field ?? name,
        cellIndex: names.indexOf(name),
      }));
      const ignoredColumns: string[] = [];
      const boundNames = new Set<string>();
      headers.forEach((header, cellIndex) => {
        const extraColumn = importer.createExtraColumn?.(mapHeader(header), cellIndex);
        const name = extraColumn?.name ?? names[cellIndex];
        if (extraColumn) columns.push(extraColumn);
        if (name === undefined) {
          if (header) ignoredColumns.push(header);
        } else if (boundNames.has(name.toLowerCase())) {
          throw new ImportError(
            `The header names the column ${name} twice. Remove or rename one of the two.`,
          );
        } else {
          boundNames.add(name.toLowerCase());
        }
      });
      return { columns, ignoredColumns };
    },
  };
}
