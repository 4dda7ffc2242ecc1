import type { DocumentType, MatchedNumber, SynonymInput } from '@coilside/domain';
import type { PartRatings } from '@coilside/domain/search';
import { compact, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Everything that a product is found by. */
export interface ProductSource {
  id: string;
  partNo: string;
  /** A compressor's model. */
  model: string | null;
  aliases: MatchedNumber[];
  description: string;
  brand: string;
  category: string | null;
  specs: Record<string, string>;
  /** The specs and a compressor's attributes as text. */
  details: string;
  isObsolete: boolean;
}

/** A product's rows in the index tables, by column name. */
export interface ProductEntry {
  keys: { product_id: string; key: string; number?: string; type?: string }[];
  link: { product_id: string; text_id: string; rating_term?: string };
  text: { id: string; static_score: number; lexemes: string };
  rating: { term: string; ratings: PartRatings } | null;
}

export interface DocumentSource {
  id: string;
  title: string;
  type: DocumentType;
  /** The brands and descriptions of the document's products. */
  productNames: string | null;
}

export interface VocabularySource {
  version: string;
  /** In ascending order, and the number of texts that have each. */
  terms: string[];
  textCounts: number[];
  ratingsByTerm: Record<string, PartRatings>;
  synonyms: SynonymInput[];
}

const LOCK_KEY = sql`hashtextextended('search_index', 0)`;

/** The vocabulary's version, or null while changes wait to be indexed. */
export const INDEX_VERSION = sql<string | null>`
  (SELECT version FROM search_vocabulary WHERE NOT EXISTS (SELECT FROM search_queue))`;

export async function selectIndexVersion(database: Database): Promise<string | null> {
  const { rows } = await sql<{ version: string | null }>`SELECT ${INDEX_VERSION} AS version`.execute(
    database,
  );
  return rows[0]?.version ?? null;
}

export async function hasQueuedChanges(database: Database): Promise<boolean> {
  return (await selectIndexVersion(database)) === null;
}

/** Texts and terms are shared between products, so writers take turns. Readers never wait. */
export async function lockSearchIndex(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(${LOCK_KEY})`.execute(transaction);
}

export async function tryLockSearchIndex(transaction: Database): Promise<boolean> {
  const { rows } = await sql`SELECT WHERE pg_try_advisory_xact_lock(${LOCK_KEY})`.execute(transaction);
  return rows.length > 0;
}

export async function queueEverything(transaction: Database): Promise<void> {
  await sql`
    TRUNCATE search_keys, search_texts, search_text_products, search_terms, search_ratings, search_documents;
    INSERT INTO search_queue VALUES (ARRAY(SELECT id FROM products), ARRAY(SELECT id FROM documents))
  `.execute(transaction);
}

/** Returns the products that changed and are not indexed yet. */
export async function selectQueuedProductIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
  }>`SELECT DISTINCT unnest(product_ids) AS id FROM search_queue`.execute(database);
  return rows.map(({ id }) => id);
}

/** Empties the queue. A changed product also changes the text of its documents. */
export async function takeQueuedIds(
  transaction: Database,
): Promise<Record<'productIds' | 'documentIds', string[]>> {
  // A broad query ranks only the first matches in table order, so the best texts are indexed first.
  const { rows } = await sql<Record<'productIds' | 'documentIds', string[]>>`
    WITH queued AS (DELETE FROM search_queue RETURNING *),
      product AS (SELECT DISTINCT unnest(product_ids) AS id FROM queued)
    SELECT
      ARRAY(SELECT id FROM product LEFT JOIN products USING (id) ORDER BY length(description), description COLLATE "C", id)
        AS product_ids,
      ARRAY(
        SELECT unnest(document_ids) FROM queued
        UNION SELECT document_id FROM document_models JOIN product ON product.id = model_id
      ) AS document_ids
  `.execute(transaction);
  return rows[0] ?? { productIds: [], documentIds: [] };
}

/** Returns the existing products of `productIds`, in that order. */
export async function selectProductSources(
  database: Database,
  productIds: string[],
): Promise<ProductSource[]> {
  const { rows } = await sql<ProductSource>`
    SELECT source.* FROM unnest(${productIds}::bigint[]) WITH ORDINALITY requested (id, index),
      LATERAL (SELECT * FROM search_sources WHERE id = requested.id LIMIT 1) source
    ORDER BY index
  `.execute(database);
  return rows;
}

export async function replaceProductEntries(
  transaction: Database,
  productIds: string[],
  entries: ProductEntry[],
): Promise<void> {
  const rowLists = [
    entries.flatMap(({ keys }) => keys),
    entries.map(({ link }) => link),
    uniqBy(
      entries.map(({ text }) => text),
      ({ id }) => id,
    ),
    uniqBy(compact(entries.map(({ rating }) => rating)), ({ term }) => term),
  ];
  const jsonArguments = sql.join(rowLists.map((rows) => JSON.stringify(rows)));
  await sql`SELECT write_search_entries(${productIds}, ${jsonArguments})`.execute(transaction);
}

/** Returns those of `documentIds` that exist and are not withdrawn. */
export async function selectDocumentSources(
  database: Database,
  documentIds: string[],
): Promise<DocumentSource[]> {
  const { rows } = await sql<DocumentSource>`
    SELECT id, title, type, product_names FROM documents LEFT JOIN (
      SELECT document_id AS id, string_agg(DISTINCT brand, '; ') || '; ' || string_agg(DISTINCT description, '; ')
        AS product_names
      FROM document_models JOIN products ON products.id = model_id
      WHERE document_id = ANY (${documentIds}) GROUP BY document_id
    ) linked USING (id)
    WHERE id = ANY (${documentIds}) AND NOT withdrawn
  `.execute(database);
  return rows;
}

export async function replaceDocumentEntries(
  transaction: Database,
  documentIds: string[],
  entries: { document_id: string; lexemes: string }[],
): Promise<void> {
  await sql`DELETE FROM search_documents WHERE document_id = ANY (${documentIds})`.execute(transaction);
  await sql`
    INSERT INTO search_documents
    SELECT document_id, strip(lexemes) FROM json_populate_recordset(NULL::search_documents, ${JSON.stringify(entries)})
  `.execute(transaction);
}

export async function finishSearchRefresh(transaction: Database, productCount: number): Promise<void> {
  await sql`SELECT finish_search_refresh(${productCount})`.execute(transaction);
}

/** Leaves out the terms that match `codePattern` and that at most `maxCodeTextCount` texts have. */
export async function selectVocabularySource(
  database: Database,
  codePattern: RegExp,
  maxCodeTextCount: number,
): Promise<VocabularySource> {
  const { rows } = await sql<VocabularySource>`
    SELECT (SELECT version FROM search_vocabulary),
      coalesce(json_agg(term), '[]') AS terms, coalesce(json_agg(text_count), '[]') AS text_counts,
      (SELECT coalesce(json_object_agg(term, ratings), '{}') FROM search_ratings JOIN search_terms USING (term))
        AS ratings_by_term,
      ARRAY(SELECT json_build_object('phrase', phrase, 'alternatives', alternatives, 'isTwoWay', is_two_way) FROM synonyms)
        AS synonyms
    FROM (
      SELECT * FROM search_terms WHERE text_count > ${maxCodeTextCount} OR term !~ ${codePattern.source} ORDER BY term
    ) kept
  `.execute(database);
  return rows[0] as VocabularySource;
}
