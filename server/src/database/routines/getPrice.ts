// The SQL functions return tables so that the planner inlines them into the calling query.
export const getPriceSql = String.raw`
CREATE FUNCTION apply_discount(price_cents integer, discount_percent numeric) RETURNS integer IMMUTABLE
  RETURN round(price_cents * (100 - discount_percent) / 100)::integer;

-- The account's own price, else the list price less its discount. A null account gets the list price.
CREATE FUNCTION get_regular_price(for_product_id bigint, list_price_cents integer, for_account_id bigint)
RETURNS TABLE (price_cents integer) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT coalesce(
    (SELECT price_cents FROM account_prices WHERE account_id = for_account_id AND product_id = for_product_id),
    apply_discount(list_price_cents, coalesce((SELECT discount_percent FROM accounts WHERE id = for_account_id), 0)))
$$;

-- The discounts that apply somewhere at for_time, by promotion id. storeIds holds the stores in scope whose local
-- date is within the promotion's dates, and is empty if that is every store.
CREATE FUNCTION get_current_discounts(for_time timestamptz) RETURNS jsonb LANGUAGE plpgsql STABLE AS $$
BEGIN RETURN (
  WITH store_dates AS MATERIALIZED (
    SELECT id, (for_time AT TIME ZONE time_zone)::date AS local_date FROM stores WHERE NOT withdrawn
  )
  SELECT jsonb_object_agg(promotions.id, jsonb_build_object('promotionId', promotions.id::text, 'title', title,
    'validTo', valid_to, 'discountPercent', discount_percent,
    'storeIds', CASE WHEN is_at_every_store THEN '{}' ELSE valid_store_ids END))
  FROM promotions, LATERAL (
    SELECT array_agg(id::text) FILTER (WHERE is_valid) AS valid_store_ids, bool_and(is_valid) AS is_at_every_store
    FROM (
      SELECT id, (store_ids = '{}' OR id = ANY(store_ids)) AND local_date BETWEEN valid_from AND valid_to AS is_valid
      FROM store_dates
    ) checked_stores
  ) scope
  WHERE NOT promotions.withdrawn AND discount_percent IS NOT NULL AND valid_store_ids IS NOT NULL
    AND for_time::date BETWEEN valid_from - 1 AND valid_to + 1);
END $$;

-- The offers that lower the product's regular price at some store. The subquery around get_current_discounts makes
-- it run once for all products of a statement, and only if a promotion lists one of them.
CREATE FUNCTION list_offers(
  for_product_id bigint, list_price_cents integer, for_account_id bigint, for_time timestamptz
) RETURNS TABLE (price_cents integer, promotion_id bigint, offer jsonb) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT price_cents, promotion_id,
    discount || jsonb_build_object('priceCents', price_cents, 'regularPriceCents', regular_price_cents)
  FROM (
    SELECT promotion_id, (SELECT get_current_discounts(for_time)) -> promotion_id::text AS discount,
      (SELECT price_cents FROM get_regular_price(for_product_id, list_price_cents, for_account_id)) AS regular_price_cents
    FROM promotion_products WHERE product_id = for_product_id
    OFFSET 0 -- Keeps the planner from copying both subqueries into each use of their columns.
  ) listed,
    LATERAL (
      SELECT apply_discount(regular_price_cents, (discount -> 'discountPercent')::numeric) AS price_cents
    ) discounted
  WHERE price_cents < regular_price_cents
$$;
`;
