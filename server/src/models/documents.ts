import {
  type DocumentQuery,
  listModelKeyPrefixes,
  normalizePartNumber,
  type ProductDocument,
} from '@coilside/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildFileUrl } from './files';

const MAX_QUERY_WORD_COUNT = 8;
const MIN_INFIX_LENGTH = 3;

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

/** Selects the documents of the models whose number holds `text`, or that `text` extends with a revision suffix. */
function buildModelMatchQuery(text: string): RawBuilder<unknown> {
  const key = normalizePartNumber(text) || null;
  const infixKey = key && key.length >= MIN_INFIX_LENGTH ? key : null;
  const idQuery = sql`
    SELECT product_id FROM search_keys
    WHERE (key >= ${key} AND key < ${key} || '~') OR key = ANY (${listModelKeyPrefixes(key ?? '')})
      OR (build_suffix_vector(folded_key) @@ (SELECT (fold_key(${infixKey}) || ':*')::tsquery) AND strpos(key, ${key}) > 0)`;
  // A short prefix matches thousands of products, which a join handles faster than an index probe for each.
  const idCondition = infixKey ? sql`= ANY (ARRAY(${idQuery}))` : sql`IN (${idQuery})`;
  return sql`SELECT document_id FROM document_models WHERE model_id ${idCondition}`;
}

/** Selects the documents that match `text` as one model number, or each word by title, type or model number. */
function buildTextMatchQuery(text: string): RawBuilder<unknown> {
  const wordQueries = text.split(/\s+/, MAX_QUERY_WORD_COUNT).map((word) => {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    return sql`(SELECT id FROM documents WHERE title || ' ' || type ILIKE ${pattern} UNION ALL ${buildModelMatchQuery(word)})`;
  });
  const allWordsQuery = sql.join(wordQueries, sql` INTERSECT `);
  return wordQueries.length === 1
    ? allWordsQuery
    : sql`${allWordsQuery} UNION ALL ${buildModelMatchQuery(text)}`;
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
    // The planner cannot estimate the matches, and with IN it compares every document with each of them.
    q && sql`id = ANY (ARRAY(${buildTextMatchQuery(q)}))`,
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
