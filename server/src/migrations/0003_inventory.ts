export const inventoryMigration = String.raw`
-- No foreign keys: the importer takes both ids from a join, and products and stores are never deleted.
CREATE TABLE inventory (
  product_id bigint NOT NULL,
  store_id bigint NOT NULL,
  on_hand integer NOT NULL CHECK (on_hand >= 0),
  -- Set by a partial import. A full snapshot's time is in stock_snapshots.
  counted_at timestamptz,
  PRIMARY KEY (product_id, store_id)
) WITH (fillfactor = 90);

CREATE TABLE stock_snapshots (
  store_id bigint PRIMARY KEY REFERENCES stores,
  counted_at timestamptz NOT NULL
);

-- order_id has no foreign key, because a picked-up order's reservation outlives the deletion of its user.
CREATE TABLE reservations (
  order_id bigint NOT NULL,
  product_id bigint NOT NULL,
  store_id bigint NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  picked_up_at timestamptz,
  PRIMARY KEY (order_id, product_id)
);
CREATE INDEX reservations_stock ON reservations (product_id, store_id);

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
