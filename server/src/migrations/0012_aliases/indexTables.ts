export const indexTablesSql = String.raw`
TRUNCATE search_keys, search_texts, search_text_products, search_terms;

-- Both are null for the part number, and otherwise the API's matchedNumber.
ALTER TABLE search_keys ADD number text, ADD type text;
DROP INDEX search_keys_key;
CREATE UNIQUE INDEX search_keys_key ON search_keys (key, product_id) INCLUDE (number, type);

-- The server now holds the vocabulary in memory, so the table needs no lookup indexes.
DROP INDEX search_terms_initial, search_terms_ending;
ALTER TABLE search_terms DROP stem;
DROP FUNCTION stem_term, is_word;

-- Each distinct PartRatings, and the lexeme that stands for it in search_texts.
CREATE TABLE search_ratings (term text COLLATE "C" PRIMARY KEY, ratings json NOT NULL);
ALTER TABLE search_text_products ADD rating_term text;

CREATE TABLE search_documents (document_id bigint PRIMARY KEY, lexemes tsvector NOT NULL);
CREATE INDEX search_documents_lexemes ON search_documents USING gin (lexemes);

-- One row per statement whose changes are not indexed yet.
CREATE TABLE search_queue (product_ids bigint[], document_ids bigint[]);

-- One row. Its version changes whenever the terms, ratings or synonyms may have.
CREATE TABLE search_vocabulary (version uuid NOT NULL DEFAULT gen_random_uuid());
INSERT INTO search_vocabulary DEFAULT VALUES;
`;
