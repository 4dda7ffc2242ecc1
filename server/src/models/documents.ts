import type { DocumentQuery, ProductDocument } from '@coilside/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection';
import type { NumberLookup } from '../search/lookup';
import { buildFileUrl } from './files';

/** One thing that a query asks of a document. A document meets it through any member that is present. */
export interface DocumentCriterion {
  /** A tsquery for its text. */
  condition?: string;
  /** Lookups for its products. */
  lookups?: NumberLookup[];
  /** An ILIKE pattern for its title. */
  pattern?: string;
  weight: number;
}

export interface DocumentSearch {
  criteria: DocumentCriterion[];
  /** The least total weight that a match has. */
  minWeight: number;
  /** The weight of a complete match, beyond which none is better. */
  fullWeight: number;
}

/** The start of a number stands for at most this many products. */
const MAX_MODEL_COUNT = 300;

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

/** Selects the documents that meet the most weight of the criteria. */
function buildBestMatchQuery({ criteria, minWeight, fullWeight }: DocumentSearch): RawBuilder<unknown> {
  return sql`
    SELECT document_id
    FROM json_to_recordset(${JSON.stringify(criteria)}) AS (condition tsquery, lookups json, pattern text, weight integer),
      LATERAL (
        SELECT document_id FROM search_documents WHERE lexemes @@ condition AND condition IS NOT NULL
        UNION
        SELECT document_id FROM document_models
        WHERE model_id = ANY (ARRAY(SELECT product_id FROM run_search_lookups(lookups, ${sql.lit(MAX_MODEL_COUNT)})))
        UNION
        SELECT id FROM documents WHERE title || ' ' || type ILIKE pattern AND pattern IS NOT NULL
      ) matched
    GROUP BY document_id HAVING sum(weight) >= ${minWeight}
    ORDER BY least(sum(weight), ${fullWeight}) DESC FETCH FIRST ROW WITH TIES`;
}

/** Returns up to `limit + 1` rows, by title. Of `searches`, the first that matches any document applies. */
export async function selectDocumentPage(
  database: Database,
  { type, modelId, cursor, limit }: DocumentQuery,
  searches: DocumentSearch[],
): Promise<ProductDocument[]> {
  const idArrays = searches.map((search) => sql`nullif(ARRAY(${buildBestMatchQuery(search)}), '{}')`);
  const conditions = [
    sql`NOT withdrawn`,
    type && sql`type = ${type}`,
    modelId && sql`id IN (SELECT document_id FROM document_models WHERE model_id = ${modelId})`,
    // The planner cannot estimate the matches, and with IN it compares every document with each of them.
    idArrays.length > 0 && sql`id = ANY (coalesce(${sql.join(idArrays)}))`,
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
