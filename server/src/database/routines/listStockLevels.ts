const CURRENT_RESERVATIONS = `reservations
  WHERE product_id = for_product_id AND store_id = stores.id AND (picked_up_at < pickup_cutoff.time) IS NOT TRUE`;

const HAS_SHORTAGE = `EXISTS (SELECT FROM stock_shortages
  WHERE product_id = for_product_id AND store_id = stores.id AND is_shortage_current(stock_shortages, inventory.on_hand))`;

export const listStockLevelsSql = String.raw`
-- A shortage lasts until the count changes by anything but the units handed over since. With a count of 10 and
-- 2 found and picked up, later counts of 10 and of 8 are as wrong as the first.
CREATE FUNCTION is_shortage_current(shortage stock_shortages, on_hand integer) RETURNS boolean IMMUTABLE
  RETURN (shortage.picked_up_qty < shortage.counted_qty
    AND on_hand IN (shortage.counted_qty, shortage.counted_qty - shortage.picked_up_qty)) IS TRUE;

-- One row per store that is not withdrawn. on_hand already lacks what was picked up before pickup_cutoff_at,
-- so only the other reservations count. allocated is their sum. reserved is all that a new order cannot take: it
-- adds the units that backorders claim, and during a shortage the whole count.
CREATE FUNCTION list_stock_levels(for_product_id bigint)
RETURNS TABLE (
  store_id bigint, on_hand integer, reserved integer, updated_at timestamptz, pickup_cutoff_at timestamptz,
  is_stocked boolean, allocated integer, has_shortage boolean
) LANGUAGE sql STABLE AS $$
  -- Evaluated once for all the products of a statement.
  WITH counted_stores AS MATERIALIZED (
    SELECT id, counted_at, margin_minutes FROM stores LEFT JOIN stock_snapshots ON store_id = id WHERE NOT withdrawn
  )
  SELECT stores.id, coalesce(inventory.on_hand, 0),
    -- Most products have no reservation or shortage; these two probes then save two per store.
    CASE WHEN EXISTS (SELECT FROM reservations WHERE product_id = for_product_id)
      OR EXISTS (SELECT FROM stock_shortages WHERE product_id = for_product_id)
    THEN (
      SELECT greatest(sum(qty), least(coalesce(inventory.on_hand, 0),
        CASE WHEN ${HAS_SHORTAGE} THEN inventory.on_hand ELSE coalesce(sum(qty + backordered_qty), 0) END))::integer
      FROM ${CURRENT_RESERVATIONS})
    ELSE 0 END,
    latest_count.time, pickup_cutoff.time,
    -- Null without an inventory row, so a filter on it reads only the stores that have one.
    inventory.on_hand > 0,
    (SELECT coalesce(sum(qty), 0)::integer FROM ${CURRENT_RESERVATIONS}), ${HAS_SHORTAGE}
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
