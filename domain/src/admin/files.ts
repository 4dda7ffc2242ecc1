import { z } from 'zod';

export const BYTES_PER_MB = 1024 * 1024;

const storedFileTypeSchema = z.enum(['document', 'image', 'logo']);
export type StoredFileType = z.infer<typeof storedFileTypeSchema>;

export interface UploadRule {
  extensions: string[];
  /** The allowed formats, as they read after "Choose". */
  description: string;
  maxBytes: number;
}

const IMAGE_RULE = {
  extensions: ['png', 'jpg', 'jpeg', 'webp'],
  description: 'a PNG, JPEG or WebP image',
  maxBytes: 10 * BYTES_PER_MB,
};

export const UPLOAD_RULES: Record<StoredFileType | 'table', UploadRule> = {
  document: { extensions: ['pdf'], description: 'a PDF', maxBytes: 200 * BYTES_PER_MB },
  image: IMAGE_RULE,
  logo: IMAGE_RULE,
  // Node.js ends a request that takes 5 minutes to arrive, which is 200 MB at 5.6 Mbit/s.
  table: {
    extensions: ['csv', 'tsv', 'txt', 'xlsx', 'xlsm'],
    description: 'a CSV, TSV or xlsx file',
    maxBytes: 200 * BYTES_PER_MB,
  },
};

export function describeOversizedFile(maxBytes: number): string {
  return `The file is larger than the limit of ${maxBytes / BYTES_PER_MB} MB.`;
}

/** The SHA-256 of the content, and its extension. */
export const storedFileNameSchema = z.string().regex(/^[0-9a-f]{64}\.[a-z0-9]{3,4}$/, 'Upload a file');

export const storedFileSchema = z.object({
  fileName: storedFileNameSchema,
  url: z.string(),
  sizeKb: z.int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

export const storedFileQuerySchema = z.object({ type: storedFileTypeSchema });
