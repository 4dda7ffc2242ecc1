import { stat } from 'node:fs/promises';
import { maxBy, orderBy } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import { formatMegabytes, ImportError, quoteValue } from '../errors';
import { MAX_FILE_BYTES } from '../limits';
import { inferDecimalMark } from '../parsers/numbers';
import type { BoundColumn, DecimalMark, Importer, ImportOptions } from '../types';
import { openDelimitedText } from './delimitedText';
import { createHeaderMatcher, type HeaderMatcher } from './header';
import { type Cell, getCellText, type ReadOptions, type Row, type TableSource } from './types';

export interface Table {
  headers: string[];
  columns: BoundColumn[];
  ignoredColumns: string[];
  decimalMark: DecimalMark | null;
  /** A row with more cells holds an unquoted delimiter, which shifts its values. Undefined for a worksheet. */
  maxCellCount: number | undefined;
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
/** Other types that file-type reports may be text: it takes any file that starts with "BM" for a bitmap. */
const UNSUPPORTED_TYPES = [
  '7z',
  'cfb',
  'docx',
  'gz',
  'heic',
  'jpg',
  'ods',
  'pdf',
  'png',
  'pptx',
  'webp',
  'xml',
];

/** Tells from the first bytes how to read a file. Throws when it is of a type that holds no table. */
export async function detectTableFormat(filePath: string): Promise<'text' | 'workbook'> {
  const { ext: fileType = '' } = (await fileTypeFromFile(filePath)) ?? {};
  if (UNSUPPORTED_TYPES.includes(fileType)) {
    const typeName = fileType === 'cfb' ? 'xls, or a workbook with a password' : fileType;
    throw new ImportError(
      'file_type_unsupported',
      `The file type is ${typeName}. Save it as CSV, TSV or unprotected xlsx.`,
    );
  }
  return ['xlsx', 'xlsm', 'zip'].includes(fileType) ? 'workbook' : 'text';
}

async function openSources(filePath: string, options: ReadOptions): Promise<TableSource[]> {
  const file = await stat(filePath).catch(() => undefined);
  if (!file?.isFile()) throw new ImportError('file_not_found', `There is no readable file at ${filePath}.`);
  if (file.size > MAX_FILE_BYTES) {
    throw new ImportError(
      'limit_exceeded',
      `The file has ${formatMegabytes(file.size)}, and the limit is ${formatMegabytes(MAX_FILE_BYTES)}. Split it.`,
    );
  }
  if ((await detectTableFormat(filePath)) === 'text') return openDelimitedText(filePath, options);
  const { openWorkbook } = await import('./workbook');
  return openWorkbook(filePath, options);
}

/** The header is the first row that names the most columns, or else the first widest. Any row above it is a title. */
function locateHeader(source: TableSource, matcher: HeaderMatcher): HeaderLocation | undefined {
  const candidates = source.sampleRows.slice(0, MAX_TITLE_ROW_COUNT + 1).flatMap((cells, headerIndex) => {
    const headers = cells.map((cell) => getCellText(cell).trim());
    return headers.some(Boolean) ? { headerIndex, headers, matchCount: matcher.countMatches(headers) } : [];
  });
  const widest = maxBy(candidates, ({ headers }) => headers.filter(Boolean).length);
  if (!widest) return undefined;
  // A row that names only optional columns may be data, such as the status "Discontinued".
  const matchingCandidates = candidates.filter(({ headers }) => matcher.hasRequiredColumn(headers));
  const header = maxBy(matchingCandidates, ({ matchCount }) => matchCount) ?? widest;
  const alignedRows = source.sampleRows.filter((cells) => cells.length === header.headers.length);
  return { ...header, source, alignedRowCount: header.headers.length > 1 ? alignedRows.length : 0 };
}

function selectHeader(sources: TableSource[], matcher: HeaderMatcher): HeaderLocation {
  const locations = sources.flatMap((source) => locateHeader(source, matcher) ?? []);
  const completeLocations = [
    locations.filter(({ headers }) => matcher.canAddRows(headers)),
    locations.filter(({ headers }) => matcher.listMissingColumns(headers).length === 0),
  ].find((group) => group.length > 0);
  const sheetNames = completeLocations?.flatMap(({ source }) => source.sheetName ?? []) ?? [];
  if (sheetNames.length > 1) {
    const reason = `Several worksheets have the required columns: ${sheetNames.map(quoteValue).join(', ')}.`;
    throw new ImportError('sheet_ambiguous', reason, [], sheetNames);
  }
  const candidates = completeLocations ?? locations;
  const [location] = orderBy(candidates, ['matchCount', 'alignedRowCount'], ['desc', 'desc']);
  if (!location) throw new ImportError('file_empty', 'The file is empty.');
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

/** Finds the delimiter or worksheet of a CSV, TSV or xlsx file, and its header row. */
export async function locateTable(
  filePath: string,
  options: ReadOptions,
  matcher: HeaderMatcher,
): Promise<HeaderLocation> {
  return selectHeader(await openSources(filePath, options), matcher);
}

/** Opens a file and locates the columns of `importer` in it. */
export async function openTable(importer: Importer, options: ImportOptions): Promise<Table> {
  const matcher = createHeaderMatcher(importer, options);
  const { source, headerIndex, headers } = await locateTable(options.filePath, options, matcher);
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
    readRows: () => source.readRows(headerIndex),
  };
}
