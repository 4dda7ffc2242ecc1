import { stat } from 'node:fs/promises';
import { maxBy, orderBy } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import { formatMegabytes, ImportError, quoteValue } from '../errors';
import { MAX_FILE_BYTES } from '../limits';
import { inferDecimalMark } from '../parsers/numbers';
import type { BoundColumn, DecimalMark, Importer, ImportOptions } from '../types';
import { openDelimitedText } from './delimitedText';
import { createHeaderMatcher, type HeaderMatcher } from './header';
import { type Cell, getCellText, type Row, type TableSource } from './types';

export interface Table {
  headers: string[];
  columns: BoundColumn[];
  ignoredColumns: string[];
  decimalMark: DecimalMark | null;
  /** A row with more cells holds an unquoted delimiter, which shifts its values. Undefined for a worksheet. */
  maxCellCount: number | undefined;
  modifiedAt: Date;
  readRows(): AsyncIterable<Row[]>;
}

interface HeaderLocation {
  source: TableSource;
  headerIndex: number;
  headers: string[];
  matchCount: number;
  /** The number of sample rows that are as wide as the header. */
  alignedRowCount: number;
}

const MAX_TITLE_ROW_COUNT = 50;
const NUMBER_TYPES = ['integer', 'numeric', 'double precision'];

async function openSources(options: ImportOptions): Promise<TableSource[]> {
  const { ext: fileType = '' } = (await fileTypeFromFile(options.filePath)) ?? {};
  if (['xlsx', 'xlsm', 'zip'].includes(fileType)) {
    const { openWorkbook } = await import('./workbook');
    return openWorkbook(options.filePath, options);
  }
  if (['cfb', 'ods', 'pdf', 'gz'].includes(fileType)) {
    const typeName = fileType === 'cfb' ? 'xls, or a workbook with a password' : fileType;
    throw new ImportError(`The file type is ${typeName}. Save it as CSV, TSV or unprotected xlsx.`);
  }
  return openDelimitedText(options.filePath, options);
}

/** The header is the first row that names the most columns; any row above it is a title. */
function locateHeader(source: TableSource, matcher: HeaderMatcher): HeaderLocation | undefined {
  const candidates = source.sampleRows.slice(0, MAX_TITLE_ROW_COUNT + 1).flatMap((cells, headerIndex) => {
    const headers = cells.map((cell) => getCellText(cell).trim());
    return headers.some(Boolean) ? { headerIndex, headers, matchCount: matcher.countMatches(headers) } : [];
  });
  const header = maxBy(candidates, (candidate) => candidate.matchCount);
  if (!header) return undefined;
  const alignedRows = source.sampleRows.filter((cells) => cells.length === header.headers.length);
  return { ...header, source, alignedRowCount: header.headers.length > 1 ? alignedRows.length : 0 };
}

function selectHeader(sources: TableSource[], matcher: HeaderMatcher): HeaderLocation {
  const locations = sources.flatMap((source) => locateHeader(source, matcher) ?? []);
  const completeLocations = locations.filter(
    ({ headers }) => matcher.listMissingColumns(headers).length === 0,
  );
  const sheetNames = completeLocations.flatMap(({ source }) => source.sheetName ?? []);
  if (sheetNames.length > 1) {
    throw new ImportError(
      `Several worksheets have the required columns: ${sheetNames.map(quoteValue).join(', ')}. Select one with --sheet.`,
    );
  }
  const candidates = completeLocations.length > 0 ? completeLocations : locations;
  const [location] = orderBy(candidates, ['matchCount', 'alignedRowCount'], ['desc', 'desc']);
  if (!location) throw new ImportError('The file is empty.');
  return location;
}

function listNumberTexts(rows: Cell[][], columns: BoundColumn[]): string[] {
  return columns
    .filter((column) => NUMBER_TYPES.includes(column.type))
    .flatMap((column) => rows.map((cells) => cells[column.cellIndex]))
    .filter((cell) => typeof cell === 'string');
}

/** Some programs end every row but the header with a delimiter, which adds an empty cell. */
function getMaxCellCount(headers: string[], rows: Cell[][]): number {
  return rows.some((cells) => cells.length === headers.length) ? headers.length : headers.length + 1;
}

/** Opens a CSV, TSV or xlsx file and locates the columns of `importer` in it. */
export async function openTable(importer: Importer, options: ImportOptions): Promise<Table> {
  const file = await stat(options.filePath).catch(() => undefined);
  if (!file?.isFile()) throw new ImportError(`There is no readable file at ${options.filePath}.`);
  if (file.size > MAX_FILE_BYTES) {
    throw new ImportError(
      `The file has ${formatMegabytes(file.size)}, and the limit is ${formatMegabytes(MAX_FILE_BYTES)}. Split it.`,
    );
  }
  const matcher = createHeaderMatcher(importer, options.columnMap);
  const { source, headerIndex, headers } = selectHeader(await openSources(options), matcher);
  const { columns, ignoredColumns } = matcher.bindColumns(headers);
  // Spreadsheets write semicolons where the comma is the decimal mark, but other programs do so anywhere.
  const defaultDecimalMark = source.delimiter?.startsWith(';') ? null : 'point';
  const dataRows = source.sampleRows.slice(headerIndex + 1);
  const numberTexts = listNumberTexts(dataRows, columns);
  return {
    headers,
    columns,
    ignoredColumns,
    decimalMark: options.decimalMark ?? inferDecimalMark(numberTexts) ?? defaultDecimalMark,
    maxCellCount: source.delimiter ? getMaxCellCount(headers, dataRows) : undefined,
    modifiedAt: file.mtime,
    readRows: () => source.readRows(headerIndex),
  };
}
