export const synonymsSql = String.raw`
-- Makes a query for any of the comma-separated phrases also find each of the comma-separated alternatives.
CREATE FUNCTION add_search_synonyms(phrases text, alternatives text) RETURNS void LANGUAGE sql AS $$
  INSERT INTO synonyms (phrase, alternatives)
  SELECT phrase, others
  FROM regexp_split_to_table(trim(phrases), '\s*,\s*') phrase,
    array_remove(regexp_split_to_array(trim(add_search_synonyms.alternatives), '\s*,\s*'), phrase) others
  WHERE others <> '{}'
  EXCEPT SELECT phrase, synonyms.alternatives FROM synonyms
$$;

CREATE FUNCTION renew_vocabulary_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE search_vocabulary SET version = DEFAULT;
  RETURN NULL;
END $$;
CREATE TRIGGER renew_vocabulary_version AFTER INSERT OR UPDATE OR DELETE ON synonyms
  EXECUTE FUNCTION renew_vocabulary_version();
`;
