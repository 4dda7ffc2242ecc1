export const queryExpansionSql = String.raw`
-- The catalog's words that are closest to word: one edit away, or two from 7 letters on. From 5 letters on, two
-- edits also count between words that sound alike: "vacume" and "vacuum".
CREATE FUNCTION list_corrections(word text, min_text_count integer) RETURNS text[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  max_distance integer := CASE WHEN length(word) >= 5 AND min_text_count = 0 THEN 2 ELSE 1 END;
  transpositions text[] := list_transpositions(word);
BEGIN
  RETURN ARRAY(
    SELECT term
    FROM (
      SELECT term
      FROM (
        -- With OR, the generic plan reads one index in full.
        SELECT * FROM search_terms WHERE left(term, 1) = left(word, 1)
        UNION ALL
        SELECT * FROM search_terms WHERE right(term, 3) = right(word, 3) AND left(term, 1) <> left(word, 1)
      ) neighbor
      WHERE is_word(term) AND length(term) BETWEEN length(word) - max_distance AND length(word) + max_distance
        AND text_count >= min_text_count
      UNION ALL
      -- A catalog that only abbreviates a word still has it as a synonym.
      SELECT DISTINCT phrase FROM search_synonyms
      WHERE phrase >= left(word, 2) AND phrase < left(word, 2) || '~' AND is_word(phrase) AND min_text_count = 0
    ) candidate, LATERAL (
      SELECT CASE WHEN term = ANY (transpositions) THEN 1 ELSE levenshtein_less_equal(term, word, max_distance) END
    ) edit (distance)
    WHERE distance BETWEEN 1 AND max_distance
      AND (distance = 1 OR length(word) >= 7 OR metaphone(term, 8) = metaphone(word, 8))
    ORDER BY distance FETCH FIRST ROW WITH TIES);
END $$;

CREATE FUNCTION list_completions(prefix text) RETURNS text[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT term FROM search_terms WHERE term > prefix AND term < prefix || '~' ORDER BY text_count DESC, term LIMIT 8);
END $$;

-- Reads "heatpump" as "heat&pump".
CREATE FUNCTION list_compound_splits(word text) RETURNS text[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT left(word, split_index) || '&' || substr(word, split_index + 1)
    FROM generate_series(1, length(word) - 3) split_index
    WHERE (SELECT true FROM search_terms WHERE term = substr(word, split_index + 1))
      AND (SELECT true FROM search_terms WHERE term = left(word, split_index)));
END $$;

-- What else satisfies terms[term_index]: another form of the word ("tube" for "tubing"), its compound with a
-- neighbor ("multimeter" for "multi meter"), and the synonyms of each phrase that it is part of.
CREATE FUNCTION look_up_term(terms text[], term_index integer,
  OUT term_text_count integer, OUT word_forms text[], OUT synonyms text[]) LANGUAGE plpgsql STABLE AS $$
DECLARE
  query_term text := terms[term_index];
  stems text[] := ARRAY[stem_term(query_term)];
  phrases text[] := '{}';
BEGIN
  IF query_term COLLATE "C" ~ '^\d*[a-z]' THEN
    stems := stems || stem_term(terms[term_index - 1] || query_term) || stem_term(query_term || terms[term_index + 1]);
  END IF;
  FOR first_index IN greatest(1, term_index - 2)..term_index LOOP
    FOR last_index IN term_index..least(cardinality(terms), first_index + 2) LOOP
      phrases := phrases || array_to_string(terms[first_index:last_index], ' ');
    END LOOP;
  END LOOP;
  SELECT coalesce(max(text_count) FILTER (WHERE term = query_term), 0), array_agg(term) FILTER (WHERE term <> query_term),
    ARRAY(SELECT array_to_string(alternative, '&') FROM search_synonyms WHERE phrase = ANY (phrases))
  INTO term_text_count, word_forms, synonyms
  FROM search_terms WHERE stem = ANY (stems);
END $$;

CREATE TYPE term_query AS (
  -- tsquery text, one element per term that the catalog knows in some form.
  conditions text[],
  -- The same, with units optional and the last term as any prefix.
  loose_conditions text[],
  unknown_term_count integer,
  -- Matches the products whose head word the query names.
  head_condition text,
  -- The terms as typed, or as corrected or completed when the catalog lacks them.
  preferred_terms text[]
);

CREATE FUNCTION expand_terms(terms text[], max_unknown_term_count integer) RETURNS term_query
LANGUAGE plpgsql STABLE AS $$
DECLARE
  expansion term_query := ROW('{}', '{}', 0, NULL, '{}');
  term text COLLATE "C";
  is_last boolean;
  entry record;
  readings text[];
  correction text;
  alternatives text[];
  alternative text;
  head_words text[] := '{}';
BEGIN
  FOR term_index IN 1..cardinality(terms) LOOP
    term := terms[term_index];
    is_last := term_index = cardinality(terms);
    entry := look_up_term(terms, term_index);
    alternatives := entry.word_forms || entry.synonyms;
    readings := '{}';
    IF entry.term_text_count > 0 OR entry.synonyms <> '{}' OR list_term_parts(term) <> ARRAY[term] THEN
      readings := ARRAY[term];
      IF is_last AND is_word(term) THEN alternatives := alternatives || list_completions(term); END IF;
    ELSIF is_last OR term >= 'a' THEN
      readings := list_completions(term);
    END IF;

    -- A rare word is corrected too, to a far more common one: catalogs have typos of their own.
    IF is_word(term) AND length(term) BETWEEN 4 AND 24 AND entry.synonyms = '{}'
      AND (readings = '{}' OR (entry.term_text_count BETWEEN 1 AND 2 AND length(term) >= 6))
    THEN
      IF readings = '{}' THEN readings := list_compound_splits(term); END IF;
      FOREACH correction IN ARRAY (list_corrections(term, entry.term_text_count * 3))[:4] LOOP
        terms[term_index] := correction;
        entry := look_up_term(terms, term_index);
        readings := readings || correction;
        alternatives := alternatives || entry.synonyms;
      END LOOP;
    END IF;

    IF readings || alternatives = '{}' THEN
      expansion.unknown_term_count := expansion.unknown_term_count + 1;
      IF expansion.unknown_term_count > max_unknown_term_count THEN RETURN NULL; END IF;
      CONTINUE;
    END IF;
    -- Catalogs often leave out the inch, and technicians a filter's depth.
    IF term LIKE '%#inch' THEN alternatives := alternatives || split_part(term, '#', 1); END IF;
    IF term LIKE '__*__' THEN alternatives := alternatives || list_completions(term); END IF;
    alternatives := readings || alternatives;
    expansion.conditions := expansion.conditions || join_terms(alternatives, '|');
    expansion.loose_conditions := expansion.loose_conditions || join_terms(alternatives
      || concat(array_to_string(list_term_parts(split_part(term, '#', 1)), '&'), CASE WHEN is_last THEN ':*' END), '|');
    expansion.preferred_terms := expansion.preferred_terms || join_terms(coalesce(nullif(readings, '{}'), alternatives), '|');
    FOREACH alternative IN ARRAY readings || entry.word_forms || entry.synonyms LOOP
      IF is_word(split_part(alternative, '&', -1)) THEN
        head_words := head_words || ('^' || split_part(alternative, '&', -1));
      END IF;
    END LOOP;
  END LOOP;
  IF expansion.conditions = '{}' THEN RETURN NULL; END IF;
  IF head_words <> '{}' THEN
    expansion.head_condition := join_terms(
      ARRAY(SELECT search_terms.term FROM search_terms WHERE search_terms.term = ANY (head_words)), '|');
  END IF;
  RETURN expansion;
END $$;
`;
