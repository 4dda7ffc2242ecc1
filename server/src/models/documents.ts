import { type DocumentQuery, normalizePartNumber, type ProductDocument } from '@coilside/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildFileUrl } from './files';
import { listModelKeyPrefixes } from './productLookup';

/** The columns of a `ProductDocument`, from the row `documents` of the enclosing query. */
export const DOCUMENT_COLUMNS = sql`
  documents.id::text AS id, documents.title, documents.type, documents.size_kb AS "sizeKb",
  ${buildFileUrl('documents.fileName')} AS url,
  ${buildModelArray(sql`model.id::text`)} AS "modelIds", ${buildModelArray(sql`model.part_no`)} AS "modelNos"`;

function buildModelArray(element: RawBuilder<unknown>): RawBuilder<string[]> {
  return sql`ARRAY(
    SELECT ${element} FROM document_models JOIN products model ON model.id = model_id
    WHERE document_id = documents.id ORDER BY model.part_key, model.id)`;
}

/** Matches a document of a model whose number holds `text`, or that `text` extends with a revision suffix. */
function buildModelCondition(text: string): RawBuilder<boolean> {
  const key = normalizePartNumber(text);
  if (key === '') return sql`false`;
  return sql`documents.id IN (
    SELECT document_id FROM document_models JOIN products model ON model.id = model_id
    WHERE strpos(model.part_key, ${key}) > 0 OR model.part_key = ANY (${listModelKeyPrefixes(key)}))`;
}

/** Matches when `text` is a model number, or when each of its words is in the title, type or a model number. */
function buildTextCondition(text: string): RawBuilder<boolean> {
  const wordConditions = text
    .split(/\s+/)
    .map(
      (word) =>
        sql`(strpos(lower(title || ' ' || type), lower(${word})) > 0 OR ${buildModelCondition(word)})`,
    );
  const allWordsCondition = sql<boolean>`${sql.join(wordConditions, sql` AND `)}`;
  return wordConditions.length === 1
    ? allWordsCondition
    : sql`(${buildModelCondition(text)} OR ${allWordsCondition})`;
}

/** Returns up to `limit + 1` rows, by title. */
export async function selectDocumentPage(
  database: Database,
  { type, modelId, q, cursor, limit }: DocumentQuery,
): Promise<ProductDocument[]> {
  const conditions = [
    sql`NOT withdrawn`,
    type && sql`type = ${type}`,
    modelId && sql`id IN (SELECT document_id FROM document_models WHERE model_id = ${modelId})`,
    q && buildTextCondition(q),
    cursor && sql`(title, id) > (SELECT title, id FROM documents WHERE id = ${cursor})`,
  ].filter(Boolean);
  const { rows } = await sql<ProductDocument>`
    SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE ${sql.join(conditions, sql` AND `)}
    ORDER BY documents.title, documents.id LIMIT ${limit + 1}
  `.execute(database);
  return rows;
}

/** Resolves to undefined for an unknown or withdrawn document. */
export async function findDocument(
  database: Database,
  documentId: string,
): Promise<ProductDocument | undefined> {
  const { rows } = await sql<ProductDocument>`
    SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE id = ${documentId} AND NOT withdrawn
  `.execute(database);
  return rows[0];
}
