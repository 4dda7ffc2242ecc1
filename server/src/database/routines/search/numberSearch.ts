import { KEY_SEGMENT_INDEXES } from '../../../migrations/0007_search/indexTables';

// A typo adds, removes or replaces a character, so the intended key has one of three lengths.
const maskConditions = KEY_SEGMENT_INDEXES.map((index) => {
  const queryMasks = [-1, 0, 1].map((offset) => `mask_key(folded_query, query_length + ${offset}, ${index})`);
  return `mask_key(folded_key, length(folded_key), ${index}) = ANY (ARRAY[${queryMasks.join(', ')}])`;
});

/** The number of keys with a prefix that are scanned for part numbers, which rank before other numbers. */
const MAX_SCANNED_KEY_COUNT = 500;

const KEY_MATCH = '(product_id, key, number, type)::key_match';

/**
 * Each function takes a key as `normalize_key` returns it, and returns its matches, best first. A prefix is written
 * as a range, because a generic plan cannot use an index for LIKE with a parameter.
 */
export const numberSearchSql = String.raw`
CREATE TYPE key_match AS (product_id bigint, key text COLLATE "C", number text, type text);

-- The products' own numbers that start with query_key. With is_whole, only those that equal it.
-- Whole numbers come first, then part numbers, whose column number is null, then aliases and the like.
CREATE FUNCTION match_key_prefix(query_key text, is_whole boolean, key_limit integer) RETURNS key_match[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
  last_key text := CASE WHEN is_whole THEN query_key ELSE query_key || '~' END;
  matches key_match[] := ARRAY(
    SELECT ${KEY_MATCH} FROM search_keys WHERE key BETWEEN query_key AND last_key AND type IS DISTINCT FROM 'description'
    ORDER BY key, product_id LIMIT key_limit);
  matched key_match;
  leading_matches key_match[] := '{}';
  alias_matches key_match[] := '{}';
BEGIN
  FOREACH matched IN ARRAY matches LOOP
    IF matched.key = query_key OR matched.number IS NULL THEN leading_matches := leading_matches || matched;
    ELSE alias_matches := alias_matches || matched;
    END IF;
  END LOOP;
  -- For CO, the aliases CO100 to CO199 can reach key_limit before the part number COL500.
  IF cardinality(matches) = key_limit AND cardinality(alias_matches) > cardinality(leading_matches) THEN
    leading_matches := leading_matches || ARRAY(
      SELECT ${KEY_MATCH} FROM (
        SELECT * FROM search_keys WHERE key > matched.key AND key <= last_key ORDER BY key LIMIT ${MAX_SCANNED_KEY_COUNT}
      ) scanned
      WHERE number IS NULL LIMIT cardinality(alias_matches));
  END IF;
  RETURN (leading_matches || alias_matches)[:key_limit];
END $$;

CREATE FUNCTION match_folded_key_prefix(query_key text, key_limit integer) RETURNS key_match[]
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT ${KEY_MATCH} FROM search_keys
    WHERE folded_key >= fold_key(query_key) AND folded_key < fold_key(query_key) || '~'
      AND (type = 'description' OR NOT starts_with(key, query_key))
    ORDER BY folded_key LIMIT key_limit);
END $$;

CREATE FUNCTION match_key_infix(query_key text, key_limit integer) RETURNS key_match[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  suffix_query tsquery := fold_key(query_key) || ':*';
BEGIN
  IF length(query_key) < 3 THEN RETURN '{}'; END IF;
  RETURN ARRAY(
    SELECT ${KEY_MATCH}
    FROM (SELECT * FROM search_keys WHERE build_suffix_vector(folded_key) @@ suffix_query LIMIT 200) matched
    ORDER BY strpos(key, query_key) = 0, length(key), key LIMIT key_limit);
END $$;

CREATE FUNCTION match_key_typo(query_key text, key_limit integer) RETURNS key_match[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  query_length integer := length(query_key);
  folded_query text := fold_key(query_key);
  -- Each swap of two adjacent characters, which levenshtein counts as two typos.
  transpositions text[];
BEGIN
  IF query_length NOT BETWEEN 4 AND 32 THEN RETURN '{}'; END IF;
  FOR index IN 1..query_length - 1 LOOP
    transpositions[index] := overlay(folded_query PLACING reverse(substr(folded_query, index, 2)) FROM index);
  END LOOP;
  RETURN ARRAY(
    SELECT ${KEY_MATCH} FROM search_keys
    WHERE folded_key = ANY (transpositions)
      OR ((${maskConditions.join(' OR ')}) AND levenshtein_less_equal(folded_key, folded_query, 1) <= 1)
    -- A swapped or dropped character explains the query better than one particular wrong character does.
    ORDER BY folded_key = ANY (transpositions) DESC, levenshtein(key, query_key), length(key) DESC, key
    LIMIT key_limit);
END $$;

-- For a number with a prefix or suffix that the catalog lacks or spells differently: HONQ3400A1024, NAC14030A-01B.
CREATE FUNCTION match_trimmed_key(query_key text, key_limit integer) RETURNS key_match[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  query_length integer := length(query_key);
  min_length integer := greatest(6, query_length * 3 / 5);
  matches key_match[];
BEGIN
  IF query_length NOT BETWEEN 6 AND 32 THEN RETURN '{}'; END IF;
  matches := ARRAY(
    SELECT ${KEY_MATCH} FROM search_keys
    WHERE key = ANY (ARRAY(
      SELECT substr(query_key, start_index, kept_length)
      FROM generate_series(min_length - 1, query_length - 1) kept_length,
        generate_series(1, query_length - kept_length + 1) start_index))
    ORDER BY length(key) DESC, key LIMIT key_limit);
  FOR kept_length IN REVERSE query_length - 1..min_length LOOP
    EXIT WHEN cardinality(matches) > 0;
    matches := ARRAY(
      SELECT ${KEY_MATCH} FROM search_keys
      WHERE key >= left(query_key, kept_length) AND key < left(query_key, kept_length) || '~' ORDER BY key LIMIT key_limit);
  END LOOP;
  RETURN matches;
END $$;

-- depth is that of a NumberLookup. A fuzzy step runs only when those before it leave room for doubt.
CREATE FUNCTION match_key(query_key text, depth text, key_limit integer) RETURNS key_match[]
LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
  matches key_match[] := match_key_prefix(query_key, depth IN ('whole', 'components'), key_limit);
  infix_matches key_match[];
BEGIN
  IF depth = 'components' THEN
    RETURN ARRAY(
      SELECT (part_id, query_key, model.part_no, 'equipment')::key_match
      FROM products model JOIN model_components ON model_id = model.id
      WHERE model.id = matches[1].product_id ORDER BY part_id LIMIT key_limit);
  END IF;
  IF length(query_key) BETWEEN 8 AND 14 AND ltrim(query_key, '0123456789') = '' THEN
    matches := ARRAY(
      SELECT (product_id, query_key, number, 'barcode')::key_match FROM product_barcodes
      WHERE gtin = lpad(query_key, 14, '0') COLLATE "default") || matches;
  END IF;
  IF matches[1].key = query_key OR cardinality(matches) >= key_limit THEN RETURN matches; END IF;
  IF depth <> 'fuzzy' THEN
    RETURN matches || ARRAY(SELECT ${KEY_MATCH} FROM search_keys WHERE key = query_key LIMIT key_limit);
  END IF;

  -- From 8 characters on, a number does not match by chance, so a match is not also read as a fragment or a typo.
  matches := matches || match_folded_key_prefix(query_key, key_limit);
  IF length(query_key) >= 8 AND cardinality(matches) > 0 THEN RETURN matches; END IF;
  infix_matches := match_key_infix(query_key, key_limit);
  IF length(query_key) >= 6 AND cardinality(infix_matches) > 0 THEN RETURN matches || infix_matches; END IF;
  -- Only five of infix_matches precede the typo matches, so that the first ten rows hold some of each.
  matches := matches || infix_matches[:5] || match_key_typo(query_key, key_limit) || infix_matches[6:];
  RETURN CASE WHEN cardinality(matches) > 0 THEN matches ELSE match_trimmed_key(query_key, key_limit) END;
END $$;
`;
