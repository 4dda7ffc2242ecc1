import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
// The TextDecoder of Node 20 reads windows-1252 as ISO 8859-1, which garbles dashes and quotation marks.
import { formatCount } from '@coilside/domain';
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { ImportError, quoteValue } from '../errors';
import { MAX_ROW_LENGTH } from '../limits';
import { type ReadOptions, type Row, SAMPLE_ROW_COUNT, type TableSource } from './types';

/** In order of preference. A delimiter with a space wins only where it aligns more rows, as in `a, "b, c"`. */
const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
/** Small enough that the rows of a chunk are garbage before V8 would move them to its old generation. */
const CHUNK_BYTES = 16 * 1024;
const SAMPLE_CHUNK_COUNT = 8;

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
    throw new ImportError(
      `The file is not valid ${decoder?.encoding} text. Save it as "CSV UTF-8", or name its encoding: ` +
        'most Windows programs need --encoding windows-1252.',
    );
  }
}

/** Converts CRLF and CR to LF. The parser takes one line ending, and an edited file can mix them. */
async function* normalizeLineEndings(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let followsCarriageReturn = false;
  for await (const chunk of chunks) {
    yield chunk.slice(followsCarriageReturn && chunk.startsWith('\n') ? 1 : 0).replace(/\r\n?/g, '\n');
    followsCarriageReturn = chunk.endsWith('\r');
  }
}

function parseChunks(text: Readable, delimiter: string): AsyncIterable<Papa.ParseResult<string[]>> {
  const results = new Readable({ objectMode: true, highWaterMark: 1, read: () => text.resume() });
  results.once('close', () => text.destroy());
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    chunk: (result) => results.push(result) || text.pause(),
    complete: () => results.push(null),
    error: (error) => results.destroy(error),
  });
  return results;
}

function countLines(cells: string[]): number {
  let lineCount = 1;
  for (const cell of cells) if (cell.includes('\n')) lineCount += cell.split('\n').length - 1;
  return lineCount;
}

/** The parser takes a quotation mark after a space, as in `a, "b"`, for part of the value. */
function unquotePaddedCell(cell: string): string {
  const quotedText = cell[0] === ' ' ? /^ +"((?:[^"]|"")*)" *$/.exec(cell)?.[1] : undefined;
  return quotedText?.replaceAll('""', '"') ?? cell;
}

async function* readRows(text: Readable, delimiter: string, headerIndex: number): AsyncGenerator<Row[]> {
  let line = 1;
  let rowIndex = 0;
  let incompleteRowLength = 0;
  for await (const { data, errors } of parseChunks(text, delimiter)) {
    incompleteRowLength = data.length === 0 ? incompleteRowLength + CHUNK_BYTES : 0;
    if (incompleteRowLength > MAX_ROW_LENGTH) {
      throw new ImportError(
        `The row on line ${line} exceeds the limit of ${formatCount(MAX_ROW_LENGTH, 'byte')}. ` +
          'Look for a quotation mark that is not closed.',
      );
    }
    const rows: Row[] = [];
    data.forEach((cells, index) => {
      // This refuses the file and not the row, since an open quotation mark absorbs the rows after it.
      if (errors[0]?.row === index) {
        throw new ImportError(
          `A quoted value on line ${line} is not closed, or holds a quotation mark that is not doubled.`,
        );
      }
      if (rowIndex++ > headerIndex) rows.push({ line, cells: cells.map(unquotePaddedCell) });
      line += countLines(cells);
    });
    yield rows;
  }
}

/** Returns one source for each supported delimiter. */
export async function openDelimitedText(
  filePath: string,
  { encoding = 'utf-8' }: ReadOptions,
): Promise<TableSource[]> {
  if (!normalizeEncoding(encoding)) {
    throw new ImportError(
      `--encoding must be a name such as windows-1252, received ${quoteValue(encoding)}.`,
    );
  }
  const readText = (): AsyncGenerator<string> => normalizeLineEndings(decodeFile(filePath, encoding));
  const sampleText = (await Readable.from(readText()).take(SAMPLE_CHUNK_COUNT).toArray()).join('');
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    sampleRows: Papa.parse<string[]>(sampleText, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT })
      .data,
    readRows: (headerIndex) => readRows(Readable.from(readText()), delimiter, headerIndex),
  }));
}
