import { IMPORTERS, type ImportKind } from './kinds';
import { createHeaderMatcher } from './tabular/header';
import { locateTable } from './tabular/openTable';
import { getCellText, hasText } from './tabular/types';
import type { ImportMapping } from './types';

export interface FilePreview {
  /** Each header of the file, with the columns that it fills and its values in the first rows. */
  headers: { header: string; columnNames: string[]; sampleValues: string[] }[];
  missingColumnNames: string[];
}

const PREVIEW_ROW_COUNT = 3;

/** Shows how `mapping` reads the start of a file. Unlike an import, it accepts one whose columns are not mapped yet. */
export async function previewFile(
  kind: ImportKind,
  filePath: string,
  mapping: ImportMapping,
): Promise<FilePreview> {
  const matcher = createHeaderMatcher(IMPORTERS[kind], mapping);
  const { source, headerIndex, headers } = await locateTable(filePath, mapping, matcher);
  const rows = source.sampleRows
    .slice(headerIndex + 1)
    .filter((cells) => cells.some(hasText))
    .slice(0, PREVIEW_ROW_COUNT);
  return {
    headers: headers
      .map((header, cellIndex) => ({
        header,
        columnNames: matcher.listColumnNames(header),
        sampleValues: rows.map((cells) => getCellText(cells[cellIndex] ?? '')),
      }))
      .filter(({ header }) => header !== ''),
    missingColumnNames: matcher.listMissingColumns(headers),
  };
}
