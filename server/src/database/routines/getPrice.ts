// The SQL functions return tables so that the planner inlines them into the calling query.
export const getPriceSql = String.raw`
-- The account's own price, else the list price less its discount. A null account gets the list price.
CREATE FUNCTION get_regular_price(for_product_id bigint, list_price_cents integer, for_account_id bigint)
RETURNS TABLE (price_cents integer) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT coalesce(
    (SELECT price_cents FROM account_prices WHERE account_id = for_account_id AND product_id = for_product_id),
    round(list_price_cents
      * (100 - coalesce((SELECT discount_percent FROM accounts WHERE id = for_account_id), 0)) / 100)::integer)
$$;

-- The promotions that lower the product's regular price at for_time, each with the stores where it does: those
-- in its scope whose local date is within its dates. The column offer is the API's Offer.
-- It is PL/pgSQL so that its joins stay out of the plan of every product query.
CREATE FUNCTION calculate_offers(
  for_product_id bigint, list_price_cents integer, for_account_id bigint, for_time timestamptz
) RETURNS TABLE (rank bigint, store_ids bigint[], is_at_every_store boolean, offer jsonb)
LANGUAGE plpgsql STABLE ROWS 1 AS $$ BEGIN RETURN QUERY
  SELECT row_number() OVER (ORDER BY discount_percent DESC, valid_to DESC, promotions.id),
    scope.store_ids, scope.is_at_every_store,
    jsonb_build_object('promotionId', promotions.id::text, 'title', title, 'validTo', valid_to,
      'discountPercent', discount_percent, 'priceCents', discounted.price_cents,
      'regularPriceCents', regular.price_cents)
  FROM promotion_products JOIN promotions ON promotions.id = promotion_id,
    get_regular_price(for_product_id, list_price_cents, for_account_id) regular,
    LATERAL (SELECT round(regular.price_cents * (100 - discount_percent) / 100)::integer AS price_cents) discounted,
    LATERAL (
      SELECT array_agg(id ORDER BY id) FILTER (WHERE is_valid) AS store_ids, bool_and(is_valid) AS is_at_every_store
      FROM (
        SELECT stores.id, (promotions.store_ids = '{}' OR stores.id = ANY(promotions.store_ids))
          AND (for_time AT TIME ZONE time_zone)::date BETWEEN valid_from AND valid_to AS is_valid
        FROM stores WHERE NOT stores.withdrawn
      ) checked_stores
    ) scope
  WHERE product_id = for_product_id AND NOT promotions.withdrawn
    AND for_time::date BETWEEN valid_from - 1 AND valid_to + 1
    AND discounted.price_cents < regular.price_cents AND scope.store_ids IS NOT NULL;
END $$;

-- A product that no promotion lists costs one index probe.
CREATE FUNCTION list_offers(
  for_product_id bigint, list_price_cents integer, for_account_id bigint, for_time timestamptz
) RETURNS TABLE (rank bigint, store_ids bigint[], is_at_every_store boolean, offer jsonb)
LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT * FROM calculate_offers(for_product_id, list_price_cents, for_account_id, for_time)
  WHERE (SELECT true FROM promotion_products WHERE product_id = for_product_id LIMIT 1)
$$;

-- The best offer at the store, if any: discounts do not add up. Without a store, only an offer that every store
-- gives applies.
CREATE FUNCTION find_offer(
  for_product_id bigint, list_price_cents integer, for_account_id bigint, for_time timestamptz, for_store_id bigint
) RETURNS TABLE (offer jsonb) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT offer FROM list_offers(for_product_id, list_price_cents, for_account_id, for_time)
  WHERE is_at_every_store OR for_store_id = ANY(store_ids)
  ORDER BY rank LIMIT 1
$$;

-- What the account pays for one unit at the store.
CREATE FUNCTION get_price(
  for_product_id bigint, list_price_cents integer, for_account_id bigint, for_time timestamptz, for_store_id bigint
) RETURNS TABLE (price_cents integer) LANGUAGE sql STABLE ROWS 1 AS $$
  SELECT coalesce(
    (SELECT (offer ->> 'priceCents')::integer
      FROM find_offer(for_product_id, list_price_cents, for_account_id, for_time, for_store_id)),
    (SELECT price_cents FROM get_regular_price(for_product_id, list_price_cents, for_account_id)))
$$;
`;
