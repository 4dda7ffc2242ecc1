export const pickupsMigration = String.raw`
CREATE EXTENSION IF NOT EXISTS unaccent;

-- origin holds the row's own table oid and transaction id. A restore changes both, which shows that it happened.
CREATE TABLE restore_marker (origin text, written_at timestamptz NOT NULL);
-- A dump of 1.0.0 has no marker, but its restore writes the orders and the migration records in one transaction.
INSERT INTO restore_marker
SELECT CASE WHEN (SELECT xmin FROM orders ORDER BY id DESC LIMIT 1)
  = (SELECT xmin FROM kysely_migration WHERE name = '0001_catalog') THEN 'restored' END, now();

ALTER TABLE order_lines
  ADD short_qty integer NOT NULL DEFAULT 0 CHECK (short_qty BETWEEN 0 AND backordered_qty),
  ADD picked_qty integer CHECK (picked_qty BETWEEN 0 AND qty),
  ADD expected_date date,
  ADD ordered_at timestamptz,
  ADD substitute jsonb,
  ADD replaces_part_no text,
  ADD lookup jsonb,
  ADD warranty_serial text;

-- Release 1.0.0 recorded every pickup as complete.
UPDATE order_lines SET ordered_at = submitted_at,
  picked_qty = CASE state WHEN 'ready' THEN qty - backordered_qty WHEN 'picked_up' THEN qty END
FROM orders WHERE orders.id = order_id;

ALTER TABLE orders
  -- Set on an order that continues another, such as 1042-2. Any other order's number is its id.
  ADD continued_number text,
  -- The linked orders belong to one user and are deleted together, so they need no foreign keys.
  ADD previous_order_id bigint,
  ADD next_order_id bigint,
  -- Derived from the lines on each write, as totals is.
  ADD fulfillment jsonb,
  ADD erp_number text,
  ADD picked_up_at timestamptz,
  ADD stock_held_since timestamptz,
  ADD backorder_filled_at timestamptz,
  ADD reminded_at timestamptz,
  ADD is_revocation_reported boolean NOT NULL DEFAULT false;

UPDATE orders SET picked_up_at = CASE state WHEN 'picked_up' THEN updated_at END,
  (fulfillment, stock_held_since) = (
    SELECT jsonb_build_object('orderedQty', coalesce(sum(qty), 0),
        'pickedQty', coalesce(sum(coalesce(picked_qty, qty - backordered_qty)), 0),
        'backorderedQty', coalesce(sum(backordered_qty), 0), 'expectedDate', NULL,
        'hasShortLine', count(short_note) > 0, 'hasPendingSubstitute', false, 'hasWarrantyLine', false),
      min(ordered_at) FILTER (WHERE qty > backordered_qty)
    FROM order_lines WHERE order_id = orders.id);
ALTER TABLE orders ALTER fulfillment SET NOT NULL;

-- Null for an event that a job caused.
ALTER TABLE order_events ALTER actor_user_id DROP NOT NULL;

-- backordered_qty claims arriving stock, in the sequence of ordered_at.
ALTER TABLE reservations
  ADD backordered_qty integer NOT NULL DEFAULT 0 CHECK (backordered_qty >= 0),
  ADD ordered_at timestamptz,
  DROP CONSTRAINT reservations_qty_check,
  ADD CHECK (qty >= 0);
CREATE INDEX reservations_backordered ON reservations (product_id, store_id) WHERE backordered_qty > 0;

INSERT INTO reservations (order_id, product_id, store_id, qty, backordered_qty, ordered_at)
SELECT order_id, product_id, store_id, qty - backordered_qty, backordered_qty, ordered_at
FROM order_lines JOIN orders ON orders.id = order_id WHERE state_group = 'active'
ON CONFLICT (order_id, product_id)
  DO UPDATE SET backordered_qty = excluded.backordered_qty, ordered_at = excluded.ordered_at;

-- A count that a short pick contradicts. picked_up_qty is what has been handed over since that count.
CREATE TABLE stock_shortages (
  product_id bigint NOT NULL,
  store_id bigint NOT NULL,
  counted_qty integer NOT NULL,
  picked_up_qty integer NOT NULL,
  reported_at timestamptz NOT NULL,
  PRIMARY KEY (product_id, store_id)
);

-- The picked-up orders of deleted users, as the order webhook sends them: without personal data.
CREATE TABLE pickup_records (
  order_id bigint PRIMARY KEY,
  picked_up_at timestamptz NOT NULL,
  erp_order json NOT NULL
);

-- Drops case, accents, spaces and punctuation, and keeps line breaks: "Peña, Job #7" becomes "penajob7".
CREATE FUNCTION normalize_order_text(input text) RETURNS text STABLE STRICT
  RETURN regexp_replace(lower(unaccent('unaccent', input)) COLLATE "C", '[[:punct:] ]+', '', 'g');

-- One row per submitted order. A search reads all rows of a store, so they are kept apart from the wide orders.
CREATE TABLE order_search_texts (
  order_id bigint PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
  store_id bigint NOT NULL,
  user_id bigint NOT NULL,
  account_id bigint NOT NULL,
  text text NOT NULL
);
INSERT INTO order_search_texts
SELECT id, store_id, user_id, account_id, normalize_order_text(concat_ws(E'\n', id, po_name,
  (SELECT string_agg(part_no || E'\n' || description, E'\n') FROM order_lines WHERE order_id = orders.id)))
FROM orders WHERE submitted_at IS NOT NULL;
CREATE INDEX order_search_texts_store ON order_search_texts (store_id, order_id);
`;
