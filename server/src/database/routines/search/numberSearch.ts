import { KEY_SEGMENT_INDEXES } from '../../../migrations/0007_search/indexTables';

// A typo adds, removes or replaces a character, so the intended key has one of three lengths.
const maskConditions = KEY_SEGMENT_INDEXES.map((index) => {
  const queryMasks = [-1, 0, 1].map((offset) => `mask_key(folded_query, query_length + ${offset}, ${index})`);
  return `mask_key(folded_key, length(folded_key), ${index}) = ANY (ARRAY[${queryMasks.join(', ')}])`;
});

/**
 * Each `match_` function takes a key as `normalize_key` returns it, and returns product ids, best first. A prefix
 * is written as a range, because a generic plan cannot use an index for LIKE with a parameter.
 */
export const numberSearchSql = String.raw`
-- Every text that results from swapping two adjacent characters. levenshtein counts such a typo as two.
CREATE FUNCTION list_transpositions(input text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  transpositions text[] := '{}';
BEGIN
  FOR start_index IN 1..length(input) - 1 LOOP
    transpositions := transpositions || overlay(input PLACING reverse(substr(input, start_index, 2)) FROM start_index);
  END LOOP;
  RETURN transpositions;
END $$;

CREATE FUNCTION match_key_prefix(query_key text, key_limit integer, OUT exact_ids bigint[], OUT prefix_ids bigint[])
LANGUAGE plpgsql STABLE AS $$
BEGIN
  SELECT coalesce(array_agg(product_id) FILTER (WHERE key = query_key), '{}'), coalesce(array_agg(product_id), '{}')
  INTO exact_ids, prefix_ids
  FROM (
    SELECT product_id, key FROM search_keys WHERE key >= query_key AND key < query_key || '~'
    ORDER BY key, product_id LIMIT key_limit
  ) matched;
END $$;

CREATE FUNCTION match_folded_key_prefix(query_key text, key_limit integer) RETURNS bigint[]
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT product_id FROM search_keys
    WHERE folded_key >= fold_key(query_key) AND folded_key < fold_key(query_key) || '~'
      AND NOT starts_with(key, query_key)
    ORDER BY folded_key LIMIT key_limit);
END $$;

CREATE FUNCTION match_key_infix(query_key text, key_limit integer) RETURNS bigint[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  suffix_query tsquery := fold_key(query_key) || ':*';
BEGIN
  IF length(query_key) < 3 THEN RETURN '{}'; END IF;
  RETURN ARRAY(
    SELECT product_id
    FROM (SELECT product_id, key FROM search_keys WHERE build_suffix_vector(folded_key) @@ suffix_query LIMIT 200) matched
    ORDER BY strpos(key, query_key) = 0, length(key), key LIMIT key_limit);
END $$;

CREATE FUNCTION match_key_typo(query_key text, key_limit integer) RETURNS bigint[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  query_length integer := length(query_key);
  folded_query text := fold_key(query_key);
  transpositions text[];
BEGIN
  IF query_length NOT BETWEEN 4 AND 32 THEN RETURN '{}'; END IF;
  transpositions := list_transpositions(folded_query);
  RETURN ARRAY(
    SELECT product_id FROM search_keys
    WHERE folded_key = ANY (transpositions)
      OR ((${maskConditions.join(' OR ')}) AND levenshtein_less_equal(folded_key, folded_query, 1) <= 1)
    -- A swapped or dropped character explains the query better than one particular wrong character does.
    ORDER BY folded_key = ANY (transpositions) DESC, levenshtein(key, query_key), length(key) DESC, key
    LIMIT key_limit);
END $$;

-- For a number whose revision or bill-of-material suffix the catalog lacks or spells differently.
CREATE FUNCTION match_shortened_key(query_key text, key_limit integer) RETURNS bigint[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  product_ids bigint[] := '{}';
BEGIN
  FOR prefix_length IN REVERSE least(length(query_key) - 1, 32)..greatest(6, length(query_key) * 3 / 5) LOOP
    product_ids := (match_key_prefix(left(query_key, prefix_length), key_limit)).prefix_ids;
    EXIT WHEN product_ids <> '{}';
  END LOOP;
  RETURN product_ids;
END $$;
`;
