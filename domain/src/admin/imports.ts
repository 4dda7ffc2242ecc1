import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema, timestampSchema } from '../schemas/common';
import { changeSourceSchema } from './common';
import type { StoredFileType } from './files';
import { IMPORT_KIND_LABELS, type ImportKind } from './importKinds';

export const importKindSchema = z.enum(Object.keys(IMPORT_KIND_LABELS) as ImportKind[]);

/** The kinds whose rows name further files. */
export const ATTACHMENT_TYPES: Partial<Record<ImportKind, StoredFileType>> = {
  documents: 'document',
  promotions: 'image',
};

export const UNCONFIRMED_IMPORT_RETENTION_HOURS = 24;
export const IMPORT_HISTORY_RETENTION_DAYS = 90;

const cellTextSchema = createTextSchema(4000);

/** How to read the files of one export. It can be saved under a name. */
const importMappingSchema = z
  .object({
    /** The column or columns that each of the file's own headers fills. An empty name ignores the header. */
    columnMap: z.record(cellTextSchema, z.union([cellTextSchema, z.array(cellTextSchema)])),
    /** The text of a column in every row, by column name. It replaces the file's own column. */
    constants: z.record(cellTextSchema, cellTextSchema),
    decimalMark: z.enum(['point', 'comma']),
    /** A WHATWG label for text without a byte order mark. Defaults to UTF-8. */
    encoding: cellTextSchema,
    sheetName: z
      .string()
      .max(100)
      .regex(/^[^\0\p{Surrogate}]*$/u),
  })
  .partial();
export type ImportMapping = z.infer<typeof importMappingSchema>;

export const mappingNameSchema = createTextSchema(100).toLowerCase().regex(/[^.]/, 'Enter a name');

export const savedMappingSchema = z.object({
  kind: importKindSchema,
  name: z.string(),
  mapping: importMappingSchema,
});
export type SavedMapping = z.infer<typeof savedMappingSchema>;

export const mappingParamsSchema = z.object({ kind: importKindSchema, name: mappingNameSchema });

export const importKindDetailsSchema = z.object({
  kind: importKindSchema,
  columns: z.array(
    z.object({
      name: z.string(),
      requirement: z.enum(['required', 'new_rows', 'optional']),
      /** The values from which a constant can be picked. */
      choices: z.array(z.object({ value: z.string(), label: z.string() })).optional(),
    }),
  ),
  options: z.array(z.enum(['partial', 'asOf', 'replace'])),
  /** The kinds whose rows this one refers to, and which have none yet. */
  missingKinds: z.array(importKindSchema),
  hasRows: z.boolean(),
});
export type ImportKindDetails = z.infer<typeof importKindDetailsSchema>;

export const importSettingsSchema = z.object({
  mapping: importMappingSchema,
  /** Inventory: the time of the count. */
  asOf: timestampSchema.optional(),
  /** Inventory: a missing row keeps its count. Prices: `replace` leaves a missing account alone. */
  partial: z.boolean().optional(),
  /** Removes the stored rows that the file lacks. */
  replace: z.boolean().optional(),
  /** Accepts a file that looks truncated. */
  force: z.boolean().optional(),
});
export type ImportSettings = z.infer<typeof importSettingsSchema>;

export const importUploadQuerySchema = z
  .object({
    kind: importKindSchema,
    fileName: createTextSchema(255).min(1),
    mappingName: mappingNameSchema.optional(),
    asOf: timestampSchema.optional(),
    partial: z.stringbool().optional(),
  })
  .refine(({ kind, asOf }) => kind !== 'inventory' || asOf, {
    path: ['asOf'],
    message: 'A stock file needs the time of its count',
  });
export type ImportUploadQuery = z.infer<typeof importUploadQuerySchema>;

export const attachmentQuerySchema = z.object({ path: z.string().max(500) });

export const importConfirmationSchema = z.object({
  /** The version whose dry run the manager saw. */
  version: z.int(),
  /** Saves the mapping under this name once the file is imported. */
  mappingName: mappingNameSchema.nullish(),
});
export type ImportConfirmation = z.infer<typeof importConfirmationSchema>;

