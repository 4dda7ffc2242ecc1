import { BYTES_PER_MB, UPLOAD_RULES } from '@coilside/domain/admin';

export const MAX_FILE_BYTES = 1024 * BYTES_PER_MB;
export const MAX_ROW_COUNT = 20_000_000;
export const MAX_COLUMN_COUNT = 300;
export const MAX_ROW_LENGTH = 1_000_000;
export const MAX_CELL_LENGTH = 4000;

/** The uncompressed size of a worksheet, which is streamed. */
export const MAX_WORKSHEET_BYTES = 512 * BYTES_PER_MB;
/** The uncompressed size of any other part of a workbook, which is held in memory. */
export const MAX_WORKBOOK_PART_BYTES = 64 * BYTES_PER_MB;
export const MAX_WORKBOOK_PART_COUNT = 1000;

export const MAX_DOCUMENT_BYTES = UPLOAD_RULES.document.maxBytes;
export const MAX_IMAGE_BYTES = UPLOAD_RULES.image.maxBytes;

/** The number of invalid rows, and of warnings, that a result lists. */
export const MAX_REPORTED_COUNT = 100;
