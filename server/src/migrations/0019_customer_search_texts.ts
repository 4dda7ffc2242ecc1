export const customerSearchTextsMigration = String.raw`
-- unaccent is only STABLE because its rules file can change. A generated column needs an IMMUTABLE function.
ALTER FUNCTION normalize_order_text IMMUTABLE;

-- What the order search compares. It is stored, so that a search need not normalize every row.
ALTER TABLE users ADD search_text text NOT NULL
  GENERATED ALWAYS AS (normalize_order_text(coalesce(name, email) || chr(10) || coalesce(phone, ''))) STORED;
ALTER TABLE accounts ADD search_text text NOT NULL
  GENERATED ALWAYS AS (normalize_order_text(name || chr(10) || account_no)) STORED;
`;