const problemSchema = z.object({
  line: z.int().optional(),
  column: z.string().optional(),
  value: z.string().optional(),
  message: z.string(),
  code: z.string().optional(),
});
export type ReportedProblem = z.infer<typeof problemSchema>;

const refusalSchema = z.object({
  code: z.string(),
  reason: z.string(),
  problems: z.array(problemSchema),
  names: z.array(z.string()).optional(),
});
export type ReportedRefusal = z.infer<typeof refusalSchema>;

const countsSchema = z.object({
  addedCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
  removedCount: z.int(),
  duplicateCount: z.int(),
  skippedCount: z.int(),
});
export type ImportCounts = z.infer<typeof countsSchema>;

const sampleRowSchema = z.object({
  line: z.int(),
  result: z.enum(['added', 'changed', 'unchanged']),
  /** The text of each cell, by column name. */
  values: z.record(z.string(), z.string()),
  /** The values that the row replaces. Only inventory reports them. */
  storedValues: z.record(z.string(), z.string()).nullable(),
});
export type SampleRow = z.infer<typeof sampleRowSchema>;

const summarySchema = countsSchema.extend({
  rowCount: z.int(),
  problems: z.array(problemSchema),
  warningCount: z.int(),
  warnings: z.array(problemSchema),
  ignoredColumns: z.array(z.string()),
  refusals: z.array(refusalSchema),
  sampleRows: z.array(sampleRowSchema).optional(),
});
export type ReportedSummary = z.infer<typeof summarySchema>;

const filePreviewSchema = z.object({
  headers: z.array(
    z.object({
      header: z.string(),
      /** The columns that the header fills with the mapping, and without one. */
      columnNames: z.array(z.string()),
      defaultColumnNames: z.array(z.string()),
      /** Its values in the first rows. */
      sampleValues: z.array(z.string()),
    }),
  ),
  missingColumnNames: z.array(z.string()),
  /** The worksheet that was read, and all visible ones. Text files have neither. */
  sheetName: z.string().optional(),
  sheetNames: z.array(z.string()).optional(),
});
export type FilePreview = z.infer<typeof filePreviewSchema>;

const progressSchema = z.object({
  stage: z.enum(['waiting', 'reading', 'checking', 'checking_files', 'writing', 'copying_files']),
  /** The rows or files so far; all rows for `checking` and `writing`. */
  count: z.int(),
});
export type ImportProgress = z.infer<typeof progressSchema>;

export const importHeaderSchema = z.object({
  id: idSchema,
  kind: importKindSchema,
  fileName: z.string(),
  /** The manager's email, or null for the command line. */
  actor: z.string().nullable(),
  /**
   * An upload alternates between `checking`, its dry run, and `checked`. Confirming it starts `importing`, which
   * ends in `imported`, or in `checked` with a refusal. Only the command line's imports end in `refused`.
   */
  state: z.enum(['checking', 'checked', 'importing', 'imported', 'refused']),
  /** Null until the file is imported. `refusalCount` is above 0 when a part of it was left out. */
  counts: countsSchema.extend({ refusalCount: z.int() }).nullable(),
  updatedAt: timestampSchema,
});
export type ImportHeader = z.infer<typeof importHeaderSchema>;
export type ImportState = ImportHeader['state'];

export const importJobSchema = importHeaderSchema.extend({
  /** Rises with each dry run, and with the confirmation. */
  version: z.int(),
  settings: importSettingsSchema,
  progress: progressSchema.nullable(),
  preview: filePreviewSchema.nullable(),
  /** The result of the dry run, and then of the import. */
  summary: summarySchema.nullable(),
  refusal: refusalSchema.nullable(),
  /** The attachments that the rows name, and that the latest dry run did not have. */
  missingPaths: z.array(z.string()),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const importHistoryQuerySchema = pageQuerySchema.extend({
  kind: importKindSchema.optional(),
  source: changeSourceSchema.optional(),
});
export type ImportHistoryQuery = z.infer<typeof importHistoryQuerySchema>;
