import { range } from 'es-toolkit';

/** A key is cut into this many segments. One typo leaves all but one of them intact. */
const KEY_SEGMENT_COUNT = 4;
export const KEY_SEGMENT_INDEXES = range(KEY_SEGMENT_COUNT);

/**
 * Conditions that divide the texts by static score, best first: descriptions of up to about 35, 45 and 60 characters,
 * and the rest. A GIN scan finds all of its matches before it returns one, so each tier has an index of its own,
 * and a broad query never reads the later ones.
 */
export const TEXT_TIER_CONDITIONS = [
  'static_score >= 0.92',
  'static_score < 0.92 AND static_score >= 0.9',
  'static_score < 0.9 AND static_score >= 0.87',
  'static_score < 0.87',
];

const tierIndexStatements = TEXT_TIER_CONDITIONS.map(
  (condition, index) =>
    `CREATE INDEX search_texts_tier_${index} ON search_texts USING gin (lexemes) WHERE ${condition};`,
);

const maskIndexStatements = KEY_SEGMENT_INDEXES.map(
  (index) =>
    `CREATE INDEX search_keys_mask_${index} ON search_keys (mask_key(folded_key, length(folded_key), ${index}));`,
);

export const indexTablesSql = String.raw`
-- Maps the letters that a worn plate confuses with digits to those digits.
CREATE FUNCTION fold_key(key text) RETURNS text IMMUTABLE RETURN translate(key, 'OILSBGZ', '0115862');

-- Blanks one segment of a key of key_length characters, taking the rest from both ends of key.
CREATE FUNCTION mask_key(key text, key_length integer, segment_index integer) RETURNS text IMMUTABLE
  RETURN rpad(left(key, key_length * segment_index / ${KEY_SEGMENT_COUNT}),
      key_length * (segment_index + 1) / ${KEY_SEGMENT_COUNT}, '_')
    || right(key, key_length - key_length * (segment_index + 1) / ${KEY_SEGMENT_COUNT});

-- The proper suffixes of 3 characters or more. An infix of key is a prefix of one of them.
CREATE FUNCTION build_suffix_vector(key text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  suffixes text[] := '{}';
BEGIN
  FOR start_index IN 2..length(key) - 2 LOOP
    suffixes := suffixes || substr(key, start_index);
  END LOOP;
  RETURN array_to_tsvector(suffixes);
END $$;

-- The numbers that identify a product: its part number, and a compressor's model.
CREATE TABLE search_keys (
  product_id bigint NOT NULL,
  key text COLLATE "C" NOT NULL,
  folded_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (fold_key(key)) STORED
);
CREATE INDEX search_keys_product ON search_keys (product_id);
CREATE UNIQUE INDEX search_keys_key ON search_keys (key, product_id);
CREATE INDEX search_keys_folded ON search_keys (folded_key);
CREATE INDEX search_keys_suffixes ON search_keys USING gin (build_suffix_vector(folded_key));
${maskIndexStatements.join('\n')}

-- One row per distinct searchable text. Catalogs repeat descriptions, and each is tokenized and ranked once.
CREATE TABLE search_texts (
  -- A hash of the text.
  id bigint PRIMARY KEY,
  -- The part of the score that does not depend on the query.
  static_score real NOT NULL,
  lexemes tsvector NOT NULL
);
${tierIndexStatements.join('\n')}

CREATE TABLE search_text_products (product_id bigint PRIMARY KEY, text_id bigint NOT NULL);
CREATE INDEX search_text_products_text ON search_text_products (text_id, product_id);

-- The catalog's vocabulary, for completion, stemming and spelling correction. Its indexes cover those lookups.
CREATE TABLE search_terms (
  term text COLLATE "C",
  stem text COLLATE "C" NOT NULL GENERATED ALWAYS AS (stem_term(term)) STORED,
  text_count integer NOT NULL,
  PRIMARY KEY (term) INCLUDE (text_count)
);
CREATE INDEX search_terms_stem ON search_terms (stem) INCLUDE (term, text_count);
CREATE INDEX search_terms_initial ON search_terms (left(term, 1), length(term)) INCLUDE (term, text_count)
  WHERE is_word(term);
CREATE INDEX search_terms_ending ON search_terms (right(term, 3), length(term)) INCLUDE (term, text_count)
  WHERE is_word(term);
CREATE INDEX search_terms_unused ON search_terms (text_count) WHERE text_count = 0;
`;
