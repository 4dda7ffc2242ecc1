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
  phrase tsquery, verbatim tsquery, conditions tsquery[], weights real[], "storeId" bigint
);

-- named_ids are the texts that match lookup.head. Each array is ordered best first, and is null when empty.
CREATE TYPE ranked_texts AS (named_ids bigint[], other_ids bigint[], verbatim_count bigint, is_truncated boolean);

-- Ranks the first text_limit texts that match the lookup.
CREATE FUNCTION rank_texts(lookup search_lookup, text_limit integer) RETURNS ranked_texts
LANGUAGE plpgsql STABLE AS $$
DECLARE
  -- For a word in the specs or category, in the description, in its first phrase or the brand, and as its head word.
  field_weights CONSTANT real[] := '{0.15, 0.35, 0.6, 1}';
  -- ts_rank averages over the operands of a query, and these factors turn that into a sum.
  alternative_count integer := (numnode(lookup.alternatives) + 1) / 2;
  preferred_count integer := (numnode(lookup.preferred) + 1) / 2;
  ranked ranked_texts;
BEGIN
  SELECT array_agg(id ORDER BY score DESC, id) FILTER (WHERE is_named),
    array_agg(id ORDER BY score DESC, id) FILTER (WHERE is_named IS NOT TRUE),
    count(*) FILTER (WHERE is_verbatim), count(*) = text_limit
  INTO ranked
  FROM (
    SELECT id, lexemes @@ lookup.head AS is_named, lexemes @@ lookup.verbatim AS is_verbatim, static_score * (
      ts_rank(field_weights, lexemes, lookup.preferred) * preferred_count * 1.5::real
      + coalesce(ts_rank(field_weights, lexemes, lookup.alternatives) * alternative_count / 2, 0)
      + CASE WHEN lexemes @@ lookup.phrase THEN 0.3::real ELSE 0 END
      + CASE WHEN lexemes @@ lookup.verbatim THEN 0.3::real ELSE 0 END) AS score
    FROM (${buildScanQuery(SCAN_KEYS, 'text_limit')}) matched
  ) scored;
  RETURN ranked;
END $$;

-- Like rank_texts, but also finds the named texts that are beyond text_limit.
CREATE FUNCTION rank_texts_by_head(lookup search_lookup, text_limit integer, product_limit integer)
RETURNS ranked_texts LANGUAGE plpgsql STABLE AS $$
DECLARE
  ranked ranked_texts := rank_texts(lookup, text_limit);
BEGIN
  -- Hundreds of "Thermostat guard" texts can fill the first scan, so a second one looks only for thermostats.
  IF ranked.is_truncated AND coalesce(cardinality(ranked.named_ids), 0) < product_limit AND lookup.head IS NOT NULL THEN
    lookup.scans[1] := lookup.scans[1] && lookup.head;
    ranked.named_ids := (rank_texts(lookup, text_limit)).named_ids;
  END IF;
  RETURN ranked;
END $$;

-- Returns the texts that match every condition of the lookup, best first.
CREATE FUNCTION match_all_conditions(lookup search_lookup, product_limit integer) RETURNS bigint[]
LANGUAGE plpgsql STABLE AS $$
DECLARE
  text_limit integer := greatest(product_limit, ${MAX_RANKED_TEXT_COUNT});
  ranked ranked_texts := rank_texts_by_head(lookup, text_limit, product_limit);
  verbatim ranked_texts;
BEGIN
  IF lookup.verbatim IS NULL OR NOT ranked.is_truncated OR ranked.verbatim_count >= product_limit THEN
    RETURN ranked.named_ids || ranked.other_ids;
  END IF;
  -- The scan reads short texts first, so it can reach text_limit before any that matches lookup.verbatim.
  lookup.scans[${SCAN_KEY_COUNT}] := coalesce(lookup.scans[${SCAN_KEY_COUNT}] && lookup.verbatim, lookup.verbatim);
  verbatim := rank_texts_by_head(lookup, text_limit, product_limit);
  RETURN ARRAY(
    SELECT id FROM unnest(verbatim.named_ids || ranked.named_ids || verbatim.other_ids || ranked.other_ids)
      WITH ORDINALITY listed (id, index)
    GROUP BY id ORDER BY min(index));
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
