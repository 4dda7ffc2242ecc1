import { normalizePartNumber } from '@coilside/domain';
import type { DocumentInput, ManagedDocument, ManagedDocumentQuery } from '@coilside/domain/admin';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { buildFileUrl } from './files';
import { buildContainsPattern } from './likePattern';
import type { Tables } from './tables';

export type DocumentRow = Omit<ManagedDocument, 'version'>;
type DocumentValues = Omit<DocumentInput, 'productIds'> & { sizeKb: number };

const COVERED_PRODUCTS = sql`document_models JOIN products ON products.id = model_id WHERE document_id = documents.id`;

function buildProductArray(element: RawBuilder<unknown>): RawBuilder<string[]> {
  return sql`ARRAY(SELECT ${element} FROM ${COVERED_PRODUCTS} ORDER BY part_no)`;
}

function buildDocumentQuery(database: Database): SelectQueryBuilder<Tables, 'documents', DocumentRow> {
  return database
    .selectFrom('documents')
    .select(['id', 'sourcePath', 'title', 'type', 'fileName', 'sizeKb', 'withdrawn'])
    .select(buildFileUrl<string>('fileName').as('url'))
    .select([
      buildProductArray(sql`products.id::text`).as('productIds'),
      buildProductArray(sql`part_no`).as('partNos'),
    ]);
}

/** Returns up to `limit + 1` documents, withdrawn ones included, the newest first. */
export function selectManagedDocuments(
  database: Database,
  { q, productId, cursor, limit }: ManagedDocumentQuery,
): Promise<DocumentRow[]> {
  let query = buildDocumentQuery(database);
  if (cursor) query = query.where('id', '<', cursor);
  if (productId)
    query = query.where(sql<boolean>`EXISTS (SELECT FROM ${COVERED_PRODUCTS} AND model_id = ${productId})`);
  if (q) {
    const keyPattern = buildContainsPattern(normalizePartNumber(q) || q);
    query = query.where(sql<boolean>`(title ILIKE ${buildContainsPattern(q)}
      OR EXISTS (SELECT FROM ${COVERED_PRODUCTS} AND part_key LIKE ${keyPattern}))`);
  }
  return query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

/** Reads after locking, so that the products are those of the last committed edit. */
export async function lockDocument(
  transaction: DatabaseTransaction,
  id: string,
): Promise<DocumentRow | undefined> {
  await transaction.selectFrom('documents').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return buildDocumentQuery(transaction).where('id', '=', id).executeTakeFirst();
}

/** Resolves to undefined when `sourcePath` is taken. */
export function insertDocument(
  database: Database,
  values: DocumentValues & { sourcePath: string },
): Promise<{ id: string } | undefined> {
  return database
    .insertInto('documents')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateDocument(database: Database, id: string, values: DocumentValues): Promise<void> {
  await database.updateTable('documents').set(values).where('id', '=', id).execute();
}

export async function replaceDocumentProducts(
  database: Database,
  id: string,
  productIds: string[],
): Promise<void> {
  await sql`DELETE FROM document_models WHERE document_id = ${id} AND model_id <> ALL (${productIds})`.execute(
    database,
  );
  await sql`
    INSERT INTO document_models (document_id, model_id) SELECT ${id}, unnest(${productIds}::bigint[]) ON CONFLICT DO NOTHING
  `.execute(database);
}
