export const routinesMigration = String.raw`
-- The version of the routines and of each derived index that the database holds.
CREATE TABLE derived_objects (name text PRIMARY KEY, version text NOT NULL, drop_sql text);

-- These move to database/routines.
DROP FUNCTION delete_staff_notifications, count_search_terms, index_changed_products, index_changed_compressors CASCADE;
DROP FUNCTION find_successor_id, get_price, list_stock_levels, is_integer, list_number_values, split_terms,
  split_phrase, list_term_parts, join_terms, add_search_synonyms, build_lexemes, refresh_search_index,
  list_transpositions, match_key_prefix, match_folded_key_prefix, match_key_infix, match_key_typo,
  match_shortened_key, list_corrections, list_completions, list_compound_splits, look_up_term, expand_terms,
  rank_texts, match_conditions, match_most_conditions, parse_term_query, filter_by_words, match_described_number,
  match_described_partial_number, search_products;
DROP VIEW search_sources;
DROP TYPE term_query;
`;
