export const getPriceSql = String.raw`
-- The account's own price, else the list price less its discount. A null account gets the list price.
-- It returns a table so that the planner inlines it into a lateral join.
CREATE FUNCTION get_price(for_product_id bigint, list_price_cents integer, for_account_id bigint)
RETURNS TABLE (price_cents integer) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT coalesce(
    (SELECT price_cents FROM account_prices WHERE account_id = for_account_id AND product_id = for_product_id),
    round(list_price_cents
      * (100 - coalesce((SELECT discount_percent FROM accounts WHERE id = for_account_id), 0)) / 100)::integer)
$$;
`;
