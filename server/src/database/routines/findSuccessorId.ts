export const findSuccessorIdSql = String.raw`
-- The end of a supersession chain, given the product's superseded_by_id. A cycle ends before it repeats.
CREATE FUNCTION find_successor_id(for_product_id bigint, next_id bigint) RETURNS bigint
LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
  chain bigint[] := ARRAY[for_product_id];
BEGIN
  WHILE next_id <> ALL (chain) LOOP
    chain := chain || next_id;
    next_id := (SELECT superseded_by_id FROM products WHERE id = next_id);
  END LOOP;
  RETURN nullif(chain[cardinality(chain)], for_product_id);
END $$;
`;
