import { z } from 'zod';
import { centsSchema, createTextSchema, idSchema } from '../schemas/common';
import { documentTypeSchema } from '../schemas/document';
import { productAliasSchema, productSummarySchema } from '../schemas/product';
import { synonymInputSchema } from '../schemas/search';
import { textPageQuerySchema, versionSchema } from './common';
import { storedFileNameSchema } from './files';
import { creationKeySchema } from './recordFields';

export const catalogProductSchema = productSummarySchema
  .pick({ id: true, kind: true, partNo: true, brand: true, description: true, discontinued: true })
  .extend({ listPriceCents: centsSchema.nullable() });
export type CatalogProduct = z.infer<typeof catalogProductSchema>;

export const discontinuationSchema = z.object({ discontinued: z.boolean() });

export const aliasQuerySchema = productAliasSchema.pick({ alias: true });

export const synonymEditSchema = synonymInputSchema.extend({ version: z.int().min(0).max(2_000_000_000) });

export const incompleteCompressorSchema = catalogProductSchema
  .pick({ id: true, partNo: true, description: true })
  .extend({
    /** Columns of the `compressors` import. */
    missingColumns: z.array(z.enum(['refrigerant', 'voltage', 'phase', 'capacity_btuh', 'application'])),
  });
export type IncompleteCompressor = z.infer<typeof incompleteCompressorSchema>;

export const managedDocumentQuerySchema = textPageQuerySchema.extend({ productId: idSchema.optional() });
export type ManagedDocumentQuery = z.infer<typeof managedDocumentQuerySchema>;

const documentInputSchema = z.object({
  title: createTextSchema(200).min(1, 'Enter a title'),
  type: documentTypeSchema,
  fileName: storedFileNameSchema,
  productIds: z.array(idSchema).min(1, 'Add the models or parts that it covers'),
  withdrawn: z.boolean(),
});
export type DocumentInput = z.infer<typeof documentInputSchema>;

export const newDocumentSchema = documentInputSchema.extend({ creationKey: creationKeySchema });
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const documentEditSchema = documentInputSchema.extend({ version: versionSchema });
export type DocumentEdit = z.infer<typeof documentEditSchema>;

export const managedDocumentSchema = z.object({
  id: idSchema,
  /** The `file_path` by which an import names it. */
  sourcePath: z.string(),
  title: z.string(),
  type: documentTypeSchema,
  fileName: z.string(),
  url: z.string(),
  sizeKb: z.int(),
  productIds: z.array(idSchema),
  /** In the order of `productIds`. */
  partNos: z.array(z.string()),
  withdrawn: z.boolean(),
  version: versionSchema,
});
export type ManagedDocument = z.infer<typeof managedDocumentSchema>;

/** Starts the `sourcePath` of a document that a manager uploaded. An import refuses such an absolute path. */
export const UPLOADED_DOCUMENT_PREFIX = '/uploads/';
