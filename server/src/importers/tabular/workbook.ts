// Libraries do not serve here: the streaming readers of exceljs and xlstream corrupt non-ASCII text, and
// read-excel-file reads a number that is formatted as `00123` as `123`.
import { memoize } from 'es-toolkit';
import { format, isDateFormat, isPercentFormat } from 'numfmt';
import { ImportError, quoteValue } from '../errors';
import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_WORKSHEET_BYTES } from '../limits';
import {
  type Cell,
  type NumericCell,
  type ReadOptions,
  type Row,
  SAMPLE_ROW_COUNT,
  type TableSource,
} from './types';
import { readPartElements, type XmlElement } from './workbookArchive';
import {
  decodeEscapes,
  getStringFragment,
  readWorkbookMetadata,
  type WorkbookMetadata,
} from './workbookMetadata';

const DATE_1904_OFFSET_DAYS = 1462;
/** Formats such as `00000` and `00000\-0000`, which keep the leading zeros of a code. */
const ZERO_PADDING_FORMAT = /^0[0\\"\- ]+(;.*)?$/;

const getFormatType = memoize((numberFormat: string): NumericCell['type'] => {
  if (isDateFormat(numberFormat)) return 'date';
  return isPercentFormat(numberFormat) ? 'percent' : 'number';
});

function createCell(content: string, { attributes }: XmlElement, workbook: WorkbookMetadata): Cell {
  const { t: cellType = 'n', s: styleIndex = '0' } = attributes;
  if (content === '') return '';
  if (cellType === 's') return workbook.sharedStrings[Number(content)] ?? '#REF!';
  if (cellType === 'b') return /^(1|true)$/.test(content) ? 'TRUE' : 'FALSE';
  if (cellType !== 'n' || !Number.isFinite(Number(content))) return content;
  // A spreadsheet shows 15 significant digits; the others are binary rounding error.
  const value = Number(content.length > 15 ? Number(content).toPrecision(15) : content);
  const numberFormat = workbook.numberFormats[Number(styleIndex)] ?? 'General';
  const type = getFormatType(numberFormat);
  if (type === 'date') {
    const serialDate = value + (workbook.usesDate1904 ? DATE_1904_OFFSET_DAYS : 0);
    return { type, value, text: format(value < 1 ? 'hh:mm' : 'yyyy-mm-dd', serialDate) };
  }
  return {
    type,
    value,
    text: ZERO_PADDING_FORMAT.test(numberFormat) ? format(numberFormat, value) : String(value),
  };
}

/** Converts the letters of a cell reference such as `AB12` to a zero-based index. */
function parseColumnIndex(reference: string): number {
  return (
    [...reference.replace(/\d+$/, '')].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1
  );
}

/** Only the first cell of a merged range has its value, so the rows below it would read as empty. */
function assertNoMergedRows(range: string, headerLine: number): void {
  const [firstLine = 0, lastLine = 0] = range.match(/\d+/g)?.map(Number) ?? [];
  if (firstLine > headerLine && lastLine > firstLine) {
    throw new ImportError(
      'file_malformed',
      `The cells ${range} are merged across rows. Unmerge them and fill in each row.`,
    );
  }
}

async function* readRows(
  elementBatches: AsyncIterable<XmlElement[]>,
  workbook: WorkbookMetadata,
  headerIndex: number,
): AsyncGenerator<Row[]> {
  let cells: Cell[] = [];
  let content = '';
  let line = 0;
  let rowIndex = 0;
  let headerLine = Infinity;
  for await (const elements of elementBatches) {
    const rows: Row[] = [];
    for (const element of elements) {
      const { name, attributes } = element;
      if (name === 'c') {
        const cellIndex = attributes.r ? parseColumnIndex(attributes.r) : cells.length;
        if (cellIndex < MAX_COLUMN_COUNT) {
          while (cells.length < cellIndex) cells.push('');
          cells[cellIndex] = createCell(content, element, workbook);
        } else if (content !== '') {
          throw new ImportError(
            'limit_exceeded',
            `The worksheet exceeds the limit of ${MAX_COLUMN_COUNT} columns.`,
          );
        }
        content = '';
      } else if (name === 'row') {
        line = Number(attributes.r ?? line + 1);
        if (rowIndex === headerIndex) headerLine = line;
        if (rowIndex++ > headerIndex) rows.push({ line, cells });
        cells = [];
      } else if (name === 'f') {
        // A formula. The `v` element after it holds its result, unless the formula was never calculated.
        content = '#UNCALCULATED!';
      } else if (name === 'v') {
        if (element.text !== '' || element.parent?.attributes.t === 'str')
          content = decodeEscapes(element.text);
      } else if (name === 'mergeCell') {
        assertNoMergedRows(attributes.ref ?? '', headerLine);
      } else if (content.length <= MAX_CELL_LENGTH) {
        content += getStringFragment(element);
      }
    }
    yield rows;
  }
}

/** Returns one source for each visible worksheet, or only the one that `sheetName` selects. */
export async function openWorkbook(filePath: string, { sheetName }: ReadOptions): Promise<TableSource[]> {
  const workbook = await readWorkbookMetadata(filePath);
  const sources: TableSource[] = [];
  const visibleNames = workbook.sheets.filter((sheet) => sheet.isVisible).map((sheet) => sheet.name);
  for (const { name, partName, isVisible } of workbook.sheets) {
    if (sheetName === undefined ? !isVisible : name.toLowerCase() !== sheetName.toLowerCase()) continue;
    const readSheetRows: TableSource['readRows'] = (headerIndex) =>
      readRows(readPartElements(filePath, partName, MAX_WORKSHEET_BYTES), workbook, headerIndex);
    const sampleRows: Cell[][] = [];
    for await (const rows of readSheetRows(-1)) {
      sampleRows.push(...rows.slice(0, SAMPLE_ROW_COUNT - sampleRows.length).map((row) => row.cells));
      if (sampleRows.length === SAMPLE_ROW_COUNT) break;
    }
    sources.push({ sheetName: name, sheetNames: visibleNames, sampleRows, readRows: readSheetRows });
  }
  if (sources.length > 0) return sources;
  const sheetNames = workbook.sheets.map((sheet) => sheet.name);
  const cause =
    sheetName === undefined ? 'No worksheet is visible' : `There is no worksheet ${quoteValue(sheetName)}`;
  const reason = `${cause}. The workbook has ${sheetNames.map(quoteValue).join(', ')}.`;
  throw new ImportError('sheet_not_found', reason, [], sheetNames);
}
