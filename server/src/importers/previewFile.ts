import type { FilePreview, ImportMapping } from '@coilside/domain/admin';
import { IMPORTERS, type ImportKind } from './kinds';
import { MAX_COLUMN_COUNT } from './limits';
import { createHeaderMatcher } from './tabular/header';
import { locateTable } from './tabular/openTable';
import { getCellText, hasText } from './tabular/types';

const PREVIEW_ROW_COUNT = 3;

/** Shows how `mapping` reads the start of a file. Unlike an import, it accepts one whose columns are not mapped yet. */
export async function previewFile(
  kind: ImportKind,
  filePath: string,
  mapping: ImportMapping,
): Promise<FilePreview> {
  const matcher = createHeaderMatcher(IMPORTERS[kind], mapping);
  const defaultMatcher = createHeaderMatcher(IMPORTERS[kind], {});
  const { source, headerIndex, headers } = await locateTable(filePath, mapping, matcher);
  const rows = source.sampleRows
    .slice(headerIndex + 1)
    .filter((cells) => cells.some(hasText))
    .slice(0, PREVIEW_ROW_COUNT);
  return {
    headers: headers
      .slice(0, MAX_COLUMN_COUNT)
      .map((header, cellIndex) => ({
        header,
        columnNames: matcher.listColumnNames(header, headers),
        defaultColumnNames: defaultMatcher.listColumnNames(header, headers),
        sampleValues: rows.map((cells) => getCellText(cells[cellIndex] ?? '')),
      }))
      .filter(({ header }) => header !== ''),
    missingColumnNames: matcher.listMissingColumns(headers),
    sheetName: source.sheetName,
    sheetNames: source.sheetNames,
  };
}
