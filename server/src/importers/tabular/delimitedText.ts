import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { formatCount } from '@coilside/domain';
// The TextDecoder of Node 20 reads windows-1252 as ISO 8859-1, which garbles dashes and quotation marks.
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { attempt, noop, sumBy } from 'es-toolkit';
import { ImportError, quoteValue } from '../errors';
import { MAX_ROW_LENGTH } from '../limits';
import { type ReadOptions, type Row, SAMPLE_ROW_COUNT, type TableSource } from './types';

interface RawRecord {
  record: string[];
  /** The text of the record, up to the first character of its line ending. */
  raw: string;
}

/** In order of preference. */
const DELIMITERS = [',', ';', '\t', '|'];
/** The rows of a chunk are in memory together, and the garbage collector copies them each time that it runs. */
const CHUNK_BYTES = 8 * 1024;
const SAMPLE_CHUNK_COUNT = 16;
const MAX_SPREADSHEET_COLUMN_COUNT = 16_384;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  trim: true,
  // Exports leave the inch mark of `3/8" flare` unquoted.
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: MAX_ROW_LENGTH,
  // Further delimiters are text, and so count toward max_record_size.
  ignore_last_delimiters: MAX_SPREADSHEET_COLUMN_COUNT,
} satisfies Options;

async function* decodeFile(filePath: string, encoding: string): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  try {
    for await (const bytes of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
      decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true });
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder?.decode() ?? '';
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new ImportError('encoding_mismatch', `The file is not valid ${decoder?.encoding} text.`);
  }
}

/** It refuses the file and not the row, since an open quotation mark absorbs the rows after it. */
function createQuoteError(line: number): ImportError {
  return new ImportError(
    'file_malformed',
    `A quoted value on line ${line} is not closed, or holds a quotation mark that is not doubled.`,
  );
}

/** With `relax_quotes`, the two values of `"3/8"","Mars"` become the one cell `"3/8","Mars"`, quotation marks included. */
function hasMisquotedCell({ record, raw }: RawRecord): boolean {
  return record.some((cell) => cell.startsWith('"') && !raw.includes(`"${cell.replaceAll('"', '""')}"`));
}

/** The parser's own `info.lines` counts a CRLF inside a value as two lines, and triples the parsing time. */
function countLines(cells: string[]): number {
  return cells.reduce((lineCount, cell) => lineCount + (cell.match(/\r\n?|\n/g)?.length ?? 0), 1);
}

/** Reads the rows below the header, which starts on `headerLine`, or on `parserLine` as the parser counts. */
async function* readRows(
  text: AsyncIterable<string>,
  delimiter: string,
  headerLine: number,
  parserLine: number,
): AsyncGenerator<Row[]> {
  // The parser builds an Error for each row that is not as wide as its first, so it must not start on a title.
  const parser = parse({ ...PARSER_OPTIONS, delimiter, raw: true, from_line: parserLine });
  let line = headerLine;
  function readBatch(firstRecord: RawRecord | null): Row[] {
    const rows: Row[] = [];
    for (let next = firstRecord; next; next = parser.read()) {
      const hasQuotes = next.raw.includes('"');
      if (hasQuotes && hasMisquotedCell(next)) throw createQuoteError(line);
      if (line > headerLine) rows.push({ line, cells: next.record });
      line += hasQuotes ? countLines(next.record) : 1;
    }
    return rows;
  }
  try {
    for await (const record of pipeline(Readable.from(text), parser, noop)) yield readBatch(record);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // Advances `line` past the buffered records, to the one that failed.
    readBatch(parser.read());
    if (error.code !== 'CSV_MAX_RECORD_SIZE') throw createQuoteError(line);
    throw new ImportError(
      'limit_exceeded',
      `The row on line ${line} exceeds the limit of ${formatCount(MAX_ROW_LENGTH, 'byte')}. ` +
        'Look for a quotation mark that is not closed.',
    );
  }
}

/** Returns one source for each supported delimiter. */
export async function openDelimitedText(
  filePath: string,
  { encoding = 'utf-8' }: ReadOptions,
): Promise<TableSource[]> {
  if (!normalizeEncoding(encoding)) {
    throw new ImportError(
      'encoding_unknown',
      `The encoding must be a name such as windows-1252, received ${quoteValue(encoding)}.`,
    );
  }
  const readText = (): AsyncGenerator<string> => decodeFile(filePath, encoding);
  const sampleText = (await Readable.from(readText()).take(SAMPLE_CHUNK_COUNT).toArray()).join('');
  return DELIMITERS.map((delimiter) => {
    const sampleRows: string[][] = [];
    const parserLines = [1];
    // An error ends the sample: its text may stop inside a value, or have another delimiter.
    attempt(() =>
      parseText(sampleText, {
        ...PARSER_OPTIONS,
        delimiter,
        to: SAMPLE_ROW_COUNT,
        on_record(cells, { lines }) {
          sampleRows.push(cells);
          parserLines.push(lines + 1);
          return null;
        },
      }),
    );
    return {
      delimiter,
      sampleRows,
      readRows(headerIndex) {
        const headerLine = 1 + sumBy(sampleRows.slice(0, headerIndex), countLines);
        return readRows(readText(), delimiter, headerLine, parserLines[headerIndex] ?? 1);
      },
    };
  });
}
