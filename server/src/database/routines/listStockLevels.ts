export const listStockLevelsSql = String.raw`
-- One row per store that is not withdrawn. on_hand already lacks what was picked up before pickup_cutoff_at,
-- so only the other reservations count.
CREATE FUNCTION list_stock_levels(for_product_id bigint)
RETURNS TABLE (
  store_id bigint, on_hand integer, reserved integer, updated_at timestamptz, pickup_cutoff_at timestamptz,
  is_stocked boolean
) LANGUAGE sql STABLE AS $$
  -- Evaluated once for all the products of a statement.
  WITH counted_stores AS MATERIALIZED (
    SELECT id, counted_at, margin_minutes FROM stores LEFT JOIN stock_snapshots ON store_id = id WHERE NOT withdrawn
  )
  SELECT stores.id, coalesce(inventory.on_hand, 0),
    -- Most products have no reservation; this one probe then saves a probe per store.
    CASE WHEN EXISTS (SELECT FROM reservations WHERE product_id = for_product_id) THEN
      (SELECT coalesce(sum(qty), 0)::integer FROM reservations
        WHERE product_id = for_product_id AND store_id = stores.id AND (picked_up_at < pickup_cutoff.time) IS NOT TRUE)
    ELSE 0 END,
    latest_count.time, pickup_cutoff.time,
    -- Null without an inventory row, so a filter on it reads only the stores that have one.
    inventory.on_hand > 0
  FROM counted_stores stores
  LEFT JOIN inventory ON inventory.product_id = for_product_id AND inventory.store_id = stores.id,
  LATERAL (
    SELECT CASE WHEN inventory.skipped THEN inventory.counted_at
      ELSE greatest(inventory.counted_at, stores.counted_at) END
  ) latest_count (time),
  LATERAL (
    SELECT latest_count.time - make_interval(mins =>
      CASE WHEN latest_count.time = stores.counted_at THEN stores.margin_minutes ELSE inventory.margin_minutes END)
  ) pickup_cutoff (time)
$$;
`;
