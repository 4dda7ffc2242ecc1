import { range } from 'es-toolkit';
import { TEXT_TIER_CONDITIONS } from '../../../migrations/0007_search/indexTables';

/** The number of matching texts that are scored. It bounds the time of a query that matches thousands. */
const MAX_RANKED_TEXT_COUNT = 64;
const MAX_TERM_COUNT = 16;

/**
 * GIN evaluates a whole tsquery for each candidate, but skips ahead between separate scan keys. So the conditions
 * of a query are distributed over this many keys.
 */
const SCAN_KEY_COUNT = 4;

const scanCondition = range(SCAN_KEY_COUNT)
  .map((index) => `lexemes @@ scan_keys[${index}]`)
  .join(' AND ');
const matchingTextsQuery = TEXT_TIER_CONDITIONS.map(
  (tierCondition) => `SELECT * FROM search_texts WHERE ${scanCondition} AND ${tierCondition}`,
).join(' UNION ALL ');

export const descriptionSearchSql = String.raw`
-- Returns the products whose text satisfies all conditions, best first.
CREATE FUNCTION rank_texts(conditions text[], query term_query, product_limit integer) RETURNS bigint[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
  weights CONSTANT real[] := '{0.15, 0.35, 0.6, 1}';
  any_alternative tsquery := replace(join_terms(query.conditions, '|'), '&', '|');
  any_preferred_term tsquery := replace(join_terms(query.preferred_terms, '|'), '&', '|');
  phrase tsquery := replace(join_terms(query.preferred_terms, '<->'), '&', '<->');
  -- ts_rank averages over the operands of a query, and these factors turn that into a sum.
  alternative_count integer := (numnode(any_alternative) + 1) / 2;
  preferred_term_count integer := (numnode(any_preferred_term) + 1) / 2;
  scan_keys tsquery[];
  condition tsquery;
BEGIN
  -- Conditions repeat until each key has one.
  FOR index IN 0..greatest(cardinality(conditions), ${SCAN_KEY_COUNT}) - 1 LOOP
    condition := conditions[index % cardinality(conditions) + 1];
    scan_keys[index % ${SCAN_KEY_COUNT}] := coalesce(scan_keys[index % ${SCAN_KEY_COUNT}] && condition, condition);
  END LOOP;
  RETURN ARRAY(
    SELECT product_id
    FROM (
      SELECT id FROM (${matchingTextsQuery} LIMIT ${MAX_RANKED_TEXT_COUNT}) matched
      ORDER BY static_score * (
        ts_rank(weights, lexemes, any_alternative) * alternative_count / 2
        + ts_rank(weights, lexemes, any_preferred_term) * preferred_term_count
        + CASE WHEN lexemes @@ phrase THEN 0.3::real ELSE 0 END) DESC, id
      LIMIT product_limit
    ) ranked, LATERAL (
      SELECT product_id FROM search_text_products WHERE text_id = ranked.id ORDER BY product_id LIMIT product_limit
    ) linked
    LIMIT product_limit);
END $$;

-- Returns the products that satisfy all conditions. Those that are what the query names come first.
CREATE FUNCTION match_conditions(conditions text[], query term_query, product_limit integer) RETURNS bigint[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
  product_ids bigint[];
BEGIN
  IF query.unknown_term_count IS DISTINCT FROM 0 THEN RETURN '{}'; END IF;
  IF query.head_condition IS NULL THEN RETURN rank_texts(conditions, query, product_limit); END IF;
  product_ids := rank_texts(conditions || query.head_condition, query, product_limit);
  IF cardinality(product_ids) >= product_limit THEN RETURN product_ids; END IF;
  RETURN product_ids
    || rank_texts(conditions || ('!' || query.head_condition), query, product_limit - cardinality(product_ids));
END $$;

-- Returns products of the kind that the query names, ignoring its unknown terms and as few others as possible:
-- one, or in a long query two adjacent ones. A word goes before a number, and a later term before an earlier one.
CREATE FUNCTION match_most_conditions(query term_query, product_limit integer) RETURNS bigint[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
  conditions text[] := query.conditions;
  kept_conditions text[];
  product_ids bigint[] := '{}';
BEGIN
  FOR kept_conditions IN
    SELECT conditions[:index - 1] || conditions[index + omitted_count:]
    FROM generate_series(0, least(2, cardinality(conditions) / 2)) omitted_count,
      generate_series(1, cardinality(conditions) - omitted_count + 1) index
    WHERE omitted_count > 0 OR (index = 1 AND query.unknown_term_count > 0)
    ORDER BY omitted_count, is_word(substr(conditions[index], 2, 1)) DESC, index DESC LIMIT 10
  LOOP
    product_ids := rank_texts(kept_conditions || query.head_condition, query, product_limit);
    EXIT WHEN product_ids <> '{}';
  END LOOP;
  RETURN product_ids;
END $$;

-- Returns null when the catalog cannot match input: when it lacks over half of the terms of several words, or
-- any term of a single word such as B10754-4.
CREATE FUNCTION parse_term_query(input text) RETURNS term_query LANGUAGE plpgsql STABLE AS $$
DECLARE
  terms text[] := (split_phrase(input))[:${MAX_TERM_COUNT}];
BEGIN
  RETURN expand_terms(terms, CASE WHEN input LIKE '% %' THEN cardinality(terms) / 2 ELSE 0 END);
END $$;

-- Keeps those of product_ids whose text has all of words.
CREATE FUNCTION filter_by_words(product_ids bigint[], words text[]) RETURNS bigint[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  query term_query;
  condition tsquery;
BEGIN
  IF product_ids = '{}' THEN RETURN '{}'; END IF;
  query := parse_term_query(array_to_string(words, ' '));
  condition := CASE WHEN query.unknown_term_count = 0 THEN join_terms(query.conditions, '&') END;
  RETURN ARRAY(
    SELECT candidate_id FROM unnest(product_ids) candidate_id
    WHERE condition @@ (
      SELECT lexemes FROM search_texts
      WHERE id = (SELECT text_id FROM search_text_products WHERE product_id = candidate_id)));
END $$;
`;
