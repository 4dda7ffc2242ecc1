export const listStockLevelsSql = String.raw`
-- One row per store that is not withdrawn. A picked-up reservation counts until a later count of the product.
CREATE FUNCTION list_stock_levels(for_product_id bigint)
RETURNS TABLE (store_id bigint, on_hand integer, reserved integer, updated_at timestamptz, is_stocked boolean)
LANGUAGE sql STABLE AS $$
  -- Evaluated once for all the products of a statement.
  WITH counted_stores AS MATERIALIZED (
    SELECT id, counted_at FROM stores LEFT JOIN stock_snapshots ON store_id = id WHERE NOT withdrawn
  )
  SELECT stores.id, coalesce(inventory.on_hand, 0),
    -- Most products have no reservation; this one probe then saves a probe per store.
    CASE WHEN EXISTS (SELECT FROM reservations WHERE product_id = for_product_id) THEN
      (SELECT coalesce(sum(qty), 0)::integer FROM reservations
        WHERE product_id = for_product_id AND store_id = stores.id
          AND (greatest(inventory.counted_at, stores.counted_at) > picked_up_at) IS NOT TRUE)
    ELSE 0 END,
    greatest(inventory.counted_at, stores.counted_at),
    -- Null without an inventory row, so a filter on it reads only the stores that have one.
    inventory.on_hand > 0
  FROM counted_stores stores
  LEFT JOIN inventory ON inventory.product_id = for_product_id AND inventory.store_id = stores.id
$$;
`;
