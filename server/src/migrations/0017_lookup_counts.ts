export const lookupCountsMigration = String.raw`
-- Daily counts of cross-references, and of searches that found nothing. They hold no user and no time of day.
CREATE TABLE lookup_counts (
  kind text NOT NULL CHECK (kind IN ('search', 'compressor')),
  date date NOT NULL,
  -- The default store of whoever looked, or 0 for none.
  store_id bigint NOT NULL,
  -- What the spellings of text share. Both are empty for a lookup that counts only toward the totals.
  key text COLLATE "C" NOT NULL,
  text text NOT NULL,
  answers jsonb NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('matched', 'no_match', 'missing_specs', 'unrecognized')),
  count integer NOT NULL DEFAULT 1,
  PRIMARY KEY (kind, date, store_id, key, answers, outcome)
);

-- The managers who were told that a store's stock is stale. The rows are deleted once it is fresh again.
CREATE TABLE stale_stock_emails (store_code text NOT NULL, email text NOT NULL, PRIMARY KEY (store_code, email));

CREATE INDEX orders_submitted_at ON orders (submitted_at) WHERE previous_order_id IS NULL;
CREATE INDEX orders_curb_pickups ON orders (picked_up_at) WHERE picked_up_at >= arrived_at;

ALTER TABLE promotions ADD sends_notification boolean NOT NULL DEFAULT true;
`;
