import { range } from 'es-toolkit';
import { TEXT_TIER_CONDITIONS } from '../../../migrations/0007_search/indexTables';

/** The number of matching texts that are scored. It bounds the time of a query that matches thousands. */
const MAX_RANKED_TEXT_COUNT = 64;
/** The number of texts that one index scan tests against a filter. */
const MAX_SCANNED_TEXT_COUNT = 2000;

/**
 * GIN evaluates a whole tsquery for each candidate, but skips ahead between separate scan keys. So up to this many
 * conditions are passed to it separately.
 */
export const SCAN_KEY_COUNT = 4;

/** Selects up to `limit` texts that match each of `scanKeys` and the lookup's filters, from the best tier on. */
function buildScanQuery(scanKeys: string[], limit: string): string {
  const scanCondition = scanKeys.map((scanKey) => `lexemes @@ ${scanKey}`).join(' AND ');
  const tierQueries = TEXT_TIER_CONDITIONS.map(
    (tierCondition) => `SELECT * FROM search_texts WHERE ${scanCondition} AND ${tierCondition}`,
  );
  return `
    SELECT * FROM (${tierQueries.join(' UNION ALL ')} LIMIT ${MAX_SCANNED_TEXT_COUNT}) scanned
    WHERE (lexemes @@ lookup.filter) IS NOT FALSE AND (lookup."storeId" IS NULL OR (
      SELECT true FROM search_text_products JOIN inventory USING (product_id)
      WHERE text_id = scanned.id AND store_id = lookup."storeId" AND on_hand > 0 LIMIT 1))
    LIMIT ${limit}`;
}

/** A lookup with fewer keys repeats its first, which is the rarest. */
const SCAN_KEYS = range(1, SCAN_KEY_COUNT + 1).map(
  (index) => `coalesce(lookup.scans[${index}], lookup.scans[1])`,
);

export const descriptionSearchSql = String.raw`
-- The members of a Lookup (search/lookup.ts) that the database needs.
CREATE TYPE search_lookup AS (
  key text, depth text, scans tsquery[], filter tsquery, head tsquery, alternatives tsquery, preferred tsquery,
  phrase tsquery, hint tsquery, conditions tsquery[], weights real[], "storeId" bigint
);

-- Ranks the texts that match the lookup. named_count of them are what the query names, and those come first.
CREATE FUNCTION rank_texts(lookup search_lookup, text_limit integer, OUT text_ids bigint[], OUT named_count integer)
LANGUAGE plpgsql STABLE AS $$
DECLARE
  -- For a word in the specs or category, in the description, in its first phrase or the brand, and as its head word.
  field_weights CONSTANT real[] := '{0.15, 0.35, 0.6, 1}';
  -- ts_rank averages over the operands of a query, and these factors turn that into a sum.
  alternative_count integer := (numnode(lookup.alternatives) + 1) / 2;
  preferred_count integer := (numnode(lookup.preferred) + 1) / 2;
BEGIN
  SELECT array_agg(id ORDER BY is_named DESC, score DESC, id), count(*) FILTER (WHERE is_named)
  INTO text_ids, named_count
  FROM (
    SELECT id, lexemes @@ lookup.head AS is_named, static_score * (
      ts_rank(field_weights, lexemes, lookup.preferred) * preferred_count * 1.5::real
      + coalesce(ts_rank(field_weights, lexemes, lookup.alternatives) * alternative_count / 2, 0)
      + CASE WHEN lexemes @@ lookup.phrase THEN 0.3::real ELSE 0 END
      + CASE WHEN lexemes @@ lookup.hint THEN 0.3::real ELSE 0 END) AS score
    FROM (${buildScanQuery(SCAN_KEYS, 'text_limit')}) matched
  ) scored;
END $$;

-- Returns the texts that match every condition of the lookup, best first.
CREATE FUNCTION match_all_conditions(lookup search_lookup, product_limit integer) RETURNS bigint[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
  text_limit integer := greatest(product_limit, ${MAX_RANKED_TEXT_COUNT});
  ranked record := rank_texts(lookup, text_limit);
BEGIN
  -- Hundreds of "Thermostat guard" texts can fill the first scan, so a second one looks only for thermostats.
  IF cardinality(ranked.text_ids) = text_limit AND ranked.named_count < product_limit AND lookup.head IS NOT NULL THEN
    lookup.scans[1] := lookup.scans[1] && lookup.head;
    RETURN (rank_texts(lookup, text_limit)).text_ids || ranked.text_ids[ranked.named_count + 1:];
  END IF;
  RETURN ranked.text_ids;
END $$;

-- Returns the texts that match the most important of the conditions, whose weights add up to at most 1. Each of
-- lookup.scans supplies candidates. A text counts when it is what the query names, or has a third of the weight.
CREATE FUNCTION match_some_conditions(lookup search_lookup) RETURNS bigint[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    WITH candidate AS (
      SELECT DISTINCT ON (id) matched.*, coalesce(lexemes @@ lookup.head, false) AS is_named
      FROM unnest(lookup.scans) scan, LATERAL (${buildScanQuery(['scan'], String(MAX_RANKED_TEXT_COUNT / 2))}) matched
    ), scored AS (
      SELECT id, static_score, (matched_weight + name_weight / 2) * CASE WHEN is_named THEN 1.3 ELSE 1 END AS score
      FROM candidate, ts_filter(lexemes, '{a,b}') name_lexemes, LATERAL (
        SELECT sum(weight) AS matched_weight, sum(weight * (name_lexemes @@ condition)::integer) AS name_weight
        FROM unnest(lookup.conditions, lookup.weights) weighted (condition, weight) WHERE lexemes @@ condition
      ) coverage
      WHERE matched_weight >= CASE WHEN is_named THEN 0 ELSE 0.35 END
    )
    SELECT id FROM scored WHERE score >= (SELECT max(score) * 0.6 FROM scored)
    ORDER BY score * sqrt(static_score) DESC, id);
END $$;
`;
