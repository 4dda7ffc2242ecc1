export const synonymsSql = String.raw`
-- Makes a query for any of the comma-separated phrases also find each of the comma-separated alternatives.
CREATE FUNCTION add_search_synonyms(phrases text, alternatives text) RETURNS void LANGUAGE sql AS $$
  INSERT INTO search_synonyms
  SELECT array_to_string(split_phrase(phrase), ' '), split_phrase(alternative)
  FROM string_to_table(phrases, ',') phrase, string_to_table(alternatives, ',') alternative
  WHERE split_phrase(phrase) <> split_phrase(alternative)
  ON CONFLICT DO NOTHING
$$;
`;
